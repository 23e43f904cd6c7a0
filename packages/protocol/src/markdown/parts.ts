import type { Token } from "markdown-it";
import { byteLength, firstCharacters } from "../text";
import { blockParser } from "./parser";

/** Joins pieces, in order, into as few texts of at most `limit` bytes as it can. */
function pack(pieces: readonly string[], limit: number): string[] {
  const packed: string[] = [];
  let current = "";
  let bytes = 0;
  for (const piece of pieces) {
    const size = byteLength(piece);
    if (bytes + size > limit && current !== "") {
      packed.push(current);
      current = "";
      bytes = 0;
    }
    current += piece;
    bytes += size;
  }
  return current === "" ? packed : [...packed, current];
}

/** Cuts an overlong line after a space where it has one. */
function cutLine(line: string, limit: number): string[] {
  if (byteLength(line) <= limit) return [line];
  const pieces: string[] = [];
  for (let rest = line; rest !== "";) {
    const most = firstCharacters(rest, Math.floor(limit / 4));
    const piece = most === rest ? most : most.slice(0, most.lastIndexOf(" ") + 1) || most;
    pieces.push(piece);
    rest = rest.slice(piece.length);
  }
  return pieces;
}

/** Cuts one block between lines. Each part of a fence stays a fence, and of a table a table. */
function cutBlock(token: Token | undefined, lines: readonly string[], limit: number): string[] {
  const headLength = { fence: 1, table_open: 2 }[token?.type ?? ""] ?? 0;
  const head = lines.slice(0, headLength).join("");
  const repeatsHead = headLength > 0 && byteLength(head) < limit / 4;
  const rest = repeatsHead ? lines.slice(headLength) : lines;
  const room = repeatsHead ? limit - 2 * byteLength(head) - 2 : limit;
  const parts = pack(
    rest.flatMap((line) => cutLine(line, room)),
    room,
  );
  if (!repeatsHead) return parts;
  return parts.map((part, index) => {
    const staysOpen = token?.type === "fence" && index < parts.length - 1;
    return head + (staysOpen ? `${part.replace(/\n$/, "")}\n${token.markup}\n` : part);
  });
}

/** Cuts markdown into parts of at most `limit` bytes, between blocks wherever it can. */
export function splitIntoParts(markdown: string, limit: number): string[] {
  const lines = markdown.split(/(?<=\n)/);
  const blocks = blockParser.parse(markdown, {}).filter(({ level, map }) => level === 0 && map);
  const starts = [0, ...blocks.map(({ map }) => map?.[0] ?? 0)];
  const pieces = starts.flatMap((start, index) => {
    const block = lines.slice(start, starts[index + 1]);
    const text = block.join("");
    return byteLength(text) <= limit ? [text] : cutBlock(blocks[index - 1], block, limit);
  });
  return pack(pieces, limit).map((part) => part.trimEnd());
}
