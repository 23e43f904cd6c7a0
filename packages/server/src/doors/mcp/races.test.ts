import { beforeEach, describe, expect, test } from "vitest";
import { MCP_CLIENTS } from "../../testing/mcp-clients";
import { serverForFile } from "../../testing/server-for-file";
import { drawTree, expectSoundTree } from "../../testing/stored-tree";
import { createTestWiki, signUpPerson } from "../../testing/test-wiki";

// Each server queues its own writes, so several on one database make the races reach Postgres.
const server = await serverForFile();
const servers = [server];
while (servers.length < 4) servers.push(await serverForFile({ databaseUrl: server.databaseUrl }));
const owner = await signUpPerson(server);

describe.each(MCP_CLIENTS)("races through $name", ({ connect }) => {
  let wiki, agents;
  beforeEach(async () => {
    wiki = await createTestWiki(server, { title: "Root" }, owner);
    const { token } = await wiki.createToken();
    agents = await Promise.all(
      Array.from({ length: 20 }, (_, index) => connect(servers[index % 4].url, token)),
    );
  });
  const race = (calls) =>
    Promise.all(calls.map(([tool, input], index) => agents[index].attempt(tool, input)));
  const twenty = (call) => race(agents.map((_, index) => call(index)));
  const failures = (replies) =>
    replies.filter(({ isError }) => isError).map(({ text }) => text.split(":")[0]);

  test("of 20 rewrites from one version, one wins and 19 conflict", async () => {
    const node_id = await wiki.add("B");
    for (const text of ["a", "b", "c"]) await wiki.change({ op: "append", node_id, text });
    const replies = await twenty((index) => [
      "rewrite_node",
      { node_id, expected_version: 4, body_md: `writer ${index}` },
    ]);
    expect(failures(replies)).toEqual(Array(19).fill("409 version_conflict"));
    expect(await wiki.read(node_id)).toMatchObject({
      version: 5,
      body_md: `writer ${replies.findIndex(({ isError }) => !isError)}`,
    });
  });

  test("20 appends all stay", async () => {
    const node_id = await wiki.add("B");
    expect(
      failures(await twenty((index) => ["append_to_node", { node_id, text: `- ${index}` }])),
    ).toEqual([]);
    const { body_md, version } = await wiki.read(node_id);
    expect(body_md.split("\n").sort()).toEqual(agents.map((_, index) => `- ${index}`).sort());
    expect(version).toBe(21);
  });

  test("20 adds all stay, in an order that holds", async () => {
    const parent_id = await wiki.add("A");
    expect(
      failures(await twenty((index) => ["add_node", { parent_id, title: `N${index}` }])),
    ).toEqual([]);
    const stored = drawTree(await expectSoundTree(server.db, wiki.id));
    expect(new Set(stored).size).toBe(22);
    for (const agent of agents.slice(0, 4))
      expect((await agent.call("read_outline")).replace(/ \[.*/g, "").split("\n")).toEqual(stored);
  });

  test("20 copies of one request make one node", async () => {
    const replies = await twenty(() => ["add_node", { title: "Once", request_id: "r" }]);
    expect(new Set(replies.map(({ text }) => text)).size).toBe(1);
    expect(drawTree(await expectSoundTree(server.db, wiki.id))).toEqual(["Root", "  Once"]);
  });

  test("of two moves into each other, exactly one succeeds", async () => {
    for (let round = 0; round < 10; round += 1) {
      const [a, b] = [await wiki.add("A"), await wiki.add("B")];
      const replies = await race([
        ["move_node", { node_id: a, expected_version: 1, parent_id: b }],
        ["move_node", { node_id: b, expected_version: 1, parent_id: a }],
      ]);
      expect(failures(replies)).toEqual(["400 illegal_move"]);
    }
    await expectSoundTree(server.db, wiki.id);
  });

  test("adds under a node that is being deleted leave no live orphan", async () => {
    const node_id = await wiki.add("A");
    const replies = await twenty((index) =>
      index === 9
        ? ["delete_node", { node_id, expected_version: 1, recursive: true }]
        : ["add_node", { parent_id: node_id, title: "Late" }],
    );
    expect(failures(replies).filter((failure) => failure !== "410 node_deleted")).toEqual([]);
    expect(drawTree(await expectSoundTree(server.db, wiki.id))).toEqual(["Root"]);
  });

  test("adding a child does not conflict with editing its parent", async () => {
    const node_id = await wiki.add("B");
    const replies = await race([
      ["add_node", { parent_id: node_id, title: "Child" }],
      ["rewrite_node", { node_id, expected_version: 1, body_md: "edited" }],
    ]);
    expect(failures(replies)).toEqual([]);
    expect(await wiki.read(node_id)).toMatchObject({
      body_md: "edited",
      child_count: 1,
      version: 2,
    });
  });
});
