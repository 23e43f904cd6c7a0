import type { MarkdownIt, StateBlock } from "markdown-it";

const FOOTNOTE = /\[(?:\^[^\]\n]{1,99}|erased)\]:/y;

function footnote(state: StateBlock, startLine: number, endLine: number, silent: boolean): boolean {
  if ((state.sCount[startLine] ?? 0) - state.blkIndent >= 4) return false;
  FOOTNOTE.lastIndex = (state.bMarks[startLine] ?? 0) + (state.tShift[startLine] ?? 0);
  if (!FOOTNOTE.test(state.src)) return false;
  const paragraph = state.md.block.ruler.getRules("").at(-1);
  return silent || (paragraph?.(state, startLine, endLine, false) ?? false);
}

/** Makes each `[^1]: note` and `[erased]: name` a paragraph. One of a single word would vanish as a link definition. */
export function footnoteRules(parser: MarkdownIt): void {
  parser.block.ruler.before("reference", "footnote", footnote, { alt: ["paragraph"] });
}
