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
  /** Reads a diagram's labels. Without it, a diagram gives its source. */
  diagramText?: (source: string) => string;
}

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
      return (options.diagramText ?? diagramWithoutComments)(block.text);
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
