import { WikiError } from "@aiwiki/protocol/errors";
import { LIMITS } from "@aiwiki/protocol/limits";
import pLimit from "p-limit";
import type { Sharp } from "sharp";
import type { StoredFile } from "./file-details";

const oneAtATime = pLimit(1);
let spareRoom: WeakRef<Buffer> | undefined;

/**
 * Lends room for a whole file, to one picture at a time. The room is used again until it is
 * collected, so a crowd of pictures takes the memory of one.
 */
export function withPictureRoom<Result>(work: (room: Buffer) => Promise<Result>): Promise<Result> {
  return oneAtATime(() => {
    const room = spareRoom?.deref() ?? Buffer.allocUnsafeSlow(LIMITS.fileBytes);
    spareRoom = new WeakRef(room);
    return work(room);
  });
}

/** The library is loaded with the first picture, so a server that sees none doesn't pay for it. */
async function openPicture(bytes: Buffer): Promise<Sharp> {
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  sharp.concurrency(1);
  return sharp(bytes, { autoOrient: true, failOn: "none", limitInputPixels: false });
}

/** Reads the header only. */
export async function measurePicture(
  bytes: Buffer,
): Promise<Pick<StoredFile, "width" | "height" | "is_scalable">> {
  const header = await (await openPicture(bytes)).metadata().catch(() => {
    throw new WikiError("invalid_input", "The picture is damaged, so it was not stored.");
  });
  const { width, height } = header.autoOrient;
  return { width, height, is_scalable: (header.pages ?? 1) === 1 };
}
