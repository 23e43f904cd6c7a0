import type { Version, VersionDetail, VersionList } from "@aiwiki/protocol/history";
import type { NodeLabel } from "@aiwiki/protocol/nodes";
import { type RawBuilder, sql } from "kysely";
import { permittedWikiId, type Reader } from "../access/permissions";
import { type Database, rowsOf } from "../../database/connect";
import { changeAt, namedActor, nodeWithId, pathTo } from "../../database/node-fragments";
import { possibleTargets, readLinkTitles } from "../links/link-targets";
import { cutPage, numberCursor } from "../../support/paging";
import { nodeNotFound, versionNotFound } from "../tree/refusals";
import { readVersionTexts } from "../tree/versions/read-texts";
import { laterUndos, type WithLaterUndos, withUndoneBy } from "./taken-back";

type NodeState = VersionDetail["current"];

interface StepRow
  extends
    WithLaterUndos<Version>,
    Pick<VersionDetail, "snapshot_parent_id" | "snapshot_deleted" | "snapshot_path" | "moved"> {
  after_path: NodeLabel[];
}

const VERSIONS_PER_PAGE = 50;

/** Of the step `v` and its change `c`. */
function versionColumns(wikiId: string): RawBuilder<unknown> {
  return sql`v.version, v.op, ${namedActor("v.actor_kind", "v.actor_id")} as actor, c.note, c.id as change_id, v.created_at,
    c.is_undo, c.erased, v.part_of, v.added_lines, v.removed_lines, ${laterUndos(wikiId)}`;
}

export interface VersionQuery {
  cursor?: string | undefined;
  since?: string | undefined;
}

/** Deleted nodes have a history too. */
export async function readState(db: Database, reader: Reader, nodeId: string): Promise<NodeState> {
  const wikiId = permittedWikiId(reader, "read_history");
  const [node] = await rowsOf(
    db,
    sql<NodeState>`
    select id, title, body_md, version, deleted_at is not null as deleted from ${nodeWithId(wikiId, nodeId)} n`,
  );
  if (!node) throw nodeNotFound(nodeId);
  return node;
}

export async function listVersions(
  db: Database,
  reader: Reader,
  nodeId: string,
  { cursor, since }: VersionQuery,
): Promise<VersionList> {
  const wikiId = permittedWikiId(reader, "read_history");
  const { body_md: _body, ...node } = await readState(db, reader, nodeId);
  const rows = await rowsOf(
    db,
    sql<WithLaterUndos<Version>>`
    select ${versionColumns(wikiId)} from node_versions v, ${changeAt(wikiId, "v.revision")} c
    where v.wiki_id = ${wikiId} and v.node_id = ${node.id}
      and v.version < ${Math.min(numberCursor(cursor, node.version), node.version)}
      and v.created_at >= ${since ?? "-infinity"}
    order by v.version desc limit ${sql.lit(VERSIONS_PER_PAGE + 1)}`,
  );
  const [versions, next_cursor] = cutPage(rows, VERSIONS_PER_PAGE, (last) => last.version);
  return { node, versions: versions.map(withUndoneBy), next_cursor };
}

/** Joins the step that took the node `n` on from a version. It led to the next version, or to `n` itself. */
function stepFrom(wikiId: string, version: number): RawBuilder<StepRow> {
  return sql`lateral (
    select ${versionColumns(wikiId)}, v.snapshot_parent_id, v.moved, v.snapshot_deleted_with is not null as snapshot_deleted,
      ${pathTo(wikiId, "v.snapshot_parent_id")} as snapshot_path, ${pathTo(wikiId, "later.parent_id")} as after_path
    from node_versions v, ${changeAt(wikiId, "v.revision")} c, lateral (
      select snapshot_parent_id as parent_id from node_versions
      where wiki_id = ${wikiId} and node_id = n.id and version = v.version + 1
      union all
      select n.parent_id where n.version = v.version + 1) later
    where v.wiki_id = ${wikiId} and v.node_id = n.id and v.version = ${version} offset 0)`;
}

export async function readVersion(
  db: Database,
  reader: Reader,
  nodeId: string,
  version: number,
): Promise<VersionDetail> {
  const wikiId = permittedWikiId(reader, "read_history");
  const [row] = await rowsOf(
    db,
    sql<{ current: NodeState } & (StepRow | { version: null })>`
    select step.*, json_build_object('id', n.id, 'title', n.title, 'body_md', n.body_md, 'version', n.version,
      'deleted', n.deleted_at is not null) as current
    from ${nodeWithId(wikiId, nodeId)} n left join ${stepFrom(wikiId, version)} step on true`,
  );
  if (!row) throw nodeNotFound(nodeId);
  if (row.version === null) throw versionNotFound(row.current, version);
  const { id } = row.current;
  const [before, after] = await readVersionTexts(db, wikiId, id, version, version + 1);
  const { after_path, ...detail } = withUndoneBy(row);
  return {
    ...detail,
    snapshot_title: before.title,
    snapshot_body: before.body_md,
    after: { ...after, path: after_path },
    link_titles: await readLinkTitles(db, reader, possibleTargets([before.body_md, after.body_md])),
  };
}
