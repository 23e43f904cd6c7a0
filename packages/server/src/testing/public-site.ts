import { get, type IncomingHttpHeaders, type OutgoingHttpHeaders } from "node:http";
import { buffer } from "node:stream/consumers";

export interface RawReply {
  status: number | undefined;
  headers: IncomingHttpHeaders;
  bytes: Buffer;
  text: string;
}

/** An anonymous GET that, unlike `fetch`, follows no redirect and sends only the headers given. */
export function visit(
  server: { url: string },
  path: string,
  headers: OutgoingHttpHeaders = {},
): Promise<RawReply> {
  return new Promise((resolve, reject) => {
    get(server.url, { path, headers }, (reply) => {
      buffer(reply).then(
        (bytes) =>
          resolve({
            status: reply.statusCode,
            headers: reply.headers,
            bytes,
            text: bytes.toString(),
          }),
        reject,
      );
    }).on("error", reject);
  });
}
