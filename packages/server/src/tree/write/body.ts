import { isShortId, isUuid } from "@aiwiki/protocol/addresses";
import { WikiError } from "@aiwiki/protocol/errors";
import { LIMITS } from "@aiwiki/protocol/limits";
import {
  findNodeLinks,
  replaceNodeLinks,
  retargetNodeLink,
} from "@aiwiki/protocol/markdown/node-links";
import { byteLength, fitsInBytes } from "@aiwiki/protocol/text";
import type { Draft } from "./draft";

export interface StoredBody {
  body_md: string;
  /** Every target that it links to, known or not. */
  targets: string[];
  /** The targets that are uuids, which the links table keeps. */
  links: string[];
}

export function requireBodyFits(body: string): void {
  if (fitsInBytes(body, LIMITS.bodyBytes)) return;
  throw new WikiError(
    "limit_exceeded",
    `The body would be ${byteLength(body)} bytes, and the limit is ${LIMITS.bodyBytes}. Put the new text in a node of its own.`,
  );
}

export function linkedUuids(targets: readonly string[]): string[] {
  return [...new Set(targets)].filter(isUuid);
}

/** The uuid for an @ref or a known short id, which must have been loaded; any other target as it is. */
export function fullTarget(draft: Draft, target: string): string {
  return (
    draft.refs.get(target) ?? (isShortId(target) ? (draft.glimpse(target)?.id ?? target) : target)
  );
}

/** A body as it is stored: in its links, @refs and known short ids are written out in full. */
export async function toStoredBody(draft: Draft, markdown: string): Promise<StoredBody> {
  requireBodyFits(markdown);
  const found = findNodeLinks(markdown);
  await draft.load([], found.map(({ target }) => target).filter(isShortId));
  const targets = new Set<string>();
  const body_md = replaceNodeLinks(markdown, found, (link, source) => {
    const target = fullTarget(draft, link.target);
    targets.add(target);
    return target === link.target ? source : retargetNodeLink(source, target);
  });
  requireBodyFits(body_md);
  return { body_md, targets: [...targets], links: linkedUuids([...targets]) };
}
