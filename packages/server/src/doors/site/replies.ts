import { createHash } from "node:crypto";
import { gzipSync } from "node:zlib";
import type { Request, Response } from "express";
import { LRUCache } from "lru-cache";

/** A body that is ready to send any number of times. */
export interface Prepared {
  type: string;
  body: Buffer;
  gzipped: Buffer | null;
  etag: string;
  /** For a page, the one address at which it is served. */
  path?: string;
  /** Some of its drawings were not ready, so it is not worth keeping. */
  isUnfinished?: boolean | undefined;
}

export type ReplyCache = (key: string, make: () => Promise<Prepared>) => Promise<Prepared>;

export const MARKDOWN = "text/markdown";

const CACHE_BYTES = 32 * 1024 * 1024;
const BYTES_PER_ENTRY = 1024;

// No script of the page's runs. `connect-src` is for audits such as Lighthouse, which read robots.txt from it.
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self' https: data:; connect-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'";

/** Node cuts small buffers out of larger ones, which a cache would keep alive whole. */
function ownCopy(bytes: Buffer): Buffer {
  return Buffer.alloc(bytes.length, bytes);
}

export function prepare(type: string, content: string | Buffer): Prepared {
  const body = ownCopy(Buffer.from(content));
  const hash = createHash("sha256").update(body).digest("base64url").slice(0, 22);
  return {
    type: typeof content === "string" ? `${type}; charset=utf-8` : type,
    body,
    gzipped: typeof content === "string" ? ownCopy(gzipSync(body, { level: 4 })) : null,
    // Weak, since it stands for the plain and the gzipped body alike.
    etag: `W/"${hash}"`,
  };
}

/** Keys hold all that a reply depends on, so no entry goes stale. Simultaneous misses share one `make`. */
export function createReplyCache(): ReplyCache {
  const cache = new LRUCache<string, Prepared, () => Promise<Prepared>>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ body, gzipped }) => BYTES_PER_ENTRY + body.length + (gzipped?.length ?? 0),
    fetchMethod: (_key, _stale, { context: make }) => make(),
    ignoreFetchAbort: true,
  });
  return async (key, make) => {
    const prepared = await cache.forceFetch(key, { context: make });
    if (prepared.isUnfinished) cache.delete(key);
    return prepared;
  };
}

export function wantsMarkdown(request: Request): boolean {
  if (request.path.endsWith(".md")) return true;
  // A browser's header is not worth parsing.
  const namesIt = /markdown/i.test(request.headers.accept ?? "");
  return namesIt && request.accepts("text/html", `${MARKDOWN}; charset=utf-8`) !== "text/html";
}

/** By default a browser or proxy may keep a reply, but must ask before each use whether it still holds. */
export function send(
  request: Request,
  response: Response,
  { type, body, gzipped, etag }: Prepared,
  cacheControl = "no-cache",
): void {
  response.setHeader("Cache-Control", cacheControl);
  response.setHeader("Vary", "Accept, Accept-Encoding, Accept-Language");
  response.setHeader("ETag", etag);
  if (request.fresh) {
    response.status(304).end();
    return;
  }
  const wantsGzip = request.headers["accept-encoding"] && request.acceptsEncodings("gzip");
  const sent = gzipped && wantsGzip ? gzipped : body;
  if (sent === gzipped) response.setHeader("Content-Encoding", "gzip");
  response.setHeader("Content-Security-Policy", CONTENT_SECURITY_POLICY);
  response.setHeader("Content-Type", type);
  response.setHeader("Content-Length", sent.length);
  response.end(sent);
}

/** A browser that remembered this would loop once a rename was undone. */
export function redirect(response: Response, path: string): void {
  response
    .writeHead(301, { Location: path, "Cache-Control": "no-cache", "Content-Length": 0 })
    .end();
}
