import { type RawBuilder, sql } from "kysely";
import { type Database, rowsOf } from "../../database/connect";
import { survivorOf } from "../../database/merge-fragments";
import { nodeAt } from "../../database/node-fragments";
import { liveNodes, type Scope } from "./scope";
import type { SourcedLink } from "./survey";

function linksFrom(scope: Scope): RawBuilder<unknown> {
  const { wikiId, underId } = scope;
  if (underId === undefined) return sql`(select * from links where wiki_id = ${wikiId})`;
  return sql`(select own.* from ${liveNodes(scope)} source, lateral (
    select * from links where wiki_id = ${wikiId} and source_node_id = source.id
    order by target_node_id offset 0) own)`;
}

/** Whether a link to the node `target`, which is all nulls if unknown, leads to a page. */
function targetIsAlive(wikiId: string): RawBuilder<boolean> {
  return sql`(target.id is not null
    and (target.deleted_at is null or ${survivorOf(wikiId, "target.merged_into")} is not null))`;
}

/** The node links that lead nowhere. Their sources may be deleted too. */
export function readDeadLinks(db: Database, scope: Scope): Promise<SourcedLink[]> {
  return rowsOf(
    db,
    sql<SourcedLink>`
    select link.source_node_id as source_id, link.target_node_id as target,
      case when target.id is null then 'unknown' else 'deleted' end as reason,
      case when target.id is not null then json_build_object('id', target.id, 'title', target.title) end as node
    from ${linksFrom(scope)} link left join ${nodeAt(scope.wikiId, "link.target_node_id")} target on true
    where not ${targetIsAlive(scope.wikiId)}`,
  );
}
