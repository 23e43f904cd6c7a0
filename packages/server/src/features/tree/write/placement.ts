import { WikiError } from "@aiwiki/protocol/errors";
import { LIMITS } from "@aiwiki/protocol/limits";
import { type RawBuilder, sql } from "kysely";
import { rowsOf } from "../../../database/connect";
import { childrenOf } from "../../../database/node-fragments";
import { nameOf, tooDeep } from "../refusals";
import type { WorkingTree, WorkingNode } from "./working-tree";
import { freePosition, type Slot } from "./positions";
import type { Step } from "./step";

export async function readSlot(
  tree: WorkingTree,
  parent: WorkingNode,
  { after_id, before_id }: { after_id?: string | undefined; before_id?: string | undefined },
): Promise<Slot> {
  const given = after_id ?? before_id;
  if (given === undefined) return "last";
  const sibling = await tree.node(given);
  const side = after_id === undefined ? "before" : "after";
  if (sibling.parent_id === parent.id) return { side, sibling };
  throw new WikiError(
    "not_a_sibling",
    `${nameOf(sibling)} is not a child of ${nameOf(parent)}. Give its own parent as parent_id, or leave ${side}_id out to go last.`,
    { field: `${side}_id` },
  );
}

/** Levels below the node `n`. Deleted nodes count, so that bringing one back never passes the limit. */
export function subtreeHeight(wikiId: string): RawBuilder<number> {
  return sql`(with recursive below as (
      select n.id, 0 as height
      union all
      select child.id, below.height + 1 from below, ${childrenOf(wikiId, "below.id")} child)
    select max(height) from below)`;
}

interface Surroundings {
  followed: string | null;
  live_before: string | null;
  live_after: string | null;
  height: number;
}

function isAlreadyIn(
  slot: Slot,
  node: WorkingNode,
  { live_before, live_after }: Surroundings,
): boolean {
  if (slot === "first") return live_before === null;
  if (slot === "last") return live_after === null;
  return [node.id, slot.side === "after" ? live_before : live_after].includes(slot.sibling.id);
}

/** The new place of a node, or undefined where it stands there already. The caller rules out cycles. */
export async function placeUnder(
  tree: WorkingTree,
  node: WorkingNode,
  parent: WorkingNode,
  slot: Slot,
): Promise<Step["place"]> {
  await tree.log.flush();
  const depth = parent.ancestor_ids.length + 1;
  const { db, wikiId } = tree.wiki;
  const siblings = sql`select id from nodes where wiki_id = ${wikiId} and parent_id = n.parent_id`;
  const [around] = await rowsOf(
    db,
    sql<Surroundings>`
    select
      (${siblings} and position < n.position order by position desc limit 1) as followed,
      (${siblings} and position < n.position and deleted_at is null
        order by position desc limit 1) as live_before,
      (${siblings} and position > n.position and deleted_at is null
        order by position limit 1) as live_after,
      case when ${depth > node.ancestor_ids.length} then ${subtreeHeight(wikiId)} else 0 end as height
    from nodes n where wiki_id = ${wikiId} and id = ${node.id}`,
  );
  if (!around || (node.parent_id === parent.id && isAlreadyIn(slot, node, around)))
    return undefined;
  if (depth + around.height > LIMITS.treeDepth) throw tooDeep();
  return {
    parent_id: parent.id,
    position: await freePosition(tree, parent, slot),
    followed: around.followed,
  };
}

export function isWithin(node: WorkingNode, top: WorkingNode): boolean {
  return node.id === top.id || node.ancestor_ids.includes(top.id);
}
