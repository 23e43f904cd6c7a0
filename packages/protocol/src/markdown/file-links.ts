import type { AddressLink } from "./address-links";
import type { NodeLink } from "./node-links";
import { markdownParser } from "./parser";

// How a node link is written in an exported file, and read back to the same bytes. A link whose text
// is its target's title has no label, unless its path starts with one of these.
const LABELLED = "./";
const LABELLED_WITH_ESCAPED_PIPES = "././";

/** Stands for a "!" before a link, which would make an image of it. */
export const EXCLAMATION_MARK = "&#33;";

function escapeText(text: string): string {
  // A backslash does not stop a backtick from closing a code span.
  return text.replace(/[\\*_[\]<|~]|&(?=#?\w+;)/g, "\\$&").replaceAll("`", "&#96;");
}

function percentEncoded(character: string): string {
  return `%${character.charCodeAt(0).toString(16).toUpperCase()}`;
}

function encodePath(path: string): string {
  return path.replace(/[ ()&]/g, percentEncoded);
}

/** The address of one of the wiki's files, which must hold in a link and in a tag's attribute alike. */
export function writeAttachmentPath(path: string): string {
  return path.replace(/[^\w./\P{ASCII}-]/gu, percentEncoded);
}

/** What takes the place of `<attachment:id>`, since only a whole URL may stand in angle brackets. */
export function writeAttachmentLink(name: string, path: string): string {
  return `[${escapeText(name)}](${writeAttachmentPath(path)})`;
}

/** The markdown link that stands for a node link, given its target's title and relative path. */
export function writeFileLink(link: NodeLink, source: string, title: string, path: string): string {
  if (!link.label?.trim()) return `[${escapeText(title)}](${encodePath(path)})`;
  const labelled = link.label === title ? LABELLED : "";
  const prefix = source.includes("\\|") ? LABELLED_WITH_ESCAPED_PIPES : labelled;
  return `[${escapeText(link.label.replaceAll("\\|", "|"))}](${prefix}${encodePath(path)})`;
}

/** What takes the place of a node's address. */
export function writeFileAddress(
  { isBare }: AddressLink,
  source: string,
  title: string,
  path: string,
): string {
  const destination = encodePath(path) + (/#[^>]+/.exec(source)?.[0] ?? "");
  return isBare ? `[${escapeText(title)}](${destination})` : destination;
}

/** What follows the id in the node link that a file link stands for, or null if we did not write it. */
export function readFileLink(text: string, destination: string, title: string): string | null {
  const label = markdownParser.utils.unescapeAll(text);
  if (escapeText(label) !== text) return null;
  if (destination.startsWith(LABELLED_WITH_ESCAPED_PIPES)) {
    return `|${label}`.replaceAll("|", "\\|");
  }
  return label.normalize("NFC") === title && !destination.startsWith(LABELLED) ? "" : `|${label}`;
}
