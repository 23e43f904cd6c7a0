import { isIP } from "node:net";
import { isLoopback } from "@aiwiki/protocol/addresses";
import { WikiError } from "@aiwiki/protocol/errors";
import { type Request, type RequestHandler, type Response, Router } from "express";
import { authenticateAgent } from "../../features/access/authenticate";
import { type Access, requirePermission } from "../../features/access/permissions";
import { challengeFor } from "../http/challenge";
import { bearerToken, hangUpSignal, originOf, type ServerContext } from "../http/context";
import { allowAnyOrigin } from "../http/cors";
import { admitWithBody, readJsonBody } from "../http/json-body";
import { isRecord } from "../../support/read-input";
import { openEndpoint } from "./open/endpoint";
import { roomFor } from "./reply-size";
import { createToolServer, offerFor, TOOLS } from "./server";
import { answerMcp } from "./transport";

/**
 * MCP asks that `Origin` be checked against DNS rebinding, where a site points its name at this
 * machine. That takes a name, and plain HTTP. Any other page gains nothing without a token.
 */
function mayBeRebound(origin: string): boolean {
  if (!URL.canParse(origin)) return true;
  const { protocol, hostname } = new URL(origin);
  return protocol === "http:" && !isLoopback(origin) && !isIP(hostname.replace(/^\[|\]$/g, ""));
}

function requireValidOrigin({ publicUrl }: ServerContext): RequestHandler {
  return ({ headers: { origin } }, _response, next) => {
    if (origin === undefined || origin === publicUrl || !mayBeRebound(origin)) return next();
    throw new WikiError(
      "forbidden",
      "A web page may call this endpoint only over HTTPS, or from localhost or an IP address.",
    );
  };
}

function callsWritingTool(message: unknown): boolean {
  if (!isRecord(message) || message["method"] !== "tools/call" || !isRecord(message["params"]))
    return false;
  const { name } = message["params"];
  return typeof name === "string" && (TOOLS.get(name)?.writes ?? false);
}

async function admit(
  context: ServerContext,
  request: Request,
  response: Response,
): Promise<{ access: Access; message: unknown }> {
  try {
    const [access, message] = await admitWithBody(request, response, readJsonBody, () =>
      authenticateAgent(context.db, bearerToken(request)),
    );
    if ([message].flat().some(callsWritingTool)) requirePermission(access, "write");
    return { access: { ...access, hungUp: hangUpSignal(response) }, message };
  } catch (error) {
    const challenge =
      error instanceof WikiError &&
      challengeFor(originOf(context, request), error, bearerToken(request) !== undefined);
    if (challenge) response.set("WWW-Authenticate", challenge);
    throw error;
  }
}

function agentEndpoint(context: ServerContext): RequestHandler {
  return async (request, response) => {
    const { access, message } = await admit(context, request, response);
    const tools = {
      db: context.db,
      access,
      origin: originOf(context, request),
      room: roomFor(request.get("User-Agent")),
      fileBytesPerWiki: context.fileBytesPerWiki,
    };
    await answerMcp(request, response, message, () =>
      createToolServer(tools, offerFor(access), context.logger),
    );
  };
}

/** Stateless Streamable HTTP. The token selects the wiki, or else a public wiki's address does. */
export function mcpRouter(context: ServerContext): Router {
  const guards = [requireValidOrigin(context), allowAnyOrigin];
  return Router()
    .all("/mcp", guards, agentEndpoint(context))
    .all("/w/:slug/mcp", guards, openEndpoint(context));
}
