import { LIMITS } from "@aiwiki/protocol/limits";
import { pino, type Logger } from "pino";
import { dropOldPlaces } from "./features/accounts/guesses";
import { dropExpiredAttempts } from "./features/accounts/rate-limit";
import { dropExpiredSessions } from "./features/accounts/sessions";
import { storedSignUpCode } from "./features/accounts/sign-up";
import { connectDatabase, POOL_CONNECTIONS } from "./database/connect";
import { migrate } from "./database/migrate";
import { rebuildStaleWikis } from "./features/derived/rebuild";
import { createApp } from "./doors/app";
import type { ServerContext } from "./doors/http/context";
import { logFailure } from "./doors/http/failures";
import { listen } from "./doors/http/listen";
import { dropExpiredUploadAddresses } from "./features/files/upload-addresses";
import { dropExpiredGrants } from "./features/grants/expiry";
import { keepReviewsReady } from "./features/review/keep-ready";
import { dropExpiredRequests } from "./features/transactions/once";
import type { RequestListener } from "node:http";

export interface ServerOptions {
  databaseUrl: string;
  host: string;
  port: number;
  publicUrl?: string | undefined;
  signUpCode?: string | undefined;
  openSignUp: boolean;
  fileBytesPerWiki?: number | undefined;
  /** The app's web build. */
  webDir?: string | undefined;
  logger?: Logger | undefined;
  /** Whether the database's disk has room for writes, where this machine can tell. */
  hasRoom?: (() => boolean) | undefined;
  /** False leaves the database alone between requests. */
  preparesReviews?: boolean;
}

export interface RunningServer {
  url: string;
  port: number;
  signUpCode: string;
  /** Finishes the requests in flight, then closes the database's connections. */
  close(): Promise<void>;
}

const TIDY_EVERY_MS = 60 * 60 * 1000;

async function tidy({ db, logger }: ServerContext): Promise<void> {
  try {
    await dropExpiredRequests(db);
    await dropExpiredAttempts(db);
    await dropExpiredSessions(db);
    await dropOldPlaces(db);
    await dropExpiredGrants(db);
    await dropExpiredUploadAddresses(db);
  } catch (error) {
    logFailure(logger, error);
  }
}

/** Migrates the database and listens. `buildApp` is for callers in code that put routes in front of ours. */
export async function startServer(
  options: ServerOptions,
  buildApp: (context: ServerContext, options: ServerOptions) => RequestListener = createApp,
): Promise<RunningServer> {
  const db = connectDatabase(options.databaseUrl, POOL_CONNECTIONS, options.hasRoom);
  try {
    const logger = options.logger ?? pino();
    await migrate(db);
    await rebuildStaleWikis(db, logger);
    const context: ServerContext = {
      db,
      logger,
      signUp: {
        code: options.signUpCode ?? (await storedSignUpCode(db)),
        isOpen: options.openSignUp,
      },
      publicUrl: options.publicUrl && new URL(options.publicUrl).origin,
      fileBytesPerWiki: options.fileBytesPerWiki ?? LIMITS.fileBytesPerWiki,
    };
    const listener = await listen(buildApp(context, options), options.host, options.port);
    const tidying = setInterval(() => void tidy(context), TIDY_EVERY_MS).unref();
    const stopPreparing = options.preparesReviews === false ? undefined : keepReviewsReady(db);
    return {
      url: listener.url,
      port: listener.port,
      signUpCode: context.signUp.code,
      async close() {
        clearInterval(tidying);
        await listener.close();
        stopPreparing?.();
        await db.destroy();
      },
    };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
