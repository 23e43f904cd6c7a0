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
