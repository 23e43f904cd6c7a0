import { LIMITS } from "@aiwiki/protocol/limits";
import { expect, test } from "vitest";
import { searchIn, titlesFound } from "../../testing/search-in";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki, signUpPerson } from "../../testing/test-wiki";
import { wikiKey } from "./lexemes";
import { searchWiki } from "./search";
import { indexNodes } from "./search-index";

const server = await serverForFile();
const { db } = server;
const owner = await signUpPerson(server);
const NOTHING = {
  results: [],
  corrections: [],
  total: 0,
  total_is_estimate: false,
  next_cursor: null,
};

test("each write is findable as soon as it is acknowledged", async () => {
  const wiki = await createTestWiki(server, {}, owner);
  const node_id = await wiki.add("Birds", { body_md: "heron" });
  expect(await titlesFound(wiki, "heron")).toEqual(["Birds"]);

  await wiki.change({ op: "rewrite", node_id, expected_version: 1, body_md: "stork" });
  expect(await titlesFound(wiki, "heron")).toEqual([]);
  await wiki.change({ op: "rename", node_id, expected_version: 2, title: "Waders" });
  expect(await titlesFound(wiki, "birds")).toEqual([]);
  await wiki.change({ op: "append", node_id, text: "egret" });
  expect((await searchIn(wiki, "waders stork egret")).results).toMatchObject([
    { id: node_id, version: 4, partial: false, path: [{ id: wiki.rootId }] },
  ]);

  await wiki.change({ op: "delete", node_id, expected_version: 4 });
  expect(await titlesFound(wiki, "stork")).toEqual([]);
  await wiki.change({ op: "restore", node_id, expected_version: 5, version: 4 });
  expect(await titlesFound(wiki, "stork")).toEqual(["Waders"]);
});

test("a deleted word is never suggested, though its relatives live", async () => {
  const wiki = await createTestWiki(server, {}, owner);
  const node_id = await wiki.add("Plans", { body_md: "Acquisition of Zanzibar" });
  await wiki.add("Words", { body_md: "acquisitions" });
  expect((await searchIn(wiki, "zanzibor")).corrections).toHaveLength(1);

  await wiki.change({ op: "delete", node_id, expected_version: 1 });
  for (const query of ["zanzibar", "zanzibor", "zanz", '"of zanzibar"']) {
    expect(await searchIn(wiki, query)).toEqual(NOTHING);
  }
  expect((await searchIn(wiki, "acquisiton zanzibor")).corrections).toEqual([
    { from: "acquisiton", to: "acquisitions" },
  ]);
});

test("nothing crosses between wikis, even those that share a key", async () => {
  const wiki = await createTestWiki(server, {}, owner);
  const other = await createTestWiki(server, {}, owner);
  await wiki.add("Words", { body_md: "acquisitions" });
  const node = { title: "Zanzibar", body_md: "acquisition" };
  const id = await other.add(node.title, node);
  const twinId = wikiKey(wiki.id) + other.id.slice(4);
  await indexNodes(db, twinId, [{ id, ...node }]);

  for (const query of ["zanzibar", "zanzibor", "zanz"]) {
    expect(await searchIn(wiki, query)).toEqual(NOTHING);
  }
  expect(await titlesFound(wiki, "acquisition", { limit: 1 })).toEqual(["Words"]);
  expect((await searchIn(wiki, "acquisiton zanzibor")).corrections).toEqual([
    { from: "acquisiton", to: "acquisitions" },
  ]);
  expect(
    await searchWiki(db, { role: "owner", wiki }, { query: "words", underId: id, limit: 5 }),
  ).toMatchObject(NOTHING);
});

function letters(number: number, length: number): string {
  return Array.from({ length }, (_, at) =>
    String.fromCharCode(97 + (Math.floor(number / 26 ** (at % 4)) % 26)),
  ).join("");
}

test.each<[string, (at: number) => string]>([
  ["one letter", () => "a "],
  ["one word", () => "x"],
  ["different words", (at) => `${letters(at, 4)} `],
  [
    "identifiers",
    (at) => `aBcD${letters(at, 4).replace(/(.)(.)/g, (_, a, b) => a + b.toUpperCase())}${at} `,
  ],
  ["letters that expand", (at) => `ﷺAﷺBﷺC${letters(at, 3)} `],
  ["Thai", (at) => String.fromCodePoint(0xe01 + (at % 46), 0xe34 + (at % 7), 0xe48 + (at % 5))],
  ["Chinese", (at) => String.fromCodePoint(0x4e00 + ((at * at + (at >> 7)) % 20_000))],
])("the largest body of %s is indexed to its end", async (_, piece) => {
  let body = "";
  for (let at = 0, bytes = 0; bytes < LIMITS.bodyBytes - 200; at += 1) {
    body += piece(at);
    bytes += Buffer.byteLength(piece(at));
  }
  const wiki = await createTestWiki(server, {}, owner);
  await wiki.add("Large", { body_md: `${body} final remark` });
  expect((await searchIn(wiki, '"final remark"')).results).toMatchObject([{ partial: false }]);
});
