import type { Block, ListItem, Span } from "./model";

export interface TextOptions {
  /** Stands for a node link that has no label. */
  titleOf: (nodeId: string) => string;
  /** Whether an image gives its description. */
  images: boolean;
  /** Whether a task starts with its box. */
  boxes?: boolean;
}

const BOXES = { open: "[ ] ", done: "[x] " };

function spanText(span: Span, options: TextOptions): string {
  switch (span.kind) {
    case "text":
    case "code":
      return span.text;
    case "break":
      return " ";
    case "strong":
    case "italic":
    case "struck":
    case "link":
      return spansText(span.spans, options);
    case "node-link":
      return span.label || options.titleOf(span.id);
    case "image":
      return options.images ? span.alt : "";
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
    case "rule":
      return "";
    case "list":
      return joinLines(block.items.map((item) => itemText(item, options)));
    case "table":
      return joinLines(
        [block.head, ...block.rows]
          .flatMap((row) => row.cells)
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
