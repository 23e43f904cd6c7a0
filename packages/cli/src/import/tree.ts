import { posix } from "node:path";
import { LIMITS } from "@aiwiki/protocol/limits";
import { firstCharacters } from "@aiwiki/protocol/text";
import { asTitle, type Document } from "./document";
import type { LocalFile } from "./source";

export type LinkTarget = PlannedNode | LocalFile;

export function isFile(target: LinkTarget): target is LocalFile {
  return "size" in target;
}

/** A place in a body where a node link goes, or a file's address. */
export interface PlannedLink {
  start: number;
  end: number;
  target: LinkTarget;
  /** What follows a node's id: nothing, or a pipe and the label. */
  label: string;
  /** What stands on either side of the link or address, within the same place. */
  before: string;
  after: string;
}

export interface PlannedNode {
  title: string;
  /** As the file has it; `links` say what is replaced. */
  body: string;
  links: PlannedLink[];
  /** Null directly under the import's target. */
  parent: PlannedNode | null;
  depth: number;
  /** The file or folder that it comes from. */
  path: string;
}

/** A file or a folder, with its nodes: itself, then its sections. */
export interface PlannedPage {
  place: string;
  document: Document | null;
  nodes: PlannedNode[];
}

interface Branch {
  place: string;
  name: string;
  title: string;
  document: Document | null;
  children: Branch[];
}

const naturalOrder = new Intl.Collator("en", { numeric: true });

function newBranch(place: string, document: Document | null): Branch {
  const name = posix.basename(place);
  const title = document?.sections[0]?.title ?? asTitle(name);
  return { place, name, title, document, children: [] };
}

/** `A.md` and the folder `A/` are one branch. */
function growBranches(documents: readonly Document[]): Branch[] {
  const top = newBranch(".", null);
  const byPlace = new Map([[".", top]]);
  const branches = documents.map((document) => newBranch(document.place, document));
  for (const branch of branches) if (!byPlace.has(branch.place)) byPlace.set(branch.place, branch);

  // The list grows with the folders that have no file of their own.
  for (const branch of branches) {
    const folder = posix.dirname(branch.place);
    let parent = byPlace.get(folder);
    if (!parent) {
      parent = newBranch(folder, null);
      byPlace.set(folder, parent);
      branches.push(parent);
    }
    parent.children.push(branch);
  }
  return top.children;
}

/** Unzipping an export often puts it in a folder named after the zip. */
function unwrapExport(branches: Branch[]): Branch[] {
  let inner = branches;
  while (inner.length === 1 && inner[0]?.document === null) inner = inner[0].children;
  return inner.length === 1 && inner[0]?.document?.exported === "root" ? inner : branches;
}

function rank({ name, document }: Branch): number {
  return document?.order ?? (/^(?:readme|index)$/i.test(name) ? -Number.MAX_VALUE : Infinity);
}

/** Orders siblings, and tells apart those whose headings are the same, as en/ and es/ may be. */
function arrange(siblings: Branch[]): Branch[] {
  const uses = new Map<string, number>();
  for (const { title } of siblings) uses.set(title, (uses.get(title) ?? 0) + 1);
  for (const branch of siblings) {
    const { title, name, document } = branch;
    if (document?.exported || uses.get(title) === 1 || title === name) continue;
    const suffix = ` (${firstCharacters(name, 60)})`;
    branch.title = asTitle(firstCharacters(title, LIMITS.titleCharacters - suffix.length) + suffix);
  }
  return siblings.sort((a, b) => rank(a) - rank(b) || naturalOrder.compare(a.name, b.name));
}

/** Puts documents in the tree that their paths describe, and lists its pages in reading order. */
export function planPages(documents: readonly Document[]): PlannedPage[] {
  const pages: PlannedPage[] = [];

  function visit({ place, title, document, children }: Branch, above: PlannedNode | null): void {
    const nodes: PlannedNode[] = [];
    for (const section of document?.sections ?? [{ title, body: "", parent: null }]) {
      const parent = section.parent === null ? above : (nodes[section.parent] ?? null);
      nodes.push({
        title: section.parent === null ? title : section.title,
        body: section.body,
        links: [],
        parent,
        depth: (parent?.depth ?? 0) + 1,
        path: document?.path ?? `${place}/`,
      });
    }
    pages.push({ place, document, nodes });
    for (const child of arrange(children)) visit(child, nodes[0] ?? null);
  }

  for (const branch of arrange(unwrapExport(growBranches(documents)))) visit(branch, null);
  return pages;
}
