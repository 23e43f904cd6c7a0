import type { Version, VersionDetail, VersionList } from "@aiwiki/protocol/history";
import { sql } from "kysely";
import { type Database, rowsOf } from "../database/connect";
import { cutPage, numberCursor } from "../paging";
import { namedActor, nodeWithId, pathTo } from "../tree/fragments";
import { possibleTargets, readLinkTitles } from "../tree/links";
import { nodeNotFound, versionNotFound } from "../tree/refusals";

const VERSIONS_PER_PAGE = 50;

const STEP_WITH_CHANGE = sql.raw(`node_versions v, lateral (
  select id, note from changes where wiki_id = v.wiki_id and revision = v.revision offset 0) c`);
const VERSION_COLUMNS = sql`v.version, v.op, ${namedActor("v.actor_kind", "v.actor_id")} as actor, c.note, c.id as change_id, v.created_at`;

export interface VersionQuery {
  cursor?: string | undefined;
  since?: string | undefined;
}

/** Deleted nodes have a history too. */
export async function readState(
  db: Database,
  wikiId: string,
  nodeId: string,
): Promise<VersionDetail["current"]> {
  const [node] = await rowsOf(
    db,
    sql<VersionDetail["current"]>`
    select id, title, body_md, version, deleted_at is not null as deleted from ${nodeWithId(wikiId, nodeId)} n`,
  );
  if (!node) throw nodeNotFound(nodeId);
  return node;
}

export async function listVersions(
  db: Database,
  wikiId: string,
  nodeId: string,
  { cursor, since }: VersionQuery,
): Promise<VersionList> {
  const { body_md: _body, ...node } = await readState(db, wikiId, nodeId);
  const rows = await rowsOf(
    db,
    sql<Version>`
    select ${VERSION_COLUMNS} from ${STEP_WITH_CHANGE}
    where v.node_id = ${node.id} and v.version < ${Math.min(numberCursor(cursor, node.version), node.version)}
      and v.created_at >= ${since ?? "-infinity"}
    order by v.version desc limit ${sql.lit(VERSIONS_PER_PAGE + 1)}`,
  );
  const [versions, next_cursor] = cutPage(rows, VERSIONS_PER_PAGE, (last) => last.version);
  return { node, versions, next_cursor };
}

export async function readVersion(
  db: Database,
  wikiId: string,
  nodeId: string,
  version: number,
): Promise<VersionDetail> {
  const current = await readState(db, wikiId, nodeId);
  // The state after a step is the next step's snapshot, or the node itself.
  const [row] = await rowsOf(
    db,
    sql<Omit<VersionDetail, "current" | "link_titles">>`
    select ${VERSION_COLUMNS}, v.snapshot_title, v.snapshot_body, v.snapshot_parent_id, v.moved,
      v.snapshot_deleted_with is not null as snapshot_deleted, ${pathTo("v.snapshot_parent_id")} as snapshot_path,
      json_build_object('title', later.title, 'body_md', later.body_md, 'path', ${pathTo("later.parent_id")}) as after
    from ${STEP_WITH_CHANGE}, lateral (
      select snapshot_title as title, snapshot_body as body_md, snapshot_parent_id as parent_id
      from node_versions where node_id = v.node_id and version = v.version + 1
      union all
      select title, body_md, parent_id from nodes where id = v.node_id and version = v.version + 1) later
    where v.node_id = ${current.id} and v.version = ${version}`,
  );
  if (!row) throw versionNotFound(current, version);
  const link_titles = await readLinkTitles(
    db,
    wikiId,
    possibleTargets([row.snapshot_body, row.after.body_md]),
  );
  return { ...row, current, link_titles };
}
