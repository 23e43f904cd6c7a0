import { type Database, requireRoom } from "../../database/connect";
import { queueOf } from "../transactions/wiki-lock";
import { catchUp } from "./catch-up";
import { readListed } from "./listed";

const QUIET_MS = 1000;

async function prepare(db: Database, wikiId: string): Promise<void> {
  requireRoom(db);
  const owners = await db
    .selectFrom("memberships")
    .innerJoin("wikis", "wikis.id", "memberships.wiki_id")
    .select(["user_id", "revision"])
    .where("wiki_id", "=", wikiId)
    .where("role", "=", "owner")
    .execute();
  for (const { user_id: userId, revision } of owners) {
    await catchUp(db, wikiId, userId, revision);
    await readListed(db, { wikiId, userId }, {});
  }
}

/** Works out the owners' Review once a wiki's writes pause, so that it opens at once. Gives a way to stop. */
export function keepReviewsReady(db: Database): () => void {
  const timers = new Map<string, NodeJS.Timeout>();
  const queue = queueOf(db);
  queue.onWritten = (wikiId) => {
    if (timers.get(wikiId)?.refresh()) return;
    function start(): void {
      timers.delete(wikiId);
      // Whoever opens Review does the same work, and is told if it fails.
      prepare(db, wikiId).catch(() => {});
    }
    timers.set(wikiId, setTimeout(start, QUIET_MS).unref());
  };
  return () => {
    queue.onWritten = undefined;
    for (const timer of timers.values()) clearTimeout(timer);
  };
}
