import { sql } from "kysely";
import { rowsOf } from "../../../database/connect";
import { inWiki } from "../../../database/node-fragments";
import type { LockedWiki } from "../../transactions/wiki-lock";
import type { WorkingNode, WorkingTree } from "./working-tree";

/** Between a node that goes last or first, and its neighbour. */
export const POSITION_GAP = 2 ** 20;
/** The least that making room leaves between two nodes. */
const LEAST_GAP = 1024;
/** A series of adds takes this share of a gap each, so that a whole change fits into one. */
const SERIES_SHARE = 1 / 512;

/** Where among siblings: next to one of them, or at an end. */
export type Slot = { side: "after" | "before"; sibling: WorkingNode } | "first" | "last";

/** The positions on both sides of an empty stretch. They are infinite at the ends. */
export interface Gap {
  low: number;
  high: number;
}

export interface NodePosition {
  id: string;
  position: number;
}

/** The gap among the stored children that holds `point`, where no child stands. */
async function readGap({ db, wikiId }: LockedWiki, parentId: string, point: number): Promise<Gap> {
  const children = sql`select position from nodes where wiki_id = ${wikiId} and parent_id = ${parentId}`;
  const [gap] = await rowsOf(
    db,
    sql<{ low: number | null; high: number | null }>`
    select (${children} and position < ${Math.ceil(point)} order by position desc limit 1) as low,
      (${children} and position > ${Math.floor(point)} order by position limit 1) as high`,
  );
  return { low: gap?.low ?? -Infinity, high: gap?.high ?? Infinity };
}

/** The gap at a slot, counting the children that this change has placed but may not have saved. */
async function gapAt(
  tree: WorkingTree,
  parent: WorkingNode,
  slot: Exclude<Slot, "last">,
): Promise<Gap> {
  const point =
    slot === "first"
      ? Number.MIN_SAFE_INTEGER
      : slot.sibling.position + (slot.side === "after" ? 0.5 : -0.5);
  let gap = parent.gapsRead.find(({ low, high }) => low < point && point < high);
  if (!gap) {
    gap = await readGap(tree.wiki, parent.id, point);
    parent.gapsRead.push(gap);
  }
  let { low, high } = gap;
  for (const position of parent.positionsGiven) {
    if (position < point) low = Math.max(low, position);
    else high = Math.min(high, position);
  }
  return { low, high };
}

/** Writes positions that change no node's order, and so make no version. */
export async function savePositions(
  { db, wikiId }: LockedWiki,
  nodes: readonly NodePosition[],
): Promise<void> {
  if (nodes.length === 0) return;
  // Each row is looked up by its key, whatever the table's size was when this was planned.
  await sql`
    update nodes set position = given.position
    from (select given.position, (select ctid from nodes where wiki_id = ${wikiId} and id = given.id) as place
      from json_to_recordset(${JSON.stringify(nodes)}) as given (id uuid, position bigint) offset 0) given
    where ${inWiki(wikiId)} and nodes.ctid = given.place`.execute(db);
}

/**
 * Spreads out the siblings after `low`, and gives the gap that this opens there. It takes the
 * first n that have room for gaps of n, which over time moves a logarithm's worth per insertion
 * (Dietz and Sleator's order maintenance), however many siblings follow.
 */
async function makeRoom(tree: WorkingTree, parent: WorkingNode, low: number): Promise<Gap> {
  await tree.log.flush();
  const following = sql`
    select id, position, row_number() over (order by position rows unbounded preceding) as nth from nodes
    where wiki_id = ${tree.wiki.wikiId} and parent_id = ${parent.id} and position > ${low} order by position`;
  const crowd = await rowsOf(
    tree.wiki.db,
    sql<{ id: string; bound: number | null }>`
    with staying as (
      select position, nth from (${following} offset 0) following
      where position - ${low} >= nth * greatest(nth, ${sql.lit(LEAST_GAP)}) limit 1)
    select id, (select position from staying) as bound
    from (${following} limit (select nth - 1 from staying)) crowd order by nth`,
  );
  const bound = crowd[0]?.bound ?? null;
  const gap = bound === null ? POSITION_GAP : Math.floor((bound - low) / (crowd.length + 1));
  const spread = crowd.map(({ id }, index) => ({ id, position: low + gap * (index + 1) }));
  await savePositions(tree.wiki, spread);
  tree.notePositions(spread);
  if (bound === null) parent.last_position = low + gap * crowd.length;
  parent.gapsRead = [];
  parent.positionsGiven = [];
  return { low, high: low + gap };
}

async function choosePosition(tree: WorkingTree, parent: WorkingNode, slot: Slot): Promise<number> {
  const gap = slot === "last" ? undefined : await gapAt(tree, parent, slot);
  if (!gap || gap.high === Infinity) return (parent.last_position += POSITION_GAP);
  if (gap.low === -Infinity) return gap.high - POSITION_GAP;
  const { low, high } = gap.high - gap.low > 1 ? gap : await makeRoom(tree, parent, gap.low);
  // Beside the node that was placed just before, the next one is likely to follow on the other side.
  const stride = Math.ceil((high - low) * SERIES_SHARE);
  const previous = parent.positionsGiven.at(-1);
  if (previous === low) return low + stride;
  if (previous === high) return high - stride;
  return low + Math.floor((high - low) / 2);
}

/** A position for the slot that no child of `parent` has, deleted ones included. */
export async function freePosition(
  tree: WorkingTree,
  parent: WorkingNode,
  slot: Slot,
): Promise<number> {
  const position = await choosePosition(tree, parent, slot);
  parent.positionsGiven.push(position);
  return position;
}
