import { endpoints } from "@aiwiki/protocol/endpoints";
import { expect, test } from "vitest";
import { serverForFile } from "../../../testing/server-for-file";
import { createTestWiki, signUpPerson } from "../../../testing/test-wiki";
import { workbenchOf } from "../../../testing/workbench";
import { occurrencesIn } from "./replace/occurrences";

const server = await serverForFile();
const person = await signUpPerson(server);

async function start() {
  const wiki = await createTestWiki(server, {}, person);
  const owner = workbenchOf(server, wiki, person);
  const agent = workbenchOf(server, wiki, await wiki.createToken());
  const read = (node_id) => owner.call(endpoints.readPage, { node_id });
  return { owner, agent, read };
}

test("a split makes children of the headings, before the older ones, and their links go with them", async () => {
  const { owner, agent, read } = await start();
  const other = await owner.add("Other");
  const body_md = `Intro\n\n## One\n\nSee [[node:${other}]] and [[Other]].\n\n### Inner\n\nDeep\n\n## Two\n\n\`\`\`\n# code\n\`\`\``;
  const { id } = (await owner.change([{ op: "add", title: "Long", body_md }], { verbatim: true }))
    .nodes[0];
  await owner.add("Older", { parent_id: id });
  const { change_id, nodes } = await agent.edit("split", id);
  expect(nodes[0]).toMatchObject({
    descendants: 3,
    sections: [{ title: "One" }, { title: "Two" }],
  });
  const { node, sections } = await read(id);
  expect([node, ...sections].map((each) => [each.title, each.depth, each.body_md])).toEqual([
    ["Long", undefined, "Intro"],
    ["One", 1, `See [[node:${other}]] and [[Other]].`],
    ["Inner", 2, "Deep"],
    ["Two", 1, "```\n# code\n```"],
    ["Older", 1, ""],
  ]);
  expect((await read(other)).node.backlinks).toMatchObject([{ title: "One" }]);
  await expect(agent.edit("split", id)).rejects.toThrow("no headings");
  await owner.call(endpoints.undo, { change_ids: [change_id] });
  expect((await read(id)).node).toMatchObject({ body_md, child_count: 1 });
  await owner.call(endpoints.lockNode, { node_id: id, lock: "node" });
  await expect(agent.edit("split", id)).rejects.toMatchObject({ code: "node_locked" });
});

test("a split keeps front matter, and is undone whole or not at all", async () => {
  const { owner, agent, read } = await start();
  const front = "---\ntags: soup\n---";
  const node_id = await owner.add("Soup", { body_md: front });
  const { change_id, nodes } = await agent.change([
    { op: "append", node_id, text: "## Empty" },
    { op: "split", node_id },
  ]);
  await owner.edit("append", nodes[1].sections[0].id, { text: "Mine" });
  expect((await owner.call(endpoints.undo, { change_ids: [change_id] })).undone).toEqual([]);
  expect((await read(node_id)).node).toMatchObject({ body_md: front, child_count: 1 });
  expect((await owner.call(endpoints.listVersions, { node_id })).versions[0].part_of).toBe("split");
});

test.each([
  ['[x]( /Acme/y ) <ftp://h/Acme> <a href="/Acme"> ![[Acme.png]]\n> [r]: /Acme/z', 0],
  ["见https://example.com/a，Acme是好的 |https://x.example|Acme| Awww.Acme [[Acme]]", 4],
])("in %j, a replace finds %i matches outside link targets", (text, count) => {
  expect(occurrencesIn(text, "Acme").free).toHaveLength(count);
});

test("a replace changes titles and bodies of its subtree, as its preview said, but no link's target", async () => {
  const { owner, agent, read } = await start();
  const top = await owner.add("About acme");
  const targets =
    "(https://acme.example/a_(acme)) <https://acme.example> bob@acme.example\n\n[1]: docs/acme.md";
  const inner = await owner.add("Links", {
    parent_id: top,
    body_md: `acme [[node:${top}|acme]] [acme]${targets}`,
  });
  const outside = await owner.add("acme");
  const edit = { find: "acme", replace: "$& co", under_id: "about ACME" };
  const counts = { nodes: 2, matches: 4, in_link_targets: 5 };
  const { revision } = await owner.call(endpoints.readWiki);
  expect(await agent.call(endpoints.previewReplace, edit)).toMatchObject(counts);
  const done = await agent.change([{ op: "replace", ...edit }]);
  expect(done).toMatchObject({
    revision: revision + 1,
    nodes: [{ title: "About $& co", version: 2, replaced: counts }],
  });
  const after = `$& co [[node:${top}|$& co]] [$& co]${targets}`;
  expect((await read(inner)).node.body_md).toBe(after);
  expect((await read(outside)).node.version).toBe(1);
  for (const find of ["node", top.slice(0, 8)])
    expect((await agent.change([{ op: "replace", find, replace: "x" }])).change_id).toBeNull();

  await agent.change([
    { op: "replace", find: `[[node:${top}|$& co]]`, replace: `[[node:${outside.slice(0, 8)}]]` },
  ]);
  expect((await read(outside)).node.backlinks).toMatchObject([{ id: inner }]);
  expect((await read(top)).node.backlinks).toEqual([]);
});

test("a replace that one node can't take writes nothing, and it and its preview say which", async () => {
  const { owner, agent, read } = await start();
  const plain = await owner.add("Plain", { body_md: "term word" });
  const full = await owner.add("Full", { body_md: "term ".repeat(20_000) });
  const named = await owner.add("word");
  await owner.call(endpoints.lockNode, { node_id: named, lock: "node" });
  for (const [edit, code, node_id] of [
    [{ find: "term", replace: "terms" }, "limit_exceeded", full],
    [{ find: "term", replace: "x".repeat(100_000) }, "limit_exceeded", full],
    [{ find: "word", replace: "" }, "limit_exceeded", named],
    [{ find: "word", replace: "other" }, "node_locked", named],
  ]) {
    const refusal = { code, details: { node_id } };
    await expect(agent.change([{ op: "replace", ...edit }])).rejects.toMatchObject(refusal);
    await expect(agent.call(endpoints.previewReplace, edit)).rejects.toMatchObject(refusal);
  }
  expect((await read(plain)).node.version).toBe(1);
});

test("a replace in 2,001 nodes is undone, with each of them in the reply", async () => {
  const { owner, agent } = await start();
  await owner.add("A", { body_md: "# term\n".repeat(2001), split_headings: true });
  const { change_id } = await agent.change([{ op: "replace", find: "term", replace: "x" }]);
  const { undone, skipped } = await owner.call(endpoints.undo, { change_ids: [change_id] });
  expect([new Set(undone.map(({ id }) => id)).size, skipped]).toEqual([2001, []]);
});

test("a replace in more nodes than the limit is refused", async () => {
  const { owner, agent } = await start();
  for (const title of ["A", "B"])
    await owner.add(title, { body_md: "# term\n".repeat(2501), split_headings: true });
  await expect(agent.change([{ op: "replace", find: "term", replace: "x" }])).rejects.toThrow(
    "More than 5000 nodes",
  );
});
