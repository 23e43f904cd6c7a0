import { symlink } from "node:fs/promises";
import path from "node:path";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { exportedZip } from "@aiwiki/server/testing/exported-zip";
import { samplePhoto } from "@aiwiki/server/testing/sample-pictures";
import { serverForFile } from "@aiwiki/server/testing/server-for-file";
import { folderOf } from "@aiwiki/server/testing/temporary-folder";
import { createTestWiki, signUpPerson } from "@aiwiki/server/testing/test-wiki";
import { expect, test } from "vitest";
import { importMarkdown } from "./import-markdown";

const server = await serverForFile();
const owner = await signUpPerson(server);
const { client } = owner;
const photo = await samplePhoto("png", 20, 20);

/** A file's address shows as its name in braces. */
async function imported(source) {
  const wiki = await createTestWiki(server, {}, owner);
  const report = await importMarkdown({ client, wikiId: wiki.id, source });
  const { files } = await client.call(endpoints.listFiles, { wiki_id: wiki.id });
  const body = (await wiki.read("note")).body_md.replace(
    /attachment:(\w+)/g,
    (_, id) => `{${files.find((file) => file.id === id)?.name}}`,
  );
  return { wiki, report, body, files: files.map(({ name, size }) => [name, size]).sort() };
}

test.each([
  ["![A map](../img/my%20map.png)", "![A map]({my map.png})"],
  ['![](<../img/my map.png> "Tip")', '![](<{my map.png}> "Tip")'],
  ["![a][m]\n\n[m]: /img/MY%20MAP.PNG", "![a][m]\n\n[m]: {my map.png}"],
  ['<img alt="a" src="../img/my map.png">', '<img alt="a" src="{my map.png}">'],
  ["> ![a](\n> prices.csv)", "> ![a](\n> {prices.csv})"],
  ["# ![[my map.png]] note", "![my map.png]({my map.png})"],
  ["![[my map.png]]", "![my map.png]({my map.png})"],
  ["![[my map.png|Town|200]]", '<img src="{my map.png}" alt="Town" width="200">'],
  ["![[prices.csv]] [them](prices.csv)", "[prices.csv]({prices.csv}) [them]({prices.csv})"],
  ["`![[my map.png]]` <!-- [a](prices.csv) -->", "`![[my map.png]]` <!-- [a](prices.csv) -->"],
])("%j brings its file in, and keeps it through an export", async (written, expected) => {
  const first = await imported(
    await folderOf({ "a/note.md": written, "img/my map.png": photo, "a/prices.csv": "1,2" }),
  );
  expect(first.body).toBe(expected);
  expect(first.files).toHaveLength(expected.includes("{") ? 1 : 0);

  await first.wiki.attach('un"used?.txt', "kept");
  const zip = path.join(await folderOf({ "wiki.zip": await exportedZip(first.wiki) }), "wiki.zip");
  const second = await imported(zip);
  expect(second.report).toMatchObject({ skipped: [], warnings: [] });
  expect(second.body).toBe(expected);
  expect(second.files).toEqual([...first.files, ['un"used?.txt', 4]]);
});

test("says which files it leaves out, and takes none from outside the folder", async () => {
  const note = "![](gone.png) ![](broken.png) [a](../private.txt) [b](link.txt)";
  const folder = await folderOf({
    "private.txt": "secret",
    "notes/note.md": note,
    "notes/broken.png": photo.subarray(0, 40),
    "notes/spare.png": photo,
  });
  await symlink(path.join(folder, "private.txt"), path.join(folder, "notes/link.txt"));
  const { report, body, files } = await imported(path.join(folder, "notes"));
  expect(files).toEqual([]);
  expect(body).toBe(note);
  expect(report.skipped.map((file) => file.path).sort()).toEqual([
    "broken.png",
    "link.txt",
    "spare.png",
  ]);
  expect(report.warnings).toContainEqual({
    path: "note.md",
    reason: "gone.png is not among the imported files",
  });
});

test("a part of an export names the files that it came without", async () => {
  const note = `---\nid: ${crypto.randomUUID()}\ntitle: note\norder: 1\n---\n\n![](../files/a.png)\n`;
  const { report } = await imported(await folderOf({ "note.md": note }));
  expect(report.warnings).toEqual([
    { path: "note.md", reason: "../files/a.png is not among the imported files" },
  ]);
});
