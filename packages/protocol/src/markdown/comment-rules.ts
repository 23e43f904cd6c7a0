import type { MarkdownIt, StateBlock, StateInline } from "markdown-it";
import { indentOf, textStart } from "./block-lines";

// Remembered per text, so that thousands of unclosed comments cost one scan and not one each.
const lastSearch = new WeakMap<object, { from: number; found: number }>();

/** The offset just past the first `-->` of the comment that opens at `start`, or -1. */
function commentEnd(state: StateBlock | StateInline, start: number): number {
  if (state.src[start] !== "<" || !state.src.startsWith("<!--", start)) return -1;
  const from = start + 2;
  let search = lastSearch.get(state);
  if (!search || from < search.from || (search.found !== -1 && from > search.found)) {
    search = { from, found: state.src.indexOf("-->", from) };
    lastSearch.set(state, search);
  }
  return search.found === -1 ? -1 : search.found + 3;
}

/** A comment on lines of its own may span paragraphs and headings. */
function commentBlock(
  state: StateBlock,
  startLine: number,
  endLine: number,
  silent: boolean,
): boolean {
  if (indentOf(state, startLine) >= 4) return false;
  const end = commentEnd(state, textStart(state, startLine));
  if (end === -1 || end > (state.eMarks[endLine - 1] ?? 0)) return false;
  const afterComment = state.skipSpaces(end);
  if (afterComment < state.src.length && state.src[afterComment] !== "\n") return false;
  if (silent) return true;
  let line = startLine;
  while ((state.eMarks[line] ?? end) < end) line += 1;
  state.line = line + 1;
  return true;
}

function comment(state: StateInline): boolean {
  const end = commentEnd(state, state.pos);
  if (end === -1 || end > state.posMax) return false;
  state.pos = end;
  return true;
}

/** Comments leave no token, so no reader sees them. */
export function commentRules(parser: MarkdownIt): void {
  parser.block.ruler.before("html_block", "comment_block", commentBlock, {
    alt: ["paragraph", "reference", "blockquote"],
  });
  parser.inline.ruler.before("html_inline", "comment", comment);
}
