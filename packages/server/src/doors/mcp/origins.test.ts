import { expect, test } from "vitest";
import { postMcp } from "../../testing/post-mcp";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki } from "../../testing/test-wiki";

const server = await serverForFile();
const { token } = await (await createTestWiki(server)).createToken();

function ping(headers) {
  return postMcp(server.url, headers, { method: "ping" });
}

test.each([
  ["https://claude.ai", 200],
  ["chrome-extension://abcdefgh", 200],
  ["http://localhost:6274", 200],
  ["http://192.168.1.20:3000", 200],
  ["http://[fd00::1]:3000", 200],
  ["http://elsewhere.example", 403],
  ["http://localhost.elsewhere.example", 403],
  ["null", 403],
])("a page at %s gets %i", async (Origin, status) => {
  const response = await ping({ Origin, Authorization: `Bearer ${token}` });
  expect(response.status).toBe(status);
  expect(response.headers.get("Access-Control-Allow-Origin")).toBe(status === 200 ? "*" : null);
});

test("a page with no token can read where to get one", async () => {
  const { status, headers } = await ping({ Origin: "https://claude.ai" });
  expect(status).toBe(401);
  expect(headers.get("WWW-Authenticate")).toContain("resource_metadata=");
  expect(headers.get("Access-Control-Allow-Origin")).toBe("*");
  expect(headers.get("Access-Control-Expose-Headers")).toContain("WWW-Authenticate");
  expect(headers.has("Access-Control-Allow-Credentials")).toBe(false);
});

test("a preflight needs no token, and allows MCP's headers", async () => {
  const wanted = "authorization,content-type,mcp-method,mcp-name,mcp-protocol-version";
  const { status, headers } = await fetch(`${server.url}/mcp`, {
    method: "OPTIONS",
    headers: {
      Origin: "http://localhost:6274",
      "Access-Control-Request-Method": "POST",
      "Access-Control-Request-Headers": wanted,
    },
  });
  expect(status).toBe(204);
  expect(headers.get("Access-Control-Allow-Origin")).toBe("*");
  expect(headers.get("Access-Control-Allow-Methods")).toContain("POST");
  expect(headers.get("Access-Control-Allow-Headers")).toBe(wanted);
});
