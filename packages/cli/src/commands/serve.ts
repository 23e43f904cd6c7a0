import { once } from "node:events";
import { existsSync } from "node:fs";
import { startPrivateCluster } from "@aiwiki/server/database/cluster/private-cluster";
import { createLogger } from "@aiwiki/server/support/logger";
import { startServer } from "@aiwiki/server/start";
import { Option, type Command } from "commander";
import {
  clusterOptions,
  databaseCommand,
  externalDatabase,
  type DatabaseOptions,
} from "../database-options";
import { greeting } from "../greeting";
import {
  megabytesFromEnv,
  parseHost,
  parsePort,
  parsePublicUrl,
  switchFromEnv,
} from "../serve-settings";
import { stopSignal } from "../stop-signal";

interface ServeOptions extends DatabaseOptions {
  port: number;
  host: string;
  publicUrl?: string;
  openSignUp?: boolean;
}

export function serveCommand(webDir: string): Command {
  return databaseCommand("serve")
    .description("Run the server: the app, the API and MCP")
    .addOption(
      new Option("--port <port>", "port to listen on")
        .env("PORT")
        .default(4280)
        .argParser(parsePort),
    )
    .addOption(
      new Option("--host <address>", "address to listen on; 0.0.0.0 lets phones in")
        .env("AIWIKI_HOST")
        .default("127.0.0.1")
        .argParser(parseHost),
    )
    .addOption(
      new Option("--public-url <url>", "the address that people use, behind a proxy")
        .env("AIWIKI_PUBLIC_URL")
        .argParser(parsePublicUrl),
    )
    .option("--open-sign-up", "let anyone sign up with no code (env: AIWIKI_OPEN_SIGN_UP)")
    .addHelpText(
      "after",
      "  AIWIKI_SIGN_UP_CODE  the code that sign-up needs, instead of a generated one\n" +
        "  AIWIKI_FILES_PER_WIKI_MB  how much a wiki's files may take (default: 2048)",
    )
    .action((options: ServeOptions) => serve(options, webDir));
}

async function serve(options: ServeOptions, webDir: string): Promise<void> {
  const { host, publicUrl } = options;
  const openSignUp = options.openSignUp ?? switchFromEnv("AIWIKI_OPEN_SIGN_UP");
  const fileBytesPerWiki = megabytesFromEnv("AIWIKI_FILES_PER_WIKI_MB");
  const cluster = clusterOptions(options);
  const external = externalDatabase();
  const stopRequested = once(stopSignal(), "abort");
  const database =
    external ??
    (await startPrivateCluster({
      ...cluster,
      onRestart: () => console.error("PostgreSQL has stopped. Starting it again."),
    }));
  try {
    const server = await startServer({
      databaseUrl: database.url,
      hasRoom: database.hasRoom,
      logger: createLogger(),
      host,
      port: options.port,
      publicUrl,
      signUpCode: process.env.AIWIKI_SIGN_UP_CODE?.trim(),
      openSignUp,
      fileBytesPerWiki,
      webDir: existsSync(webDir) ? webDir : undefined,
    });
    console.log(
      greeting({
        host,
        port: server.port,
        publicUrl,
        signUpCode: openSignUp ? undefined : server.signUpCode,
        database: external ? "the database at DATABASE_URL" : cluster.dataDir,
      }),
    );
    await stopRequested;
    await server.close();
  } finally {
    await database.stop();
  }
}
