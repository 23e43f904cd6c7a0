import type {
  NodeLabel,
  Outline,
  OutlineNode,
  Page,
  Section,
  WikiNode,
} from "@aiwiki/protocol/nodes";

/** A page that was only read inside another. Who changed it, and what links to it, is not known. */
type StoredSection = Section & { path: NodeLabel[] };

export type ReadableNode = WikiNode | StoredSection;

export interface ReadablePage extends Omit<Page, "node"> {
  node: ReadableNode;
}

type Sighting = NodeLabel & Partial<Pick<OutlineNode, "version" | "child_count">>;

interface KnownNode extends Sighting {
  parent_id: string | null;
  /** "displaced": its parent no longer lists it, so it was moved or deleted. */
  state: "placed" | "displaced" | "deleted";
}

/**
 * What a wiki's stored replies say when taken together. They are noted oldest first, so a later one
 * corrects an earlier one. A page's path places it in the tree even where no branch was ever read.
 */
export class StoredWiki {
  private readonly nodes = new Map<string, KnownNode>();
  /** By parent, in order. Only those of them count that are still placed there. */
  private readonly childIds = new Map<string, Set<string>>();
  /** By parent, the children so far of an outline that comes in several batches. */
  private readonly unfinished = new Map<string, OutlineNode[]>();
  /** Newest first. */
  private readonly pages: Page[] = [];

  noteOutline({ nodes, next_cursor }: Outline): void {
    const [first] = nodes;
    const parentId = first?.depth === 0 ? first.id : first?.parent_id;
    if (!parentId) return;
    if (first?.depth === 0) this.unfinished.set(parentId, []);
    for (const node of nodes) this.place(node, node.parent_id);
    const children = this.unfinished.get(parentId);
    children?.push(...nodes.filter(({ depth }) => depth === 1));
    if (!children || next_cursor !== null) return;
    this.unfinished.delete(parentId);
    this.noteAllChildren(parentId, children);
  }

  notePage(page: Page): void {
    const { node, sections } = page;
    this.pages.unshift(page);
    [...node.path, node].forEach((step, index) =>
      this.place(step, node.path[index - 1]?.id ?? null),
    );
    for (const section of sections) {
      this.place(section, section.parent_id);
      for (const child of section.children) this.place(child, section.id);
    }
    for (const parent of [{ ...node, children: [] }, ...sections]) {
      const subsections = sections.filter(({ parent_id }) => parent_id === parent.id);
      const children = [...subsections, ...parent.children];
      if (children.length === parent.child_count) this.noteAllChildren(parent.id, children);
    }
  }

  noteDeletion(nodeId: string): void {
    const node = this.nodes.get(nodeId) ?? { id: nodeId, title: "", parent_id: null };
    this.nodes.set(nodeId, { ...node, state: "deleted" });
  }

  knows(nodeId: string): boolean {
    return this.nodes.has(nodeId);
  }

  isDeleted(nodeId: string): boolean {
    return this.lineOf(nodeId).some(({ state }) => state === "deleted");
  }

  /** A node, then those of its children that are known. Undefined where none of them is. */
  branch(nodeId: string): OutlineNode[] | undefined {
    const node = this.nodes.get(nodeId);
    const children = this.childrenOf(nodeId);
    if (!node || (children.length === 0 && node.child_count !== 0)) return undefined;
    return [this.outlineNode(node, 0), ...children.map((child) => this.outlineNode(child, 1))];
  }

  /** The pages that were opened and are still in the tree, the latest first. */
  recentPages(): (NodeLabel & { path: NodeLabel[] })[] {
    return [...new Set(this.pages.map(({ node }) => node.id))].flatMap((id) => {
      const line = this.lineOf(id);
      const node = line.at(-1);
      if (!node || line.some(({ state }) => state !== "placed")) return [];
      return { id, title: node.title, path: line.slice(0, -1) };
    });
  }

  /** A page from its own reply, or from a page above it where that has the only or the newer text. */
  page(nodeId: string, own: Page | undefined): ReadablePage | undefined {
    const holder = this.pages.find(({ sections }) => sections.some(({ id }) => id === nodeId));
    const section = holder?.sections.find(({ id }) => id === nodeId);
    if (!holder || !section || (own && own.node.version >= section.version)) {
      return own && this.pruned(own);
    }
    return this.pruned({
      node: { ...this.withPresentLinks(section), path: this.lineOf(nodeId).slice(0, -1) },
      sections: holder.sections.map((below) => ({ ...below, depth: below.depth - section.depth })),
      link_titles: holder.link_titles,
      files: holder.files,
      drawings: holder.drawings,
      heading_links: holder.heading_links,
      next_cursor: null,
      ...this.neighboursWithin(holder, section),
    });
  }

  /** Keeps the sections that are below the page's node, as far as later replies say. */
  pruned(page: ReadablePage): ReadablePage {
    const kept = new Set<string | null>([page.node.id]);
    const sections = page.sections.filter(
      ({ id, parent_id }) => kept.has(parent_id) && this.isUnder(id, parent_id) && kept.add(id),
    );
    const [previous, next] = [page.previous, page.next].map((neighbour) =>
      neighbour && this.isDeleted(neighbour.id) ? null : neighbour,
    );
    return {
      ...page,
      // Asking again would give no more of them.
      drawings: page.drawings && { ...page.drawings, pending: false },
      previous,
      next,
      sections: sections.map((section) => this.withPresentLinks(section)),
    };
  }

  /** A section's own Previous and Next, from the page that it was read in. */
  private neighboursWithin(holder: Page, section: Section): Pick<Page, "previous" | "next"> {
    const { node, sections, next } = holder;
    const index = sections.indexOf(section);
    const earlier = sections.slice(0, index).filter((one) => one.parent_id === section.parent_id);
    const later = sections.slice(index + 1).find(({ depth }) => depth <= section.depth);
    // A large page's Next leads back into it.
    const beyond = next && !this.isUnder(next.id, node.id) ? next : null;
    return {
      previous: earlier.at(-1) ?? this.nodes.get(section.parent_id ?? ""),
      next: section.children[0] ?? later ?? beyond,
    };
  }

  private withPresentLinks(section: Section): Section {
    const children = section.children.filter(({ id }) => this.isUnder(id, section.id));
    const lost = section.children.length - children.length;
    return { ...section, children, child_count: section.child_count - lost };
  }

  private place(sighting: Sighting, parentId: string | null): void {
    const known = this.nodes.get(sighting.id);
    const { id, title, version = known?.version, child_count = known?.child_count } = sighting;
    this.nodes.set(id, { id, title, version, child_count, parent_id: parentId, state: "placed" });
    if (parentId === null) return;
    this.childIds.set(parentId, (this.childIds.get(parentId) ?? new Set<string>()).add(id));
  }

  private noteAllChildren(parentId: string, children: readonly NodeLabel[]): void {
    const ids = new Set(children.map(({ id }) => id));
    for (const child of this.childrenOf(parentId)) {
      if (!ids.has(child.id)) child.state = "displaced";
    }
    this.childIds.set(parentId, ids);
  }

  private isUnder(nodeId: string, parentId: string | null): boolean {
    const node = this.nodes.get(nodeId);
    return node?.state === "placed" && node.parent_id === parentId;
  }

  private childrenOf(parentId: string): KnownNode[] {
    return [...(this.childIds.get(parentId) ?? [])]
      .filter((id) => this.isUnder(id, parentId))
      .flatMap((id) => this.nodes.get(id) ?? []);
  }

  /** A node's known ancestors, then the node. Replies from before and after a move can form a ring. */
  private lineOf(nodeId: string): KnownNode[] {
    const line: KnownNode[] = [];
    let node = this.nodes.get(nodeId);
    while (node && !line.includes(node)) {
      line.unshift(node);
      node = this.nodes.get(node.parent_id ?? "");
    }
    return line;
  }

  /** A path gives neither version nor count. Nothing is written offline, so any version will do. */
  private outlineNode(node: KnownNode, depth: number): OutlineNode {
    const { id, title, parent_id, version = 0 } = node;
    const child_count = Math.max(node.child_count ?? 0, this.childrenOf(id).length);
    return { id, title, parent_id, version, child_count, depth };
  }
}
