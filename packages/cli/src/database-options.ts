import { existsSync } from "node:fs";
import path from "node:path";
import { clusterFolder } from "@aiwiki/server/database/cluster/cluster-folder";
import {
  borrowPrivateCluster,
  type ClusterOptions,
  type PrivateCluster,
} from "@aiwiki/server/database/cluster/private-cluster";
import { SetupError } from "@aiwiki/server/support/setup-error";
import { Command, Option } from "commander";
import envPaths from "env-paths";
import { stopSignal } from "./stop-signal";

export interface DatabaseOptions {
  dataDir: string;
}

const ENVIRONMENT_HELP = `
Environment:
  DATABASE_URL         use this PostgreSQL instead of a private one
  AIWIKI_POSTGRES      the private one's programs: "bundled", or a bin folder`;

/** A command that reaches the database, with the settings that say where it is. */
export function databaseCommand(name: string): Command {
  // Root's home is closed to the account that Postgres runs as.
  const isRoot = process.getuid?.() === 0;
  const dataDir = new Option("--data-dir <folder>", "where the private database is kept")
    .env("AIWIKI_DATA_DIR")
    .default(isRoot ? "/var/lib/aiwiki" : envPaths("aiwiki", { suffix: "" }).data);
  return new Command(name).addOption(dataDir).addHelpText("after", ENVIRONMENT_HELP);
}

export function clusterOptions({ dataDir }: DatabaseOptions): ClusterOptions {
  return { dataDir: path.resolve(dataDir), postgres: process.env.AIWIKI_POSTGRES };
}

/** The operator's own Postgres, if DATABASE_URL names one. */
export function externalDatabase(): PrivateCluster | undefined {
  const url = process.env.DATABASE_URL?.trim();
  if (!url) return undefined;
  if (!/^postgres(ql)?:\/\//.test(url)) {
    throw new SetupError(
      "DATABASE_URL must look like postgres://user:password@host:5432/database.",
    );
  }
  // The driver also takes a URL with a user and no host, for a Unix socket.
  if (url.includes("#") || !URL.canParse(url.replace("@/", "@localhost/"))) {
    throw new SetupError(
      "DATABASE_URL is not a valid URL. In its password, write # as %23, / as %2F and ? as %3F.",
    );
  }
  return { url, stop: () => Promise.resolve() };
}

/** Runs a one-off job on the database that `serve` would use, whether or not it is running. */
export async function withDatabase<Result>(
  options: DatabaseOptions,
  job: (url: string, stop: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const stop = stopSignal();
  const database = externalDatabase() ?? (await borrowPrivateCluster(clusterOptions(options)));
  try {
    stop.throwIfAborted();
    return await job(database.url, stop);
  } finally {
    await database.stop();
  }
}

/** Keeps a mistyped folder from being answered with a new, empty database. */
export function requireExistingDatabase({ dataDir }: DatabaseOptions): void {
  if (externalDatabase() || existsSync(clusterFolder(dataDir).root)) return;
  throw new SetupError(
    `There is no database in ${path.resolve(dataDir)}. Give the --data-dir or DATABASE_URL that the server uses.`,
  );
}
