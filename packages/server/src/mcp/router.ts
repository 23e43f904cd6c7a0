import { isIP } from "node:net";
import { WikiError } from "@aiwiki/protocol/errors";
import { type Request, type Response, Router } from "express";
import { authenticateAgent } from "../access/authenticate";
import { type Access, requirePermission } from "../access/permissions";
import { bearerToken, originOf, type ServerContext } from "../http/context";
import { readJsonBody } from "../http/json-body";
import { challengeFor } from "../oauth/metadata";
import { isRecord } from "../read-input";
import { createToolServer, TOOLS } from "./server";
import { answerMcp } from "./transport";

/** Refuses web pages of other sites, including one whose name has been pointed at this machine. */
function requireOwnOrigin(
  { publicUrl }: ServerContext,
  { headers: { origin, host } }: Request,
): void {
  if (origin === undefined || origin === publicUrl) return;
  const url = URL.canParse(origin) ? new URL(origin) : undefined;
  const hostname = url?.hostname.replace(/^\[|\]$/g, "") ?? "";
  const isLoopback = ["localhost", "127.0.0.1", "::1"].includes(hostname);
  if (isLoopback || (isIP(hostname) !== 0 && url?.host === host)) return;
  throw new WikiError("forbidden", "Web pages of other sites may not call this endpoint.");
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
    requireOwnOrigin(context, request);
    const access = await authenticateAgent(context.db, bearerToken(request));
    const message = await readJsonBody(request, response);
    if ([message].flat().some(callsWritingTool)) requirePermission(access, "write");
    return { access, message };
  } catch (error) {
    const challenge =
      error instanceof WikiError &&
      challengeFor(originOf(context, request), error, bearerToken(request) !== undefined);
    if (challenge) response.set("WWW-Authenticate", challenge);
    throw error;
  }
}

/** Stateless Streamable HTTP. The token selects the wiki. */
export function mcpRouter(context: ServerContext): Router {
  return Router().all("/mcp", async (request, response) => {
    const { access, message } = await admit(context, request, response);
    const tools = { db: context.db, access, origin: originOf(context, request) };
    await answerMcp(request, response, message, () => createToolServer(tools, context.logger));
  });
}
