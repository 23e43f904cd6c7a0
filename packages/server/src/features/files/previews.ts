import { randomUUID } from "node:crypto";
import { PICTURE_WIDTHS } from "@aiwiki/protocol/files";
import { sql } from "kysely";
import { LRUCache } from "lru-cache";
import { type Database, requireRoom, rowsOf } from "../../database/connect";
import { callerHungUp } from "../transactions/write-queue";
import { type Content, cutIntoChunks, heldContent, storedContent, writeChunks } from "./chunks";
import { contentOf, type StoredFile } from "./file-details";
import { canDecode, type Scaled, scaleForModel, scaleToWidth, withPictureRoom } from "./pictures";

/** A picture of this size that needs no narrowing is sent as it is. */
const LIGHT_BYTES = 300 * 1024;

/** Content that could not be decoded, so that asking again and again costs nothing. */
const undecodable = new LRUCache<string, true>({ max: 1000, ttl: 10 * 60 * 1000 });

async function decode(
  db: Database,
  file: StoredFile,
  room: Buffer,
  scale: (bytes: Buffer) => Promise<Scaled | undefined>,
): Promise<Scaled | undefined> {
  if (undecodable.has(file.content_id)) return undefined;
  let length = 0;
  for await (const chunk of contentOf(db, file).read()) length += chunk.copy(room, length);
  const scaled = await scale(room.subarray(0, length));
  if (!scaled) undecodable.set(file.content_id, true);
  return scaled;
}

async function findPreview(
  db: Database,
  file: StoredFile,
  width: number,
): Promise<Content | undefined> {
  const [preview] = await rowsOf(
    db,
    sql<{ content_id: string; type: string; size: number }>`
    select preview_id as content_id, type, size from file_previews
    where wiki_id = ${file.wiki_id} and content_id = ${file.content_id} and width = ${width}`,
  );
  return preview && storedContent(db, file.wiki_id, preview);
}

async function keepPreview(
  db: Database,
  file: StoredFile,
  width: number,
  { bytes, type }: Scaled,
): Promise<void> {
  const { wiki_id: wikiId } = file;
  const previewId = randomUUID();
  requireRoom(db);
  await db.transaction().execute(async (trx) => {
    // Holding the file's row makes an erasure wait, and then find this preview too.
    const kept = await rowsOf(
      trx,
      sql`
      insert into file_previews
      select wiki_id, content_id, ${width}, ${previewId}, ${bytes.length}, ${type}
      from (select * from files where wiki_id = ${wikiId} and id = ${file.id} for key share skip locked) held
      on conflict do nothing returning 1`,
    );
    if (kept.length > 0) await writeChunks(trx, wikiId, previewId, cutIntoChunks(bytes));
  });
}

/** A picture at most `asked` pixels wide, or nothing where the file itself must do. */
export async function previewOf(
  db: Database,
  file: StoredFile,
  asked: number,
  hungUp?: AbortSignal,
): Promise<Content | undefined> {
  if (!file.is_scalable || file.width === null) return undefined;
  const width = Math.min(asked, file.width);
  // Some browsers ignore the orientation that a WebP states.
  if (width === file.width && file.size <= LIGHT_BYTES && file.type !== "image/webp")
    return undefined;
  const isKept = PICTURE_WIDTHS.some((kept) => kept === asked);
  async function make(room: Buffer): Promise<Content | undefined> {
    if (hungUp?.aborted) throw callerHungUp();
    const madeMeanwhile = await findPreview(db, file, width);
    if (madeMeanwhile) return madeMeanwhile;
    const scaled = await decode(db, file, room, (bytes) => scaleToWidth(bytes, file.type, width));
    if (!scaled) return undefined;
    // A database that takes no writes just now must still be read.
    if (isKept) await keepPreview(db, file, width, scaled).catch(() => {});
    return (await findPreview(db, file, width)) ?? heldContent(scaled);
  }
  return (await findPreview(db, file, width)) ?? withPictureRoom(make);
}

/** Nothing for a file that is no picture, or that can't be decoded. */
export async function pictureForModel(db: Database, file: StoredFile): Promise<Scaled | undefined> {
  return canDecode(file)
    ? withPictureRoom((room) => decode(db, file, room, scaleForModel))
    : undefined;
}
