import { endpoints } from "@aiwiki/protocol/endpoints";
import { expect, test } from "vitest";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki, signUpPerson } from "../../testing/test-wiki";

const server = await serverForFile();

function outline(wiki) {
  return wiki.owner.client.call(endpoints.readOutline, {
    wiki_id: wiki.id,
    node_id: wiki.rootId,
    depth: 5,
  });
}

test("acceptance check 1: create a wiki", async () => {
  const { client } = await signUpPerson(server);
  expect(await client.call(endpoints.listWikis, {})).toEqual({ wikis: [] });
  const wiki = await client.call(endpoints.createWiki, {
    title: "Field Notes",
    slug: "field-notes",
  });
  const { nodes } = await client.call(endpoints.readOutline, {
    wiki_id: wiki.id,
    node_id: wiki.root_node_id,
  });
  expect(nodes).toMatchObject([
    { title: "Field Notes", parent_id: null, child_count: 0, version: 1 },
  ]);
  expect((await client.call(endpoints.listWikis, {})).wikis).toMatchObject([
    { slug: "field-notes", visibility: "team", role: "owner" },
  ]);
});

test("acceptance check 2: link survives a rename", async () => {
  const wiki = await createTestWiki(server);
  const agent = await wiki.connectAgent();
  const b = await wiki.add("B");
  const a = await wiki.add("A", { body_md: `See [[node:${b}]]` });
  await agent.call("rename_node", { node_id: b, expected_version: 1, title: "Better" });
  const page = await wiki.owner.client.call(endpoints.readPage, { wiki_id: wiki.id, node_id: a });
  expect(page.link_titles).toEqual({ [b]: "Better" });
});

test("acceptance check 3: backlinks appear", async () => {
  const wiki = await createTestWiki(server);
  const [a, b] = [await wiki.add("A"), await wiki.add("B")];
  expect((await wiki.read(b)).backlinks).toEqual([]);
  const editor = await wiki.addMember("editor");
  await editor.client.call(endpoints.applyChange, {
    wiki_id: wiki.id,
    operations: [{ op: "rewrite", node_id: a, expected_version: 1, body_md: `[[node:${b}]]` }],
  });
  expect((await wiki.read(b)).backlinks).toEqual([{ id: a, title: "A" }]);
});

test("acceptance check 4: history snapshot", async () => {
  const wiki = await createTestWiki(server);
  const b = await wiki.add("B", { body_md: "one" });
  for (const [index, body_md] of ["two", "three", "four"].entries()) {
    await wiki.change({ op: "rewrite", node_id: b, expected_version: index + 1, body_md });
  }
  const at = { wiki_id: wiki.id, node_id: b };
  const { versions } = await wiki.owner.client.call(endpoints.listVersions, at);
  expect(versions.map(({ version, op }) => `${version} ${op}`)).toEqual([
    "3 rewrite",
    "2 rewrite",
    "1 rewrite",
    "0 create",
  ]);
  expect(await wiki.owner.client.call(endpoints.readVersion, { ...at, version: 3 })).toMatchObject({
    snapshot_body: "three",
    after: { body_md: "four" },
    current: { version: 4 },
  });
});

test("acceptance check 5: conflict on save", async () => {
  const wiki = await createTestWiki(server);
  const b = await wiki.add("B");
  for (const text of ["a", "b", "c"]) await wiki.change({ op: "append", node_id: b, text });
  await wiki.change({ op: "rewrite", node_id: b, expected_version: 4, body_md: "first device" });
  await expect(
    wiki.change({ op: "rewrite", node_id: b, expected_version: 4, body_md: "second device" }),
  ).rejects.toMatchObject({
    status: 409,
    code: "version_conflict",
    details: { current: { version: 5, title: "B", body_md: "first device" } },
  });
  expect(await wiki.read(b)).toMatchObject({ version: 5, body_md: "first device" });
});

test("acceptance check 6: illegal move", async () => {
  const wiki = await createTestWiki(server);
  const b = await wiki.add("B");
  const c = await wiki.add("C", { parent_id: b });
  const before = await outline(wiki);
  for (const parent_id of [c, b]) {
    await expect(
      wiki.change({ op: "move", node_id: b, expected_version: 1, parent_id }),
    ).rejects.toMatchObject({ code: "illegal_move" });
  }
  expect(await outline(wiki)).toEqual(before);
});

test("acceptance check 8: read-only agent", async () => {
  const wiki = await createTestWiki(server);
  const agent = await wiki.connectAgent("read");
  await expect(agent.add("Nope")).rejects.toThrow(/insufficient.scope/i);
  const response = await fetch(`${server.url}/mcp`, {
    method: "POST",
    headers: {
      Authorization: `Bearer ${agent.token}`,
      "Content-Type": "application/json",
      Accept: "application/json, text/event-stream",
    },
    body: JSON.stringify({
      jsonrpc: "2.0",
      id: 1,
      method: "tools/call",
      params: { name: "add_node", arguments: { title: "Nope" } },
    }),
  });
  expect(response.status).toBe(403);
  expect(await response.json()).toMatchObject({ error: { code: "insufficient_scope" } });
  expect(await agent.call("read_outline")).toMatch(/^Field Notes \[\w{8} v1\]$/);
});
