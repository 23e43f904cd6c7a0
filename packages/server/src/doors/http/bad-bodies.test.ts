import { expect, test } from "vitest";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki } from "../../testing/test-wiki";

const server = await serverForFile();
const wiki = await createTestWiki(server);
const { token } = await wiki.createToken();

async function post(path, body) {
  const response = await fetch(server.url + path, {
    method: "POST",
    body,
    headers: {
      Authorization: `Bearer ${token}`,
      "Content-Type": "application/json",
      Accept: "application/json, text/event-stream",
    },
  });
  return { status: response.status, ...(await response.json()) };
}

test("a body that is not UTF-8 is refused, not garbled", async () => {
  const change = JSON.stringify({ operations: [{ op: "add", title: "João" }] });
  expect(await post(`/api/wikis/${wiki.id}/changes`, Buffer.from(change, "latin1"))).toMatchObject({
    status: 400,
    error: { message: expect.stringContaining("UTF-8") },
  });
  expect((await wiki.read(wiki.rootId)).child_count).toBe(0);
});

test("MCP answers a tool name that is an object with a protocol error", async () => {
  const call = { jsonrpc: "2.0", id: 1, method: "tools/call", params: { name: { toString: 1 } } };
  const { status, error } = await post("/mcp", JSON.stringify(call));
  expect(status).toBeLessThan(500);
  expect(error.code).toBeLessThan(0);
});
