import type { StateBlock } from "markdown-it";
import { commentedLineEnds } from "./comments";

/** The offset of a line's text, past its indent and the marks of the quotes and lists around it. */
export function textStart(state: StateBlock, line: number): number {
  return (state.bMarks[line] ?? 0) + (state.tShift[line] ?? 0);
}

export function lineText(state: StateBlock, line: number): string {
  return state.src.slice(textStart(state, line), state.eMarks[line]);
}

/** Within its list item, if any. Below zero, it has left the item, and from four it is code. */
export function indentOf(state: StateBlock, line: number): number {
  return (state.sCount[line] ?? 0) - state.blkIndent;
}

/** Matches a sticky pattern at the start of a line that is not code. `sign` is its first character. */
export function lineMatcher(
  sign: string,
  pattern: RegExp,
): (state: StateBlock, line: number) => RegExpExecArray | null {
  return (state, line) => {
    const start = textStart(state, line);
    if (state.src[start] !== sign || indentOf(state, line) >= 4) return null;
    pattern.lastIndex = start;
    return pattern.exec(state.src);
  };
}

const commented = new WeakMap<StateBlock, Set<number>>();

export function startsInComment(state: StateBlock, line: number): boolean {
  const lineEnds = commented.get(state) ?? commentedLineEnds(state.src);
  commented.set(state, lineEnds);
  return lineEnds.has(state.eMarks[line - 1] ?? -1);
}

/** Reads a paragraph from this line, whatever else it could start. */
export function readParagraph(state: StateBlock, startLine: number, endLine: number): boolean {
  const paragraph = state.md.block.ruler.getRules("").at(-1);
  return paragraph?.(state, startLine, endLine, false) ?? false;
}
