import { endpoints } from "@aiwiki/protocol/endpoints";
import { beforeEach, expect, test, vi } from "vitest";
import { serverForFile } from "../../testing/server-for-file";
import { drawTree, expectSoundTree } from "../../testing/stored-tree";
import { createTestWiki, signUpPerson } from "../../testing/test-wiki";

const nextUuids = vi.hoisted(() => []);
vi.mock("node:crypto", async (original) => {
  const crypto = await original();
  return { ...crypto, randomUUID: () => nextUuids.shift() ?? crypto.randomUUID() };
});

const server = await serverForFile();
const owner = await signUpPerson(server);
let wiki;
beforeEach(async () => {
  wiki = await createTestWiki(server, { title: "Root" }, owner);
});
const call = (endpoint, input) =>
  owner.client.call(endpoint, { wiki_id: wiki.id, node_id: wiki.rootId, ...input });
const tree = async () => drawTree(await expectSoundTree(server.db, wiki.id));
const document = (count, level, body = "") =>
  Array.from(
    { length: count },
    (_, index) => `${"#".repeat(level(index))} S${index}\n\n${body}`,
  ).join("\n\n");

test("a short id starts with a letter and is unique in its wiki, deleted nodes included", async () => {
  const taken = await wiki.add("Deleted");
  await wiki.change({ op: "delete", node_id: taken, expected_version: 1 });
  const rest = "-1111-4111-8111-111111111111";
  nextUuids.push(
    `12345678${rest}`,
    taken.slice(0, 8) + rest,
    `abcdef12${rest}`,
    `abcdef12${rest.replace("1", "2")}`,
  );
  const { nodes } = await wiki.change(...["A", "B", "C"].map((title) => ({ op: "add", title })));
  const shortIds = nodes.map(({ id }) => id.slice(0, 8));
  expect(shortIds[1]).toBe("abcdef12");
  expect(new Set([...shortIds, taken.slice(0, 8), "12345678"]).size).toBe(5);
});

test("sixty nodes put into one gap keep their order, in one change or many", async () => {
  const after_id = await wiki.add("First");
  await wiki.add("Last");
  const titles = Array.from({ length: 60 }, (_, index) => `N${index}`);
  for (const title of titles.slice(0, 30)) await wiki.add(title, { after_id });
  await wiki.change(...titles.slice(30).map((title) => ({ op: "add", title, after_id })), {
    op: "add",
    title: "End",
  });
  expect((await tree()).slice(1).map((line) => line.trim())).toEqual([
    "First",
    ...titles.reverse(),
    "Last",
    "End",
  ]);
});

test("nothing goes deeper than 64 levels, by add or by move", async () => {
  const chain = Array.from({ length: 64 }, (_, level) => ({
    op: "add",
    title: `L${level}`,
    ref: `l${level}`,
    parent_id: level ? `@l${level - 1}` : undefined,
  }));
  const { nodes } = await wiki.change(...chain);
  const refusal = { code: "limit_exceeded", message: expect.stringContaining("64") };
  await expect(wiki.add("Too deep", { parent_id: nodes[63].id })).rejects.toMatchObject(refusal);
  await expect(
    wiki.change({
      op: "move",
      node_id: nodes[0].id,
      expected_version: 1,
      parent_id: await wiki.add("Other"),
    }),
  ).rejects.toMatchObject(refusal);
  expect((await wiki.read(nodes[63].id)).path).toHaveLength(64);
});

test("the root is neither moved nor deleted", async () => {
  const at = { node_id: wiki.rootId, expected_version: 1 };
  await expect(
    wiki.change({ op: "move", ...at, parent_id: await wiki.add("A") }),
  ).rejects.toMatchObject({ code: "root_node" });
  await expect(wiki.change({ op: "delete", ...at, recursive: true })).rejects.toMatchObject({
    code: "root_node",
  });
});

test.each([1, 7, 1000])("an outline in pages of %i is the tree in reading order", async (limit) => {
  await wiki.add("Doc", {
    split_headings: true,
    body_md: document(80, (index) => [1, 2, 3, 4, 5, 3, 3, 2, 2, 3][index % 10]),
  });
  const lines = [];
  let cursor;
  do {
    const page = await call(endpoints.readOutline, { depth: 5, limit, cursor });
    lines.push(...page.nodes.map(({ depth, title }) => "  ".repeat(depth) + title));
    cursor = page.next_cursor;
  } while (cursor);
  expect(lines).toEqual((await tree()).filter((line) => !line.startsWith("  ".repeat(6))));
});

test("a small subtree is one article; a large one comes in batches of sections that list their children", async () => {
  const levels = (index) => (index % 2) + 1;
  const small = await call(endpoints.readPage, {
    node_id: await wiki.add("Small", { split_headings: true, body_md: document(59, levels) }),
  });
  expect([small.sections.length, small.sections[1].depth, small.next_cursor]).toEqual([
    59,
    2,
    null,
  ]);

  const node_id = await wiki.add("Large", {
    split_headings: true,
    body_md: document(60, levels, "word ".repeat(1000)),
  });
  const first = await call(endpoints.readPage, { node_id });
  const second = await call(endpoints.readPage, { node_id, cursor: first.next_cursor });
  expect([first.sections.length, second.sections.length, second.next_cursor]).toEqual([
    20,
    10,
    null,
  ]);
  expect(second.sections[0]).toMatchObject({ title: "S40", children: [{ title: "S41" }] });
});

test.each([
  ["Época", "época"],
  ["ΟΔΟΣ", "οδος"],
  ["Plan", "PLAN"],
])("%s beside %s gives the same-title notice, in one change or two", async (title, other) => {
  const { nodes } = await wiki.change({ op: "add", title }, { op: "add", title: other });
  expect(nodes.map(({ same_title_id }) => same_title_id)).toEqual([undefined, nodes[0].id]);
  await wiki.change({ op: "rename", node_id: nodes[1].id, expected_version: 1, title: "Epoca" });
  const later = await wiki.change({ op: "add", title: other });
  expect(later.nodes[0].same_title_id).toBe(nodes[0].id);
});
