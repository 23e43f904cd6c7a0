import { isUuid } from "@aiwiki/protocol/addresses";
import type { DeletedList, DeletedNode } from "@aiwiki/protocol/history";
import { sql } from "kysely";
import { permittedWikiId, type Reader } from "../access/permissions";
import { type Database, rowsOf } from "../../database/connect";
import { cutPage, invalidCursor, numberCursor } from "../../support/paging";
import { survivorOf } from "../../database/merge-fragments";
import { namedActor, pathTo } from "../../database/node-fragments";

const DELETED_PER_PAGE = 50;

/** The cursor is the last node's time of deletion and its id, so it holds if that node is restored. */
function readCursor(cursor: string | undefined): [time: string, id: string] {
  if (cursor === undefined) return ["infinity", "ffffffff-ffff-ffff-ffff-ffffffffffff"];
  const [milliseconds = "", id = ""] = cursor.split("_");
  if (!isUuid(id) || milliseconds.length > 13) throw invalidCursor();
  return [new Date(numberCursor(milliseconds, 0)).toISOString(), id];
}

/**
 * The tops of deleted subtrees, latest first. Each has the title that it comes back with: the one
 * from before its last step, since an undo that deletes a node may also put an older title back.
 */
export async function listDeleted(
  db: Database,
  reader: Reader,
  cursor: string | undefined,
): Promise<DeletedList> {
  const wikiId = permittedWikiId(reader, "read_history");
  const [time, id] = readCursor(cursor);
  const rows = await rowsOf(
    db,
    sql<DeletedNode>`
    select n.id, n.version, n.deleted_at, ${namedActor("n.updated_by_kind", "n.updated_by_id")} as deleted_by,
      (select snapshot_title from node_versions
        where wiki_id = ${wikiId} and node_id = n.id and version = n.version - 1) as title,
      (select count(*) - 1 from nodes where wiki_id = ${wikiId} and deleted_with = n.id) as descendants,
      (select deleted_with is not null from nodes where wiki_id = ${wikiId} and id = n.parent_id) as parent_deleted,
      ${pathTo(wikiId, "n.parent_id")} as path, ${survivorOf(wikiId, "n.merged_into")} as merged_into
    from nodes n
    where n.wiki_id = ${wikiId} and n.deleted_with = n.id and (n.deleted_at, n.id) < (${time}, ${id})
    order by n.deleted_at desc, n.id desc limit ${sql.lit(DELETED_PER_PAGE + 1)}`,
  );
  const [nodes, next_cursor] = cutPage(
    rows,
    DELETED_PER_PAGE,
    (last) => `${Date.parse(last.deleted_at)}_${last.id}`,
  );
  return { nodes, next_cursor };
}
