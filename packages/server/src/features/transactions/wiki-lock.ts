import type { Role } from "@aiwiki/protocol/wikis";
import { sql } from "kysely";
import { presentRole, roleQuery, wikiNotFound } from "../access/authenticate";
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
  /** Whether any of its nodes is locked against agents. */
  hasLocks: boolean;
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
 * an edit counts as the wiki's last change. The writer's role is the one that they have under it.
 */
export async function lockWiki(
  trx: Database,
  wikiId: string,
  writer: Pick<Writer, "actor" | "sessionHash">,
  isEdit: boolean,
): Promise<LockedWiki & { role: Role }> {
  // This statement sees the rows from before it waited for the lock, so its role holds only if it didn't.
  const roleIfFresh = sql`case when revision - 1 = (select revision from wikis where id = ${wikiId})
    and clock_timestamp() < statement_timestamp() + interval '2 ms' then (${roleQuery(wikiId, writer)}) end`;
  const [row] = await rowsOf(
    trx,
    sql<Pick<LockedWiki, "revision" | "now" | "rootId" | "hasLocks"> & { role: Role | null }>`
    update wikis set revision = revision + 1,
      last_change_at = case when ${isEdit} then clock_timestamp() else last_change_at end
    where id = ${wikiId}
    returning revision, case when ${isEdit} then last_change_at else clock_timestamp() end as now,
      root_node_id as "rootId", has_locks as "hasLocks", ${roleIfFresh} as role`,
  );
  if (!row) throw wikiNotFound();
  const role = row.role ?? (await presentRole(trx, wikiId, writer));
  return { ...row, db: trx, wikiId, actor: writer.actor, role };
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
      const locked = await lockWiki(trx, wiki.id, writer, !isUrgent);
      requirePermission(locked, action);
      return work(locked);
    }),
  );
}
