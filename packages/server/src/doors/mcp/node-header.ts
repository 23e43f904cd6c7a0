import { nodePath, shortId } from "@aiwiki/protocol/addresses";
import type { WikiNode } from "@aiwiki/protocol/nodes";
import { missingFilesIn } from "../../features/links/file-uses";
import { possibleTargets, readLinkTitles } from "../../features/links/link-targets";
import { findLinksJob } from "../../features/links/stored-links";
import type { Backlinks } from "../../features/tree/links";
import type { ChildNode } from "../../features/tree/read-node";
import { goOn, mention, minuteOf, nodeLine, pathLines, shortTitle } from "./format";
import { fitting } from "./reply-size";
import type { ToolContext } from "./tool";

export const LINKS_CURSOR = "links.";

const LINKS_SHOWN = 30;
// Of the reply, for each of the header's four lists. Some is always left for the body.
const LIST_SHARE = 1 / 5;

export function backlinkLines({ backlinks, next_cursor }: Backlinks, room: number): string[] {
  if (backlinks.length === 0) return [];
  // They are shown by title, but the cursor goes by id.
  const byId = backlinks.toSorted((a, b) => (a.id < b.id ? -1 : 1));
  const shown = byId.slice(0, fitting(byId.map(mention), room).length);
  const cursor = shown.length < byId.length ? shown.at(-1)?.id : next_cursor;
  const mentions = backlinks.filter((link) => shown.includes(link)).map(mention);
  return [`Linked from: ${mentions.join(", ")}`, ...(cursor ? [goOn(LINKS_CURSOR + cursor)] : [])];
}

export function childLines(
  node: Pick<WikiNode, "child_count">,
  children: readonly Omit<ChildNode, "version">[],
  room: number,
): string[] {
  if (children.length === 0) return [];
  const lines = children.map(
    (child) => `  ${nodeLine({ ...child, title: shortTitle(child.title) }, child.child_count)}`,
  );
  const shown = fitting(lines, room);
  const hidden = node.child_count - shown.length;
  return ["Children:", ...shown, ...(hidden > 0 ? [`  and ${hidden} more: see read_outline`] : [])];
}

export function listLine(name: string, items: readonly string[], room: number): string[] {
  if (items.length === 0) return [];
  const shown = fitting(items.slice(0, LINKS_SHOWN), room);
  return [`${name}: ${shown.join(", ")}${shown.length < items.length ? ", and more" : ""}`];
}

/** A link is only an id, so the reply says what each leads to. */
export async function linkLines(
  { db, access }: ToolContext,
  body: string,
  room: number,
): Promise<string[]> {
  const targets = possibleTargets([body]);
  const titles = await readLinkTitles(db, access, targets);
  const mentions = Object.entries(titles).map(([id, title]) => mention({ id, title }));
  // Only a parse tells a broken link from an example in code.
  const links = mentions.length < targets.length ? await findLinksJob(body) : [];
  const missing = links
    .map(({ target }) => target)
    .filter((target) => !Object.hasOwn(titles, target));
  return [
    ...listLine("Links to", mentions, room * (3 / 5)),
    ...listLine("Missing link targets", [...new Set(missing)], room / 5),
    ...listLine("Missing files", await missingFilesIn(db, access.wiki.id, body), room / 5),
  ];
}

export function changedLine({ updated_at, updated_by }: WikiNode): string {
  return `Changed ${minuteOf(updated_at)} by ${updated_by.name}`;
}

export function mergedLines(askedId: string, node: WikiNode): string[] {
  return node.id.startsWith(askedId) ? [] : [`[${shortId(askedId)}] was merged into this node.`];
}

/** All that `read_node` says of a node before its body. */
export async function nodeHeader(
  context: ToolContext,
  askedId: string,
  node: WikiNode,
  children: readonly ChildNode[],
): Promise<string> {
  const room = context.room * LIST_SHARE;
  return [
    nodeLine(node),
    ...mergedLines(askedId, node),
    ...pathLines(node.path, room),
    `Address: ${context.origin}${nodePath(node.id)}`,
    changedLine(node),
    ...childLines(node, children, room),
    ...(await linkLines(context, node.body_md, room)),
    ...backlinkLines({ backlinks: node.backlinks, next_cursor: node.backlinks_cursor }, room),
  ].join("\n");
}
