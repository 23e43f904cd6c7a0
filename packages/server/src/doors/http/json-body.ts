import { isUtf8 } from "node:buffer";
import { WikiError } from "@aiwiki/protocol/errors";
import { LIMITS } from "@aiwiki/protocol/limits";
import { json, type Request, type Response } from "express";
import { isRecord } from "../../support/read-input";

type BodyReader = (request: Request, response: Response) => Promise<unknown>;

/** The parser alone would put U+FFFD in place of each byte that it can't read. */
function requireUtf8(_request: unknown, _response: unknown, bytes: Buffer): void {
  if (!isUtf8(bytes)) throw new Error("The body is not UTF-8");
}

// Ours nest seven deep. Code that walks a message, the MCP library's too, would run out of stack.
function nestsDeeper(value: unknown, levels: number): boolean {
  if (typeof value !== "object" || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => nestsDeeper(inner, levels - 1));
}

function bodyReader(limit: number): BodyReader {
  // No cookie carries authority here, so a body is JSON whatever its Content-Type says.
  const parse = json({ limit, type: () => true, verify: requireUtf8 });
  function tooLarge(): WikiError {
    return new WikiError(
      "request_too_large",
      `A request may be at most ${limit} bytes. Send less at a time.`,
    );
  }
  return (request, response) =>
    new Promise((resolve, reject) => {
      // The parser would first read the whole of an oversized body.
      if (Number(request.headers["content-length"]) > limit) throw tooLarge();
      parse(request, response, (error?: unknown) => {
        if (nestsDeeper(request.body, LIMITS.requestDepth))
          reject(
            new WikiError("invalid_input", `JSON may nest at most ${LIMITS.requestDepth} deep.`),
          );
        else if (error === undefined) resolve(request.body);
        else if (isRecord(error) && error["status"] === 413) reject(tooLarge());
        else reject(new WikiError("invalid_input", "The body must be a JSON object in UTF-8."));
      });
    });
}

/** Call this only once the caller is known, so that strangers can't make the server parse megabytes. */
export const readJsonBody = bodyReader(LIMITS.requestBytes);

export const readSmallJsonBody = bodyReader(16 * 1024);

/** Lets a caller in, then reads their body. One that was still on its way may have outlasted their access. */
export async function admitWithBody<Caller>(
  request: Request,
  response: Response,
  readBody: BodyReader,
  admit: () => Promise<Caller>,
): Promise<[Caller, unknown]> {
  const caller = await admit();
  const hadArrived = request.complete;
  const body = await readBody(request, response);
  return [hadArrived ? caller : await admit(), body];
}
