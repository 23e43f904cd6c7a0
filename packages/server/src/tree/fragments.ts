import { isShortId } from "@aiwiki/protocol/addresses";
import type { NamedActor, NodeLabel } from "@aiwiki/protocol/nodes";
import { type RawBuilder, sql } from "kysely";

// Each takes SQL expressions written in our source, such as "n.parent_id", never a user's text.
// Joins are lateral and end in `offset 0`, which keeps them index lookups whatever the statistics.

/** The uuids that a uuid or short id can stand for, as a range for the index. */
export function idRange(given: string): [string, string] {
  return isShortId(given)
    ? [`${given}-0000-0000-0000-000000000000`, `${given}-ffff-ffff-ffff-ffffffffffff`]
    : [given, given];
}

/** A subquery for the one node of a wiki, live or deleted, that has this uuid or short id. */
export function nodeWithId(wikiId: string, given: string): RawBuilder<unknown> {
  const [low, high] = idRange(given);
  return sql`(select * from nodes where wiki_id = ${wikiId} and id between ${low} and ${high} limit 1)`;
}

/** An aggregate over the node `parentId` and its ancestors, as `up`, in which `height` grows to the root. */
function overAncestors(aggregate: string, parentId: string): string {
  return `(with recursive up as (
      select id, parent_id, title, 0 as height from nodes where id = ${parentId}
      union all
      select above.id, above.parent_id, above.title, up.height + 1
      from up, lateral (select * from nodes where id = up.parent_id offset 0) above)
    select ${aggregate} from up)`;
}

/** The path from the root down to the node `parentId`. */
export function pathTo(parentId: string): RawBuilder<NodeLabel[]> {
  const labels = `json_agg(json_build_object('id', id, 'title', title) order by height desc)`;
  return sql.raw(overAncestors(`coalesce(${labels}, '[]')`, parentId));
}

export function ancestorIds(parentId: string): RawBuilder<string[]> {
  return sql.raw(overAncestors(`coalesce(json_agg(id), '[]')`, parentId));
}

export function childCount(nodeId: string): RawBuilder<number> {
  return sql.raw(
    `(select count(*) from nodes below where below.parent_id = ${nodeId} and below.deleted_at is null)`,
  );
}

/** Revoked agents and removed members keep their rows, and so their names. */
export function namedActor(kind: string, id: string): RawBuilder<NamedActor> {
  return sql.raw(`json_build_object('kind', ${kind}, 'name', case ${kind}
    when 'agent' then (select name from agent_connections where id = ${id})
    else (select display_name from users where id = ${id}) end)`);
}
