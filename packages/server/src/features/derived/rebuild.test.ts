import path from "node:path";
import { sql } from "kysely";
import { pino } from "pino";
import { expect, onTestFinished, test } from "vitest";
import { restoreBackup } from "../../database/backup/restore-backup";
import { connectDatabase, rowsOf } from "../../database/connect";
import { migrate } from "../../database/migrate";
import { RELEASES_FOLDER } from "../../releases/release-record";
import { clearSearchIndex, indexNodes } from "../search/search-index";
import { emptyDatabase } from "../../testing/empty-database";
import { searchIn, titlesFound } from "../../testing/search-in";
import { serverForFile } from "../../testing/server-for-file";
import { statementsDuring } from "../../testing/statements";
import { expectSoundTree } from "../../testing/stored-tree";
import { startTestServer } from "../../testing/test-server";
import { createTestWiki, signUpPerson } from "../../testing/test-wiki";
import { rebuildStaleWikis } from "./rebuild";

const server = await serverForFile();
const { db } = server;
const owner = await signUpPerson(server);
const silent = pino({ level: "silent" });

const markStale = (wiki) =>
  db.updateTable("wikis").set({ derived_version: 0 }).where("id", "=", wiki.id).execute();

const rebuildsDuring = async (work) =>
  (await statementsDuring(work)).filter(({ text }) => text.includes("delete from search_totals"));

function indexOf(wikiId) {
  return rowsOf(
    db,
    sql`select to_json(search_nodes) as node, to_json(search_totals) as totals
      from search_nodes join search_totals using (wiki_id) where wiki_id = ${wikiId} order by node_id`,
  );
}

test("a rebuild from the nodes gives the index and links that the writes kept", async () => {
  const wiki = await createTestWiki(server, {}, owner);
  const link = `[[node:${wiki.rootId}]]`;
  const sections = Array.from(
    { length: 250 },
    (_, at) => `# Part ${at}\nMigraciones ${at} ${link}`,
  );
  await wiki.add("Manual", { body_md: sections.join("\n"), split_headings: true });
  const edited = await wiki.add("Edited", { body_md: "one two three" });
  const deleted = await wiki.add("Deleted", { body_md: `zanzibar ${link}` });
  await wiki.change(
    { op: "rewrite", node_id: edited, expected_version: 1, body_md: "four" },
    { op: "delete", node_id: deleted, expected_version: 1 },
  );
  const kept = await indexOf(wiki.id);
  const found = await searchIn(wiki, "migracion");
  expect(kept).toHaveLength(253);

  await clearSearchIndex(db, wiki.id);
  await db.updateTable("links").set({ target_node_id: edited }).execute();
  expect(await searchIn(wiki, "migracion")).toMatchObject({ results: [], corrections: [] });
  await markStale(wiki);
  await rebuildStaleWikis(db, silent);
  expect(await indexOf(wiki.id)).toEqual(kept);
  expect(await searchIn(wiki, "migracion")).toEqual(found);
  await expectSoundTree(db, wiki.id);
});

test("a stale wiki is rebuilt once by servers that start together, and no other wiki is", async () => {
  await createTestWiki(server, {}, owner);
  const wiki = await createTestWiki(server, {}, owner);
  const id = await wiki.add("バス");
  await indexNodes(db, wiki.id, [{ id, title: "ハス", body_md: "" }]);
  await markStale(wiki);
  expect(await titlesFound(wiki, "バス")).toEqual([]);
  const start = async () => (await startTestServer({ databaseUrl: server.databaseUrl })).close();
  expect(await rebuildsDuring(() => Promise.all([start(), start()]))).toHaveLength(1);
  expect(await titlesFound(wiki, "バス")).toEqual(["バス"]);
});

async function restored(release) {
  const url = await emptyDatabase();
  await restoreBackup(url, path.join(RELEASES_FOLDER, `${release}.backup`));
  const stored = connectDatabase(url);
  onTestFinished(() => stored.destroy());
  return stored;
}

test.each([
  ["0.1.0", 0],
  ["format-1", 1],
])("the index of a database of %s counts as version %i", async (release, derived_version) => {
  const stored = await restored(release);
  await migrate(stored);
  const versions = await stored.selectFrom("wikis").select("derived_version").distinct().execute();
  expect(versions).toEqual([{ derived_version }]);
});

test("the upgrade lowers stored titles beyond ASCII", async () => {
  const stored = await restored("format-1");
  await sql`update nodes set title = 'ÉPOCA ' || title where version = 1`.execute(stored);
  await migrate(stored);
  const nodes = await stored.selectFrom("nodes").select(["title", "lower_title"]).execute();
  expect(nodes.map((node) => node.lower_title)).toContainEqual(expect.stringMatching(/^época/));
  expect(nodes.filter((node) => node.lower_title !== node.title.toLowerCase())).toEqual([]);
});
