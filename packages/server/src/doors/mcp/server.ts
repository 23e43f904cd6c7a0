import { shortId } from "@aiwiki/protocol/addresses";
import type { WikiError } from "@aiwiki/protocol/errors";
import {
  type CallToolResult,
  ProtocolError,
  ProtocolErrorCode,
  Server,
} from "@modelcontextprotocol/server";
import type { Logger } from "pino";
import { type Access, isAllowed } from "../../features/access/permissions";
import { toRefusal } from "../http/failures";
import { VERSION } from "../../support/version";
import { attachTool } from "./attach-tool";
import { readTools } from "./read-tools";
import { sizeOf } from "./reply-size";
import type { ReadingContext, ToolContext, ToolReply, WikiTool } from "./tool";
import { writeTools } from "./write-tools";

export const TOOLS = new Map<string, WikiTool>(
  [...readTools, ...writeTools, attachTool].map((tool) => [tool.listing.name, tool]),
);

function instructionsFor(access: Access): string {
  const { title, root_node_id: rootId } = access.wiki;
  const intro = `This is the wiki ${JSON.stringify(title)}: a tree of markdown nodes that people read as pages. Its root is ${shortId(rootId)}. Use search or read_outline, then read only the nodes you need. Reads, parents and appends also take a unique title as the id. For what changed, use read_history with since and diff.`;
  if (!isAllowed(access, "write")) return `${intro} This connection is read-only.`;
  return `${intro}
Your edits go live at once, under your name. To keep the wiki well:
- Follow the conventions in the root's body. Read it before adding, or along with others in node_ids.
- Search before adding; extend the node that exists.
- Keep one topic per node, under the parent where a reader would look.
- Link related nodes with [[node:ID]]; links survive renames and moves.
- Bodies are GitHub markdown, with > [!NOTE] callouts, $maths$, mermaid, footnotes and <details>.
- Patch or append rather than rewrite, and say why in note.
- To tidy, run check_wiki; mend with merge_node, split_node or replace_text rather than by rewriting.`;
}

function toResult(reply: ToolReply): CallToolResult {
  if (typeof reply === "string") return { content: [{ type: "text", text: reply }] };
  const { text, picture } = reply;
  return {
    content: [
      { type: "text", text },
      { type: "image", mimeType: picture.type, data: picture.bytes.toString("base64") },
    ],
  };
}

/** A tool error reaches the model, which an HTTP status would not. */
function errorResult(
  { status, code, message, details: { current } }: WikiError,
  room: number,
): CallToolResult {
  const isShort = current !== undefined && sizeOf(current.body_md) < room / 2;
  const body = isShort
    ? `\nCurrent body (v${current.version}):\n${current.body_md}`
    : "\nIts body is long: get it with read_node.";
  return {
    isError: true,
    content: [{ type: "text", text: `${status} ${code}: ${message}${current ? body : ""}` }],
  };
}

/** What an endpoint offers one caller. */
interface Offer<Context> {
  tools: ReadonlyMap<string, WikiTool<Context>>;
  instructions: string;
  mayWrite: boolean;
}

export function offerFor(access: Access): Offer<ToolContext> {
  return {
    tools: TOOLS,
    instructions: instructionsFor(access),
    mayWrite: isAllowed(access, "write"),
  };
}

/** Serves one request. The low-level `Server` lets us check arguments, and word the errors, ourselves. */
export function createToolServer<Context extends ReadingContext>(
  context: Context,
  { tools, instructions, mayWrite }: Offer<Context>,
  logger: Logger,
): Server {
  const server = new Server(
    { name: "aiwiki", title: "AI Editable Wiki", version: VERSION },
    { capabilities: { tools: {} }, instructions },
  );
  server.setRequestHandler("tools/list", () => {
    return {
      tools: [...tools.values()]
        .filter(({ writes }) => mayWrite || !writes)
        .map(({ listing }) => listing),
    };
  });
  server.setRequestHandler("tools/call", async ({ params }) => {
    const tool = tools.get(params.name);
    if (!tool) {
      throw new ProtocolError(
        ProtocolErrorCode.InvalidParams,
        `There is no such tool. The tools are: ${[...tools.keys()].join(", ")}.`,
      );
    }
    try {
      return toResult(await tool.call(context, params.arguments));
    } catch (error) {
      return errorResult(toRefusal(logger, error), context.room);
    }
  });
  return server;
}
