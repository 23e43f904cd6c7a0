import { endpoints } from "@aiwiki/protocol/endpoints";
import { expect, test } from "vitest";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki, signUpPerson } from "../../testing/test-wiki";

const server = await serverForFile();
const owner = await signUpPerson(server);
const since = "2021-01-01T00:00:00Z";

/** A wiki whose pages were all written before `since`. */
async function oldWiki(pages) {
  const wiki = await createTestWiki(server, {}, owner);
  const ids = {};
  for (const [title, body_md] of Object.entries(pages))
    ids[title] = await wiki.add(title, { body_md });
  for (const table of ["changes", "node_versions"])
    await server.db
      .updateTable(table)
      .set({ created_at: "2020-01-01" })
      .where("wiki_id", "=", wiki.id)
      .execute();
  const agent = await wiki.connectAgent();
  const history = async (input) =>
    (await agent.call("read_history", input))
      .replace(/\[\w{8} /g, "[")
      .replace(/\d{4}-\d\d-\S+/g, "DATE");
  const rewrite = (title, expected_version, body_md, note) =>
    agent.call("rewrite_node", { node_id: ids[title], expected_version, body_md, note });
  return { wiki, ids, agent, history, rewrite };
}

async function follow(history, input, between = () => {}) {
  const replies = [await history(input)];
  for (const reply of replies) {
    const cursor = /cursor "(.*)"/.exec(reply)?.[1];
    await between();
    if (cursor) replies.push(await history({ ...input, cursor }));
  }
  return replies;
}

test("entries count their lines, and diff gives the lines", async () => {
  const { ids, history, rewrite } = await oldWiki({ Budget: "Plan\n40k" });
  await rewrite("Budget", 1, "Plan\n50k\nAgreed");
  const node_id = ids.Budget;
  const lines = "@@ line 2\n-40k\n+50k\n+Agreed";
  expect(await history({})).toContain("rewrite Budget [v2] +2 -1\nDATE");
  expect(await history({ diff: true })).toContain(`rewrite Budget [v2] +2 -1\n${lines}\n`);
  expect(await history({ node_id, diff: true })).toContain(
    `v1 to v2 rewrite +2 -1, DATE Claude (agent)\n${lines}\nv0 to v1 create +2 -0`,
  );
  expect(await history({ node_id, version: 2, diff: true })).toBe(
    `Budget [v2] against v1\n${lines}`,
  );
  await expect(history({ node_id, version: 3, diff: true })).rejects.toThrow(/^404/);
});

test("since gives one net diff for each node", async () => {
  const { wiki, ids, agent, history, rewrite } = await oldWiki({
    Budget: "40k",
    Back: "same",
    Old: "text",
    Name: "",
    Quiet: "",
  });
  expect(await history({ since, diff: true })).toBe("No changes in that time.");
  await rewrite("Budget", 1, "50k", "raise");
  await rewrite("Budget", 2, "60k", "raise");
  await rewrite("Back", 1, "other");
  await rewrite("Back", 2, "same");
  await agent.call("delete_node", { node_id: ids.Old, expected_version: 1 });
  await agent.call("delete_node", { node_id: await agent.add("Fleeting"), expected_version: 1 });
  await agent.call("rename_node", { node_id: ids.Name, expected_version: 1, title: "Renamed" });
  await agent.call("move_node", { node_id: ids.Name, expected_version: 2, parent_id: ids.Quiet });
  await agent.add("New", { body_md: "Hello" });
  expect((await history({ since, diff: true })).split("\n")).toEqual([
    expect.stringMatching(/^Nodes changed: 5,/),
    "Renamed [v3] in Quiet: changed, moved, DATE Claude (agent)",
    "Was titled: Name",
    "Old [v2] in Field Notes: deleted, DATE Claude (agent)",
    "Back [v3] in Field Notes: same text, DATE Claude (agent)",
    "Budget [v3] in Field Notes: changed +1 -1, DATE Claude (agent): raise",
    "-40k",
    "+60k",
    "New [v1] in Field Notes: added +1 -0, DATE Claude (agent)",
    "+Hello",
  ]);
  expect(
    await owner.client.call(endpoints.readNetDiff, {
      wiki_id: wiki.id,
      since,
      node_id: ids.Budget,
    }),
  ).toMatchObject({
    total: 1,
    nodes: [
      { from_version: 1, version: 3, hunks: [{ line: 1, removed: ["40k"], added: ["60k"] }] },
    ],
  });
});

test("a merged node is told apart from a deleted one", async () => {
  const { ids, agent, history } = await oldWiki({ Draft: "", Plan: "" });
  await agent.call("merge_node", { node_id: ids.Draft, expected_version: 1, into_id: ids.Plan });
  expect(await history({ since, diff: true })).toContain(
    "Draft [v2] in Field Notes: merged into Plan [",
  );
});

test("an edit deep in a long paragraph is shown with the words around it", async () => {
  const paragraph = (word) => `${"before ".repeat(5000)}${word}${" after".repeat(5000)}`;
  const { history, rewrite } = await oldWiki({ Essay: paragraph("Monday") });
  await rewrite("Essay", 1, paragraph("Friday"));
  expect(await history({ since, diff: true })).toMatch(
    /\n-…(before ){12}Monday( after){12}…\n\+…(before ){12}Friday( after){12}…$/,
  );
});

test("a long diff is cut to leave room for the others, and node_id gives all of it", async () => {
  const { ids, history, rewrite } = await oldWiki({ Short: "a", Log: "" });
  const lines = Array.from({ length: 4000 }, (_, at) => `Entry ${at}`);
  await rewrite("Short", 1, "b");
  await rewrite("Log", 1, lines.join("\n"));
  expect(await history({ since, diff: true })).toMatch(/… lines cut: \d+\nShort .*\n-a\n\+b$/);
  const whole = { since, diff: true, node_id: ids.Log };
  expect((await follow(history, whole)).join("\n").match(/Entry \d+/g)).toEqual(lines);
  await expect(follow(history, whole, () => rewrite("Log", 2, lines.join("\n\n")))).rejects.toThrow(
    /invalid_cursor/,
  );
});

test("the cursor reaches each node once while edits go on", async () => {
  const { wiki, history } = await oldWiki({});
  const titles = Array.from({ length: 250 }, (_, at) => `Note ${at}`);
  const { nodes } = await wiki.change(...titles.map((title) => ({ op: "add", title })));
  const deleteLast = () =>
    wiki.change({ op: "delete", node_id: nodes.pop().id, expected_version: 1 });
  const replies = await follow(history, { since, diff: true }, deleteLast);
  expect(replies.join("\n").match(/^Note \d+/gm)).toEqual(titles);
});
