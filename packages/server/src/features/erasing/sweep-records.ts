import { ERASED, type Erasure } from "@aiwiki/protocol/erasing";
import { sql } from "kysely";
import { type Database, rowsOf } from "../../database/connect";
import { reindexUsersOf } from "../files/reindex";
import { eraseIn } from "./erase-in";

export interface Sweep {
  db: Database;
  wikiId: string;
  secret: string;
  isDryRun: boolean;
}

/** Replaces the secret in one column of plain text, and gives the number of rows that held it. */
async function sweepColumn(
  { db, wikiId, secret, isDryRun }: Sweep,
  table: string,
  name: string,
): Promise<number> {
  const column = sql.ref(name);
  // A note is stored on one line. Splitting at the markers leaves those alone.
  const sought = name === "note" ? secret.replace(/\s+/g, " ") : secret;
  const erased = sql`array_to_string(array(
    select replace(part, ${sought}, ${ERASED}) from string_to_table(${column}, ${ERASED}) part), ${ERASED})`;
  const holds = sql`${sql.ref(table === "wikis" ? "id" : "wiki_id")} = ${wikiId}
    and strpos(${column}, ${sought}) > 0 and ${column} <> ${erased}`;
  const statement = isDryRun
    ? sql`select 1 from ${sql.table(table)} where ${holds}`
    : sql`update ${sql.table(table)} set ${column} = ${erased} where ${holds} returning 1`;
  return (await rowsOf(db, statement)).length;
}

/** A query may be typed in any case, and is worth nothing with a hole in it. */
async function sweepQueries({ db, wikiId, secret, isDryRun }: Sweep): Promise<number> {
  const queries = await db
    .selectFrom("search_queries")
    .select(["id", "text"])
    .where("wiki_id", "=", wikiId)
    .execute();
  const ids = queries
    .filter(({ text }) => text.toLowerCase().includes(secret.toLowerCase()))
    .map(({ id }) => id);
  if (!isDryRun) await sql`delete from search_queries where id = any(${ids}::uuid[])`.execute(db);
  return ids.length;
}

/** The stored replies stay, so that a repeated write is still known. Titles are all the text that they hold. */
async function sweepReplies({ db, wikiId, secret, isDryRun }: Sweep): Promise<number> {
  const rows = await rowsOf(
    db,
    sql<{ actor_id: string; request_id: string; json: string }>`
    select actor_id, request_id, result::text as json from requests
    where wiki_id = ${wikiId} and strpos(result::text, ${JSON.stringify(secret).slice(1, -1)}) > 0`,
  );
  let count = 0;
  for (const { actor_id, request_id, json } of rows) {
    const result = JSON.stringify(JSON.parse(json), (key, value: unknown) =>
      key === "title" && typeof value === "string" ? eraseIn(value, secret) : value,
    );
    if (result === json) continue;
    count += 1;
    if (isDryRun) continue;
    await sql`update requests set result = ${result}
      where wiki_id = ${wikiId} and actor_id = ${actor_id} and request_id = ${request_id}`.execute(
      db,
    );
  }
  return count;
}

/** Keys must stay distinct, so one that holds the secret gives way to its run's id. */
async function sweepRunKeys({ db, wikiId, secret, isDryRun }: Sweep): Promise<number> {
  const holds = sql`wiki_id = ${wikiId} and strpos(run_key, ${secret}) > 0`;
  const statement = isDryRun
    ? sql`select 1 from runs where ${holds}`
    : sql`update runs set run_key = id where ${holds} returning 1`;
  return (await rowsOf(db, statement)).length;
}

async function sweepFileNames(sweep: Sweep): Promise<number> {
  const { db, wikiId, secret, isDryRun } = sweep;
  const files = await rowsOf(
    db,
    sql<{
      id: string;
    }>`select id from files where wiki_id = ${wikiId} and strpos(name, ${secret}) > 0`,
  );
  const count = await sweepColumn(sweep, "files", "name");
  if (!isDryRun)
    await reindexUsersOf(
      db,
      wikiId,
      files.map(({ id }) => id),
    );
  return count + (await sweepColumn(sweep, "file_uploads", "name"));
}

/** All that a wiki holds of its users' text outside its nodes and their versions. */
export async function sweepRecords(
  sweep: Sweep,
): Promise<Pick<Erasure["counts"], "notes" | "others">> {
  // A run's note is a copy of one of its changes'.
  await sweepColumn(sweep, "runs", "note");
  return {
    notes: await sweepColumn(sweep, "changes", "note"),
    others:
      (await sweepColumn(sweep, "wikis", "title")) +
      (await sweepColumn(sweep, "agent_connections", "name")) +
      (await sweepFileNames(sweep)) +
      (await sweepRunKeys(sweep)) +
      (await sweepQueries(sweep)) +
      (await sweepReplies(sweep)),
  };
}
