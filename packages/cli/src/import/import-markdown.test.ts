import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { CallError, unexpectedReply } from "@aiwiki/client/call-error";
import { createWikiClient } from "@aiwiki/client/wiki-client";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { serverForFile } from "@aiwiki/server/testing/server-for-file";
import { temporaryFolder } from "@aiwiki/server/testing/temporary-folder";
import { createTestWiki } from "@aiwiki/server/testing/test-wiki";
import { expect, test } from "vitest";
import { importMarkdown } from "./import-markdown";

const server = await serverForFile();

/** Three changes: two that add, and one that links the first file to the last. */
async function setUp(scope) {
  const source = await temporaryFolder();
  await writeFile(path.join(source, "a.md"), "See [[z]].");
  await writeFile(path.join(source, "many.md"), "## Part\n".repeat(498));
  await writeFile(path.join(source, "z.md"), "Back to [[a]].");
  const wiki = await createTestWiki(server);
  const client = createWikiClient({
    server: server.url,
    token: (await wiki.createToken(scope)).token,
  });
  const call = (endpoint, input) =>
    wiki.owner.client.call(endpoint, { wiki_id: wiki.id, ...input });
  const topNodes = async () =>
    (await call(endpoints.readOutline, { node_id: wiki.rootId, depth: 1 })).nodes.slice(1);
  return { wiki, call, topNodes, options: { client, wikiId: wiki.id, source } };
}

/** The client, with `after` run once the server has applied its nth change. */
function interrupted(client, nth, after) {
  let changes = 0;
  return {
    async call(endpoint, ...rest) {
      const reply = await client.call(endpoint, ...rest);
      if (endpoint === endpoints.applyChange && (changes += 1) === nth) await after(reply);
      return reply;
    },
  };
}

test("links across changes work both ways, and the import is undone as one run", async () => {
  const { wiki, call, topNodes, options } = await setUp();
  const steps = new Set();
  const report = await importMarkdown({ ...options, onProgress: (step) => steps.add(step) });
  expect(report).toEqual({
    files: 3,
    nodes: 501,
    links: 2,
    attachments: 0,
    skipped: [],
    warnings: [],
  });
  expect([...steps]).toEqual(["reading", "splitting", "adding", "linking"]);
  const [a, , z] = await topNodes();
  expect(await wiki.read(a.id)).toMatchObject({
    body_md: `See [[node:${z.id}]].`,
    backlinks: [{ id: z.id }],
  });

  const { runs } = await call(endpoints.listRuns, { actor_kind: "agent" });
  expect(runs).toMatchObject([
    { change_count: 3, note: `Import ${path.basename(options.source)}` },
  ]);
  expect((await call(endpoints.undo, { run_id: runs[0].id })).skipped).toEqual([]);
  expect(await topNodes()).toEqual([]);
});

test("the same token's edits before, during and after an import stay when it is undone", async () => {
  const { wiki, call, topNodes, options } = await setUp();
  const add = (title) =>
    options.client.call(endpoints.applyChange, {
      wiki_id: wiki.id,
      operations: [{ op: "add", title }],
    });
  await add("Before");
  const client = interrupted(options.client, 1, async () => {
    await add("During");
    throw unexpectedReply(502);
  });
  await importMarkdown({ ...options, client });
  await add("After");
  const { runs } = await call(endpoints.listRuns, { actor_kind: "agent" });
  expect(runs).toMatchObject([{ change_count: 3, note: null }, { change_count: 3 }]);
  await call(endpoints.undo, { run_id: runs[1].id });
  expect((await topNodes()).map(({ title }) => title)).toEqual(["Before", "During", "After"]);
});

test("two imports in a row are two runs", async () => {
  const { call, options } = await setUp();
  for (const name of ["a.md", "z.md"])
    await importMarkdown({ ...options, source: path.join(options.source, name) });
  const { runs } = await call(endpoints.listRuns, { actor_kind: "agent" });
  expect(runs.map(({ note }) => note)).toEqual(["Import z.md", "Import a.md"]);
});

test.each([
  ["a lost reply", new CallError("unreachable", "Server not reachable.", null)],
  ["a proxy's error page", unexpectedReply(502)],
])("after %s, the import goes on and adds nothing twice", async (_, failure) => {
  const { topNodes, options } = await setUp();
  const client = interrupted(options.client, 1, () => {
    throw failure;
  });
  await importMarkdown({ ...options, client });
  expect((await topNodes()).map(({ title }) => title)).toEqual(["a", "many", "z"]);
});

test("an edit made during the import is kept, and reported", async () => {
  const { wiki, topNodes, options } = await setUp();
  const client = interrupted(options.client, 1, ({ nodes: [a] }) =>
    wiki.change({ op: "rewrite", node_id: a.id, expected_version: a.version, body_md: "Mine" }),
  );
  expect((await importMarkdown({ ...options, client })).warnings).toMatchObject([{ path: "a.md" }]);
  expect((await wiki.read((await topNodes())[0].id)).body_md).toBe("Mine");
});

test("an import that is cut off says how far it got", async () => {
  const { call, options } = await setUp();
  const client = interrupted(options.client, 1, async () => {
    const { connections } = await call(endpoints.listConnections);
    await call(endpoints.revokeConnection, { connection_id: connections[0].id });
  });
  await expect(importMarkdown({ ...options, client })).rejects.toThrow(
    /after adding 500 nodes.*Undo/,
  );
});

test("so does one whose first change landed, though no reply ever came", async () => {
  const { topNodes, options } = await setUp();
  const client = {
    async call(endpoint, ...rest) {
      const reply = await options.client.call(endpoint, ...rest);
      if (endpoint === endpoints.applyChange) throw unexpectedReply(504);
      return reply;
    },
  };
  await expect(importMarkdown({ ...options, client })).rejects.toThrow(/may have added.*undo/);
  expect(await topNodes()).toHaveLength(2);
});

test("a read token, a folder without markdown and a tree too deep write nothing", async () => {
  await expect(importMarkdown((await setUp("read")).options)).rejects.toThrow("read-write token");

  const { topNodes, options } = await setUp();
  await expect(importMarkdown({ ...options, source: await temporaryFolder() })).rejects.toThrow(
    "no markdown",
  );
  const deep = path.join(options.source, "z/".repeat(64));
  await mkdir(deep, { recursive: true });
  await writeFile(path.join(deep, "end.md"), "");
  await expect(importMarkdown(options)).rejects.toThrow(
    /end\.md would be more than 64 levels deep/,
  );
  expect(await topNodes()).toEqual([]);
});
