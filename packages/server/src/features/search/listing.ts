import { type RawBuilder, sql } from "kysely";
import { type Database, rowsOf } from "../../database/connect";
import { inWiki, nodeAt } from "../../database/node-fragments";
import { type Filters, hasOpenTasks, writesIn } from "./filters";
import { bestInScope, type Scope } from "./scope";

/** The live nodes that pass the filters, each with its date as its score. */
function datedNodes(wikiId: string, { period, openTasks }: Filters): RawBuilder<unknown> {
  const withTasks = sql`(select node_id from search_nodes where ${hasOpenTasks(wikiId)} and ${inWiki(wikiId)})`;
  if (period === null) {
    return sql`select node_id, n.updated_at as rough from ${withTasks} found, ${nodeAt(wikiId, "found.node_id")} n`;
  }
  return sql`
    select node_id, rough from (
      select node_id, max(created_at) as rough from ${writesIn(wikiId, period)} writes
      where ${openTasks ? sql`(node_id in ${withTasks}) is true` : sql`true`} group by node_id
    ) found, ${nodeAt(wikiId, "found.node_id")} n where n.deleted_at is null`;
}

/** A search with no query: a page of the nodes that pass the filters, newest first. */
export async function listNodes(
  db: Database,
  { wikiId, filters, scope }: { wikiId: string; filters: Filters; scope: Scope },
  offset: number,
  limit: number,
): Promise<{ ids: string[]; total: number }> {
  const rows = await rowsOf(
    db,
    sql<{ id: string; total: number }>`
      select node_id as id, count(*) over () as total
      from (${bestInScope(wikiId, scope, datedNodes(wikiId, filters), null)}) listed
      order by rough desc, node_id offset ${offset} limit ${limit}`,
  );
  return { ids: rows.map(({ id }) => id), total: rows[0]?.total ?? 0 };
}
