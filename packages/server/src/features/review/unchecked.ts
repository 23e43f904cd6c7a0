import { setTimeout as sleep } from "node:timers/promises";
import { sql } from "kysely";
import { type Database, requireRoom, rowsOf } from "../../database/connect";
import { type Access, isAllowed } from "../access/permissions";
import { catchUp, type Tally } from "./catch-up";
import { pageAt } from "./fragments";

const PATIENCE_MS = 1000;

/** The count as of the revision at which the caller was let in. While nothing changes, it costs no query. */
export async function tallyOf(db: Database, { wiki, actor, review }: Access): Promise<Tally> {
  if (review && review.revision >= wiki.revision) return review;
  requireRoom(db);
  return catchUp(db, wiki.id, actor.id, wiki.revision);
}

/**
 * How many pages the member's Review lists. Reading must go on while a large import is worked
 * through, or the disk is full, so then this is the last count that was made.
 */
export async function countUnchecked(db: Database, access: Access): Promise<number> {
  const { wiki, review } = access;
  if (!review || !isAllowed(access, "review")) return 0;
  if (review.revision >= wiki.revision) return review.total;
  const counting = tallyOf(db, access).catch(() => review);
  return (await Promise.race([counting, sleep(PATIENCE_MS, review, { ref: false })])).total;
}

/** Sets `unchecked` on those of the nodes that differ from what the member has checked. */
export async function flagUnchecked(
  db: Database,
  access: Access,
  nodes: readonly { id: string; unchecked?: boolean | undefined }[],
): Promise<void> {
  if ((await countUnchecked(db, access)) === 0) return;
  const member = { wikiId: access.wiki.id, userId: access.actor.id };
  const rows = await rowsOf(
    db,
    sql<{ id: string }>`
    select asked.id from unnest(${nodes.map(({ id }) => id)}::uuid[]) as asked (id), ${pageAt(member, "asked.id")} page
    where page.kind is not null`,
  );
  const unchecked = new Set(rows.map(({ id }) => id));
  for (const node of nodes) if (unchecked.has(node.id)) node.unchecked = true;
}
