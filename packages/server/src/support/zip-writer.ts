import { constants, crc32, deflateRawSync } from "node:zlib";

// The zip libraries keep objects for every entry until the end, 60 MB and more for a large wiki.
// This keeps only the bytes of the central directory. The records are those of PKWARE's APPNOTE.

export interface ZipEntry {
  path: string;
  /** Text is compressed. Chunks pass as they are, and must come to less than 4 GB. */
  content: string | AsyncIterable<Uint8Array>;
}

interface Measures {
  crc: number;
  size: number;
  packedSize: number;
}

/** A number and its width in bytes. */
type Field = readonly [width: 2 | 4 | 8, value: number];

const SIGNATURES = {
  localHeader: 0x04034b50,
  descriptor: 0x08074b50,
  directoryHeader: 0x02014b50,
  zip64End: 0x06064b50,
  zip64Locator: 0x07064b50,
  end: 0x06054b50,
};
const PLAIN_VERSION = 20;
const ZIP64_VERSION = 45;
const MADE_ON_UNIX = 0x0300 | ZIP64_VERSION;
const READABLE_FILE = 0o100644 * 0x10000;
const UTF8_NAME = 0x0800;
const MEASURES_FOLLOW = 0x0008;
const STORED = 0;
const DEFLATED = 8;
/** In a field of two or four bytes, these say that the value is in a ZIP64 record. */
const MOST_IN_2 = 0xffff;
const MOST_IN_4 = 0xffffffff;

// Setting up the compressor costs more than it saves on a text this short.
const SHORTEST_COMPRESSED = 1024;
const BLOCK_BYTES = 64 * 1024;

function record(...fields: Field[]): Buffer {
  const bytes = Buffer.allocUnsafe(fields.reduce((sum, [width]) => sum + width, 0));
  let at = 0;
  for (const [width, value] of fields) {
    at =
      width === 8 ? bytes.writeBigUInt64LE(BigInt(value), at) : bytes.writeUIntLE(value, at, width);
  }
  return bytes;
}

/** Joins small pieces into blocks, which cost less to keep and to send. */
class Blocks {
  /** Of all that was ever added. */
  size = 0;
  #full: Uint8Array[] = [];
  #pieces: Uint8Array[] = [];
  #piecesSize = 0;

  add(...pieces: Uint8Array[]): void {
    for (const piece of pieces) {
      this.#pieces.push(piece);
      this.#piecesSize += piece.length;
      this.size += piece.length;
    }
    if (this.#piecesSize >= BLOCK_BYTES) this.#join();
  }

  takeFull(): Uint8Array[] {
    return this.#full.splice(0);
  }

  takeAll(): Uint8Array[] {
    this.#join();
    return this.takeFull();
  }

  #join(): void {
    const pieces = this.#pieces.splice(0);
    this.#full.push(...(pieces.length > 1 ? [Buffer.concat(pieces)] : pieces));
    this.#piecesSize = 0;
  }
}

class Zip {
  readonly output = new Blocks();
  readonly #directory = new Blocks();
  readonly #time: Field[];
  #entries = 0;

  constructor(time: Date) {
    this.#time = [
      [2, (time.getHours() << 11) | (time.getMinutes() << 5) | (time.getSeconds() >> 1)],
      [2, ((time.getFullYear() - 1980) << 9) | ((time.getMonth() + 1) << 5) | time.getDate()],
    ];
  }

  /** Writes an entry's header. The result lists it in the directory, once it has been measured. */
  begin(path: string, method: number, known: Measures | null): (measures: Measures) => void {
    const name = Buffer.from(path);
    const offset = this.output.size;
    const extra = offset < MOST_IN_4 ? record() : record([2, 1], [2, 8], [8, offset]);
    const describe = (measures: Measures | null): Field[] => [
      [2, offset < MOST_IN_4 ? PLAIN_VERSION : ZIP64_VERSION],
      [2, known ? UTF8_NAME : UTF8_NAME | MEASURES_FOLLOW],
      [2, method],
      ...this.#time,
      [4, measures?.crc ?? 0],
      [4, measures?.packedSize ?? 0],
      [4, measures?.size ?? 0],
      [2, name.length],
    ];
    this.output.add(record([4, SIGNATURES.localHeader], ...describe(known), [2, 0]), name);
    return (measures) => {
      const header = record(
        [4, SIGNATURES.directoryHeader],
        [2, MADE_ON_UNIX],
        ...describe(measures),
        [2, extra.length],
        // No comment, the first disk, and no word on whether it is text.
        [2, 0],
        [4, 0],
        [4, READABLE_FILE],
        [4, Math.min(offset, MOST_IN_4)],
      );
      this.#directory.add(header, name, extra);
      this.#entries += 1;
    };
  }

  /** All that is left to send. */
  end(comment: string): Uint8Array[] {
    const [entries, start, size] = [this.#entries, this.output.size, this.#directory.size];
    if (entries >= MOST_IN_2 || start + size >= MOST_IN_4) {
      this.#directory.add(
        record([4, SIGNATURES.zip64End], [8, 44], [2, MADE_ON_UNIX], [2, ZIP64_VERSION], [8, 0]),
        record([8, entries], [8, entries], [8, size], [8, start]),
        record([4, SIGNATURES.zip64Locator], [4, 0], [8, start + size], [4, 1]),
      );
    }
    const count: Field = [2, Math.min(entries, MOST_IN_2)];
    const text = Buffer.from(comment);
    this.#directory.add(
      record([4, SIGNATURES.end], [4, 0], count, count),
      record([4, Math.min(size, MOST_IN_4)], [4, Math.min(start, MOST_IN_4)], [2, text.length]),
      text,
    );
    return [...this.output.takeAll(), ...this.#directory.takeAll()];
  }
}

function addText(zip: Zip, path: string, text: string): void {
  const bytes = Buffer.from(text);
  const isShort = bytes.length < SHORTEST_COMPRESSED;
  const packed = isShort ? bytes : deflateRawSync(bytes, { chunkSize: bytes.length });
  const measures = { crc: crc32(bytes), size: bytes.length, packedSize: packed.length };
  const list = zip.begin(path, isShort ? STORED : DEFLATED, measures);
  zip.output.add(packed);
  list(measures);
}

/** Java's reader, which Android's apps use, takes late measures only after a deflate stream. */
async function* addChunks(
  zip: Zip,
  path: string,
  chunks: AsyncIterable<Uint8Array>,
): AsyncGenerator<Uint8Array> {
  const list = zip.begin(path, DEFLATED, null);
  const start = zip.output.size;
  let [crc, size] = [0, 0];
  for await (const chunk of chunks) {
    crc = crc32(chunk, crc);
    size += chunk.length;
    const chunkSize = chunk.length + 1024;
    zip.output.add(
      deflateRawSync(chunk, { level: 0, finishFlush: constants.Z_SYNC_FLUSH, chunkSize }),
    );
    yield* zip.output.takeFull();
  }
  zip.output.add(deflateRawSync(""));
  const packedSize = zip.output.size - start;
  zip.output.add(record([4, SIGNATURES.descriptor], [4, crc], [4, packedSize], [4, size]));
  list({ crc, size, packedSize });
}

/**
 * The bytes of a zip, made only as fast as they are taken. Where the entries fail, the directory is
 * never written, and no program opens what came before.
 */
export async function* writeZip(
  entries: AsyncIterable<ZipEntry>,
  comment: string,
): AsyncGenerator<Uint8Array> {
  const zip = new Zip(new Date());
  for await (const { path, content } of entries) {
    if (typeof content === "string") addText(zip, path, content);
    else yield* addChunks(zip, path, content);
    for (const block of zip.output.takeFull()) yield block;
  }
  yield* zip.end(comment);
}
