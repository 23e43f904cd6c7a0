import type { Hunk } from "../review";
import { linesOf } from "./lines";

const LINES_AROUND = 2;
const CHARACTERS_AROUND = 160;

/** Each line keeps its end, so that no line differs from one that is blank. */
export function hunkText(lines: readonly string[]): string {
  return lines.map((line) => `${line}\n`).join("");
}

export function hunkLines(text: string): string[] {
  return text.split("\n").slice(0, -1);
}

export function surroundingsOf(
  lines: readonly string[],
  start: number,
  end: number,
): Pick<Hunk, "above" | "below"> {
  const above = lines.slice(Math.max(start - LINES_AROUND, 0), start).join("\n");
  const below = lines.slice(end, end + LINES_AROUND).join("\n");
  // A cut drops the word, or else the character, that it went through.
  const tail = above.slice(-CHARACTERS_AROUND).replace(/^(?:\S{0,20}\s|[\uDC00-\uDFFF])/, "");
  const head = below.slice(0, CHARACTERS_AROUND).replace(/(?:\s\S{0,20}|[\uD800-\uDBFF])$/, "");
  return {
    above: above.length > CHARACTERS_AROUND ? `…${tail}` : above,
    below: below.length > CHARACTERS_AROUND ? `${head}…` : below,
  };
}

/** The body without what the hunk did, or null if the hunk is no longer there as it was shown. */
export function withoutHunk(body: string, hunk: Hunk): string | null {
  const lines = linesOf(body);
  const end = hunk.line + hunkLines(hunk.after).length;
  const { above, below } = surroundingsOf(lines, hunk.line, end);
  const standsThere =
    end <= lines.length &&
    hunkText(lines.slice(hunk.line, end)) === hunk.after &&
    above === hunk.above &&
    (hunk.after !== "" || below === hunk.below);
  if (!standsThere) return null;
  return [...lines.slice(0, hunk.line), ...hunkLines(hunk.before), ...lines.slice(end)].join("\n");
}
