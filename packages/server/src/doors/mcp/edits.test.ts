import { endpoints } from "@aiwiki/protocol/endpoints";
import { beforeEach, describe, expect, test } from "vitest";
import { MCP_CLIENTS } from "../../testing/mcp-clients";
import { serverForFile } from "../../testing/server-for-file";
import { drawTree, expectSoundTree } from "../../testing/stored-tree";
import { createTestWiki, signUpPerson } from "../../testing/test-wiki";

const server = await serverForFile();
const owner = await signUpPerson(server);

describe.each(MCP_CLIENTS)("edits through $name", ({ connect }) => {
  let wiki, agent;
  beforeEach(async () => {
    wiki = await createTestWiki(server, { title: "Root" }, owner);
    agent = await connect(server.url, (await wiki.createToken()).token);
  });
  const tree = async () => drawTree(await expectSoundTree(server.db, wiki.id));
  const body = async (id) => (await wiki.read(id)).body_md;
  const patch = (node_id, find, replace) =>
    agent.call("patch_node", { node_id, expected_version: 1, edits: [{ find, replace }] });

  test("a patch leaves every other byte", async () => {
    const text = "> | a  | b |\n> |:--|--:|\n> | 1 |  2|\n>\n> the old word  \n\n\n*  item\t\n";
    const id = await agent.add("A", { body_md: text });
    expect(await patch(id, "old", "new")).toBe(`A [${id} v2] patched`);
    expect(await body(id)).toBe(text.replace("old", "new"));
  });

  test("a replacement is stored literally", async () => {
    const id = await agent.add("A", { body_md: "run TODO now" });
    await patch(id, "TODO", "IFS=$'\\n'; echo $$ $&");
    expect(await body(id)).toBe("run IFS=$'\\n'; echo $$ $& now");
  });

  test("a find that matches nowhere or twice says which, and makes no version", async () => {
    const id = await agent.add("A", { body_md: "aaa b b" });
    await expect(patch(id, "c", "x")).rejects.toThrow(
      /^400 patch_not_found: edits.0.find.*\nCurrent body \(v1\):\naaa b b$/,
    );
    await expect(patch(id, "b", "x")).rejects.toThrow(/^400 patch_ambiguous/);
    await expect(patch(id, "aa", "x")).rejects.toThrow(/^400 patch_ambiguous/);
    expect((await wiki.read(id)).version).toBe(1);
  });

  test("a second node of the same title is added, and its reply names the first", async () => {
    const parent_id = await agent.add("A");
    const first = await agent.add("Standup", { parent_id });
    expect(await agent.call("add_node", { title: "Standup", parent_id })).toContain(
      `sibling [${first}]`,
    );
    expect(await agent.call("add_node", { title: "Standup" })).not.toContain("sibling");
    expect(await tree()).toEqual(["Root", "  A", "    Standup", "    Standup", "  Standup"]);
  });

  test("emptying a parent keeps its children, and says where the old text is", async () => {
    const id = await agent.add("A", { body_md: "much text" });
    await agent.add("B", { parent_id: id });
    expect(
      await agent.call("rewrite_node", { node_id: id, expected_version: 1, body_md: "" }),
    ).toContain("old text: v1");
    expect(await tree()).toEqual(["Root", "  A", "    B"]);
    expect(await agent.call("read_history", { node_id: id, version: 1 })).toMatch(
      /Body:\nmuch text$/,
    );
  });

  test("siblings keep the order that they were given", async () => {
    const a = await agent.add("A");
    const c = await agent.add("C");
    await agent.add("B", { after_id: a });
    await agent.add("First", { before_id: a });
    await agent.call("move_node", {
      node_id: c,
      expected_version: 1,
      parent_id: wiki.rootId,
      before_id: a,
    });
    expect((await agent.call("read_outline")).replace(/ \[.*/g, "")).toBe(
      "Root\n  First\n  C\n  A\n  B",
    );
    const page = await owner.client.call(endpoints.readPage, {
      wiki_id: wiki.id,
      node_id: wiki.rootId,
    });
    expect(page.sections.map(({ title, version }) => title + version)).toEqual([
      "First1",
      "C2",
      "A1",
      "B1",
    ]);
  });

  test("a batch whose last operation is stale writes nothing and names it", async () => {
    const id = await agent.add("A", { body_md: "now" });
    const operations = [
      { op: "add", title: "New" },
      { op: "rename", node_id: id, expected_version: 7, title: "B" },
    ];
    await expect(agent.call("apply_changes", { operations })).rejects.toThrow(
      /^409 version_conflict: operations.1 \(rename\).*expected_version 1\.\n.*\nnow$/,
    );
    expect(await tree()).toEqual(["Root", "  A"]);
  });

  test("a batch uses refs as ids and in links, forwards too, against the versions before it", async () => {
    const old = await agent.add("Old");
    const reply = await agent.call("apply_changes", {
      operations: [
        {
          op: "add",
          title: "Index",
          ref: "index",
          body_md: "[[node:@later|see]] `[[node:@later]]`",
        },
        { op: "add", title: "Later", ref: "later", parent_id: "@index" },
        { op: "append", node_id: "@later", text: "more" },
        { op: "move", node_id: old, expected_version: 1, parent_id: "@index", before_id: "@later" },
        { op: "rename", node_id: old, expected_version: 1, title: "Moved" },
      ],
    });
    expect(reply.replace(/\w{8} (?=v)/g, "")).toBe(
      "Index [v1] added\nLater [v2] added\nLater [v2] appended to\nOld [v3] moved\nMoved [v3] renamed",
    );
    expect(await tree()).toEqual(["Root", "  Index", "    Moved", "    Later"]);
    const [index, later] = await Promise.all(
      reply
        .match(/\w{8}(?= v)/g)
        .slice(0, 2)
        .map(wiki.read),
    );
    expect(index.body_md).toBe(`[[node:${later.id}|see]] \`[[node:@later]]\``);
  });

  test("an add that is sent again with its request_id makes one node", async () => {
    const request = { title: "Once", request_id: "req-1" };
    expect(await agent.call("add_node", request)).toBe(await agent.call("add_node", request));
    await expect(agent.call("add_node", { ...request, title: "Other" })).rejects.toThrow(
      /^409 request_id_reused/,
    );
    await (await wiki.connectAgent()).call("add_node", { ...request, title: "Another agent's" });
    expect(await tree()).toEqual(["Root", "  Once", "  Another agent's"]);
  });

  test("both of an agent's edits can be undone, the second first", async () => {
    const id = await agent.add("B", { body_md: "one" });
    await patch(id, "one", "two");
    await agent.call("append_to_node", { node_id: id, text: "three" });
    const { changes } = await owner.client.call(endpoints.listChanges, { wiki_id: wiki.id });
    for (const [index, text] of ["two", "one"].entries()) {
      await owner.client.call(endpoints.undo, {
        wiki_id: wiki.id,
        change_ids: [changes[index].id],
      });
      expect(await body(id)).toBe(text);
    }
  });

  test("undoing a run keeps what a person wrote in between", async () => {
    const b = await wiki.add("B");
    await agent.call("append_to_node", { node_id: b, text: "agent" });
    await wiki.change({ op: "append", node_id: b, text: "person" });
    await agent.call("append_to_node", { node_id: b, text: "agent again" });
    await agent.add("Extra");
    const { runs } = await owner.client.call(endpoints.listRuns, {
      wiki_id: wiki.id,
      actor_kind: "agent",
    });
    expect(
      await owner.client.call(endpoints.undo, { wiki_id: wiki.id, run_id: runs[0].id }),
    ).toMatchObject({
      undone: [
        { id: b, effect: "reverted" },
        { title: "Extra", effect: "deleted" },
      ],
      skipped: [],
    });
    expect(await body(b)).toBe("person");
  });

  test.each([
    ["B", ["Root", "  B", "    D"], ["C"]],
    ["C", ["Root", "  C"], ["B"]],
  ])(
    "after deleting C and then its parent B, restoring %s",
    async (title, expected, stillDeleted) => {
      const ids = { B: await agent.add("B") };
      ids.C = await agent.add("C", { parent_id: ids.B, body_md: "quokka" });
      await agent.add("D", { parent_id: ids.B });
      await agent.call("delete_node", { node_id: ids.C, expected_version: 1 });
      await expect(
        agent.call("delete_node", { node_id: ids.B, expected_version: 1 }),
      ).rejects.toThrow(/^400 has_children/);
      await agent.call("delete_node", { node_id: ids.B, expected_version: 1, recursive: true });
      await expect(agent.call("read_node", { node_id: ids.C })).rejects.toThrow(
        /^410 node_deleted/,
      );
      await wiki.change({ op: "restore", node_id: ids[title], expected_version: 2, version: 1 });
      expect(await tree()).toEqual(expected);
      expect((await agent.call("search", { query: "quokka" })).includes(ids.C)).toBe(title === "C");
      const { nodes } = await owner.client.call(endpoints.listDeleted, { wiki_id: wiki.id });
      expect(nodes.map((node) => node.title)).toEqual(stillDeleted);
    },
  );

  test.each([
    { title: "a\0b" },
    { title: "a\ud83d" },
    { title: "A", body_md: "\0" },
    { title: "A", body_md: "\ude00 x" },
  ])("text that can't be stored is refused: %j", async (fields) => {
    await expect(agent.call("add_node", fields)).rejects.toThrow(
      /^400 invalid_input: (title|body_md): must not contain a NUL/,
    );
  });

  test("limits are met exactly", async () => {
    const full = { title: "😀".repeat(200), body_md: "é".repeat(51_200) };
    const id = await agent.add(full.title, full);
    expect(await wiki.read(id)).toMatchObject(full);
    await expect(agent.add(`${full.title}a`)).rejects.toThrow("200 characters");
    await expect(agent.add("A", { body_md: `${full.body_md}a` })).rejects.toThrow("102400");
    await expect(agent.call("append_to_node", { node_id: id, text: "a" })).rejects.toThrow(
      /^400 limit_exceeded.*102400/,
    );
  });

  test("a document is split at its real headings, and its links go with the sections", async () => {
    const body_md =
      "Intro [site]\r\n\r\n# One\r\n\r\n```\r\n# not a heading\r\n```\r\n\r\n### Deep\r\n\r\n[a][site]\r\n\r\nTwo\r\n===\r\n\r\nEnd\r\n\r\n[site]: https://example.com\r\n";
    expect(await agent.call("add_node", { title: "Doc", body_md, split_headings: true })).toMatch(
      /added with 3 below$/,
    );
    expect(
      drawTree(
        await expectSoundTree(server.db, wiki.id),
        (node) => `${node.title}: ${node.body_md}`,
      ).slice(1),
    ).toEqual([
      "  Doc: Intro [site]\n\n[site]: https://example.com",
      "    One: ```\n# not a heading\n```",
      "      Deep: [a][site]\n\n[site]: https://example.com",
      "    Two: End",
    ]);
  });
});
