import { type RawBuilder, sql } from "kysely";
import { openTaskLexeme, wikiKey } from "./lexemes";

/** Both ends are in it. */
export interface Period {
  since: string;
  until: string;
}

export interface Filters {
  /** Only nodes that were written to in it, whatever has happened to them since. */
  period: Period | null;
  openTasks: boolean;
}

/** A condition on a row of `node_versions`. Moving, deleting and tidying note nothing. */
export const IS_WRITING = sql<boolean>`op not in ('move', 'delete') and part_of is null`;

/** The steps that wrote to a node in a period, as `node_id` and `created_at`. */
export function writesIn(wikiId: string, { since, until }: Period): RawBuilder<unknown> {
  return sql`(
    select step.node_id, c.created_at from changes c, lateral (
      select node_id from node_versions
      where wiki_id = ${wikiId} and revision = c.revision and ${IS_WRITING} order by step offset 0) step
    where c.wiki_id = ${wikiId} and c.created_at between ${since} and ${until} order by c.created_at)`;
}

/** A condition on a row of `search_nodes`. */
export function hasOpenTasks(wikiId: string): RawBuilder<boolean> {
  return sql`words @@ ${openTaskLexeme(wikiKey(wikiId))}::tsquery`;
}

/** A condition on a row of `search_nodes`. */
export function passes(wikiId: string, { period, openTasks }: Filters): RawBuilder<boolean> {
  const isWritten =
    period && sql`(node_id in (select node_id from ${writesIn(wikiId, period)} writes)) is true`;
  return sql`${openTasks ? hasOpenTasks(wikiId) : sql`true`} and ${isWritten ?? sql`true`}`;
}
