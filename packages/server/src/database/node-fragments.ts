import { isShortId } from "@aiwiki/protocol/addresses";
import type { NamedActor, NodeLabel } from "@aiwiki/protocol/nodes";
import { type RawBuilder, sql } from "kysely";

/** A column named in our source, with its table, such as "n.parent_id". Never a user's text. */
export type Column = `${string}.${string}`;

/** Sorts before every id. */
export const FIRST_UUID = "00000000-0000-0000-0000-000000000000";

/** The uuids that a uuid or short id can stand for, as a range for the index. */
export function idRange(given: string): [string, string] {
  return isShortId(given)
    ? [`${given}-0000-0000-0000-000000000000`, `${given}-ffff-ffff-ffff-ffffffffffff`]
    : [given, given];
}

/** A subquery for the one node of a wiki, live or deleted, that has this uuid or short id. */
export function nodeWithId(wikiId: string, given: string): RawBuilder<unknown> {
  const [low, high] = idRange(given);
  return sql`(select * from nodes where wiki_id = ${wikiId} and id between ${low} and ${high} order by id limit 1)`;
}

/** Written so that Postgres cannot choose the primary key, and read the whole wiki through it. */
export function inWiki(wikiId: string): RawBuilder<boolean> {
  return sql`(wiki_id = ${wikiId}) is true`;
}

/** Joins the node that a column names. `offset 0` keeps it a lookup per row, whatever the statistics. */
export function nodeAt(wikiId: string, id: Column): RawBuilder<unknown> {
  return sql`lateral (select * from nodes where wiki_id = ${wikiId} and id = ${sql.raw(id)} offset 0)`;
}

/** Joins the change that has this revision. */
export function changeAt(wikiId: string, revision: Column): RawBuilder<unknown> {
  return sql`lateral (select * from changes where wiki_id = ${wikiId} and revision = ${sql.raw(revision)} offset 0)`;
}

/** Joins a node's children in their order, deleted ones included. The order also picks the index. */
export function childrenOf(wikiId: string, parentId: Column): RawBuilder<unknown> {
  return sql`lateral (
    select * from nodes where wiki_id = ${wikiId} and parent_id = ${sql.raw(parentId)} order by position offset 0)`;
}

/** An aggregate over the node `parentId` and its ancestors, as `up`, in which `height` grows to the root. */
function overAncestors<Value>(
  wikiId: string,
  parentId: Column,
  aggregate: string,
): RawBuilder<Value> {
  return sql`(with recursive up as (
      select id, parent_id, title, lock, 0 as height from ${nodeAt(wikiId, parentId)} nearest
      union all
      select above.id, above.parent_id, above.title, above.lock, up.height + 1 from up, ${nodeAt(wikiId, "up.parent_id")} above)
    select ${sql.raw(aggregate)} from up)`;
}

/** The path from the root down to the node `parentId`. */
export function pathTo(wikiId: string, parentId: Column): RawBuilder<NodeLabel[]> {
  const labels =
    "coalesce(json_agg(json_build_object('id', id, 'title', title) order by height desc), '[]')";
  return overAncestors(wikiId, parentId, labels);
}

export function ancestorIds(wikiId: string, parentId: Column): RawBuilder<string[]> {
  return overAncestors(wikiId, parentId, "coalesce(json_agg(id), '[]')");
}

/** Whether a lock on the node `parentId`, or on one above it, guards all below. */
export function isInLockedSubtree(wikiId: string, parentId: Column): RawBuilder<boolean> {
  const isLocked = overAncestors(wikiId, parentId, "coalesce(bool_or(lock = 'subtree'), false)");
  return sql`case when (select has_locks from wikis where id = ${wikiId}) then ${isLocked} else false end`;
}

/** The nodes that have a lock of their own, deleted ones included. The order picks the index. */
export function lockedNodes(wikiId: string): RawBuilder<unknown> {
  return sql`(select * from nodes where wiki_id = ${wikiId} and lock is not null order by lock offset 0)`;
}

/** How many live children a node has. */
export function childCount(wikiId: string, nodeId: Column): RawBuilder<number> {
  return sql`(select count(*) from ${childrenOf(wikiId, nodeId)} below where below.deleted_at is null)`;
}

/** Revoked agents and removed members keep their rows, and so their names. */
export function namedActor(kind: Column, id: Column): RawBuilder<NamedActor> {
  return sql.raw(`json_build_object('kind', ${kind}, 'name', case ${kind}
    when 'agent' then (select name from agent_connections where id = ${id})
    else (select display_name from users where id = ${id}) end)`);
}
