import { isUtf8 } from "node:buffer";
import { closeSync, fstatSync, openSync, readSync } from "node:fs";
import { posix } from "node:path";
import { crc32, inflateRawSync } from "node:zlib";
import iconv from "iconv-lite";
import {
  type Entry,
  fromRandomAccessReaderPromise,
  getFileNameLowLevel,
  RandomAccessReader,
} from "yauzl";
import { type SourceEntry, withOpenFile } from "./source-entries";

const UTF8_NAME = 0x0800;

/** Listing takes three small reads an entry, and waiting for a thread would be most of their cost. */
class DirectReader extends RandomAccessReader {
  readonly #file: number;

  constructor(file: number) {
    super();
    this.#file = file;
  }

  override read(
    ...[buffer, offset, length, position, done]: Parameters<RandomAccessReader["read"]>
  ): void {
    void Promise.resolve()
      .then(() => readWhole(this.#file, buffer.subarray(offset, offset + length), position))
      .then(() => done(null), done);
  }
}

function readWhole(file: number, room: Uint8Array, position: number): void {
  if (readSync(file, room, { position }) < room.length) throw new Error("the zip is cut off");
}

/** A zip that does not say how its names are written has macOS's UTF-8 or Windows' DOS code page. */
function nameOf({ fileNameRaw, extraFields }: Entry): string {
  const name = getFileNameLowLevel(UTF8_NAME, fileNameRaw, extraFields, true);
  const isRight = isUtf8(fileNameRaw) || !name.includes("\uFFFD");
  // PowerShell writes backslashes.
  return (isRight ? name : iconv.decode(fileNameRaw, "cp850")).replaceAll("\\", "/");
}

function toSourceEntry(location: string, name: string, entry: Entry, start: number): SourceEntry {
  const { compressedSize, uncompressedSize: size, crc32: checksum } = entry;
  const [isReadable, isCompressed] = [entry.canDecodeFileData(), entry.isCompressed()];
  const isLink = ((entry.externalFileAttributes >>> 16) & 0o170000) === 0o120000;
  return {
    path: posix.join("/", name).slice(1),
    kind: isLink ? "link" : "file",
    size: () => size,
    // Never takes much more memory than the size that the entry states.
    async read() {
      if (!isReadable)
        throw new Error("it has a password or an unusual compression; unzip it first");
      if (compressedSize > 2 * size + 1024) throw new Error("it is damaged");
      const packed = Buffer.allocUnsafe(compressedSize);
      withOpenFile(location, (file) => readWhole(file, packed, start));
      const room = size + 64;
      const bytes = isCompressed
        ? inflateRawSync(packed, { chunkSize: room, maxOutputLength: room })
        : packed;
      if (bytes.length !== size || crc32(bytes) !== checksum) throw new Error("it is damaged");
      return bytes;
    },
  };
}

/** Lists a zip's files, and reads none until it is asked for. */
export async function zipEntries(location: string): Promise<SourceEntry[]> {
  const file = openSync(location, "r");
  try {
    const zip = await fromRandomAccessReaderPromise(new DirectReader(file), fstatSync(file).size, {
      lazyEntries: true,
      decodeStrings: false,
    });
    const entries = new Map<string, SourceEntry>();
    for await (const entry of zip.eachEntry()) {
      const name = nameOf(entry);
      if (name.endsWith("/")) continue;
      const { fileDataStart } = await zip.readLocalFileHeaderPromise(entry, { minimal: true });
      entries.set(name, toSourceEntry(location, name, entry, fileDataStart));
    }
    return [...entries.values()];
  } finally {
    closeSync(file);
  }
}
