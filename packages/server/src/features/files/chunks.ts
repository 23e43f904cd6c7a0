import { createHash } from "node:crypto";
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

export interface Content {
  type: string;
  size: number;
  /** Differs whenever the bytes do. */
  tag: string;
  read(range?: ByteRange): AsyncIterable<Buffer> | Iterable<Buffer>;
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

export function storedContent(
  db: Database,
  wikiId: string,
  { content_id, type, size }: { content_id: string; type: string; size: number },
): Content {
  return {
    type,
    size,
    tag: content_id,
    read: (range = { start: 0, end: size }) => readChunks(db, wikiId, content_id, range),
  };
}

export function heldContent({ bytes, type }: { bytes: Buffer; type: string }): Content {
  return {
    type,
    size: bytes.length,
    tag: createHash("sha256").update(bytes).digest("base64url"),
    read: (range) => [bytes.subarray(range?.start, range?.end)],
  };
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
