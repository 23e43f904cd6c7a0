import { WikiError } from "@aiwiki/protocol/errors";
import type { Request } from "express";
import type { Upload } from "../../features/files/upload";

const STALL_MS = 120_000;

async function* bytesOf(request: Request): AsyncGenerator<Buffer> {
  const { socket } = request;
  socket.setTimeout(STALL_MS);
  try {
    // The connection stays open after a refusal, so that the sender can read it.
    yield* request.iterator({ destroyOnReturn: false });
  } catch {
    throw new WikiError(
      "invalid_input",
      "The upload broke off, so nothing was stored. Send it again.",
    );
  } finally {
    socket.setTimeout(0);
    request.resume();
  }
}

/** A request whose body is a file. */
export function rawBody(request: Request): Pick<Upload, "content" | "announcedBytes"> {
  if (
    request.is("multipart/form-data") ||
    (request.get("Content-Encoding") ?? "identity") !== "identity"
  ) {
    throw new WikiError(
      "invalid_input",
      "Send the file's own bytes as the body, as curl's --data-binary does: not in a form, and not compressed.",
    );
  }
  return { content: bytesOf(request), announcedBytes: Number(request.get("Content-Length") ?? 0) };
}
