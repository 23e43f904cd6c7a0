import { pino } from "pino";
import { connectDatabase, type Database } from "../database/connect";
import { type ServerOptions, startServer } from "../start";
import { standInApp, type Switches } from "./stand-in";
import type { ServerAddress } from "./test-wiki";
import { createThrowawayDatabase, startThrowawayPostgres } from "./throwaway-postgres";

export interface TestServer extends ServerAddress {
  port: number;
  databaseUrl: string;
  /** Connections of the test's own, to look behind the API. */
  db: Database;
  switches: Switches;
  close(): Promise<void>;
}

/**
 * The real routes in this process, on a free port. Without a `databaseUrl` it gets an empty
 * database: on the Postgres at TEST_DATABASE_URL where that is set, else on one of its own.
 */
export async function startTestServer(options: Partial<ServerOptions> = {}): Promise<TestServer> {
  const cleanUps: (() => Promise<void>)[] = [];
  async function emptyDatabase(): Promise<string> {
    const shared = process.env["TEST_DATABASE_URL"];
    if (shared === undefined) {
      const postgres = await startThrowawayPostgres();
      cleanUps.push(postgres.stop);
      return postgres.url;
    }
    const database = await createThrowawayDatabase(shared);
    cleanUps.push(database.drop);
    return database.url;
  }

  const databaseUrl = options.databaseUrl ?? (await emptyDatabase());
  const switches: Switches = {
    anyHandleSignsIn: false,
    unauthorized: false,
    timeout: false,
    unanswered: [],
  };
  const server = await startServer(
    {
      host: "127.0.0.1",
      port: 0,
      openSignUp: false,
      preparesReviews: false,
      logger: pino({ level: "error" }),
      ...options,
      databaseUrl,
    },
    (context, appOptions) => standInApp(switches, context, appOptions),
  );
  const db = connectDatabase(databaseUrl, 2);
  return {
    ...server,
    databaseUrl,
    db,
    switches,
    async close() {
      for (const socket of switches.unanswered) socket.destroy();
      await Promise.all([server.close(), db.destroy()]);
      for (const cleanUp of cleanUps) await cleanUp();
    },
  };
}
