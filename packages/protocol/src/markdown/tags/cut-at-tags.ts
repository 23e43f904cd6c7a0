import type { StateCore, Token } from "markdown-it";
import { withoutComments } from "../comments";
import { holderOf, newToken } from "../tokens";
import { decodeEntities, idOf, type Tag } from "./find-tags";
import { STRUCTURES, WRAPPERS } from "./vocabulary";

/** A tag that counts, and the one at its other end, if any. */
export interface Cut {
  tag: Tag;
  other: Tag | undefined;
}

/** Past this, tags are only hidden, so that no renderer runs out of stack. */
const DEEPEST = 40;
/** What the start of each ends, where it is still open. */
const ENDS: Readonly<Record<string, RegExp>> = {
  li: /^li$/,
  td: /^t[dh]$/,
  th: /^t[dh]$/,
  tr: /^t[dhr]$/,
};
const STYLING = /<\/?(?:code|span|b|i|strong|em)(?:\s[^<>]*)?>/g;

class Cutter {
  readonly tokens: Token[] = [];
  /** The open elements, with null for each of markdown's own blocks among them. */
  private readonly open: (Tag | null)[] = [];
  /** Those that were closed inside a list or quote, and so end with that. */
  private readonly closed = new Set<Tag | null>();
  private readonly state: StateCore;
  /** The lines of the paragraph being cut, which only its first token tells. */
  private map: Token["map"] = null;

  constructor(state: StateCore) {
    this.state = state;
  }

  keep(token: Token): void {
    if (token.nesting === -1) {
      this.closeElements();
      this.open.pop();
    }
    this.add(token);
    if (token.nesting === 1) this.open.push(null);
    else if (this.closed.size > 0) this.endClosed();
  }

  cut(paragraph: Token, source: string, cuts: readonly Cut[]): void {
    this.map = paragraph.map;
    const own = new Set(cuts.map(({ tag }) => tag));
    let from = 0;
    for (const { tag, other } of cuts) {
      if (tag.start < from) continue;
      this.paragraph(source.slice(from, tag.start), paragraph.hidden);
      from = tag.end;
      if (tag.form === "closing") this.close(tag.name, other);
      else if (tag.name === "pre" && other && own.has(other)) {
        this.code(source.slice(tag.end, other.start));
        from = other.end;
      } else this.start(tag, other);
    }
    this.paragraph(source.slice(from), paragraph.hidden);
    this.map = null;
  }

  closeElements(): void {
    while (this.open.at(-1)) this.closeLast();
  }

  private add(token: Token): void {
    token.level = this.open.length;
    if (this.map && token.nesting >= 0) [token.map, this.map] = [this.map, null];
    this.tokens.push(token);
  }

  private paragraph(markdown: string | undefined, hidden = false): void {
    if (!markdown?.trim()) return;
    const tokens = holderOf(this.state, "paragraph", markdown.trim(), { tag: "p", hidden });
    for (const token of tokens) this.keep(token);
  }

  private code(source: string): void {
    const text = withoutComments(source)
      .replace(/<br ?\/?>/g, "\n")
      .replace(STYLING, "");
    const content = decodeEntities(this.state.md, text.replace(/^\n/, ""));
    this.add(newToken(this.state, "code_block", { content }));
  }

  private start(tag: Tag, other: Tag | undefined): void {
    const { name, attributes } = tag;
    const ended = Object.hasOwn(ENDS, name) ? ENDS[name] : undefined;
    while (ended?.test(this.open.at(-1)?.name ?? "")) this.closeLast();
    if (idOf(tag)) this.add(newToken(this.state, "anchor", { info: idOf(tag) }));
    if (!STRUCTURES.has(name)) this.paragraph(attributes.get("title"));
    // A `div` around a whole document keeps neither its headings from splitting it, nor its first
    // screen from being drawn alone.
    const isLoose =
      WRAPPERS.has(name) && tag.isAlone && other?.isAlone !== false && !attributes.has("caption");
    if (isLoose || this.open.length >= DEEPEST) return;
    const element = newToken(this.state, "element_open", { tag: name, nesting: 1 });
    element.attrSet("fold", attributes.has("open") ? "+" : "-");
    for (const span of ["colspan", "rowspan"])
      if (attributes.has(span)) element.attrSet(span, attributes.get(span) ?? "");
    this.add(element);
    this.open.push(tag);
    if (tag.form === "whole") this.closeLast();
  }

  private close(name: string, opening: Tag | undefined): void {
    const tag = this.open.findLast((open) =>
      opening ? open === opening : open === null || open.name === name,
    );
    if (tag) this.closed.add(tag);
    this.endClosed();
  }

  private endClosed(): void {
    for (let at = this.open.length - 1; this.open[at]; at -= 1) {
      if (!this.closed.delete(this.open[at] ?? null)) continue;
      while (this.open.length > at) this.closeLast();
    }
  }

  private closeLast(): void {
    const tag = this.open.at(-1);
    if (tag && !STRUCTURES.has(tag.name)) this.paragraph(tag.attributes.get("caption"));
    this.open.pop();
    this.add(newToken(this.state, "element_close", { tag: tag?.name ?? "", nesting: -1 }));
  }
}

/** The body's block tokens, with each paragraph that has cuts in pieces. */
export function cutAtTags(state: StateCore, cuts: ReadonlyMap<Token, readonly Cut[]>): Token[] {
  const cutter = new Cutter(state);
  let next = 0;
  state.tokens.forEach((token, index) => {
    if (index < next) return;
    const inline = state.tokens[index + 1];
    const ofParagraph = inline && cuts.get(inline);
    if (ofParagraph) cutter.cut(token, inline.content, ofParagraph);
    else cutter.keep(token);
    next = index + (ofParagraph ? 3 : 1);
  });
  cutter.closeElements();
  return cutter.tokens;
}
