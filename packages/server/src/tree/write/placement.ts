import { WikiError } from "@aiwiki/protocol/errors";
import { LIMITS } from "@aiwiki/protocol/limits";
import { sql } from "kysely";
import { rowsOf } from "../../database/connect";
import { nameOf, tooDeep } from "../refusals";
import type { Draft, DraftNode } from "./draft";
import type { Step } from "./step";

/** Twenty nodes fit between two neighbours, in the worst order, before later siblings are shifted. */
export const POSITION_GAP = 2 ** 20;

/** Where among siblings: next to one of them, or at an end. */
export type Slot = { side: "after" | "before"; siblingId: string } | "first" | "last";

export async function readSlot(
  draft: Draft,
  parent: DraftNode,
  { after_id, before_id }: { after_id?: string | undefined; before_id?: string | undefined },
): Promise<Slot> {
  const given = after_id ?? before_id;
  if (given === undefined) return "last";
  const sibling = await draft.node(given);
  const side = after_id === undefined ? "before" : "after";
  if (sibling.parent_id === parent.id) return { side, siblingId: sibling.id };
  throw new WikiError(
    "not_a_sibling",
    `${nameOf(sibling)} is not a child of ${nameOf(parent)}. Give its own parent as parent_id, or leave ${side}_id out to go last.`,
    { field: `${side}_id` },
  );
}

/** A position for the slot that no child of `parent` has, deleted ones included. */
export async function freePosition(draft: Draft, parent: DraftNode, slot: Slot): Promise<number> {
  if (slot === "last") return (parent.last_position += POSITION_GAP);
  await draft.log.flush();
  const { db } = draft.wiki;
  const anchor =
    slot === "first"
      ? sql`select min(position) from nodes where parent_id = ${parent.id}`
      : sql`select position from nodes where id = ${slot.siblingId}`;
  const [around] = await rowsOf(
    db,
    sql<{ at: number; below: number | null; above: number | null }>`
    select at,
      (select max(position) from nodes where parent_id = ${parent.id} and position < at) as below,
      (select min(position) from nodes where parent_id = ${parent.id} and position > at) as above
    from (select coalesce((${anchor}), 0) as at) anchor`,
  );
  const { at = 0, below = null, above = null } = around ?? {};
  const [low, high] = slot !== "first" && slot.side === "after" ? [at, above] : [below, at];
  if (high === null) return (parent.last_position += POSITION_GAP);
  if (low === null) return high - POSITION_GAP;
  if (high - low > 1) return low + Math.floor((high - low) / 2);
  await sql`update nodes set position = position + ${POSITION_GAP} where parent_id = ${parent.id} and position >= ${high}`.execute(
    db,
  );
  parent.last_position += POSITION_GAP;
  return low + POSITION_GAP / 2;
}

/** Levels below a node. Deleted nodes count, so that bringing one back never passes the limit. */
export const SUBTREE_HEIGHT = sql.raw(`(with recursive below as (
    select n.id, 0 as height
    union all
    select child.id, below.height + 1 from below, lateral (select id from nodes where parent_id = below.id offset 0) child)
  select max(height) from below)`);

interface Surroundings {
  followed: string | null;
  live_before: string | null;
  live_after: string | null;
  height: number;
}

function isAlreadyIn(
  slot: Slot,
  node: DraftNode,
  { live_before, live_after }: Surroundings,
): boolean {
  if (slot === "first") return live_before === null;
  if (slot === "last") return live_after === null;
  return [node.id, slot.side === "after" ? live_before : live_after].includes(slot.siblingId);
}

/** The new place of a node, or undefined where it stands there already. The caller rules out cycles. */
export async function placeUnder(
  draft: Draft,
  node: DraftNode,
  parent: DraftNode,
  slot: Slot,
): Promise<Step["place"]> {
  await draft.log.flush();
  const depth = parent.ancestor_ids.length + 1;
  const [around] = await rowsOf(
    draft.wiki.db,
    sql<Surroundings>`
    select
      (select id from nodes where parent_id = n.parent_id and position < n.position order by position desc limit 1) as followed,
      (select id from nodes where parent_id = n.parent_id and position < n.position and deleted_at is null
        order by position desc limit 1) as live_before,
      (select id from nodes where parent_id = n.parent_id and position > n.position and deleted_at is null
        order by position limit 1) as live_after,
      case when ${depth > node.ancestor_ids.length} then ${SUBTREE_HEIGHT} else 0 end as height
    from nodes n where id = ${node.id}`,
  );
  if (!around || (node.parent_id === parent.id && isAlreadyIn(slot, node, around)))
    return undefined;
  if (depth + around.height > LIMITS.treeDepth) throw tooDeep();
  return {
    parent_id: parent.id,
    position: await freePosition(draft, parent, slot),
    followed: around.followed,
  };
}

export function isWithin(node: DraftNode, top: DraftNode): boolean {
  return node.id === top.id || node.ancestor_ids.includes(top.id);
}
