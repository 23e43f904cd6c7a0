import { sql } from "kysely";
import type { Logger } from "pino";
import { createBreather } from "../../support/breather";
import { type Database, rowsOf } from "../../database/connect";
import type { ContentTables } from "../../database/content-tables";
import { FIRST_UUID } from "../../database/node-fragments";
import { type LinkingNode, replaceLinks, toLinkingNode } from "../links/stored-links";
import { clearSearchIndex, indexNodes } from "../search/search-index";
import { DERIVED_VERSION } from "./version";

type SourceNode = Pick<ContentTables["nodes"], "id" | "title" | "body_md" | "deleted_at">;

const NODES_PER_BATCH = 100;
const BYTES_PER_BATCH = 700_000;

async function rebuildWiki(trx: Database, wikiId: string): Promise<void> {
  const breathe = createBreather();
  await clearSearchIndex(trx, wikiId);
  let after: string | undefined = FIRST_UUID;
  while (after !== undefined) {
    const nodes = await readNodesAfter(trx, wikiId, after);
    const linking: LinkingNode[] = [];
    for (const { id, body_md } of nodes) {
      linking.push(await toLinkingNode(id, body_md));
      await breathe();
    }
    await sql`with ${replaceLinks(wikiId, linking)} select`.execute(trx);
    const live = nodes.filter(({ deleted_at }) => deleted_at === null);
    await indexNodes(trx, wikiId, live);
    after = nodes.at(-1)?.id;
  }
}

function readNodesAfter(db: Database, wikiId: string, after: string): Promise<SourceNode[]> {
  return rowsOf(
    db,
    sql<SourceNode>`
    select id, title, body_md, deleted_at from (
      select *, sum(octet_length(body_md)) over (order by id) - octet_length(body_md) as bytes_before
      from (select * from nodes where wiki_id = ${wikiId} and id > ${after} order by id limit ${sql.lit(NODES_PER_BATCH)}) next) sized
    where bytes_before < ${BYTES_PER_BATCH} order by id`,
  );
}

/**
 * Builds the search index and the links anew, from the nodes, for each wiki that has them at
 * another version. A wiki is one transaction, so an interrupted run goes on where it stopped.
 */
export async function rebuildStaleWikis(db: Database, logger: Logger): Promise<void> {
  const stale = await db
    .selectFrom("wikis")
    .select("id")
    .where("derived_version", "<>", DERIVED_VERSION)
    .execute();
  if (stale.length > 0) logger.info({ wikis: stale.length }, "Rebuilding search and links");
  for (const { id } of stale) {
    await db.transaction().execute(async (trx) => {
      // This takes the wiki's lock. A server that had to wait for it finds the work done.
      const claimed = await trx
        .updateTable("wikis")
        .set({ derived_version: DERIVED_VERSION })
        .where("id", "=", id)
        .where("derived_version", "<>", DERIVED_VERSION)
        .returning("id")
        .executeTakeFirst();
      if (claimed) await rebuildWiki(trx, id);
    });
  }
}
