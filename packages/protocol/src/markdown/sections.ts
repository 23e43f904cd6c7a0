import type { Env, Token } from "markdown-it";
import { LIMITS } from "../limits";
import { byteLength, composeUpTo, firstCharacters, fitsInBytes, foldText } from "../text";
import { commentRanges } from "./comments";
import { NODE_LINK_PATTERN } from "./node-link-rules";
import { blockParser, markdownParser, parseBlocks } from "./parser";
import { splitIntoParts } from "./parts";
import { inlineText } from "./plain-text";
import { liftDefinitions } from "./reference-definitions";
import { WikiError } from "../errors";

/** One node of a split document. */
export interface DocumentSection {
  title: string;
  body: string;
  /** The index of its parent in the list, or null for the first, which is the document itself. */
  parent: number | null;
}

interface Heading {
  level: number;
  /** Its markdown, without the marks that make it a heading. */
  source: string;
  start: number;
  end: number;
}

const MORE_THAN_TEXT = new Set(["link_open", "image", "node_link", "formula", "footnote_mark"]);

// Leaves room for link definitions, and for short ids to be written out.
const PART_BYTES = LIMITS.bodyBytes * 0.75;
const UUID_LENGTH = 36;

/** Whether a body fits once each of its links holds a whole uuid, as saving may make it. */
function fitsWhenSaved(body: string): boolean {
  let growth = 0;
  for (const [, target = ""] of body.matchAll(NODE_LINK_PATTERN)) {
    growth += Math.max(0, UUID_LENGTH - target.length);
  }
  return fitsInBytes(body, LIMITS.bodyBytes - growth);
}

function findHeadings(tokens: readonly Token[]): Heading[] {
  return tokens.flatMap((token, index) => {
    if (token.type !== "heading_open" || token.level > 0 || !token.map) return [];
    const [start, end] = token.map;
    return [
      { level: Number(token.tag.slice(1)), source: tokens[index + 1]?.content ?? "", start, end },
    ];
  });
}

/** A title is plain text, so a heading that holds more than that also stays in the body. */
function readHeading(source: string, env: Env): { title: string; kept: string } {
  const tokens = markdownParser.parseInline(source, env)[0]?.children ?? [];
  // A URL is shown decoded, which makes a NUL of "%00".
  const text = composeUpTo(
    inlineText(tokens)
      .replace(/[\s\0]+/g, " ")
      .trim(),
    LIMITS.titleCharacters,
  );
  const title = firstCharacters(text, LIMITS.titleCharacters).trim();
  const holdsMore = title !== text || tokens.some(({ type }) => MORE_THAN_TEXT.has(type));
  const comments = commentRanges(source)
    .map((range) => source.slice(...range))
    .filter((comment) => !text.includes(comment));
  const anchors = tokens
    .filter(({ type }) => type === "anchor")
    .map(({ info }) => `<a id="${markdownParser.utils.escapeHtml(info)}"></a>`);
  return { title: title || "…", kept: holdsMore ? source : [...anchors, ...comments].join(" ") };
}

interface FirstHeading {
  title: string;
  level: number;
  /** The markdown that precedes it. */
  before: string;
  /** The share of the document's lines that come before the next heading of its level or higher. */
  reach: number;
}

export function findFirstHeading(markdown: string): FirstHeading | null {
  const env: Env = {};
  const [first, ...others] = findHeadings(blockParser.parse(markdown, env));
  if (!first) return null;
  const lines = markdown.split("\n");
  const end = others.find(({ level }) => level <= first.level)?.start ?? lines.length;
  return {
    title: readHeading(first.source, env).title,
    level: first.level,
    before: lines.slice(0, first.start).join("\n"),
    reach: end / lines.length,
  };
}

export interface BodyHeading {
  title: string;
  level: number;
  line: number;
}

/** The headings at which a body would be split. */
export function headingsOf(markdown: string): BodyHeading[] {
  const env: Env = {};
  return findHeadings(blockParser.parse(markdown, env)).map(({ source, level, start }) => ({
    title: readHeading(source, env).title,
    level,
    line: start,
  }));
}

function joinBlocks(...blocks: string[]): string {
  return blocks.filter((block) => block !== "").join("\n\n");
}

function withoutBlankEdges(lines: readonly (string | null)[]): string {
  return lines
    .filter((line) => line !== null)
    .join("\n")
    .replace(/^(?:[ \t]*\n)+/, "")
    .trimEnd();
}

function continuationTitle(title: string, part: number): string {
  const suffix = ` (${part})`;
  return firstCharacters(title, LIMITS.titleCharacters - suffix.length) + suffix;
}

/**
 * Splits markdown (with LF line ends) into one section per heading, in reading order, losing no
 * text. A first heading that repeats `title` is the document's own. A section over the body limit
 * goes on in its first children.
 */
export function splitDocument(
  title: string,
  markdown: string,
  maxBlocks?: number,
): DocumentSection[] {
  const source = markdown.replace(/^\uFEFF/, "");
  const env: Env = {};
  const tokens =
    maxBlocks === undefined ? blockParser.parse(source, env) : parseBlocks(source, env, maxBlocks);
  const headings = findHeadings(tokens);
  const { lines, definitionsFor } = liftDefinitions(source, tokens, env);
  const sections: DocumentSection[] = [];
  let definitionBytes = 0;

  function withDefinitions(text: string): string {
    const definitions = definitionsFor(text);
    definitionBytes += byteLength(definitions);
    if (definitionBytes > 4 * LIMITS.documentBytes) {
      throw new WikiError(
        "limit_exceeded",
        `The link definitions, repeated in each section that uses them, pass ${4 * LIMITS.documentBytes} bytes. Write the links inline.`,
      );
    }
    return joinBlocks(text, definitions);
  }

  function fit(text: string, partBytes: number): string[] {
    const body = withDefinitions(text);
    if (fitsWhenSaved(body) || partBytes < 1024) return [body];
    return splitIntoParts(text, partBytes).flatMap((part) => fit(part, partBytes / 2));
  }

  function addSection(sectionTitle: string, text: string, parent: number | null): number {
    const index = sections.length;
    fit(text, PART_BYTES).forEach((body, part) => {
      sections.push(
        part === 0
          ? { title: sectionTitle, body, parent }
          : { title: continuationTitle(sectionTitle, part + 1), body, parent: index },
      );
    });
    return index;
  }

  function textBetween(start: number, next: Heading | undefined): string {
    return withoutBlankEdges(lines.slice(start, next?.start));
  }

  let opening = textBetween(0, headings[0]);
  const [first] = headings;
  const firstHeading = first && readHeading(first.source, env);
  if (first && firstHeading && foldText(firstHeading.title) === foldText(title)) {
    headings.shift();
    opening = joinBlocks(opening, firstHeading.kept, textBetween(first.end, headings[0]));
  }
  addSection(title, opening, null);

  const open: { level: number; index: number }[] = [];
  headings.forEach((heading, number) => {
    while ((open.at(-1)?.level ?? 0) >= heading.level) open.pop();
    const read = readHeading(heading.source, env);
    const text = joinBlocks(read.kept, textBetween(heading.end, headings[number + 1]));
    open.push({
      level: heading.level,
      index: addSection(read.title, text, open.at(-1)?.index ?? 0),
    });
  });
  return sections;
}
