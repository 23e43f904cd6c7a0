import type { MarkdownIt, StateInline } from "markdown-it";

/** Nobody wraps prose at fewer columns, so a line that stops short of them was meant to. */
const NARROWEST_WRAP = 60;
/** Chinese and Japanese, whose characters take two columns and need no spaces. */
const UNSPACED = String.raw`\u2e80-\u30ff\u3400-\u9fff\uf900-\ufaff\uff00-\uff60`;
const WIDE = new RegExp(`[${UNSPACED}\\uac00-\\ud7a3]`, "g");
const WITHIN_UNSPACED = new RegExp(`^[${UNSPACED}]\n[${UNSPACED}]`);
/** Thai and Lao have no spaces either, and a link is seldom wrapped. */
const FIRST_WORD = new RegExp(String.raw`^(?:[${UNSPACED}\u0e00-\u0eff]|(?:\[[^\]]*\])?\S*)`);

const LABEL = String.raw`[ \t]*[*_]{0,2}\p{L}[^\s:：]{0,30}(?: [^\s:：]{1,30}){0,3}(?::[*_]{0,2}(?:\s|$)|：)`;
const LABEL_HERE = new RegExp(LABEL, "uy");
const SYMBOL_HERE = /[ \t]*[•◦▪‣✓✗☐→\p{Extended_Pictographic}]/uy;
/** How most wrapped lines go on, which spares them the other tests. */
const PLAIN_WORDS_HERE = /[a-z][^:：\n]*(?:\n|$)/y;
const LOWER_CASE = /^[^\p{L}\p{N}]*\p{Ll}/u;
const ADDRESS = /^\S+(?:@|:\/\/)\S+$/;
const NO_TEXT = /<[^<>]*>|\[?!\[[^[\]]*\][([][^()[\]]*[)\]](?:\][([][^()[\]]*[)\]])?/g;

interface Shape {
  labelled: "all" | "several" | "few";
  /** Whether no line has more than a few words, as in a shopping list. */
  isTerse: boolean;
}

const shapes = new WeakMap<StateInline, Shape>();

function startsWith(pattern: RegExp, text: string, at: number): boolean {
  pattern.lastIndex = at;
  return pattern.test(text);
}

function shapeOf(state: StateInline): Shape {
  let shape = shapes.get(state);
  if (!shape) {
    const lines = state.src.split("\n");
    const labels = lines.filter((line) => startsWith(LABEL_HERE, line, 0)).length;
    const some = labels > 1 ? "several" : "few";
    shape = {
      labelled: labels === lines.length ? "all" : some,
      isTerse: lines.every((line) => line.trim().split(" ", 4).length < 4),
    };
    shapes.set(state, shape);
  }
  return shape;
}

function columnsOf(text: string): number {
  return text.length + (text.match(WIDE)?.length ?? 0);
}

/** Whether the writer ended the line on purpose, and did not only wrap the prose. */
function isMeant(state: StateInline): boolean {
  const { src, pos } = state;
  const line = src.slice(src.lastIndexOf("\n", pos - 1) + 1, pos);
  if (line.length >= NARROWEST_WRAP && startsWith(PLAIN_WORDS_HERE, src, pos + 1)) return false;
  const nextEnd = src.indexOf("\n", pos + 1);
  const next = src.slice(pos + 1, nextEnd === -1 ? undefined : nextEnd).trim();
  if (/<br ?\/?> ?$/i.test(line.slice(-7))) return false;
  if (startsWith(SYMBOL_HERE, src, pos + 1)) return true;
  if (/[:：]/.test(next) && startsWith(LABEL_HERE, src, pos + 1)) {
    const { labelled } = shapeOf(state);
    if (labelled === "all" || (labelled === "several" && !LOWER_CASE.test(next))) return true;
  }
  if (line.length >= NARROWEST_WRAP) return false;
  if (columnsOf(line + (FIRST_WORD.exec(next)?.[0] ?? "")) >= NARROWEST_WRAP) return false;
  // A row of badges, or the parts of a link in tags.
  if ([line, next].some((text) => text.replace(NO_TEXT, "").trim() === "")) return false;
  return !LOWER_CASE.test(next) || ADDRESS.test(next) || shapeOf(state).isTerse;
}

function lineEnd(state: StateInline, silent: boolean): boolean {
  const { src, pos } = state;
  if (silent || src[pos] !== "\n") return false;
  if (isMeant(state)) state.push("hardbreak", "br", 0);
  else if (!WITHIN_UNSPACED.test(src.slice(pos - 1, pos + 2))) return false;
  state.pos += 1;
  return true;
}

/** Makes a break of each single line end that was meant as one. */
export function lineEndRules(parser: MarkdownIt): void {
  parser.inline.ruler.before("newline", "line_end", lineEnd);
}
