import { createHash } from "node:crypto";
import { publicPagePath, shortId } from "@aiwiki/protocol/addresses";
import { WikiError } from "@aiwiki/protocol/errors";
import {
  type PublicNode,
  type PublicNodeDetails,
  readPublicDescendants,
  readPublicNode,
} from "../../../features/publishing/nodes-as-markdown";
import { readByName } from "../../../features/tree/names";
import { invalidCursor } from "../../../support/paging";
import { goOn, mention, nodeLine, pathLines } from "../format";
import { childLines, listLine } from "../node-header";
import { pieceEnd, sizeOf } from "../reply-size";
import type { OpenContext } from "./context";

// "<id>" for the descendants after that node. "<id>.<offset>.<stamp>" goes on inside the text that
// "<id>" gives, or with no id inside the first, provided that it still has this stamp.
const CURSOR = /^([0-9a-f]{8})?(?:\.(\d{1,8})\.([0-9a-f]{8}))?$/;
const LIST_SHARE = 1 / 5;

function stampOf(text: string): string {
  return createHash("sha256").update(text).digest("hex").slice(0, 8);
}

function bodyLines({ markdown }: PublicNode): string {
  return markdown ? `Body:\n${markdown}` : "Body: (empty)";
}

function addressLine({ origin, wiki }: OpenContext, node: PublicNode): string {
  return `Address: ${origin}${publicPagePath(wiki.slug, node)}`;
}

function nodeText(context: OpenContext, node: PublicNodeDetails, listsChildren: boolean): string {
  const room = context.room * LIST_SHARE;
  return [
    nodeLine(node),
    ...pathLines(node.path, room),
    addressLine(context, node),
    `Changed ${node.updated_at.slice(0, 10)}`,
    ...(listsChildren ? childLines(node, node.children, room) : []),
    ...listLine("Linked from", node.backlinks.map(mention), room),
    bodyLines(node),
  ].join("\n");
}

/** The node with its first descendants, or those after `afterId`. It may take several replies. */
async function readStretch(
  context: OpenContext,
  nodeId: string,
  depth: number,
  afterId: string | undefined,
): Promise<{ text: string; nextId: string | null }> {
  const { origin, room } = context;
  const top = afterId === undefined && (await readPublicNode(context, origin, nodeId));
  const opening = top ? [nodeText(context, top, depth === 0)] : [];
  if (top && depth === 0) return { text: opening.join(), nextId: null };
  const { nodes, next_cursor } = await readPublicDescendants(
    context,
    origin,
    { nodeId, depth, cursor: afterId },
    (room - sizeOf(opening.join())) * 0.8,
  );
  const sections = nodes.map(
    (node) => `=== ${nodeLine(node)} under ${shortId(node.parent_id ?? "")}\n${node.markdown}`,
  );
  return { text: [...opening, ...sections].join("\n\n") || "No more nodes.", nextId: next_cursor };
}

export async function openNodeReply(
  context: OpenContext,
  request: { node_id: string; depth: number; cursor?: string | undefined },
): Promise<string> {
  const place = CURSOR.exec(request.cursor ?? "");
  if (!place) throw invalidCursor();
  const [, afterId, offset = "0", stamp] = place;
  const { text, nextId } = await readStretch(context, request.node_id, request.depth, afterId);
  const start = Number(offset);
  if (start >= text.length || (stamp !== undefined && stamp !== stampOf(text)))
    throw invalidCursor();
  const end = pieceEnd(text, start, context.room);
  const cursor = end < text.length ? `${afterId ?? ""}.${end}.${stampOf(text)}` : nextId;
  return text.slice(start, end) + (cursor === null ? "" : `\n\n=== ${goOn(cursor)}`);
}

async function entryOf(context: OpenContext, given: string): Promise<string> {
  try {
    return await readByName(context.db, context.access, { node_id: given }, async ({ node_id }) => {
      const node = await readPublicNode(context, context.origin, node_id);
      return `=== ${nodeLine(node, node.child_count)}\n${addressLine(context, node)}\n${bodyLines(node)}`;
    });
  } catch (error) {
    if (!(error instanceof WikiError) || error.status >= 500) throw error;
    return `=== ${error.status} ${error.code}: ${error.message}`;
  }
}

/** Stops at the first that doesn't fit, so that one call never parses more than a page or two. */
export async function openNodesReply(
  context: OpenContext,
  names: readonly string[],
): Promise<string> {
  const wanted = [...new Set(names)];
  const entries: string[] = [];
  let room = context.room - sizeOf(wanted.join(", "));
  for (const given of wanted) {
    const entry = await entryOf(context, given);
    room -= sizeOf(entry);
    if (room < 0) break;
    entries.push(entry);
  }
  const left = wanted.slice(entries.length);
  if (left.length > 0) entries.push(`=== No room for ${left.join(", ")}: read each by node_id.`);
  return entries.join("\n\n");
}
