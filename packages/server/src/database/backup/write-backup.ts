import { createWriteStream } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { pipeline } from "node:stream/promises";
import { createGzip } from "node:zlib";
import type { Client } from "pg";
import { to as copyTo } from "pg-copy-streams";
import { SetupError } from "../../setup-error";
import { errorCode } from "../cluster/system-error";
import { lastMigration, listSequences, listTables } from "./catalog";
import { copyTarget, END_OF_TABLE, FORMAT, type Header } from "./format";
import { inTransaction } from "./transaction";

/** Saves the database as it was at one moment, without holding up its writers. */
export async function writeBackup(databaseUrl: string, file: string): Promise<void> {
  // Renamed last, so that a failure never leaves half a backup or spoils an earlier one.
  const unfinished = `${file}.${process.pid}.partial`;
  try {
    await inTransaction(databaseUrl, "read only", async (client) => {
      const header = await describe(client);
      await pipeline(
        contents(client, header),
        createGzip(),
        createWriteStream(unfinished, { flags: "wx", mode: 0o600, flush: true }),
      );
    });
    await rename(unfinished, file);
  } catch (error) {
    await rm(unfinished, { force: true }).catch(() => undefined);
    if (error instanceof SetupError || !errorCode(error)) throw error;
    throw new SetupError(`Could not write ${file} (${String(error)}). No backup was made.`);
  }
}

async function describe(client: Client): Promise<Header> {
  const migration = await lastMigration(client);
  if (!migration) {
    throw new SetupError("This database holds no aiwiki data. Check --data-dir or DATABASE_URL.");
  }
  return {
    format: FORMAT,
    created_at: new Date().toISOString(),
    migration,
    tables: await listTables(client),
    sequences: await listSequences(client),
  };
}

async function* contents(client: Client, header: Header): AsyncGenerator<string | Buffer> {
  yield `${JSON.stringify(header)}\n`;
  for (const table of header.tables) {
    yield* client.query(copyTo(`copy ${copyTarget(table)} to stdout`));
    yield `${END_OF_TABLE}\n`;
  }
}
