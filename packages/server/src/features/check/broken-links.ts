import { createHash } from "node:crypto";
import { shortId } from "@aiwiki/protocol/addresses";
import type { BrokenLink } from "@aiwiki/protocol/check";
import type { NodeLabel } from "@aiwiki/protocol/nodes";
import { looseKey } from "./digest";
import { type Flaw, groupBy, type Survey } from "./survey";
import { titleNamedBy } from "./text-links";

/** A link that once worked comes before one that never did. */
const WEIGHTS: Record<BrokenLink["reason"], number> = {
  deleted: 3,
  unknown: 2,
  title: 1,
  file: 0,
  attachment: 0,
};

/** One flaw for each node and target. The key keeps those with one target together. */
export function brokenLinks(
  survey: Survey,
  isWanted: (reason: BrokenLink["reason"]) => boolean,
): Flaw[] {
  const { nodes } = survey;
  const links = survey.links.filter(({ reason }) => isWanted(reason));
  const sourceIds = new Set(links.map(({ source_id }) => source_id));
  const sources = new Map(
    nodes.filter(({ id }) => sourceIds.has(id)).map((node) => [node.id, node]),
  );
  const keyOf = (target: string): string => looseKey(titleNamedBy(target));
  const wanted = new Set(
    links.filter(({ reason }) => reason === "title").map(({ target }) => keyOf(target)),
  );
  const byTitle = groupBy(
    nodes.filter(({ titleKey }) => wanted.has(titleKey)),
    ({ titleKey }) => titleKey,
  );
  function meantBy(target: string): NodeLabel | null {
    const [only, other] = byTitle.get(keyOf(target)) ?? [];
    return only && !other ? { id: only.id, title: only.title } : null;
  }
  return links.flatMap(({ source_id, reason, target, node }) => {
    const source = sources.get(source_id);
    if (!source) return [];
    return {
      nodes: [source],
      link: { reason, target, node: reason === "title" ? meantBy(target) : node },
      weight: WEIGHTS[reason],
      key: createHash("sha256").update(target).digest("hex").slice(0, 8) + shortId(source_id),
    };
  });
}
