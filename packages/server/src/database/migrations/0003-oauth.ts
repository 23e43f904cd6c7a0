import { type Kysely, sql } from "kysely";

const STATEMENTS = [
  `create table oauth_clients (
    id uuid primary key,
    name text not null,
    redirect_uris text[] not null,
    secret_hash text,
    expires_at timestamptz)`,
  `create index on oauth_clients (expires_at)`,

  `create table oauth_codes (
    code_hash text primary key,
    client_id uuid not null references oauth_clients on delete cascade,
    wiki_id uuid not null references wikis on delete cascade,
    scope text not null check (scope in ('read', 'read_write')),
    redirect_uri text not null,
    code_challenge text not null,
    expires_at timestamptz not null,
    spent_at timestamptz,
    connection_id uuid references agent_connections on delete cascade)`,

  `create table oauth_refresh_tokens (
    token_hash text primary key,
    client_id uuid not null references oauth_clients on delete cascade,
    connection_id uuid not null references agent_connections on delete cascade,
    expires_at timestamptz not null,
    spent_at timestamptz,
    replaced_expired boolean,
    salt text)`,
  `create index on oauth_refresh_tokens (client_id)`,
  `create index on oauth_refresh_tokens (connection_id)`,
  `create index on oauth_refresh_tokens (expires_at)`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
