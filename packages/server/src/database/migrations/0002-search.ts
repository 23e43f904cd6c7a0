import { type Kysely, sql } from "kysely";

const STATEMENTS = [
  `create table search_documents (node_id uuid primary key, wiki_id uuid not null, words tsvector not null)`,
  `create index on search_documents (wiki_id)`,
  `create index on search_documents using gin (words) with (fastupdate = off)`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
