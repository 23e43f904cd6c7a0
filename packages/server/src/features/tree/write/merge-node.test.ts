import { endpoints } from "@aiwiki/protocol/endpoints";
import { expect, test } from "vitest";
import { serverForFile } from "../../../testing/server-for-file";
import { createTestWiki, signUpPerson } from "../../../testing/test-wiki";
import { workbenchOf } from "../../../testing/workbench";

const server = await serverForFile();
const person = await signUpPerson(server);

async function withDuplicates() {
  const wiki = await createTestWiki(server, { visibility: "public" }, person);
  const owner = workbenchOf(server, wiki, person);
  const agent = workbenchOf(server, wiki, await wiki.createToken());
  const kept = await owner.add("Ada Lovelace", { body_md: "Born 1815." });
  const twin = await owner.add("Lovelace", { body_md: "Wrote the notes." });
  await owner.add("Family", { parent_id: kept });
  await owner.add("Note A", { parent_id: twin });
  const child = await owner.add("Note G", { parent_id: twin });
  const linker = await owner.add("Engine", { body_md: `By [[node:${twin}]].` });
  const read = (node_id) => owner.call(endpoints.readPage, { node_id });
  const undo = ({ change_id }) => owner.call(endpoints.undo, { change_ids: [change_id] });
  return { wiki, owner, agent, kept, twin, child, linker, read, undo };
}

const titles = (nodes) => nodes.map(({ title }) => title);

test("after merges in a chain, reads, links, backlinks, public pages and the export lead to the survivor", async () => {
  const { wiki, owner, agent, kept, twin, linker, read } = await withDuplicates();
  const last = await owner.add("Countess", { body_md: "Died 1852." });
  await agent.edit("merge", twin, { into_id: kept });
  const { nodes } = await agent.edit("merge", kept, { into_id: last });
  expect(nodes).toMatchObject([{ id: last, version: 2, descendants: 3 }]);

  const { node, sections } = await read(twin);
  expect(node).toMatchObject({ id: last, body_md: "Died 1852.\n\nBorn 1815.\n\nWrote the notes." });
  expect(titles(sections)).toEqual(["Family", "Note A", "Note G"]);
  expect(titles(node.backlinks)).toEqual(["Engine"]);
  expect(await read(linker)).toMatchObject({
    node: { version: 1 },
    link_titles: { [twin]: "Countess" },
  });
  const page = await fetch(`${server.url}/w/${wiki.wiki.slug}/${twin}-lovelace`);
  expect([page.status, page.url]).toEqual([
    200,
    `${server.url}/w/${wiki.wiki.slug}/${last}-countess`,
  ]);
  const { files } = await owner.call(endpoints.exportWiki);
  expect(files.find(({ path }) => path.endsWith("Engine.md")).content).toContain(
    "By [Countess](Countess.md).",
  );
  expect(files.filter(({ path }) => path.endsWith("Countess.md"))).toHaveLength(1);

  const linked = await agent.change([{ op: "add", title: "New", body_md: `[[node:${twin}]]` }]);
  expect(linked.nodes[0].missing_links).toBeUndefined();
  expect(JSON.stringify(await owner.call(endpoints.checkWiki))).not.toContain(twin);
  const gone = {
    status: 410,
    details: { merged_into: last },
    message: expect.stringContaining('into "Countess"'),
  };
  await expect(agent.edit("append", twin, { text: "x" })).rejects.toMatchObject(gone);
  await expect(
    owner.call(endpoints.lockNode, { node_id: twin, lock: "node" }),
  ).rejects.toMatchObject(gone);

  const deleted = await agent.edit("delete", last, { recursive: true });
  expect(deleted.nodes[0].broken_links).toBe(2);
  await expect(read(twin)).rejects.toMatchObject({ status: 410 });
  expect((await read(linker)).link_titles).toEqual({});
});

test("an undo ends a merge, undoing that undo makes it again, and a restore ends it too", async () => {
  const { owner, agent, kept, twin, read, undo } = await withDuplicates();
  const undone = await undo(await agent.edit("merge", twin, { into_id: kept }));
  expect((await read(kept)).node).toMatchObject({ body_md: "Born 1815.", backlinks: [] });
  expect(titles((await read(twin)).sections)).toEqual(["Note A", "Note G"]);
  await undo(undone);
  expect((await read(twin)).node.id).toBe(kept);
  const [entry] = (await owner.call(endpoints.listDeleted)).nodes;
  expect(entry.merged_into).toEqual({ id: kept, title: "Ada Lovelace" });
  await owner.edit("restore", twin, { version: entry.version - 1 });
  expect(titles((await read(twin)).node.backlinks)).toEqual(["Engine"]);
  await owner.edit("delete", twin);
  await expect(read(twin)).rejects.toMatchObject({ status: 410 });
});

test("Review shows a merge as one, with no broken link", async () => {
  const { owner, agent, kept, twin } = await withDuplicates();
  await agent.edit("merge", twin, { into_id: kept });
  const { pages } = await owner.call(endpoints.readReview);
  expect(pages[0]).toMatchObject({ id: twin, broken_links: 0, merged_into: { id: kept } });
  expect(pages.at(-1)).toMatchObject({ id: kept, kind: "extended", hunks: [{ part_of: "merge" }] });
});

test("a merge that would lose or alter something is refused, and writes nothing", async () => {
  const { wiki, owner, agent, kept, twin, child, read } = await withDuplicates();
  const refusal = (from, into_id, more) =>
    agent.edit("merge", from, { into_id, ...more }).catch(({ code }) => code);
  expect(await refusal(twin, child)).toBe("illegal_move");
  expect(await refusal(twin, twin)).toBe("illegal_move");
  expect(await refusal(wiki.rootId, kept)).toBe("root_node");
  const full = await owner.add("Full", { body_md: "x".repeat(102_395) });
  expect(await refusal(twin, full)).toBe("limit_exceeded");
  for (const bodies of [
    ["[a][1]\n\n[1]: https://one.example", "[b][1]\n\n[1]: https://two.example"],
    ["[^1]: One note", "[^1]: Another note"],
    ["Visible <!-- aside -->", "<!-- open"],
  ]) {
    const [one, two] = await Promise.all(bodies.map((body_md) => owner.add("Clash", { body_md })));
    expect(await refusal(one, two)).toBe("invalid_input");
  }
  for (const node_id of [kept, twin, child]) {
    await owner.call(endpoints.lockNode, { node_id, lock: "node" });
    expect(await refusal(twin, kept, { drop_body: true })).toBe("node_locked");
    await owner.call(endpoints.lockNode, { node_id, lock: "none" });
  }
  expect((await read(twin)).node).toMatchObject({ id: twin, version: 1, child_count: 2 });
});
