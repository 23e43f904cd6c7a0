import { randomUUID } from "node:crypto";
import { publicPagePath } from "@aiwiki/protocol/addresses";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { Client, StreamableHTTPClientTransport } from "@modelcontextprotocol/client";
import { expect, test } from "vitest";
import { PUBLIC_SEARCHES } from "../../features/publishing/searching";
import { UNCACHED_READS } from "../../features/publishing/visitor";
import { crawl } from "../../testing/crawl";
import { visit } from "../../testing/public-site";
import { serverForFile } from "../../testing/server-for-file";
import { toTestAgent } from "../../testing/test-agent";
import { createTestWiki, signUpPerson } from "../../testing/test-wiki";

const server = await serverForFile();
const publicWiki = (owner) => createTestWiki(server, { visibility: "public" }, owner);
const pathOf = async (wiki, id) => publicPagePath(wiki.wiki.slug, await wiki.read(id));

async function connectOpenly({ wiki }) {
  const client = new Client({ name: "stranger", version: "1.0.0" });
  await client.connect(
    new StreamableHTTPClientTransport(new URL(`/w/${wiki.slug}/mcp`, server.url)),
  );
  return toTestAgent(client, "");
}

test("a page is also markdown, with whole addresses, by its ending or by Accept", async () => {
  const wiki = await publicWiki();
  const other = await wiki.add("Other [1]", { body_md: "About *it*." });
  const id = await wiki.add("Guide", { body_md: `See [[node:${other}|this]].<!-- no -->` });
  await wiki.add("Steps", { parent_id: id, body_md: "> [!tip]\n> Go" });
  const [path, otherPath] = [await pathOf(wiki, id), await pathOf(wiki, other)];

  const { text, headers } = await visit(server, `${path}.md`);
  expect(text).toBe(
    `# Guide\n\nSee [this](${server.url}${otherPath}).\n\n## Steps\n\n> [!TIP]\n> Go\n`,
  );
  expect(headers["content-type"]).toBe("text/markdown; charset=utf-8");
  expect((await visit(server, path, { Accept: "text/markdown, */*;q=0.5" })).text).toBe(text);
  expect((await visit(server, path, { Accept: "*/*" })).text).toContain("<!doctype html>");

  const index = (await visit(server, `/w/${wiki.wiki.slug}/llms.txt`)).text;
  expect(index).toMatch(/^# Field Notes\n\n> .+\n\n.+\n\n## Pages\n/);
  expect(index).toContain(`- [Other (1)](${server.url}${otherPath}.md): About it.\n`);
});

test("the open endpoint has three tools, which read a long node piece by piece", async () => {
  const wiki = await publicWiki();
  const lines = Array.from({ length: 3000 }, (_, n) => `Line ${n} of the heron census.`);
  await wiki.add("Census", { body_md: lines.join("\n\n") });
  const agent = await connectOpenly(wiki);
  const { tools } = await agent.client.listTools();
  expect(tools.map(({ name }) => name)).toEqual(["search", "read_outline", "read_node"]);
  await expect(agent.call("add_node", { title: "Mine" })).rejects.toThrow("no such tool");
  expect(await agent.call("search", { query: "herons" })).toContain("Census");

  let read = "";
  let cursor;
  do {
    const reply = await agent.call("read_node", { node_id: "Census", cursor });
    const [piece, goOn] = reply.split("\n\n=== ");
    read += piece;
    cursor = goOn?.match(/"(.*)"/)[1];
  } while (cursor);
  expect(read.split("Body:\n")[1]).toBe(lines.join("\n\n"));
});

test("what is private shows at no public address, and no link is dead", async () => {
  const wiki = await publicWiki(await signUpPerson(server, "marker-owner"));
  const call = (endpoint, input) =>
    wiki.owner.client.call(endpoint, { wiki_id: wiki.id, ...input });
  const writer = await wiki.connectAgent("read_write", "MARKER agent");
  const shown = await wiki.attach("shown.txt", "Plain");
  const hidden = await wiki.attach("MARKER.txt", "MARKER");
  const elsewhere = await (await createTestWiki(server)).add("MARKER elsewhere");
  const id = await wiki.add("MARKER title", { body_md: "MARKER history" });
  const gone = await wiki.add("MARKER deleted", {
    parent_id: id,
    body_md: `MARKER [[node:${id}]]`,
  });
  const merged = await wiki.add("MARKER merged");
  const body_md = [
    "---\nstate: heron <!-- MARKER -->\n---",
    `Heron <!-- MARKER ${hidden.markdown} --> ${shown.markdown} [[node:${gone}]] [[node:${elsewhere}]] [[node:${merged}]]`,
    '<span class="MARKER" data-a="MARKER">heron</span> <b onclick="MARKER">heron</b>',
    '[unused]: https://example.com/MARKER "MARKER"',
    "<!--\n\nMARKER\n\n-->",
    '```mermaid\ngraph TD\n%% MARKER\nA[heron] --> B\nclick B "https://example.com/MARKER"\n```',
    '```mermaid\n---\nconfig: MARKER\n---\nsequenceDiagram\naccDescr: MARKER\nA->>B: heron %% MARKER\nlinks A: {"a": "MARKER"}\n```',
    '```mermaid\ngraph TD\nA[heron]\nclick  A  "MARKER"\n```',
    "$$\nx % MARKER\n$$",
  ].join("\n\n");
  await wiki.change(
    { op: "delete", node_id: gone, expected_version: 1 },
    { op: "merge", node_id: merged, expected_version: 1, into_id: id },
  );
  const { version } = await wiki.read(id);
  await writer.call("rewrite_node", {
    node_id: id,
    expected_version: version,
    title: "Heron",
    body_md,
    note: "MARKER",
  });
  await call(endpoints.lockNode, { node_id: id, lock: "node" });
  await call(endpoints.saveQuery, { text: "MARKER query" });

  const base = `/w/${wiki.wiki.slug}`;
  const linked = await crawl(
    server,
    ["", "/llms.txt", "/sitemap.xml", "/search?q=heron"].map((end) => base + end),
  );
  expect([...linked.keys()]).toEqual(
    expect.arrayContaining([`${await pathOf(wiki, id)}.md`, `${base}/files/${shown.id}/shown.txt`]),
  );
  expect([...linked].filter(([, { status }]) => status >= 400).map(([path]) => path)).toEqual([]);

  const guessed = await crawl(server, [
    ...[gone, merged, elsewhere].flatMap((node) =>
      ["", ".md", ".png"].map((end) => `${base}/${node}${end}`),
    ),
    `${base}/files/${hidden.id}`,
    `/api/nodes/${gone}/public`,
  ]);
  const agent = await connectOpenly(wiki);
  const calls = [
    ["search", { query: "heron" }],
    ["read_outline", {}],
    ["read_node", { node_id: wiki.rootId, depth: 5 }],
    ["read_node", { node_ids: [id, gone, merged, elsewhere] }],
    ...[id, gone, merged, elsewhere, hidden.id].flatMap((node_id) => [
      ["read_node", { node_id }],
      ["read_outline", { node_id }],
      ["search", { query: "heron", under_id: node_id }],
    ]),
  ];
  const answers = [];
  for (const one of calls) answers.push([JSON.stringify(one), await agent.attempt(...one)]);
  for (const [asked, { text, headers }] of [...linked, ...guessed, ...answers])
    expect(text + JSON.stringify(headers), asked).not.toMatch(
      /(?<!::|details-)marker|\blocked\b| v\d+\]/i,
    );
  // Nor can a guess be confirmed.
  expect(await agent.call("search", { query: "MARKER" })).not.toContain("Heron");
  expect((await agent.attempt("read_node", { node_id: "MARKER deleted" })).text).toMatch(/^404/);
});

test("a heading's link leads to the same page in markdown and through MCP", async () => {
  const wiki = await publicWiki();
  const one = await wiki.add("One", { body_md: "[on](#two)" });
  const link = `[on](${server.url}${await pathOf(wiki, await wiki.add("Two"))})`;
  expect((await visit(server, `${await pathOf(wiki, one)}.md`)).text).toContain(link);
  expect(await (await connectOpenly(wiki)).call("read_node", { node_id: one })).toContain(link);
});

test("everything stops when the wiki turns private", async () => {
  const wiki = await publicWiki();
  const file = await wiki.attach("a.txt", "Text");
  const id = await wiki.add("Page", { body_md: file.markdown });
  const base = `/w/${wiki.wiki.slug}`;
  const paths = [...(await crawl(server, [base, `${base}/llms.txt`])).keys()].filter((path) =>
    path.startsWith(base),
  );
  const agent = await connectOpenly(wiki);
  expect((await visit(server, `/api/nodes/${id}/public`)).status).toBe(200);

  await wiki.owner.client.call(endpoints.updateWiki, { wiki_id: wiki.id, visibility: "team" });
  for (const path of [...paths, `/api/nodes/${id}/public`])
    expect((await visit(server, path)).status, path).toBe(404);
  await expect(agent.call("read_outline")).rejects.toThrow("no such public page");
});

test("the search page and the open endpoint share one limit", async () => {
  const wiki = await publicWiki();
  for (let count = 0; count < PUBLIC_SEARCHES.attempts; count += 1)
    await visit(server, `/w/${wiki.wiki.slug}/search?q=word${count}`);
  const agent = await connectOpenly(wiki);
  await expect(agent.call("search", { query: "word" })).rejects.toThrow("429");
});

test("made-up cursors, which miss the cache, count against a limit", async () => {
  const wiki = await publicWiki();
  const path = `${await pathOf(wiki, wiki.rootId)}.md`;
  const open = () => visit(server, `${path}?links=${randomUUID()}`);
  expect((await open()).status).toBe(200);
  for (let count = 0; count < UNCACHED_READS.attempts; count += 20)
    await Promise.all(Array.from({ length: 20 }, open));
  expect([(await open()).status, (await visit(server, path)).status]).toEqual([429, 200]);
});
