import { WikiError } from "@aiwiki/protocol/errors";
import type { UndoRequest } from "@aiwiki/protocol/history";
import { sql } from "kysely";
import { rowsOf } from "../../database/connect";
import type { LockedWiki } from "../../tree/write/step";
import type { KnownNode, NextStep, PastStep, UndoFacts } from "./facts";

// Joins are lateral and end in `offset 0`, which keeps them index lookups whatever the statistics.

/** A wiki in a transaction that sees one state of it: under its lock, or in a snapshot. */
type SteadyWiki = Pick<LockedWiki, "db" | "wikiId" | "rootId">;

async function readChosen(
  { db, wikiId }: SteadyWiki,
  { change_ids, run_id }: UndoRequest,
): Promise<number[]> {
  if ((change_ids === undefined) === (run_id === undefined)) {
    throw new WikiError("invalid_input", "Give either change_ids or run_id.");
  }
  const found = change_ids
    ? sql`unnest(${[...new Set(change_ids)]}::uuid[]) as asked (id), lateral (
        select revision from changes where wiki_id = ${wikiId} and id = asked.id offset 0) change`
    : sql`changes where wiki_id = ${wikiId} and run_id = ${run_id}`;
  const rows = await rowsOf(db, sql<{ revision: number }>`select revision from ${found}`);
  if (rows.length < (change_ids ? new Set(change_ids).size : 1)) {
    throw new WikiError("not_found", "This wiki has no such change or run. Nothing was undone.");
  }
  return rows.map(({ revision }) => revision);
}

/** The root's creation is the wiki's own, and is never undone. */
function readSteps({ db, wikiId, rootId }: SteadyWiki, chosen: number[]): Promise<PastStep[]> {
  return rowsOf(
    db,
    sql<PastStep>`
    select later.* from (
      select v.node_id, min(v.version) as version, min(array[v.revision, v.step]) as first_step
      from unnest(${chosen}::bigint[]) as undone (revision), lateral (
        select node_id, version, revision, step from node_versions
        where wiki_id = ${wikiId} and revision = undone.revision offset 0) v
      where not (v.node_id = ${rootId} and v.version = 0)
      group by v.node_id) touched,
    lateral (
      select node_id, version, revision, step, op, moved, reverts_to, snapshot_parent_id, snapshot_after_id, snapshot_deleted_with
      from node_versions
      where wiki_id = ${wikiId} and node_id = touched.node_id and version >= touched.version offset 0) later
    order by touched.first_step, later.version`,
  );
}

/** The nodes `ids` with their ancestors, and the children of `parentIds`. */
function readNodes(
  { db, wikiId }: SteadyWiki,
  ids: readonly string[],
  parentIds: readonly string[],
): Promise<KnownNode[]> {
  return rowsOf(
    db,
    sql<KnownNode>`
    with recursive involved (id) as (
      select unnest(${ids}::uuid[])
      union
      select n.parent_id from involved, lateral (
        select parent_id from nodes where wiki_id = ${wikiId} and id = involved.id offset 0) n)
    select n.* from (
      select id from involved
      union
      select child.id from unnest(${parentIds}::uuid[]) as parent (id), lateral (
        select id from nodes where wiki_id = ${wikiId} and parent_id = parent.id offset 0) child) wanted,
    lateral (
      select id, parent_id, title, deleted_with from nodes where wiki_id = ${wikiId} and id = wanted.id offset 0) n`,
  );
}

/** With `nextSteps`, the facts also know all that `factsAt` needs to take those steps back. */
export async function readFacts(
  wiki: SteadyWiki,
  request: UndoRequest,
  nextSteps: readonly NextStep[] = [],
): Promise<UndoFacts> {
  const chosen = await readChosen(wiki, request);
  const steps = new Map<string, PastStep[]>();
  const involved = new Set([wiki.rootId]);
  const parents = new Set<string>();
  for (const step of await readSteps(wiki, chosen)) {
    const { node_id: id, snapshot_parent_id: oldParentId } = step;
    if (!steps.get(id)?.push(step)) steps.set(id, [step]);
    involved.add(id);
    if (step.op === "create" || step.snapshot_deleted_with !== null) parents.add(id);
    if (step.moved && oldParentId !== null) involved.add(oldParentId);
  }
  for (const { node_id: id, snapshot_parent_id: oldParentId } of nextSteps) {
    if (oldParentId !== null) involved.add(id).add(oldParentId);
  }
  const nodes = await readNodes(wiki, [...involved], [...parents]);
  return {
    rootId: wiki.rootId,
    chosen: new Set(chosen),
    steps,
    nodes: new Map(nodes.map((node) => [node.id, node])),
  };
}

/** The first step of each node that has changed since a revision. */
export function readNextSteps({ db, wikiId }: SteadyWiki, revision: number): Promise<NextStep[]> {
  return rowsOf(
    db,
    sql<NextStep>`
    select distinct on (node_id) node_id, op, snapshot_parent_id, snapshot_deleted_with
    from node_versions where wiki_id = ${wikiId} and revision > ${revision}
    order by node_id, version`,
  );
}
