import { nodeNameSchema } from "@aiwiki/protocol/nodes";
import { wholeNumber } from "@aiwiki/protocol/whole-number";
import { z } from "zod";
import { cursor, since } from "./arguments";
import { checkTool } from "./check-tool";
import { alsoReadingFiles } from "./file-reply";
import { historyReply } from "./history-reply";
import { NODE_INPUT, oneOrSeveral } from "./node-input";
import { nodeReply } from "./node-reply";
import { OUTLINE_INPUT, outlineReply } from "./outline-reply";
import { searchTool } from "./search-tool";
import { severalNodesReply } from "./several-nodes-reply";
import { defineTool, type WikiTool } from "./tool";

export const readTools: WikiTool[] = [
  defineTool({
    name: "read_outline",
    description:
      "Titles and ids below a node (default: the root), no bodies. Start here. depth: default 2, at most 5. [a1b2c3d4 v3 +12] means id, version, and 12 children not shown. You cannot change a locked node.",
    effect: "reads",
    input: OUTLINE_INPUT,
    reply: (context, input) => outlineReply(context, context.access.wiki.root_node_id, input),
  }),
  alsoReadingFiles(
    defineTool({
      name: "read_node",
      description:
        "A node's exact markdown body, with its version, path, address, children and backlinks. depth 1 to 5 adds the bodies of its descendants. node_ids reads up to 20 bodies at once. A file's id gives its picture or text.",
      effect: "reads",
      input: NODE_INPUT,
      reply: oneOrSeveral(nodeReply, severalNodesReply),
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
