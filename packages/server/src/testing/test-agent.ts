import { Client, StreamableHTTPClientTransport } from "@modelcontextprotocol/client";
import { z } from "zod";

const resultSchema = z.object({
  isError: z.boolean().default(false),
  content: z.tuple([z.object({ type: z.literal("text"), text: z.string() })]),
});

/** What the current and the 1.x official clients have in common. */
export interface McpClient {
  callTool(request: { name: string; arguments: Record<string, unknown> }): Promise<unknown>;
  listTools(): Promise<{ tools: { name: string; inputSchema: object }[] }>;
  getInstructions(): string | undefined;
  close(): Promise<void>;
}

export interface TestAgent {
  client: McpClient;
  token: string;
  /** The reply's text, whether or not it is a tool error. */
  attempt(
    tool: string,
    input?: Record<string, unknown>,
  ): Promise<{ text: string; isError: boolean }>;
  /** The reply's text. A tool error is thrown, with that text as its message. */
  call(tool: string, input?: Record<string, unknown>): Promise<string>;
  /** Calls `add_node` and gives the new node's short id. */
  add(title: string, fields?: Record<string, unknown>): Promise<string>;
}

export function toTestAgent(client: McpClient, token: string): TestAgent {
  const agent: TestAgent = {
    client,
    token,
    async attempt(name, input = {}) {
      const { isError, content } = resultSchema.parse(
        await client.callTool({ name, arguments: input }),
      );
      return { isError, text: content[0].text };
    },
    async call(name, input) {
      const { isError, text } = await agent.attempt(name, input);
      if (isError) throw new Error(text);
      return text;
    },
    async add(title, fields) {
      const reply = await agent.call("add_node", { title, ...fields });
      return /\[([0-9a-f]{8}) v1\] added/.exec(reply)?.[1] ?? reply;
    },
  };
  return agent;
}

export function bearerOptions(token: string): { requestInit: RequestInit; fetch: typeof fetch } {
  return {
    requestInit: { headers: { Authorization: `Bearer ${token}` } },
    // The clients share one signal among all calls, on which Node's fetch piles up listeners and warns.
    fetch: (url, init) => fetch(url, { ...init, signal: null }),
  };
}

/** The current official MCP client, connected to a server. */
export async function connectAgent(serverUrl: string, token: string): Promise<TestAgent> {
  const client = new Client({ name: "test-agent", version: "1.0.0" });
  await client.connect(
    new StreamableHTTPClientTransport(new URL("/mcp", serverUrl), bearerOptions(token)),
  );
  return toTestAgent(client, token);
}
