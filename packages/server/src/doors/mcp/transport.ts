import { NodeStreamableHTTPServerTransport, toNodeHandler } from "@modelcontextprotocol/node";
import {
  classifyInboundRequest,
  createMcpHandler,
  type Server,
} from "@modelcontextprotocol/server";
import type { Request, Response } from "express";

function isPostOf2025(request: Request, message: unknown): boolean {
  if (request.method !== "POST" || message === undefined) return false;
  const { kind } = classifyInboundRequest({
    httpMethod: request.method,
    protocolVersionHeader: request.get("MCP-Protocol-Version"),
    mcpMethodHeader: request.get("Mcp-Method"),
    mcpNameHeader: request.get("Mcp-Name"),
    body: message,
  });
  return kind === "legacy";
}

/** Answers one request of any protocol revision that the SDK knows, and keeps no session. */
export async function answerMcp(
  request: Request,
  response: Response,
  message: unknown,
  createServer: () => Server,
): Promise<void> {
  if (!isPostOf2025(request, message)) {
    return toNodeHandler(createMcpHandler(createServer))(request, response, message);
  }
  // The SDK's handler answers these with an event stream; plain JSON is quicker at both ends.
  const transport = new NodeStreamableHTTPServerTransport({
    sessionIdGenerator: undefined,
    enableJsonResponse: true,
  });
  await createServer().connect(transport);
  await transport.handleRequest(request, response, message);
}
