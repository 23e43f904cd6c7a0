import type { Change, ChangedNode, ChangeList, Run, RunList } from "@aiwiki/protocol/history";
import { WikiError } from "@aiwiki/protocol/errors";
import type { ActorKind } from "@aiwiki/protocol/nodes";
import { type RawBuilder, sql } from "kysely";
import { permittedWikiId, type Reader } from "../access/permissions";
import { type Database, rowsOf } from "../../database/connect";
import { cutPage, numberCursor } from "../../support/paging";
import { changeAt, namedActor, nodeAt } from "../../database/node-fragments";
import { laterUndos, type WithLaterUndos, withUndoneBy } from "./taken-back";

const CHANGES_PER_PAGE = 50;
const RUNS_PER_PAGE = 30;
const STEPS_SHOWN = 20;
const STEPS_PER_PAGE = 200;
const NEWEST = Number.MAX_SAFE_INTEGER;

type ChangeRow = Omit<Change, "versions" | "versions_cursor"> & {
  versions: WithLaterUndos<ChangedNode>[];
};

export interface FeedQuery {
  actor_kind?: ActorKind | undefined;
  run_id?: string | undefined;
  since?: string | undefined;
  cursor?: string | undefined;
}

/** Steps of the change `changes c`, which are numbered from 0 without gaps. */
function stepsOfChange(wikiId: string, from: number, limit: number): RawBuilder<unknown> {
  return sql`(select coalesce(json_agg(shown), '[]') from (
    select v.node_id, n.title, n.deleted_at is not null as deleted, v.version, v.op, v.part_of,
      v.added_lines, v.removed_lines, ${laterUndos(wikiId)}
    from node_versions v, ${nodeAt(wikiId, "v.node_id")} n
    where v.wiki_id = ${wikiId} and v.revision = c.revision and v.step >= ${from}::bigint
    order by v.step limit ${sql.lit(limit)}) shown)`;
}

/** Written into the statement, so that the plan for people's changes can use their own index. */
function byKind(kind: ActorKind | undefined): RawBuilder<unknown> {
  return kind === undefined ? sql`` : sql`and actor_kind = ${sql.lit(kind)}`;
}

/** Comparing a run's changes as rows keeps the plan from the index of all the wiki's changes. */
function changesBefore({ run_id: runId, cursor }: FeedQuery): RawBuilder<unknown> {
  const revision = numberCursor(cursor, NEWEST);
  return runId === undefined
    ? sql`revision < ${revision}`
    : sql`run_id = ${runId} and (run_id, revision) < (${runId}, ${revision})`;
}

export async function listChanges(
  db: Database,
  reader: Reader,
  query: FeedQuery,
): Promise<ChangeList> {
  const wikiId = permittedWikiId(reader, "read_history");
  const rows = await rowsOf(
    db,
    sql<ChangeRow>`
    select c.id, c.run_id, c.revision, ${namedActor("c.actor_kind", "c.actor_id")} as actor, c.note, c.is_undo,
      c.erased, c.added_lines, c.removed_lines,
      c.created_at, c.version_count, ${stepsOfChange(wikiId, 0, STEPS_SHOWN)} as versions
    from (select * from changes
      where wiki_id = ${wikiId} and ${changesBefore(query)} ${byKind(query.actor_kind)}
      order by revision desc limit ${sql.lit(CHANGES_PER_PAGE + 1)}) c
    where c.created_at >= ${query.since ?? "-infinity"}
    order by c.revision desc`,
  );
  const [changes, next_cursor] = cutPage(rows, CHANGES_PER_PAGE, (last) => last.revision);
  return {
    changes: changes.map((change) => ({
      ...change,
      versions: change.versions.map(withUndoneBy),
      versions_cursor: change.version_count > STEPS_SHOWN ? String(STEPS_SHOWN) : null,
    })),
    next_cursor,
  };
}

export async function listChangeVersions(
  db: Database,
  reader: Reader,
  changeId: string,
  cursor: string | undefined,
): Promise<{ versions: ChangedNode[]; next_cursor: string | null }> {
  const wikiId = permittedWikiId(reader, "read_history");
  const from = numberCursor(cursor, 0);
  const [change] = await rowsOf(
    db,
    sql<Pick<ChangeRow, "version_count" | "versions">>`
    select version_count, ${stepsOfChange(wikiId, from, STEPS_PER_PAGE)} as versions
    from changes c where wiki_id = ${wikiId} and id = ${changeId}`,
  );
  if (!change) throw new WikiError("not_found", "This wiki has no such change.");
  const next = from + STEPS_PER_PAGE;
  return {
    versions: change.versions.map(withUndoneBy),
    next_cursor: next < change.version_count ? String(next) : null,
  };
}

export async function listRuns(db: Database, reader: Reader, query: FeedQuery): Promise<RunList> {
  const wikiId = permittedWikiId(reader, "read_history");
  const rows = await rowsOf(
    db,
    sql<Run>`
    select r.id, ${namedActor("r.actor_kind", "r.actor_id")} as actor, r.started_at, r.ended_at, r.revision,
      r.change_count, r.version_count, r.note, r.added_lines, r.removed_lines,
      (select erased from ${changeAt(wikiId, "r.revision")} last) as erased,
      (select coalesce(json_agg(json_build_object('id', n.id, 'title', n.title)), '[]') from (
        select v.node_id
        from (select * from changes where wiki_id = ${wikiId} and run_id = r.id order by revision desc limit 8) c, lateral (
          select node_id, step from node_versions where wiki_id = ${wikiId} and revision = c.revision order by step limit 3) v
        group by v.node_id order by max(c.revision) desc, min(v.step) limit 3) latest,
        ${nodeAt(wikiId, "latest.node_id")} n) as nodes
    from runs r
    where wiki_id = ${wikiId} and revision < ${numberCursor(query.cursor, NEWEST)} ${byKind(query.actor_kind)}
    order by revision desc limit ${sql.lit(RUNS_PER_PAGE + 1)}`,
  );
  const [runs, next_cursor] = cutPage(rows, RUNS_PER_PAGE, (last) => last.revision);
  return { runs, next_cursor };
}
