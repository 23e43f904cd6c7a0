import { WikiError } from "@aiwiki/protocol/errors";
import { LIMITS } from "@aiwiki/protocol/limits";
import { byteLength, fitsInBytes } from "@aiwiki/protocol/text";
import { type Document, readDocument, withoutExtension } from "./document";
import { ImportError } from "./import-error";
import { LinkTargets } from "./link-targets";
import { findLinks, STAND_IN_ID, writeLinks } from "./links";
import type { FileNotice, Source } from "./source";
import { type PlannedNode, type PlannedPage, planPages } from "./tree";

export interface ImportPlan {
  /** In reading order, so a parent comes before its children. */
  pages: PlannedPage[];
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
  const linked = writeLinks(node.body, node.links, () => STAND_IN_ID);
  if (fitsInBytes(linked, LIMITS.bodyBytes)) return 0;
  if (!fitsInBytes(node.body, LIMITS.bodyBytes)) {
    throw new ImportError(
      `${node.path} is one node of over ${LIMITS.bodyBytes} bytes. Remove the id from its front matter, so that it is split at its headings.`,
    );
  }
  let room = LIMITS.bodyBytes - byteLength(node.body);
  const kept = node.links.findIndex(({ start, end, label, before, after }) => {
    room += byteLength(node.body.slice(start, end));
    room -= byteLength(`${before}[[node:${STAND_IN_ID}${label}]]${after}`);
    return room < 0;
  });
  return node.links.splice(kept).length;
}

/** Works out every node and link of an import, before anything is written. */
export function planImport(
  source: Source,
  onProgress?: (done: number, total: number) => void,
): ImportPlan {
  const skipped = [...source.skipped];
  const warnings: FileNotice[] = [];
  const pages = planPages(readDocuments(source, skipped, onProgress));
  const targets = new LinkTargets(pages, source.isVault);
  for (const { document, nodes } of pages) {
    if (!document) continue;
    for (const node of nodes) {
      node.links = findLinks(node.body, document, targets);
      const dropped = dropLinksOverLimit(node);
      if (dropped === 0) continue;
      const reason = `${dropped} links in "${node.title}" stay as written, since the node is full`;
      warnings.push({ path: node.path, reason });
    }
  }
  const [root, ...otherRoots] = pages.filter(
    ({ document, nodes }) => document?.exported === "root" && nodes[0]?.parent === null,
  );
  const exportedRoot = otherRoots.length === 0 ? (root?.nodes[0] ?? null) : null;
  return { pages, exportedRoot, skipped, warnings };
}
