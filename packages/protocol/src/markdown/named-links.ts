import { readNodeId } from "../addresses";
import { LIMITS } from "../limits";
import { composeUpTo } from "../text";
import { findNodeLinks } from "./node-links";

/** A link as people and models write it: `[[Title]]`, `[[a1b2c3d4]]` or `[text](a1b2c3d4)`. */
export interface NamedLink {
  /** A title or an id, as typed. */
  name: string;
  /** The label with the pipe before it, or "". */
  ending: string;
  start: number;
  end: number;
}

// Not an embed, a node link, or the text of a markdown link, as in `[[1]](…)`.
const IN_BRACKETS = String.raw`\[\[(?!node:)([^[\]|\n]{1,400}?)(\\?\|[^[\]\n]{1,500})?\]\](?![(\]]|\[(?!\[))`;
const TO_AN_ID = String.raw`\[([^[\]\n]{1,500})\]\(((?:node:)?[0-9a-fA-F-]{8,36})\)`;
const NAMED_LINKS = new RegExp(String.raw`(?<![![])(?:${IN_BRACKETS}|${TO_AN_ID})`, "g");

/** Formulas in LaTeX's own brackets, which the dialect reads as text. */
const MATHS = /\\\((?:(?!\\[()])[^\n`])+\\\)|\\\[(?:(?!\\[[\]]|\n\n)[^`])+\\\]/g;

/** The rest of a markdown link's text, in which a node link would break that link. */
const CLOSES_LINK = /[^[\]\n]{0,500}\][([]/y;

export function mayHoldNamedLinks(markdown: string): boolean {
  return /\[\[(?!node:)|\]\((?:node:)?[0-9a-f]{8}[-)]/i.test(markdown);
}

/** The source of everything that looks like one, in code too. */
export function possibleNamedLinks(markdown: string): string[] {
  return markdown.match(NAMED_LINKS) ?? [];
}

/** Those that stand outside code, maths and comments. */
export function findNamedLinks(markdown: string): NamedLink[] {
  const withoutMaths = markdown.replace(MATHS, (formula) => " ".repeat(formula.length));
  // Each is tried as a node link, to see whether the parser takes one in its place.
  const byTrialStart = new Map<number, NamedLink>();
  let [trial, done] = ["", 0];
  for (const found of withoutMaths.matchAll(NAMED_LINKS)) {
    const [source, title, ending = "", text, id = ""] = found;
    const start = found.index;
    const name = (title && composeUpTo(title.trim(), LIMITS.titleCharacters)) ?? readNodeId(id);
    CLOSES_LINK.lastIndex = start + source.length;
    if (!name || CLOSES_LINK.test(markdown) || !markdown.startsWith(source, start)) continue;
    trial += markdown.slice(done, start);
    done = start + source.length;
    byTrialStart.set(trial.length, { name, ending: text ? `|${text}` : ending, start, end: done });
    trial += "[[node:0]]";
  }
  if (byTrialStart.size === 0) return [];
  const links = findNodeLinks(trial + markdown.slice(done));
  return links.flatMap(({ start }) => byTrialStart.get(start) ?? []);
}
