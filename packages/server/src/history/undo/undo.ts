import { WikiError } from "@aiwiki/protocol/errors";
import type { UndoRequest, UndoResult } from "@aiwiki/protocol/history";
import { wikiNotFound } from "../../access/authenticate";
import { type Access, requirePermission } from "../../access/permissions";
import type { Database } from "../../database/connect";
import type { LockedWiki } from "../../tree/write/step";
import { writeOnce } from "../../tree/write/write-once";
import { carryOut } from "./carry-out";
import { factsAt } from "./facts";
import { isSamePlan, planUndo, type UndoPlan } from "./plan";
import { readFacts, readNextSteps } from "./read-facts";

function report({ reversals, skipped }: UndoPlan): Pick<UndoResult, "undone" | "skipped"> {
  return {
    undone: reversals.map(({ node: { id, title, deleted_with }, deletedWith, partly }) => {
      if (deletedWith !== null) return { id, title, effect: "deleted", partly };
      return { id, title, effect: deleted_with === null ? "reverted" : "revived", partly };
    }),
    skipped: skipped.map(({ node: { id, title }, reason }) => ({ id, title, reason })),
  };
}

/** The plan and its revision come from one snapshot, so that the revision stands for the plan. */
async function preview(db: Database, wikiId: string, request: UndoRequest): Promise<UndoResult> {
  const { revision, facts } = await db
    .transaction()
    .setIsolationLevel("repeatable read")
    .execute(async (trx) => {
      const wiki = await trx
        .selectFrom("wikis")
        .select(["revision", "root_node_id"])
        .where("id", "=", wikiId)
        .executeTakeFirstOrThrow(wikiNotFound);
      const steady = { db: trx, wikiId, rootId: wiki.root_node_id };
      return { revision: wiki.revision, facts: await readFacts(steady, request) };
    });
  return { change_id: null, revision, ...report(planUndo(facts)) };
}

/** The plan for now. With a preview's revision, it must be the one that history gives for then. */
async function planAsPreviewed(wiki: LockedWiki, request: UndoRequest): Promise<UndoPlan> {
  const previewed = request.revision ?? wiki.revision - 1;
  const nextSteps = previewed < wiki.revision - 1 ? await readNextSteps(wiki, previewed) : [];
  const facts = await readFacts(wiki, request, nextSteps);
  const plan = planUndo(facts);
  const isAsPreviewed =
    nextSteps.length === 0
      ? previewed < wiki.revision
      : isSamePlan(plan, planUndo(factsAt(facts, previewed, nextSteps)));
  if (isAsPreviewed) return plan;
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
    const change_id = await carryOut(wiki, plan.reversals);
    return { change_id, revision: wiki.revision, ...report(plan) };
  });
}
