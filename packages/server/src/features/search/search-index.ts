import { sql } from "kysely";
import type { Database } from "../../database/connect";
import { inWiki } from "../../database/node-fragments";
import { readFileNames } from "../links/file-uses";
import { type IndexedNode, indexRowsJob } from "./index-rows";
import { wikiKey } from "./lexemes";

/** Adds the nodes to the index, or replaces what it holds for them. Hold the wiki's lock. */
export async function indexNodes(
  db: Database,
  wikiId: string,
  nodes: readonly IndexedNode[],
): Promise<void> {
  if (nodes.length === 0) return;
  const key = wikiKey(wikiId);
  const latest = new Map(nodes.map((node) => [node.id, node]));
  const fileNames = await readFileNames(
    db,
    wikiId,
    nodes.map(({ body_md }) => body_md),
  );
  const { rows, words, length } = await indexRowsJob(key, [...latest.values()], fileNames);
  await sql`
    with given as (
      select * from json_to_recordset(${rows}) as given (
        node_id uuid, length integer, title_length integer, title_key text,
        title_words tsvector, words tsvector, later_words tsvector[])
    ), replaced as (
      select (select length from search_nodes where wiki_id = ${wikiId} and node_id = given.node_id)
      from given
    ), saved as (
      insert into search_nodes select ${wikiId}, * from given
      on conflict (wiki_id, node_id) do update set
        length = excluded.length, title_length = excluded.title_length, title_key = excluded.title_key,
        title_words = excluded.title_words, words = excluded.words, later_words = excluded.later_words
    ), learned as (
      insert into search_words
      select ${wikiId}, used, search_stems(${key}, used) from string_to_table(${words}, ' ') used
      where not exists (select from search_words where wiki_id = ${wikiId} and word = used offset 0)
      on conflict do nothing
    )
    insert into search_totals as totals
    select ${wikiId}, count(*) - count(length), ${length} - coalesce(sum(length), 0) from replaced
    on conflict (wiki_id) do update
    set nodes = totals.nodes + excluded.nodes, length = totals.length + excluded.length`.execute(
    db,
  );
}

export async function unindexNodes(
  db: Database,
  wikiId: string,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  // Each row is looked up by its key, whatever the table's size was when this was planned.
  await sql`
    with removed as (
      delete from search_nodes where ${inWiki(wikiId)} and ctid = any(array(
        select (select ctid from search_nodes where wiki_id = ${wikiId} and node_id = id)
        from unnest(${ids}::uuid[]) id))
      returning length
    )
    update search_totals set
      nodes = nodes - (select count(*) from removed),
      length = length - (select coalesce(sum(length), 0) from removed)
    where wiki_id = ${wikiId}`.execute(db);
}

export async function clearSearchIndex(db: Database, wikiId: string): Promise<void> {
  await sql`
    with nodes as (delete from search_nodes where wiki_id = ${wikiId}),
      words as (delete from search_words where wiki_id = ${wikiId})
    delete from search_totals where wiki_id = ${wikiId}`.execute(db);
}
