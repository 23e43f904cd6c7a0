import { diagramWithoutComments } from "../markdown/hidden-notes";
import { formulaText } from "../markdown/plain-text";
import type { Block, ListItem, Span } from "./model";

export interface TextOptions {
  /** Stands for a node link that has no label. */
  titleOf: (nodeId: string) => string;
  /** Whether an image gives its description. */
  images: boolean;
  /** Whether a task starts with its box. */
  boxes?: boolean;
}

const DIAGRAM_SETTING = /^\s*(?:classDef|linkStyle|style|direction)\s/;
const DIAGRAM_SIGNS =
  /^\s*(?:(?:graph|flowchart)(?: [A-Z]{2})?|\w{1,20}Diagram(?:-v2)?|subgraph|participant|end)\b|<br ?\/?>|[<>=.~-]{2,}|[[\]{}()|";]/g;
const BOXES = { open: "[ ] ", done: "[x] " };

function spanText(span: Span, options: TextOptions): string {
  switch (span.kind) {
    case "text":
    case "code":
      return span.text;
    case "formula":
      return formulaText(span.tex);
    case "break":
      return " ";
    case "footnote-mark":
    case "anchor":
      return "";
    case "node-link":
      return span.label || options.titleOf(span.id);
    case "image":
      return options.images ? span.alt : "";
    default:
      return spansText(span.spans, options);
  }
}

/** What a reader sees of some spans, on one line. */
export function spansText(spans: readonly Span[], options: TextOptions): string {
  let text = "";
  for (const span of spans) text += spanText(span, options);
  return text;
}

/** A diagram's labels, without its arrows, shapes and settings. */
function diagramText(source: string): string {
  const lines = diagramWithoutComments(source)
    .split("\n")
    .filter((line) => !DIAGRAM_SETTING.test(line));
  return joinLines(
    lines.map((line) => line.replace(DIAGRAM_SIGNS, " ").replace(/\s+/g, " ").trim()),
  );
}

function itemText({ task, blocks }: ListItem, options: TextOptions): string {
  return (task && options.boxes ? BOXES[task] : "") + blocksText(blocks, options);
}

function blockText(block: Block, options: TextOptions): string {
  switch (block.kind) {
    case "paragraph":
    case "heading":
      return spansText(block.spans, options);
    case "code-block":
      return block.text;
    case "quote":
      return blocksText(block.blocks, options);
    case "diagram":
      return diagramText(block.text);
    case "formula-block":
      return formulaText(block.tex);
    case "callout":
    case "details":
      return joinLines([spansText(block.title.spans, options), blocksText(block.blocks, options)]);
    case "properties":
      return joinLines(
        block.items.map(({ name, spans }) => `${name}: ${spansText(spans, options)}`),
      );
    case "footnotes":
      return joinLines(block.items.map(({ blocks }) => blocksText(blocks, options)));
    case "rule":
    case "anchor":
      return "";
    case "list":
      return joinLines(block.items.map((item) => itemText(item, options)));
    case "table":
      return joinLines(
        [block.head, ...block.rows]
          .flatMap((row) => row?.cells ?? [])
          .map((cell) => spansText(cell.spans, options)),
      );
  }
}

/** What a reader sees of some blocks, with each paragraph and cell on a line of its own. */
export function blocksText(blocks: readonly Block[], options: TextOptions): string {
  return joinLines(blocks.map((block) => blockText(block, options)));
}

function joinLines(lines: readonly string[]): string {
  return lines.filter((line) => line !== "").join("\n");
}
