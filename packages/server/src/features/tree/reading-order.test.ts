import { endpoints } from "@aiwiki/protocol/endpoints";
import { expect, test } from "vitest";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki } from "../../testing/test-wiki";

const server = await serverForFile();
const wiki = await createTestWiki(server, { title: "Root" });
const ids = { Root: wiki.rootId };
async function add(parent, ...titles) {
  const { nodes } = await wiki.change(
    ...titles.map((title) => ({ op: "add", title, parent_id: ids[parent] })),
  );
  for (const { id, title } of nodes) ids[title] = id;
}
const numbered = (word, count) => Array.from({ length: count }, (_, at) => `${word} ${at}`);

await add("Root", "Preface", "Small", "Gone", "Large", "Flat", "End");
await add("Small", "One", "Two");
await add("Two", "Deep");
await add("Large", ...numbered("Part", 70));
await add("Part 3", "Withdrawn");
await add("Part 5", "Early detail");
await add("Part 69", "Late detail");
await add("Flat", ...numbered("Leaf", 70));
for (const title of ["Gone", "Withdrawn"])
  await wiki.change({ op: "delete", node_id: ids[title], expected_version: 1 });

async function lastBatch(node_id, cursor) {
  const input = { wiki_id: wiki.id, node_id, cursor };
  const page = await wiki.owner.client.call(endpoints.readPage, input);
  if (page.next_cursor === null) return page;
  expect(page.next).toBeNull();
  return lastBatch(node_id, page.next_cursor);
}

test.each([
  ["Root", null, "Small"],
  ["Preface", "Root", "Small"],
  ["Small", "Preface", "Large"],
  ["One", "Small", "Two"],
  ["Deep", "Two", "Large"],
  ["Large", "Small", "Part 5"],
  ["Part 5", "Part 4", "Part 6"],
  ["Flat", "Part 69", "End"],
  ["End", "Leaf 69", null],
])("%s comes after %s and before %s", async (title, ...neighbours) => {
  const { previous, next } = await lastBatch(ids[title]);
  expect([previous, next]).toEqual(
    neighbours.map((name) => name && { id: ids[name], title: name }),
  );
});
