import { type RawBuilder, sql } from "kysely";
import { type Database, rowsOf } from "../../database/connect";
import { survivorOf } from "../../database/merge-fragments";
import { nodeAt } from "../../database/node-fragments";
import { liveNodes, type Scope } from "./scope";
import type { SourcedLink } from "./survey";

const ENDS = {
  links: ["source_node_id", "target_node_id"],
  file_uses: ["node_id", "file_id"],
} as const;

function linksFrom(scope: Scope, table: keyof typeof ENDS): RawBuilder<unknown> {
  const { wikiId, underId } = scope;
  const all = sql`select * from ${sql.table(table)} where wiki_id = ${wikiId}`;
  if (underId === undefined) return sql`(${all})`;
  const [source, target] = ENDS[table];
  return sql`(select own.* from ${liveNodes(scope)} source, lateral (
    ${all} and ${sql.ref(source)} = source.id order by ${sql.ref(target)} offset 0) own)`;
}

/** Whether a link to the node `target`, which is all nulls if unknown, leads to a page. */
function targetIsAlive(wikiId: string): RawBuilder<boolean> {
  return sql`(target.id is not null
    and (target.deleted_at is null or ${survivorOf(wikiId, "target.merged_into")} is not null))`;
}

/** The links to nodes and files that lead nowhere. Their sources may be deleted too. */
export function readDeadLinks(db: Database, scope: Scope): Promise<SourcedLink[]> {
  return rowsOf(
    db,
    sql<SourcedLink>`
    select link.source_node_id as source_id, link.target_node_id::text as target,
      case when target.id is null then 'unknown' else 'deleted' end as reason,
      case when target.id is not null then json_build_object('id', target.id, 'title', target.title) end as node
    from ${linksFrom(scope, "links")} link left join ${nodeAt(scope.wikiId, "link.target_node_id")} target on true
    where not ${targetIsAlive(scope.wikiId)}
    union all
    select used.node_id, 'attachment:' || used.file_id, 'attachment', null from ${linksFrom(scope, "file_uses")} used
    where not exists (select from files where wiki_id = ${scope.wikiId} and id = used.file_id offset 0)`,
  );
}
