import { randomUUID } from "node:crypto";
import { type Erasure, placesIn } from "@aiwiki/protocol/erasing";
import { sql } from "kysely";
import { type Database, rowsOf } from "../../database/connect";
import { FIRST_UUID, inWiki, nodeAt } from "../../database/node-fragments";
import { type Access, permittedWikiId } from "../access/permissions";
import { textFilesHolding } from "../files/text-files";
import { replaceLinks, toLinkingNode } from "../links/stored-links";
import { restartReviews } from "../review/marks";
import { dropUnusedWords } from "../search/vocabulary";
import { type LockedWiki, queueOf } from "../transactions/wiki-lock";
import { StepLog } from "../tree/write/step-log";
import { writeOnce } from "../tree/write/write-once";
import { eraseIn } from "./erase-in";
import { saveVersions, sweepHistory, type Swept } from "./sweep-history";
import { type Sweep, sweepRecords } from "./sweep-records";

const PAGES_NAMED = 50;
const NO_WIKI = FIRST_UUID;

type Findings = Pick<Erasure, "counts" | "pages">;

/** The text is changed in place first, so that the step which raises a live node's version keeps none of it. */
async function saveNodes(
  { db, wikiId }: LockedWiki,
  log: StepLog,
  nodes: Swept["nodes"],
): Promise<void> {
  if (nodes.length === 0) return;
  const records = nodes.map((node) => ({ ...node, lower_title: node.title.toLowerCase() }));
  const saved = await rowsOf(
    db,
    sql<{ id: string; version: number }>`
    update nodes set title = given.title, lower_title = given.lower_title, body_md = given.body_md
    from (select *, (select ctid from nodes where wiki_id = ${wikiId} and id = each.id) as place
      from json_to_recordset(${JSON.stringify(records)}) as each (id uuid, title text, lower_title text, body_md text) offset 0) given
    where ${inWiki(wikiId)} and nodes.ctid = given.place returning nodes.id, version`,
  );
  for (const { id, is_deleted, ...text } of nodes) {
    // A step that returns a node to the version that it is at is in no undo's way.
    const revertsTo = saved.find((node) => node.id === id)?.version;
    if (is_deleted)
      await sql`with ${replaceLinks(wikiId, [await toLinkingNode(id, text.body_md)])} select`.execute(
        db,
      );
    else await log.add({ id, op: "rewrite", text, bodyBefore: text.body_md, revertsTo });
  }
}

async function sweepWiki(sweep: Sweep, save?: (swept: Swept) => Promise<void>): Promise<Findings> {
  const { db, wikiId, secret } = sweep;
  const counts = { nodes: 0, deleted_nodes: 0, versions: 0, ...(await sweepRecords(sweep)) };
  const places = new Map<string, Erasure["pages"][number]["where"]>();
  for await (const swept of sweepHistory(db, wikiId, secret)) {
    await save?.(swept);
    for (const { id, is_deleted } of swept.nodes) {
      counts[is_deleted ? "deleted_nodes" : "nodes"] += 1;
      places.set(id, is_deleted ? "deleted" : "text");
    }
    counts.versions += swept.holders.length;
    for (const id of swept.holders) places.set(id, places.get(id) ?? "history");
  }
  const named = ["text", "deleted", "history"]
    .flatMap((sort) => [...places].filter(([, where]) => where === sort).slice(0, PAGES_NAMED))
    .map(([id, where]) => ({ id, where }));
  const pages = await rowsOf(
    db,
    sql<Erasure["pages"][number]>`
    select n.id, n.title, asked.where
    from json_to_recordset(${JSON.stringify(named.slice(0, PAGES_NAMED))}) as asked (id uuid, "where" text), ${nodeAt(wikiId, "asked.id")} n`,
  );
  return { counts, pages: pages.map((page) => ({ ...page, title: eraseIn(page.title, secret) })) };
}

async function eraseUnderLock(wiki: LockedWiki, secret: string): Promise<Omit<Erasure, "files">> {
  const { db, wikiId, revision } = wiki;
  const log = new StepLog(wiki);
  const findings = await sweepWiki(
    { db, wikiId, secret, isDryRun: false },
    async ({ rows, nodes }) => {
      await saveVersions(db, wikiId, rows);
      await saveNodes(wiki, log, nodes);
    },
  );
  const change_id = await log.finish({ erased: placesIn(findings), runKey: randomUUID() });
  if (change_id !== null) {
    await dropUnusedWords(db, wikiId);
    await restartReviews(db, wikiId);
    await db
      .updateTable("wikis")
      .set({ erased_revision: revision })
      .where("id", "=", wikiId)
      .execute();
  }
  return { change_id, revision, ...findings };
}

/** Replaces a text wherever the wiki holds it, its history included. Nothing keeps it, so nothing can undo this. */
export async function eraseText(
  db: Database,
  access: Access,
  secret: string,
  isDryRun = false,
): Promise<Erasure> {
  const wikiId = permittedWikiId(access, "erase");
  // A preview takes no lock, but holds a connection for as long as a write, so previews take turns too.
  const ticket = {
    wikiId: NO_WIKI,
    actorId: access.actor.id,
    isUrgent: false,
    hungUp: access.hungUp,
  };
  // Files never change, so searching them needs no lock either.
  const holders = await queueOf(db).run(ticket, () => textFilesHolding(db, wikiId, secret));
  const files = holders.map((file) => ({ ...file, name: eraseIn(file.name, secret) }));
  if (!isDryRun)
    return {
      ...(await writeOnce(db, access, "erase", {}, (wiki) => eraseUnderLock(wiki, secret))),
      files,
    };
  return queueOf(db).run(ticket, async () => {
    const snapshot = db.transaction().setIsolationLevel("repeatable read");
    const findings = await snapshot.execute((trx) =>
      sweepWiki({ db: trx, wikiId, secret, isDryRun }),
    );
    return { change_id: null, revision: access.wiki.revision, ...findings, files };
  });
}
