import { isShortId, isUuid } from "@aiwiki/protocol/addresses";
import { WikiError } from "@aiwiki/protocol/errors";
import { LIMITS } from "@aiwiki/protocol/limits";
import { replaceLinksIn, retargetNodeLink } from "@aiwiki/protocol/markdown/node-links";
import { byteLength, fitsInBytes } from "@aiwiki/protocol/text";
import { possibleTargets } from "../../links/link-targets";
import { addressedIn, findLinksJob, storedTargets } from "../../links/stored-links";
import type { WorkingTree } from "./working-tree";

export interface StoredBody {
  body_md: string;
  /** The targets of its links, known or not. After an edit, only those that the edit wrote. */
  targets: string[];
  /** The targets that are uuids, which the links table keeps. Left out where the whole was not parsed. */
  links?: string[];
}

const USUAL_ADVICE = "Put the new text in a node of its own.";

function tooLong(bytes: string, advice: string): WikiError {
  return new WikiError(
    "limit_exceeded",
    `The body would be ${bytes} bytes, and the limit is ${LIMITS.bodyBytes}. ${advice}`,
  );
}

export function requireBodyFits(body: string, advice = USUAL_ADVICE): void {
  if (!fitsInBytes(body, LIMITS.bodyBytes)) throw tooLong(String(byteLength(body)), advice);
}

/** For a body that is yet to be put together, and may be vast. */
export function requireLengthFits(length: number): void {
  if (length > 2 * LIMITS.bodyBytes) throw tooLong(`at least ${length}`, USUAL_ADVICE);
}

/** The uuid for an @ref or a known short id, which must have been loaded; any other target as it is. */
export function fullTarget(tree: WorkingTree, target: string): string {
  return (
    tree.refs.get(target) ?? (isShortId(target) ? (tree.presenceOf(target)?.id ?? target) : target)
  );
}

/** A body as it is stored: in its links, @refs and known short ids are written out in full. */
export async function toStoredBody(tree: WorkingTree, markdown: string): Promise<StoredBody> {
  requireBodyFits(markdown);
  const found = await findLinksJob(markdown);
  await tree.load([], found.map(({ target }) => target).filter(isShortId));
  const targets = new Set<string>();
  const body_md = replaceLinksIn(markdown, found, (link, source) => {
    const target = fullTarget(tree, link.target);
    targets.add(target);
    return target === link.target ? source : retargetNodeLink(source, target);
  });
  requireBodyFits(body_md);
  const addressed = await addressedIn(body_md);
  await tree.load([], addressed);
  // An address that this wiki doesn't know may be right for another.
  const ours = addressed.filter((id) => tree.presenceOf(id));
  return { body_md, targets: [...targets, ...ours], links: storedTargets([...targets]) };
}

/**
 * As `toStoredBody`, for a body that replaces `before`. It is parsed only if it may hold a link that
 * is new or not written out, so a series of edits to a long body needn't parse it each time.
 */
export async function toEditedBody(
  tree: WorkingTree,
  before: string,
  markdown: string,
): Promise<StoredBody> {
  if (markdown === before) return { body_md: before, targets: [] };
  const older = new Set(possibleTargets([before]));
  const isSettled = (target: string): boolean => isUuid(target) && older.has(target);
  if (possibleTargets([markdown]).every(isSettled)) {
    requireBodyFits(markdown);
    return { body_md: markdown, targets: [] };
  }
  const stored = await toStoredBody(tree, markdown);
  return { ...stored, targets: stored.targets.filter((target) => !older.has(target)) };
}
