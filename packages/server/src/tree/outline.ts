import { isShortId, shortId } from "@aiwiki/protocol/addresses";
import type { OutlineNode } from "@aiwiki/protocol/nodes";
import { sql } from "kysely";
import { type Database, rowsOf } from "../database/connect";
import { cutPage, invalidCursor } from "../paging";
import { childCount, idRange, nodeWithId } from "./fragments";
import { requireLive } from "./refusals";

export interface OutlineRequest {
  nodeId: string;
  depth: number;
  limit: number;
  /** The short id of the node after which to go on. */
  cursor?: string | undefined;
}

export interface SizedNode extends OutlineNode {
  body_bytes: number;
}

export interface SizedOutline {
  /** The node itself, whatever the cursor. */
  top: SizedNode;
  /** Its descendants in reading order. */
  below: SizedNode[];
  next_cursor: string | null;
}

const BEFORE_ALL = sql.raw(String(Number.MIN_SAFE_INTEGER));

/**
 * Walks a subtree level by level. Each level is cut at `limit` rows, in reading order (a lateral
 * join keeps the order of its left side), so the work doesn't grow with the subtree.
 */
export async function walkOutline(
  db: Database,
  wikiId: string,
  { nodeId, depth, limit, cursor }: OutlineRequest,
): Promise<SizedOutline> {
  if (cursor !== undefined && !isShortId(cursor)) throw invalidCursor();
  const [low, high] = cursor === undefined ? [null, null] : idRange(cursor);
  const rows = await rowsOf(
    db,
    sql<SizedNode & { deleted: boolean; resumes: boolean }>`
    with recursive top as (
      select id, parent_id, title, version, octet_length(body_md) as body_bytes, deleted_at is not null as deleted
      from ${nodeWithId(wikiId, nodeId)} n),
    climb as (
      select parent_id, array[position] as place from nodes where wiki_id = ${wikiId} and id between ${low} and ${high}
      union all
      select n.parent_id, n.position || climb.place
      from climb, lateral (select * from nodes where id = climb.parent_id offset 0) n
      where climb.parent_id <> (select id from top)),
    resume as (select place from climb where parent_id = (select id from top) and cardinality(place) <= ${depth}),
    walk as (
      select *, 0 as depth, '{}'::bigint[] as place from top
      union all
      (select c.id, c.parent_id, c.title, c.version, c.body_bytes, false, w.depth + 1, w.place || c.position
      from (select * from walk where depth < ${depth} order by place) w, lateral (
        select id, parent_id, title, version, octet_length(body_md) as body_bytes, position from nodes
        where parent_id = w.id and deleted_at is null and position >= coalesce(
          (select place[w.depth + 1] from resume where place[1:w.depth] = w.place), ${BEFORE_ALL})
        order by position limit ${limit + 2}) c
      limit ${limit + 2}))
    select id, parent_id, title, version, depth, body_bytes, deleted, ${childCount("shown.id")} as child_count,
      exists (select from resume) as resumes
    from (select * from walk where depth = 0 or place > coalesce((select place from resume), '{}')
      order by place limit ${limit + 2}) shown`,
  );
  const first = requireLive(rows[0], nodeId);
  if (cursor !== undefined && !first.resumes) throw invalidCursor();
  const [top = first, ...rest] = rows.map(
    ({ deleted: _deleted, resumes: _resumes, ...node }) => node,
  );
  const [below, next_cursor] = cutPage(rest, limit, (last) => shortId(last.id));
  return { top, below, next_cursor };
}
