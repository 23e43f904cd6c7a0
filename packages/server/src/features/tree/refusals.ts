import { WikiError } from "@aiwiki/protocol/errors";
import { LIMITS } from "@aiwiki/protocol/limits";
import type { NodeLabel } from "@aiwiki/protocol/nodes";
import { readNodeId, shortId } from "@aiwiki/protocol/addresses";

export function nameOf(node: NodeLabel): string {
  return `"${node.title}" [${shortId(node.id)}]`;
}

export function nodeNotFound(given: string): WikiError {
  return new WikiError(
    "not_found",
    `This wiki has no node ${readNodeId(given) ?? `titled "${given}"`}. Find the id in the outline or by search.`,
    { node_id: given },
  );
}

/** The node that a query found, which must exist and be live. */
export function requireLive<
  Node extends NodeLabel & { deleted: boolean; survivor?: NodeLabel | null },
>(node: Node | undefined, given: string): Node {
  if (!node) throw nodeNotFound(given);
  if (!node.deleted) return node;
  if (node.survivor) {
    throw new WikiError(
      "node_deleted",
      `${nameOf(node)} was merged into ${nameOf(node.survivor)}. Read that node, and write there.`,
      { node_id: node.id, merged_into: node.survivor.id },
    );
  }
  throw new WikiError(
    "node_deleted",
    `${nameOf(node)} was deleted. Its history keeps its text, and the wiki's owner can restore it.`,
    { node_id: node.id },
  );
}

export function tooDeep(): WikiError {
  return new WikiError(
    "limit_exceeded",
    `The tree may be at most ${LIMITS.treeDepth} levels deep. Choose a parent nearer the root.`,
  );
}

export function versionNotFound(node: NodeLabel & { version: number }, version: number): WikiError {
  return new WikiError(
    "not_found",
    `History has no version ${version} of ${nameOf(node)}. It is now at version ${node.version}, and history holds those before it.`,
  );
}
