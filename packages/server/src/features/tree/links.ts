import { isUuid } from "@aiwiki/protocol/addresses";
import type { NodeLabel } from "@aiwiki/protocol/nodes";
import { type RawBuilder, sql } from "kysely";
import { permittedWikiId, type Reader } from "../access/permissions";
import { type Database, rowsOf } from "../../database/connect";
import { cutPage, invalidCursor } from "../../support/paging";
import { idsLeadingTo, nodeToRead } from "../../database/merge-fragments";
import { FIRST_UUID, nodeAt } from "../../database/node-fragments";
import { requireLive } from "./refusals";

const BACKLINKS_PER_PAGE = 100;

export interface Backlinks {
  backlinks: NodeLabel[];
  next_cursor: string | null;
}

/** The live nodes that link to `nodes n`, one more than a page of them, for `cutBacklinks`. */
export function backlinksOf(wikiId: string, after = FIRST_UUID): RawBuilder<NodeLabel[]> {
  const most = sql.lit(BACKLINKS_PER_PAGE + 1);
  return sql`(select coalesce(json_agg(found order by id), '[]') from (
    select distinct linking.* from ${idsLeadingTo(wikiId, "n.id")} target, lateral (
      select source.id, source.title
      from links l, ${nodeAt(wikiId, "l.source_node_id")} source
      where l.wiki_id = ${wikiId} and l.target_node_id = target.id and l.source_node_id > ${after}
        and source.id <> n.id and source.deleted_at is null
      order by l.source_node_id limit ${most}) linking
    order by id limit ${most}) found)`;
}

export function cutBacklinks(found: NodeLabel[]): Backlinks {
  const [page, next_cursor] = cutPage(found, BACKLINKS_PER_PAGE, (last) => last.id);
  return { backlinks: page.sort((a, b) => a.title.localeCompare(b.title)), next_cursor };
}

export async function listBacklinks(
  db: Database,
  reader: Reader,
  nodeId: string,
  cursor?: string,
): Promise<Backlinks> {
  const wikiId = permittedWikiId(reader, "read");
  if (cursor !== undefined && !isUuid(cursor)) throw invalidCursor();
  const [row] = await rowsOf(
    db,
    sql<NodeLabel & { deleted: boolean; found: NodeLabel[] }>`
    select id, title, deleted_at is not null as deleted, ${backlinksOf(wikiId, cursor)} as found
    from ${nodeToRead(wikiId, nodeId)} n`,
  );
  return cutBacklinks(requireLive(row, nodeId).found);
}
