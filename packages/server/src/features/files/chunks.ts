import { WikiError } from "@aiwiki/protocol/errors";
import { sql } from "kysely";
import pLimit from "p-limit";
import { type Database, rowsOf } from "../../database/connect";

/** Stored content is cut at this size, so it can never change. */
export const CHUNK_BYTES = 128 * 1024;

/** From `start` up to, but without, `end`. */
export interface ByteRange {
  start: number;
  end: number;
}

/**
 * All transfers together move one chunk at a time. So, however many there are, they take one of
 * the pool's connections, and another request never waits behind more than one chunk's work.
 */
export const inTurn = pLimit(1);

export function fileNotFound(): WikiError {
  return new WikiError("not_found", "There is no such file in this wiki. It may have been erased.");
}

export function* cutIntoChunks(bytes: Buffer): Generator<Buffer> {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES)
    yield bytes.subarray(start, start + CHUNK_BYTES);
}

export async function writeChunks(
  trx: Database,
  wikiId: string,
  contentId: string,
  chunks: AsyncIterable<Buffer> | Iterable<Buffer>,
): Promise<void> {
  let position = 0;
  for await (const bytes of chunks)
    await sql`insert into file_chunks values (${wikiId}, ${contentId}, ${position++}, ${bytes})`.execute(
      trx,
    );
}

/** Holds no connection between chunks, so a slow reader costs none. Fails if the content is erased meanwhile. */
export async function* readChunks(
  db: Database,
  wikiId: string,
  contentId: string,
  { start, end }: ByteRange,
): AsyncGenerator<Buffer> {
  for (let at = start - (start % CHUNK_BYTES); at < end; at += CHUNK_BYTES) {
    const read = (): Promise<{ bytes: Buffer }[]> =>
      rowsOf(
        db,
        sql<{ bytes: Buffer }>`
        select bytes from file_chunks
        where wiki_id = ${wikiId} and content_id = ${contentId} and position = ${at / CHUNK_BYTES}`,
      );
    // Whoever holds a connection must not wait behind someone who is waiting for one.
    const [chunk] = await (db.isTransaction ? read() : inTurn(read));
    if (!chunk) throw fileNotFound();
    yield chunk.bytes.subarray(Math.max(start - at, 0), end - at);
  }
}

export async function deleteChunks(
  trx: Database,
  wikiId: string,
  contentId: string,
): Promise<void> {
  await sql`delete from file_chunks where wiki_id = ${wikiId} and content_id = ${contentId}`.execute(
    trx,
  );
}
