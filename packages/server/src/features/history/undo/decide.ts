import type { Database } from "../../../database/connect";
import { createBreather } from "../../../support/breather";
import { readBatches } from "../../../support/workers/batches";
import type { PackedFacts, PastStep } from "./facts";
import { mergeBack } from "./merge-back";
import { type Moment, planningJob } from "./planning-job";
import { findTornChanges } from "./shared-text";
import { fatesOf, reasonOf, type Verdict } from "./verdict";

/** Plans the tree, tries the merges that the plan calls for, and plans again without any change that would be torn. */
export async function decide(
  db: Database,
  wikiId: string,
  facts: PackedFacts,
  moment: Moment,
): Promise<Verdict[]> {
  const obstacles = new Map<string, Verdict["obstacle"]>();
  const breathe = createBreather();
  let { chosen } = facts;
  for (;;) {
    const verdicts = await readBatches(await planningJob({ ...facts, chosen }, moment));
    for (const verdict of verdicts) {
      await breathe();
      verdict.obstacle = obstacles.get(verdict.node.id) ?? verdict.obstacle;
      if (!verdict.mayMerge) continue;
      // The text is merged again when it is written, so that a plan of any size holds none.
      const { changesText, conflicts, bodies } = await mergeBack(db, wikiId, verdict);
      verdict.merge = { changesText, conflicts, bodies };
    }
    const torn = new Set(await findTornChanges(db, wikiId, verdicts));
    if (!chosen.some((revision) => torn.has(revision))) return verdicts;
    chosen = chosen.filter((revision) => !torn.has(revision));
    const isTorn = ({ revision }: PastStep): boolean => torn.has(revision);
    for (const verdict of verdicts) {
      await breathe();
      if (![...verdict.buried, ...verdict.steps].some(isTorn)) continue;
      const ownReason = fatesOf(verdict).taken.some(isTorn) ? undefined : reasonOf(verdict);
      obstacles.set(verdict.node.id, ownReason ?? "shares_text");
    }
  }
}
