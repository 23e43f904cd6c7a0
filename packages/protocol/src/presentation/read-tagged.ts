import { headingLevel } from "./headings";
import type { Block, Cell, List, Row, Span } from "./model";
import type { Element } from "./nesting";
import { type Part, partsWithin } from "./parts";

type ReadBlocks = (elements: readonly Element[]) => Block[];

const GAPS_PER_CELL = 4;
const MOST_SPANNED_COLUMNS = 40;

function isTag({ token }: Element, names: RegExp): boolean {
  return token.type === "element_open" && names.test(token.tag);
}

function linesOf(part: Part): Span[][] {
  if ("spans" in part) return [part.spans];
  if ("text" in part) return part.text.split("\n").map((text) => [{ kind: "code", text }]);
  if ("tex" in part) return [[{ kind: "formula", tex: part.tex }]];
  const lines = partsWithin(part).flatMap(linesOf);
  if (part.kind === "item") lines[0] = [{ kind: "text", text: "• " }, ...(lines[0] ?? [])];
  return lines;
}

/** A cell or a title has no room for blocks, so there they become lines. */
function asSpans(blocks: readonly Block[]): Span[] {
  return blocks
    .flatMap(linesOf)
    .flatMap((line, index): Span[] => (index === 0 ? line : [{ kind: "break" }, ...line]));
}

function readList({ token, inner }: Element, read: ReadBlocks): List {
  const items: List["items"] = [];
  for (const element of inner.filter((each) => each.token.type !== "anchor")) {
    const last = items.at(-1);
    const blocks = read([element]);
    // A list that stands between two items belongs to the first.
    if (!last || isTag(element, /^li$/)) items.push({ kind: "item", task: null, blocks });
    else for (const block of blocks) last.blocks.push(block);
  }
  return { kind: "list", start: token.tag === "ol" ? 1 : null, tight: true, items };
}

/** Leaves a gap for each further place that a cell spans, so that the others stay in their columns. */
function withGaps(rows: readonly Element[][]): (Element | null)[][] {
  const grid = rows.map((): (Element | null)[] => []);
  let gapsLeft = GAPS_PER_CELL * rows.flat().length;
  rows.forEach((cells, top) => {
    const own = grid[top] ?? [];
    let left = 0;
    for (const cell of cells) {
      while (left in own) left += 1;
      const [width = 1, height = 1] = ["colspan", "rowspan"].map((name) =>
        Math.max(1, Number.parseInt(String(cell.token.attrGet(name)), 10) || 1),
      );
      const right = Math.min(left + width, MOST_SPANNED_COLUMNS);
      if (width * height - 1 <= gapsLeft) {
        gapsLeft -= width * height - 1;
        for (const row of grid.slice(top, top + height))
          for (let column = left; column < right; column += 1) row[column] = null;
      }
      own[left] = cell;
    }
  });
  return grid.map((row) => Array.from(row, (cell) => cell ?? null));
}

/** What stands outside its cells, such as its caption, comes before it. */
function readTable({ inner }: Element, read: ReadBlocks): Block[] {
  const children = inner.flatMap((child) =>
    isTag(child, /^t(?:head|body|foot)$/) ? child.inner : child,
  );
  const isCell = (element: Element): boolean => isTag(element, /^t[dh]$/);
  const outside = children.flatMap((child) =>
    isTag(child, /^tr$/) ? child.inner.filter((element) => !isCell(element)) : child,
  );
  const written = children
    .filter((child) => isTag(child, /^tr$/) && child.inner.some(isCell))
    .map((row) => row.inner.filter(isCell));
  const readCell = (cell: Element | null): Cell => ({
    kind: "cell",
    align: null,
    spans: asSpans(read(cell?.inner ?? [])),
  });
  const rows = withGaps(written).map((cells): Row => ({ kind: "row", cells: cells.map(readCell) }));
  if (rows.length === 0) return read(outside);
  const head = written[0]?.every((cell) => isTag(cell, /^th$/)) ? rows.shift() : undefined;
  return [...read(outside), { kind: "table", head: head ?? null, rows }];
}

/** The blocks that a pair of tags stands for, in a body under a heading of this level. */
export function readTagged(element: Element, level: number, read: ReadBlocks): Block[] {
  const { token, inner } = element;
  if (/^h[1-6]$/.test(token.tag)) {
    const written = Number(token.tag.slice(1));
    return [{ kind: "heading", level: headingLevel(written, level), spans: asSpans(read(inner)) }];
  }
  switch (token.tag) {
    case "details": {
      const summary = inner.find((child) => isTag(child, /^summary$/));
      const title = { kind: "title", spans: asSpans(read(summary?.inner ?? [])) } as const;
      const blocks = read(inner.filter((child) => child !== summary));
      return [{ kind: "details", title, open: token.attrGet("fold") === "+", blocks }];
    }
    case "ul":
    case "ol":
      return [readList(element, read)];
    case "table":
      return readTable(element, read);
    case "hr":
      return [{ kind: "rule" }];
    default:
      return read(inner);
  }
}
