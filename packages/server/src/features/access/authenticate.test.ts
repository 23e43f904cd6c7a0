import { once } from "node:events";
import { request } from "node:http";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { pino } from "pino";
import { expect, onTestFinished, test, vi } from "vitest";
import { codeOf } from "../../testing/outcome";
import { serverForFile } from "../../testing/server-for-file";
import { connectAgent } from "../../testing/test-agent";
import { startTestServer } from "../../testing/test-server";
import { createTestWiki } from "../../testing/test-wiki";
import { queryOnce } from "../../testing/throwaway-postgres";

const server = await serverForFile();

test.each([
  ["MCP", () => ["/mcp", { jsonrpc: "2.0", id: 1, method: "tools/list" }]],
  ["the API", (wiki) => [`/api/wikis/${wiki.id}/link-titles`, { ids: [wiki.rootId] }]],
])("a read of %s whose body arrives after the revocation is refused", async (_, callOf) => {
  const wiki = await createTestWiki(server);
  const call = (endpoint, input) =>
    wiki.owner.client.call(endpoint, { wiki_id: wiki.id, ...input });
  const { id, token } = await wiki.createToken();
  const [path, message] = callOf(wiki);
  const headers = {
    Authorization: `Bearer ${token}`,
    Accept: "application/json, text/event-stream",
    "Content-Type": "application/json",
  };
  const slow = request(server.url + path, { method: "POST", headers });
  slow.write(" ");
  await vi.waitUntil(
    async () => (await call(endpoints.listConnections)).connections[0].last_used_at,
    60_000,
  );
  await call(endpoints.revokeConnection, { connection_id: id });
  const [reply] = await once(slow.end(JSON.stringify(message)), "response");
  expect(reply.resume().statusCode).toBe(401);
});

test("a database that has turned read-only is still read, and a write says why it fails", async () => {
  const own = await startTestServer({ logger: pino({ level: "silent" }) });
  onTestFinished(() => own.close());
  const wiki = await createTestWiki(own);
  const { token } = await wiki.createToken();
  const name = new URL(own.databaseUrl).pathname.slice(1);
  await queryOnce(
    own.databaseUrl,
    `alter database "${name}" set default_transaction_read_only = on`,
  );
  await queryOnce(
    own.databaseUrl,
    `select pg_terminate_backend(pid, 60000) from pg_stat_activity
     where datname = current_database() and pid <> pg_backend_pid()`,
  );
  await vi.waitUntil(async () => (await codeOf(wiki.read(wiki.rootId))) === "ok", 60_000);

  const agent = await connectAgent(own.url, token);
  expect(await agent.call("read_outline", {})).toContain("Field Notes");
  await expect(wiki.add("More")).rejects.toThrow(/read-only/);
});
