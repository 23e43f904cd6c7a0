import { endpoints } from "@aiwiki/protocol/endpoints";
import { sql } from "kysely";
import { beforeEach, expect, test } from "vitest";
import { serverForFile } from "../../testing/server-for-file";
import { drawTree, expectSoundTree } from "../../testing/stored-tree";
import { createTestWiki, signUpPerson } from "../../testing/test-wiki";

const server = await serverForFile();
const owner = await signUpPerson(server, "owner");
let wiki, agent;
beforeEach(async () => {
  wiki = await createTestWiki(server, { title: "Root" }, owner);
  agent = await wiki.connectAgent();
});
const call = (endpoint, input) => owner.client.call(endpoint, { wiki_id: wiki.id, ...input });
const tree = async (label) => drawTree(await expectSoundTree(server.db, wiki.id), label);
const move = (node_id, expected_version, parent_id) =>
  wiki.change({ op: "move", node_id, expected_version, parent_id });
const latestAgentRun = async () =>
  (await call(endpoints.listRuns, { actor_kind: "agent" })).runs[0];

async function allPages(endpoint, input, field) {
  const items = [];
  let cursor;
  do {
    const page = await call(endpoint, { ...input, cursor });
    items.push(...page[field]);
    cursor = page.next_cursor;
  } while (cursor);
  return items;
}

test("a run is one actor's changes with gaps under ten minutes, whatever others do between", async () => {
  await agent.add("One", { note: "first" });
  await wiki.add("Between");
  await agent.add("Two");
  await sql`update runs set ended_at = ended_at - interval '9 minutes' where wiki_id = ${wiki.id}`.execute(
    server.db,
  );
  await agent.add("Three");
  await sql`update runs set ended_at = ended_at - interval '10 minutes' where wiki_id = ${wiki.id}`.execute(
    server.db,
  );
  await agent.add("Four");
  const { runs } = await call(endpoints.listRuns);
  expect(
    runs.map(({ actor, nodes, note }) => [
      actor.name,
      nodes.map(({ title }) => title).join(),
      note,
    ]),
  ).toEqual([
    ["Claude", "Four", null],
    ["Claude", "Three,Two,One", "first"],
    ["owner", "Between,Root", null],
  ]);
  const titles = async (filter) =>
    (await call(endpoints.listChanges, filter)).changes.map(({ versions }) => versions[0].title);
  expect(await titles({ run_id: runs[1].id })).toEqual(["Three", "Two", "One"]);
  expect(await titles({ actor_kind: "user" })).toEqual(["Between", "Root"]);
});

test("cursors reach every change, version and deleted subtree once", async () => {
  const titles = Array.from({ length: 230 }, (_, index) => `N${index}`);
  const { change_id, nodes } = await wiki.change(...titles.map((title) => ({ op: "add", title })));
  for (const { id } of nodes.slice(0, 55))
    await wiki.change({ op: "delete", node_id: id, expected_version: 1 });
  await wiki.change(
    ...nodes.slice(55, 120).map(({ id }) => ({ op: "delete", node_id: id, expected_version: 1 })),
  );
  expect(
    (await allPages(endpoints.listChangeVersions, { change_id }, "versions")).map(
      ({ title }) => title,
    ),
  ).toEqual(titles);
  expect(
    (await allPages(endpoints.listChanges, {}, "changes")).map(({ revision }) => revision),
    // Revision 2 made the agent's connection, and is no change.
  ).toEqual([...Array.from({ length: 57 }, (_, index) => 59 - index), 1]);
  expect(
    (await allPages(endpoints.listDeleted, {}, "nodes")).map(({ title }) => title).sort(),
  ).toEqual(titles.slice(0, 120).sort());
  await expect(call(endpoints.listChanges, { cursor: "x" })).rejects.toMatchObject({
    code: "invalid_cursor",
  });
});

test("an operation that changes nothing makes no version and no revision", async () => {
  const node_id = await wiki.add("A", { body_md: "same" });
  const at = { node_id, expected_version: 1 };
  const result = await wiki.change(
    { op: "rewrite", ...at, body_md: "same" },
    { op: "rename", ...at, title: " A " },
    { op: "move", ...at, parent_id: wiki.rootId },
  );
  expect(result).toMatchObject({
    change_id: null,
    revision: 3,
    nodes: Array.from({ length: 3 }, () => ({ version: 1, changed: false })),
  });
  expect((await call(endpoints.readWiki)).revision).toBe(3);
});

test("a move shows its old and new path, and restoring it puts the node back unless that makes a cycle", async () => {
  const a = await wiki.add("A");
  const [, b] = [
    await wiki.add("A1", { parent_id: a }),
    await wiki.add("B", { parent_id: a }),
    await wiki.add("A2", { parent_id: a }),
  ];
  await move(b, 1, wiki.rootId);
  expect(await call(endpoints.readVersion, { node_id: b, version: 1 })).toMatchObject({
    moved: true,
    snapshot_path: [{ title: "Root" }, { title: "A" }],
    after: { path: [{ title: "Root" }] },
  });
  await expect(
    call(endpoints.readVersion, { node_id: b, version: 2 ** 31 - 1 }),
  ).rejects.toMatchObject({ status: 404 });
  await wiki.change({ op: "restore", node_id: b, expected_version: 2, version: 1 });
  expect(await tree()).toEqual(["Root", "  A", "    A1", "    B", "    A2"]);
  await move(b, 3, wiki.rootId);
  await move(a, 1, b);
  await wiki.change({ op: "restore", node_id: b, expected_version: 4, version: 1 });
  expect(await tree()).toEqual(["Root", "  B", "    A", "      A1", "      A2"]);
  await expect(
    wiki.change({ op: "restore", node_id: b, expected_version: 5, version: 0 }),
  ).rejects.toMatchObject({ code: "not_restorable" });
});

test("one undo takes back a reorganisation of 200 operations, but for the node that a person then edited", async () => {
  const body_md = Array.from(
    { length: 150 },
    (_, index) => `${index % 10 ? "##" : "#"} Section ${index}\n\nText ${index}`,
  ).join("\n\n");
  await wiki.add("Book", { body_md, split_headings: true });
  const label = ({ title, body_md: body }) => `${title}: ${body}`;
  const before = await tree(label);
  const sections = (await expectSoundTree(server.db, wiki.id)).filter(({ title }) =>
    /[1-9]$/.test(title),
  );
  const parts = [];
  for (let index = 0; index < 10; index += 1) parts.push(await agent.add(`Part ${index}`));
  for (const [index, { id: node_id }] of sections.slice(0, 120).entries()) {
    if (index < 20) await agent.call("delete_node", { node_id, expected_version: 1 });
    else if (index < 30)
      await agent.call("rewrite_node", { node_id, expected_version: 1, body_md: "Rewritten" });
    else
      await agent.call("move_node", { node_id, expected_version: 1, parent_id: parts[index % 10] });
    if (index >= 40)
      await agent.call("rename_node", { node_id, expected_version: 2, title: `Moved ${index}` });
  }
  const edited = sections[25];
  await wiki.change({
    op: "rewrite",
    node_id: edited.id,
    expected_version: 2,
    body_md: "Rewritten by a person",
  });
  const run = await latestAgentRun();
  expect(run.change_count).toBe(210);
  const { skipped } = await call(endpoints.undo, { run_id: run.id });
  expect(skipped).toEqual([
    { id: edited.id, title: edited.title, reason: "changed_since", conflict_version: 1 },
  ]);
  expect(await tree(label)).toEqual(
    before.map((line) =>
      line.endsWith(label(edited)) ? line.replace(edited.body_md, "Rewritten by a person") : line,
    ),
  );
});

test("undo keeps the parents of what others added, and says so", async () => {
  const inner = await agent.add("Inner", { parent_id: await agent.add("Outer") });
  await agent.add("Spare", { parent_id: inner });
  await wiki.add("Mine", { parent_id: inner });
  const { skipped } = await call(endpoints.undo, { run_id: (await latestAgentRun()).id });
  expect(skipped.map(({ title, reason }) => `${title} ${reason}`)).toEqual([
    "Inner holds_kept_nodes",
    "Outer holds_kept_nodes",
  ]);
  expect(await tree()).toEqual(["Root", "  Outer", "    Inner", "      Mine"]);
});

test("undo skips a move whose reversal would make a cycle", async () => {
  const a = await wiki.add("A");
  const b = await wiki.add("B", { parent_id: a });
  const { change_id } = await move(b, 1, wiki.rootId);
  await move(a, 1, b);
  expect(await call(endpoints.undo, { change_ids: [change_id] })).toMatchObject({
    change_id: null,
    skipped: [{ id: b, reason: "would_cycle" }],
  });
});

test("a dry run writes nothing, a repeated request undoes once, and a second undo finds nothing left", async () => {
  await agent.add("A");
  const run_id = (await latestAgentRun()).id;
  expect((await call(endpoints.undo, { run_id, dry_run: true })).undone).toHaveLength(1);
  expect(await tree()).toEqual(["Root", "  A"]);
  expect(await call(endpoints.undo, { run_id, request_id: "r" })).toEqual(
    await call(endpoints.undo, { run_id, request_id: "r" }),
  );
  expect(await call(endpoints.undo, { run_id })).toMatchObject({
    undone: [],
    skipped: [{ reason: "already_undone" }],
  });
});

test("undo never deletes the root, nor reaches another wiki's changes", async () => {
  await wiki.change({ op: "append", node_id: wiki.rootId, text: "edited" });
  const run_id = (await call(endpoints.listRuns)).runs[0].id;
  const other = await createTestWiki(server, {}, owner);
  await expect(call(endpoints.undo, { wiki_id: other.id, run_id })).rejects.toMatchObject({
    code: "not_found",
  });
  await call(endpoints.undo, { run_id });
  expect(await wiki.read(wiki.rootId)).toMatchObject({ body_md: "", version: 3 });
});
