import type { MarkdownIt, StateCore, Token } from "markdown-it";
import { newToken } from "../tokens";
import { fillsLine, findHighlight, findTag, idOf, pairTags, type Tag, tagOf } from "./find-tags";
import { INLINE_WRAPPERS, isBlockTag, isKnownTag, STYLES } from "./vocabulary";

/** Passes the same check as the address of a markdown link. */
function addressIn(state: StateCore, tag: Tag, attribute: string): string | null {
  const address = state.md.normalizeLink(tag.attributes.get(attribute)?.trim() ?? "");
  return address !== "" && state.md.validateLink(address) ? address : null;
}

function text(state: StateCore, content: string): Token {
  return newToken(state, "text", { content });
}

function image(state: StateCore, tag: Tag): Token {
  const alt = text(state, tag.attributes.get("alt")?.replace(/\s+/g, " ") ?? "");
  const address = addressIn(state, tag, "src");
  if (address === null) return alt;
  const token = newToken(state, "image", { tag: "img", children: [alt] });
  token.attrSet("src", address);
  token.attrSet("alt", "");
  token.attrSet("width", tag.attributes.get("width") ?? "");
  return token;
}

/** The start or end of the style or link that a pair of tags stands for. */
function edgeOf(state: StateCore, opening: Tag, nesting: 1 | -1): Token[] {
  const href = opening.name === "a" ? addressIn(state, opening, "href") : null;
  const kind = href === null ? STYLES.get(opening.name) : "link";
  if (kind === undefined) return [];
  const type = `${kind}_${nesting === 1 ? "open" : "close"}`;
  const token = newToken(state, type, { tag: opening.name, nesting });
  if (href !== null && nesting === 1) token.attrSet("href", href);
  return [token];
}

/** A cell or heading has no room for blocks, so there they become lines. */
function partingAt(state: StateCore, { name }: Tag, opens: boolean): Token[] {
  if (name === "td" || name === "th") return [text(state, " ")];
  if (!isBlockTag(name)) return [];
  const parting = newToken(state, "block_break");
  return name === "li" && opens ? [parting, text(state, "• ")] : [parting];
}

function tokensFor(state: StateCore, tag: Tag, other: Tag): Token[] {
  if (other.start < tag.start) {
    const title = INLINE_WRAPPERS.has(tag.name) && other.attributes.get("title");
    const note = title ? [text(state, ` (${title})`)] : [];
    return [...edgeOf(state, other, -1), ...note, ...partingAt(state, tag, false)];
  }
  const tokens = idOf(tag) ? [newToken(state, "anchor", { info: idOf(tag) })] : [];
  if (tag.name === "br") tokens.push(newToken(state, "hardbreak", { tag: "br" }));
  if (tag.name === "img") tokens.push(image(state, tag));
  const isPaired = other !== tag && other.name === tag.name;
  return [...tokens, ...partingAt(state, tag, true), ...(isPaired ? edgeOf(state, tag, 1) : [])];
}

function readTags(state: StateCore): void {
  state.tokens.forEach((block, index) => {
    if (!block.children?.some(({ type }) => type === "tag")) return;
    const tags = block.children.flatMap((token) => tagOf(token) ?? []);
    const pairs = pairTags(tags.filter(({ name }) => isKnownTag(name)));
    block.children = block.children.flatMap((token) => {
      const tag = tagOf(token);
      if (!tag) return token;
      const counts =
        pairs.has(tag) || (isKnownTag(tag.name) && fillsLine(tag, state.tokens, index));
      return counts ? tokensFor(state, tag, pairs.get(tag) ?? tag) : text(state, token.content);
    });
  });
}

/** Turns the tags within a line into the tokens that markdown has for the same, and the rest into text. */
export function inlineTagRules(parser: MarkdownIt): void {
  parser.inline.ruler.before("html_inline", "tag", findTag);
  parser.inline.ruler.before("emphasis", "highlight", findHighlight);
  parser.core.ruler.after("inline", "inline_tags", readTags);
}
