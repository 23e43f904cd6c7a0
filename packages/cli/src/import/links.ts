import { EXCLAMATION_MARK, readFileLink } from "@aiwiki/protocol/markdown/file-links";
import { findNodeLinks } from "@aiwiki/protocol/markdown/node-links";
import { blockParser, markdownParser } from "@aiwiki/protocol/markdown/parser";
import { inlineText } from "@aiwiki/protocol/markdown/plain-text";
import type { Env } from "markdown-it";
import type { Document } from "./document";
import type { LinkTargets } from "./link-targets";
import type { PlannedLink, PlannedNode } from "./tree";
import { writeLinks } from "./write-links";

const TEXT = String.raw`\[(?<text>(?:[^[\]\\]|\\[^]|\[[^[\]]{0,200}\]){0,1000})\]`;
export const DESTINATION = String.raw`<(?<bracketed>[^<>\n]{0,2000})>|(?<bare>(?:[^\s()\\]|\\.|\([^\s()]{0,200}\)){0,2000})`;
const TOOLTIP = String.raw`\s{1,99}(?:"(?<tooltip>[^"\n]{0,500})"|'(?<quoted>[^'\n]{0,500})')`;
const INLINE = String.raw`\(\s{0,99}(?:${DESTINATION})(?:${TOOLTIP})?\s{0,99}\)`;
const REFERENCE = String.raw`\[(?<reference>[^[\]]{0,999})\]`;
// A citation such as [[1]](https://example.com) is a markdown link with brackets in its text.
const NO_ADDRESS = String.raw`(?!\([^\s()]{0,2000}[/#.][^\s()])`;
export const PAGE_NAME = String.raw`\[\[(?!node:)(?<name>[^[\]|\n]{1,500}?)(?:\\?\|(?<alias>[^[\]\n]{0,500}))?\]\]${NO_ADDRESS}`;

/** What may be a link. The parser has the last word, in `outsideCode`. */
const MAYBE_LINK = new RegExp(`${PAGE_NAME}|${TEXT}(?:${INLINE}|${REFERENCE})?`, "g");

interface Reading {
  body: string;
  from: Document;
  targets: LinkTargets;
  env: Env;
}

function linkAt(match: RegExpExecArray, target: PlannedNode, label: string): PlannedLink {
  const end = match.index + match[0].length;
  return { start: match.index, end, target, label, before: "", after: "" };
}

/** A link that only repeats its target's title gets no label, and so follows renames. */
function labelFor(text: string, target: PlannedNode): string {
  const label = text.replace(/\s+/g, " ").trim();
  return label === "" || label === target.title ? "" : `|${label}`;
}

function exportedLink(
  match: RegExpExecArray,
  { body, from, targets }: Reading,
): PlannedLink | null {
  const { text, bare, tooltip } = match.groups ?? {};
  if (text === undefined || !bare || tooltip !== undefined) return null;
  const target = targets.ofExportedPath(bare, from);
  const label = target && readFileLink(text, bare, target.title);
  if (!target || typeof label !== "string") return null;
  const link = linkAt(match, target, label);
  if (!body.endsWith(EXCLAMATION_MARK, link.start)) return link;
  return { ...link, start: link.start - EXCLAMATION_MARK.length, before: "!" };
}

function pageNameLink(
  match: RegExpExecArray,
  { body, from, targets }: Reading,
): PlannedLink | null {
  const { name = "", alias } = match.groups ?? {};
  const target = targets.ofName(name.trim(), from);
  if (!target) return null;
  const shown = alias ?? name.replace(/^#|#\^.*/g, "").replaceAll("#", " > ");
  const link = linkAt(match, target, labelFor(shown, target));
  // Obsidian's ![[Note]] embeds the note; the nearest thing here is a link to it.
  return body[link.start - 1] === "!" ? { ...link, start: link.start - 1 } : link;
}

function markdownLink(match: RegExpExecArray, reading: Reading): PlannedLink | null {
  const { body, from, targets, env } = reading;
  const { text = "", bracketed, bare, tooltip, quoted, reference } = match.groups ?? {};
  const { normalizeReference, unescapeAll } = markdownParser.utils;
  const inline = bracketed ?? bare;
  const isDefinition = match[0] === `[${text}]` && body[match.index + match[0].length] === ":";
  // A label has no room for an image or a comment, and no link spans paragraphs.
  if (isDefinition || /!\[|<img\s|<!--|\n\s*\n/.test(text)) return null;
  const destination =
    inline === undefined
      ? env.references?.[normalizeReference(reference || text)]?.href
      : unescapeAll(inline);
  if (!destination) return null;
  // In an export, only a link that was a node's address names one of its files.
  const target = from.exported
    ? targets.ofExportedPath(destination.replace(/#.*/, ""), from)
    : targets.ofDestination(destination, from);
  if (!target) return null;
  const tokens = markdownParser.parseInline(text.replace(/\n[\s>]*/g, " "), {});
  const note = (tooltip ?? quoted ?? "").replaceAll("-->", "->");
  const link = linkAt(match, target, labelFor(inlineText(tokens), target));
  return note === "" ? link : { ...link, after: `<!-- ${note} -->` };
}

function readLink(match: RegExpExecArray, reading: Reading): PlannedLink | null {
  const isPageName = match.groups?.["name"] !== undefined;
  const isImage = /(?<!\\)(?:\\\\)*!$/.test(
    reading.body.slice(Math.max(0, match.index - 9), match.index),
  );
  if (isImage && !isPageName) return null;
  if (reading.from.exported) {
    // With a bracket in its text, it may be a stray one and the start of a link that follows.
    const mayBeAddress = match.groups?.["text"]?.includes("[") === false;
    return exportedLink(match, reading) ?? (mayBeAddress ? markdownLink(match, reading) : null);
  }
  return isPageName ? pageNameLink(match, reading) : markdownLink(match, reading);
}

/** Keeps the links that the parser reads as node links once they are written, label and all. */
function outsideCode(body: string, links: PlannedLink[]): PlannedLink[] {
  if (links.length === 0) return links;
  const numbered = writeLinks(body, links, (_, index) => `import-${index}`);
  const lengths = new Map(
    findNodeLinks(numbered).map(({ target, start, end }) => [target, end - start]),
  );
  return links.filter(
    ({ label }, index) =>
      lengths.get(`import-${index}`) === `[[node:import-${index}${label}]]`.length,
  );
}

/** A "]" right after a node link would be read as the end of its label, unless it is escaped. */
function closedOff(link: PlannedLink, body: string): PlannedLink {
  return link.label !== "" && body[link.end] === "]" ? { ...link, after: `${link.after}\\` } : link;
}

/** The links of a body that lead to other imported nodes. */
export function findLinks(body: string, from: Document, targets: LinkTargets): PlannedLink[] {
  const reading: Reading = { body, from, targets, env: {} };
  if (!from.exported && body.includes("]:")) blockParser.parse(body, reading.env);
  const links: PlannedLink[] = [];
  MAYBE_LINK.lastIndex = 0;
  for (let match = MAYBE_LINK.exec(body); match; match = MAYBE_LINK.exec(body)) {
    const link = readLink(match, reading);
    if (link) links.push(closedOff(link, body));
    // Plain brackets may hold a link, but the second pair of [text][reference] is no link of its own.
    else if (!isReferenceLink(match, reading.env)) MAYBE_LINK.lastIndex = match.index + 1;
  }
  return outsideCode(body, links);
}

function isReferenceLink(match: RegExpExecArray, env: Env): boolean {
  const label = markdownParser.utils.normalizeReference(match.groups?.["reference"] ?? "");
  return env.references?.[label] !== undefined;
}
