import type { OutlineNode } from "@aiwiki/protocol/nodes";

/** A node, then its children. */
export type Branch = readonly OutlineNode[];

export interface TreeRow {
  node: OutlineNode;
  depth: number;
  state: "leaf" | "closed" | "loading" | "open";
}

/** The rows that show, in reading order, and the branches that they need. */
export function layOutTree(
  rootId: string,
  open: ReadonlySet<string>,
  branchOf: (id: string) => Branch | undefined,
): { rows: TreeRow[]; needed: string[] } {
  const rows: TreeRow[] = [];
  const needed = [rootId];
  // Branches refresh one by one, so a node that was moved can be in two of them for a moment.
  const seen = new Set<string>();

  function visit(node: OutlineNode, depth: number): void {
    if (seen.has(node.id)) return;
    seen.add(node.id);
    if (node.child_count === 0 || !open.has(node.id)) {
      rows.push({ node, depth, state: node.child_count === 0 ? "leaf" : "closed" });
      return;
    }
    if (depth > 0) needed.push(node.id);
    const branch = branchOf(node.id);
    rows.push({ node, depth, state: branch ? "open" : "loading" });
    for (const child of branch?.slice(1) ?? []) visit(child, depth + 1);
  }

  const root = branchOf(rootId)?.[0];
  if (root) visit(root, 0);
  return { rows, needed };
}

interface Standing {
  id: string;
  version: number;
  /** The sibling before it. */
  follows: string | null;
}

/** Where a node's row stands, then each row above it up to the root. Empty if it doesn't show. */
export function lineageOf(rows: readonly TreeRow[], nodeId: string | null): Standing[] {
  const lineage: Standing[] = [];
  let level = Infinity;
  const upTo = rows.findIndex(({ node }) => node.id === nodeId);
  for (const { node, depth } of rows.slice(0, upTo + 1).reverse()) {
    const below = lineage.at(-1);
    if (depth === level && below) below.follows ??= node.id;
    if (depth >= level) continue;
    level = depth;
    lineage.push({ id: node.id, version: node.version, follows: null });
  }
  return lineage;
}

/** An edit raises a version too, and a new neighbour raises none, so a move among siblings takes both. */
export function wasMoved(before: readonly Standing[], after: readonly Standing[]): boolean {
  return after.some(({ id, version, follows }, index) => {
    const was = before[index];
    return was?.id !== id || (was.version !== version && was.follows !== follows);
  });
}
