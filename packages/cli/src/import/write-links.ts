import { LIMITS } from "@aiwiki/protocol/limits";
import { replaceLinksIn } from "@aiwiki/protocol/markdown/node-links";
import { byteLength, fitsInBytes } from "@aiwiki/protocol/text";
import { isFile, type LinkTarget, type PlannedLink } from "./tree";

/** As long as its real id, for measuring a body before its links' targets exist. */
export function standInId(target: LinkTarget): string {
  return isFile(target) ? "f00000000000" : "00000000-0000-0000-0000-000000000000";
}

function writeLink({ target, label, before, after }: PlannedLink, id: string): string {
  return before + (isFile(target) ? `attachment:${id}` : `[[node:${id}${label}]]`) + after;
}

/** A body with the wiki's links in place of its own. One for which `idOf` has no id stays as it was. */
export function writeLinks(
  body: string,
  links: readonly PlannedLink[],
  idOf: (target: LinkTarget, index: number) => string | undefined,
): string {
  return replaceLinksIn(body, links, (link, source, index) => {
    const id = idOf(link.target, index);
    return id === undefined ? source : writeLink(link, id);
  });
}

export function linkBytes(link: PlannedLink): number {
  return byteLength(writeLink(link, standInId(link.target)));
}

export function fitsWithLinks(body: string, links: readonly PlannedLink[]): boolean {
  return fitsInBytes(writeLinks(body, links, standInId), LIMITS.bodyBytes);
}
