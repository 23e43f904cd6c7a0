import type { RecentQueries } from "@aiwiki/protocol/search";
import { sql } from "kysely";
import type { Access } from "../access/permissions";
import type { Database } from "../database/connect";

const QUERIES_KEPT = 20;

export async function listQueries(db: Database, { wiki, actor }: Access): Promise<RecentQueries> {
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
export async function saveQuery(
  db: Database,
  { wiki, actor }: Access,
  text: string,
): Promise<void> {
  await sql`
    with pushed_out as (
      delete from search_queries where id in (
        select id from search_queries where wiki_id = ${wiki.id} and user_id = ${actor.id} and text <> ${text}
        order by created_at desc offset ${QUERIES_KEPT - 1}))
    insert into search_queries (wiki_id, user_id, text) values (${wiki.id}, ${actor.id}, ${text})
    on conflict (wiki_id, user_id, text) do update set created_at = now()`.execute(db);
}

export async function clearQueries(db: Database, { wiki, actor }: Access): Promise<void> {
  await db
    .deleteFrom("search_queries")
    .where("wiki_id", "=", wiki.id)
    .where("user_id", "=", actor.id)
    .execute();
}
