import type { Env, MarkdownIt, StateBlock, StateInline } from "markdown-it";
import { lineMatcher, readParagraph, startsInComment, textStart } from "./block-lines";
import { gatherFootnotes } from "./gather-footnotes";

const matchDefinition = lineMatcher("[", /\[(?:\^([^\]\n]{1,99})|erased)\]:[ \t]*/y);
const MARK = /\[\^([^\]\n]{1,99})\]/y;

const labels = new WeakMap<Env, Set<string>>();

export function definesFootnotes(env: Env): boolean {
  return labels.has(env);
}

/** Reads the rest of the line, and what is indented under it, as a list reads an item. */
function readIndented(state: StateBlock, line: number, endLine: number, from: number): void {
  const { blkIndent, listIndent, tight } = state;
  const [start = 0, shift = 0, count = 0] = [state.bMarks, state.tShift, state.sCount].map(
    (byLine) => byLine[line],
  );
  state.blkIndent += 2;
  [state.bMarks[line], state.tShift[line], state.sCount[line]] = [from, 0, state.blkIndent];
  state.md.block.tokenize(state, line, endLine);
  [state.bMarks[line], state.tShift[line], state.sCount[line]] = [start, shift, count];
  Object.assign(state, { blkIndent, listIndent, tight });
}

function definition(state: StateBlock, line: number, endLine: number, silent: boolean): boolean {
  const match = matchDefinition(state, line);
  if (!match) return false;
  const [opening, label] = match;
  if (silent) return !startsInComment(state, line);
  // What is left of "[secret]: word" would vanish as a link's definition.
  if (label === undefined || label.includes("<!--")) return readParagraph(state, line, endLine);
  labels.set(state.env, (labels.get(state.env) ?? new Set<string>()).add(label.toLowerCase()));
  const open = state.push("footnote_open", "", 1);
  open.info = label;
  readIndented(state, line, endLine, textStart(state, line) + opening.length);
  let end = state.line;
  while (end > line + 1 && state.isEmpty(end - 1)) end -= 1;
  open.map = [line, end];
  state.push("footnote_close", "", -1);
  return true;
}

function mark(state: StateInline, silent: boolean): boolean {
  if (state.src[state.pos + 1] !== "^") return false;
  MARK.lastIndex = state.pos;
  const label = MARK.exec(state.src)?.[1];
  if (!label || MARK.lastIndex > state.posMax) return false;
  if (!labels.get(state.env)?.has(label.toLowerCase())) return false;
  if (!silent) state.push("footnote_mark", "", 0).info = label;
  state.pos = MARK.lastIndex;
  return true;
}

/** Adds `footnote` and `footnote_mark` tokens, with their label in `info`. An undefined mark is text. */
export function footnoteRules(parser: MarkdownIt): void {
  parser.block.ruler.before("reference", "footnote", definition, {
    alt: ["paragraph", "reference", "blockquote"],
  });
  parser.inline.ruler.after("image", "footnote_mark", mark);
  parser.core.ruler.after("inline", "gather_footnotes", (state) => {
    if (definesFootnotes(state.env)) gatherFootnotes(state);
  });
}
