import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table export_tickets (
      ticket_hash text primary key,
      session_hash text not null,
      user_id uuid not null,
      wiki_id uuid not null references wikis on delete cascade,
      expires_at timestamptz not null)`.execute(db);
}
