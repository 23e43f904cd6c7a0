import { writeFile } from "node:fs/promises";
import path from "node:path";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { LIMITS } from "@aiwiki/protocol/limits";
import { exportedZip } from "@aiwiki/server/testing/exported-zip";
import { serverForFile } from "@aiwiki/server/testing/server-for-file";
import { temporaryFolder } from "@aiwiki/server/testing/temporary-folder";
import { createTestWiki, signUpPerson } from "@aiwiki/server/testing/test-wiki";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { importMarkdown } from "./import-markdown";

const server = await serverForFile();
const owner = await signUpPerson(server);
const { client } = owner;

function newWiki(title) {
  return createTestWiki(server, { title }, owner);
}

async function copy(from, to, under) {
  const source = path.join(await temporaryFolder(), "wiki.zip");
  await writeFile(source, await exportedZip(from));
  return importMarkdown({ client, wikiId: to.id, source, under });
}

/** A wiki's exported files, and its first nodes as the API gives them, with numbers for ids. */
async function contents(wiki, nodeCount = 20) {
  const { files } = await client.call(endpoints.exportWiki, { wiki_id: wiki.id });
  const ids = files.map(({ content }) => /^id: (.*)/m.exec(content)[1]);
  const nodes = await Promise.all(
    ids.slice(0, nodeCount).map(async (id) => {
      const { title, body_md, parent_id, backlinks } = await wiki.read(id);
      return {
        title,
        body_md,
        parent_id,
        backlinks: backlinks.map((link) => ids.indexOf(link.id)).sort(),
      };
    }),
  );
  const text = JSON.stringify({ files, nodes });
  return JSON.parse(
    text.replace(/[\da-f-]{36}/g, (id) => (ids.includes(id) ? `#${ids.indexOf(id)}` : id)),
  );
}

async function expectRoundTrip(wiki) {
  const twin = await newWiki("Another name");
  expect(await copy(wiki, twin)).toMatchObject({ skipped: [], warnings: [] });
  expect(await contents(twin)).toEqual(await contents(wiki));
}

test("export, then import into a new wiki, gives the same titles, bodies, order and backlinks", async () => {
  const wiki = await newWiki("Field Notes");
  const zebra = await wiki.add("Zebra", { body_md: "# Not split\n\n## Nor this\n\n[[FAQ]]\n\n" });
  const plan = await wiki.add("Plan (Q3) #2", {
    parent_id: zebra,
    body_md: "\n---\na: b\n---\ne\u0301",
  });
  for (const title of ["FAQ", "faq", "FAQ", "README", "CON", "..", "🎉", "node_modules"]) {
    await wiki.add("index", { parent_id: await wiki.add(title) });
  }
  const gone = await wiki.add("Gone");
  const body_md = [
    `[[node:${plan}]] [[node:${plan}|Plan (Q3) #2]] [[node:${plan}|*the* plan]] Go![[node:${zebra}]]`,
    `| a | b |\n|---|---|\n| [[node:${zebra}\\|Boss]] | [[node:${zebra}|Boss]] |`,
    `[[node:${wiki.rootId}]] [[node:${gone}]]`,
  ].join("\n\n");
  await wiki.change(
    { op: "rewrite", node_id: wiki.rootId, expected_version: 1, body_md },
    { op: "append", node_id: plan, text: body_md },
    { op: "delete", node_id: gone, expected_version: 1 },
  );
  await expectRoundTrip(wiki);
});

test("so does a full node that links to a later change", async () => {
  const wiki = await newWiki("Large");
  const first = await wiki.add("First");
  const filler = Array.from({ length: 500 }, (_, n) => ({
    op: "add",
    title: `${"Long ".repeat(30)}${n}`,
  }));
  const link = `[[node:${(await wiki.change(...filler)).nodes.at(-1).id}]]`;
  const body_md = link.repeat(100).padEnd(LIMITS.bodyBytes, "x");
  await wiki.change({ op: "rewrite", node_id: first, expected_version: 1, body_md });
  await expectRoundTrip(wiki);
});

test("so does any mix of awkward titles and markdown", async () => {
  const signs = [
    "a",
    "É",
    " ",
    ".",
    "/",
    "\\",
    "[",
    "]",
    "(",
    ")",
    "*",
    "_",
    "`",
    "<",
    "!",
    "#",
    "%20",
    "&amp;",
    '"',
    ":",
    "😀",
    "\u2028",
  ];
  const title = fc
    .string({ unit: fc.constantFrom(...signs, "|", ".md"), maxLength: 6 })
    .filter((text) => text.trim());
  const label = fc
    .string({ unit: fc.constantFrom(...signs), maxLength: 4 })
    .map((text) => `|x${text}x`);
  const link = fc
    .tuple(fc.nat(5), fc.option(label, { nil: "", freq: 2 }))
    .map(([n, text]) => `[[node:@n${n}${text}]]`);
  const body = fc.array(
    fc.oneof(link, fc.constantFrom(...signs, "\n", "\n\n", "> ", "- ", "---\n")),
    { maxLength: 12 },
  );
  const nodes = fc.array(fc.record({ title, body, parent: fc.nat(5) }), {
    minLength: 6,
    maxLength: 6,
  });
  await fc.assert(
    fc.asyncProperty(nodes, async (drawn) => {
      const wiki = await newWiki("Mix");
      await wiki.change(
        ...drawn.map((node, n) => ({
          op: "add",
          ref: `n${n}`,
          title: node.title,
          body_md: node.body.join(""),
          parent_id: node.parent < n ? `@n${node.parent}` : undefined,
        })),
      );
      await expectRoundTrip(wiki);
    }),
    { seed: 7, numRuns: 25 },
  );
});

test("under a node that has text, the exported root's text becomes a node beside its children", async () => {
  const wiki = await newWiki("Source");
  await wiki.add("Child", { body_md: `[[node:${wiki.rootId}]]` });
  await wiki.change({ op: "append", node_id: wiki.rootId, text: "Conventions" });
  const other = await newWiki("Target");
  await copy(wiki, other, await other.add("Archive", { body_md: "Mine" }));

  expect((await contents(other)).nodes).toMatchObject([
    { title: "Target", body_md: "" },
    { title: "Archive", body_md: "Mine" },
    { title: "Source", body_md: "Conventions", parent_id: "#1", backlinks: [3] },
    { title: "Child", parent_id: "#1" },
  ]);
});
