import { isUtf8 } from "node:buffer";
import { realpathSync, statSync } from "node:fs";
import { basename, posix } from "node:path";
import { LIMITS } from "@aiwiki/protocol/limits";
import { type ExportedFiles, readExportedFiles } from "./exported-files";
import { ImportError, messageOf } from "./import-error";
import { diskEntry, folderEntries, type SourceEntry } from "./source-entries";
import { zipEntries } from "./zip-entries";

export const MARKDOWN_EXTENSION = /\.(?:md|markdown|mdown|mkd|mdx)$/i;
export const PICTURE_EXTENSION = /\.(?:avif|gif|jpe?g|png|svg|webp)$/i;

export interface SourceFile {
  path: string;
  /** With no byte order mark, and LF line ends. */
  text: string;
}

/** Something to tell the user about one file or folder. */
export interface FileNotice {
  path: string;
  reason: string;
}

/** A picture or other file that may become one of the wiki's. It is read only when it is sent. */
export interface LocalFile extends Pick<SourceEntry, "path" | "read"> {
  name: string;
  size: number;
  /** An export's files come back whether or not a page names them. */
  isExported: boolean;
}

export interface Source {
  files: SourceFile[];
  localFiles: LocalFile[];
  skipped: FileNotice[];
  /** In an Obsidian vault, a note's file name is its title. */
  isVault: boolean;
}

// Where GitBook, GitHub and Azure's wikis keep pictures. Nothing else is taken from a hidden folder.
const HIDDEN_PICTURE_FOLDERS = new Set([".gitbook", ".github", ".attachments", ".assets"]);

const decoder = new TextDecoder();

function isContent(name: string): boolean {
  // "..md" is a page about the dot, and no hidden file.
  return !/^\.(?!\.)/.test(name) && name !== "__MACOSX" && name !== "node_modules";
}

function mayHoldPictures(name: string): boolean {
  return isContent(name) || HIDDEN_PICTURE_FOLDERS.has(name);
}

async function listEntries(given: string): Promise<SourceEntry[]> {
  const location = realpathSync(given);
  if (statSync(location).isDirectory()) return [...folderEntries(location, mayHoldPictures)];
  if (!/\.zip$/i.test(given)) return [diskEntry(location, basename(given), "file")];

  // Zipping a folder puts everything inside it, and macOS adds __MACOSX beside it.
  const entries = await zipEntries(location);
  const own = entries.filter(({ path }) => !path.startsWith("__MACOSX/"));
  const wrapper = /^[^/]+\//.exec(own[0]?.path ?? "")?.[0];
  if (!wrapper || !own.every(({ path }) => path.startsWith(wrapper))) return entries;
  return entries.map((entry) =>
    entry.path.startsWith(wrapper) ? { ...entry, path: entry.path.slice(wrapper.length) } : entry,
  );
}

async function readEntry(
  entry: SourceEntry,
  exported: ExportedFiles,
): Promise<SourceFile | LocalFile | FileNotice> {
  const path = entry.path.normalize("NFC");
  const names = path.split("/");
  const isWanted = PICTURE_EXTENSION.test(path) ? mayHoldPictures : isContent;
  const ignored = names.findIndex((name) => !isWanted(name));
  if (ignored !== -1) {
    const isFolder = ignored < names.length - 1 || entry.kind === "folder";
    return {
      path: names.slice(0, ignored + 1).join("/") + (isFolder ? "/" : ""),
      reason: names[ignored]?.startsWith(".") ? "hidden" : "made by a tool",
    };
  }
  // A link in someone else's folder could lead to any private file.
  if (entry.kind !== "file") return { path, reason: "a symbolic link or special file" };
  try {
    const size = entry.size();
    const isExported = exported.names.has(path);
    if (isExported || !MARKDOWN_EXTENSION.test(path)) {
      const name = exported.names.get(path) ?? posix.basename(path);
      return { path, name, size, isExported, read: entry.read };
    }
    if (size > LIMITS.documentBytes)
      return { path, reason: `over ${LIMITS.documentBytes} bytes; split it` };
    const bytes = await entry.read();
    if (!isUtf8(bytes)) return { path, reason: "not UTF-8 text; save it as UTF-8" };
    if (bytes.includes(0))
      return { path, reason: "holds NUL bytes; save it as UTF-8 without them" };
    return { path, text: decoder.decode(bytes).replace(/\r\n?/g, "\n") };
  } catch (error) {
    return unreadable(path, error);
  }
}

export function unreadable(path: string, error: unknown): FileNotice {
  return { path, reason: `cannot be read (${messageOf(error)})` };
}

/** Reads the markdown of a folder, a zip or one file, and lists what else it holds. */
export async function readSource(
  location: string,
  onRead?: (done: number, total: number) => void,
): Promise<Source> {
  const entries = await listEntries(location).catch((error: unknown) => {
    throw new ImportError(`Cannot read ${location}: ${messageOf(error)}`);
  });
  entries.sort((a, b) => (a.path < b.path ? -1 : 1));
  const exported = await readExportedFiles(entries);
  const absent = new Set(exported.names.keys());
  const files: SourceFile[] = [];
  const localFiles: LocalFile[] = [];
  const skipped = new Map<string, FileNotice>();
  for (const [index, entry] of entries.entries()) {
    onRead?.(index + 1, entries.length);
    if (exported.lists.has(entry.path)) continue;
    const read = await readEntry(entry, exported);
    absent.delete(read.path);
    if ("text" in read) files.push(read);
    else if ("size" in read) localFiles.push(read);
    else skipped.set(read.path, read);
  }
  for (const path of absent)
    skipped.set(path, { path, reason: "in the export's list, but missing" });
  return { files, localFiles, skipped: [...skipped.values()], isVault: skipped.has(".obsidian/") };
}
