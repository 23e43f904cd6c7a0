import { type Kysely, sql } from "kysely";

const STATEMENTS = [
  `alter table runs add column run_key text`,
  `create unique index runs_by_key on runs (wiki_id, actor_id, run_key) where run_key is not null`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
