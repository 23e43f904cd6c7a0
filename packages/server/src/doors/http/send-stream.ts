import { once } from "node:events";
import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import type { Response } from "express";
import { errorCode } from "../../support/system-error";

// Some browsers read nothing while they ask where to save.
const STALL_MS = 120_000;
const ABOUT_CONTENT = /^(?:content-(?:disposition|length|range|type)|etag)$/;

/** Sends a reply as fast as it is read, and hangs up on a reader who has stopped reading. */
export async function sendStream(
  response: Response,
  pieces: AsyncIterable<string | Uint8Array> | Iterable<Uint8Array>,
): Promise<void> {
  const source = Readable.from(pieces, { highWaterMark: 1 });
  // Until the first piece has come, a failure can still be answered as one.
  await once(source, "readable").catch((error: unknown) => {
    for (const name of response.getHeaderNames())
      if (ABOUT_CONTENT.test(name)) response.removeHeader(name);
    throw error;
  });
  response.setTimeout(STALL_MS, () => response.destroy());
  await pipeline(source, response).catch((error: unknown) => {
    const hasHungUp = errorCode(error)?.startsWith("ERR_STREAM_");
    if (!hasHungUp) throw error;
  });
}
