import { sql } from "kysely";
import { wikiNotFound } from "../../access/authenticate";
import type { Access, Actor } from "../../access/permissions";
import { type Database, rowsOf } from "../../database/connect";
import type { LockedWiki } from "./step";

const linesByPool = new WeakMap<Database, Map<string, Promise<unknown>>>();

/**
 * Runs one wiki's writes one at a time on this pool. The row lock alone would order them too,
 * but each waiting writer would hold a connection that readers need.
 */
async function inTurn<Result>(
  db: Database,
  wikiId: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const lastInLine = linesByPool.get(db) ?? new Map<string, Promise<unknown>>();
  linesByPool.set(db, lastInLine);
  const turn = (lastInLine.get(wikiId) ?? Promise.resolve()).then(work, work);
  lastInLine.set(wikiId, turn);
  try {
    return await turn;
  } finally {
    if (lastInLine.get(wikiId) === turn) lastInLine.delete(wikiId);
  }
}

/** Raises the revision, which takes the lock that orders the wiki's writes across all servers. */
export async function lockWiki(trx: Database, wikiId: string, actor: Actor): Promise<LockedWiki> {
  const [row] = await rowsOf(
    trx,
    sql<{ revision: number; now: string; root_node_id: string }>`
    update wikis set revision = revision + 1, last_change_at = clock_timestamp() where id = ${wikiId}
    returning revision, last_change_at as now, root_node_id`,
  );
  if (!row) throw wikiNotFound();
  return { db: trx, wikiId, actor, rootId: row.root_node_id, revision: row.revision, now: row.now };
}

/** One transaction that holds the wiki's lock. */
export function withLockedWiki<Result>(
  db: Database,
  { wiki, actor }: Access,
  work: (wiki: LockedWiki) => Promise<Result>,
): Promise<Result> {
  return inTurn(db, wiki.id, () =>
    db.transaction().execute(async (trx) => work(await lockWiki(trx, wiki.id, actor))),
  );
}
