import { sql } from "kysely";
import { type Database, rowsOf } from "../../database/connect";
import { nodeAt } from "../../database/node-fragments";
import type { IndexedNode } from "../search/index-rows";
import { indexNodes } from "../search/search-index";
import { usersOf } from "./file-details";

const NODES_PER_BATCH = 20;

/** A node is found by its files' names, so it is indexed anew when one changes or goes. Gives how many were. */
export async function reindexUsersOf(
  trx: Database,
  wikiId: string,
  fileIds: readonly string[],
): Promise<number> {
  const users = await rowsOf(
    trx,
    sql<{ id: string }>`
    select distinct using_it.id from unnest(${fileIds}::text[]) as f (id), lateral ${usersOf(wikiId, "f.id")} using_it`,
  );
  for (let start = 0; start < users.length; start += NODES_PER_BATCH) {
    const ids = users.slice(start, start + NODES_PER_BATCH).map(({ id }) => id);
    const nodes = await rowsOf(
      trx,
      sql<IndexedNode>`
      select n.id, n.title, n.body_md from unnest(${ids}::uuid[]) as given (id), ${nodeAt(wikiId, "given.id")} n`,
    );
    await indexNodes(trx, wikiId, nodes);
  }
  return users.length;
}
