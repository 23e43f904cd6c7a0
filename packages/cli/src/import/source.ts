import { isUtf8 } from "node:buffer";
import { statSync } from "node:fs";
import { basename } from "node:path";
import { LIMITS } from "@aiwiki/protocol/limits";
import { ImportError, messageOf } from "./import-error";
import { diskEntry, folderEntries, type SourceEntry, zipEntries } from "./source-entries";

export const MARKDOWN_EXTENSION = /\.(?:md|markdown|mdown|mkd|mdx)$/i;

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

export interface Source {
  files: SourceFile[];
  skipped: FileNotice[];
  /** In an Obsidian vault, a note's file name is its title. */
  isVault: boolean;
}

const decoder = new TextDecoder();

function isContent(name: string): boolean {
  // "..md" is a page about the dot, and no hidden file.
  return !/^\.(?!\.)/.test(name) && name !== "__MACOSX" && name !== "node_modules";
}

async function listEntries(location: string): Promise<SourceEntry[]> {
  if (statSync(location).isDirectory()) return [...folderEntries(location, isContent)];
  if (!/\.zip$/i.test(location)) return [diskEntry(location, basename(location), "file")];

  // Zipping a folder puts everything inside it, and macOS adds __MACOSX beside it.
  const entries = await zipEntries(location);
  const own = entries.filter(({ path }) => !path.startsWith("__MACOSX/"));
  const wrapper = /^[^/]+\//.exec(own[0]?.path ?? "")?.[0];
  if (!wrapper || !own.every(({ path }) => path.startsWith(wrapper))) return entries;
  return entries.map((entry) =>
    entry.path.startsWith(wrapper) ? { ...entry, path: entry.path.slice(wrapper.length) } : entry,
  );
}

async function readEntry(entry: SourceEntry): Promise<SourceFile | FileNotice> {
  const path = entry.path.normalize("NFC");
  const names = path.split("/");
  const ignored = names.findIndex((name) => !isContent(name));
  if (ignored !== -1) {
    const isFolder = ignored < names.length - 1 || entry.kind === "folder";
    return {
      path: names.slice(0, ignored + 1).join("/") + (isFolder ? "/" : ""),
      reason: names[ignored]?.startsWith(".") ? "hidden" : "made by a tool",
    };
  }
  // A link in someone else's folder could lead to any private file.
  if (entry.kind !== "file") return { path, reason: "a symbolic link or special file" };
  if (!MARKDOWN_EXTENSION.test(path)) return { path, reason: "not a markdown file" };
  try {
    const bytes = await entry.read(LIMITS.documentBytes);
    if (!bytes) return { path, reason: `over ${LIMITS.documentBytes} bytes; split it` };
    if (!isUtf8(bytes)) return { path, reason: "not UTF-8 text; save it as UTF-8" };
    if (bytes.includes(0))
      return { path, reason: "holds NUL bytes; save it as UTF-8 without them" };
    return { path, text: decoder.decode(bytes).replace(/\r\n?/g, "\n") };
  } catch (error) {
    return { path, reason: `cannot be read (${messageOf(error)})` };
  }
}

/** Reads the markdown of a folder, a zip or one file. */
export async function readSource(
  location: string,
  onRead?: (done: number, total: number) => void,
): Promise<Source> {
  const entries = await listEntries(location).catch((error: unknown) => {
    throw new ImportError(`Cannot read ${location}: ${messageOf(error)}`);
  });
  entries.sort((a, b) => (a.path < b.path ? -1 : 1));
  const files: SourceFile[] = [];
  const skipped = new Map<string, FileNotice>();
  for (const [index, entry] of entries.entries()) {
    const read = await readEntry(entry);
    if ("text" in read) files.push(read);
    else skipped.set(read.path, read);
    onRead?.(index + 1, entries.length);
  }
  return { files, skipped: [...skipped.values()], isVault: skipped.has(".obsidian/") };
}
