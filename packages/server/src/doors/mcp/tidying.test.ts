import { shortId } from "@aiwiki/protocol/addresses";
import { beforeEach, expect, test } from "vitest";
import { MCP_CLIENTS } from "../../testing/mcp-clients";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki, signUpPerson } from "../../testing/test-wiki";

const server = await serverForFile();
const owner = await signUpPerson(server);
let wiki, agent;
beforeEach(async () => {
  wiki = await createTestWiki(server, { title: "Root" }, owner);
  agent = await MCP_CLIENTS[0].connect(server.url, (await wiki.createToken()).token);
});
const add = async (title, body_md) => shortId(await wiki.add(title, { body_md }));

test("each tidying tool says what it did, with the ids and versions to go on with", async () => {
  const [kept, twin] = [await add("Herons", "Tall birds"), await add("Heron", "# Food\n\nFish")];
  expect(
    await agent.call("add_node", { title: "Lake", body_md: "[[Heron]] [[Swan]] birds" }),
  ).toMatch(
    / added\. Saved as node links: \[\[Heron]]\. Left as text, naming no node: \[\[Swan]]$/,
  );
  expect(
    await agent.call("merge_node", { node_id: twin, expected_version: 1, into_id: kept }),
  ).toBe(`Herons [${kept} v2] took it in, links and all`);
  expect(await agent.call("read_node", { node_id: twin, depth: 1 })).toContain(
    `Herons [${kept} v2]\n[${twin}] was merged into this node.`,
  );
  expect(await agent.call("split_node", { node_id: kept, expected_version: 2 })).toMatch(
    / v3] split with 1 below\. New children: Food \[\w{8}]$/,
  );

  const edit = { find: "Tall", replace: "Wading" };
  expect(await agent.call("replace_text", { ...edit, dry_run: true })).toBe(
    `Would replace 1 match in 1 node\nHerons [${kept}]: Wading birds`,
  );
  expect(await agent.call("replace_text", { find: "birds", replace: "fowl" })).toBe(
    "Replaced 2 matches in 2 nodes",
  );
  expect(
    await agent.call("delete_node", { node_id: kept, expected_version: 4, recursive: true }),
  ).toMatch(/Links broken: 1.* merge_node/);
  expect(await agent.call("read_node", { node_id: "Lake" })).toContain(
    `\nMissing link targets: ${twin}`,
  );
});

test("several nodes are read at once, each whole or with the reason why not", async () => {
  const ids = [await add("A", "a".repeat(15_000)), await add("B", "b".repeat(15_000)), "01234567"];
  await add("C", "short");
  const reply = await agent.call("read_node", { node_id: "", node_ids: [...ids, "C"] });
  expect(reply.split("\n\n=== ")).toEqual([
    expect.stringMatching(/^=== A \[.*\nChanged \d{4}-.* by .*\nBody:\na{15000}$/),
    `B [${ids[1]} v1] doesn't fit: read it in another call.`,
    expect.stringMatching(/^404 not_found/),
    expect.stringMatching(/^C \[[^]*\nshort$/),
  ]);
  await expect(agent.call("read_node", {})).rejects.toThrow("Give node_id");
});
