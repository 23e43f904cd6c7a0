import { sql } from "kysely";
import { type Database, rowsOf } from "../../database/connect";
import { bestInScope } from "./scope";
import { type Criteria, meets, type Search } from "./shortlist";
import { SAMPLE } from "./terms";

export interface Count {
  total: number;
  isEstimate: boolean;
}

/** From about this many matches on, counting them all would take longer than the search. */
const ESTIMATED_FROM = 1500;

async function countExactly(db: Database, search: Search, criteria: Criteria): Promise<Count> {
  const matches = sql`select node_id, 0 as rough from search_nodes where ${meets(search, criteria)}`;
  const [row] = await rowsOf(
    db,
    sql<{
      count: number;
    }>`select count(*) from (${bestInScope(search.wikiId, search.scope, matches, null)}) counted`,
  );
  return { total: row?.count ?? 0, isEstimate: false };
}

export async function countResults(
  db: Database,
  search: Search,
  criteria: Criteria,
  mayEstimate: boolean,
): Promise<Count> {
  const { terms, scope, filters } = search;
  if (!mayEstimate || scope || filters.period || filters.openTasks)
    return countExactly(db, search, criteria);
  const [term] = terms;
  if (
    terms.length === 1 &&
    term?.phrase === null &&
    term.matches >= ESTIMATED_FROM &&
    term.core === term.query
  ) {
    return { total: term.matches, isEstimate: true };
  }
  const [row] = await rowsOf(
    db,
    sql<{ estimate: number; exact: number | null }>`
      select estimate, case when estimate < ${ESTIMATED_FROM} then (
        select count(*) from search_nodes where ${meets(search, criteria)}) end as exact
      from (
        select count(*) * ${SAMPLE.oneIn} as estimate from search_nodes
        where ${meets(search, criteria, sql`strip(words)`)} and ${SAMPLE.holds}) sample`,
  );
  return { total: row?.exact ?? row?.estimate ?? 0, isEstimate: row?.exact === null };
}
