import type { RecentQueries } from "@aiwiki/protocol/search";
import { sql } from "kysely";
import { wikiNotFound } from "../access/authenticate";
import { type Access, requirePermission } from "../access/permissions";
import type { Database } from "../../database/connect";

const QUERIES_KEPT = 20;

export async function listQueries(db: Database, access: Access): Promise<RecentQueries> {
  requirePermission(access, "keep_queries");
  const { wiki, actor } = access;
  const queries = await db
    .selectFrom("search_queries")
    .select(["text", "created_at"])
    .where("wiki_id", "=", wiki.id)
    .where("user_id", "=", actor.id)
    .orderBy("created_at", "desc")
    .execute();
  return { queries };
}

/** Keeps the person's latest queries in this wiki, each once. */
export async function saveQuery(db: Database, access: Access, text: string): Promise<void> {
  requirePermission(access, "keep_queries");
  const { wiki, actor } = access;
  // The wiki's row is held first, so that its deletion comes wholly before or after.
  const { numAffectedRows } = await sql`
    with living as (select id from wikis where id = ${wiki.id} for key share),
    pushed_out as (
      delete from search_queries where id in (
        select id from search_queries where wiki_id = ${wiki.id} and user_id = ${actor.id} and text <> ${text}
        order by created_at desc offset ${QUERIES_KEPT - 1}))
    insert into search_queries (wiki_id, user_id, text) select id, ${actor.id}, ${text} from living
    on conflict (wiki_id, user_id, text) do update set created_at = now()`.execute(db);
  if (numAffectedRows === 0n) throw wikiNotFound();
}

export async function clearQueries(db: Database, access: Access): Promise<void> {
  requirePermission(access, "keep_queries");
  const { wiki, actor } = access;
  await db
    .deleteFrom("search_queries")
    .where("wiki_id", "=", wiki.id)
    .where("user_id", "=", actor.id)
    .execute();
}
