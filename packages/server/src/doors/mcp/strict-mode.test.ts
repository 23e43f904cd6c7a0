import { expect, test } from "vitest";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki } from "../../testing/test-wiki";

// In strict mode a model must send every advertised field, and sends blanks for those it doesn't mean.
const server = await serverForFile();
const wiki = await createTestWiki(server);
const agent = await wiki.connectAgent();
const { tools } = await agent.client.listTools();

const BLANKS = { string: "", integer: 0, boolean: false, array: [] };

function filledIn(schema, meant) {
  if (meant === undefined) return BLANKS[schema.type];
  if (schema.items) return meant.map((item) => filledIn(schema.items, item));
  if (!schema.properties) return meant;
  const fields = Object.entries(schema.properties);
  return {
    ...meant,
    ...Object.fromEntries(fields.map(([name, field]) => [name, filledIn(field, meant[name])])),
  };
}

function strictCall(tool, meant) {
  return agent.call(tool, filledIn(tools.find(({ name }) => name === tool).inputSchema, meant));
}

const shelf = await agent.add("Shelf", { body_md: "quokka" });
await agent.add("Box", { parent_id: shelf });

test.each([
  ["read_outline", {}],
  ["read_outline", { node_id: shelf }],
  ["read_node", { node_id: shelf }],
  ["search", { query: "quokka" }],
  ["read_history", {}],
  ["read_history", { node_id: shelf }],
  ["check_wiki", {}],
])("%s of %j reads as it does without the blanks", async (tool, meant) => {
  expect(await strictCall(tool, meant)).toBe(await agent.call(tool, meant));
});

test("a depth of 0 among fields that are left out is meant", async () => {
  expect(await agent.call("read_outline", { node_id: shelf, depth: 0, cursor: null })).toBe(
    `Shelf [${shelf} v1 +1]`,
  );
});

const TOOL_OF = {
  add: "add_node",
  rewrite: "rewrite_node",
  patch: "patch_node",
  append: "append_to_node",
  rename: "rename_node",
  move: "move_node",
  delete: "delete_node",
};

for (const [way, write] of Object.entries({
  alone: ({ op, ...fields }) => strictCall(TOOL_OF[op], fields),
  "in a batch": (operation) => strictCall("apply_changes", { operations: [operation] }),
})) {
  test(`every operation is understood ${way}`, async () => {
    const [, node_id] = /\[(\w+) v1\] added/.exec(await write({ op: "add", title: way }));
    await write({ op: "rewrite", node_id, expected_version: 1, body_md: "one two" });
    await write({ op: "patch", node_id, expected_version: 2, edits: [{ find: " two" }] });
    await write({ op: "append", node_id, text: "three" });
    expect(await wiki.read(node_id)).toMatchObject({ title: way, body_md: "one\n\nthree" });
    await write({ op: "rename", node_id, expected_version: 4, title: "Renamed" });
    await write({ op: "move", node_id, expected_version: 5, parent_id: shelf });
    expect(await wiki.read(node_id)).toMatchObject({
      title: "Renamed",
      body_md: "one\n\nthree",
      path: [{}, { title: "Shelf" }],
    });
    await write({ op: "rewrite", node_id, expected_version: 6 });
    expect(await wiki.read(node_id)).toMatchObject({ title: "Renamed", body_md: "" });
    expect(await write({ op: "delete", node_id, expected_version: 7 })).toMatch(/deleted$/);
  });

  test(`no version check is skipped ${way}`, async () => {
    const node_id = await agent.add("Guarded", { body_md: "kept" });
    for (const operation of [
      { op: "rewrite", body_md: "x" },
      { op: "patch", edits: [{ find: "kept", replace: "x" }] },
      { op: "rename", title: "x" },
      { op: "move", parent_id: shelf },
      { op: "delete" },
      { op: "append", text: "x", expected_version: 2 },
    ]) {
      await expect(write({ ...operation, node_id })).rejects.toThrow(/^409 version_conflict/);
    }
    expect((await wiki.read(node_id)).version).toBe(1);
  });

  test(`a blank for what an operation needs is refused ${way}`, async () => {
    for (const [op, field] of [
      ["rename", "title"],
      ["move", "parent_id"],
      ["patch", "edits"],
    ]) {
      await expect(write({ op, node_id: shelf, expected_version: 1 })).rejects.toThrow(
        new RegExp(`^400 invalid_input: \\S*${field}: `),
      );
    }
  });
}

test("a batch's refs need no version, and a list of blanks is a blank", async () => {
  const operations = [
    { op: "add", title: "New", ref: "new", edits: [{}] },
    { op: "rename", node_id: "@new", title: "Newer" },
  ];
  expect(await strictCall("apply_changes", { operations })).toMatch(/v2\] renamed$/);
});

test.each([
  { op: "rewrite", text: "meant as the body" },
  { op: "rename", title: "A", parent_id: shelf },
  { op: "append", text: "a", recursive: true },
  { op: "delete", edits: [{ find: "a" }] },
])("a value that the operation doesn't take is refused: %j", async (operation) => {
  const node_id = await agent.add("Untouched", { body_md: "kept" });
  const operations = [{ ...operation, node_id, expected_version: 1 }];
  await expect(strictCall("apply_changes", { operations })).rejects.toThrow(
    /^400 invalid_input: operations.0: unknown field "\w+"[; ]/,
  );
});
