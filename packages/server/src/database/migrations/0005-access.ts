import { type Kysely, sql } from "kysely";

const STATEMENTS = [
  // Sessions that exist count as used now, so that the upgrade signs nobody out.
  `alter table sessions add last_used_at timestamptz not null default now()`,
  `alter table sessions add has_set_password boolean not null default false`,

  `create table sign_in_places (
    user_id uuid not null references users on delete cascade,
    address_hash text not null,
    last_used_at timestamptz not null default now(),
    primary key (user_id, address_hash))`,

  `alter table agent_connections add created_by uuid references users`,

  // A code lasts two minutes. One that is still open names no approver, so its client asks again.
  `delete from oauth_codes where connection_id is null`,
  `alter table oauth_codes add approved_by uuid references users`,

  `alter table oauth_refresh_tokens drop replaced_expired`,
  `create table replaced_access_tokens (
    token_hash text primary key,
    connection_id uuid not null references agent_connections on delete cascade,
    expires_at timestamptz not null)`,
  `create index on replaced_access_tokens (connection_id)`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
