import type { Token } from "markdown-it";
import { headingLevel } from "./headings";
import type { Block, Cell, List, ListItem, Row, Span, Surroundings, Table } from "./model";
import { readSpans } from "./read-spans";

/** An opening token with all that lies before its closing one, or a token that stands alone. */
interface Element {
  token: Token;
  inner: Element[];
}

function nest(tokens: readonly Token[]): Element[] {
  const outermost: Element[] = [];
  const open: Element[] = [];
  for (const token of tokens) {
    if (token.nesting === -1) {
      open.pop();
      continue;
    }
    const element = { token, inner: [] };
    (open.at(-1)?.inner ?? outermost).push(element);
    if (token.nesting === 1) open.push(element);
  }
  return outermost;
}

function inlineTokens(holder: Element | undefined): Token[] {
  return holder?.inner[0]?.token.children ?? [];
}

function spansIn(holder: Element, surroundings: Surroundings): Span[] {
  return readSpans(inlineTokens(holder), surroundings);
}

function readItem({ inner }: Element, surroundings: Surroundings): ListItem {
  const [first] = inlineTokens(inner[0]);
  const state = first?.info === "done" ? "done" : "open";
  return {
    kind: "item",
    task: first?.type === "task_box" ? state : null,
    blocks: blocksIn(inner, surroundings),
  };
}

function readList({ token, inner }: Element, surroundings: Surroundings): List {
  return {
    kind: "list",
    start: token.type === "ordered_list_open" ? Number(token.attrGet("start") ?? 1) : null,
    tight: inner.some((item) => item.inner.some((block) => block.token.hidden)),
    items: inner.map((item) => readItem(item, surroundings)),
  };
}

function readCell(cell: Element, surroundings: Surroundings): Cell {
  const style = String(cell.token.attrGet("style"));
  const align = (["center", "right"] as const).find((side) => style.endsWith(side)) ?? null;
  return { kind: "cell", align, spans: spansIn(cell, surroundings) };
}

function readRow(cells: readonly Element[], surroundings: Surroundings): Row {
  return { kind: "row", cells: cells.map((cell) => readCell(cell, surroundings)) };
}

function readTable({ inner }: Element, surroundings: Surroundings): Table {
  const [head = readRow([], surroundings), ...rows] = inner
    .flatMap((group) => group.inner)
    .map((row) => readRow(row.inner, surroundings));
  return { kind: "table", head, rows };
}

/** Null for what shows nothing, such as a link's definition. */
function readBlock(element: Element, surroundings: Surroundings): Block | null {
  const { token, inner } = element;
  switch (token.type) {
    case "paragraph_open":
      return { kind: "paragraph", spans: spansIn(element, surroundings) };
    case "heading_open": {
      const level = headingLevel(Number(token.tag.slice(1)), surroundings.level);
      return { kind: "heading", level, spans: spansIn(element, surroundings) };
    }
    case "fence":
    case "code_block":
      return { kind: "code-block", text: token.content.replace(/\n$/, "") };
    case "blockquote_open":
      return { kind: "quote", blocks: blocksIn(inner, surroundings) };
    case "hr":
      return { kind: "rule" };
    case "bullet_list_open":
    case "ordered_list_open":
      return readList(element, surroundings);
    case "table_open":
      return readTable(element, surroundings);
    default:
      return null;
  }
}

function blocksIn(elements: readonly Element[], surroundings: Surroundings): Block[] {
  return elements
    .map((element) => readBlock(element, surroundings))
    .filter((block) => block !== null);
}

/** The blocks that fully parsed tokens stand for. */
export function readBlocks(tokens: readonly Token[], surroundings: Surroundings): Block[] {
  return blocksIn(nest(tokens), surroundings);
}
