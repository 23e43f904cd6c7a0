import { shortId } from "@aiwiki/protocol/addresses";
import { formatBytes, type WikiFile } from "@aiwiki/protocol/files";
import type { NodeLabel } from "@aiwiki/protocol/nodes";
import { firstCharacters } from "@aiwiki/protocol/text";
import { fitting, pieceEnd } from "./reply-size";

const MENTION_CHARACTERS = 80;

/** `Title [a1b2c3d4 v3]`, with ` +12` for children that the reply leaves out, and ` locked`. */
export function nodeLine(
  node: NodeLabel & { version?: number; locked?: boolean | undefined },
  hiddenChildren = 0,
): string {
  const version = node.version === undefined ? "" : ` v${node.version}`;
  return `${node.title} [${shortId(node.id)}${version}${hiddenChildren > 0 ? ` +${hiddenChildren}` : ""}${node.locked ? " locked" : ""}]`;
}

export function shortTitle(title: string): string {
  const start = firstCharacters(title, MENTION_CHARACTERS);
  return start === title ? title : `${start}…`;
}

/** A node named in passing, as in a path or among backlinks. */
export function mention(node: NodeLabel): string {
  return `${shortTitle(node.title)} [${shortId(node.id)}]`;
}

export function fileLine({ id, name, type, size, width, height }: WikiFile): string {
  const pixels = width === null ? "" : `, ${width}x${height}`;
  return `${shortTitle(name)} [${id}] (${type}, ${formatBytes(size)}${pixels})`;
}

export function minuteOf(time: string): string {
  return `${time.slice(0, 16)}Z`;
}

export function goOn(cursor: string): string {
  return `More: call again with cursor "${cursor}".`;
}

/** As many of the nearest ancestors as fit. The root has no such line. */
export function pathLines(path: readonly NodeLabel[], room: number): string[] {
  if (path.length === 0) return [];
  const shown = fitting(path.map(mention).toReversed(), room).toReversed();
  return [`Path: ${shown.length < path.length ? "… > " : ""}${shown.join(" > ")}`];
}

/** The first items whose lines fit, and at least one, with the way to the rest. */
export function listReply<Item>(
  items: readonly Item[],
  line: (item: Item) => string,
  cursorAfter: (item: Item) => string | number,
  { hasMore, room }: { hasMore: boolean; room: number },
): string {
  const lines = fitting(items.map(line), room);
  const last = items[lines.length - 1];
  if (last !== undefined && (hasMore || lines.length < items.length))
    lines.push(goOn(String(cursorAfter(last))));
  return lines.join("\n");
}

/** A body from `start` on. Its heading comes first, so that the text runs exactly to the reply's end. */
export function bodyPiece(
  body: string,
  start: number,
  room: number,
  cursorAt: (offset: number) => string,
): { text: string; isLast: boolean } {
  const end = pieceEnd(body, start, room);
  const isLast = end === body.length;
  if (start === 0 && isLast) return { text: body ? `Body:\n${body}` : "Body: (empty)", isLast };
  const rest = isLast ? "" : ` ${goOn(cursorAt(end))}`;
  const heading = `Body, characters ${start} to ${end} of ${body.length} (partial: patch, don't rewrite).${rest}`;
  return { text: `${heading}\n${body.slice(start, end)}`, isLast };
}
