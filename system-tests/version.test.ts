import { readdirSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { emptyDatabase } from "@aiwiki/server/testing/empty-database";
import { Client, StreamableHTTPClientTransport } from "@modelcontextprotocol/client";
import { expect, onTestFinished, test } from "vitest";
import { version } from "../package.json";
import { runAiwiki, serve } from "./support/aiwiki-process";
import { clientOf, createAgent, createOwnedWiki } from "./support/owned-wiki";

test("the root package.json is the only one with a version, and everything reports it", async () => {
  const versioned = readdirSync("packages").filter(
    (name) => "version" in JSON.parse(readFileSync(`packages/${name}/package.json`, "utf8")),
  );
  expect(versioned).toEqual([]);

  const server = await serve({ env: { DATABASE_URL: await emptyDatabase() } });
  const { token } = await createAgent(server, await createOwnedWiki(server));
  const agent = new Client({ name: "system-tests", version: "1" });
  const authProvider = { token: async () => token };
  await agent.connect(
    new StreamableHTTPClientTransport(new URL("/mcp", server.url), { authProvider }),
  );
  onTestFinished(() => agent.close());

  expect({
    command: (await runAiwiki(["--version"], { env: {} })).output.trim(),
    health: (await clientOf(server).call(endpoints.health, {})).version,
    mcp: agent.getServerVersion().version,
    phone: createRequire(import.meta.url)("../packages/app/app.config.js").version,
  }).toEqual({ command: version, health: version, mcp: version, phone: version });
});
