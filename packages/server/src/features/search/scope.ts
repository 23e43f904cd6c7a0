import { type RawBuilder, sql } from "kysely";
import { type Database, rowsOf } from "../../database/connect";
import { ancestorIds, childrenOf } from "../../database/node-fragments";

/** The part of a wiki to search: a small subtree's nodes, or the top of a large one. */
export type Scope = { nodeIds: string[] } | { topId: string } | null;

const SMALL_SUBTREE = 1500;
/** Past this many of the best matches, listing a large subtree is quicker than walking up to it. */
const MOST_WALKS = 400;

function subtree(wikiId: string, topId: string): RawBuilder<{ id: string }> {
  return sql`
    with recursive down as (
      select ${topId}::uuid as id
      union all
      select child.id from down, ${childrenOf(wikiId, "down.id")} child where child.deleted_at is null)
    select id from down`;
}

export async function findScope(
  db: Database,
  wikiId: string,
  underId: string | undefined,
): Promise<Scope> {
  if (underId === undefined) return null;
  const nodes = await rowsOf(
    db,
    sql<{ id: string }>`${subtree(wikiId, underId)} limit ${SMALL_SUBTREE + 1}`,
  );
  return nodes.length > SMALL_SUBTREE ? { topId: underId } : { nodeIds: nodes.map(({ id }) => id) };
}

/** The `size` best rows in the scope, or all, of a query whose rows have a `node_id` and a `rough` score. */
export function bestInScope(
  wikiId: string,
  scope: Scope,
  matches: RawBuilder<unknown>,
  size: number | null,
): RawBuilder<unknown> {
  const bestFirst = sql`order by rough desc, node_id`;
  if (scope === null) return sql`${matches} ${bestFirst} limit ${size}`;
  if ("nodeIds" in scope) {
    return sql`
      select * from (${matches}) matches
      where (node_id in (select unnest(${scope.nodeIds}::uuid[]))) is true ${bestFirst} limit ${size}`;
  }
  return sql`
    select * from (
      select *, row_number() over (${bestFirst} rows unbounded preceding) from (${matches}) matches
    ) ranked
    where case when row_number <= ${MOST_WALKS}
      then ${ancestorIds(wikiId, "ranked.node_id")}::jsonb ? ${scope.topId}
      else node_id in (${subtree(wikiId, scope.topId)}) end
    limit ${size}`;
}
