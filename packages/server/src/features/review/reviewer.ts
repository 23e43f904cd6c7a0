import pLimit from "p-limit";
import { sql } from "kysely";
import { type Database, rowsOf } from "../../database/connect";
import { wikiNotFound } from "../access/authenticate";

/** A member whose marks and pages this transaction alone may change. */
export interface Reviewer {
  db: Database;
  wikiId: string;
  userId: string;
  joinedRevision: number;
  /** How far their pages have been worked out, and how far the wiki has come. */
  doneRevision: number;
  revision: number;
  /** Call it between the pieces of work that may be long. */
  giveWayIfLong(): void;
}

type Work<Result> = (reviewer: Reviewer) => Promise<Result>;

// These three and the writers together leave readers a connection.
const [quickTurn, longTurn] = [pLimit(2), pLimit(1)];
const QUICK_MS = 1000;
const TOO_LONG = new Error("Rolls back work that is to start again among the long");

function withinTime<Result>(
  pool: Database,
  wikiId: string,
  userId: string,
  work: Work<Result>,
  mostMs: number,
): Promise<Result> {
  const until = performance.now() + mostMs;
  function giveWayIfLong(): void {
    if (performance.now() > until) throw TOO_LONG;
  }
  return pool.transaction().execute(async (db) => {
    const [row] = await rowsOf(
      db,
      sql<Pick<Reviewer, "joinedRevision" | "doneRevision" | "revision">>`
      select joined_revision as "joinedRevision", review_revision as "doneRevision",
        greatest(review_revision, (select revision from wikis where id = ${wikiId})) as revision
      from memberships where wiki_id = ${wikiId} and user_id = ${userId} for no key update`,
    );
    if (!row) throw wikiNotFound();
    return work({ db, wikiId, userId, ...row, giveWayIfLong });
  });
}

/**
 * Locks the membership and not the wiki, so that reviewing holds up no edit. Work that turns out
 * long starts again in a line of its own, so that it holds up no other member either.
 */
export async function asReviewer<Result>(
  pool: Database,
  wikiId: string,
  userId: string,
  work: Work<Result>,
): Promise<Result> {
  try {
    return await quickTurn(() => withinTime(pool, wikiId, userId, work, QUICK_MS));
  } catch (error) {
    if (error !== TOO_LONG) throw error;
    return longTurn(() => withinTime(pool, wikiId, userId, work, Infinity));
  }
}
