import { shortId } from "@aiwiki/protocol/addresses";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { sql } from "kysely";
import { pino } from "pino";
import { expect, onTestFinished, test } from "vitest";
import { rebuildStaleWikis } from "../features/derived/rebuild";
import { samplePhoto } from "../testing/sample-pictures";
import { serverForFile } from "../testing/server-for-file";
import { statementsDuring } from "../testing/statements";
import { startTestServer } from "../testing/test-server";
import { createTestWiki, signUpPerson } from "../testing/test-wiki";
import { workbenchOf } from "../testing/workbench";
import { rowsOf } from "./connect";

const server = await serverForFile();

// Content is what belongs to a wiki without a foreign key to it.
const indexes = await rowsOf(
  server.db,
  sql`
    select tablename as table, indexname as name, indexdef as definition from pg_indexes
    join pg_attribute on attrelid = tablename::regclass and attname = 'wiki_id'
    where schemaname = current_schema()
      and not exists (select from pg_constraint where conrelid = attrelid and contype = 'f')`,
);
const contentTables = new Set(indexes.map(({ table }) => table));

/** The lookup of a node's wiki, and the word indexes, whose every word starts with its wiki's key. */
const WITHOUT_WIKI_ID = [
  "nodes_by_id",
  "search_nodes_sample",
  "search_nodes_titles",
  "search_nodes_words",
  "search_words_stems",
];

test("every key and index of content starts with wiki_id", () => {
  expect([...contentTables]).toEqual(expect.arrayContaining(["nodes", "changes", "search_words"]));
  const others = indexes.filter(({ definition }) => !/btree \(wiki_id\b/.test(definition));
  expect(others.map(({ name }) => name).sort()).toEqual(WITHOUT_WIKI_ID);
  expect(others.filter(({ definition }) => definition.includes("UNIQUE"))).toEqual([]);
});

async function reviewing(wiki, book, node_id) {
  const owner = workbenchOf(server, wiki, wiki.owner);
  const agent = workbenchOf(server, wiki, await wiki.createToken());
  await owner.call(endpoints.lockNode, { node_id: book, lock: "subtree" });
  const parent_id = await agent.add("Folder", { body_md: "# Inside", split_headings: true });
  const { change_id } = await agent.edit("append", node_id, { text: "A secret" });
  await agent.edit("move", node_id, { parent_id });
  await owner.call(endpoints.undo, { change_ids: [change_id] });
  await owner.call(endpoints.readPage, { node_id });
  await owner.call(endpoints.readReview, { node_id });
  const { revision } = await owner.call(endpoints.readReview);
  await owner.call(endpoints.markChecked, { nodes: [{ id: parent_id, version: 1 }] });
  const { mark_id } = await owner.call(endpoints.markChecked, { revision });
  await owner.call(endpoints.takeMarkBack, { mark_id });
  await owner.call(endpoints.erase, { text: "secret" });
}

async function tidying(wiki, book) {
  const owner = workbenchOf(server, wiki, wiki.owner);
  const twin = await owner.add("Twin", { body_md: `[[Book]] [it](/n/${book})\n\n# Egret` });
  await owner.edit("split", twin);
  for (const under_id of [undefined, "Twin"])
    await owner.change([{ op: "replace", find: "Egret", replace: "Egrets", under_id }]);
  await owner.edit("merge", twin, { into_id: book });
}

async function attaching(wiki) {
  const owner = workbenchOf(server, wiki, wiki.owner);
  const { id, markdown } = await wiki.attach("cove.jpg", await samplePhoto("jpeg"));
  const node_id = await owner.add("Photo", { body_md: markdown });
  await owner.call(endpoints.readPage, { node_id });
  await owner.call(endpoints.listFiles);
  await wiki.owner.client.download({ wiki_id: wiki.id, file_id: id, width: 160 });
  const agent = await wiki.connectAgent();
  const [address] = /http\S+/.exec(await agent.call("attach_file", { name: "note.txt" }));
  await fetch(address, { method: "POST", body: "A note" });
  await owner.call(endpoints.eraseFile, { file_id: id });
}

/** Takes a wiki through every kind of write and read. */
async function workload() {
  const wiki = await createTestWiki(server, { visibility: "public" });
  const call = (endpoint, input) =>
    wiki.owner.client.call(endpoint, { wiki_id: wiki.id, ...input });
  const body_md = Array.from({ length: 1600 }, (_, at) => `# Heron ${at}\n\nWading birds`).join(
    "\n",
  );
  const book = await wiki.add("Book", { body_md, split_headings: true });
  const node_id = await wiki.add("Note", {
    body_md: `Heron [[node:${book}]]\n\n# Part`,
    split_headings: true,
  });
  const at = { node_id, expected_version: 1 };
  const { change_id, revision } = await call(endpoints.applyChange, {
    request_id: "once",
    run_key: "import",
    operations: [
      { op: "append", node_id, text: `One [[node:${shortId(book)}]]` },
      { op: "append", node_id, text: "Two" },
      { op: "move", ...at, parent_id: book },
      { op: "delete", ...at, recursive: true },
      { op: "restore", ...at, version: 3 },
    ],
  });
  for (let count = 0; count < 22; count += 1) await wiki.add("Crowd", { after_id: book });
  await call(endpoints.undo, { change_ids: [change_id], revision });
  const deleted = await wiki.change({
    op: "delete",
    node_id: book,
    expected_version: 1,
    recursive: true,
  });
  await call(endpoints.listDeleted);
  await call(endpoints.undo, { change_ids: [deleted.change_id] });

  const { runs } = await call(endpoints.listRuns, { actor_kind: "user" });
  await call(endpoints.undo, { run_id: runs[0].id, dry_run: true });
  for (const query of [{}, { run_id: runs[0].id }, { actor_kind: "user" }])
    await call(endpoints.listChanges, query);
  await call(endpoints.listChangeVersions, { change_id });
  await wiki.owner.client.call(endpoints.locateNode, { node_id });
  for (const name of ["readNode", "readPage", "readOutline", "listBacklinks", "listVersions"])
    await call(endpoints[name], { node_id });
  await call(endpoints.readVersion, { node_id, version: 1 });
  for (const under_id of [undefined, node_id, book]) {
    await call(endpoints.search, { q: "heron wadding", under_id });
    await call(endpoints.search, { q: "heron 1.2", under_id, cursor: "50-5" });
    await call(endpoints.search, { under_id, open_tasks: true });
    for (const q of [undefined, "heron"])
      await call(endpoints.search, { q, under_id, since: "2020-01-01" });
  }
  await tidying(wiki, book);
  await attaching(wiki);
  await reviewing(wiki, book, node_id);
  for (const id of [undefined, book]) {
    await call(endpoints.checkWiki, { under_id: id });
    await call(endpoints.readNetDiff, { node_id: id, since: "2000-01-01T00:00:00Z" });
  }
  await call(endpoints.exportWiki);
  const unknown = "abcdef12-0000-4000-8000-000000000000";
  for (const name of ["sitemap.xml", "llms.txt", book, node_id, unknown])
    await fetch(`${server.url}/w/${wiki.wiki.slug}/${name}`);
  await server.db.updateTable("wikis").set({ derived_version: 0 }).execute();
  await rebuildStaleWikis(server.db, pino({ level: "silent" }));
  await call(endpoints.deleteWiki, { slug: wiki.wiki.slug });
}

const statements = new Map(
  (await statementsDuring(workload))
    .filter(({ values }) => values?.length > 0)
    .map(({ text, values }) => [text, values.length]),
);

function scansIn(plan) {
  const isScan = plan["Node Type"].endsWith("Scan") && contentTables.has(plan["Relation Name"]);
  return [...(isScan ? [plan] : []), ...(plan.Plans ?? []).flatMap(scansIn)];
}

/** The scans of content in the plan that a prepared statement gets. */
function scansOf(db, text, parameterCount) {
  const nulls = Array.from({ length: parameterCount }, () => "null").join();
  return db.transaction().execute(async (trx) => {
    await sql.raw(`prepare probe as ${text}`).execute(trx);
    const [row] = await rowsOf(trx, sql.raw(`explain (format json) execute probe(${nulls})`));
    await sql`deallocate probe`.execute(trx);
    return scansIn(row["QUERY PLAN"][0].Plan);
  });
}

const NAMES_WIKI = /\bwiki_id = /;
const NARROWS =
  /\((?:id|parent_id|node_id|source_node_id|target_node_id|revision|run_id|run_key|actor_id|lower_title|word|file_id|content_id|content_hash) = /;

function faultOf(scan) {
  const lookup = scan["Index Cond"] ?? scan["Recheck Cond"] ?? scan["TID Cond"] ?? "";
  const filter = scan.Filter ?? "";
  if (lookup.includes("uuid_send(id)")) return undefined;
  if (/@@|&&|ctid/.test(lookup)) return NAMES_WIKI.test(filter) ? undefined : "names no wiki";
  if (!NAMES_WIKI.test(lookup)) return "has no wiki_id in its lookup";
  const isByKey = /\bid = |request_id = /.test(lookup.replace(/\w+\.id\b/g, ""));
  return !isByKey && NARROWS.test(filter) ? "filters what an index should find" : undefined;
}

// A plan is kept while its tables grow, so it must be right whatever Postgres knew of them.
test.each([
  ["nothing", undefined],
  ["empty tables", 0],
  ["one new wiki", 1],
  ["many new wikis", 30],
])("every lookup of content starts with wiki_id, planned on statistics of %s", async (_, wikis) => {
  const fresh = await startTestServer();
  onTestFinished(() => fresh.close());
  if (wikis !== undefined) {
    const owner = await signUpPerson(fresh);
    for (let count = 0; count < wikis; count += 1) await createTestWiki(fresh, {}, owner);
    await sql`analyze`.execute(fresh.db);
  }
  const scanned = new Set();
  const faults = [];
  for (const [text, parameterCount] of statements) {
    for (const scan of await scansOf(fresh.db, text, parameterCount)) {
      scanned.add(scan["Relation Name"]);
      const fault = faultOf(scan);
      const where = `${scan["Index Name"] ?? scan["Relation Name"]} [${scan["Index Cond"]}] [${scan.Filter}] ${fault}`;
      if (fault) faults.push(`${where}, in: ${text.replace(/\s+/g, " ").slice(0, 70)}`);
    }
  }
  expect(faults).toEqual([]);
  expect(scanned).toEqual(contentTables);
});
