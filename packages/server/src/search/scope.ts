import { type RawBuilder, sql } from "kysely";
import { type Database, rowsOf } from "../database/connect";

/** The part of a wiki to search: a small subtree's nodes, or the top of a large one. */
export type Scope = { nodeIds: string[] } | { topId: string } | null;

const SMALL_SUBTREE = 1500;

export async function findScope(
  db: Database,
  wikiId: string,
  underId: string | undefined,
): Promise<Scope> {
  if (underId === undefined) return null;
  const nodes = await rowsOf(
    db,
    sql<{ id: string; is_root: boolean }>`
      with recursive down as (
        select id, parent_id is null as is_root from nodes where id = ${underId} and wiki_id = ${wikiId}
        union all
        select child.id, false from down, lateral (
          select id from nodes where parent_id = down.id and deleted_at is null offset 0) child
        where not down.is_root)
      select * from down limit ${SMALL_SUBTREE + 1}`,
  );
  if (nodes[0]?.is_root) return null;
  return nodes.length > SMALL_SUBTREE ? { topId: underId } : { nodeIds: nodes.map(({ id }) => id) };
}

export function isLarge(scope: Scope): scope is { topId: string } {
  return scope !== null && "topId" in scope;
}

/** A condition on `node_id` that is cheap enough to ask of every match. */
export function mayBeInScope(scope: Scope): RawBuilder<boolean> {
  return scope && "nodeIds" in scope
    ? sql`(node_id in (select unnest(${scope.nodeIds}::uuid[]))) is true`
    : sql`true`;
}

/** The rest of the test, which walks up the tree, and so is asked of the best matches first. */
export function isInScope(scope: Scope): RawBuilder<boolean> {
  return isLarge(scope)
    ? sql`exists (
        with recursive up as (
          select node_id as id
          union all
          select (select parent_id from nodes where id = up.id) from up where up.id is not null)
        select from up where id = ${scope.topId})`
    : sql`true`;
}
