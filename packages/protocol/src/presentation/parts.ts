import type { Block, Cell, Footnote, ListItem, Property, Row, Span, Title } from "./model";

export type Part = Block | ListItem | Row | Cell | Title | Property | Footnote | Span;

/** What lies directly within a part, in reading order. */
export function partsWithin(part: Part): readonly Part[] {
  if ("spans" in part) return part.spans;
  if ("blocks" in part) return "title" in part ? [part.title, ...part.blocks] : part.blocks;
  if ("items" in part) return part.items;
  if ("cells" in part) return part.cells;
  if ("rows" in part) return part.head ? [part.head, ...part.rows] : part.rows;
  return [];
}

/** These parts and all within them, in reading order. */
export function allParts(parts: readonly Part[]): Part[] {
  const all: Part[] = [];
  function visit(part: Part): void {
    all.push(part);
    partsWithin(part).forEach(visit);
  }
  parts.forEach(visit);
  return all;
}
