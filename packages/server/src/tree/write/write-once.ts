import { createHash } from "node:crypto";
import { WikiError } from "@aiwiki/protocol/errors";
import { sql } from "kysely";
import type { Access } from "../../access/permissions";
import { type Database, rowsOf } from "../../database/connect";
import type { LockedWiki } from "./step";
import { withLockedWiki } from "./wiki-lock";

interface Written {
  change_id: string | null;
  revision: number;
}

const REMEMBERED_SINCE = sql`now() - interval '24 hours'`;
const NOTHING_TO_KEEP = new Error("Rolls back a change that wrote nothing");

async function firstResult<Result>(
  { db, wikiId, actor }: LockedWiki,
  requestId: string,
  hash: string,
): Promise<Result | undefined> {
  const [first] = await rowsOf(
    db,
    sql<{ content_hash: string; result: Result }>`
    select content_hash, result from requests
    where wiki_id = ${wikiId} and actor_id = ${actor.id} and request_id = ${requestId} and created_at > ${REMEMBERED_SINCE}`,
  );
  if (first && first.content_hash !== hash) {
    throw new WikiError(
      "request_id_reused",
      "That request_id was used for a different write in the last 24 hours. Nothing was written; send this one with a new request_id.",
      { field: "request_id" },
    );
  }
  return first?.result;
}

async function remember(
  { db, wikiId, actor }: LockedWiki,
  requestId: string,
  hash: string,
  result: Written,
): Promise<void> {
  await sql`
    insert into requests values (${wikiId}, ${actor.id}, ${requestId}, ${hash}, ${JSON.stringify(result)})
    on conflict (wiki_id, actor_id, request_id) do update
      set content_hash = excluded.content_hash, result = excluded.result, created_at = now()`.execute(
    db,
  );
}

/**
 * Makes one change under the wiki's lock. A repeat of a request that has a `request_id` gives the
 * first result, and neither a repeat nor a change with no step raises the revision.
 */
export async function writeOnce<Result extends Written>(
  db: Database,
  access: Access,
  request: { request_id?: string | undefined },
  write: (wiki: LockedWiki) => Promise<Result>,
): Promise<Result> {
  const requestId = request.request_id;
  const hash = requestId
    ? createHash("sha256").update(JSON.stringify(request)).digest("base64url")
    : "";
  let unwritten: Result | undefined;
  try {
    return await withLockedWiki(db, access, async (wiki) => {
      unwritten = requestId ? await firstResult<Result>(wiki, requestId, hash) : undefined;
      if (unwritten) throw NOTHING_TO_KEEP;
      const result = await write(wiki);
      if (result.change_id === null) {
        unwritten = { ...result, revision: wiki.revision - 1 };
        throw NOTHING_TO_KEEP;
      }
      if (requestId) await remember(wiki, requestId, hash, result);
      return result;
    });
  } catch (error) {
    if (error === NOTHING_TO_KEEP && unwritten) return unwritten;
    throw error;
  }
}

export async function dropExpiredRequests(db: Database): Promise<void> {
  await sql`delete from requests where created_at <= ${REMEMBERED_SINCE}`.execute(db);
}
