import { DatabaseError, Pool, type PoolClient, type PoolConfig } from "pg";
import { errorCode } from "../support/system-error";
import { planConnection } from "./ssl-mode";

export interface Connections {
  connect(): Promise<PoolClient>;
  hasIdle(): boolean;
  end(): Promise<void>;
}

const REFUSED_BY_RULES = "28000";

/** Whether the other choice of encryption could fare better. An outage is no reason to change it. */
function isAboutEncryption(error: unknown): boolean {
  if (error instanceof DatabaseError && error.code === REFUSED_BY_RULES) return true;
  return error instanceof Error && /SSL|certificate/i.test(`${errorCode(error)} ${error.message}`);
}

/** The one way to connections on a database's URL. */
export function openPool(url: string, settings: PoolConfig): Connections {
  const { config, fallback } = planConnection(url);
  const pool = new Pool({
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    ...config,
    ...settings,
  });
  // A lost connection also fails its query, and the pool then replaces it.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));

  async function connect(): Promise<PoolClient> {
    const tried = pool.options.ssl;
    try {
      return await pool.connect();
    } catch (error) {
      if (fallback === undefined || !isAboutEncryption(error)) throw error;
      pool.options.ssl = tried === fallback ? config.ssl : fallback;
      return pool.connect().catch((second: unknown) => {
        pool.options.ssl = config.ssl;
        // "No TLS here" says less than the refusal of the plain attempt.
        throw error instanceof DatabaseError && isAboutEncryption(second) ? error : second;
      });
    }
  }
  return { connect, hasIdle: () => pool.idleCount > 0, end: () => pool.end() };
}

/** Runs a job on a connection of its own, which is closed afterwards. */
export async function withOwnConnection<Result>(
  url: string,
  job: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const pool = openPool(url, { max: 1 });
  try {
    const client = await pool.connect();
    return await job(client).finally(() => client.release(true));
  } finally {
    await pool.end();
  }
}
