import { gzipSync } from "node:zlib";
import { publicPagePath } from "@aiwiki/protocol/addresses";
import sharp from "sharp";
import { expect, test } from "vitest";
import { visit } from "../../testing/public-site";
import { samplePhoto } from "../../testing/sample-pictures";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki } from "../../testing/test-wiki";

const server = await serverForFile();
const publicWiki = () => createTestWiki(server, { visibility: "public" });
const pathOf = async (wiki, id) => publicPagePath(wiki.wiki.slug, await wiki.read(id));
const open = async (wiki, id) => (await visit(server, await pathOf(wiki, id))).text;
const treeOf = (html) =>
  Array.from(
    /<nav id="Pages".*?<\/nav>/s.exec(html)[0].matchAll(/<a [^>]*>(.*?)<\/a>/g),
    ([, label]) => label.replace(/<[^>]*>/g, ""),
  );

async function addMany(wiki, parent_id, name, count) {
  const { nodes } = await wiki.change(
    ...Array.from({ length: count }, (_, n) => ({
      op: "add",
      parent_id,
      title: `${name} ${n}`,
      body_md: `\`${name}-${n}\``,
    })),
  );
  return nodes.map(({ id }) => id);
}

test("Next alone shows every body once, in order, and Previous leads back to the start", async () => {
  const wiki = await publicWiki();
  const parts = await addMany(wiki, wiki.rootId, "part", 3);
  await addMany(wiki, parts[0], "short", 3);
  const long = await addMany(wiki, parts[1], "long", 105);
  await addMany(wiki, long[104], "last", 2);
  const names = (name, count) => Array.from({ length: count }, (_, n) => `${name}-${n}`);

  async function follow(relation, start) {
    const pages = [];
    for (let path = start; path;) {
      const { text } = await visit(server, path);
      pages.push({ path, shown: Array.from(text.matchAll(/<code>(.*?)</g), ([, name]) => name) });
      path = new RegExp(`<a [^>]*rel="${relation}"[^>]*>`).exec(text)?.[0].match(/href="(.*?)"/)[1];
    }
    return pages;
  }
  const onward = await follow("next", await pathOf(wiki, wiki.rootId));
  expect(onward.flatMap(({ shown }) => shown)).toEqual(
    ["part-0", names("short", 3), "part-1", names("long", 105), names("last", 2), "part-2"].flat(),
  );
  expect(await follow("prev", onward.at(-1).path)).toEqual(onward.toReversed());
});

test("the tree opens the path among its siblings, and stays small under a parent of thousands", async () => {
  const wiki = await publicWiki();
  const [crowded, other] = await addMany(wiki, wiki.rootId, "Top", 2);
  await addMany(wiki, other, "Folded", 1);
  await addMany(wiki, crowded, "Early", 500);
  const middle = (await addMany(wiki, crowded, "Middle", 500))[250];
  await addMany(wiki, crowded, "Late", 500);

  const html = await open(wiki, middle);
  const rows = treeOf(html);
  expect(rows.join("|")).toMatch(
    /Top 0\|Earlier pages….*Middle 249\|Middle 250\|Middle 251.*More pages…\|Top 1$/,
  );
  expect(rows.length).toBeLessThan(60);
  expect(html).toMatch(/aria-current="page"[^>]*>(?:<[^>]*>)*Middle 250/);
  const { text: styles } = await visit(server, /rel="stylesheet" href="(.*?)"/.exec(html)[1]);
  expect(gzipSync(html).length + gzipSync(styles).length).toBeLessThan(20_000);
});

test("a home page opens on its own text and its contents, not on every page's text", async () => {
  const wiki = await publicWiki();
  await wiki.change({ op: "append", node_id: wiki.rootId, text: "Welcome." });
  await addMany(wiki, wiki.rootId, "Chapter", 12);
  const [article] = /<article.*<\/article>/s.exec(await open(wiki, wiki.rootId));
  expect(article).toMatch(/Welcome\..*Chapter 0<\/a>.*Chapter 11<\/a>/s);
  expect(article).not.toContain("<code>");
});

test("each entry of the contents, and each heading's own link, leads to an id of the page", async () => {
  const wiki = await publicWiki();
  const id = await wiki.add("Guide", { body_md: "## Set up\n\n## Set up\n\n## Text" });
  await wiki.add("¿Qué más?", { parent_id: id });
  const html = await open(wiki, id);
  const ids = Array.from(html.matchAll(/ id="(.*?)"/g), ([, name]) => name);
  const linked = Array.from(html.matchAll(/href="#(.*?)"/g), ([, name]) =>
    decodeURIComponent(name),
  );
  expect(linked).toEqual(expect.arrayContaining(["Text", "set-up", "set-up-1", "text", "qué-más"]));
  expect(ids).toEqual(expect.arrayContaining(linked));
  expect(new Set(ids).size).toBe(ids.length);
});

test("deleting a section changes its page's date", async () => {
  const wiki = await publicWiki();
  const node_id = await wiki.add("Section");
  const changedAt = async () =>
    Date.parse(/dateTime="(.*?)"/.exec(await open(wiki, wiki.rootId))[1]);
  const before = await changedAt();
  await wiki.change({ op: "delete", node_id, expected_version: 1 });
  expect(await changedAt()).toBeGreaterThan(before);
});

test("a dead address offers search and the nearest pages", async () => {
  const wiki = await publicWiki();
  const [, gone] = await addMany(wiki, await wiki.add("Policies"), "Rule", 3);
  await wiki.add("Retention", { parent_id: await wiki.add("Data") });
  const path = await pathOf(wiki, gone);
  await wiki.change({ op: "delete", node_id: gone, expected_version: 1 });
  expect(await visit(server, path)).toMatchObject({
    status: 410,
    text: expect.stringMatching(/<main.*<form(?=.*Rule 0)(?=.*Rule 2).*Policies/s),
  });
  expect(await visit(server, `/w/${wiki.wiki.slug}/retention.html`)).toMatchObject({
    status: 404,
    text: expect.stringMatching(/<main.*<form.*>Retention</s),
  });
});

test("a page is shared with its path and its first picture, or else a card", async () => {
  const wiki = await publicWiki();
  const photo = await wiki.attach("a.jpg", await samplePhoto("jpeg"));
  const plain = await wiki.add("<Plain> & simple");
  const pictured = await wiki.add("Pictured", { parent_id: plain, body_md: photo.markdown });
  for (const [id, width] of [
    [await wiki.add('<b> & "c"'), 1200],
    [pictured, 400],
  ]) {
    const [, address] = /og:image" content="(.*?)"/.exec(await open(wiki, id));
    const { bytes } = await visit(server, address.slice(server.url.length));
    expect((await sharp(bytes).metadata()).autoOrient.width).toBe(width);
  }
  const [, path] = (await open(wiki, pictured)).matchAll(/ld\+json">(.*?)<\/script>/g);
  expect(JSON.parse(path[1]).itemListElement.map(({ name }) => name)).toEqual([
    "Field Notes",
    "<Plain> & simple",
    "Pictured",
  ]);
});
