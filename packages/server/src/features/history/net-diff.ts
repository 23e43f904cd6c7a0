import type { NetDiff, NodeDiff, TextDiff } from "@aiwiki/protocol/history";
import { type RawBuilder, sql } from "kysely";
import { type Database, rowsOf } from "../../database/connect";
import { survivorOf } from "../../database/merge-fragments";
import { changeAt, namedActor, nodeAt } from "../../database/node-fragments";
import { invalidCursor } from "../../support/paging";
import { type Access, permittedWikiId } from "../access/permissions";
import { withTextDiffs } from "./text-diffs";
import { readState } from "./versions";

interface NetDiffQuery {
  since: string;
  node_id?: string | undefined;
  cursor?: string | undefined;
}

type TouchedRow = Omit<NodeDiff, keyof TextDiff | "cursor"> & { total: number };

const NODES_PER_PAGE = 100;
/** Names and notes are taken from this many of a node's latest steps. */
const STEPS_CREDITED = 20;

/** A cursor holds the revision at which the list began, so later edits don't shift it. */
function readCursor(cursor: string): { revision: number; offset: number } {
  const [, revision, offset] = /^(\d{1,15})\.(\d{1,9})$/.exec(cursor) ?? [];
  if (offset === undefined) throw invalidCursor();
  return { revision: Number(revision), offset: Number(offset) };
}

function stepsSince(
  wikiId: string,
  since: string,
  revision: number,
  nodeId: string | undefined,
): RawBuilder<unknown> {
  if (nodeId !== undefined) {
    return sql`(select * from node_versions
      where wiki_id = ${wikiId} and node_id = ${nodeId} and created_at >= ${since} order by version offset 0)`;
  }
  return sql`(select * from node_versions
    where wiki_id = ${wikiId} and revision <= ${revision} and revision > coalesce((
      select revision from changes where wiki_id = ${wikiId} and revision <= ${revision} and created_at < ${since}
      order by revision desc limit 1), -1)
    order by revision, step offset 0)`;
}

/** What the steps did to each node in all. One that was live neither before nor after is left out. */
function netEffects(wikiId: string, steps: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(
    select *, case when not is_live then 'deleted' when from_version = 0 then 'added'
      when was_live then 'changed' else 'restored' end as effect
    from (
      select touched.*, coalesce(
        (select snapshot_deleted_with is null from node_versions
          where touched.version < n.version and wiki_id = ${wikiId} and node_id = n.id and version = touched.version),
        n.deleted_at is null) as is_live, n.parent_id, case when touched.version = n.version then n.merged_into end as merged_into
      from (
        select node_id as id, min(version) as from_version, max(version) + 1 as version,
          max(revision) as revision, min(step) as step, bool_or(moved) as moved,
          min(version) is not distinct from min(version) filter (where version > 0 and snapshot_deleted_with is null) as was_live
        from ${steps} steps group by node_id) touched, ${nodeAt(wikiId, "touched.id")} n offset 0) states
    where was_live or is_live)`;
}

/** Joins who changed the node `shown`, and why. */
function credits(wikiId: string): RawBuilder<unknown> {
  return sql`lateral (
    select jsonb_agg(distinct ${namedActor("v.actor_kind", "v.actor_id")}::jsonb) as actors,
      coalesce(json_agg(distinct c.note) filter (where c.note is not null), '[]') as notes,
      max(v.created_at) as changed_at
    from (select * from node_versions
      where wiki_id = ${wikiId} and node_id = shown.id and version >= shown.from_version and version < shown.version
      order by version desc limit ${sql.lit(STEPS_CREDITED)}) v, ${changeAt(wikiId, "v.revision")} c)`;
}

/** How each node differs from what it was at a time, the last changed first. New nodes follow, lest an import bury the edits. */
export async function readNetDiff(
  db: Database,
  access: Access,
  { since, node_id, cursor }: NetDiffQuery,
): Promise<NetDiff> {
  const wikiId = permittedWikiId(access, "read_history");
  const { revision, offset } = readCursor(cursor ?? `${access.wiki.revision}.0`);
  const nodeId = node_id && (await readState(db, access, node_id)).id;
  const rows = await rowsOf(
    db,
    sql<TouchedRow>`
    select shown.id, shown.from_version, shown.version, shown.effect, shown.moved, shown.total, credits.*,
      ${survivorOf(wikiId, "shown.merged_into")} as merged_into,
      (select json_build_object('id', id, 'title', title) from ${nodeAt(wikiId, "shown.parent_id")} above) as parent
    from (
      select *, count(*) over () as total from ${netEffects(wikiId, stepsSince(wikiId, since, revision, nodeId))} net
      order by from_version = 0, revision desc, step, id limit ${sql.lit(NODES_PER_PAGE)} offset ${offset}) shown, ${credits(wikiId)} credits
    order by shown.from_version = 0, shown.revision desc, shown.step, shown.id`,
  );
  if (rows.length === 0 && offset > 0) throw invalidCursor();
  const total = rows[0]?.total ?? 0;
  const ranges = rows.map(({ total: _total, ...row }, index) => ({
    ...row,
    cursor: `${revision}.${offset + index + 1}`,
  }));
  const last = offset + rows.length < total ? ranges.at(-1) : undefined;
  return {
    total,
    nodes: await withTextDiffs(db, access, ranges),
    next_cursor: last?.cursor ?? null,
  };
}
