import { LIMITS } from "@aiwiki/protocol/limits";
import { sql } from "kysely";
import { rowsOf } from "../../../database/connect";
import { ancestorIds, childrenOf, inWiki, nodeAt } from "../../../database/node-fragments";
import { tooDeep } from "../../tree/refusals";
import { subtreeHeight } from "../../tree/write/placement";
import type { Step } from "../../tree/write/step";
import type { LockedWiki } from "../../transactions/wiki-lock";
import { StepLog } from "../../tree/write/step-log";
import { type StepFromStore, withStoredText } from "../../tree/write/stored-text";
import { mergeBack } from "./merge-back";
import { restorePlaces } from "./restore-places";
import { fatesOf, type Verdict } from "./verdict";

/** Whether the node only returns to an earlier version. */
function isPlainReturn({ steps, version, merge }: Verdict): boolean {
  return !merge?.changesText && steps[0]?.version === version;
}

/** The version whose title and text it gets, or null where it keeps its own. */
function textSource({ steps, version }: Verdict): number | null {
  // An undo's delete may also have put back older text.
  const changesText = steps.some(
    ({ op, reverts_to }) => reverts_to !== null || (op !== "move" && op !== "delete"),
  );
  // A node that was only added keeps its latest text, for whoever restores it.
  return changesText && steps[0]?.op !== "create" ? version : null;
}

function returningStep(verdict: Verdict, place: Step["place"]): StepFromStore {
  const { node, version, deletedWith } = verdict;
  const op = deletedWith === null ? "restore" : "delete";
  const comesBack = node.deleted_with !== null && deletedWith === null;
  return {
    step: { id: node.id, op, place, deletedWith, revertsTo: version },
    textFrom: textSource(verdict) ?? (comesBack ? "current" : null),
  };
}

/** The same step for a node that keeps later edits. It is then at no version that it has had. */
async function mergingStep(
  { db, wikiId }: LockedWiki,
  verdict: Verdict,
  step: Step,
): Promise<Step> {
  const { text, present } = await mergeBack(db, wikiId, verdict);
  const bodyBefore = text.body_md === present.body_md ? undefined : present.body_md;
  const undoes = fatesOf(verdict).taken.map(({ version }) => version);
  return { ...step, text, bodyBefore, revertsTo: undefined, undoes };
}

/** Skipped nodes can leave a returning subtree lower than it ever stood. */
async function requireDepthFits({ db, wikiId }: LockedWiki, movedIds: string[]): Promise<void> {
  const [tooLow] = await rowsOf(
    db,
    sql`
    select from unnest(${movedIds}::uuid[]) as moved (id), ${nodeAt(wikiId, "moved.id")} n
    where json_array_length(${ancestorIds(wikiId, "n.parent_id")}) + ${subtreeHeight(wikiId)} > ${LIMITS.treeDepth} limit 1`,
  );
  if (tooLow) throw tooDeep();
}

/** A skipped node that stays deleted while its parent returns becomes the top of its own subtree. */
async function regroupLeftBehind(
  { db, wikiId }: LockedWiki,
  reversals: readonly Verdict[],
): Promise<void> {
  const groups = new Set(reversals.flatMap(({ node }) => node.deleted_with ?? []));
  if (groups.size === 0) return;
  await sql`
    with recursive left_behind as (
      select n.id, n.id as top_id, n.deleted_with, n.ctid as place
      from unnest(${[...groups]}::uuid[]) as returned (id), lateral (
        select ctid, * from nodes where wiki_id = ${wikiId} and deleted_with = returned.id offset 0) n
      where n.deleted_with <> n.id
        and n.deleted_with is distinct from (select deleted_with from ${nodeAt(wikiId, "n.parent_id")} parent)
      union all
      select child.id, above.top_id, above.deleted_with,
        (select ctid from nodes where wiki_id = ${wikiId} and id = child.id)
      from left_behind above, ${childrenOf(wikiId, "above.id")} child
      where child.deleted_with = above.deleted_with)
    update nodes set deleted_with = top_id from left_behind
    where ${inWiki(wikiId)} and nodes.ctid = left_behind.place`.execute(db);
}

/** Writes the reversals as one change. Gives its id, or null if there are none. */
export async function carryOut(
  wiki: LockedWiki,
  reversals: readonly Verdict[],
): Promise<string | null> {
  const places = await restorePlaces(wiki, reversals);
  const byId = new Map(reversals.map((reversal) => [reversal.node.id, reversal]));
  const staying = [...byId.keys()].filter((id) => !places.has(id));
  const steps = [...staying, ...places.keys()].flatMap((id) => {
    const reversal = byId.get(id);
    return reversal ? [returningStep(reversal, places.get(id))] : [];
  });
  const log = new StepLog(wiki);
  for await (const step of withStoredText(wiki, steps)) {
    const verdict = byId.get(step.id);
    await log.add(
      !verdict || isPlainReturn(verdict) ? step : await mergingStep(wiki, verdict, step),
    );
  }
  const changeId = await log.finish({ isUndo: true });
  await regroupLeftBehind(wiki, reversals);
  if (places.size > 0) await requireDepthFits(wiki, [...places.keys()]);
  return changeId;
}
