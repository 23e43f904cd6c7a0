import { WikiError } from "@aiwiki/protocol/errors";
import { type AttachedFile, fileMarkdown, formatBytes } from "@aiwiki/protocol/files";
import { LIMITS } from "@aiwiki/protocol/limits";
import { requirePermission } from "../access/permissions";
import { type Database, requireRoom } from "../../database/connect";
import type { Writer } from "../transactions/wiki-lock";
import { WriteQueue } from "../transactions/write-queue";
import { inTurn } from "./chunks";
import { detailsOf } from "./file-details";
import { inspect } from "./inspect";
import { Spool } from "./spool";
import { requireLikelySpace, storeFile, type Storing } from "./store-file";

export interface Upload extends Storing {
  content: AsyncIterable<Buffer> | Iterable<Buffer>;
  /** What the sender says it will send. */
  announcedBytes?: number | undefined;
}

// Storing holds a connection for a moment, so two wikis store at a time.
const storing = new WriteQueue(2);
// Bounds the disk that one sender's unfinished uploads can take.
const underWay = new Set<{ actorId: string }>();

function requireFit(bytes: number): void {
  if (bytes <= LIMITS.fileBytes) return;
  throw new WikiError(
    "request_too_large",
    `A file may be at most ${formatBytes(LIMITS.fileBytes)}. Nothing was stored; send a smaller one.`,
  );
}

async function receive({ content }: Upload, spool: Spool): Promise<void> {
  for await (const bytes of content) {
    requireFit(spool.size + bytes.length);
    await inTurn(() => spool.append(bytes));
  }
  if (spool.size === 0)
    throw new WikiError("invalid_input", "The file is empty, so nothing was stored.");
}

/** Stores a file whole or not at all. The same name and content give the same file again. */
export async function uploadFile(
  db: Database,
  writer: Writer,
  upload: Upload,
): Promise<AttachedFile> {
  requirePermission(writer, "write");
  const { announcedBytes = 0 } = upload;
  requireFit(announcedBytes);
  requireRoom(db);
  await requireLikelySpace(db, writer.wiki.id, announcedBytes, upload);
  const ticket = {
    wikiId: writer.wiki.id,
    actorId: writer.actor.id,
    isUrgent: false,
    hungUp: writer.hungUp,
  };
  if (
    [...underWay].filter(({ actorId }) => actorId === ticket.actorId).length >= LIMITS.uploadsAtOnce
  ) {
    throw new WikiError(
      "rate_limited",
      `${LIMITS.uploadsAtOnce} of your uploads are under way. Send this one again when they are done.`,
      { retry_after_seconds: 1 },
    );
  }
  underWay.add(ticket);
  const file = await Spool.lend(async (spool) => {
    await receive(upload, spool);
    return storing.run(ticket, async () => {
      requireRoom(db);
      return storeFile(db, writer, upload, spool, await inspect(spool));
    });
  }).finally(() => underWay.delete(ticket));
  return { ...detailsOf(file), markdown: fileMarkdown(file) };
}
