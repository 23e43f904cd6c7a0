import { type Kysely, sql } from "kysely";

// Each condition keeps its index out of the plans that are meant for another.
const STATEMENTS = [
  `create index search_words_endings on search_words (wiki_id, reverse(word)) where length(word) >= 8`,
  `create index changes_by_time on changes (wiki_id, created_at) where created_at is not null`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
