import { endpoints } from "@aiwiki/protocol/endpoints";
import { describe, expect, test } from "vitest";
import { MCP_CLIENTS } from "../../testing/mcp-clients";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki } from "../../testing/test-wiki";

const server = await serverForFile();
const wiki = await createTestWiki(server);
const { token } = await wiki.createToken();
const backlinks = async (id) => (await wiki.read(id)).backlinks.map(({ title }) => title);
const linkTitles = async (node_id) =>
  (await wiki.owner.client.call(endpoints.readPage, { wiki_id: wiki.id, node_id })).link_titles;

describe.each(MCP_CLIENTS)("links through $name", async ({ connect }) => {
  const agent = await connect(server.url, token);

  test.each([
    ["in a table", (id) => `| a | b |\n|-|-|\n| [[node:${id}|Boss]] | 40 |`, ["A"]],
    ["in a table, escaped", (id) => `| a | b |\n|-|-|\n| [[node:${id}\\|Boss]] | 40 |`, ["A"]],
    ["in upper case", (id) => `[[node:${id.toUpperCase()}]]`, ["A"]],
    ["twice", (id) => `[[node:${id}]] [[node:${id}|again]]`, ["A"]],
    [
      "in code",
      (id) => `\`[[node:${id}]]\`\n\n\`\`\`\n[[node:${id}]]\n\`\`\`\n\n    [[node:${id}]]`,
      [],
    ],
    ["in a comment", (id) => `<!-- [[node:${id}]] -->`, []],
  ])("a link %s", async (_, write, expected) => {
    const b = await wiki.add("B");
    const a = await agent.add("A", { body_md: write(b) });
    expect(await backlinks(b)).toEqual(expected);
    expect((await wiki.read(a)).body_md).toBe(write(b));
  });

  test("a short id is written out in a link and in a find, but not in code", async () => {
    const b = await wiki.add("B");
    const short = b.slice(0, 8);
    const node_id = await agent.add("A", {
      body_md: `[[node:${short}|old]] \`[[node:${short}]]\``,
    });
    await agent.call("patch_node", {
      node_id,
      expected_version: 1,
      edits: [{ find: `[[node:${short}|old`, replace: `[[node:${short}|new` }],
    });
    expect((await wiki.read(node_id)).body_md).toBe(`[[node:${b}|new]] \`[[node:${short}]]\``);
    expect(await agent.call("read_node", { node_id })).toContain(`Links to: B [${short}]`);
    expect(await agent.call("read_node", { node_id: b })).toContain(`Linked from: A [${node_id}]`);
  });

  test("a link into another wiki is missing, and nothing crosses over", async () => {
    const other = await createTestWiki(server, {}, wiki.owner);
    const secret = await other.add("Secret");
    const reply = await agent.call("add_node", {
      title: "A",
      body_md: `[[node:${secret}]] [[node:${secret.slice(0, 8)}]]`,
    });
    expect(reply).toContain(`Missing link targets: ${secret}, ${secret.slice(0, 8)}`);
    const [node_id] = /\w{8}(?= v1)/.exec(reply);
    expect(await linkTitles(node_id)).toEqual({});
    expect(await agent.call("read_node", { node_id })).not.toContain("Secret");
    expect((await other.read(secret)).backlinks).toEqual([]);
  });

  test("links leave with a deleted node, from either end, and return with it", async () => {
    const b = await wiki.add("B");
    const a = await agent.add("A", { body_md: `[[node:${b}]]` });
    await agent.call("delete_node", { node_id: a, expected_version: 1 });
    expect(await backlinks(b)).toEqual([]);
    await wiki.change({ op: "restore", node_id: a, expected_version: 2, version: 1 });
    expect(await backlinks(b)).toEqual(["A"]);
    await agent.call("delete_node", { node_id: b, expected_version: 1 });
    expect(await linkTitles(a)).toEqual({});
    await wiki.change({ op: "restore", node_id: b, expected_version: 2, version: 1 });
    expect(await linkTitles(a)).toEqual({ [b]: "B" });
  });

  test("cursors reach every backlink", async () => {
    const node_id = await wiki.add("Popular");
    await wiki.change(
      ...Array.from({ length: 130 }, (_, index) => ({
        op: "add",
        title: `Fan${index}`,
        body_md: `[[node:${node_id}]]`,
      })),
    );
    const first = await agent.call("read_node", { node_id });
    const rest = await agent.call("read_node", {
      node_id,
      cursor: /cursor "(.*?)"/.exec(first)[1],
    });
    const fans = (first + rest).match(/Fan\d+/g);
    expect([fans.length, new Set(fans).size]).toEqual([130, 130]);
  });
});
