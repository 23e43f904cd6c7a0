import type { UndoRequest, UndoResult } from "@aiwiki/protocol/history";
import { LIMITS } from "@aiwiki/protocol/limits";
import { sql } from "kysely";
import { type Access, requirePermission } from "../../access/permissions";
import { type Database, rowsOf } from "../../database/connect";
import { ancestorIds } from "../../tree/fragments";
import { tooDeep } from "../../tree/refusals";
import { SUBTREE_HEIGHT } from "../../tree/write/placement";
import type { LockedWiki, Step } from "../../tree/write/step";
import { StepLog } from "../../tree/write/step-log";
import { type StepFromStore, withStoredText } from "../../tree/write/stored-text";
import { writeOnce } from "../../tree/write/write-once";
import { type Reversal, UndoPlan } from "./plan";
import { readScene, readSiblings } from "./scene";
import { SiblingOrder } from "./sibling-order";

type Place = NonNullable<Step["place"]>;

/**
 * Plays the moves backwards to find each moved node's place, and shifts siblings where room is
 * short. The places come in reverse order of the present one: an undo of this undo plays them
 * backwards in turn, and so finds each node's former neighbour already in place.
 */
async function restorePlaces(db: Database, plan: UndoPlan): Promise<Map<string, Place>> {
  const moving = [...plan.reversals.values()].filter(
    ({ node, steps }) =>
      steps.some(({ moved }) => moved) || plan.parentAfter(node.id) !== node.parent_id,
  );
  if (moving.length === 0) return new Map();
  const moves = moving.flatMap(({ steps }) => steps.filter(({ moved }) => moved));
  const parentIds = [
    ...moving.flatMap(({ node }) => [node.parent_id, plan.parentAfter(node.id)]),
    ...moves.map(({ snapshot_parent_id }) => snapshot_parent_id),
  ];
  const siblings = await readSiblings(
    db,
    [...new Set(parentIds)].filter((id) => id !== null),
  );
  const order = new SiblingOrder(siblings);
  const followed = new Map(moving.map(({ node }) => [node.id, order.followed(node.id)]));

  for (const move of moves.sort((a, b) => b.revision - a.revision || b.step - a.step)) {
    order.place(move.node_id, move.snapshot_parent_id ?? "", move.snapshot_after_id);
  }
  for (const { node, oldParentId } of moving) {
    const parentId = plan.parentAfter(node.id);
    if (parentId !== null && parentId !== oldParentId) order.place(node.id, parentId, undefined);
  }

  const positions = order.positions();
  const shifted = [...positions].filter(([id]) => !followed.has(id));
  await sql`
    update nodes set position = shifted.position
    from unnest(${shifted.map(([id]) => id)}::uuid[], ${shifted.map(([, position]) => position)}::bigint[]) as shifted (id, position)
    where nodes.id = shifted.id`.execute(db);
  return new Map(
    siblings
      .toReversed()
      .filter(({ id }) => followed.has(id))
      .map(({ id, position }) => [
        id,
        {
          parent_id: plan.parentAfter(id),
          position: positions.get(id) ?? position,
          followed: followed.get(id) ?? null,
        },
      ]),
  );
}

function toStep(
  plan: UndoPlan,
  { node, steps, first }: Reversal,
  place: Place | undefined,
): StepFromStore {
  const deletedWith = plan.deletedWithAfter(node.id);
  const step: Step = {
    id: node.id,
    op: deletedWith === null ? "restore" : "delete",
    place,
    deletedWith,
    revertsTo: first.version,
  };
  // An undo's delete may also have put back older text.
  const textChanged = steps.some(
    ({ op, reverts_to }) => reverts_to !== null || (op !== "move" && op !== "delete"),
  );
  // A node that was only added keeps its latest text, for whoever restores it.
  if (textChanged && first.op !== "create") return { step, textFrom: first.version };
  return { step, textFrom: node.deleted_with !== null && deletedWith === null ? "current" : null };
}

/** Skipped nodes can leave a returning subtree lower than it ever stood. */
async function requireDepthFits(db: Database, movedIds: readonly string[]): Promise<void> {
  const [tooLow] = await rowsOf(
    db,
    sql`
    select from nodes n where id = any(${movedIds}::uuid[])
      and json_array_length(${ancestorIds("n.parent_id")}) + ${SUBTREE_HEIGHT} > ${LIMITS.treeDepth} limit 1`,
  );
  if (tooLow) throw tooDeep();
}

/** A skipped node that stays deleted while its parent returns becomes the top of its own subtree. */
async function regroupLeftBehind(db: Database, plan: UndoPlan): Promise<void> {
  const groups = new Set(
    [...plan.reversals.values()].flatMap(({ node }) => node.deleted_with ?? []),
  );
  if (groups.size === 0) return;
  await sql`
    with recursive left_behind as (
      select id, id as top_id, deleted_with from nodes n
      where deleted_with = any(${[...groups]}::uuid[]) and deleted_with <> id
        and deleted_with is distinct from (select deleted_with from nodes where id = n.parent_id)
      union all
      select child.id, above.top_id, above.deleted_with from left_behind above, lateral (
        select id from nodes where parent_id = above.id and deleted_with = above.deleted_with offset 0) child)
    update nodes set deleted_with = top_id from left_behind where nodes.id = left_behind.id`.execute(
    db,
  );
}

async function carryOut(wiki: LockedWiki, plan: UndoPlan): Promise<string | null> {
  const places = await restorePlaces(wiki.db, plan);
  const staying = [...plan.reversals.keys()].filter((id) => !places.has(id));
  const steps = [...staying, ...places.keys()].flatMap((id) => {
    const reversal = plan.reversals.get(id);
    return reversal ? [toStep(plan, reversal, places.get(id))] : [];
  });
  const log = new StepLog(wiki);
  for await (const step of withStoredText(wiki.db, steps)) await log.add(step);
  const changeId = await log.finish(undefined, true);
  await regroupLeftBehind(wiki.db, plan);
  if (places.size > 0) await requireDepthFits(wiki.db, [...places.keys()]);
  return changeId;
}

function report(plan: UndoPlan): Pick<UndoResult, "undone" | "skipped"> {
  return {
    undone: [...plan.reversals.values()].map(({ node: { id, title, deleted_with } }) => {
      if (plan.deletedWithAfter(id) !== null) return { id, title, effect: "deleted" };
      return { id, title, effect: deleted_with === null ? "reverted" : "revived" };
    }),
    skipped: plan.skipped.map(({ node: { id, title }, reason }) => ({ id, title, reason })),
  };
}

/** As one new change, returns the nodes that these changes touched to their state before them. */
export async function undoChanges(
  db: Database,
  access: Access,
  request: UndoRequest,
): Promise<UndoResult> {
  requirePermission(access, "restore");
  const { id: wikiId, root_node_id: rootId, revision } = access.wiki;
  if (request.dry_run) {
    const scene = await db
      .transaction()
      .setIsolationLevel("repeatable read")
      .execute((trx) => readScene(trx, wikiId, rootId, request));
    return { change_id: null, revision, ...report(new UndoPlan(scene)) };
  }
  return writeOnce(db, access, request, async (wiki) => {
    const plan = new UndoPlan(await readScene(wiki.db, wikiId, rootId, request));
    return { change_id: await carryOut(wiki, plan), revision: wiki.revision, ...report(plan) };
  });
}
