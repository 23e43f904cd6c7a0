import { isUuid } from "@aiwiki/protocol/addresses";
import { WikiError } from "@aiwiki/protocol/errors";
import { sql } from "kysely";
import { type Caller, presentRole } from "../access/authenticate";
import { type Database, rowsOf } from "../../database/connect";

function inNoWiki(): WikiError {
  return new WikiError("not_found", "None of your wikis has this node.");
}

/**
 * The one lookup that knows no wiki. `uuid_send` keeps all others from the index `nodes_by_id`, and
 * ordering a range by it keeps this one from any other index.
 */
export async function wikiOfNode(db: Database, nodeId: string): Promise<string | undefined> {
  const [row] = await rowsOf(
    db,
    sql<{ wiki_id: string }>`
    select wiki_id from nodes where uuid_send(id) >= uuid_send(${nodeId}) and uuid_send(id) <= uuid_send(${nodeId})
    order by uuid_send(id) limit 1`,
  );
  return row?.wiki_id;
}

/** Which of the caller's wikis holds a node. One in another wiki looks like one that doesn't exist. */
export async function locateNode(db: Database, caller: Caller, nodeId: string): Promise<string> {
  const wikiId = isUuid(nodeId) ? await wikiOfNode(db, nodeId) : undefined;
  if (wikiId === undefined) throw inNoWiki();
  await presentRole(db, wikiId, caller).catch((error: unknown) => {
    throw error instanceof WikiError && error.status < 500 ? inNoWiki() : error;
  });
  return wikiId;
}
