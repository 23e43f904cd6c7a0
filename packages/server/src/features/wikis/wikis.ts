import { randomUUID } from "node:crypto";
import { WikiError } from "@aiwiki/protocol/errors";
import type { WikiSettings } from "@aiwiki/protocol/wikis";
import { sql } from "kysely";
import {
  type Caller,
  MEMBER_COLUMNS,
  presentRole,
  requirePerson,
  WIKI_COLUMNS,
  wikiNotFound,
} from "../access/authenticate";
import type { Access, WikiRecord } from "../access/permissions";
import { type Database, requireRoom, rowsOf } from "../../database/connect";
import { DERIVED_VERSION } from "../derived/version";
import { forgetReviews } from "../review/marks";
import { clearSearchIndex } from "../search/search-index";
import { readNode } from "../tree/read-node";
import { applyUnderLock } from "../tree/write/apply-change";
import { drawNodeId } from "../tree/write/working-tree";
import { once, type Repeatable, wikiOfRequest } from "../transactions/once";
import { StepLog } from "../tree/write/step-log";
import { type LockedWiki, lockWiki, queueOf, withLockedWiki } from "../transactions/wiki-lock";

// The tables of a wiki's content, which have no foreign key to cascade along.
const CONTENT_TABLES = [
  "nodes",
  "node_versions",
  "links",
  "changes",
  "runs",
  "requests",
  "files",
  "file_chunks",
  "file_previews",
  "file_uses",
  "file_uploads",
];

function slugTaken(slug: string): WikiError {
  return new WikiError(
    "slug_taken",
    `The slug "${slug}" is taken on this server. Choose another.`,
    { field: "slug" },
  );
}

/** A slug goes into two tables, which a new wiki and a renamed one write in opposite order. */
async function lockSlug(db: Database, wikiId: string, slug: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('slug'), hashtext(${slug}))`.execute(db);
  const holder = await db
    .selectFrom("wiki_slugs")
    .select("wiki_id")
    .where("slug", "=", slug)
    .executeTakeFirst();
  if (holder && holder.wiki_id !== wikiId) throw slugTaken(slug);
}

/** A slug stays with the wiki that first had it, so that its old public addresses lead nowhere else. */
async function claimSlug(db: Database, wikiId: string, slug: string): Promise<void> {
  await db
    .insertInto("wiki_slugs")
    .values({ slug, wiki_id: wikiId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function listWikis(db: Database, { actor, access }: Caller): Promise<Access[]> {
  if (actor.kind === "agent") return access ? [access] : [];
  const rows = await rowsOf(
    db,
    sql<WikiRecord & Pick<Access, "role" | "review">>`
    select ${MEMBER_COLUMNS}, ${WIKI_COLUMNS} from memberships m, lateral (select * from wikis where id = m.wiki_id offset 0) w
    where m.user_id = ${actor.id} order by w.last_change_at desc, w.id`,
  );
  return rows.map(({ role, review, ...wiki }) => ({ actor, role, wiki, review }));
}

async function readRecord(db: Database, wikiId: string): Promise<WikiRecord> {
  const [wiki] = await rowsOf(
    db,
    sql<WikiRecord>`select ${WIKI_COLUMNS} from wikis w where id = ${wikiId}`,
  );
  if (!wiki) throw wikiNotFound();
  return wiki;
}

async function insertWiki(
  { db, wikiId, actor }: Pick<LockedWiki, "db" | "wikiId" | "actor">,
  { title, slug, visibility }: WikiSettings,
): Promise<void> {
  const rootId = drawNodeId();
  await lockSlug(db, wikiId, slug);
  await db
    .insertInto("wikis")
    .values({
      id: wikiId,
      title,
      slug,
      visibility,
      root_node_id: rootId,
      owner_id: actor.id,
      derived_version: DERIVED_VERSION,
    })
    .execute();
  await claimSlug(db, wikiId, slug);
  await db
    .insertInto("memberships")
    .values({ wiki_id: wikiId, user_id: actor.id, role: "owner" })
    .execute();

  const log = new StepLog(await lockWiki(db, wikiId, { actor }, true));
  const place = { parent_id: null, position: 0, followed: null };
  await log.add({ id: rootId, op: "create", text: { title, body_md: "" }, place });
  await log.finish();
}

export function createWiki(
  db: Database,
  caller: Caller,
  request: WikiSettings & Repeatable,
): Promise<Access> {
  const { actor } = caller;
  const userId = requirePerson(caller);
  async function create(trx: Database): Promise<Access> {
    // There is no wiki to lock yet, so a repeat waits for its maker's row.
    await trx.selectFrom("users").select("id").where("id", "=", userId).forNoKeyUpdate().execute();
    const wikiId = (await wikiOfRequest(trx, userId, request)) ?? randomUUID();
    const making = { db: trx, wikiId, actor };
    await once(making, request, () => insertWiki(making, request).then(() => null));
    const role = await presentRole(trx, wikiId, { actor });
    return { actor, role, wiki: await readRecord(trx, wikiId) };
  }
  requireRoom(db);
  // A person's new wikis take turns as if they were one.
  const ticket = { wikiId: userId, actorId: userId, isUrgent: false };
  return queueOf(db).run(ticket, () => db.transaction().execute(create));
}

/** A root that still has the wiki's name goes on having it. */
async function renameRoot(wiki: LockedWiki, access: Access, title: string): Promise<void> {
  const root = await readNode(wiki.db, access, wiki.rootId);
  if (root.title !== (await readRecord(wiki.db, wiki.wikiId)).title) return;
  await applyUnderLock(wiki, {
    operations: [{ op: "rename", node_id: root.id, expected_version: root.version, title }],
  });
}

/** Changes only the settings that are given. */
export function updateWiki(
  db: Database,
  access: Access,
  { title, slug, visibility }: Partial<WikiSettings>,
): Promise<Access> {
  return withLockedWiki(db, access, "manage", async (wiki) => {
    const { db: trx, wikiId, now } = wiki;
    if (slug !== undefined) {
      await lockSlug(trx, wikiId, slug);
      await claimSlug(trx, wikiId, slug);
    }
    if (title !== undefined) await renameRoot(wiki, access, title);
    await trx
      .updateTable("wikis")
      .set({ title, slug, visibility, last_change_at: now })
      .where("id", "=", wikiId)
      .execute();
    return { ...access, wiki: await readRecord(trx, wikiId) };
  });
}

/** Removes the wiki with all its history. Unlike a node's deletion, this cannot be undone. */
export function deleteWiki(db: Database, access: Access, typedSlug: string): Promise<void> {
  return withLockedWiki(db, access, "manage", async ({ db: trx, wikiId }) => {
    if (typedSlug !== (await readRecord(trx, wikiId)).slug) {
      throw new WikiError("wrong_slug", "To delete a wiki, give its slug exactly.", {
        field: "slug",
      });
    }
    // Deleting rows frees no disk, and logging it takes much.
    requireRoom(db);
    await trx.deleteFrom("memberships").where("wiki_id", "=", wikiId).execute();
    await forgetReviews(trx, wikiId);
    await clearSearchIndex(trx, wikiId);
    for (const table of CONTENT_TABLES)
      await sql`delete from ${sql.table(table)} where wiki_id = ${wikiId}`.execute(trx);
    await trx.deleteFrom("wikis").where("id", "=", wikiId).execute();
  });
}
