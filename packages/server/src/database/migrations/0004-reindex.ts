import { type Kysely, sql } from "kysely";

// An older index lacks the marks that spell words, and footnotes. An empty one counts as stale.
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`truncate search_nodes, search_words, search_totals`.execute(db);
}
