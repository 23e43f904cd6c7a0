import { toNodeHandler } from "@modelcontextprotocol/node";
import { createMcpHandler, type Server } from "@modelcontextprotocol/server";
import type { Request, Response } from "express";

/** Answers one request of any protocol revision that the SDK knows, and keeps no session. */
export async function answerMcp(
  request: Request,
  response: Response,
  message: unknown,
  createServer: () => Server,
): Promise<void> {
  await toNodeHandler(createMcpHandler(createServer))(request, response, message);
}
