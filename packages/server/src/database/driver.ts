import type {
  CompiledQuery,
  DatabaseConnection,
  Driver,
  QueryResult,
  TransactionSettings,
} from "kysely";
import {
  DatabaseError,
  type Pool,
  type PoolClient,
  type QueryConfig,
  type QueryResult as PgResult,
} from "pg";

/** The database can't be reached just now. A write that ends in this may or may not have been kept. */
export class DatabaseAwayError extends Error {
  constructor(cause: unknown) {
    super("The database is not reachable", { cause });
    this.name = "DatabaseAwayError";
  }
}

// Connection failures, shutdowns and restarts. Any other DatabaseError is about the statement.
const AWAY_CODES = /^(?:08|57P)/;

async function run(client: PoolClient, query: QueryConfig): Promise<PgResult> {
  try {
    return await client.query(query);
  } catch (error) {
    const isAboutStatement = error instanceof DatabaseError && !AWAY_CODES.test(error.code ?? "");
    throw isAboutStatement ? error : new DatabaseAwayError(error);
  }
}

// Bounds the memory that statements with a varying text could take on each connection.
const MAX_PREPARED_STATEMENTS = 400;
const statementNames = new Map<string, string>();

function statementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

class PreparingConnection implements DatabaseConnection {
  readonly client: PoolClient;

  constructor(client: PoolClient) {
    this.client = client;
  }

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    const name = parameters.length > 0 ? statementName(sql) : undefined;
    const { rows, rowCount } = await run(this.client, {
      name,
      text: sql,
      values: [...parameters],
    });
    return { rows: rows ?? [], numAffectedRows: BigInt(rowCount ?? 0) };
  }

  streamQuery(): never {
    throw new Error("Read in batches by key; this driver has no cursors");
  }
}

/** Kysely's own driver parses and plans every statement anew; this one prepares each once per connection. */
export class PreparingDriver implements Driver {
  readonly #pool: Pool;

  constructor(pool: Pool) {
    this.#pool = pool;
  }

  async init(): Promise<void> {}

  async acquireConnection(): Promise<PreparingConnection> {
    try {
      return new PreparingConnection(await this.#pool.connect());
    } catch (error) {
      throw new DatabaseAwayError(error);
    }
  }

  async beginTransaction(
    { client }: PreparingConnection,
    { isolationLevel, accessMode }: TransactionSettings,
  ): Promise<void> {
    await run(client, {
      text: `begin isolation level ${isolationLevel ?? "read committed"} ${accessMode ?? ""}`,
    });
  }

  async commitTransaction({ client }: PreparingConnection): Promise<void> {
    const { command } = await run(client, { text: "commit" });
    // Postgres answers the commit of a failed transaction with a rollback, and no error.
    if (command !== "COMMIT") throw new Error("The transaction was rolled back");
  }

  async rollbackTransaction({ client }: PreparingConnection): Promise<void> {
    // On a lost connection this fails too, and would hide the error that led here.
    await client.query("rollback").catch(() => {});
  }

  async releaseConnection({ client }: PreparingConnection): Promise<void> {
    client.release();
  }

  destroy(): Promise<void> {
    return this.#pool.end();
  }
}
