import { randomBytes, randomUUID } from "node:crypto";
import { WikiError } from "@aiwiki/protocol/errors";
import { formatBytes } from "@aiwiki/protocol/files";
import { sql } from "kysely";
import { wikiNotFound } from "../access/authenticate";
import { requirePermission } from "../access/permissions";
import { type Database, rowsOf } from "../../database/connect";
import { once, type Repeatable } from "../transactions/once";
import { lockWiki, type Writer } from "../transactions/wiki-lock";
import { deleteChunks, writeChunks } from "./chunks";
import type { StoredFile } from "./file-details";
import type { Inspection } from "./inspect";
import type { Spool } from "./spool";

export interface Storing extends Repeatable {
  name: string;
  /** How much the wiki's files may take. */
  limitBytes: number;
  /** Runs under the wiki's lock, and is taken back if the file is not stored. */
  claim?: (trx: Database) => Promise<void>;
}

/** A file with this content, and with this name too if there is one. */
export async function findSameContent(
  db: Database,
  wikiId: string,
  { content_hash, name }: Pick<StoredFile, "content_hash" | "name">,
): Promise<StoredFile | undefined> {
  const [file] = await rowsOf(
    db,
    sql<StoredFile>`
    select * from files where wiki_id = ${wikiId} and content_hash = ${content_hash}
    order by name = ${name} desc limit 1`,
  );
  return file;
}

async function requireSpace(
  db: Database,
  wikiId: string,
  size: number,
  limit: number,
): Promise<void> {
  const wiki = await db
    .selectFrom("wikis")
    .select("file_bytes")
    .where("id", "=", wikiId)
    .executeTakeFirst();
  if (!wiki) throw wikiNotFound();
  if (wiki.file_bytes + size <= limit) return;
  throw new WikiError(
    "limit_exceeded",
    `This wiki's files take ${formatBytes(wiki.file_bytes)} of ${formatBytes(limit)}, so ${formatBytes(size)} more does not fit. Nothing was stored. An owner can erase files in the app.`,
  );
}

/** Refuses before a byte is read, unless the upload may be content that the wiki has already. */
export async function requireLikelySpace(
  db: Database,
  wikiId: string,
  size: number,
  { name, limitBytes }: Storing,
): Promise<void> {
  await requireSpace(db, wikiId, size, limitBytes).catch(async (error: unknown) => {
    const alike = await rowsOf(
      db,
      sql`select 1 from files where wiki_id = ${wikiId} and (size = ${size} or name = ${name}) limit 1`,
    );
    if (alike.length === 0) throw error;
  });
}

/** One transaction, which takes the wiki's lock only once the content is written, so that no edit waits for that. */
export function storeFile(
  db: Database,
  writer: Writer,
  { name, limitBytes, claim, request_id }: Storing,
  spool: Spool,
  inspection: Inspection,
): Promise<StoredFile> {
  const wikiId = writer.wiki.id;
  const given = { ...inspection, name, size: spool.size };
  return db.transaction().execute(async (trx) => {
    async function writeContent(): Promise<string> {
      await requireSpace(trx, wikiId, given.size, limitBytes);
      const contentId = randomUUID();
      await writeChunks(trx, wikiId, contentId, spool.chunks());
      return contentId;
    }
    const written = (await findSameContent(trx, wikiId, given)) ? undefined : await writeContent();

    const locked = await lockWiki(trx, wikiId, writer, false);
    await claim?.(trx);
    requirePermission(locked, "write");
    // A repeat finds its file by the content, so the id is kept only to refuse another use of it.
    const request = { request_id, name, content: given.content_hash };
    await once(locked, request, () => Promise.resolve(null));
    // Before the lock was ours, another server may have stored or erased the same content.
    const same = await findSameContent(trx, wikiId, given);
    if (same && written) await deleteChunks(trx, wikiId, written);
    if (same?.name === name) return same;
    const file: StoredFile = {
      ...given,
      wiki_id: wikiId,
      id: `f${randomBytes(6).toString("hex").slice(1)}`,
      content_id: same?.content_id ?? written ?? (await writeContent()),
      revision: locked.revision,
      actor_kind: writer.actor.kind,
      actor_id: writer.actor.id,
      created_at: locked.now,
    };
    if (!same) {
      await requireSpace(trx, wikiId, file.size, limitBytes);
      await sql`update wikis set file_bytes = file_bytes + ${file.size} where id = ${wikiId}`.execute(
        trx,
      );
    }
    await trx.insertInto("files").values(file).execute();
    return file;
  });
}
