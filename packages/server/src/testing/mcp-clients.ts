import { Client, StreamableHTTPClientTransport } from "@modelcontextprotocol/client";
import { Client as OlderClient } from "@modelcontextprotocol/sdk/client/index.js";
import { StreamableHTTPClientTransport as OlderTransport } from "@modelcontextprotocol/sdk/client/streamableHttp.js";
import { bearerOptions, connectAgent, type TestAgent, toTestAgent } from "./test-agent";

const IDENTITY = { name: "test-agent", version: "1.0.0" };

async function connectNegotiating(serverUrl: string, token: string): Promise<TestAgent> {
  const client = new Client(IDENTITY, { versionNegotiation: { mode: { pin: "2026-07-28" } } });
  await client.connect(
    new StreamableHTTPClientTransport(new URL("/mcp", serverUrl), bearerOptions(token)),
  );
  return toTestAgent(client, token);
}

async function connectOlder(serverUrl: string, token: string): Promise<TestAgent> {
  const client = new OlderClient(IDENTITY);
  await client.connect(new OlderTransport(new URL("/mcp", serverUrl), bearerOptions(token)));
  return toTestAgent(client, token);
}

/** The official clients that agents use, for `describe.each`. */
export const MCP_CLIENTS = [
  { name: "the current client", connect: connectAgent },
  { name: "the current client on protocol 2026-07-28", connect: connectNegotiating },
  { name: "the 1.x client", connect: connectOlder },
];
