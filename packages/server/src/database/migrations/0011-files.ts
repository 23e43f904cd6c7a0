import { type Kysely, sql } from "kysely";

// Each index's condition keeps it out of the plans that are meant for another.
const STATEMENTS = [
  `alter table wikis add file_bytes bigint not null default 0`,

  `create table files (
    wiki_id uuid not null,
    content_id uuid not null,
    actor_id uuid not null,
    revision bigint not null,
    created_at timestamptz not null,
    size integer not null,
    width integer,
    height integer,
    is_scalable boolean not null,
    id text collate "C" not null,
    content_hash text collate "C" not null,
    actor_kind text not null,
    type text not null,
    name text not null,
    primary key (wiki_id, id))`,
  `create index files_by_content on files (wiki_id, content_hash) where content_hash is not null`,
  `create index files_by_age on files (wiki_id, revision) where revision is not null`,

  `create table file_chunks (
    wiki_id uuid not null,
    content_id uuid not null,
    position integer not null,
    bytes bytea not null,
    primary key (wiki_id, content_id, position))`,
  `create table file_previews (
    wiki_id uuid not null,
    content_id uuid not null,
    width integer not null,
    preview_id uuid not null,
    size integer not null,
    type text not null,
    primary key (wiki_id, content_id, width))`,
  // Most files are compressed already, and trying again would be most of an upload's cost.
  `alter table file_chunks alter bytes set storage external`,

  `create table file_uses (
    wiki_id uuid not null,
    node_id uuid not null,
    file_id text collate "C" not null,
    primary key (wiki_id, node_id, file_id))`,
  `create index file_uses_of_file on file_uses (wiki_id, file_id, node_id) where file_id is not null`,

  `create table file_uploads (
    wiki_id uuid not null,
    connection_id uuid not null,
    expires_at timestamptz not null,
    token_hash text not null,
    name text not null,
    primary key (wiki_id, token_hash))`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
