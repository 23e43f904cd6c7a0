import type { MarkdownIt, StateCore, Token } from "markdown-it";
import { commentedLineEnds } from "./comments";
import { holderOf } from "./tokens";

const MARK = /^\[!([\p{L}\d_-]{1,40})(?:\|[^[\]\n]{0,80})?\](?![([])([+-]?)/u;

function firstLineEnd(text: string): number {
  const commented = commentedLineEnds(text);
  let end = text.indexOf("\n");
  while (commented.has(end)) end = text.indexOf("\n", end + 1);
  return end === -1 ? text.length : end;
}

function markCallouts(state: StateCore): void {
  if (!state.src.includes("[!")) return;
  const tokens: Token[] = [];
  for (const token of state.tokens) {
    tokens.push(token);
    if (token.type !== "paragraph_close") continue;
    const [quote, inline] = [tokens.at(-4), tokens.at(-2)];
    if (quote?.type !== "blockquote_open" || !inline) continue;
    const [mark, type = "", fold = ""] = MARK.exec(inline.content) ?? [];
    if (mark === undefined) continue;
    quote.info = type;
    quote.attrSet("fold", fold);
    const end = firstLineEnd(inline.content);
    const title = inline.content.slice(mark.length, end).trim();
    inline.content = inline.content.slice(end).trim();
    const dropped = inline.content === "" ? 3 : 0;
    tokens.splice(-3, dropped, ...holderOf(state, "title", title, { level: token.level }));
  }
  state.tokens = tokens;
}

/** Gives a quote that opens with `[!type]` that `info`, its `fold` sign, and a `title` before its blocks. */
export function calloutRules(parser: MarkdownIt): void {
  parser.core.ruler.before("strip_references", "callouts", markCallouts);
}
