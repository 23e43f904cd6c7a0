import { type Kysely, sql } from "kysely";

const STATEMENTS = [
  `alter table node_versions add added_lines integer, add removed_lines integer, add undoes integer[],
    add has_credential boolean not null default false`,
  `create index node_versions_undoing on node_versions (wiki_id, node_id, version)
    where reverts_to is not null or undoes is not null`,
  `alter table changes add added_lines integer, add removed_lines integer, add erased integer`,
  `alter table runs add added_lines bigint, add removed_lines bigint`,

  `alter table nodes add lock text check (lock in ('node', 'subtree'))`,
  `create index nodes_locked on nodes (wiki_id, lock) where lock is not null`,
  `alter table wikis add has_locks boolean not null default false,
    add erased_revision bigint not null default 0`,

  // Members start with nothing to check.
  `alter table memberships add joined_revision bigint not null default 0,
    add review_revision bigint not null default 0, add review_total integer not null default 0,
    add mark_revision bigint not null default 0`,
  `update memberships set joined_revision = w.revision, review_revision = w.revision
    from wikis w where w.id = wiki_id`,

  `create table review_marks (
    wiki_id uuid not null,
    user_id uuid not null,
    node_id uuid not null,
    version integer not null,
    earlier_version integer not null,
    mark_id text,
    primary key (wiki_id, user_id, node_id))`,

  `create table review_pages (
    wiki_id uuid not null,
    user_id uuid not null,
    node_id uuid not null,
    since bigint not null,
    version integer not null,
    weight integer not null,
    rank smallint,
    kind text,
    trail text not null,
    extent json,
    primary key (wiki_id, user_id, node_id))`,
  `create index review_pages_listed on review_pages (wiki_id, user_id, rank, since, node_id)
    where rank is not null`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
