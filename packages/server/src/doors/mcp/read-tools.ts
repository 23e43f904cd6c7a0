import { shortId } from "@aiwiki/protocol/addresses";
import { LIMITS } from "@aiwiki/protocol/limits";
import { nodeIdSchema } from "@aiwiki/protocol/nodes";
import { querySchema } from "@aiwiki/protocol/search";
import { storableText } from "@aiwiki/protocol/text";
import { wholeNumber } from "@aiwiki/protocol/whole-number";
import { z } from "zod";
import { searchWiki } from "../../features/search/search";
import { walkOutline } from "../../features/tree/outline";
import { resolveNodeId } from "../../features/tree/read-node";
import { listReply, nodeLine } from "./format";
import { historyReply } from "./history-reply";
import { nodeReply } from "./node-reply";
import { LONGEST_SNIPPET, SEARCH_DESCRIPTION, searchReply } from "./search-reply";
import { defineTool, type WikiTool } from "./tool";

// About as many as fit in one reply.
const OUTLINE_NODES = 600;

const cursor = storableText.max(200).optional();
const depth = wholeNumber(0, LIMITS.outlineDepth);

const since = z
  .string()
  .trim()
  // A time with no zone is in UTC, like those in replies.
  .overwrite((time) => time.replace(" ", "T").replace(/T[\d:.]+$/, "$&Z"))
  .refine(
    // `Date` alone would take 31 February for a day in March.
    (time) =>
      /^[12]/.test(time) &&
      z.regexes.date.test(time.slice(0, 10)) &&
      !Number.isNaN(Date.parse(time)),
    "must be a date or time such as 2027-01-31 or 2027-01-31T09:00Z",
  )
  .transform((time) => new Date(time).toISOString());

export const readTools: WikiTool[] = [
  defineTool({
    name: "read_outline",
    description:
      "Titles and ids below a node (default: the root), no bodies. Start here. depth: default 2, at most 5. [a1b2c3d4 v3 +12] means id, version, and 12 children not shown. You cannot change a locked node.",
    effect: "reads",
    input: { node_id: nodeIdSchema.optional(), depth: depth.default(2), cursor },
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
  defineTool({
    name: "read_node",
    description:
      "A node's exact markdown body, with its version, path, address, children and backlinks. depth 1 to 5 adds the bodies of its descendants.",
    effect: "reads",
    input: { node_id: nodeIdSchema, depth: depth.default(0), cursor },
    reply: nodeReply,
  }),
  defineTool({
    name: "search",
    description: SEARCH_DESCRIPTION,
    effect: "reads",
    input: {
      query: querySchema,
      under_id: nodeIdSchema.optional(),
      limit: wholeNumber(1, LIMITS.searchResults).default(5),
    },
    async reply({ db, access, room }, { query, under_id, limit }) {
      const underId = under_id && (await resolveNodeId(db, access, under_id));
      return searchReply(
        await searchWiki(db, access, { query, underId, limit, snippetLength: LONGEST_SNIPPET }),
        room,
      );
    },
  }),
  defineTool({
    name: "read_history",
    description:
      "Who changed what and why, newest first: in one node, or without node_id in the whole wiki. With version, the node's text at that version. since: an ISO date or time.",
    effect: "reads",
    input: {
      node_id: nodeIdSchema.optional(),
      version: wholeNumber(1, 2 ** 31 - 1).optional(),
      since: since.optional(),
      cursor,
    },
    reply: historyReply,
  }),
];
