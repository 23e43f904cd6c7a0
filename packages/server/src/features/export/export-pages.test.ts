import { posix } from "node:path";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { markdownParser } from "@aiwiki/protocol/markdown/parser";
import JSZip from "jszip";
import { expect, test } from "vitest";
import { exportedZip } from "../../testing/exported-zip";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki } from "../../testing/test-wiki";
import { authenticate } from "../access/authenticate";
import { exportPages } from "./export-pages";

const server = await serverForFile();

async function filesOf(wiki) {
  return (await wiki.owner.client.call(endpoints.exportWiki, { wiki_id: wiki.id })).files;
}

async function namesFor(titles) {
  const wiki = await createTestWiki(server);
  await wiki.change(...titles.map((title) => ({ op: "add", title })));
  return (await filesOf(wiki)).slice(1).map(({ path }) => path.replace("Field Notes/", ""));
}

test("acceptance check 10: export", async () => {
  const wiki = await createTestWiki(server);
  const a = await wiki.add("A", { body_md: "About A." });
  await wiki.add("B", { parent_id: a });
  const viewer = await wiki.addMember("viewer");

  const zip = await JSZip.loadAsync(await exportedZip(wiki, viewer));
  expect(Object.keys(zip.files)).toEqual([
    "Field Notes.md",
    "Field Notes/A.md",
    "Field Notes/A/B.md",
  ]);
  expect(await zip.file("Field Notes/A.md").async("string")).toBe(
    `---\nid: ${a}\ntitle: "A"\norder: 1\n---\n\nAbout A.\n`,
  );
});

test("keeps the order of siblings and leaves out deleted nodes", async () => {
  const wiki = await createTestWiki(server);
  const a = await wiki.add("A");
  const gone = await wiki.add("Gone");
  await wiki.add("C");
  await wiki.add("B", { after_id: a });
  await wiki.change({ op: "delete", node_id: gone, expected_version: 1 });
  const orders = (await filesOf(wiki)).map(({ content }) =>
    /title: "(.*)"\norder: (\d+)/.exec(content).slice(1).join(" "),
  );
  expect(orders).toEqual(["Field Notes 0", "A 1", "B 2", "C 3"]);
});

test("siblings get different names, also on a disk that is blind to case", async () => {
  expect(await namesFor(["FAQ", "faq", "FAQ", "FAQ (2)", "FAQ.md"])).toEqual([
    "FAQ.md",
    "faq (2).md",
    "FAQ (3).md",
    "FAQ (2) (2).md",
    "FAQ.md (2).md",
  ]);
});

test("names are legal on Windows, macOS and Linux, and stay inside the folder", async () => {
  expect(
    await namesFor(['Why? A/B: "x"', "CON", "nul.txt", "..", "v2.", "🎉", ".env", "..\\..\\x"]),
  ).toEqual([
    "Why A B x.md",
    "CON_.md",
    "nul_.txt.md",
    "Untitled.md",
    "v2.md",
    "🎉.md",
    "env.md",
    "x.md",
  ]);
});

test.each([
  [6, "x"],
  [6, "😀"],
  [64, "long title "],
])("%i nested titles of %s give short paths and keep their titles", async (depth, word) => {
  const wiki = await createTestWiki(server);
  const title = Array.from(word.repeat(200)).slice(0, 200).join("");
  await wiki.change(
    ...Array.from({ length: depth }, (_, n) => ({
      op: "add",
      title,
      ref: `n${n}`,
      parent_id: n ? `@n${n - 1}` : undefined,
    })),
  );
  const deepest = (await filesOf(wiki)).at(-1);
  expect(deepest.path.split("/")).toHaveLength(depth + 1);
  expect(Buffer.byteLength(deepest.path)).toBeLessThan(180);
  expect(deepest.content).toContain(`title: "${title}"`);
});

test("node links become relative links that open, except in code", async () => {
  const wiki = await createTestWiki(server);
  const plan = await wiki.add("Plan (Q3) #2", { parent_id: await wiki.add("Work") });
  const link = `[[node:${plan}]]`;
  await wiki.add("A", { parent_id: await wiki.add("Home"), body_md: `Done!${link} \`${link}\`` });

  const files = await filesOf(wiki);
  const { path, content } = files.at(-1);
  const html = markdownParser.render(content.split("---\n")[2]);
  const [, href] = /^<p>Done!<a href="([^"]+)">Plan \(Q3\) #2<\/a> /.exec(html);
  const opened = posix.join(posix.dirname(path), decodeURIComponent(href));
  expect(files.find((file) => file.path === opened).content).toContain(`id: ${plan}`);
  expect(html).toContain(`<code>${link}</code>`);
});

test("edits that land during an export do not show in it", async () => {
  const wiki = await createTestWiki(server);
  const { nodes } = await wiki.change(
    ...Array.from({ length: 300 }, (_, n) => ({
      op: "add",
      title: `Note ${n}`,
      body_md: `Text ${n}`,
    })),
  );
  const before = await filesOf(wiki);
  const { access } = await authenticate(server.db, wiki.owner.token, wiki.id);
  const batches = await exportPages(server.db, access);
  const files = (await batches.next()).value;
  expect(files.length).toBeLessThan(298);

  const [rewritten, deleted, moved] = nodes
    .slice(-3)
    .map(({ id }) => ({ node_id: id, expected_version: 1 }));
  await wiki.change(
    { op: "rewrite", ...rewritten, title: "Renamed", body_md: "New" },
    { op: "delete", ...deleted },
    { op: "move", ...moved, parent_id: nodes[0].id },
    { op: "add", title: "Late" },
  );
  for await (const batch of batches) files.push(...batch);
  expect(files).toEqual(before);
});
