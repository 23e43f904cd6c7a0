import { pipeline } from "node:stream/promises";
import type { Response } from "express";
import { errorCode } from "../../support/system-error";

// Some browsers read nothing while they ask where to save.
const STALL_MS = 120_000;

/** Sends a reply as fast as it is read, and hangs up on a reader who has stopped reading. */
export async function sendStream(
  response: Response,
  pieces: AsyncIterable<string | Uint8Array> | Iterable<Uint8Array>,
): Promise<void> {
  response.setTimeout(STALL_MS, () => response.destroy());
  await pipeline(pieces, response).catch((error: unknown) => {
    const hasHungUp = errorCode(error)?.startsWith("ERR_STREAM_");
    if (!hasHungUp) throw error;
  });
}
