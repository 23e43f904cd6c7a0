import type { MarkdownIt, StateBlock, StateCore, Token } from "markdown-it";
import { indentOf, lineMatcher, lineText, readParagraph, startsInComment } from "../block-lines";
import { holderOf } from "../tokens";
import { type Cut, cutAtTags } from "./cut-at-tags";
import { fillsLine, pairTags, type Tag, tagOf } from "./find-tags";
import { isAlwaysText, isBlockTag, isKnownTag } from "./vocabulary";

const matchTag = lineMatcher("<", /<(\/?)([a-zA-Z][\w.-]*)(?:(>[ \t]*(?:\n|$))|[\s/>])/y);
const TAG_NAMES = /<(\/?)([a-zA-Z][\w.-]*)[\s/>]/g;

/** The line after the one that closes a `pre`, which may hold blank lines. */
function endOfPre(state: StateBlock, start: number, endLine: number): number | null {
  for (let line = start; line < endLine; line += 1) {
    const text = lineText(state, line);
    if (text !== "" && indentOf(state, line) < 0) break;
    if (text.includes("</pre>")) return startsInComment(state, line + 1) ? null : line + 1;
    if (line > start && text.includes("<pre")) break;
  }
  return null;
}

/** A block's tag starts a paragraph of its own, so that it doesn't fall into the list or quote above. */
function tagLine(state: StateBlock, start: number, endLine: number, silent: boolean): boolean {
  const match = matchTag(state, start);
  if (!match) return false;
  const [, slash, name = "", isAlone] = match;
  const closesOther = slash && isAlone && !isKnownTag(name) && !isAlwaysText(name);
  if (!(isBlockTag(name) || closesOther) || startsInComment(state, start)) return false;
  if (silent) return true;
  const end = name === "pre" && !slash ? endOfPre(state, start, endLine) : null;
  if (end === null) return readParagraph(state, start, endLine);
  const content = state.getLines(start, end, state.blkIndent, false).trim();
  const place = { map: [start, end], level: state.level } satisfies Partial<Token>;
  for (const token of holderOf(state, "paragraph", content, place)) state.tokens.push(token);
  state.line = end;
  return true;
}

function mayCut(name: string): boolean {
  return isBlockTag(name) || !isKnownTag(name);
}

/** Spares `Vec<T>` and `<kbd>` a second parse. */
function mayHoldCuts(text: string): boolean {
  if (!text.includes("<")) return false;
  if (/^[ \t]*<[a-zA-Z]/m.test(text)) return true;
  return [...text.matchAll(TAG_NAMES)].some(
    ([, slash, name = ""]) => isBlockTag(name) || (slash && mayCut(name)),
  );
}

/** The tags of a paragraph that may part it into blocks: those outside code, comments and links. */
function blockTagsIn(state: StateCore, content: string): Tag[] {
  const tokens: Token[] = [];
  if (mayHoldCuts(content)) state.md.inline.parse(content, state.md, {}, tokens);
  let links = 0;
  return tokens.flatMap((token) => {
    if (token.type.startsWith("link_")) links += token.nesting;
    const tag = tagOf(token);
    return tag && links === 0 && mayCut(tag.name) ? tag : [];
  });
}

/** The tags that count, by their `inline` token. Tags pair within one quote, item or body. */
function findCuts(state: StateCore): Map<Token, Cut[]> {
  const cuts = new Map<Token, Cut[]>();
  const byContainer: { tag: Tag; inline: Token; isAlone: boolean }[][] = [[]];

  function closeContainer(): void {
    const found = byContainer.pop() ?? [];
    if (found.length === 0) return;
    const pairs = pairTags(found.map(({ tag }) => tag));
    for (const { tag, inline, isAlone } of found) {
      // It may close what began before its list or quote.
      const outer = tag.form === "closing" && !pairs.has(tag) && byContainer.at(-1);
      if (outer) {
        outer.push({ tag, inline, isAlone });
        continue;
      }
      if (!pairs.has(tag) && !(isAlone && isKnownTag(tag.name))) continue;
      const ofParagraph = cuts.get(inline) ?? [];
      ofParagraph.push({ tag, other: pairs.get(tag) });
      cuts.set(inline, ofParagraph);
    }
  }

  state.tokens.forEach((token, index) => {
    if (token.type.startsWith("paragraph_")) return;
    if (token.nesting === 1) byContainer.push([]);
    if (token.nesting === -1) closeContainer();
    if (state.tokens[index - 1]?.type !== "paragraph_open") return;
    for (const tag of blockTagsIn(state, token.content)) {
      const isAlone = fillsLine(tag, state.tokens, index);
      if (!isAlone && !isKnownTag(tag.name) && tag.form !== "closing") continue;
      byContainer.at(-1)?.push({ tag, inline: token, isAlone });
    }
  });
  closeContainer();
  for (const ofParagraph of cuts.values()) ofParagraph.sort((a, b) => a.tag.start - b.tag.start);
  return cuts;
}

function readBlockTags(state: StateCore): void {
  const cuts = state.src.includes("<") ? findCuts(state) : null;
  if (cuts?.size) state.tokens = cutAtTags(state, cuts);
}

/** Parts paragraphs at the tags of blocks, and puts an `element` around what a pair of them holds. */
export function blockTagRules(parser: MarkdownIt): void {
  parser.block.ruler.before("html_block", "tag_line", tagLine, {
    alt: ["paragraph", "blockquote"],
  });
  parser.core.ruler.before("strip_references", "block_tags", readBlockTags);
}
