import type { Token } from "markdown-it";
import { fileAt } from "../markdown/attachments";
import { inlineText } from "../markdown/plain-text";
import { destinationOf, imageLoading } from "./links";
import type { Emphasis, Image, Span, Surroundings } from "./model";
import { writersAnchor } from "./places";

type Wrapper = Extract<Span, { spans: Span[] }>;

const EMPHASES: Readonly<Record<string, Emphasis>> = {
  strong_open: "strong",
  em_open: "italic",
  s_open: "struck",
  underline_open: "underlined",
  mark_open: "marked",
  sub_open: "subscript",
  sup_open: "superscript",
  kbd_open: "key",
};

/** The span that an opening token starts. Null where its content stands without one. */
function wrapperFor(token: Token, { origin }: Surroundings): Wrapper | null {
  const kind = EMPHASES[token.type];
  if (kind) return { kind, spans: [] };
  if (token.type !== "link_open") return null;
  const destination = destinationOf(String(token.attrGet("href")), origin);
  const title = token.attrGet("title")?.toString() ?? null;
  return destination && { kind: "link", destination, title, spans: [] };
}

function readImage(token: Token, { audience }: Surroundings): Image {
  const url = String(token.attrGet("src"));
  const width = /^([1-9]\d{0,3})(?:px)?$/.exec(String(token.attrGet("width")))?.[1];
  return {
    kind: "image",
    url,
    fileId: fileAt(url),
    alt: inlineText(token.children ?? []),
    width: width ? Number(width) : null,
    loading: imageLoading(url, audience),
  };
}

function leafFor(token: Token, surroundings: Surroundings, inCode: boolean): Span {
  switch (token.type) {
    case "softbreak":
      return { kind: "text", text: " " };
    case "hardbreak":
    case "block_break":
      return { kind: "break" };
    case "code_inline":
      return { kind: "code", text: token.content };
    case "formula":
      return { kind: "formula", tex: token.content };
    case "node_link":
      return { kind: "node-link", id: token.info, label: token.content };
    case "image":
      return readImage(token, surroundings);
    case "footnote_mark":
      return { kind: "footnote-mark", number: Number(token.attrGet("number")) };
    case "anchor":
      return writersAnchor(token.info);
    default:
      return { kind: inCode && token.content !== "" ? "code" : "text", text: token.content };
  }
}

/** A browser would pass over the spaces that hidden tags and comments leave at an edge. A phone doesn't. */
function trimEnd(spans: Span[]): void {
  const last = spans.at(-1);
  if (last?.kind !== "text" || !last.text.endsWith(" ")) return;
  last.text = last.text.trimEnd();
  if (last.text === "") spans.pop();
}

function append(spans: Span[], span: Span, startsLine: boolean): void {
  if (span.kind === "break") trimEnd(spans);
  const last = spans.at(-1);
  if (span.kind === "text" && startsLine) span.text = span.text.replace(/^[ \t]+/, "");
  if (span.kind !== "text") spans.push(span);
  else if (last?.kind === "text") last.text += span.text;
  else if (span.text !== "") spans.push(span);
}

/**
 * No span lies within another of its kind. That would show nothing more, and a run of asterisks
 * could nest them deeper than a renderer's stack.
 */
export function readSpans(tokens: readonly Token[], surroundings: Surroundings): Span[] {
  const outermost: Span[] = [];
  const open: Wrapper[] = [];
  // For each opening token that is not yet closed, whether it started a span.
  const started: boolean[] = [];
  let codeTags = 0;
  for (const token of tokens) {
    const spans = open.at(-1)?.spans ?? outermost;
    if (token.nesting === 0) {
      const startsLine = outermost.length === 0 || spans.at(-1)?.kind === "break";
      if (startsLine && token.type === "block_break") continue;
      append(spans, leafFor(token, surroundings, codeTags > 0), startsLine);
    } else if (token.type.startsWith("code_")) codeTags += token.nesting;
    else if (token.nesting === 1) {
      const wrapper = wrapperFor(token, surroundings);
      const starts = wrapper !== null && open.every(({ kind }) => kind !== wrapper.kind);
      started.push(starts);
      if (!starts) continue;
      spans.push(wrapper);
      open.push(wrapper);
    } else if (started.pop()) open.pop();
  }
  trimEnd(outermost);
  while (outermost.at(-1)?.kind === "break") outermost.pop();
  return outermost;
}
