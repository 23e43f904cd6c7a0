import { isShortId, nodePath, shortId } from "@aiwiki/protocol/addresses";
import { WikiError } from "@aiwiki/protocol/errors";
import type { NodeLabel, WikiNode } from "@aiwiki/protocol/nodes";
import { invalidCursor } from "../paging";
import { type Backlinks, listBacklinks, possibleTargets, readLinkTitles } from "../tree/links";
import { walkOutline } from "../tree/outline";
import { readSections, takeBytes } from "../tree/page";
import { type ChildNode, readNode, readNodeWithChildren } from "../tree/read-node";
import { goOn, mention, nodeLine, pieceEnd, REPLY_CHARACTERS, shortTitle } from "./format";
import type { ToolContext } from "./tool";

const CHILDREN_SHOWN = 50;
const LINKS_SHOWN = 30;
const SECTIONS_PER_REPLY = 200;
const LEAST_BODY_ROOM = 4000;

// A cursor is "<id>" for the descendants after that node, "<id>.<version>.<offset>" for the rest
// of its body and then those, or "links.<uuid>" for more backlinks.
const BODY_CURSOR = /^([0-9a-f]{8})\.(\d{1,10})\.(\d{1,6})$/;
const LINKS_CURSOR = "links.";

interface NodeRequest {
  node_id: string;
  depth: number;
  cursor?: string | undefined;
}

type Body = NodeLabel & { version: number; body_md: string };

/** The body from `start` on. Its heading comes first, so that the text runs exactly to the reply's end. */
function bodyPiece(node: Body, start: number, room: number): { text: string; isWhole: boolean } {
  const { length } = node.body_md;
  const end = pieceEnd(node.body_md, start, Math.max(room, LEAST_BODY_ROOM));
  if (start === 0 && end === length)
    return { text: length === 0 ? "Body: (empty)" : `Body:\n${node.body_md}`, isWhole: true };
  const rest = end < length ? ` ${goOn(`${shortId(node.id)}.${node.version}.${end}`)}` : "";
  const heading = `Body, characters ${start} to ${end} of ${length} (partial: patch, don't rewrite).${rest}`;
  return { text: `${heading}\n${node.body_md.slice(start, end)}`, isWhole: end === length };
}

function backlinkLines({ backlinks, next_cursor }: Backlinks): string[] {
  if (backlinks.length === 0) return [];
  return [
    `Linked from: ${backlinks.map(mention).join(", ")}`,
    ...(next_cursor ? [goOn(LINKS_CURSOR + next_cursor)] : []),
  ];
}

function childLines(node: WikiNode, children: readonly ChildNode[]): string[] {
  if (children.length === 0) return [];
  const hidden = node.child_count - children.length;
  return [
    "Children:",
    ...children.map(
      (child) => `  ${nodeLine({ ...child, title: shortTitle(child.title) }, child.child_count)}`,
    ),
    ...(hidden > 0 ? [`  and ${hidden} more: see read_outline`] : []),
  ];
}

/** A link is only an id, so the reply says what each leads to. */
async function linkLines({ db, access }: ToolContext, body: string): Promise<string[]> {
  const titles = await readLinkTitles(
    db,
    access.wiki.id,
    possibleTargets([body]).slice(0, LINKS_SHOWN),
  );
  const targets = Object.entries(titles).map(([id, title]) => mention({ id, title }));
  return targets.length > 0 ? [`Links to: ${targets.join(", ")}`] : [];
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
  const outline = await walkOutline(db, access.wiki.id, {
    nodeId: request.node_id,
    depth: request.depth,
    limit: SECTIONS_PER_REPLY,
    cursor,
  });
  const sections = await readSections(db, takeBytes(outline.below, 2 * REPLY_CHARACTERS), 0);
  let reply = opening;
  let lastId = afterId;
  for (const section of sections) {
    const hidden = section.depth === request.depth ? section.child_count : 0;
    const heading = `${reply === "" ? "" : "\n\n"}=== ${nodeLine(section, hidden)} under ${shortId(section.parent_id ?? "")}\n`;
    const room = REPLY_CHARACTERS - reply.length - heading.length;
    if (section.body_md.length > room) {
      if (reply !== "") break;
      return heading + bodyPiece(section, 0, room).text;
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
  const { text, isWhole } = bodyPiece(node, start, REPLY_CHARACTERS - header.length);
  const reply = `${header}\n${text}`;
  return isWhole && request.depth > 0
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
      access.wiki.id,
      request.node_id,
      cursor.slice(LINKS_CURSOR.length),
    );
    return backlinkLines(more).join("\n") || "No more backlinks.";
  }
  const [, id, version, start] = BODY_CURSOR.exec(cursor) ?? [];
  if (id === undefined || (request.depth === 0 && id !== shortId(request.node_id)))
    throw invalidCursor();
  const node = await readNode(db, access.wiki.id, id);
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
  if (request.cursor !== undefined) return continuedReply(context, request, request.cursor);
  const { db, access, origin } = context;
  const { node, children } = await readNodeWithChildren(
    db,
    access.wiki.id,
    request.node_id,
    request.depth === 0 ? CHILDREN_SHOWN : 0,
  );
  const header = [
    nodeLine(node),
    ...(node.path.length > 0 ? [`Path: ${node.path.map(mention).join(" > ")}`] : []),
    `Address: ${origin}${nodePath(node.id)}`,
    ...childLines(node, children),
    ...(await linkLines(context, node.body_md)),
    ...backlinkLines({ backlinks: node.backlinks, next_cursor: node.backlinks_cursor }),
  ];
  return withBody(context, request, header.join("\n"), node, 0);
}
