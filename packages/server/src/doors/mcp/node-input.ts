import { WikiError } from "@aiwiki/protocol/errors";
import { LIMITS } from "@aiwiki/protocol/limits";
import { nodeNameSchema } from "@aiwiki/protocol/nodes";
import { boundedList } from "@aiwiki/protocol/operations";
import type { z } from "zod";
import { cursor, depth } from "./arguments";

export const NODE_INPUT = {
  node_id: nodeNameSchema.optional(),
  node_ids: boundedList(nodeNameSchema, LIMITS.nodesPerRead).optional(),
  depth: depth.default(0),
  cursor,
};

type NodeInput = z.output<z.ZodObject<typeof NODE_INPUT>>;

/** `read_node`'s reply, from those for one node and for a list of them. */
export function oneOrSeveral<Context, Reply>(
  one: (context: Context, input: NodeInput & { node_id: string }) => Promise<Reply>,
  several: (context: Context, names: string[]) => Promise<NoInfer<Reply>>,
): (context: Context, input: NodeInput) => Promise<Reply> {
  return (context, { node_id, node_ids = [], ...rest }) => {
    if (node_id !== undefined && node_ids.length === 0) return one(context, { node_id, ...rest });
    if (node_ids.length > 0 && rest.depth === 0 && rest.cursor === undefined)
      return several(context, node_id === undefined ? node_ids : [node_id, ...node_ids]);
    throw new WikiError(
      "invalid_input",
      "Give node_id, or else node_ids without depth and cursor.",
    );
  };
}
