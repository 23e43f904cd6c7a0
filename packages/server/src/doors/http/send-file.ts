import { isPicture } from "@aiwiki/protocol/files";
import { create as contentDisposition } from "content-disposition";
import type { Request, Response } from "express";
import type { ByteRange } from "../../features/files/chunks";
import type { OpenFile } from "../../features/files/open-file";
import { sendStream } from "./send-stream";

// Opened by itself, a file has an origin of its own, runs no script and loads nothing.
const CONTENT_SECURITY_POLICY =
  "sandbox; default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:";

/** Several ranges, a faulty header and a range of other content all get the whole file. */
function wantedRange(request: Request, size: number, etag: string): ByteRange | "all" | "outside" {
  if ((request.get("If-Range") ?? etag) !== etag) return "all";
  const ranges = request.range(size, { combine: true });
  if (ranges === -1) return "outside";
  if (ranges === undefined || ranges === -2 || ranges.type !== "bytes") return "all";
  const [only, second] = ranges;
  return only && !second ? { start: only.start, end: only.end + 1 } : "all";
}

export async function sendFile(
  request: Request,
  response: Response,
  file: OpenFile,
): Promise<void> {
  const etag = `"${file.tag}"`;
  const isShown = isPicture(file) && file.type !== "image/svg+xml";
  response.set({
    "Content-Type": file.type,
    "Content-Disposition": contentDisposition(file.name, {
      type: isShown ? "inline" : "attachment",
    }),
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "Accept-Ranges": "bytes",
    ETag: etag,
  });
  if (request.fresh) return void response.status(304).end();
  const wanted = wantedRange(request, file.size, etag);
  if (wanted === "outside")
    return void response.status(416).set("Content-Range", `bytes */${file.size}`).end();
  const range = wanted === "all" ? { start: 0, end: file.size } : wanted;
  if (wanted !== "all")
    response.status(206).set("Content-Range", `bytes ${range.start}-${range.end - 1}/${file.size}`);
  response.set("Content-Length", String(range.end - range.start));
  if (request.method === "HEAD") return void response.end();
  await sendStream(response, file.read(range));
}
