import { lineSpans, linesOf } from "@aiwiki/protocol/diff/lines";

/** How far a line is looked for among those that took its place. */
const REACH = 50;

function wordsOf(line = ""): string[] {
  return line.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** For each old line, where it stands in the new text, reworded or not, or would stand if it is gone. */
function traceLines(old: string[], lines: string[]): { at: number; isThere: boolean }[] {
  const places: ReturnType<typeof traceLines> = [];
  let next = 0;
  for (const { from, to } of lineSpans(old, lines)) {
    while (places.length < from[0]) places.push({ at: next++, isThere: true });
    for (const line of old.slice(...from)) {
      const words = new Set(wordsOf(line));
      const shared = lines
        .slice(next, Math.min(to[1], next + REACH))
        .map((other) => wordsOf(other).filter((word) => words.has(word)).length);
      const best = shared.indexOf(Math.max(1, ...shared));
      places.push({ at: next + Math.max(best, 0), isThere: best !== -1 });
      next += best + 1;
    }
    next = to[1];
  }
  while (places.length < old.length) places.push({ at: next++, isThere: true });
  return places;
}

/**
 * The present text with an edit's old lines in place of what has become of its new ones. This is the
 * guess that an undo won't make, for a person to judge.
 */
export function putBack(before: string, after: string, present: string): string {
  const [old, written, lines] = [linesOf(before), linesOf(after), linesOf(present)];
  const places = traceLines(written, lines);
  const slots = [...lines.map((line) => [line]), []];
  for (const { from, to } of lineSpans(written, old).reverse()) {
    for (const { at, isThere } of places.slice(...from)) if (isThere) slots[at]?.pop();
    const [own, previous] = [places.slice(...from)[0], places[from[0] - 1]];
    const at = own?.at ?? (previous ? previous.at + Number(previous.isThere) : 0);
    slots[at] = [...old.slice(...to), ...(slots[at] ?? [])];
  }
  return slots.flat().join("\n");
}
