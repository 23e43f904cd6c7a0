import { sql } from "kysely";
import type { Database } from "../database/connect";
import { wordsOf } from "./words";

export interface IndexedNode {
  id: string;
  title: string;
  body_md: string;
}

function vectorOf({ title, body_md }: IndexedNode): string {
  return [
    ...wordsOf(title).map((word) => `${word}:1A`),
    ...new Set(wordsOf(body_md).map((word) => `${word}:2B`)),
  ].join(" ");
}

/** Adds the nodes to the index, or replaces what it holds for them. */
export async function indexNodes(
  db: Database,
  wikiId: string,
  nodes: readonly IndexedNode[],
): Promise<void> {
  if (nodes.length === 0) return;
  await sql`
    insert into search_documents (node_id, wiki_id, words)
    select id, ${wikiId}, words::tsvector
    from unnest(${nodes.map(({ id }) => id)}::uuid[], ${nodes.map(vectorOf)}::text[]) given (id, words)
    on conflict (node_id) do update set words = excluded.words`.execute(db);
}

export async function unindexNodes(
  db: Database,
  wikiId: string,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  await sql`delete from search_documents where wiki_id = ${wikiId} and node_id = any(${ids}::uuid[])`.execute(
    db,
  );
}

export async function clearSearchIndex(db: Database, wikiId: string): Promise<void> {
  await sql`delete from search_documents where wiki_id = ${wikiId}`.execute(db);
}
