import { createHash } from "node:crypto";
import { isPicture } from "@aiwiki/protocol/files";
import { CHUNK_BYTES } from "./chunks";
import type { StoredFile } from "./file-details";
import { locationRemover } from "./location/remove-location";
import { measurePicture, withPictureRoom } from "./pictures";
import type { Spool } from "./spool";
import { measureSvg, namespaceGapIn, SVG_NAMESPACE } from "./svg";

export type Inspection = Pick<
  StoredFile,
  "type" | "width" | "height" | "is_scalable" | "content_hash"
>;

const NO_PICTURE = { width: null, height: null, is_scalable: false };

async function isText(spool: Spool): Promise<boolean> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  let left = spool.size;
  for await (const chunk of spool.chunks()) {
    if (chunk.includes(0)) return false;
    try {
      decoder.decode(chunk, { stream: (left -= chunk.length) > 0 });
    } catch {
      return false;
    }
  }
  return true;
}

async function hashOf(spool: Spool): Promise<string> {
  const hash = createHash("sha256");
  for await (const chunk of spool.chunks()) hash.update(chunk);
  return hash.digest("base64url");
}

function insertAt(spool: Spool, offset: number, text: string): Promise<void> {
  return withPictureRoom(async (room) => {
    const given = await spool.readInto(room);
    await spool.replace(Buffer.concat([given.subarray(0, offset), Buffer.from(text)]));
    await spool.append(given.subarray(offset));
  });
}

async function identify(spool: Spool): Promise<Omit<Inspection, "content_hash">> {
  const head = await spool.readInto(Buffer.allocUnsafe(CHUNK_BYTES));
  // Text goes first, since a note may start with the letters that mark a format, such as "BM".
  if (head.toString("latin1", 0, 5) !== "%PDF-" && (await isText(spool))) {
    const size = measureSvg(head.toString());
    const gap = namespaceGapIn(head.toString());
    if (gap !== undefined) await insertAt(spool, gap, SVG_NAMESPACE);
    return { ...NO_PICTURE, ...size, type: size ? "image/svg+xml" : "text/plain" };
  }
  const { fileTypeFromBuffer } = await import("file-type");
  // The mark that opens UTF-16 text would pass for an MP3's.
  const isUtf16 = head[0] === 0xff && head[1] === 0xfe;
  const found = isUtf16 ? undefined : await fileTypeFromBuffer(head).catch(() => undefined);
  const isAnimatedPng = found?.mime === "image/apng";
  const type = isAnimatedPng ? "image/png" : (found?.mime ?? "application/octet-stream");
  const removeLocation = locationRemover(type, head);
  if (!removeLocation && !isPicture({ type })) return { ...NO_PICTURE, type };
  return withPictureRoom(async (room) => {
    const given = await spool.readInto(room);
    const bytes = (await removeLocation?.(given)) ?? given;
    if (removeLocation) await spool.replace(bytes);
    if (!isPicture({ type })) return { ...NO_PICTURE, type };
    const measures = await measurePicture(bytes);
    return { ...measures, type, is_scalable: measures.is_scalable && !isAnimatedPng };
  });
}

/** Tells what an upload is from its content alone, and takes the location out of a photo or video. */
export async function inspect(spool: Spool): Promise<Inspection> {
  return { ...(await identify(spool)), content_hash: await hashOf(spool) };
}
