import { pipeline as chain } from "node:stream";
import { pipeline } from "node:stream/promises";
import { constants, createGzip, gzipSync } from "node:zlib";
import { DatabaseError, type Client } from "pg";
import { to as copyTo } from "pg-copy-streams";
import { SetupError } from "../../support/setup-error";
import { writeWholeFile } from "../../support/whole-file";
import { lastMigration, listSequences, listTables } from "./catalog";
import { copyTarget, END_OF_TABLE, FORMAT, type Header, PIECE_BYTES, type Table } from "./format";
import { inTransaction } from "./transaction";

/** Saves the database as it was at one moment, without holding up its writers. */
export async function writeBackup(
  databaseUrl: string,
  file: string,
  signal?: AbortSignal,
): Promise<void> {
  try {
    await writeWholeFile(file, 0o600, (output) => {
      const save = async (client: Client): Promise<void> =>
        pipeline(contents(client, await describe(client)), output);
      return inTransaction(databaseUrl, "read only", save, signal);
    });
  } catch (error) {
    if (!(error instanceof DatabaseError)) throw error;
    throw new SetupError(`The database broke off (${error.message}). No backup was made.`);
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

/** Each table is compressed by itself. Readers of gzip take such a series for one file. */
async function* contents(client: Client, header: Header): AsyncGenerator<Buffer> {
  yield gzipSync(`${JSON.stringify(header)}\n`);
  for (const table of header.tables) {
    // Files come as hex with few repeats, and looking for any would take most of the time.
    const strategy =
      table.name === "file_chunks" ? constants.Z_HUFFMAN_ONLY : constants.Z_DEFAULT_STRATEGY;
    // A failure anywhere in the chain surfaces on reading its last stream.
    yield* chain(rowsIn(client, table), createGzip({ strategy, chunkSize: PIECE_BYTES }), () => {});
  }
}

async function* rowsIn(client: Client, table: Table): AsyncGenerator<string | Buffer> {
  yield* client.query(copyTo(`copy ${copyTarget(table)} to stdout`));
  yield `${END_OF_TABLE}\n`;
}
