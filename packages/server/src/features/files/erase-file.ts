import { sql } from "kysely";
import type { Access } from "../access/permissions";
import { type Database, rowsOf } from "../../database/connect";
import { dropUnusedWords } from "../search/vocabulary";
import { withLockedWiki } from "../transactions/wiki-lock";
import { deleteChunks } from "./chunks";
import { findFile } from "./file-details";
import { reindexUsersOf } from "./reindex";
import { findSameContent } from "./store-file";

/** Removes a file for good. Bodies that name it stay as they are, and show it as missing. */
export function eraseFile(db: Database, access: Access, id: string): Promise<void> {
  return withLockedWiki(db, access, "erase", async ({ db: trx, wikiId, revision }) => {
    const file = await findFile(trx, access, id);
    await sql`delete from files where wiki_id = ${wikiId} and id = ${id}`.execute(trx);
    // This tells each device to drop its copies.
    await sql`update wikis set erased_revision = ${revision} where id = ${wikiId}`.execute(trx);
    if ((await reindexUsersOf(trx, wikiId, [id])) > 0) await dropUnusedWords(trx, wikiId);
    if (await findSameContent(trx, wikiId, file)) return;
    const previews = await rowsOf(
      trx,
      sql<{ preview_id: string }>`
      delete from file_previews where wiki_id = ${wikiId} and content_id = ${file.content_id} returning preview_id`,
    );
    for (const { preview_id } of previews) await deleteChunks(trx, wikiId, preview_id);
    await deleteChunks(trx, wikiId, file.content_id);
    await sql`update wikis set file_bytes = file_bytes - ${file.size} where id = ${wikiId}`.execute(
      trx,
    );
  });
}
