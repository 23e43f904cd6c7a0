import { WikiError } from "@aiwiki/protocol/errors";
import type { UndoRequest } from "@aiwiki/protocol/history";
import { type RawBuilder, sql } from "kysely";
import { rowsOf } from "../../../database/connect";
import { childrenOf } from "../../../database/node-fragments";
import type { LockedWiki } from "../../transactions/wiki-lock";
import { createBreather } from "../../../support/breather";
import { BATCH_ITEMS, sharedText } from "../../../support/workers/batches";
import type { PackedFacts } from "./facts";

// Joins are lateral and end in `offset 0`, which keeps them index lookups whatever the statistics.

/** A wiki in a transaction that sees one state of it: under its lock, or in a snapshot. */
type SteadyWiki = Pick<LockedWiki, "db" | "wikiId" | "rootId">;

async function readChosen(
  { db, wikiId }: SteadyWiki,
  { change_ids, run_id }: UndoRequest,
): Promise<number[]> {
  if ((change_ids === undefined) === (run_id === undefined)) {
    throw new WikiError("invalid_input", "Give either change_ids or run_id.");
  }
  const found = change_ids
    ? sql`unnest(${[...new Set(change_ids)]}::uuid[]) as asked (id), lateral (
        select * from changes where wiki_id = ${wikiId} and id = asked.id offset 0) change`
    : sql`changes where wiki_id = ${wikiId} and run_id = ${run_id}`;
  const rows = await rowsOf(
    db,
    sql<{ revision: number; erased: number | null }>`select revision, erased from ${found}`,
  );
  if (rows.length < (change_ids ? new Set(change_ids).size : 1)) {
    throw new WikiError("not_found", "This wiki has no such change or run. Nothing was undone.");
  }
  if (rows.some(({ erased }) => erased !== null))
    throw new WikiError("not_restorable", "An erasure cannot be undone. Nothing was undone.");
  return rows.map(({ revision }) => revision);
}

/**
 * Each touched node's steps from the first chosen one on, numbered in the order in which the changes
 * came to the nodes. The root's creation is the wiki's own, and is never undone.
 */
function pastSteps({ wikiId, rootId }: SteadyWiki, chosen: number[]): RawBuilder<unknown> {
  return sql`
    select row_number() over (order by touched.first_step, later.version) as place, later.* from (
      select v.node_id, min(v.version) as version, min(array[v.revision, v.step]) as first_step
      from unnest(${chosen}::bigint[]) as undone (revision), lateral (
        select node_id, version, revision, step from node_versions
        where wiki_id = ${wikiId} and revision = undone.revision order by step offset 0) v
      where not (v.node_id = ${rootId} and v.version = 0)
      group by v.node_id) touched,
    lateral (
      select node_id, version, revision, step, op, part_of, moved, reverts_to, undoes, snapshot_parent_id, snapshot_after_id, snapshot_deleted_with
      from node_versions
      where wiki_id = ${wikiId} and node_id = touched.node_id and version >= touched.version offset 0) later`;
}

/** The first step of each node that has changed since a revision. */
function stepsSince({ wikiId }: SteadyWiki, revision: number): RawBuilder<unknown> {
  return sql`
    select row_number() over () as place, * from (
      select distinct on (node_id) node_id, op, snapshot_parent_id, snapshot_deleted_with
      from (select * from node_versions where wiki_id = ${wikiId} and revision > ${revision}
        order by revision, step offset 0) since
      order by node_id, version) first_steps`;
}

/** The nodes of those steps, with all their old and present ancestors. */
function involvedIds({ wikiId, rootId }: SteadyWiki): RawBuilder<unknown> {
  return sql`
    select ${rootId}::uuid
    union select unnest(array[node_id, case when moved then snapshot_parent_id end]) from steps
    union select unnest(array[node_id, snapshot_parent_id]) from next_steps where snapshot_parent_id is not null
    union select n.parent_id from involved, lateral (
      select parent_id from nodes where wiki_id = ${wikiId} and id = involved.id offset 0) n`;
}

/** The involved nodes, and the children of those that the undo may delete. */
function knownNodes({ wikiId }: SteadyWiki): RawBuilder<unknown> {
  return sql`
    select row_number() over () as place, n.* from (
      select id from involved
      union
      select child.id
      from (select distinct node_id from steps where op = 'create' or snapshot_deleted_with is not null) parent,
      ${childrenOf(wikiId, "parent.node_id")} child) wanted,
    lateral (
      select id, parent_id, title, deleted_with from nodes where wiki_id = ${wikiId} and id = wanted.id offset 0) n`;
}

function inBatches(list: string): RawBuilder<unknown> {
  return sql`
    select ${sql.lit(list)} as list, place / ${sql.lit(BATCH_ITEMS)} as batch, json_agg(item order by place)::text as json
    from ${sql.table(list)} item group by batch`;
}

/** The facts come as text, which the main thread passes on unread. `previewed` is at most the present revision. */
export async function readFacts(
  wiki: SteadyWiki,
  request: UndoRequest,
  previewed: number,
): Promise<PackedFacts> {
  const chosen = await readChosen(wiki, request);
  const rows = await rowsOf(
    wiki.db,
    sql<{ list: string; json: string }>`
    with recursive steps as (${pastSteps(wiki, chosen)}), next_steps as (${stepsSince(wiki, previewed)}),
      involved (id) as (${involvedIds(wiki)}), known_nodes as (${knownNodes(wiki)})
    ${sql.join(["steps", "next_steps", "known_nodes"].map(inBatches), sql` union all `)}
    order by batch`,
  );
  const breathe = createBreather();
  async function batchesOf(list: string): Promise<{ json: Uint8Array[] }> {
    const json: Uint8Array[] = [];
    for (const row of rows) {
      if (row.list === list) json.push(sharedText(row.json));
      await breathe();
    }
    return { json };
  }
  return {
    rootId: wiki.rootId,
    chosen,
    previewed,
    steps: await batchesOf("steps"),
    nextSteps: await batchesOf("next_steps"),
    nodes: await batchesOf("known_nodes"),
  };
}
