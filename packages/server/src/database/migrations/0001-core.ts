import { type Kysely, sql } from "kysely";

// Tables that grow with a wiki's content have no foreign keys: checking one costs a lookup and a
// row lock for each inserted row, and all their writes already hold the wiki's lock.
// `deleteWiki` clears them.
const STATEMENTS = [
  `create table settings (name text primary key, value text not null)`,

  `create table users (
    id uuid primary key,
    auth_subject text not null unique,
    handle text not null,
    display_name text not null,
    password_hash text not null,
    created_at timestamptz not null default now())`,

  `create table sessions (
    token_hash text primary key,
    user_id uuid not null references users on delete cascade,
    created_at timestamptz not null default now())`,
  `create index on sessions (user_id)`,

  `create unlogged table rate_limits (key text primary key, count integer not null, resets_at timestamptz not null)`,

  `create table wikis (
    id uuid primary key,
    slug text not null unique,
    title text not null,
    visibility text not null check (visibility in ('public', 'team', 'self_hosted')),
    owner_id uuid not null references users,
    root_node_id uuid not null,
    revision bigint not null default 0,
    last_change_at timestamptz not null default now(),
    created_at timestamptz not null default now())`,

  `create table wiki_slugs (slug text primary key, wiki_id uuid not null references wikis on delete cascade)`,
  `create index on wiki_slugs (wiki_id)`,

  `create table memberships (
    wiki_id uuid not null references wikis on delete cascade,
    user_id uuid not null references users,
    role text not null check (role in ('owner', 'editor', 'viewer')),
    added_at timestamptz not null default now(),
    primary key (wiki_id, user_id))`,
  `create index on memberships (user_id)`,

  `create table agent_connections (
    id uuid primary key,
    wiki_id uuid not null references wikis on delete cascade,
    name text not null,
    scope text not null check (scope in ('read', 'read_write')),
    token_hash text not null unique,
    token_expires_at timestamptz,
    created_at timestamptz not null default now(),
    last_used_at timestamptz,
    revoked_at timestamptz)`,
  `create index on agent_connections (wiki_id)`,

  `create table nodes (
    id uuid primary key,
    wiki_id uuid not null,
    parent_id uuid,
    position bigint not null,
    version integer not null,
    updated_at timestamptz not null,
    updated_by_id uuid not null,
    deleted_at timestamptz,
    deleted_with uuid,
    updated_by_kind text not null,
    title text not null,
    body_md text not null)`,
  `create index nodes_siblings on nodes (parent_id, position) include (deleted_at)`,
  `create index nodes_sibling_titles on nodes (parent_id, lower(title))`,
  `create index nodes_of_wiki on nodes (wiki_id, id)`,
  `create index nodes_deleted_tops on nodes (wiki_id, deleted_at, id) where deleted_with = id`,
  `create index nodes_deleted_together on nodes (deleted_with) where deleted_with is not null`,

  `create table links (
    wiki_id uuid not null,
    source_node_id uuid not null,
    target_node_id uuid not null,
    primary key (source_node_id, target_node_id))`,
  `create index links_to on links (wiki_id, target_node_id, source_node_id)`,

  `create table runs (
    id uuid primary key,
    wiki_id uuid not null,
    actor_id uuid not null,
    revision bigint not null,
    started_at timestamptz not null,
    ended_at timestamptz not null,
    change_count integer not null,
    version_count integer not null,
    actor_kind text not null,
    note text)`,
  `create index runs_of_actor on runs (wiki_id, actor_id, started_at)`,
  `create index runs_of_wiki on runs (wiki_id, revision)`,

  `create table changes (
    id uuid primary key,
    wiki_id uuid not null,
    revision bigint not null,
    run_id uuid not null,
    actor_id uuid not null,
    created_at timestamptz not null,
    version_count integer not null,
    is_undo boolean not null,
    actor_kind text not null,
    note text)`,
  `create unique index changes_of_wiki on changes (wiki_id, revision)`,
  `create index changes_by_people on changes (wiki_id, revision) where actor_kind = 'user'`,
  `create index changes_of_run on changes (run_id, revision)`,

  `create table node_versions (
    id uuid not null default gen_random_uuid(),
    wiki_id uuid not null,
    node_id uuid not null,
    revision bigint not null,
    created_at timestamptz not null,
    actor_id uuid not null,
    snapshot_parent_id uuid,
    snapshot_after_id uuid,
    snapshot_deleted_with uuid,
    version integer not null,
    step integer not null,
    reverts_to integer,
    moved boolean not null,
    op text not null,
    actor_kind text not null,
    snapshot_title text not null,
    snapshot_body text not null,
    primary key (node_id, version))`,
  `create index node_versions_of_change on node_versions (wiki_id, revision, step)`,

  `create table requests (
    wiki_id uuid not null,
    actor_id uuid not null,
    request_id text not null,
    content_hash text not null,
    result json not null,
    created_at timestamptz not null default now(),
    primary key (wiki_id, actor_id, request_id))`,

  `create table search_queries (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    wiki_id uuid not null references wikis on delete cascade,
    text text not null,
    created_at timestamptz not null default now(),
    unique (wiki_id, user_id, text))`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
