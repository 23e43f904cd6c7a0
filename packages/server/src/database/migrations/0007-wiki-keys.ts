import { type Kysely, sql } from "kysely";

const STATEMENTS = [
  // 0 is stale. A wiki that has an index by now had it built by the code of version 1.
  `alter table wikis add column derived_version integer not null default 0`,
  `update wikis set derived_version = 1 where id in (select wiki_id from search_totals)`,

  `drop index nodes_siblings, nodes_sibling_titles, nodes_of_wiki, nodes_deleted_together, changes_of_run,
    changes_of_wiki, node_versions_of_change`,

  // A generated column fills every row without leaving a dead copy of it.
  `alter table nodes
    add column lower_title text collate "C" not null generated always as (lower(title collate "C")) stored,
    add column difference_cost integer not null default 0,
    drop constraint nodes_pkey, add primary key (wiki_id, id)`,
  `alter table nodes alter lower_title drop expression`,

  `alter table node_versions
    alter snapshot_body drop not null, add column body_difference text,
    drop constraint node_versions_pkey, add primary key (wiki_id, node_id, version)`,
  `alter table links drop constraint links_pkey, add primary key (wiki_id, source_node_id, target_node_id)`,
  `alter table runs drop constraint runs_pkey, add primary key (wiki_id, id)`,
  `alter table changes drop constraint changes_pkey, add primary key (wiki_id, id)`,
];

// All of a table's indexes now start alike, and while it is small they cost alike too. Each
// condition keeps its index from the plans of lookups that don't name that column.
const INDEXES = [
  `create index nodes_by_id on nodes (uuid_send(id))`,
  `create index nodes_siblings on nodes (wiki_id, parent_id, position) include (deleted_at)
    where parent_id is not null`,
  `create index nodes_sibling_titles on nodes (wiki_id, parent_id, lower_title)
    where parent_id is not null and deleted_at is null and lower_title <> ''`,
  `create index nodes_deleted_together on nodes (wiki_id, deleted_with) where deleted_with is not null`,
  `create index changes_of_run on changes (wiki_id, run_id, revision) where run_id is not null`,
  `create unique index changes_of_wiki on changes (wiki_id, revision) where revision is not null`,
  `create index node_versions_of_change on node_versions (wiki_id, revision, step) where revision is not null`,
];

const TITLES_PER_BATCH = 5000;

interface TitleRow {
  wiki_id: string;
  id: string;
  title: string;
}

/** In the locale C, `lower` knows only ASCII. */
async function lowerOtherTitles(db: Kysely<unknown>): Promise<void> {
  await sql`declare titles cursor for
    select wiki_id, id, title from nodes where octet_length(title) > length(title)`.execute(db);
  for (;;) {
    const { rows } = await sql<TitleRow>`fetch ${sql.lit(TITLES_PER_BATCH)} from titles`.execute(
      db,
    );
    if (rows.length === 0) break;
    const lowered = rows.map((row) => ({ ...row, title: row.title.toLowerCase() }));
    await sql`
      update nodes set lower_title = given.title
      from json_to_recordset(${JSON.stringify(lowered)}) as given (wiki_id uuid, id uuid, title text)
      where nodes.wiki_id = given.wiki_id and nodes.id = given.id and lower_title <> given.title`.execute(
      db,
    );
  }
  await sql`close titles`.execute(db);
}

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  await lowerOtherTitles(db);
  for (const statement of INDEXES) await sql.raw(statement).execute(db);
}
