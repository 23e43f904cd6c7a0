import { type FilesById, isFileId, type WikiFile } from "@aiwiki/protocol/files";
import { possibleAttachments } from "@aiwiki/protocol/markdown/attachments";
import { type RawBuilder, sql } from "kysely";
import { isAllowed, permittedWikiId, type Reader } from "../access/permissions";
import { type Database, rowsOf } from "../../database/connect";
import type { FileTables } from "../../database/file-tables";
import { type Column, nodeAt } from "../../database/node-fragments";
import { type Content, fileNotFound, storedContent } from "./chunks";

export type StoredFile = FileTables["files"];

export function detailsOf({ id, name, type, size, width, height }: WikiFile): WikiFile {
  return { id, name, type, size, width, height };
}

export function contentOf(db: Database, file: StoredFile): Content {
  return storedContent(db, file.wiki_id, file);
}

/** A subquery for the id and title of each live node that draws or links a file. */
export function usersOf(wikiId: string, fileId: Column): RawBuilder<unknown> {
  return sql`(
    select n.id, n.title from (
      select node_id from file_uses where wiki_id = ${wikiId} and file_id = ${sql.raw(fileId)} offset 0) used,
      ${nodeAt(wikiId, "used.node_id")} n
    where n.deleted_at is null)`;
}

/** Those of the files that the reader may see. A visitor sees only what a live page draws or links. */
export async function findFiles(
  db: Database,
  reader: Reader,
  ids: readonly string[],
): Promise<StoredFile[]> {
  const wikiId = permittedWikiId(reader, "read");
  const wanted = [...new Set(ids)].filter(isFileId);
  if (wanted.length === 0) return [];
  return rowsOf(
    db,
    sql<StoredFile>`
    select f.* from unnest(${wanted}::text[]) as wanted (id),
      lateral (select * from files where wiki_id = ${wikiId} and id = wanted.id offset 0) f
    where ${isAllowed(reader, "read_files")} or exists (select from ${usersOf(wikiId, "f.id")} using_it)`,
  );
}

export async function findFile(db: Database, reader: Reader, id: string): Promise<StoredFile> {
  const [file] = await findFiles(db, reader, [id]);
  if (!file) throw fileNotFound();
  return file;
}

export async function readFileDetails(
  db: Database,
  reader: Reader,
  ids: readonly string[],
): Promise<FilesById> {
  const files = await findFiles(db, reader, ids);
  return Object.fromEntries(files.map((file) => [file.id, detailsOf(file)]));
}

export function readFilesNamedIn(
  db: Database,
  reader: Reader,
  bodies: readonly string[],
): Promise<FilesById> {
  return readFileDetails(db, reader, bodies.flatMap(possibleAttachments));
}
