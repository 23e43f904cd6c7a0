import { endpoints } from "@aiwiki/protocol/endpoints";
import { expect, test } from "vitest";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki } from "../../testing/test-wiki";

const server = await serverForFile();
const wiki = await createTestWiki(server, { visibility: "public" });

async function split(title, ...blocks) {
  const id = await wiki.add(title, { body_md: blocks.join("\n\n"), split_headings: true });
  return (await read(id)).sections.map((section) => section.id);
}

function read(node_id, anchor) {
  return wiki.owner.client.call(endpoints.readPage, { wiki_id: wiki.id, node_id, anchor });
}

async function targets(node_id, anchor) {
  const { heading_links } = await read(node_id, anchor);
  return heading_links?.map((link) => [link.anchor, link.id, link.place]);
}

await split("Another document", "## Flags", "## Unrelated");
const [, linux, firstNotes, usage, flags, secondNotes, cafe] = await split(
  "Guide",
  "## Setup",
  "### Linux",
  "[a](#notes) [b](#flags) [c](#notes-1) [d](#old) [e](#Café--co) [own](#linux) [dead](#unrelated) `[code](#usage)`",
  "### Notes",
  "## Usage",
  'Run it <a id="old"></a>so.',
  "### Flags",
  "### Notes",
  "## Café & co",
);

test("a heading's link leads to the nearest section or id of its own document", async () => {
  expect(await targets(linux)).toEqual([
    ["notes", firstNotes, null],
    ["flags", flags, null],
    ["notes-1", secondNotes, null],
    ["old", usage, "user-content-old"],
    ["Caf%C3%A9--co", cafe, null],
  ]);
});

test("a page with no such link has none, but answers for an address's anchor", async () => {
  expect(await targets(flags)).toBeUndefined();
  expect(await targets(flags, "linux")).toEqual([["linux", linux, null]]);
  expect(await targets(usage, "flags")).toEqual([]);
});

test("public pages follow them, and not to a section that is deleted", async () => {
  const address = `/w/${wiki.wiki.slug}`;
  const html = async () => (await fetch(`${server.url}${address}/${linux}`)).text();
  const before = await html();
  expect(before).toContain(`<a href="${address}/${flags}-flags">b</a>`);
  expect(before).toContain(`<a href="${address}/${usage}-usage#user-content-old">d</a>`);
  expect(before).toContain('<a href="#linux">own</a>');
  await wiki.change({ op: "delete", node_id: flags, expected_version: 1 });
  expect(await html()).toContain('<a href="#flags">b</a>');
});
