import { isShortId, shortId } from "@aiwiki/protocol/addresses";
import { WikiError } from "@aiwiki/protocol/errors";
import type { NodeLabel } from "@aiwiki/protocol/nodes";
import { invalidCursor } from "../../support/paging";
import { listBacklinks } from "../../features/tree/links";
import { walkOutline } from "../../features/tree/outline";
import { readSections, takeBytes } from "../../features/tree/page";
import { readNode, readNodeWithChildren, resolveNodeId } from "../../features/tree/read-node";
import { bodyPiece, goOn, nodeLine } from "./format";
import { backlinkLines, LINKS_CURSOR, nodeHeader } from "./node-header";
import { sizeOf } from "./reply-size";
import type { ToolContext } from "./tool";

const CHILDREN_SHOWN = 50;
const SECTIONS_PER_REPLY = 200;

// A cursor is "<id>" for the descendants after that node, "<id>.<version>.<offset>" for the rest
// of its body and then those, or "links.<uuid>" for more backlinks.
const BODY_CURSOR = /^([0-9a-f]{8})\.(\d{1,10})\.(\d{1,6})$/;

interface NodeRequest {
  node_id: string;
  depth: number;
  cursor?: string | undefined;
}

type Body = NodeLabel & { version: number; body_md: string };

function pieceOf(node: Body, start: number, room: number): ReturnType<typeof bodyPiece> {
  const cursorAt = (offset: number): string => `${shortId(node.id)}.${node.version}.${offset}`;
  return bodyPiece(node.body_md, start, room, cursorAt);
}

/** Adds the bodies of the descendants that follow `afterId`, as far as they fit. */
async function withDescendants(
  context: ToolContext,
  request: NodeRequest,
  opening: string,
  afterId: string,
): Promise<string> {
  const { db, access } = context;
  const cursor = afterId === shortId(request.node_id) ? undefined : afterId;
  const outline = await walkOutline(db, access, {
    nodeId: request.node_id,
    depth: request.depth,
    limit: SECTIONS_PER_REPLY,
    cursor,
  });
  const sections = await readSections(db, access, takeBytes(outline.below, context.room), 0);
  let reply = opening;
  let room = context.room - sizeOf(opening);
  let lastId = afterId;
  for (const section of sections) {
    const hidden = section.depth === request.depth ? section.child_count : 0;
    const heading = `${reply === "" ? "" : "\n\n"}=== ${nodeLine(section, hidden)} under ${shortId(section.parent_id ?? "")}\n`;
    room -= sizeOf(heading + section.body_md);
    if (room < 0 && reply !== "") break;
    if (room < 0) {
      const { text, isLast } = pieceOf(section, 0, context.room - sizeOf(heading));
      if (!isLast) return heading + text;
    }
    reply += heading + section.body_md;
    lastId = shortId(section.id);
  }
  const lastListed = outline.below.at(-1);
  const hasMore =
    outline.next_cursor !== null || (lastListed !== undefined && shortId(lastListed.id) !== lastId);
  return hasMore ? `${reply}\n\n=== ${goOn(lastId)}` : reply || "No more nodes.";
}

function withBody(
  context: ToolContext,
  request: NodeRequest,
  header: string,
  node: Body,
  start: number,
): Promise<string> | string {
  const { text, isLast } = pieceOf(node, start, context.room - sizeOf(header));
  const reply = `${header}\n${text}`;
  return isLast && request.depth > 0
    ? withDescendants(context, request, reply, shortId(node.id))
    : reply;
}

async function continuedReply(
  context: ToolContext,
  request: NodeRequest,
  cursor: string,
): Promise<string> {
  const { db, access } = context;
  if (isShortId(cursor)) return withDescendants(context, request, "", cursor);
  if (cursor.startsWith(LINKS_CURSOR)) {
    const more = await listBacklinks(
      db,
      access,
      request.node_id,
      cursor.slice(LINKS_CURSOR.length),
    );
    return backlinkLines(more, context.room).join("\n") || "No more backlinks.";
  }
  const [, id, version, start] = BODY_CURSOR.exec(cursor) ?? [];
  if (id === undefined || (request.depth === 0 && id !== shortId(request.node_id)))
    throw invalidCursor();
  const node = await readNode(db, access, id);
  if (node.version !== Number(version)) {
    throw new WikiError(
      "version_conflict",
      `${nodeLine(node)} has changed since version ${version}, which this cursor belongs to. Read it again without the cursor.`,
    );
  }
  if (Number(start) > node.body_md.length) throw invalidCursor();
  return withBody(context, request, nodeLine(node), node, Number(start));
}

export async function nodeReply(context: ToolContext, request: NodeRequest): Promise<string> {
  const { db, access } = context;
  if (request.cursor !== undefined) {
    const node_id = await resolveNodeId(db, access, request.node_id);
    return continuedReply(context, { ...request, node_id }, request.cursor);
  }
  const { node, children } = await readNodeWithChildren(
    db,
    access,
    request.node_id,
    request.depth === 0 ? CHILDREN_SHOWN : 0,
  );
  const header = await nodeHeader(context, request.node_id, node, children);
  return withBody(context, { ...request, node_id: node.id }, header, node, 0);
}
