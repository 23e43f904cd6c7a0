import { randomUUID } from "node:crypto";
import { WikiError } from "@aiwiki/protocol/errors";
import type { WikiSettings } from "@aiwiki/protocol/wikis";
import { sql } from "kysely";
import { type Caller, WIKI_COLUMNS } from "../access/authenticate";
import type { Access, Actor, WikiRecord } from "../access/permissions";
import { type Database, rowsOf } from "../database/connect";
import { clearSearchIndex } from "../search/search-index";
import { drawNodeId } from "../tree/write/draft";
import { StepLog } from "../tree/write/step-log";
import { lockWiki, withLockedWiki } from "../tree/write/wiki-lock";

// The tables of a wiki's content, which have no foreign key to cascade along.
const CONTENT_TABLES = ["nodes", "node_versions", "links", "changes", "runs", "requests"];

function slugTaken(slug: string): WikiError {
  return new WikiError(
    "slug_taken",
    `The slug "${slug}" is taken on this server. Choose another.`,
    { field: "slug" },
  );
}

/** A slug stays with the wiki that first had it, so that its old public addresses lead nowhere else. */
async function claimSlug(db: Database, wikiId: string, slug: string): Promise<void> {
  const holder = await db
    .insertInto("wiki_slugs")
    .values({ slug, wiki_id: wikiId })
    .onConflict((conflict) => conflict.column("slug").doUpdateSet({ slug }))
    .returning("wiki_id")
    .executeTakeFirstOrThrow();
  if (holder.wiki_id !== wikiId) throw slugTaken(slug);
}

export async function listWikis(db: Database, { actor, access }: Caller): Promise<Access[]> {
  if (actor.kind === "agent") return access ? [access] : [];
  const rows = await rowsOf(
    db,
    sql<WikiRecord & Pick<Access, "role">>`
    select m.role, ${WIKI_COLUMNS} from memberships m, lateral (select * from wikis where id = m.wiki_id offset 0) w
    where m.user_id = ${actor.id} order by w.last_change_at desc, w.id`,
  );
  return rows.map(({ role, ...wiki }) => ({ actor, role, wiki }));
}

export function createWiki(db: Database, userId: string, settings: WikiSettings): Promise<Access> {
  const actor: Actor = { kind: "user", id: userId };
  const record = { ...settings, id: randomUUID(), root_node_id: drawNodeId() };
  return db.transaction().execute(async (trx) => {
    const inserted = await trx
      .insertInto("wikis")
      .values({ ...record, owner_id: userId })
      .onConflict((conflict) => conflict.column("slug").doNothing())
      .returning("id")
      .executeTakeFirst();
    if (!inserted) throw slugTaken(settings.slug);
    await claimSlug(trx, record.id, settings.slug);
    await trx
      .insertInto("memberships")
      .values({ wiki_id: record.id, user_id: userId, role: "owner" })
      .execute();

    const wiki = await lockWiki(trx, record.id, actor);
    const log = new StepLog(wiki);
    const place = { parent_id: null, position: 0, followed: null };
    await log.add({
      id: record.root_node_id,
      op: "create",
      text: { title: settings.title, body_md: "" },
      links: [],
      place,
    });
    await log.finish(undefined);
    return {
      actor,
      role: "owner",
      wiki: { ...record, revision: wiki.revision, last_change_at: wiki.now },
    };
  });
}

export function updateWiki(
  db: Database,
  access: Access,
  { title, slug, visibility }: Partial<WikiSettings>,
): Promise<Access> {
  return withLockedWiki(db, access, async ({ db: trx, wikiId, revision }) => {
    if (slug !== undefined) await claimSlug(trx, wikiId, slug);
    const wiki = await trx
      .updateTable("wikis")
      .set({ title, slug, visibility, revision })
      .where("id", "=", wikiId)
      .returning([
        "id",
        "slug",
        "title",
        "visibility",
        "root_node_id",
        "revision",
        "last_change_at",
      ])
      .executeTakeFirstOrThrow();
    return { ...access, wiki };
  });
}

/** Removes the wiki with all its history. Unlike a node's deletion, this cannot be undone. */
export async function deleteWiki(db: Database, access: Access, typedSlug: string): Promise<void> {
  if (typedSlug !== access.wiki.slug) {
    throw new WikiError("wrong_slug", "To delete a wiki, give its slug exactly.", {
      field: "slug",
    });
  }
  await withLockedWiki(db, access, async ({ db: trx, wikiId }) => {
    await clearSearchIndex(trx, wikiId);
    for (const table of CONTENT_TABLES)
      await sql`delete from ${sql.table(table)} where wiki_id = ${wikiId}`.execute(trx);
    await trx.deleteFrom("wikis").where("id", "=", wikiId).execute();
  });
}
