import { Client, StreamableHTTPClientTransport } from "@modelcontextprotocol/client";
import { Client as OlderClient } from "@modelcontextprotocol/sdk/client/index.js";
import { StreamableHTTPClientTransport as OlderTransport } from "@modelcontextprotocol/sdk/client/streamableHttp.js";
import { sql } from "kysely";
import { pino } from "pino";
import { describe, expect, it } from "vitest";
import { approveAt, CALLBACK, ManualClient } from "../../testing/oauth-client";
import { MemoryOAuthProvider } from "../../testing/oauth-provider";
import { passTime } from "../../testing/pass-time";
import { serverForFile } from "../../testing/server-for-file";
import { toTestAgent } from "../../testing/test-agent";
import { startTestServer } from "../../testing/test-server";
import { createTestWiki } from "../../testing/test-wiki";

const server = await serverForFile({ logger: pino({ level: "silent" }) });
const mcpUrl = new URL("/mcp", server.url);
const ABOUT = { name: "assistant", version: "1.0.0" };

const OFFICIAL_CLIENTS = {
  current: {
    async connect(authProvider: MemoryOAuthProvider) {
      const client = new Client(ABOUT);
      await client.connect(new StreamableHTTPClientTransport(mcpUrl, { authProvider }));
      return client;
    },
    finish: (authProvider: MemoryOAuthProvider, answer: URLSearchParams) =>
      new StreamableHTTPClientTransport(mcpUrl, { authProvider }).finishAuth(answer),
  },
  "1.x": {
    async connect(authProvider: MemoryOAuthProvider) {
      const client = new OlderClient(ABOUT);
      await client.connect(new OlderTransport(mcpUrl, { authProvider }));
      return client;
    },
    finish: (authProvider: MemoryOAuthProvider, answer: URLSearchParams) =>
      new OlderTransport(mcpUrl, { authProvider }).finishAuth(answer.get("code") ?? ""),
  },
};

describe.each(Object.entries(OFFICIAL_CLIENTS))("the %s official client", (_, official) => {
  async function connectTo(scope: "read" | "read_write", metadata = {}) {
    const wiki = await createTestWiki(server);
    const provider = new MemoryOAuthProvider(CALLBACK, metadata);
    await expect(official.connect(provider)).rejects.toThrow("Unauthorized");
    const answer = await approveAt(String(provider.opened.pop()), wiki, scope);
    await official.finish(provider, answer.searchParams);
    return { provider, agent: toTestAgent(await official.connect(provider), "") };
  }

  it.each(["none", "client_secret_post", undefined])(
    "keeps its connection when parallel calls find the token expired (authentication: %s)",
    async (token_endpoint_auth_method) => {
      const { provider, agent } = await connectTo("read_write", { token_endpoint_auth_method });
      await passTime(server.db, "2 hours");
      await Promise.allSettled(Array.from({ length: 8 }, () => agent.call("read_outline")));
      await agent.add("Afterwards");
      expect(await agent.call("read_history")).toContain("Chat assistant");
      expect(provider.opened).toEqual([]);
      await agent.client.close();
    },
  );

  it("cannot write where the owner chose read, and goes on reading", async () => {
    const { agent } = await connectTo("read");
    await expect(agent.add("Refused")).rejects.toThrow(/403|Unauthorized/);
    expect(await agent.call("read_outline")).not.toContain("Refused");
    await agent.client.close();
  });
});

describe("discovery", () => {
  it("leads from a 401 to both documents, under the public address", async ({ onTestFinished }) => {
    const origin = "https://wiki.example";
    const proxied = await startTestServer({ databaseUrl: server.databaseUrl, publicUrl: origin });
    onTestFinished(() => proxied.close());
    const read = async (name: string) => (await fetch(`${proxied.url}/.well-known/${name}`)).json();

    const refused = await fetch(`${proxied.url}/mcp`, { method: "POST" });
    expect(refused.status).toBe(401);
    expect(refused.headers.get("www-authenticate")).toBe(
      `Bearer resource_metadata="${origin}/.well-known/oauth-protected-resource/mcp", scope="read write"`,
    );
    for (const name of ["oauth-protected-resource/mcp", "oauth-protected-resource"]) {
      expect(await read(name)).toMatchObject({
        resource: `${origin}/mcp`,
        authorization_servers: [origin],
      });
    }
    expect(await read("oauth-authorization-server")).toMatchObject({
      issuer: origin,
      token_endpoint: `${origin}/oauth/token`,
      code_challenge_methods_supported: ["S256"],
    });
  });
});

describe("a failure of the server", () => {
  it("is not blamed on the refresh token, and does not spend it", async () => {
    const client = await ManualClient.register(server.url);
    const tokens = await client.connect(await createTestWiki(server));
    const alter = (change: string) =>
      sql.raw(`alter table oauth_refresh_tokens ${change}`).execute(server.db);

    await alter("add constraint no_new_tokens check (spent_at is not null) not valid");
    expect(await client.refresh(tokens)).toMatchObject({
      status: 500,
      error: "server_error",
      error_description: expect.not.stringContaining("no_new_tokens"),
    });
    await alter("drop constraint no_new_tokens");
    expect(await client.isAdmitted(tokens)).toBe(true);
    expect(await client.isAdmitted(await client.refresh(tokens))).toBe(true);
  });
});
