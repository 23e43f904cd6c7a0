import { expect, test } from "vitest";
import { setupSteps } from "./setup-text";

const url = "https://wiki.example.com/mcp";
const headers = { Authorization: "Bearer secret" };

function textsFor(client, address = url) {
  const steps = setupSteps({ url: address, token: "secret", slug: "notes" }).get(client);
  return steps.map(({ text }) => text);
}

test("Cursor and VS Code get JSON in their own shapes", () => {
  expect(JSON.parse(textsFor("Cursor")[0])).toEqual({
    mcpServers: { "wiki-notes": { url, headers } },
  });
  expect(JSON.parse(textsFor("VS Code")[0])).toEqual({
    servers: { "wiki-notes": { type: "http", url, headers } },
  });
});

test("Codex reads the token from the variable that the second step sets", () => {
  const [settings, command] = textsFor("Codex");
  expect(settings).toContain('bearer_token_env_var = "WIKI_NOTES_TOKEN"');
  expect(command).toBe("export WIKI_NOTES_TOKEN=secret");
});

test("Claude Desktop's bridge is allowed plain HTTP only for a plain HTTP server", () => {
  const bridge = (address) =>
    JSON.parse(textsFor("Claude Desktop", address)[0]).mcpServers["wiki-notes"];
  expect(bridge(url).env).toEqual({ AUTH: "Bearer secret" });
  expect(bridge(url).args).not.toContain("--allow-http");
  expect(bridge("http://nas:4280/mcp").args).toContain("--allow-http");
});
