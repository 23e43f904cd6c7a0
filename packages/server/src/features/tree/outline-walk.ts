import { type RawBuilder, sql } from "kysely";
import { nodeToRead } from "../../database/merge-fragments";
import { childCount, idRange, isInLockedSubtree, nodeAt } from "../../database/node-fragments";

// A node's `place` is the array of positions that leads to it from the top. Places sort in
// reading order, so one comparison says whether a node comes after the cursor.

export interface OutlineRequest {
  nodeId: string;
  depth: number;
  limit: number;
  /** The short id of the node after which to go on. */
  cursor?: string | undefined;
}

type Part = RawBuilder<unknown>;

const COLUMNS = sql.raw(
  "id, parent_id, title, version, octet_length(body_md) as body_bytes, coalesce(lock, 'none') as lock",
);
const BEFORE_ALL = sql.lit(Number.MIN_SAFE_INTEGER);

/** The node itself, even if it is deleted, so that the refusal can name it. */
function top(wikiId: string, nodeId: string): Part {
  return sql`top as (select ${COLUMNS}, deleted_at is not null as deleted,
    ${isInLockedSubtree(wikiId, "n.parent_id")} as is_guarded from ${nodeToRead(wikiId, nodeId)} n)`;
}

/**
 * The cursor's place, found by climbing from its node to the top. `resume` has no row where there
 * is no cursor, or its node is no longer in this outline.
 */
function resume(wikiId: string, { cursor, depth }: OutlineRequest): Part {
  const [low, high] = cursor === undefined ? [null, null] : idRange(cursor);
  return sql`climb as (
      (select parent_id, array[position] as place from nodes
        where wiki_id = ${wikiId} and id between ${low} and ${high} order by id limit 1)
      union all
      select n.parent_id, n.position || climb.place from climb, ${nodeAt(wikiId, "climb.parent_id")} n
      where climb.parent_id <> (select id from top)),
    resume as (select place from climb where parent_id = (select id from top) and cardinality(place) <= ${depth})`;
}

/** The live children of `above`. On the way to the cursor, those before it are skipped in the index. */
function childrenFromCursor(wikiId: string, rows: number): Part {
  return sql`lateral (
    select ${COLUMNS}, position from nodes
    where wiki_id = ${wikiId} and parent_id = above.id and deleted_at is null and position >= coalesce(
      (select place[above.depth + 1] from resume where place[1:above.depth] = above.place), ${BEFORE_ALL})
    order by position limit ${rows})`;
}

/**
 * Goes down level by level. A page holds no more than `rows` of any level, so each is cut there,
 * and the work doesn't grow with the subtree. A lateral join keeps the order of its left side.
 */
function walk(wikiId: string, depth: number, rows: number): Part {
  return sql`walk as (
    select *, 0 as depth, '{}'::bigint[] as place from top
    union all
    (select c.id, c.parent_id, c.title, c.version, c.body_bytes, c.lock, false,
      above.is_guarded or above.lock = 'subtree', above.depth + 1, above.place || c.position
    from (select * from walk where depth < ${depth} order by place) above, ${childrenFromCursor(wikiId, rows)} c
    limit ${rows}))`;
}

/** The top, then its descendants after the cursor. Children are counted only for the rows shown. */
export function outlineQuery<Row>(wikiId: string, request: OutlineRequest): RawBuilder<Row> {
  // One more tells whether a page follows. The other is the top, or a level's node on the cursor's path.
  const rows = request.limit + 2;
  return sql`
    with recursive ${top(wikiId, request.nodeId)}, ${resume(wikiId, request)}, ${walk(wikiId, request.depth, rows)}
    select id, parent_id, title, version, depth, body_bytes, deleted, ${childCount(wikiId, "shown.id")} as child_count,
      lock, is_guarded or lock <> 'none' as locked, exists (select from resume) as resumes
    from (select * from walk where depth = 0 or place > coalesce((select place from resume), '{}')
      order by place limit ${rows}) shown`;
}
