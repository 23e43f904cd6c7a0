import { WikiError } from "@aiwiki/protocol/errors";
import type { UndoRequest } from "@aiwiki/protocol/history";
import { sql } from "kysely";
import { type Database, rowsOf } from "../../database/connect";
import type { Tables } from "../../database/tables";

export type PastStep = Pick<
  Tables["node_versions"],
  | "node_id"
  | "version"
  | "revision"
  | "step"
  | "op"
  | "moved"
  | "reverts_to"
  | "snapshot_parent_id"
  | "snapshot_after_id"
  | "snapshot_deleted_with"
>;

export type SceneNode = Pick<Tables["nodes"], "id" | "parent_id" | "title" | "deleted_with">;

/** All that an undo needs to know, with no bodies. */
export interface Scene {
  rootId: string;
  /** The changes to undo. */
  revisions: Set<number>;
  /** For each node that they touched, its steps from the first of theirs on, oldest first. */
  steps: Map<string, PastStep[]>;
  /** Those nodes, all their old and present ancestors, and the children of those that may be deleted. */
  nodes: Map<string, SceneNode>;
}

async function readRevisions(
  db: Database,
  wikiId: string,
  { change_ids, run_id }: UndoRequest,
): Promise<number[]> {
  if ((change_ids === undefined) === (run_id === undefined)) {
    throw new WikiError("invalid_input", "Give either change_ids or run_id.");
  }
  const rows = await rowsOf(
    db,
    sql<{ revision: number; wiki_id: string }>`
    select revision, wiki_id from changes where ${change_ids ? sql`id = any(${change_ids}::uuid[])` : sql`run_id = ${run_id}`}`,
  );
  const revisions = rows
    .filter(({ wiki_id }) => wiki_id === wikiId)
    .map(({ revision }) => revision);
  if (revisions.length < (change_ids ? new Set(change_ids).size : 1)) {
    throw new WikiError("not_found", "This wiki has no such change or run. Nothing was undone.");
  }
  return revisions;
}

export async function readScene(
  db: Database,
  wikiId: string,
  rootId: string,
  request: UndoRequest,
): Promise<Scene> {
  const revisions = await readRevisions(db, wikiId, request);
  // The root's creation is the wiki's own, and is never undone.
  const rows = await rowsOf(
    db,
    sql<PastStep>`
    select later.* from (
      select v.node_id, min(v.version) as version, min(array[v.revision, v.step]) as first_step
      from unnest(${revisions}::bigint[]) as undone (revision), lateral (
        select * from node_versions where wiki_id = ${wikiId} and revision = undone.revision offset 0) v
      where not (v.node_id = ${rootId} and v.version = 0)
      group by v.node_id) touched,
    lateral (
      select node_id, version, revision, step, op, moved, reverts_to, snapshot_parent_id, snapshot_after_id, snapshot_deleted_with
      from node_versions where node_id = touched.node_id and version >= touched.version offset 0) later
    order by touched.first_step, later.version`,
  );

  const steps = new Map<string, PastStep[]>();
  const involved = new Set([rootId]);
  const parents = new Set<string>();
  for (const step of rows) {
    const { node_id: id, snapshot_parent_id: oldParentId } = step;
    if (!steps.get(id)?.push(step)) steps.set(id, [step]);
    involved.add(id);
    if (step.op === "create" || step.snapshot_deleted_with !== null) parents.add(id);
    if (step.moved && oldParentId !== null) involved.add(oldParentId);
  }
  const nodes = await readNodes(db, [...involved], [...parents]);
  return {
    rootId,
    revisions: new Set(revisions),
    steps,
    nodes: new Map(nodes.map((node) => [node.id, node])),
  };
}

function readNodes(
  db: Database,
  ids: readonly string[],
  parentIds: readonly string[],
): Promise<SceneNode[]> {
  return rowsOf(
    db,
    sql<SceneNode>`
    with recursive involved (id) as (
      select unnest(${ids}::uuid[])
      union
      select n.parent_id from involved, lateral (select parent_id from nodes where id = involved.id offset 0) n)
    select n.id, n.parent_id, n.title, n.deleted_with
    from (
      select id from involved
      union
      select child.id from unnest(${parentIds}::uuid[]) as parent (id),
        lateral (select id from nodes where parent_id = parent.id offset 0) child) wanted,
    lateral (select * from nodes where id = wanted.id offset 0) n`,
  );
}

/** All children, deleted ones included, of each of these parents, in order. */
export function readSiblings(db: Database, parentIds: readonly string[]): Promise<SiblingRow[]> {
  return rowsOf(
    db,
    sql<SiblingRow>`
    select id, parent_id, position from nodes where parent_id = any(${parentIds}::uuid[]) order by parent_id, position`,
  );
}

export interface SiblingRow {
  id: string;
  parent_id: string;
  position: number;
}
