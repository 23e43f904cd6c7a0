import { Client } from "pg";
import { SetupError } from "../../setup-error";

/** Runs a long job in one transaction, on a connection of its own. A failure rolls it all back. */
export async function inTransaction<Result>(
  url: string,
  mode: "read only" | "read write",
  job: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  // A lost connection also fails the query in progress.
  client.on("error", () => {});
  await client.connect().catch((error: unknown) => {
    throw new SetupError(`Cannot reach the database (${String(error)}). Check DATABASE_URL.`);
  });
  try {
    await client.query(`
      set statement_timeout = 0; set idle_in_transaction_session_timeout = 0;
      set datestyle = 'ISO'; set intervalstyle = 'postgres'; set extra_float_digits = 3`);
    await client.query(`begin isolation level repeatable read ${mode}`);
    const result = await job(client);
    await client.query("commit");
    return result;
  } finally {
    await client.end();
  }
}
