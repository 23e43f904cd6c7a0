import { DatabaseError, type Client } from "pg";
import { DatabaseAwayError, explainUnreachable } from "../errors";
import { withOwnConnection } from "../pool";

// Local to the transaction, so that they hold through any pooler.
const SETTINGS = `
  set local statement_timeout = 0; set local idle_in_transaction_session_timeout = 0;
  set local datestyle = 'ISO'; set local intervalstyle = 'postgres'; set local extra_float_digits = 3`;

/**
 * Runs a long job in one transaction, on a connection of its own. A failure rolls it all back, and
 * so does `signal`, until the commit is sent.
 */
export async function inTransaction<Result>(
  url: string,
  mode: "read only" | "read write",
  job: (client: Client) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  let hasConnected = false;
  return withOwnConnection(url, async (client) => {
    hasConnected = true;
    let isLost = false;
    client.on("error", () => (isLost = true));
    try {
      const begin = `begin isolation level repeatable read ${mode}; ${SETTINGS}`;
      const result = await unlessAborted(
        client.query(begin).then(() => job(client)),
        signal,
      );
      await client.query("commit");
      return result;
    } catch (error) {
      throw isLost && !(error instanceof DatabaseError) ? new DatabaseAwayError(error) : error;
    }
  }).catch((error: unknown) => {
    throw hasConnected ? error : explainUnreachable(error);
  });
}

/** The work itself ends when its connection is closed. */
function unlessAborted<Result>(work: Promise<Result>, signal?: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    work.then(resolve, reject);
    if (signal?.aborted) reject(signal.reason);
    signal?.addEventListener("abort", () => reject(signal.reason), { once: true });
  });
}
