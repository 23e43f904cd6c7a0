import { WikiError } from "@aiwiki/protocol/errors";
import { formatBytes } from "@aiwiki/protocol/files";
import { LIMITS } from "@aiwiki/protocol/limits";
import { byteLength, fitsInBytes } from "@aiwiki/protocol/text";
import { type Document, readDocument, withoutExtension } from "./document";
import { findFileLinks } from "./file-links";
import { FileTargets } from "./file-targets";
import { ImportError } from "./import-error";
import { LinkTargets } from "./link-targets";
import { findLinks } from "./links";
import type { FileNotice, LocalFile, Source } from "./source";
import { type PlannedLink, type PlannedNode, type PlannedPage, planPages } from "./tree";
import { fitsWithLinks, linkBytes } from "./write-links";

export interface ImportPlan {
  /** In reading order, so a parent comes before its children. */
  pages: PlannedPage[];
  attachments: LocalFile[];
  /** The root of an exported wiki, which stands for the import's target. */
  exportedRoot: PlannedNode | null;
  skipped: FileNotice[];
  warnings: FileNotice[];
}

function foldersAbove(path: string): string[] {
  return Array.from(path.matchAll(/\//g), ({ index }) => path.slice(0, index));
}

function readDocuments(
  { files, isVault }: Source,
  skipped: FileNotice[],
  onRead?: (done: number, total: number) => void,
): Document[] {
  const places = new Set(files.map(({ path }) => withoutExtension(path)));
  const folders = new Set(files.flatMap(({ path }) => foldersAbove(path)));
  function claimFolder(folder: string, place: string): boolean {
    if (places.has(folder) || folders.has(place)) return false;
    places.add(folder);
    return true;
  }
  return files.flatMap((file, index) => {
    onRead?.(index + 1, files.length);
    try {
      return readDocument(file, isVault, claimFolder);
    } catch (error) {
      if (!(error instanceof WikiError)) throw error;
      skipped.push({ path: file.path, reason: error.message });
      return [];
    }
  });
}

/** Node links are longer than most paths. Gives up the last ones of a body that has no room for them. */
function dropLinksOverLimit(node: PlannedNode): number {
  if (fitsWithLinks(node.body, node.links)) return 0;
  if (!fitsInBytes(node.body, LIMITS.bodyBytes)) {
    throw new ImportError(
      `${node.path} is one node of over ${LIMITS.bodyBytes} bytes. Remove the id from its front matter, so that it is split at its headings.`,
    );
  }
  let room = LIMITS.bodyBytes - byteLength(node.body);
  const kept = node.links.findIndex((link) => {
    room += byteLength(node.body.slice(link.start, link.end)) - linkBytes(link);
    return room < 0;
  });
  return node.links.splice(kept).length;
}

/** Where both would do, as for `![[map.png]]` beside `map.png.md`, the file is meant. */
function joinLinks(toFiles: PlannedLink[], toNodes: PlannedLink[]): PlannedLink[] {
  if (toFiles.length === 0) return toNodes;
  const others = toNodes.filter(
    ({ start, end }) => !toFiles.some((link) => link.start < end && start < link.end),
  );
  return [...toFiles, ...others].sort((a, b) => a.start - b.start);
}

/** Gives each node its links, and says what could not be linked. */
function linkPages(pages: readonly PlannedPage[], { localFiles, isVault }: Source): FileNotice[] {
  const warnings: FileNotice[] = [];
  const targets = new LinkTargets(pages, isVault);
  const fileTargets = new FileTargets(localFiles, targets, isVault);
  for (const { document, nodes } of pages) {
    if (!document) continue;
    const reasons = new Set<string>();
    for (const node of nodes) {
      const { links, missing } = findFileLinks(node.body, document, fileTargets);
      for (const name of missing) reasons.add(`${name} is not among the imported files`);
      node.links = joinLinks(links, findLinks(node.body, document, targets));
      const dropped = dropLinksOverLimit(node);
      if (dropped > 0)
        reasons.add(`${dropped} links in "${node.title}" stay as written, since the node is full`);
    }
    for (const reason of reasons) warnings.push({ path: document.path, reason });
  }
  return warnings;
}

function reasonToSkip(file: LocalFile, isNamed: boolean): string | null {
  if (!isNamed && !file.isExported) return "not markdown, and no page shows or links it";
  if (file.size > LIMITS.fileBytes) return `over ${formatBytes(LIMITS.fileBytes)}`;
  return file.size === 0 ? "empty" : null;
}

/** Works out every node, link and attachment of an import, before anything is written. */
export function planImport(
  source: Source,
  onProgress?: (done: number, total: number) => void,
): ImportPlan {
  const skipped = [...source.skipped];
  const pages = planPages(readDocuments(source, skipped, onProgress));
  const warnings = linkPages(pages, source);
  const named = new Set(linksOf(pages).map(({ target }) => target));
  const attachments: LocalFile[] = [];
  for (const file of source.localFiles) {
    const reason = reasonToSkip(file, named.has(file));
    if (reason === null) attachments.push(file);
    else skipped.push({ path: file.path, reason });
  }
  const [root, ...otherRoots] = pages.filter(
    ({ document, nodes }) => document?.exported === "root" && nodes[0]?.parent === null,
  );
  const exportedRoot = otherRoots.length === 0 ? (root?.nodes[0] ?? null) : null;
  return { pages, attachments, exportedRoot, skipped, warnings };
}

export function linksOf(pages: readonly PlannedPage[]): PlannedLink[] {
  return pages.flatMap(({ nodes }) => nodes.flatMap(({ links }) => links));
}
