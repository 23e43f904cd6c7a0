import { linesOf } from "@aiwiki/protocol/diff/lines";
import { ANYWHERE, presentBody } from "@aiwiki/protocol/presentation/present";
import { type Divergence, knownText } from "./ledger";

// Without one of these, a text has no comment, link definition, link title, image, table, tag or fold to hide in.
const MAY_HIDE = /[<|]|\]:|\]\(|\[!|^---/;
const MAY_FOLD = /<details|\]-|^---/;

export function isAddition({ count, known }: Divergence): boolean {
  return count > 0 && known.every((line) => line.trim() === "");
}

function isFolded(part: unknown): boolean {
  return part instanceof Object && "open" in part && part.open === false;
}

/** The values of some fields of all that a reader sees, in order. */
function shownIn(lines: readonly string[], fields: readonly string[], unfolded = true): string[] {
  const shown: string[] = [];
  const blocks = presentBody(lines.join("\n"), ANYWHERE);
  JSON.stringify(blocks, (field, value: unknown) => {
    if (fields.includes(field)) shown.push(String(value));
    return unfolded || !isFolded(value) ? value : undefined;
  });
  return shown;
}

function wordsShown(lines: readonly string[], unfolded: boolean): string[] {
  return (
    shownIn(lines, ["text", "tex", "name"], unfolded)
      .join(" ")
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

function keepsAll(now: readonly string[], before: readonly string[]): boolean {
  let found = 0;
  for (const item of now) if (item === before[found]) found += 1;
  return found === before.length;
}

/** A line with its markup, and with words that cannot pass for any that it hides. */
function disguised(line: string): string {
  return line.replace(
    /^[\s>]*\d+[.)]|\[[^\]]*\]:|<\/?\w+|\w+=|\bopen>|([\p{L}\p{N}]+)/gu,
    (kept, word?: string) => (word ? `${word}zq` : kept),
  );
}

/** Whether lines that were only added take other text out of sight, or lead its links elsewhere. */
export function additionsHide(body: string, divergences: readonly Divergence[]): boolean {
  const additions = divergences.filter(isAddition);
  if (additions.length === 0 || !MAY_HIDE.test(body)) return false;
  const lines = linesOf(body);
  const without = knownText(lines, additions).lines;
  const masked = [...lines];
  for (const { line, count } of additions)
    for (let at = line; at < line + count; at += 1) masked[at] = disguised(lines[at] ?? "");
  const loses = (unfolded: boolean): boolean =>
    !keepsAll(wordsShown(masked, unfolded), wordsShown(without, unfolded));
  if (loses(true) || (MAY_FOLD.test(body) && loses(false))) return true;
  const defines = additions.some(({ line, count }) =>
    lines
      .slice(line, line + count)
      .join()
      .includes("]:"),
  );
  return defines && !keepsAll(shownIn(lines, ["url", "id"]), shownIn(without, ["url", "id"]));
}
