import { markdownParser } from "@aiwiki/protocol/markdown/parser";

export interface Selection {
  start: number;
  end: number;
}

const LABEL = /^[^\n[\]]{1,500}$/;
/** What opens a heading, a quote or a list item. */
const LINE_MARKS = /^(?:\s*(?:>|(?:#+|[-+*]|\d+[.)]|\[[ x]\])\s))+/i;
const EMPHASIS = /^[\s*_~]+|[\s*_~]+$/g;

/** The selected words without the markup around them, if they can be a link's label. */
export function selectedLabel(body: string, { start, end }: Selection): string {
  const words = body.slice(start, end).replace(LINE_MARKS, "").replace(EMPHASIS, "");
  return LABEL.test(words) ? words : "";
}

/** The words and formatting that a reader gets, with a node link as its label. */
function reading(body: string): string {
  return markdownParser
    .parse(body, {})
    .flatMap((block) => block.children ?? block)
    .map(({ type, content }) =>
      ["text", "node_link"].includes(type) ? content : `<${type}>${content}`,
    )
    .join("");
}

/**
 * Links the selected words. A label is plain text, so where that would change how the page reads,
 * the link goes after the selection. No text or formatting is lost.
 */
export function insertLink(
  body: string,
  selection: Selection,
  nodeId: string,
): { body: string; caret: number } {
  function linkAt(start: number, label: string): { body: string; caret: number } {
    const head = `${body.slice(0, start)}[[node:${nodeId}${label && `|${label}`}]]`;
    return { body: head + body.slice(start + label.length), caret: head.length };
  }
  const plain = linkAt(selection.end, "");
  if (selection.start === selection.end) return plain;
  const label = selectedLabel(body, selection);
  const labelled = label
    ? [linkAt(body.lastIndexOf(label, selection.end - label.length), label)]
    : [];
  const pastClosingMarks = selection.end + body.slice(selection.end).search(/[^`*_~]|$/);
  const before = reading(body);
  const tries = [...labelled, plain, linkAt(pastClosingMarks, "")];
  return tries.find((tried) => reading(tried.body) === before) ?? plain;
}
