import type { Emphasis, Image, Link } from "@aiwiki/protocol/presentation/model";
import { markdownParser } from "@aiwiki/protocol/markdown/parser";
import { EMPHASIS_TAGS } from "../emphasis-tags";
import { escapeAddress, escapeLabel, escapeText, fenceFor, guardLine } from "./escapes";

/** A span that means the same anywhere: it names no node, file or anchor. */
export type PlainSpan =
  | { kind: "text"; text: string }
  | { kind: "code"; text: string }
  | { kind: "formula"; tex: string }
  | { kind: "break" }
  | { kind: "footnote-mark"; label: string }
  | { kind: Emphasis; spans: PlainSpan[] }
  | PlainLink
  | PlainImage;

type PlainLink = Pick<Link, "kind" | "title"> & { url: string; spans: PlainSpan[] };
type PlainImage = Pick<Image, "kind" | "url" | "alt" | "width">;

/** The characters on either side of a span. Markup counts as nothing after it. */
interface Sides {
  before: string;
  after: string;
}

const { escapeHtml } = markdownParser.utils;
const DELIMITERS: Partial<Record<Emphasis, string>> = { strong: "**", italic: "*", struck: "~~" };
const LETTER = /[\p{L}\d]/u;
const GAP = /^[ \p{P}]?$/u;

function emphasisMarkdown(kind: Emphasis, inner: string, { before, after }: Sides): string {
  const delimiter = DELIMITERS[kind];
  const [first, last] = [inner.charAt(0), inner.slice(-1)];
  const flanks = (inside: string, outside: string): boolean =>
    LETTER.test(inside) || (/[^\s*~]/.test(inside) && GAP.test(outside));
  return delimiter && flanks(first, before) && flanks(last, after) && !/[*~]/.test(before)
    ? delimiter + inner + delimiter
    : `<${EMPHASIS_TAGS[kind]}>${inner}</${EMPHASIS_TAGS[kind]}>`;
}

function codeMarkdown(text: string): string {
  if (/[\n\r]/.test(text) || text.trim() === "") return `<code>${escapeText(text)}</code>`;
  const fence = fenceFor(text, 1);
  const pad = /^`|`$/.test(text) || (text.startsWith(" ") && text.endsWith(" ")) ? " " : "";
  return fence + pad + text + pad + fence;
}

function holdsFootnoteMark(spans: readonly PlainSpan[]): boolean {
  return spans.some(
    (span) => span.kind === "footnote-mark" || ("spans" in span && holdsFootnoteMark(span.spans)),
  );
}

function linkMarkdown({ url, title, spans }: PlainLink): string {
  const [first] = spans;
  if (title === null && spans.length === 1 && first?.kind === "text" && first.text === url)
    return `<${url}>`;
  const inner = lineMarkdown(spans, escapeLabel);
  // Brackets can't hold one.
  if (holdsFootnoteMark(spans)) return `<a href="${escapeHtml(url)}">${lineMarkdown(spans)}</a>`;
  const tooltip = title === null ? "" : ` "${escapeLabel(title).replaceAll('"', '\\"')}"`;
  return `[${inner.replace(/^[!^](?!\[)/, "\\$&")}](${escapeAddress(url)}${tooltip})`;
}

function imageMarkdown({ url, alt, width }: PlainImage): string {
  return width === null
    ? `![${escapeText(alt)}](${escapeAddress(url)})`
    : `<img src="${escapeHtml(url)}" alt="${escapeHtml(alt)}" width="${width}">`;
}

function spanMarkdown(span: PlainSpan, sides: Sides, escape: typeof escapeText): string {
  switch (span.kind) {
    case "text":
      return escape(span.text);
    case "code":
      return codeMarkdown(span.text);
    case "formula":
      return /\w/.test(sides.before) || /[\w({]/.test(sides.after)
        ? `$$${span.tex}$$`
        : `$${span.tex}$`;
    case "break":
      return "<br>";
    case "footnote-mark":
      // What follows could make a link or a definition of it.
      return `[^${span.label}]${/[(:]/.test(sides.after) ? "\\" : ""}`;
    case "link":
      return linkMarkdown(span);
    case "image":
      return imageMarkdown(span);
    default:
      return emphasisMarkdown(span.kind, lineMarkdown(span.spans, escape), sides);
  }
}

/** Spans on one line, as a heading or a cell needs them. */
export function lineMarkdown(spans: readonly PlainSpan[], escape = escapeText): string {
  const pieces: string[] = [];
  spans.forEach((span, index) => {
    const next = spans[index + 1];
    const last = pieces.at(-1) ?? "";
    const sides = {
      before: last.slice(-1),
      after: next?.kind === "text" ? next.text.charAt(0) : "",
    };
    const piece = spanMarkdown(span, sides, escape);
    // The two would open a picture.
    if (sides.before === "!" && piece.startsWith("["))
      pieces[index - 1] = `${last.slice(0, -1)}\\!`;
    pieces.push(piece);
  });
  return pieces.join("");
}

export function paragraphMarkdown(spans: readonly PlainSpan[]): string {
  const lines: PlainSpan[][] = [[]];
  for (const span of spans) {
    if (span.kind === "break") lines.push([]);
    else lines.at(-1)?.push(span);
  }
  return lines.map((line) => guardLine(lineMarkdown(line))).join("\\\n");
}
