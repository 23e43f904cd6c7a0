import { LIMITS } from "@aiwiki/protocol/limits";
import { nodeNameSchema } from "@aiwiki/protocol/nodes";
import { querySchema } from "@aiwiki/protocol/search";
import { wholeNumber } from "@aiwiki/protocol/whole-number";
import { answerPublicCall } from "../../../features/publishing/visitor";
import { searchPublicWiki } from "../../../features/publishing/searching";
import { cursor } from "../arguments";
import { nodeLine } from "../format";
import { NODE_INPUT, oneOrSeveral } from "../node-input";
import { OUTLINE_INPUT, outlineReply } from "../outline-reply";
import { LONGEST_SNIPPET, searchReply } from "../search-reply";
import { defineTool, type WikiTool } from "../tool";
import type { OpenContext } from "./context";
import { openNodeReply, openNodesReply } from "./node-reply";

/** No version and no lock. */
const publicLine: typeof nodeLine = ({ id, title }, hiddenChildren) =>
  nodeLine({ id, title }, hiddenChildren);

const tools: WikiTool<OpenContext>[] = [
  defineTool({
    name: "search",
    description:
      'Full-text search; each hit has a snippet that often answers. Takes keywords, a whole question, or a "phrase". under_id keeps to one subtree. limit: at most 50.',
    effect: "reads",
    input: {
      query: querySchema,
      under_id: nodeNameSchema.optional(),
      limit: wholeNumber(1, LIMITS.searchResults).default(5),
      cursor,
    },
    async reply(context: OpenContext, { under_id, ...rest }) {
      const request = { ...rest, underId: under_id, snippetLength: LONGEST_SNIPPET };
      const found = await searchPublicWiki(context, request, context.readerAddress);
      return searchReply(found, context.room, publicLine);
    },
  }),
  defineTool({
    name: "read_outline",
    description:
      "Titles and ids below a node (default: the root), no bodies. depth: default 2, at most 5. [a1b2c3d4 +12] means id, and 12 children not shown.",
    effect: "reads",
    input: OUTLINE_INPUT,
    reply: (context: OpenContext, input) =>
      outlineReply(context, context.wiki.root_node_id, input, publicLine),
  }),
  defineTool({
    name: "read_node",
    description:
      "A node's text as markdown, with its path, address, children and backlinks. depth 1 to 5 adds the text of its descendants. node_ids reads up to 20 at once.",
    effect: "reads",
    input: NODE_INPUT,
    reply: oneOrSeveral(openNodeReply, openNodesReply),
  }),
];

export const OPEN_TOOLS = new Map(
  tools.map((tool): [string, WikiTool<OpenContext>] => [
    tool.listing.name,
    {
      ...tool,
      call: (context, given) =>
        answerPublicCall(context, context.readerAddress, () => tool.call(context, given)),
    },
  ]),
);

export function openInstructions({ wiki }: OpenContext): string {
  return `This is the public wiki ${JSON.stringify(wiki.title)}: a read-only tree of markdown nodes. Use search or read_outline, then read only the nodes you need. A node is named by its id, its address or a unique title. Cite a node by its address.`;
}
