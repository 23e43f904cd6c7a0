import { endpoints } from "@aiwiki/protocol/endpoints";
import { expect, test } from "vitest";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki, signUpPerson } from "../../testing/test-wiki";
import { workbenchOf } from "../../testing/workbench";

const server = await serverForFile();
const person = await signUpPerson(server);

async function start() {
  const wiki = await createTestWiki(server, { visibility: "public" }, person);
  const owner = workbenchOf(server, wiki, person);
  const read = (node_id) => owner.call(endpoints.readNode, { node_id });
  const cafe = await owner.add("Café");
  await owner.add("Notes");
  await owner.add("Notes", { parent_id: cafe });
  return { wiki, owner, read, cafe };
}

test("reads, parents and appends take a title that one live node has, and an id wins over it", async () => {
  const { wiki, owner, read, cafe } = await start();
  expect((await read(" CAFE\u0301 ")).id).toBe(cafe);
  await expect(read("notes")).rejects.toMatchObject({
    code: "ambiguous_title",
    message: expect.stringContaining('under "Café"'),
  });
  await expect(read("Tea")).rejects.toThrow('no node titled "Tea"');
  expect((await read(wiki.wiki.title)).id).toBe(wiki.rootId);
  const day = await owner.add("20270106");
  await owner.add(cafe.slice(0, 8));
  expect([(await read("20270106")).id, (await read(cafe.slice(0, 8))).id]).toEqual([day, cafe]);

  await wiki.change(
    { op: "add", title: "Menu", parent_id: "Café" },
    { op: "append", node_id: "Menu", text: "Tea" },
    { op: "rename", node_id: cafe, expected_version: 1, title: "Bar" },
    { op: "move", node_id: day, expected_version: 1, parent_id: "Bar" },
  );
  const { nodes } = await owner.call(endpoints.readNodes, { node_ids: ["Menu", day] });
  expect(nodes).toMatchObject([{ body_md: "Tea", parent_id: cafe }, { parent_id: cafe }]);
  await expect(
    wiki.change({ op: "delete", node_id: "Menu", expected_version: 2 }),
  ).rejects.toMatchObject({ code: "invalid_input" });
});

test("a link by title or bare id is saved as a node link where it names one node", async () => {
  const { wiki, read, cafe } = await start();
  const id = cafe.slice(0, 8);
  const staying =
    "[[Notes]] [[Tea]] `[[Café]]` $[[Café]]$ <!-- [[Café]] --> \\[[Café]] ![[Café]] [[Café]](https://a.example) [see [[Café]] here](https://a.example)\n\n    [[Café]]\n\n$$\n[[Café]]\n$$";
  const { nodes } = await wiki.change(
    {
      op: "add",
      title: "A",
      body_md: `\`$A\` $5 [[café]] $6 \`$B\` [[Café|there]] [[${id}]] [here](${id}) [[Later]] ${staying}`,
    },
    { op: "add", title: "Later" },
  );
  const link = `[[node:${cafe}`;
  expect((await read("A")).body_md).toBe(
    `\`$A\` $5 ${link}]] $6 \`$B\` ${link}|there]] ${link}]] ${link}|here]] [[node:${nodes[1].id}]] ${staying}`,
  );
  expect(nodes[0].named_links.filter(({ matches }) => matches !== "one")).toEqual([
    { name: "Notes", matches: "several" },
    { name: "Tea", matches: "none" },
  ]);
  expect((await read(cafe)).backlinks).toMatchObject([{ title: "A" }]);
});

test("only what a write adds is linked, and nothing that a restore or an undo brings back", async () => {
  const { owner, read, cafe } = await start();
  const old = "Old [[Café]] here\n\nAnd [[Café]]";
  const { id } = (await owner.change([{ op: "add", title: "A", body_md: old }], { verbatim: true }))
    .nodes[0];
  await owner.edit("patch", id, { edits: [{ find: "here", replace: "there" }] });
  await owner.change([0, 1].map(() => ({ op: "append", node_id: id, text: "- [[Café]]" })));
  expect((await read(id)).body_md).toBe(
    `${old.replace("here", "there")}\n\n- [[node:${cafe}]]\n- [[node:${cafe}]]`,
  );
  await owner.edit("restore", id, { version: 1 });
  const { change_id } = await owner.edit("rewrite", id, { body_md: "" });
  await owner.call(endpoints.undo, { change_ids: [change_id] });
  expect((await read(id)).body_md).toBe(old);
});

test("a link to a node's address gives a backlink, and works on public pages and in an export", async () => {
  const { wiki, owner, read, cafe } = await start();
  const foreign = `${server.url}/n/${(await start()).cafe}`;
  const address = `${server.url}/n/${cafe}`;
  const body_md = `[**T**](${address}), ${address}. <${address}#menu> \`${address}\` [F](${foreign})`;
  const { nodes } = await wiki.change({ op: "add", title: "A", body_md });
  expect(nodes[0].missing_links).toBeUndefined();
  await owner.add("In code", { body_md: `\`${address}\`` });
  expect((await read(cafe)).backlinks).toMatchObject([{ title: "A" }]);
  const html = await (await fetch(`${server.url}/w/${wiki.wiki.slug}/${nodes[0].id}`)).text();
  expect(html).toContain(`<a href="/w/${wiki.wiki.slug}/${cafe}-caf%C3%A9"><strong>T</strong></a>`);
  const { files } = await owner.call(endpoints.exportWiki);
  expect(files.find(({ path }) => path.endsWith("/A.md")).content).toContain(
    `[**T**](Café.md), [Café](Café.md). [Café](Café.md#menu) \`${address}\` [F](${foreign})`,
  );
  expect((await owner.edit("delete", cafe, { recursive: true })).nodes[0].broken_links).toBe(1);
});
