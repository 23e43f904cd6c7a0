// A reply's content fits its room. The lines that say where it stops may add a few hundred bytes.
const USUAL_ROOM = 24_000;
// Codex drops the middle of a reply: past 48,000 bytes with most models, and 12,000 with the rest.
const CODEX_ROOM = 11_500;
// OpenCode drops what follows 2,000 lines.
const LEAST_LINE_SIZE = 13;

export function roomFor(userAgent: string | undefined): number {
  return userAgent?.startsWith("codex") ? CODEX_ROOM : USUAL_ROOM;
}

/** The room that a text takes: its bytes as JSON, the form in which some clients count it. */
export function sizeOf(text: string): number {
  const bytes = Buffer.byteLength(JSON.stringify(text));
  return Math.max(bytes, text.split("\n").length * LEAST_LINE_SIZE);
}

/** The first of the texts that together fit, and at least one. The quotes of each pay for a separator. */
export function fitting(texts: readonly string[], room: number): string[] {
  let size = 0;
  const end = texts.findIndex((text) => (size += sizeOf(text)) > room);
  return texts.slice(0, end === -1 ? undefined : Math.max(1, end));
}

/** Where a piece that fits ends: after a line where it can, never inside an emoji. */
export function pieceEnd(text: string, start: number, room: number): number {
  let length = Math.min(room, text.length - start);
  let size = sizeOf(text.slice(start, start + length));
  while (size > room) {
    length = Math.floor((length * room) / size);
    size = sizeOf(text.slice(start, start + length));
  }
  const most = start + length;
  if (most >= text.length) return text.length;
  const lineEnd = text.lastIndexOf("\n", most - 1) + 1;
  if (lineEnd > start + length / 2) return lineEnd;
  return (text.codePointAt(most - 1) ?? 0) > 0xffff ? most - 1 : most;
}
