import { WikiError } from "@aiwiki/protocol/errors";
import type { UndoRequest, UndoResult } from "@aiwiki/protocol/history";
import { wikiNotFound } from "../../access/authenticate";
import { type Access, requirePermission } from "../../access/permissions";
import type { Database } from "../../../database/connect";
import type { LockedWiki } from "../../transactions/wiki-lock";
import { writeOnce } from "../../tree/write/write-once";
import { readBatches } from "../../../support/workers/batches";
import { carryOut } from "./carry-out";
import { type PackedPlan, planningJob } from "./planning-job";
import { readFacts } from "./read-facts";

async function report(plan: PackedPlan): Promise<Pick<UndoResult, "undone" | "skipped">> {
  return { undone: await readBatches(plan.undone), skipped: await readBatches(plan.skipped) };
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
  const plan = await planningJob(facts, true);
  return { change_id: null, revision: facts.previewed, ...(await report(plan)) };
}

/** The plan for now. With a preview's revision, it must be the one that history gives for then. */
async function planAsPreviewed(wiki: LockedWiki, request: UndoRequest): Promise<PackedPlan> {
  const previewed = request.revision ?? wiki.revision - 1;
  const plan = await planningJob(await readFacts(wiki, request, previewed), false);
  if (plan.isAsPreviewed && previewed < wiki.revision) return plan;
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
    const change_id = await carryOut(wiki, await readBatches(plan.reversals));
    return { change_id, revision: wiki.revision, ...(await report(plan)) };
  });
}
