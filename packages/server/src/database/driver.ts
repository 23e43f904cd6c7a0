import type { Driver, TransactionSettings } from "kysely";
import { type ClientBase, type PoolClient, type PoolConfig } from "pg";
import { PreparingConnection } from "./connection";
import { DatabaseAwayError, NoRoomError } from "./errors";
import { type Connections, openPool, withOwnConnection } from "./pool";
import { backendPid, requireOwnSessions } from "./pooler";
import { Watchdog } from "./watchdog";

export interface DriverOptions {
  url: string;
  pool: PoolConfig;
  /** Statements that each new connection runs first. */
  sessionSettings: string;
  hasRoom(): boolean;
}

/** Lends prepared, watched connections, and none while the database is known to be silent. */
export class PreparingDriver implements Driver {
  readonly #options: DriverOptions;
  readonly #pool: Connections;
  readonly #watchdog: Watchdog;
  readonly #pids = new WeakMap<ClientBase, number | undefined>();
  readonly #lent = new Set<PreparingConnection>();
  #isPoolerChecked = false;
  #isDestroyed = false;

  constructor(options: DriverOptions) {
    this.#options = options;
    this.#pool = openPool(options.url, options.pool);
    this.#watchdog = new Watchdog(this.#pool, openPool(options.url, { max: 1 }));
  }

  async init(): Promise<void> {}

  async acquireConnection(): Promise<PreparingConnection> {
    try {
      const client = await this.#borrow();
      if (!this.#pids.has(client)) await this.#setUp(client);
      const connection = new PreparingConnection(client, this.#watchdog, this.#pids.get(client));
      this.#lent.add(connection);
      if (this.#isDestroyed) connection.hangUp();
      return connection;
    } catch (error) {
      throw this.#options.hasRoom() ? new DatabaseAwayError(error) : new NoRoomError();
    }
  }

  beginTransaction(connection: PreparingConnection, settings: TransactionSettings): Promise<void> {
    return connection.begin(settings);
  }

  commitTransaction(connection: PreparingConnection): Promise<void> {
    return connection.commit();
  }

  rollbackTransaction(connection: PreparingConnection): Promise<void> {
    return connection.rollback();
  }

  async releaseConnection(connection: PreparingConnection): Promise<void> {
    this.#lent.delete(connection);
    connection.release();
  }

  /** Work that still runs has nobody waiting for it, so it is rolled back and holds up no stop. */
  async destroy(): Promise<void> {
    this.#isDestroyed = true;
    for (const connection of this.#lent) connection.hangUp();
    await this.#pool.end();
    this.#watchdog.stop();
  }

  #borrow(): Promise<PoolClient> {
    return new Promise((resolve, reject) => {
      let isAbandoned = false;
      function abandon(): void {
        isAbandoned = true;
        reject(new Error("it does not answer"));
      }
      if (this.#watchdog.isSilent) return abandon();
      this.#watchdog
        .watch(this.#pool.connect(), abandon)
        .then((client) => (isAbandoned ? client.release() : resolve(client)), reject);
    });
  }

  async #setUp(client: PoolClient): Promise<void> {
    try {
      await this.#watchdog.watch(this.#startSession(client), () => void client.end());
    } catch (error) {
      client.release(true);
      throw error;
    }
  }

  async #startSession(client: PoolClient): Promise<void> {
    const { url, sessionSettings } = this.#options;
    const pid = await backendPid(client);
    // A pooler greets its clients with a process id of its own making.
    const isDirect = "processID" in client && client.processID === pid;
    if (!isDirect && !this.#isPoolerChecked) {
      await withOwnConnection(url, (second) => requireOwnSessions(client, second));
      this.#isPoolerChecked = true;
    }
    await client.query(sessionSettings);
    this.#pids.set(client, pid);
  }
}
