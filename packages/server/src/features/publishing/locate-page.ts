import { isUuid } from "@aiwiki/protocol/addresses";
import { sql } from "kysely";
import { type Database, rowsOf } from "../../database/connect";
import { FIRST_UUID } from "../../database/node-fragments";
import { wikiOfNode } from "../tree/locate-node";
import { noSuchPage } from "./public-wiki";

/** The path that leads to a node's public page. A private node takes the same steps as an unknown one. */
export async function locatePublicPage(db: Database, nodeId: string): Promise<string> {
  const wikiId = isUuid(nodeId) ? await wikiOfNode(db, nodeId) : undefined;
  const [wiki] = await rowsOf(
    db,
    sql<{ slug: string }>`
    select slug from wikis where id = ${wikiId ?? FIRST_UUID} and visibility = 'public'`,
  );
  if (!wiki) throw noSuchPage();
  return `/w/${wiki.slug}/${nodeId}`;
}
