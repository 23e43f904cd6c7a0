import { shortId } from "@aiwiki/protocol/addresses";
import { nodeNameSchema } from "@aiwiki/protocol/nodes";
import type { z } from "zod";
import { walkOutline } from "../../features/tree/outline";
import { cursor, depth } from "./arguments";
import { listReply, nodeLine } from "./format";
import type { ReadingContext } from "./tool";

// About as many as fit in one reply.
const OUTLINE_NODES = 600;

export const OUTLINE_INPUT = {
  node_id: nodeNameSchema.optional(),
  depth: depth.default(2),
  cursor,
};

export async function outlineReply(
  { db, access, room }: ReadingContext,
  rootId: string,
  input: z.output<z.ZodObject<typeof OUTLINE_INPUT>>,
  lineOf = nodeLine,
): Promise<string> {
  const { top, below, next_cursor } = await walkOutline(db, access, {
    nodeId: input.node_id ?? rootId,
    depth: input.depth,
    cursor: input.cursor,
    limit: OUTLINE_NODES,
  });
  const outline = listReply(
    input.cursor === undefined ? [top, ...below] : below,
    (node) =>
      "  ".repeat(node.depth) + lineOf(node, node.depth === input.depth ? node.child_count : 0),
    (node) => shortId(node.id),
    { hasMore: next_cursor !== null, room },
  );
  return outline || "No more nodes.";
}
