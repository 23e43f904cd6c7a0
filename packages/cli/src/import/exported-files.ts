import { posix } from "node:path";
import { FILES_LIST, type FilesList, filesListSchema } from "@aiwiki/protocol/export-format";
import { LIMITS } from "@aiwiki/protocol/limits";
import type { SourceEntry } from "./source-entries";

export interface ExportedFiles {
  /** The paths of the lists themselves. */
  lists: Set<string>;
  /** By path, the name that each file had in its wiki. */
  names: Map<string, string>;
}

/** Null for someone else's file of that name. */
async function readList(entry: SourceEntry): Promise<FilesList | null> {
  try {
    if (entry.size() > LIMITS.fileBytes) return null;
    return filesListSchema.parse(JSON.parse(new TextDecoder().decode(await entry.read())));
  } catch {
    return null;
  }
}

/** What the exports among these entries say about their files. */
export async function readExportedFiles(entries: readonly SourceEntry[]): Promise<ExportedFiles> {
  const exported: ExportedFiles = { lists: new Set(), names: new Map() };
  const lists = entries.filter(
    ({ kind, path }) => kind === "file" && posix.basename(path) === FILES_LIST,
  );
  for (const entry of lists.sort((a, b) => a.path.length - b.path.length)) {
    // Another export's list may be among a wiki's files.
    if (exported.names.has(entry.path)) continue;
    const list = await readList(entry);
    if (list) exported.lists.add(entry.path);
    for (const { path, name } of list?.files ?? [])
      exported.names.set(posix.join(posix.dirname(entry.path), path).normalize("NFC"), name);
  }
  return exported;
}
