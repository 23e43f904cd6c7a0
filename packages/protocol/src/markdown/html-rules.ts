import type { MarkdownIt, StateBlock, StateInline } from "markdown-it";

const LINE_BREAK = /<br ?\/?>/iy;

// Remembered per text, so that thousands of unclosed comments cost one scan and not one each.
const lastSearch = new WeakMap<object, { from: number; found: number }>();

/** The offset just past the first `-->` of the comment that opens at `start`, or -1. */
function commentEnd(state: StateBlock | StateInline, start: number): number {
  if (!state.src.startsWith("<!--", start)) return -1;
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
  if ((state.sCount[startLine] ?? 0) - state.blkIndent >= 4) return false;
  const end = commentEnd(state, (state.bMarks[startLine] ?? 0) + (state.tShift[startLine] ?? 0));
  if (end === -1 || end > (state.eMarks[endLine - 1] ?? 0)) return false;
  const afterComment = state.skipSpaces(end);
  if (afterComment < state.src.length && state.src[afterComment] !== "\n") return false;
  if (silent) return true;
  let line = startLine;
  while ((state.eMarks[line] ?? end) < end) line += 1;
  state.line = line + 1;
  return true;
}

function commentOrBreak(state: StateInline, silent: boolean): boolean {
  if (state.src[state.pos] !== "<") return false;
  LINE_BREAK.lastIndex = state.pos;
  const isBreak = LINE_BREAK.test(state.src);
  const end = isBreak ? LINE_BREAK.lastIndex : commentEnd(state, state.pos);
  if (end === -1 || end > state.posMax) return false;
  if (isBreak && !silent) state.push("hardbreak", "br", 0);
  state.pos = end;
  return true;
}

/** The only HTML with a meaning: comments are hidden and `<br>` breaks the line. */
export function htmlRules(parser: MarkdownIt): void {
  parser.block.ruler.before("html_block", "comment_block", commentBlock, {
    alt: ["paragraph", "reference", "blockquote"],
  });
  parser.inline.ruler.before("html_inline", "comment_or_break", commentOrBreak);
}
