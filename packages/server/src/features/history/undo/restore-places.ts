import { sql } from "kysely";
import { rowsOf } from "../../../database/connect";
import { childrenOf } from "../../../database/node-fragments";
import { savePositions } from "../../tree/write/positions";
import type { Step } from "../../tree/write/step";
import type { LockedWiki } from "../../transactions/wiki-lock";
import type { Verdict } from "./verdict";
import { SiblingOrder, type SiblingRow } from "./sibling-order";

type Place = NonNullable<Step["place"]>;

/** All children, deleted ones included, of each of these parents, in order. */
function readSiblings({ db, wikiId }: LockedWiki, parentIds: string[]): Promise<SiblingRow[]> {
  return rowsOf(
    db,
    sql<SiblingRow>`
    select child.id, child.parent_id, child.position
    from unnest(${parentIds}::uuid[]) as parent (id), ${childrenOf(wikiId, "parent.id")} child
    order by child.parent_id, child.position`,
  );
}

/**
 * Plays the moves backwards to find each moved node's place, and shifts siblings where room is
 * short. The places come in reverse order of the present one: an undo of this undo plays them
 * backwards in turn, and so finds each node's former neighbour already in place.
 */
export async function restorePlaces(
  wiki: LockedWiki,
  reversals: readonly Verdict[],
): Promise<Map<string, Place>> {
  const moving = reversals.filter(
    ({ node, steps, parentId }) => steps.some(({ moved }) => moved) || parentId !== node.parent_id,
  );
  if (moving.length === 0) return new Map();
  const moves = moving.flatMap(({ steps }) => steps.filter(({ moved }) => moved));
  const parentIds = new Set([
    ...moving.flatMap(({ node, parentId }) => [node.parent_id, parentId]),
    ...moves.map(({ snapshot_parent_id }) => snapshot_parent_id),
  ]);
  const siblings = await readSiblings(
    wiki,
    [...parentIds].filter((id) => id !== null),
  );
  const order = new SiblingOrder(siblings);
  const planned = new Map(
    moving.map(({ node: { id }, parentId }) => [
      id,
      { parent_id: parentId, followed: order.followed(id) },
    ]),
  );

  for (const move of moves.sort((a, b) => b.revision - a.revision || b.step - a.step)) {
    order.place(move.node_id, move.snapshot_parent_id ?? "", move.snapshot_after_id);
  }
  for (const { node, parentId } of moving) {
    if (parentId !== null && parentId !== order.parentOf(node.id))
      order.place(node.id, parentId, undefined);
  }

  const positions = order.positions();
  const shifted = [...positions].filter(([id]) => !planned.has(id));
  await savePositions(
    wiki,
    shifted.map(([id, position]) => ({ id, position })),
  );
  const places = new Map<string, Place>();
  for (const { id, position } of siblings.toReversed()) {
    const place = planned.get(id);
    if (place) places.set(id, { ...place, position: positions.get(id) ?? position });
  }
  return places;
}
