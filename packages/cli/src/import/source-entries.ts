import { constants, closeSync, lstatSync, openSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

/** Something that a folder or zip holds. Its path has "/" between names. */
export interface SourceEntry {
  path: string;
  kind: "file" | "folder" | "link";
  size: () => number;
  read: () => Promise<Uint8Array<ArrayBuffer>>;
}

export function withOpenFile<Result>(location: string, work: (file: number) => Result): Result {
  // It may have been swapped for a symbolic link since it was listed.
  const file = openSync(location, constants.O_RDONLY | constants.O_NOFOLLOW);
  try {
    return work(file);
  } finally {
    closeSync(file);
  }
}

export function diskEntry(location: string, path: string, kind: SourceEntry["kind"]): SourceEntry {
  return {
    path,
    kind,
    size: () => lstatSync(location).size,
    read: async () => withOpenFile(location, (file) => readFileSync(file)),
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
