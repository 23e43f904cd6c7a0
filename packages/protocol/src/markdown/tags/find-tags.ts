import type { MarkdownIt, StateInline, Token } from "markdown-it";
import { isAlwaysText, isKnownTag, SELF_ENDING } from "./vocabulary";

/** What looks like a tag. Whether it counts as one depends on those around it. */
export interface Tag {
  name: string;
  form: "opening" | "closing" | "whole" | "either";
  attributes: ReadonlyMap<string, string>;
  /** Offsets in its paragraph. */
  start: number;
  end: number;
  /** Whether nothing else of its paragraph is on its line. */
  isAlone: boolean;
}

const ATTRIBUTE = String.raw`\s+([a-zA-Z_:][\w:.-]*)(?:\s*=\s*(?:"([^"]*)"|'([^']*)'|([^\s"'=<>\x60]+)))?`;
const ATTRIBUTES = new RegExp(ATTRIBUTE, "gy");
const TAG = new RegExp(String.raw`<(/?)([a-zA-Z][\w.-]*)((?:${ATTRIBUTE}){0,40})\s*/?>`, "y");
const REST_OF_LINE = /[ \t]*(?:\n|$)/y;
/** `a==b` and `f(x)=="y"` are comparisons. */
const COMPARISON = /^[\w)\]]==[\w"'(-]/;

const found = new WeakMap<Token, Tag>();

export function tagOf(token: Token): Tag | undefined {
  return token.type === "tag" ? found.get(token) : undefined;
}

export function decodeEntities(parser: MarkdownIt, text: string): string {
  return text.replace(/&#?\w{1,32};/g, (entity) => parser.utils.unescapeAll(entity));
}

function readAttributes(parser: MarkdownIt, source: string): Map<string, string> {
  return new Map(
    Array.from(source.matchAll(ATTRIBUTES), ([, name = "", double, single, bare]) => [
      name.toLowerCase(),
      decodeEntities(parser, double ?? single ?? bare ?? ""),
    ]),
  );
}

function standsAlone(text: string, start: number, end: number): boolean {
  let before = start - 1;
  while (text[before] === " " || text[before] === "\t") before -= 1;
  REST_OF_LINE.lastIndex = end;
  return (before < 0 || text[before] === "\n") && REST_OF_LINE.test(text);
}

/** Without attributes, `<img>` and `<source>` are what a writer says about them, or placeholders. */
function isVoid(name: string, attributes: Tag["attributes"]): boolean {
  if (name === "img" || name === "source") return attributes.has("src") || attributes.has("srcset");
  return name === "br" || name === "hr";
}

function push(state: StateInline, tag: Tag, silent: boolean): true {
  if (!silent) {
    const token = state.push("tag", "", 0);
    token.content = state.src.slice(tag.start, tag.end);
    found.set(token, tag);
  }
  state.pos = tag.end;
  return true;
}

/** An inline rule that leaves a `tag` token. */
export function findTag(state: StateInline, silent: boolean): boolean {
  const { src, pos: start } = state;
  if (src[start] !== "<") return false;
  TAG.lastIndex = start;
  const [source, slash, written = "", rest = ""] = TAG.exec(src) ?? [];
  const end = TAG.lastIndex;
  if (!source || end > state.posMax || source.includes("<!--")) return false;
  const name = written === "BR" ? "br" : written;
  const isAlone = standsAlone(src, start, end);
  if (isAlwaysText(name) || !(isKnownTag(name) || isAlone || slash)) return false;
  const attributes = readAttributes(state.md, rest);
  const opens = source.endsWith("/>") || isVoid(name, attributes) ? "whole" : "opening";
  const form = slash && name !== "br" ? "closing" : opens;
  return push(state, { name, form, attributes, start, end, isAlone }, silent);
}

/** An inline rule that reads `==` as a `mark` tag. */
export function findHighlight(state: StateInline, silent: boolean): boolean {
  const { src, pos: start } = state;
  if (silent || !src.startsWith("==", start)) return false;
  const { can_open, can_close, length } = state.scanDelims(start, true);
  const end = start + length;
  if (length !== 2 || !(can_open || can_close) || COMPARISON.test(src.slice(start - 1, end + 1))) {
    state.pending += src.slice(start, end);
    state.pos = end;
    return true;
  }
  const closes = can_open ? "either" : "closing";
  const form = can_close ? closes : "opening";
  const tag = { name: "mark", form, attributes: new Map(), start, end, isAlone: false } as const;
  return push(state, tag, silent);
}

/** The tags that are whole or closed, each with the one at its other end. */
export function pairTags(tags: readonly Tag[]): Map<Tag, Tag> {
  const pairs = new Map<Tag, Tag>();
  const open: Tag[] = [];
  const counts = new Map<string, number>();
  const count = (name: string): number => counts.get(name) ?? 0;
  for (const tag of tags) {
    if (tag.form === "whole") pairs.set(tag, tag);
    else if (tag.form !== "opening" && count(tag.name) > 0) {
      for (let inner = open.pop(); inner; inner = open.pop()) {
        counts.set(inner.name, count(inner.name) - 1);
        if (inner.name === tag.name) {
          pairs.set(inner, tag).set(tag, inner);
          break;
        }
        if (SELF_ENDING.has(inner.name)) pairs.set(inner, tag);
      }
    } else if (tag.form !== "closing") {
      open.push(tag);
      counts.set(tag.name, count(tag.name) + 1);
    }
  }
  return pairs;
}

/** The name that a writer gave the tag's place. */
export function idOf({ name, attributes }: Tag): string {
  return attributes.get("id") ?? (name === "a" ? attributes.get("name") : undefined) ?? "";
}

/** Whether the tag has its whole line to itself, given the index of its paragraph's `inline` token. */
export function fillsLine(tag: Tag, blocks: readonly Token[], index: number): boolean {
  const followsBullet = tag.start === 0 && blocks[index - 2]?.type === "list_item_open";
  return tag.isAlone && blocks[index - 1]?.type === "paragraph_open" && !followsBullet;
}
