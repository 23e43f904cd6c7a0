import { createHash } from "node:crypto";
import { WikiError } from "@aiwiki/protocol/errors";
import { sql } from "kysely";
import { type Database, rowsOf } from "../../database/connect";
import type { LockedWiki } from "./wiki-lock";

export interface Repeatable {
  request_id?: string | undefined;
}

const REMEMBERED_SINCE = sql`now() - interval '24 hours'`;

/**
 * What makes every creating call safe to retry: a repeat of a request that has a `request_id` gives
 * the first result and creates nothing. The caller holds a lock that the repeat waits for.
 */
export async function once<Result>(
  { db, wikiId, actor }: Pick<LockedWiki, "db" | "wikiId" | "actor">,
  request: Repeatable,
  create: () => Promise<Result>,
): Promise<Result> {
  const requestId = request.request_id;
  if (requestId === undefined) return create();
  const hash = createHash("sha256").update(JSON.stringify(request)).digest("base64url");
  const [first] = await rowsOf(
    db,
    sql<{ content_hash: string; result: Result }>`
    select content_hash, result from requests
    where wiki_id = ${wikiId} and actor_id = ${actor.id} and request_id = ${requestId} and created_at > ${REMEMBERED_SINCE}`,
  );
  if (first?.content_hash === hash) return first.result;
  if (first) {
    throw new WikiError(
      "request_id_reused",
      "That request_id was used for a different write in the last 24 hours. Nothing was written; send this one with a new request_id.",
      { field: "request_id" },
    );
  }
  const result = await create();
  await sql`
    insert into requests values (${wikiId}, ${actor.id}, ${requestId}, ${hash}, ${JSON.stringify(result)})
    on conflict (wiki_id, actor_id, request_id) do update
      set content_hash = excluded.content_hash, result = excluded.result, created_at = now()
  `.execute(db);
  return result;
}

/** The one of a person's wikis that remembers this request of theirs. */
export async function wikiOfRequest(
  db: Database,
  userId: string,
  { request_id: requestId }: Repeatable,
): Promise<string | undefined> {
  if (requestId === undefined) return undefined;
  const [found] = await rowsOf(
    db,
    sql<{ wiki_id: string }>`
    select m.wiki_id from memberships m, lateral (
      select from requests where wiki_id = m.wiki_id and actor_id = m.user_id
        and request_id = ${requestId} and created_at > ${REMEMBERED_SINCE} offset 0) remembered
    where m.user_id = ${userId} limit 1`,
  );
  return found?.wiki_id;
}

export async function dropExpiredRequests(db: Database): Promise<void> {
  await sql`delete from requests where created_at <= ${REMEMBERED_SINCE}`.execute(db);
}
