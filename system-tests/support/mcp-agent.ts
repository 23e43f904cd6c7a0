import { Client, StreamableHTTPClientTransport } from "@modelcontextprotocol/client";
import { onTestFinished } from "vitest";
import type { RunningServer } from "./aiwiki-process";

/** Calls a tool and gives its text, which for a tool error starts with the status. */
export type CallTool = (name: string, input: Record<string, unknown>) => Promise<string>;

export async function connectAgent(server: RunningServer, token: string): Promise<CallTool> {
  const client = new Client({ name: "system-tests", version: "1" });
  const requestInit = { headers: { Authorization: `Bearer ${token}` } };
  await client.connect(
    new StreamableHTTPClientTransport(new URL("/mcp", server.url), { requestInit }),
  );
  onTestFinished(() => client.close());
  return async (name, input) => {
    const { content } = await client.callTool({ name, arguments: input });
    return content.map((part) => (part.type === "text" ? part.text : "")).join("\n");
  };
}

/** The first node that a reply names, as in `Title [a1b2c3d4 v3]`. */
export function firstNode(reply: string): { node_id: string; expected_version: number } {
  const [, node_id, version] = /\[([0-9a-f]{8}) v(\d+)/.exec(reply) ?? [];
  if (!node_id) throw new Error(`No node in this reply: ${reply}`);
  return { node_id, expected_version: Number(version) };
}
