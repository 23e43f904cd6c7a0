import type { ComparedLine } from "./compare";

const CONTEXT = 2;
/** Fewer lines than this take less room than the button that would hide them. */
const LEAST_FOLDED = 4;

/** `index` is the line's own, or that of the first line in the fold. */
export type DiffRow = { index: number; line: ComparedLine } | { index: number; folded: number };

/** Folds the unchanged lines that are not near a change, unless their fold is among `opened`. */
export function foldLines(lines: readonly ComparedLine[], opened: ReadonlySet<number>): DiffRow[] {
  const rows: DiffRow[] = [];
  function show(from: number, to: number): void {
    lines.slice(from, to).forEach((line, offset) => rows.push({ index: from + offset, line }));
  }
  let shownTo = 0;
  let sameFrom = 0;
  for (let index = 0; index <= lines.length; index++) {
    if (lines[index]?.kind === "same") continue;
    const start = sameFrom === 0 ? 0 : sameFrom + CONTEXT;
    const end = index === lines.length ? index : index - CONTEXT;
    if (end - start >= LEAST_FOLDED && !opened.has(start)) {
      show(shownTo, start);
      rows.push({ index: start, folded: end - start });
      shownTo = end;
    }
    sameFrom = index + 1;
  }
  show(shownTo, lines.length);
  return rows;
}
