import { expect, test } from "vitest";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki } from "../../testing/test-wiki";

// What a model that is new to the wiki is likely to send, and what it is then told.
const server = await serverForFile();
const wiki = await createTestWiki(server);
const agent = await wiki.connectAgent();

test("history gives the text at the version that a node is at, deleted or not", async () => {
  const node_id = await agent.add("Brief", { body_md: "kept" });
  expect(await agent.call("read_history", { node_id, version: 1 })).toBe(
    `Brief [${node_id} v1], the current version\nBody:\nkept`,
  );
  await agent.call("delete_node", { node_id, expected_version: 1 });
  expect(await agent.call("read_history", { node_id, version: 2 })).toMatch(
    /\(deleted\)\nBody:\nkept$/,
  );
  await expect(agent.call("read_history", { node_id, version: 3 })).rejects.toThrow(/^404/);
});

test("a conflict asks for the other edit to be kept", async () => {
  const node_id = await agent.add("Shared");
  await agent.call("append_to_node", { node_id, text: "theirs" });
  await expect(
    agent.call("rewrite_node", { node_id, expected_version: 1, body_md: "mine" }),
  ).rejects.toThrow(/keeping what has changed.*expected_version 2.\n.*\ntheirs$/);
});

test("a batch that deletes a node and then uses it is told so", async () => {
  const parent = await agent.add("Old");
  const child = await agent.add("Kept", { parent_id: parent });
  const operations = [
    { op: "delete", node_id: parent, expected_version: 1, recursive: true },
    { op: "move", node_id: child, expected_version: 1, parent_id: wiki.rootId },
  ];
  await expect(agent.call("apply_changes", { operations })).rejects.toThrow(
    /^410 .*An earlier operation of this change deletes "Kept"/,
  );
  await agent.call("apply_changes", { operations: operations.toReversed() });
});

test("a section that outgrows the limit as its short ids are written out goes on", async () => {
  const target = await agent.add("Target");
  const body_md = `- [[node:${target}]]\n`.repeat(3000);
  expect(await agent.call("add_node", { title: "Index", body_md, split_headings: true })).toMatch(
    /added with 1 below/,
  );
});

test("a batch that counts its own versions is told not to", async () => {
  const node_id = await agent.add("Twice");
  const operations = [1, 2].map((expected_version) => ({
    op: "append",
    node_id,
    expected_version,
    text: "x",
  }));
  await expect(agent.call("apply_changes", { operations })).rejects.toThrow(
    /^409 .*same change don't count, so send it with expected_version 1/,
  );
});

test.each(["[[node:ID | the boss]]", "[[node: ID]]", "[[node: ID ]]"])(
  "%s is a link",
  async (form) => {
    const target = await agent.add("Boss");
    const link = form.replace("ID", target);
    const node_id = await agent.add("Staff", { body_md: link });
    expect((await wiki.read(target)).backlinks).toMatchObject([{ title: "Staff" }]);
    await agent.call("patch_node", {
      node_id,
      expected_version: 1,
      edits: [{ find: link, replace: "" }],
    });
    expect((await wiki.read(target)).backlinks).toEqual([]);
  },
);

test.each([
  [{ after_id: wiki.rootId, before_id: wiki.rootId }, "before_id: cannot be given together"],
  [{ body_md: "a".repeat(102_401) }, "body_md: must be at most 102400 bytes"],
])("a single tool checks the rules between its fields (%#)", async (fields, refusal) => {
  await expect(agent.add("A", fields)).rejects.toThrow(`400 invalid_input: ${refusal}`);
});

test("JSON that nests without end is refused as bad input", async () => {
  const { token } = await wiki.createToken();
  const reply = await fetch(`${server.url}/mcp`, {
    method: "POST",
    headers: { Authorization: `Bearer ${token}`, Accept: "application/json, text/event-stream" },
    body: "[".repeat(50_000) + "]".repeat(50_000),
  });
  expect([reply.status, await reply.text()]).toEqual([400, expect.stringContaining("64 deep")]);
});
