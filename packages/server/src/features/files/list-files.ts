import type { FileList, ListedFile } from "@aiwiki/protocol/file-list";
import { fileMarkdown } from "@aiwiki/protocol/files";
import { sql } from "kysely";
import { wikiNotFound } from "../access/authenticate";
import { permittedWikiId, type Reader } from "../access/permissions";
import { type Database, rowsOf } from "../../database/connect";
import { namedActor } from "../../database/node-fragments";
import { cutPage, numberCursor } from "../../support/paging";
import { usersOf } from "./file-details";

const FILES_PER_PAGE = 100;
const USES_PER_FILE = 20;

export async function listFiles(
  db: Database,
  reader: Reader,
  cursor?: string,
): Promise<Omit<FileList, "limit_bytes">> {
  const wikiId = permittedWikiId(reader, "read_files");
  const before = numberCursor(cursor, Number.MAX_SAFE_INTEGER);
  const rows = await rowsOf(
    db,
    sql<Omit<ListedFile, "markdown"> & { revision: number }>`
    select id, name, type, size, width, height, created_at, revision,
      ${namedActor("f.actor_kind", "f.actor_id")} as created_by,
      (select coalesce(json_agg(listed order by title), '[]')
        from (select * from ${usersOf(wikiId, "f.id")} using_it limit ${sql.lit(USES_PER_FILE)}) listed) as used_in,
      (select count(*) from ${usersOf(wikiId, "f.id")} using_it) as use_count
    from (select * from files where wiki_id = ${wikiId} and revision < ${before}
      order by revision desc limit ${sql.lit(FILES_PER_PAGE + 1)}) f
    order by revision desc`,
  );
  const [totals] = await rowsOf(
    db,
    sql<Pick<FileList, "total" | "total_bytes">>`
    select (select count(*) from files where wiki_id = ${wikiId}) as total, file_bytes as total_bytes
    from wikis where id = ${wikiId}`,
  );
  if (!totals) throw wikiNotFound();
  const [page, next_cursor] = cutPage(rows, FILES_PER_PAGE, ({ revision }) => revision);
  const files = page.map(({ revision: _revision, ...file }) => ({
    ...file,
    markdown: fileMarkdown(file),
  }));
  return { files, ...totals, next_cursor };
}
