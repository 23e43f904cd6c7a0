import { shortId } from "@aiwiki/protocol/addresses";
import { WikiError } from "@aiwiki/protocol/errors";
import { LIMITS } from "@aiwiki/protocol/limits";
import { nodeNameSchema } from "@aiwiki/protocol/nodes";
import { boundedList } from "@aiwiki/protocol/operations";
import { wholeNumber } from "@aiwiki/protocol/whole-number";
import { z } from "zod";
import { walkOutline } from "../../features/tree/outline";
import { cursor, since } from "./arguments";
import { checkTool } from "./check-tool";
import { alsoReadingFiles } from "./file-reply";
import { listReply, nodeLine } from "./format";
import { historyReply } from "./history-reply";
import { nodeReply } from "./node-reply";
import { searchTool } from "./search-tool";
import { severalNodesReply } from "./several-nodes-reply";
import { defineTool, type WikiTool } from "./tool";

// About as many as fit in one reply.
const OUTLINE_NODES = 600;

const depth = wholeNumber(0, LIMITS.outlineDepth);

export const readTools: WikiTool[] = [
  defineTool({
    name: "read_outline",
    description:
      "Titles and ids below a node (default: the root), no bodies. Start here. depth: default 2, at most 5. [a1b2c3d4 v3 +12] means id, version, and 12 children not shown. You cannot change a locked node.",
    effect: "reads",
    input: { node_id: nodeNameSchema.optional(), depth: depth.default(2), cursor },
    async reply({ db, access, room }, input) {
      const request = {
        nodeId: input.node_id ?? access.wiki.root_node_id,
        depth: input.depth,
        cursor: input.cursor,
        limit: OUTLINE_NODES,
      };
      const { top, below, next_cursor } = await walkOutline(db, access, request);
      const outline = listReply(
        input.cursor === undefined ? [top, ...below] : below,
        (node) =>
          "  ".repeat(node.depth) +
          nodeLine(node, node.depth === input.depth ? node.child_count : 0),
        (node) => shortId(node.id),
        { hasMore: next_cursor !== null, room },
      );
      return outline || "No more nodes.";
    },
  }),
  alsoReadingFiles(
    defineTool({
      name: "read_node",
      description:
        "A node's exact markdown body, with its version, path, address, children and backlinks. depth 1 to 5 adds the bodies of its descendants. node_ids reads up to 20 bodies at once. A file's id gives its picture or text.",
      effect: "reads",
      input: {
        node_id: nodeNameSchema.optional(),
        node_ids: boundedList(nodeNameSchema, LIMITS.nodesPerRead).optional(),
        depth: depth.default(0),
        cursor,
      },
      reply(context, { node_id, node_ids = [], ...rest }) {
        if (node_id !== undefined && node_ids.length === 0)
          return nodeReply(context, { node_id, ...rest });
        if (node_ids.length > 0 && rest.depth === 0 && rest.cursor === undefined)
          return severalNodesReply(
            context,
            node_id === undefined ? node_ids : [node_id, ...node_ids],
          );
        throw new WikiError(
          "invalid_input",
          "Give node_id, or else node_ids without depth and cursor.",
        );
      },
    }),
  ),
  searchTool,
  defineTool({
    name: "read_history",
    description:
      "Who changed what and why, newest first: in one node, or without node_id in the whole wiki. With version, the node's text at that version. since: an ISO date or time. diff adds the changed lines; with since, one net diff per node.",
    effect: "reads",
    input: {
      node_id: nodeNameSchema.optional(),
      version: wholeNumber(1, 2 ** 31 - 1).optional(),
      since: since.optional(),
      diff: z.boolean().optional(),
      cursor,
    },
    reply: historyReply,
  }),
  checkTool,
];
