import { endpoints } from "@aiwiki/protocol/endpoints";
import { beforeEach, describe, expect, test } from "vitest";
import { authenticate } from "../../access/authenticate";
import { serverForFile } from "../../../testing/server-for-file";
import { drawTree, expectSoundTree, storedNodes } from "../../../testing/stored-tree";
import { createTestWiki, signUpPerson } from "../../../testing/test-wiki";
import { undoChanges } from "./undo";

const server = await serverForFile();
const owner = await signUpPerson(server, "owner");
let wiki, agent;
beforeEach(async () => {
  wiki = await createTestWiki(server, { title: "Root" }, owner);
  agent = await wiki.connectAgent();
});

const call = (endpoint, input) => owner.client.call(endpoint, { wiki_id: wiki.id, ...input });
const undo = (request) => call(endpoints.undo, request);
const latestRun = async (actor_kind = "agent") =>
  (await call(endpoints.listRuns, { actor_kind })).runs[0].id;
const undoAll = async (request) => undo({ run_id: await latestRun(), ...request });
const tree = async () =>
  drawTree(await expectSoundTree(server.db, wiki.id), ({ title, body_md }) =>
    body_md ? `${title}: ${body_md}` : title,
  );
const told = ({ undone, skipped }) =>
  [...undone, ...skipped].map(({ title, effect, partly, reason }) =>
    [title, effect, partly, reason].filter(Boolean).join(" "),
  );

async function at(node_id) {
  const { version } = (await storedNodes(server.db, wiki.id)).find(({ id }) =>
    id.startsWith(node_id),
  );
  return { node_id, expected_version: version };
}
const byAgent = async (op, id, fields) =>
  agent.call(`${op}_node`, { ...(await at(id)), ...fields });
const byOwner = async (op, id, fields) => wiki.change({ op, ...(await at(id)), ...fields });

describe("what still stands on top is taken back", () => {
  test("in a run that goes on after it was undone", async () => {
    const a = await wiki.add("A", { body_md: "a" });
    const b = await wiki.add("B", { body_md: "b" });
    for (const id of [a, b]) await byAgent("rewrite", id, { body_md: "wrong" });
    await undoAll();
    await byAgent("rewrite", a, { body_md: "wrong again" });
    await byAgent("delete", b);
    expect(told(await undoAll())).toEqual(["A reverted", "B revived"]);
    expect(await tree()).toEqual(["Root", "  A: a", "  B: b"]);
    expect(told(await undoAll())).toEqual(["A already_undone", "B already_undone"]);
  });

  test("down to a person's edit, which is reported, and a second press digs no further", async () => {
    const a = await wiki.add("A");
    await byAgent("rewrite", a, { body_md: "agent" });
    await byOwner("rewrite", a, { body_md: "person" });
    await byAgent("rewrite", a, { body_md: "" });
    expect(told(await undoAll())).toEqual(["A reverted changed_since"]);
    expect(told(await undoAll())).toEqual(["A changed_since"]);
    expect(await tree()).toEqual(["Root", "  A: person"]);
  });

  test("and a second press redoes nothing, though the undo has joined the run that it undid", async () => {
    const a = await agent.add("A", { body_md: "agent" });
    await byOwner("rewrite", a, { body_md: "owner" });
    await byAgent("rewrite", a, { body_md: "agent again" });
    await byOwner("rewrite", a, { body_md: "owner again" });
    await wiki.add("B");
    const run_id = await latestRun("user");
    expect(told(await undo({ run_id }))).toEqual(["A reverted changed_since", "B deleted"]);
    expect(told(await undo({ run_id }))).toEqual(["A changed_since", "B already_undone"]);
    expect(await tree()).toEqual(["Root", "  A: agent again"]);
  });

  test("and what was undone before a person's edit counts as undone", async () => {
    const a = await wiki.add("A");
    await byAgent("rewrite", a, { body_md: "agent" });
    await undoAll();
    await byOwner("rewrite", a, { body_md: "person" });
    expect(told(await undoAll())).toEqual(["A already_undone"]);
    await byAgent("rewrite", a, { body_md: "" });
    expect(told(await undoAll())).toEqual(["A reverted"]);
    expect(await tree()).toEqual(["Root", "  A: person"]);
  });

  test("after a move that would now make a cycle", async () => {
    const a = await wiki.add("A");
    const b = await wiki.add("B", { parent_id: a, body_md: "b" });
    await byAgent("move", b, { parent_id: wiki.rootId });
    await byAgent("rewrite", b, { body_md: "" });
    await byOwner("move", a, { parent_id: b });
    expect(told(await undoAll())).toEqual(["B reverted would_cycle"]);
    expect(await tree()).toEqual(["Root", "  B: b", "    A"]);
  });

  test("so an added page that was deleted with a person's subpage comes back to hold it", async () => {
    const folder = await agent.add("Folder");
    await wiki.add("Mine", { parent_id: folder });
    await byAgent("delete", folder, { recursive: true });
    expect(told(await undoAll())).toEqual(["Folder revived holds_kept_nodes", "Mine revived"]);
    expect(await tree()).toEqual(["Root", "  Folder", "    Mine"]);
  });

  test("so an added page that stays for a person's subpage gets back the text that was wiped", async () => {
    const folder = await agent.add("Folder", { body_md: "text" });
    await wiki.add("Mine", { parent_id: folder });
    await byAgent("rewrite", folder, { body_md: "" });
    expect(told(await undoAll())).toEqual(["Folder reverted holds_kept_nodes"]);
    expect(await tree()).toEqual(["Root", "  Folder: text", "    Mine"]);
  });

  test("in one press, also where one node's obstacle goes once another has gone back", async () => {
    const a = await wiki.add("A");
    const b = await agent.add("B", { parent_id: a });
    const mine = await wiki.add("Mine", { parent_id: await agent.add("C", { parent_id: b }) });
    await byAgent("move", mine, { parent_id: wiki.rootId });
    await byOwner("move", a, { parent_id: mine });
    await byAgent("move", b, { parent_id: mine });
    expect(told(await undoAll())).toEqual(["B deleted", "C deleted", "Mine would_cycle"]);
    expect((await undoAll()).undone).toEqual([]);
  });

  test("and a page that cannot return to its deleted parent is reported so", async () => {
    const a = await wiki.add("A");
    await byAgent("delete", await wiki.add("B", { parent_id: a }));
    await byOwner("delete", a);
    expect(told(await undoAll())).toEqual(["B revived parent_deleted"]);
    expect(await tree()).toEqual(["Root", "  B"]);
  });
});

describe("a page comes back as the Deleted list says", () => {
  const listed = async (id) =>
    (await call(endpoints.listDeleted)).nodes.find((node) => node.id === id);
  const revive = async (id) => byOwner("restore", id, { version: (await listed(id)).version - 1 });

  test("after a restore to the root was undone", async () => {
    const b = await wiki.add("B");
    const c = await wiki.add("C", { parent_id: b });
    await byOwner("delete", c);
    await byOwner("delete", b);
    expect(await listed(c)).toMatchObject({ parent_deleted: true });
    await undo({ change_ids: [(await revive(c)).change_id] });
    await revive(b);
    expect(await listed(c)).toMatchObject({
      path: [{ title: "Root" }, { title: "B" }],
      parent_deleted: false,
    });
    await revive(c);
    expect(await tree()).toEqual(["Root", "  B", "    C"]);
  });

  test("with the listed title, after an undo took back a restore and a rename", async () => {
    const a = await wiki.add("A");
    await byOwner("delete", a);
    const changes = [await revive(a), await byOwner("rename", a, { title: "Renamed" })];
    await undo({ change_ids: changes.map(({ change_id }) => change_id) });
    const { title } = await listed(a);
    await revive(a);
    expect(await tree()).toEqual(["Root", `  ${title}`]);
  });
});

describe("an undo that names its preview's revision", () => {
  let a, b, revision;
  beforeEach(async () => {
    a = await wiki.add("A", { body_md: "a" });
    b = await agent.add("B");
    await byAgent("rewrite", a, { body_md: "agent" });
    ({ revision } = await undoAll({ dry_run: true }));
  });

  test.each([
    ["the agent adds a page", () => agent.add("Late")],
    ["the agent edits a listed page again", () => byAgent("rewrite", a, { body_md: "more" })],
    ["a person edits a listed page", () => byOwner("rewrite", a, { body_md: "person" })],
    ["a person adds a page under one that would go", () => wiki.add("Mine", { parent_id: b })],
    ["a person moves a page under one that would go", () => byOwner("move", a, { parent_id: b })],
    ["it is undone in another tab", () => undoAll()],
  ])("is refused if meanwhile %s", async (_, meanwhile) => {
    await meanwhile();
    const before = await tree();
    await expect(undoAll({ revision })).rejects.toMatchObject({
      code: "preview_outdated",
      status: 409,
    });
    expect(await tree()).toEqual(before);
  });

  test("is refused if a page that it would have kept has since lost its subpage", async () => {
    const mine = await wiki.add("Mine", { parent_id: b });
    const preview = await undoAll({ dry_run: true });
    await byOwner("move", mine, { parent_id: wiki.rootId });
    await expect(undoAll({ revision: preview.revision })).rejects.toMatchObject({
      code: "preview_outdated",
    });
  });

  test("is refused for a revision that the wiki has not reached", async () => {
    await expect(undoAll({ revision: revision + 1 })).rejects.toMatchObject({
      code: "preview_outdated",
    });
  });

  test("goes through after edits elsewhere, and gives a repeat its first result", async () => {
    const request = { run_id: await latestRun(), revision, request_id: "once" };
    const other = await wiki.connectAgent();
    await byOwner("move", await other.add("Elsewhere"), { parent_id: a });
    await byOwner("rewrite", wiki.rootId, { body_md: "root" });
    const first = await undo(request);
    expect(await tree()).toEqual(["Root: root", "  A: a", "    Elsewhere"]);
    expect(await undo(request)).toEqual(first);
  });

  test("got the revision that the preview read, not the one at which its caller was let in", async () => {
    const { access } = await authenticate(server.db, owner.token, wiki.id);
    await agent.add("Late");
    const request = { run_id: await latestRun(), dry_run: true };
    expect((await undoChanges(server.db, access, request)).revision).toBe(revision + 1);
  });
});
