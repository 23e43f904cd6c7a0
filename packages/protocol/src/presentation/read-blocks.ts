import type { Token } from "markdown-it";
import { calloutTypeOf } from "./callouts";
import { headingLevel } from "./headings";
import type {
  Block,
  Callout,
  Cell,
  Footnote,
  List,
  ListItem,
  Properties,
  Row,
  Span,
  Surroundings,
  Table,
} from "./model";
import { type Element, nest } from "./nesting";
import { writersAnchor } from "./places";
import { readSpans } from "./read-spans";
import { readTagged } from "./read-tagged";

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
  const [head = null, ...rows] = inner
    .flatMap((group) => group.inner)
    .map((row) => readRow(row.inner, surroundings));
  return { kind: "table", head, rows };
}

function readParagraph(element: Element, surroundings: Surroundings): Block[] {
  const spans = spansIn(element, surroundings);
  const showsNothing = spans.every(
    (span) => span.kind === "anchor" || (span.kind === "text" && span.text === " "),
  );
  if (!showsNothing || inlineTokens(element)[0]?.type === "task_box")
    return [{ kind: "paragraph", spans }];
  return spans.filter((span) => span.kind === "anchor");
}

function readCode({ content, info }: Token): Block {
  const text = content.replace(/\n$/, "");
  const language = /^[\s{.]*([\w+#-]{1,40})/.exec(info)?.[1]?.toLowerCase() ?? null;
  if (language === "mermaid") return { kind: "diagram", text };
  if (language === "math") return { kind: "formula-block", tex: text };
  return { kind: "code-block", text, language };
}

function readCallout({ token, inner }: Element, surroundings: Surroundings): Callout {
  const written = token.info.toLowerCase();
  const type = calloutTypeOf(written);
  const spans = readSpans(inlineTokens(inner[0]), surroundings);
  if (spans.length === 0 && type !== written) {
    spans.push({ kind: "text", text: token.info.replace(/^./u, (first) => first.toUpperCase()) });
  }
  const fold = token.attrGet("fold");
  return {
    kind: "callout",
    type,
    title: { kind: "title", spans },
    open: fold ? fold === "+" : null,
    blocks: blocksIn(inner.slice(1), surroundings),
  };
}

function readProperties({ token, inner }: Element, surroundings: Surroundings): Properties {
  return {
    kind: "properties",
    open: token.attrGet("fold") === "+",
    items: inner.map((property) => ({
      kind: "property",
      name: property.token.info,
      spans: spansIn(property, surroundings),
    })),
  };
}

function readFootnote({ token, inner }: Element, surroundings: Surroundings): Footnote {
  const number = Number(token.attrGet("number"));
  const cited = token.attrGet("marks") !== 0;
  const blocks = blocksIn(inner, surroundings);
  // Its mark may stand in another node, where only the label tells a reader which note it means.
  if (!cited && token.info !== String(number) && blocks[0]?.kind === "paragraph") {
    blocks[0].spans.unshift({ kind: "text", text: `${token.info}: ` });
  }
  return { kind: "footnote", number, cited, blocks };
}

/** None for what shows nothing, such as a link's definition. */
function readBlock(element: Element, surroundings: Surroundings): Block | Block[] {
  const { token, inner } = element;
  switch (token.type) {
    case "paragraph_open":
      return readParagraph(element, surroundings);
    case "heading_open": {
      const level = headingLevel(Number(token.tag.slice(1)), surroundings.level);
      return { kind: "heading", level, spans: spansIn(element, surroundings) };
    }
    case "fence":
    case "code_block":
      return readCode(token);
    case "formula_block":
      return { kind: "formula-block", tex: token.content };
    case "blockquote_open":
      if (token.info) return readCallout(element, surroundings);
      return { kind: "quote", blocks: blocksIn(inner, surroundings) };
    case "hr":
      return { kind: "rule" };
    case "bullet_list_open":
    case "ordered_list_open":
      return readList(element, surroundings);
    case "table_open":
      return readTable(element, surroundings);
    case "properties_open":
      return readProperties(element, surroundings);
    case "footnotes_open":
      return { kind: "footnotes", items: inner.map((note) => readFootnote(note, surroundings)) };
    case "element_open":
      return readTagged(element, surroundings.level, (within) => blocksIn(within, surroundings));
    case "anchor":
      return writersAnchor(token.info);
    default:
      return [];
  }
}

function blocksIn(elements: readonly Element[], surroundings: Surroundings): Block[] {
  const blocks: Block[] = [];
  for (const element of elements) {
    const read = readBlock(element, surroundings);
    if (Array.isArray(read)) for (const block of read) blocks.push(block);
    else blocks.push(read);
  }
  return blocks;
}

/** The blocks that fully parsed tokens stand for. */
export function readBlocks(tokens: readonly Token[], surroundings: Surroundings): Block[] {
  return blocksIn(nest(tokens), surroundings);
}
