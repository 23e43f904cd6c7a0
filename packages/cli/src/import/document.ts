import { posix } from "node:path";
import { LIMITS } from "@aiwiki/protocol/limits";
import {
  type DocumentSection,
  findFirstHeading,
  splitDocument,
} from "@aiwiki/protocol/markdown/sections";
import { titleSchema } from "@aiwiki/protocol/nodes";
import { firstCharacters, foldText } from "@aiwiki/protocol/text";
import { type FrontMatter, readFrontMatter } from "./front-matter";
import { MARKDOWN_EXTENSION, type SourceFile } from "./source";
import { convertVaultComments } from "./vault-comments";

/** A markdown file, cut into the nodes that it becomes. */
export interface Document extends Pick<FrontMatter, "order" | "aliases" | "exported"> {
  path: string;
  /** The path, without its extension, of the node that it is: for a folder's README, the folder's. */
  place: string;
  sections: DocumentSection[];
  /** The index of the section that each `anchorKey` and `headingKey` leads to. */
  anchors: Map<string, number>;
}

const FOLDER_PAGE = /^(?:readme|_?index)$/i;
const NOT_PROSE = /<!--[^]*?(?:-->|$)|<[^<>]*>|\[?!\[[^[\]]*\]\([^()]*\)(?:\]\([^()]*\))?/g;
// "Setup {#setup}"
const OWN_ANCHOR = /\{:? ?#([^\s{}]+) ?\}$/;
const EMBEDS = /!\[\[[^[\]]+\.\w+(?:\|[^[\]]*)?\]\]/g;
const NAMED_PLACE = /<a (?:id|name)="([^"]*)"/g;

/** The same for a heading and for the anchor that any site generator makes of it. */
export function anchorKey(text: string): string {
  return foldText(text).replace(/[^\p{L}\p{N}]/gu, "");
}

/** Keeps the signs that tell "C++" from "C". Its "#" sets it apart from every `anchorKey`. */
export function headingKey(title: string): string {
  return `#${title.toLowerCase()}`;
}

export function asTitle(text: string): string {
  const line = text.replace(/[\s\p{Cc}\p{Cs}]+/gu, " ").trim();
  return firstCharacters(line.normalize("NFC"), LIMITS.titleCharacters).trim() || "Untitled";
}

function wordStarts(text: string): string[] {
  return (foldText(text).match(/\p{L}{3,}/gu) ?? []).map((word) => word.slice(0, 5));
}

/** The heading that names the document. "## Tasks" at the top of 2026-03-01.md does not. */
function titleHeading(markdown: string, name: string): string | null {
  const heading = findFirstHeading(markdown);
  if (!heading || heading.before.replace(NOT_PROSE, "").trim() !== "") return null;
  const { title, level, reach } = heading;
  if (level === 1 && reach === 1) return title;
  // A chapter may close with a summary on the level of its title.
  const echoesName = wordStarts(title).some((word) => wordStarts(name).includes(word));
  return echoesName && reach >= 0.8 ? title : null;
}

/** A title is plain text, so a picture in its heading moves to the body. */
function moveEmbeds(section: DocumentSection): void {
  const embeds = section.title.match(EMBEDS)?.join(" ");
  if (!embeds) return;
  section.title = asTitle(section.title.replace(EMBEDS, " "));
  if (!section.body.includes(embeds)) section.body = `${embeds}\n\n${section.body}`.trimEnd();
}

/** Also takes anchors that were written into headings out of their titles. */
function collectAnchors(sections: DocumentSection[]): Map<string, number> {
  const anchors = new Map<string, number>();
  const repeats = new Map<string, number>();
  sections.forEach((section, index) => {
    const own = OWN_ANCHOR.exec(section.title);
    if (own) {
      anchors.set(anchorKey(own[1] ?? ""), index);
      section.title = asTitle(section.title.replace(OWN_ANCHOR, " "));
    }
    const key = anchorKey(section.title);
    const repeat = repeats.get(key) ?? 0;
    repeats.set(key, repeat + 1);
    const numbered = repeat === 0 ? key : `${key}${repeat}`;
    if (!anchors.has(numbered)) anchors.set(numbered, index);
    if (!anchors.has(headingKey(section.title))) anchors.set(headingKey(section.title), index);
  });
  sections.forEach(({ body }, index) => {
    for (const [, name = ""] of body.matchAll(NAMED_PLACE)) {
      if (!anchors.has(anchorKey(name))) anchors.set(anchorKey(name), index);
    }
  });
  return anchors;
}

export function withoutExtension(path: string): string {
  return path.replace(MARKDOWN_EXTENSION, "");
}

/** The folder that a file describes, if its name says so: README, index, or the folder's own name. */
function folderOfPage(place: string): string | null {
  const { dir, base } = posix.parse(place);
  return dir !== "" && (FOLDER_PAGE.test(base) || base === posix.basename(dir)) ? dir : null;
}

/** `claimFolder` says whether the file at a place may become a folder's page, and then makes it so. */
export function readDocument(
  { path, text }: SourceFile,
  isVault: boolean,
  claimFolder: (folder: string, place: string) => boolean,
): Document {
  const { title, rest, body, ...fields } = readFrontMatter(text);
  if (fields.exported) {
    const exact = titleSchema.safeParse(title).data ?? asTitle(title ?? "");
    const sections = [{ title: exact, body: rest + body, parent: null }];
    return { ...fields, path, place: withoutExtension(path), sections, anchors: new Map() };
  }
  const own = withoutExtension(path);
  const folder = folderOfPage(own);
  const place = folder !== null && claimFolder(folder, own) ? folder : own;
  const name = posix.basename(place);
  const shown = isVault ? convertVaultComments(body) : body;
  const markdown = `${rest}${shown.replace(/^\n+/, "").trimEnd()}\n`.normalize("NFC");
  const heading = title === null && !isVault ? titleHeading(markdown, name) : null;
  const sections = splitDocument(heading ?? asTitle(title ?? name), markdown);
  sections.forEach(moveEmbeds);
  return { ...fields, path, place, sections, anchors: collectAnchors(sections) };
}
