import { markdownParser } from "./parser";

/** An `attachment:<id>` that is drawn or linked, with its place in the source. */
export interface Attachment {
  id: string;
  start: number;
  end: number;
}

const ATTACHMENTS = /attachment:([\w-]{1,64})/g;
const ATTACHMENT = new RegExp(`^${ATTACHMENTS.source}$`);

/** The id of the wiki's file that an address names. */
export function fileAt(address: string): string | null {
  return ATTACHMENT.exec(address)?.[1] ?? null;
}

/** The id of everything that looks like one, in code and comments too. */
export function possibleAttachments(markdown: string): string[] {
  return Array.from(markdown.matchAll(ATTACHMENTS), ([, id = ""]) => id);
}

export function findAttachments(markdown: string): Attachment[] {
  // Inline tokens carry no offsets, so each candidate's number takes the place of its id.
  const candidates: Attachment[] = [];
  const numbered = markdown.replace(ATTACHMENTS, (address: string, id: string, start: number) => {
    candidates.push({ id, start, end: start + address.length });
    return `attachment:${candidates.length - 1}`;
  });
  if (candidates.length === 0) return [];
  const used = new Set<string | null>();
  for (const token of markdownParser.parse(numbered, {}).flatMap((block) => block.children ?? [])) {
    if (token.type === "image") used.add(fileAt(String(token.attrGet("src"))));
    if (token.type === "link_open") used.add(fileAt(String(token.attrGet("href"))));
  }
  return candidates.filter((_, number) => used.has(String(number)));
}
