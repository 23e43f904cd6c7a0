import { describe, expect, test } from "vitest";
import { postMcp } from "../../testing/post-mcp";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki } from "../../testing/test-wiki";

const server = await serverForFile();

// Clients count bytes, some after writing the text as JSON, and OpenCode counts lines too.
const CLIENTS = [
  { client: "node", mostBytes: 24_500 },
  { client: "codex-mcp-client/0.180.0", mostBytes: 11_900 },
];
const MOST_LINES = 2000;

// Every name is as long as it may be, in what takes four bytes or, as JSON, six.
describe.each(["😀", "\u0001"])("a wiki written in %j", async (sign) => {
  const wiki = await createTestWiki(server);
  const { token } = await wiki.createToken("read_write", sign.repeat(80));
  const titled = (name) => `${name} ${sign.repeat(199 - name.length)}`;
  const addAll = async (operations) => (await wiki.change(...operations)).nodes.map(({ id }) => id);

  const ancestors = await addAll(
    Array.from({ length: 60 }, (_, depth) => ({
      op: "add",
      title: titled(`Up${depth}`),
      ref: `up${depth}`,
      parent_id: depth > 0 ? `@up${depth - 1}` : undefined,
    })),
  );
  const hub = await wiki.add(titled("Hub"), { parent_id: ancestors.at(-1) });
  const fans = await addAll(
    Array.from({ length: 130 }, (_, index) => ({
      op: "add",
      title: titled(`Fan${index}`),
      parent_id: hub,
      body_md: `[[node:${hub}]] zeppelin ${"internationalisation ".repeat(30)}end${index}`,
    })),
  );
  const hubBody = fans.map((id) => `[[node:${id}]]`).join("\n") + sign.repeat(20_000);
  await wiki.change({ op: "append", node_id: hub, text: hubBody });
  await wiki.change({ op: "rename", node_id: hub, expected_version: 2, title: titled("Centre") });

  describe.each(CLIENTS)("read by $client", ({ client, mostBytes }) => {
    async function call(name, input) {
      const response = await postMcp(
        server.url,
        { Authorization: `Bearer ${token}`, "User-Agent": client },
        { method: "tools/call", params: { name, arguments: input } },
      );
      const [{ text }] = (await response.json()).result.content;
      expect(Buffer.byteLength(JSON.stringify(text))).toBeLessThan(mostBytes);
      expect(text.split("\n").length).toBeLessThan(MOST_LINES);
      expect(text.isWellFormed()).toBe(true);
      return text;
    }

    async function follow(name, input, more = /More: call again with cursor "((?!links).*?)"/) {
      const replies = [];
      let cursor;
      do {
        replies.push(await call(name, { ...input, cursor }));
        cursor = more.exec(replies.at(-1))?.[1];
      } while (cursor);
      return replies;
    }

    const bodyOf = (replies) =>
      replies.map((reply) => /partial: patch, don't rewrite.*?\n(.*)$/s.exec(reply)[1]).join("");

    test.each([
      ["Chinese", "我们的备份策略很简单，每天晚上把数据库复制到另一个机房。\n".repeat(620)],
      ["short lines", "a\n".repeat(5000)],
    ])("a body of %s comes in pieces that join exactly", async (_, body_md) => {
      const node_id = await wiki.add("Long", { body_md });
      expect(bodyOf(await follow("read_node", { node_id }))).toBe(body_md);
    });

    test("a crowded header says where each list stops, and leaves room for the body", async () => {
      const replies = await follow("read_node", { node_id: hub });
      expect(bodyOf(replies)).toBe(hubBody);
      expect(replies[0]).toMatch(/^Path: … > .* > Up59 [^>]*$/m);
      expect(replies[0]).toMatch(/^Links to: .*, and more$/m);
      const [, hidden] = /and (\d+) more: see read_outline/.exec(replies[0]);
      expect(replies[0].match(/^ {2}Fan/gm).length + Number(hidden)).toBe(130);
    });

    test("cursors reach every backlink, title and descendant once", async () => {
      const linked = await follow("read_node", { node_id: hub }, /cursor "(links.*?)"/);
      const sources = linked.flatMap((text) => /^Linked from.*/m.exec(text)[0].match(/Fan\d+/g));
      expect([sources.length, new Set(sources).size]).toEqual([130, 130]);
      const outline = await follow("read_outline", { node_id: hub });
      expect(outline.join("").match(/Fan\d+/g)).toHaveLength(130);
      const deep = await follow("read_node", { node_id: hub, depth: 1 });
      expect(deep.join("\n").match(/end\d+/g)).toEqual(fans.map((_, index) => `end${index}`));
    });

    test("history's lists and old texts fit", async () => {
      const node_id = await wiki.add(titled("Busy"));
      const operations = Array.from({ length: 30 }, () => ({ op: "append", node_id, text: "x" }));
      await call("apply_changes", { operations, note: sign.repeat(250) });
      const steps = await follow("read_history", { node_id });
      expect(steps.join("\n").match(/^v\d+ to/gm)).toHaveLength(31);
      expect((await follow("read_history", {})).at(-1)).toContain("create Field Notes");
      expect(bodyOf(await follow("read_history", { node_id: hub, version: 2 }))).toBe(hubBody);
    });

    test("history's diffs fit", async () => {
      const since = "2000-01-01";
      const pages = await follow("read_history", { since, diff: true });
      expect(pages.join("\n").match(/^Fan\d+/gm)).toHaveLength(130);
      expect((await follow("read_history", { diff: true })).at(-1)).toContain("create Field Notes");
      expect(
        (await follow("read_history", { node_id: hub, since, diff: true })).length,
      ).toBeGreaterThan(1);
    });

    test("a search goes on after the last hit that fits", async () => {
      const replies = await follow("search", { query: "zeppelin", limit: 50 });
      const [, total] = /^(\d+) hits\./m.exec(replies[0]);
      const hits = replies.join("\n").match(/\[\w{8} v\d+\]/g);
      expect([hits.length, new Set(hits).size]).toEqual([Number(total), Number(total)]);
    });

    test("a refusal quotes only a body that fits", async () => {
      const node_id = await wiki.add(titled("Shared"), { body_md: "策".repeat(11_000) });
      expect(await call("delete_node", { node_id, expected_version: 9 })).toMatch(
        /^409 .*\nIts body is long: get it with read_node.$/,
      );
    });

    test("the largest batch gives every id, and counts the remarks that it leaves out", async () => {
      const parent_id = await wiki.add("Batch");
      const body_md = Array.from({ length: 10 }, () => `[[node:${crypto.randomUUID()}]]`).join(" ");
      const add = { op: "add", title: titled("Same"), parent_id, body_md };
      const reply = await call("apply_changes", {
        operations: Array.from({ length: 500 }, () => add),
      });
      expect(new Set(reply.match(/^\[\w{8} v1\]/gm)).size).toBe(500);
      const [, hidden] = /^(\d+) more remarks don't fit/m.exec(reply);
      expect(reply.match(/Missing link targets/g).length + Number(hidden)).toBe(500);
    });
  });
});
