import { type Kysely, sql } from "kysely";

const STATEMENTS = [
  `alter table nodes add merged_into uuid`,
  `create index nodes_merged on nodes (wiki_id, merged_into, deleted_at) where merged_into is not null`,
  `alter table node_versions add merged_into uuid, add part_of text check (part_of in ('merge', 'split', 'replace'))`,

  // With the title before the parent, one index finds a title among siblings and in the whole wiki.
  `drop index nodes_sibling_titles`,
  `create index nodes_titles on nodes (wiki_id, lower_title, parent_id)
    where parent_id is not null and deleted_at is null and lower_title <> ''`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
