import { createReadStream } from "node:fs";
import { pipeline } from "node:stream";
import { createGunzip } from "node:zlib";
import splitLines from "split2";
import { SetupError } from "../../support/setup-error";
import { errorCode } from "../../support/system-error";
import { END_OF_TABLE, headerSchema, type Header, PIECE_BYTES } from "./format";

export interface BackupReader {
  header: Header;
  /** The next table's rows, in batches that are ready for COPY. */
  nextTable(): AsyncGenerator<string>;
  /** Reads to the end, where gzip's checksum vouches for all that came before. */
  finish(): Promise<void>;
  close(): void;
}

const BATCH_CHARACTERS = 256 * 1024;

export async function openBackup(file: string): Promise<BackupReader> {
  // A failure anywhere in the pipeline surfaces on reading its last stream.
  const stream = pipeline(
    createReadStream(file),
    createGunzip({ chunkSize: PIECE_BYTES }),
    splitLines(),
    () => {},
  );
  const lines: AsyncIterator<string> = stream[Symbol.asyncIterator]();
  const damaged = new SetupError(`${file} is not a whole aiwiki backup. Nothing was restored.`);

  async function nextLine(): Promise<string | undefined> {
    const { value } = await lines.next().catch((error: unknown) => {
      const code = errorCode(error);
      throw code?.startsWith("Z_") ? damaged : new SetupError(`Cannot read ${file} (${code}).`);
    });
    return value;
  }

  const header = parseHeader(await nextLine());
  if (!header) {
    stream.destroy();
    throw damaged;
  }
  return {
    header,
    async *nextTable() {
      let batch = "";
      for (let line = await nextLine(); line !== END_OF_TABLE; line = await nextLine()) {
        if (line === undefined) throw damaged;
        batch += `${line}\n`;
        if (batch.length < BATCH_CHARACTERS) continue;
        yield batch;
        batch = "";
      }
      if (batch) yield batch;
    },
    async finish() {
      if ((await nextLine()) !== undefined) throw damaged;
    },
    close: () => void stream.destroy(),
  };
}

function parseHeader(line = ""): Header | undefined {
  try {
    return headerSchema.parse(JSON.parse(line));
  } catch {
    return undefined;
  }
}
