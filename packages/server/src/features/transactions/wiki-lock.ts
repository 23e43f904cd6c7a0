import { sql } from "kysely";
import { presentRole, wikiNotFound } from "../access/authenticate";
import {
  type Access,
  type Action,
  type Actor,
  changesAccess,
  requirePermission,
} from "../access/permissions";
import { type Database, POOL_CONNECTIONS, requireRoom, rowsOf } from "../../database/connect";
import { WriteQueue } from "./write-queue";

/** A wiki whose row lock this transaction holds, and the change that is being made to it. */
export interface LockedWiki {
  db: Database;
  wikiId: string;
  rootId: string;
  actor: Actor;
  revision: number;
  now: string;
}

/** Whoever asks for the lock. Their role is read again once they hold it. */
export type Writer = Omit<Access, "wiki"> & { wiki: { id: string } };

const queuesByPool = new WeakMap<Database, WriteQueue>();

export function queueOf(db: Database): WriteQueue {
  // The other half of the pool is for readers.
  const queue = queuesByPool.get(db) ?? new WriteQueue(POOL_CONNECTIONS / 2);
  queuesByPool.set(db, queue);
  return queue;
}

/**
 * Raises the revision, which takes the lock that orders the wiki's writes across all servers. Only
 * an edit counts as the wiki's last change.
 */
export async function lockWiki(
  trx: Database,
  wikiId: string,
  actor: Actor,
  isEdit: boolean,
): Promise<LockedWiki> {
  const [row] = await rowsOf(
    trx,
    sql<{ revision: number; now: string; root_node_id: string }>`
    update wikis set revision = revision + 1,
      last_change_at = case when ${isEdit} then clock_timestamp() else last_change_at end
    where id = ${wikiId}
    returning revision, case when ${isEdit} then last_change_at else clock_timestamp() end as now, root_node_id`,
  );
  if (!row) throw wikiNotFound();
  return { db: trx, wikiId, actor, rootId: row.root_node_id, revision: row.revision, now: row.now };
}

/**
 * One transaction that holds the wiki's lock, for a writer who may still do `action` by then. All
 * that takes access away holds this lock too, so no write lands after it.
 */
export async function withLockedWiki<Result>(
  db: Database,
  writer: Writer,
  action: Action,
  work: (wiki: LockedWiki) => Promise<Result>,
): Promise<Result> {
  requirePermission(writer, action);
  const { wiki, actor, hungUp } = writer;
  const isUrgent = changesAccess(action);
  if (!isUrgent) requireRoom(db);
  return queueOf(db).run({ wikiId: wiki.id, actorId: actor.id, isUrgent, hungUp }, () =>
    db.transaction().execute(async (trx) => {
      const locked = await lockWiki(trx, wiki.id, actor, !isUrgent);
      // In a statement of its own: the one that waited for the lock sees the rows from before its wait.
      requirePermission({ actor, role: await presentRole(trx, wiki.id, writer) }, action);
      return work(locked);
    }),
  );
}
