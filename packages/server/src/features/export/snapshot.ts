import { WikiError } from "@aiwiki/protocol/errors";
import type { NodeLabel } from "@aiwiki/protocol/nodes";
import { sql } from "kysely";
import { presentRole, wikiNotFound } from "../access/authenticate";
import { type Access, requirePermission } from "../access/permissions";
import { type Database, rowsOf } from "../../database/connect";
import { survivorOf } from "../../database/merge-fragments";

export type Exporter = Pick<Access, "actor" | "sessionHash"> & { wiki: { id: string } };

export interface NodeRow {
  id: string;
  title: string;
  version: number;
  body_bytes: number;
}

export interface TreeRows {
  /** Each parent's live children, in their order. The root's parent is null. */
  families: { parent_id: string | null; children: NodeRow[] }[];
  merged: { id: string; survivor: NodeLabel | null }[];
}

export interface FileRow {
  id: string;
  name: string;
  size: number;
  content_id: string;
}

/**
 * What a wiki held at one moment. A version's text and a file's bytes never change, so they can be
 * read later, and no transaction stays open while a slow client downloads.
 */
export interface Snapshot {
  wikiId: string;
  slug: string;
  tree: TreeRows;
  files: FileRow[];
  /** Fails once the exporter has lost access, or an erasure has changed what the moment held. */
  confirm: () => Promise<void>;
}

async function admit(
  db: Database,
  exporter: Exporter,
): Promise<{ slug: string; erased_revision: number }> {
  const { actor, wiki } = exporter;
  requirePermission({ actor, role: await presentRole(db, wiki.id, exporter) }, "export");
  const found = await db
    .selectFrom("wikis")
    .select(["slug", "erased_revision"])
    .where("id", "=", wiki.id)
    .executeTakeFirst();
  if (!found) throw wikiNotFound();
  return found;
}

function confirmation(
  db: Database,
  exporter: Exporter,
  erasedRevision: number,
): () => Promise<void> {
  return async () => {
    if ((await admit(db, exporter)).erased_revision === erasedRevision) return;
    throw new WikiError("unavailable", "Something was erased during the export. Export again.");
  };
}

async function readTree(trx: Database, wikiId: string): Promise<TreeRows> {
  return {
    families: await rowsOf(
      trx,
      sql<TreeRows["families"][number]>`
      select parent_id, json_agg(json_build_object(
        'id', id, 'title', title, 'version', version, 'body_bytes', octet_length(body_md)) order by position) as children
      from nodes where wiki_id = ${wikiId} and deleted_at is null group by parent_id`,
    ),
    merged: await rowsOf(
      trx,
      sql<TreeRows["merged"][number]>`
      select id, ${survivorOf(wikiId, "n.merged_into")} as survivor
      from nodes n where wiki_id = ${wikiId} and merged_into is not null`,
    ),
  };
}

export function takeSnapshot(db: Database, exporter: Exporter): Promise<Snapshot> {
  const wikiId = exporter.wiki.id;
  const moment = db.transaction().setIsolationLevel("repeatable read");
  return moment.execute(async (trx) => {
    const { slug, erased_revision } = await admit(trx, exporter);
    const files = await rowsOf(
      trx,
      sql<FileRow>`
      select id, name, size, content_id from files where wiki_id = ${wikiId}
      order by name collate "C", content_hash`,
    );
    const tree = await readTree(trx, wikiId);
    return { wikiId, slug, tree, files, confirm: confirmation(db, exporter, erased_revision) };
  });
}
