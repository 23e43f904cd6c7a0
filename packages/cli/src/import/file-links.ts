import { posix } from "node:path";
import { escapeLabel } from "@aiwiki/protocol/files";
import { findAttachments } from "@aiwiki/protocol/markdown/attachments";
import { replaceLinksIn } from "@aiwiki/protocol/markdown/node-links";
import { markdownParser } from "@aiwiki/protocol/markdown/parser";
import type { Document } from "./document";
import type { FileMention, FileTargets } from "./file-targets";
import { DESTINATION, PAGE_NAME } from "./links";
import { PICTURE_EXTENSION } from "./source";
import type { PlannedLink } from "./tree";

const EMBED = String.raw`(?<embed>!)?${PAGE_NAME}`;
// After the text of a link or image, or the label of a definition.
const IN_MARKDOWN = String.raw`(?<opening>\][(:](?:[ \t]{0,99}\n[\s>]{0,99}|[ \t]{0,99}))(?:${DESTINATION})`;
const IN_TAG = String.raw`(?<attribute>\s(?:src|href)\s{0,9}=\s{0,9})(?:"(?<double>[^"\n]{1,2000})"|'(?<single>[^'\n]{1,2000})'|(?<unquoted>[^\s"'<>]{1,2000}))`;

/** What may name a file. The parser has the last word, in `outsideCode`. */
const MAYBE_FILE = new RegExp(`${EMBED}|${IN_MARKDOWN}|${IN_TAG}`, "g");
// Obsidian's "200", "200x100" and "A caption|200".
const WITH_WIDTH = /^(?:(.*?)\\?\|)? *(\d{1,4})(?:x\d+)? *$/;

type Candidate = FileMention & Pick<PlannedLink, "start" | "end" | "before" | "after">;

const { escapeHtml, unescapeAll } = markdownParser.utils;

/** What goes around the address, for `[[name|alias]]`. Only a tag can hold a width. */
function frameOf(
  name: string,
  alias: string,
  isEmbed: boolean,
): Pick<Candidate, "before" | "after"> {
  const isPicture = isEmbed && PICTURE_EXTENSION.test(name);
  const sized = isPicture ? WITH_WIDTH.exec(alias) : null;
  const text = (sized ? (sized[1] ?? "") : alias).trim() || posix.basename(name);
  if (!sized) return { before: `${isPicture ? "!" : ""}[${escapeLabel(text)}](`, after: ")" };
  const alt = escapeHtml(text).replaceAll("|", "&#124;");
  return { before: '<img src="', after: `" alt="${alt}" width="${sized[2]}">` };
}

function readCandidate(
  match: RegExpExecArray,
  from: Document,
  targets: FileTargets,
): Candidate | null {
  const { embed, name, alias = "", opening, attribute, ...forms } = match.groups ?? {};
  const end = match.index + match[0].length;
  if (name !== undefined) {
    const isEmbed = embed !== undefined;
    const mention = targets.ofName(name, isEmbed, from);
    return (
      mention && { ...mention, ...frameOf(mention.name, alias, isEmbed), start: match.index, end }
    );
  }
  const destination = Object.values(forms).find((form) => form !== undefined) ?? "";
  const mention = targets.ofDestination(unescapeAll(destination).trim(), from);
  const start = match.index + (opening ?? attribute ?? "").length;
  // Its quotes or angle brackets stay.
  const isWrapped = end - start > destination.length;
  const [before = "", after = ""] = isWrapped ? [match.input[start], match.input[end - 1]] : [];
  return mention && { ...mention, before, after, start, end };
}

/** Keeps those that the parser draws or links once they are written. */
function outsideCode(body: string, candidates: Candidate[]): Candidate[] {
  if (candidates.length === 0) return candidates;
  const written = replaceLinksIn(
    body,
    candidates,
    ({ start, before, after }) => `${before}attachment:import-${start}${after}`,
  );
  const shown = new Set(findAttachments(written).map(({ id }) => id));
  return candidates.filter(({ start }) => shown.has(`import-${start}`));
}

/** The places where a body shows or links a local file, and the names that lead to none. */
export function findFileLinks(
  body: string,
  from: Document,
  targets: FileTargets,
): { links: PlannedLink[]; missing: string[] } {
  const candidates: Candidate[] = [];
  MAYBE_FILE.lastIndex = 0;
  for (let match = MAYBE_FILE.exec(body); match; match = MAYBE_FILE.exec(body)) {
    const candidate = readCandidate(match, from, targets);
    if (candidate) candidates.push(candidate);
    // What follows a footnote's label is no address, but may hold one.
    else if (match.groups?.["opening"]) MAYBE_FILE.lastIndex = match.index + 1;
  }
  const found = outsideCode(body, candidates);
  return {
    links: found.flatMap(({ file, start, end, before, after }) =>
      file ? { target: file, label: "", start, end, before, after } : [],
    ),
    missing: found.flatMap(({ file, name }) => (file ? [] : name)),
  };
}
