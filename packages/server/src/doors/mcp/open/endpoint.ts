import type { RequestHandler } from "express";
import { createWikiFinder, noSuchPage } from "../../../features/publishing/public-wiki";
import { visitorOf } from "../../../features/publishing/visitor";
import { addressOf, originOf, type ServerContext } from "../../http/context";
import { readSmallJsonBody } from "../../http/json-body";
import { roomFor } from "../reply-size";
import { createToolServer } from "../server";
import { answerMcp } from "../transport";
import type { OpenContext } from "./context";
import { OPEN_TOOLS, openInstructions } from "./tools";

const SLUG = /^[a-z0-9-]{1,40}$/;

/** A public wiki's read-only endpoint. It takes no token, and heeds none. */
export function openEndpoint(server: ServerContext): RequestHandler {
  const { db, logger } = server;
  const findWiki = createWikiFinder(db);
  return async (request, response) => {
    // Read first, since a slow body could outlast the wiki's being public.
    const message = await readSmallJsonBody(request, response);
    const slug = String(request.params["slug"]).toLowerCase();
    const wiki = SLUG.test(slug) && (await findWiki(slug));
    if (!wiki) throw noSuchPage();
    const context: OpenContext = {
      db,
      findWiki,
      wiki,
      access: visitorOf(wiki),
      origin: originOf(server, request),
      room: roomFor(request.get("User-Agent")),
      readerAddress: addressOf(request),
    };
    const offer = { tools: OPEN_TOOLS, instructions: openInstructions(context), mayWrite: false };
    await answerMcp(request, response, message, () => createToolServer(context, offer, logger));
  };
}
