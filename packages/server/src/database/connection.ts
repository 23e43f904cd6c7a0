import type { CompiledQuery, DatabaseConnection, QueryResult, TransactionSettings } from "kysely";
import { DatabaseError, type PoolClient, type QueryConfig, type QueryResult as PgResult } from "pg";
import { DatabaseAwayError } from "./errors";
import { STALL_SECONDS, type Watchdog } from "./watchdog";

// Connection failures, shutdowns, restarts, and a transaction that was ended for stalling.
// Any other DatabaseError is about the statement.
const AWAY_CODES = /^(?:08|57P|25P03)/;

const HEARTBEAT_MS = (STALL_SECONDS * 1000) / 10;

// Bounds the memory that statements with a varying text could take on each connection.
const MAX_PREPARED_STATEMENTS = 400;
const statementNames = new Map<string, string>();

function statementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

/**
 * pg's own promise hangs on a callback that V8 allocates in the old generation. Every result would
 * then stay in memory until a full collection, tens of megabytes during a long read.
 */
function send(client: PoolClient, query: QueryConfig): Promise<PgResult> {
  return new Promise((resolve, reject) => {
    client.query(query, (error, result) => (error ? reject(error) : resolve(result)));
  });
}

/** A connection while it is lent. Kysely's own parses and plans every statement anew; this prepares each once. */
export class PreparingConnection implements DatabaseConnection {
  readonly #client: PoolClient;
  readonly #watchdog: Watchdog;
  readonly #pid: number | undefined;
  #running = 0;
  #heartbeat: NodeJS.Timeout | undefined;

  constructor(client: PoolClient, watchdog: Watchdog, pid: number | undefined) {
    this.#client = client;
    this.#watchdog = watchdog;
    this.#pid = pid;
  }

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    const name = parameters.length > 0 ? statementName(sql) : undefined;
    const { rows, rowCount } = await this.#run({ name, text: sql, values: [...parameters] });
    return { rows: rows ?? [], numAffectedRows: BigInt(rowCount ?? 0) };
  }

  streamQuery(): never {
    throw new Error("Read in batches by key; this driver has no cursors");
  }

  async begin({ isolationLevel, accessMode }: TransactionSettings): Promise<void> {
    await this.#run({
      text: `begin isolation level ${isolationLevel ?? "read committed"} ${accessMode ?? ""}`,
    });
    // Tells a server that computes between statements from one that has stopped.
    this.#heartbeat = setInterval(() => {
      if (this.#running === 0) this.#run({ text: ";" }).catch(() => {});
    }, HEARTBEAT_MS).unref();
  }

  async commit(): Promise<void> {
    clearInterval(this.#heartbeat);
    const { command } = await this.#run({ text: "commit" });
    // Postgres answers the commit of a failed transaction with a rollback, and no error.
    if (command !== "COMMIT") throw new Error("The transaction was rolled back");
  }

  async rollback(): Promise<void> {
    clearInterval(this.#heartbeat);
    // On a lost connection this fails too, and would hide the error that led here.
    await this.#run({ text: "rollback" }).catch(() => {});
  }

  release(): void {
    this.#client.release();
  }

  /** Fails what is running on it, and all that follows. */
  hangUp(): void {
    void this.#client.end();
  }

  async #run(query: QueryConfig): Promise<PgResult> {
    this.#running++;
    try {
      const result = await this.#watchdog.watch(
        send(this.#client, query),
        () => this.hangUp(),
        this.#pid,
      );
      this.#watchdog.noteAnswer();
      return result;
    } catch (error) {
      // Its own stack leads to the socket, not to whoever sent the statement.
      if (error instanceof Error) Error.captureStackTrace(error);
      const isAboutStatement = error instanceof DatabaseError && !AWAY_CODES.test(error.code ?? "");
      throw isAboutStatement ? error : new DatabaseAwayError(error);
    } finally {
      this.#running--;
    }
  }
}
