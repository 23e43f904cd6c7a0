import { isUtf8 } from "node:buffer";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { join, posix } from "node:path";
import iconv from "iconv-lite";
import JSZip from "jszip";

/** Something that a folder or zip holds. Its path has "/" between names. */
export interface SourceEntry {
  path: string;
  kind: "file" | "folder" | "link";
  /** Gives null for a file of more than `limit` bytes. */
  read(limit: number): Promise<Uint8Array | null>;
}

export function diskEntry(location: string, path: string, kind: SourceEntry["kind"]): SourceEntry {
  return {
    path,
    kind,
    read: async (limit) => (statSync(location).size > limit ? null : readFileSync(location)),
  };
}

/** The files under a folder. A folder that `enters` turns down is listed in place of its files. */
export function* folderEntries(
  folder: string,
  enters: (name: string) => boolean,
  prefix = "",
): Generator<SourceEntry> {
  for (const entry of readdirSync(folder, { withFileTypes: true })) {
    const location = join(folder, entry.name);
    const path = prefix + entry.name;
    if (!entry.isDirectory()) yield diskEntry(location, path, entry.isFile() ? "file" : "link");
    else if (enters(entry.name)) yield* folderEntries(location, enters, `${path}/`);
    else yield diskEntry(location, path, "folder");
  }
}

/** A zip that does not say how its names are written has macOS's UTF-8 or Windows' DOS code page. */
function decodeFileName(name: ArrayLike<number | string>): string {
  const bytes = Buffer.from(Array.from(name, Number));
  return isUtf8(bytes) ? bytes.toString() : iconv.decode(bytes, "cp850");
}

function inflate(file: JSZip.JSZipObject, limit: number): Promise<Uint8Array | null> {
  return new Promise((resolve, reject) => {
    const chunks: Buffer[] = [];
    let size = 0;
    const stream = file.nodeStream();
    stream.on("error", reject).on("end", () => resolve(Buffer.concat(chunks)));
    stream.on("data", (chunk: Buffer) => {
      size += chunk.length;
      chunks.push(chunk);
      if (size <= limit) return;
      stream.pause();
      resolve(null);
    });
  });
}

function isSymbolicLink({ unixPermissions }: JSZip.JSZipObject): boolean {
  return (Number(unixPermissions) & 0o170000) === 0o120000;
}

export async function zipEntries(location: string): Promise<SourceEntry[]> {
  const zip = await JSZip.loadAsync(readFileSync(location), { decodeFileName });
  return Object.values(zip.files)
    .filter((file) => !file.dir && !file.name.endsWith("\\"))
    .map((file) => ({
      // PowerShell writes backslashes.
      path: posix.join("/", file.name.replaceAll("\\", "/")).slice(1),
      kind: isSymbolicLink(file) ? "link" : "file",
      read: (limit) => inflate(file, limit),
    }));
}
