import type { WikiFile } from "@aiwiki/protocol/files";
import { sql } from "kysely";
import { type Database, rowsOf } from "../../database/connect";
import { invalidCursor } from "../../support/paging";
import { contentOf, type StoredFile } from "./file-details";

const TEXT_TYPES = ["text/plain", "image/svg+xml"];
const FILES_NAMED = 50;

export function isTextFile({ type }: WikiFile): boolean {
  return TEXT_TYPES.includes(type);
}

/** The whole characters among `length` bytes of a text file, from the byte `start` on. */
export async function readText(
  db: Database,
  file: StoredFile,
  start: number,
  length: number,
): Promise<string> {
  if (start >= file.size) throw invalidCursor();
  const decoder = new TextDecoder("utf-8", { ignoreBOM: true });
  let text = "";
  for await (const chunk of contentOf(db, file).read({
    start,
    end: Math.min(file.size, start + length),
  }))
    text += decoder.decode(chunk, { stream: true });
  return text;
}

/** The first of the text files that hold a text, with either kind of line end. It may lie across two chunks. */
export function textFilesHolding(db: Database, wikiId: string, text: string): Promise<WikiFile[]> {
  const [plain, longer] = [Buffer.from(text), Buffer.from(text.replaceAll("\n", "\r\n"))];
  return rowsOf(
    db,
    sql<WikiFile>`
    select id, name, type, size, width, height
    from (select * from files where wiki_id = ${wikiId} and type = any(${TEXT_TYPES}::text[]) offset 0) f
    where exists (
      select from (
        select bytes || coalesce((
          select substring(bytes for ${longer.length}) from file_chunks
          where wiki_id = ${wikiId} and content_id = f.content_id and position = chunk.position + 1), '') as joined
        from file_chunks chunk where wiki_id = ${wikiId} and content_id = f.content_id offset 0) stretch
      where position(${plain} in joined) > 0 or (${longer.length > plain.length} and position(${longer} in joined) > 0))
    limit ${sql.lit(FILES_NAMED)}`,
  );
}
