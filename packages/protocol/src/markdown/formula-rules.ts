import type { MarkdownIt, StateBlock, StateInline, Token } from "markdown-it";
import { indentOf, lineMatcher, lineText, startsInComment } from "./block-lines";
import { holderOf } from "./tokens";

const opensBlock = lineMatcher("$", /\$\$/y);
/** The formula, the sentence's own punctuation, and the rest of its last line. */
const WHOLE_BLOCK = /^\$\$([^]+)\$\$([.,;:]?)(.*)$/;
const TEX_SIGN = /[\\^_=+<>{]/;
const WORD_OR_LINK = /[\s(](?:(?:and|or|to|for|per|the|is|of|ou|por|para)\s|\[\[)/;
const SIGNS = /\\[^]|\$/g;
/** Signs that the dollars belong to prose, code or a link. A comment must stay one. */
const NOT_TEX = /<!--|`|:\/\/|attachment:|^["')\],;]/;

function isTex(text: string): boolean {
  return text.trim() !== "" && !NOT_TEX.test(text);
}

/** As in TeX, it ends at the latest before a blank line. */
function formulaBlock(state: StateBlock, start: number, endLine: number, silent: boolean): boolean {
  if (!opensBlock(state, start) || startsInComment(state, start)) return false;
  const lines = [lineText(state, start)];
  let end = start + 1;
  while (!lines.at(-1)?.includes("$$", end === start + 1 ? 2 : 0)) {
    if (end >= endLine || state.isEmpty(end)) return false;
    if (!silent && indentOf(state, end) < 0) return false;
    lines.push(lineText(state, end++));
  }
  const [, tex = "", stop = "", rest = ""] = WHOLE_BLOCK.exec(lines.join("\n").trimEnd()) ?? [];
  const isInSentence = lines.length === 1 && stop + rest !== "";
  if (!isTex(tex) || tex.includes("$$") || isInSentence || rest.includes("<!--")) return false;
  // Two lines of prose can each hold a pair of dollars.
  if (stop + rest !== "" && !TEX_SIGN.test(tex)) return false;
  if (silent) return true;
  const token = state.push("formula_block", "", 0);
  token.content = tex.trim() + stop;
  token.map = [start, end];
  if (rest !== "") {
    const place = { map: [end - 1, end], level: state.level } satisfies Partial<Token>;
    state.tokens.push(...holderOf(state, "paragraph", rest.trim(), place));
  }
  state.line = end;
  return true;
}

function nextDollar(text: string, from: number): number {
  SIGNS.lastIndex = from;
  for (let sign = SIGNS.exec(text); sign; sign = SIGNS.exec(text)) {
    if (sign[0] === "$") return sign.index;
  }
  return text.length;
}

/** Whether two single dollars hold a formula, and are not two prices or shell variables. */
function holdFormula(before: string, tex: string, after: string): boolean {
  if (tex !== tex.trim() || /\d/.test(after)) return false;
  // H$_2$O, 5$\mu$M
  if (/^(?:[_^]|\\[a-zA-Z]{2})/.test(tex)) return true;
  // US$5, $HOME/$USER, $name.$ext
  if (/\w/.test(before) || /[A-Z({]/.test(after)) return false;
  return !(/[a-z_]/.test(after) && /[/:,.=_*+"'(<>[-]$/.test(tex));
}

/** As in "lunch is $$ and dinner is $$$", or "$20 (or 25$)". */
function isProse(text: string): boolean {
  if (TEX_SIGN.test(text)) return false;
  return WORD_OR_LINK.test(text) || (text !== text.trim() && /\p{L}{3}/u.test(text));
}

function formula(state: StateInline, silent: boolean): boolean {
  const { src, pos } = state;
  if (src[pos] !== "$") return false;
  const fence = src[pos + 1] === "$" ? "$$" : "$";
  const close = nextDollar(src, pos + fence.length);
  const end = close + fence.length;
  const inner = src.slice(pos + fence.length, close);
  // GitHub's other form, $`x`$.
  const tex = inner.replace(/^`([^`]+)`$/, "$1");
  const isFormula =
    end <= state.posMax &&
    src.startsWith(fence, close) &&
    isTex(tex) &&
    !isProse(tex) &&
    (fence === "$$" || holdFormula(src.charAt(pos - 1).replace("_", ""), inner, src.charAt(end)));
  if (!silent) {
    if (isFormula) state.push("formula", "", 0).content = tex.trim();
    else state.pending += fence;
  }
  state.pos = isFormula ? end : pos + fence.length;
  return true;
}

/** Adds `formula` and `formula_block` tokens, whose `content` is TeX. */
export function formulaRules(parser: MarkdownIt): void {
  parser.block.ruler.before("table", "formula_block", formulaBlock, {
    alt: ["paragraph", "reference", "blockquote"],
  });
  parser.inline.ruler.before("backticks", "formula", formula);
}
