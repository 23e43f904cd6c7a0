import { shortId } from "@aiwiki/protocol/addresses";
import type { NodeLabel } from "@aiwiki/protocol/nodes";
import { firstCharacters } from "@aiwiki/protocol/text";

/** Clients cut or refuse replies not far above this. */
export const REPLY_CHARACTERS = 24_000;

const MENTION_CHARACTERS = 80;

/** `Title [a1b2c3d4 v3]`, with ` +12` for children that the reply leaves out. */
export function nodeLine(node: NodeLabel & { version: number }, hiddenChildren = 0): string {
  return `${node.title} [${shortId(node.id)} v${node.version}${hiddenChildren > 0 ? ` +${hiddenChildren}` : ""}]`;
}

export function shortTitle(title: string): string {
  const start = firstCharacters(title, MENTION_CHARACTERS);
  return start === title ? title : `${start}…`;
}

/** A node named in passing, as in a path or among backlinks. */
export function mention(node: NodeLabel): string {
  return `${shortTitle(node.title)} [${shortId(node.id)}]`;
}

export function goOn(cursor: string): string {
  return `More: call again with cursor "${cursor}".`;
}

/** The first items whose lines fit in one reply, and at least one, with the way to the rest. */
export function listReply<Item>(
  items: readonly Item[],
  line: (item: Item) => string,
  cursorAfter: (item: Item) => string | number,
  hasMore: boolean,
): string {
  const lines: string[] = [];
  let characters = 0;
  for (const item of items) {
    const text = line(item);
    characters += text.length + 1;
    if (characters > REPLY_CHARACTERS && lines.length > 0) break;
    lines.push(text);
  }
  const last = items[lines.length - 1];
  if (last !== undefined && (hasMore || lines.length < items.length))
    lines.push(goOn(String(cursorAfter(last))));
  return lines.join("\n");
}

/** Where a piece of at most `room` characters ends: after a line where it can, never inside an emoji. */
export function pieceEnd(text: string, start: number, room: number): number {
  const most = start + room;
  if (text.length <= most) return text.length;
  const lineEnd = text.lastIndexOf("\n", most - 1) + 1;
  if (lineEnd > start + room / 2) return lineEnd;
  return (text.codePointAt(most - 1) ?? 0) > 0xffff ? most - 1 : most;
}
