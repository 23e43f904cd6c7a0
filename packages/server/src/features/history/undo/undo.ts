import { WikiError } from "@aiwiki/protocol/errors";
import type { UndoRequest, UndoResult } from "@aiwiki/protocol/history";
import { wikiNotFound } from "../../access/authenticate";
import { type Access, requirePermission } from "../../access/permissions";
import type { Database } from "../../../database/connect";
import type { LockedWiki } from "../../transactions/wiki-lock";
import { writeOnce } from "../../tree/write/write-once";
import { createBreather } from "../../../support/breather";
import { carryOut } from "./carry-out";
import { decide } from "./decide";
import { readFacts } from "./read-facts";
import { changesNode, gistOf, partlyOf, reasonOf, type Verdict } from "./verdict";

function effectOf({ node, deletedWith }: Verdict): UndoResult["undone"][number]["effect"] {
  if (deletedWith !== null) return "deleted";
  return node.deleted_with === null ? "reverted" : "revived";
}

async function report(
  verdicts: readonly Verdict[],
): Promise<Pick<UndoResult, "undone" | "skipped">> {
  const breathe = createBreather();
  const lists: Pick<UndoResult, "undone" | "skipped"> = { undone: [], skipped: [] };
  for (const verdict of verdicts) {
    const { id, title } = verdict.node;
    const node = { id, title, conflict_version: verdict.merge?.conflicts[0] };
    if (changesNode(verdict))
      lists.undone.push({ ...node, effect: effectOf(verdict), partly: partlyOf(verdict) });
    else lists.skipped.push({ ...node, reason: reasonOf(verdict) ?? "already_undone" });
    await breathe();
  }
  return lists;
}

async function isSamePlan(one: readonly Verdict[], other: readonly Verdict[]): Promise<boolean> {
  const breathe = createBreather();
  for (const [index, verdict] of one.entries()) {
    if (!other[index] || gistOf(verdict) !== gistOf(other[index])) return false;
    await breathe();
  }
  return one.length === other.length;
}

/** The plan and its revision come from one snapshot, so that the revision stands for the plan. */
async function preview(db: Database, wikiId: string, request: UndoRequest): Promise<UndoResult> {
  const facts = await db
    .transaction()
    .setIsolationLevel("repeatable read")
    .execute(async (trx) => {
      const wiki = await trx
        .selectFrom("wikis")
        .select(["revision", "root_node_id"])
        .where("id", "=", wikiId)
        .executeTakeFirstOrThrow(wikiNotFound);
      return readFacts({ db: trx, wikiId, rootId: wiki.root_node_id }, request, wiki.revision);
    });
  const plan = await decide(db, wikiId, facts, "now");
  return { change_id: null, revision: facts.previewed, ...(await report(plan)) };
}

/** The plan for now. With a preview's revision, it must be the one that history gives for then. */
async function planAsPreviewed(wiki: LockedWiki, request: UndoRequest): Promise<Verdict[]> {
  const previewed = request.revision ?? wiki.revision - 1;
  const { db, wikiId } = wiki;
  const facts = await readFacts(wiki, request, previewed);
  const plan = await decide(db, wikiId, facts, "now");
  const isAsPreviewed =
    facts.nextSteps.json.length === 0 ||
    (await isSamePlan(plan, await decide(db, wikiId, facts, "as previewed")));
  if (isAsPreviewed && previewed < wiki.revision) return plan;
  throw new WikiError(
    "preview_outdated",
    "This undo would no longer do what its preview showed. Nothing was undone; preview it again.",
  );
}

/** As one new change, takes back whatever of these changes still stands on top of a node. */
export async function undoChanges(
  db: Database,
  access: Access,
  request: UndoRequest,
): Promise<UndoResult> {
  requirePermission(access, "restore");
  if (request.dry_run) return preview(db, access.wiki.id, request);
  return writeOnce(db, access, "restore", request, async (wiki) => {
    const plan = await planAsPreviewed(wiki, request);
    const change_id = await carryOut(wiki, plan.filter(changesNode));
    return { change_id, revision: wiki.revision, ...(await report(plan)) };
  });
}
