import type { MarkdownIt, StateBlock } from "markdown-it";

// A cell is three tokens, and one that is written takes at least a character.
const TOKENS_PER_CHARACTER = 4;
const SPARE_TOKENS = 10_000;

function endsSparseTable(state: StateBlock, line: number, _end: number, silent: boolean): boolean {
  const allowed = (state.bMarks[line] ?? 0) * TOKENS_PER_CHARACTER + SPARE_TOKENS;
  return silent && state.parentType === "table" && state.tokens.length > allowed;
}

/**
 * Short rows are filled up with empty cells, so that 100 KB could stand for millions of them. A
 * table ends where its cells far outnumber the text, and its other rows are a paragraph.
 */
export function tableRules(parser: MarkdownIt): void {
  // A table asks the rules that can end a quote whether it ends.
  parser.block.ruler.before("paragraph", "sparse_table_end", endsSparseTable, {
    alt: ["blockquote"],
  });
}
