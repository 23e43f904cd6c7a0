import { endpoints } from "@aiwiki/protocol/endpoints";
import { pino } from "pino";
import { expect, test } from "vitest";
import { databaseContents } from "../../testing/database-contents";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki, signUpPerson } from "../../testing/test-wiki";
import { workbenchOf } from "../../testing/workbench";
import { rebuildStaleWikis } from "../derived/rebuild";
import { CHUNK_BYTES } from "./chunks";

const server = await serverForFile();
const person = await signUpPerson(server);

async function scene() {
  const wiki = await createTestWiki(server, {}, person);
  const owner = workbenchOf(server, wiki, person);
  return {
    wiki,
    owner,
    users: async () =>
      (await owner.call(endpoints.listFiles)).files[0].used_in.map(({ title }) => title),
    found: async (q) => (await owner.call(endpoints.search, { q })).results,
  };
}

test("a file's uses follow edits, deletions, undo and a rebuild", async () => {
  const { wiki, owner, users } = await scene();
  const { id, markdown } = await wiki.attach("plan.txt", "A plan");
  const address = `attachment:${id}`;
  const inline = await owner.add("Inline", { body_md: markdown });
  await owner.add("Tagged", { body_md: `| a |\n| - |\n| <img src="${address}"> |` });
  const defined = await owner.add("Defined", { body_md: `[it][p]\n\n[p]: ${address}` });
  await owner.add("Hidden", {
    body_md: `\`${markdown}\` <!-- ${markdown} --> ${address}\n\n[unused]: ${address}`,
  });
  expect(await users()).toEqual(["Defined", "Inline", "Tagged"]);
  expect((await owner.call(endpoints.readPage, { node_id: inline })).files).toMatchObject({
    [id]: { name: "plan.txt" },
  });

  await owner.edit("rewrite", inline, { body_md: "None" });
  const { change_id } = await owner.edit("delete", defined);
  expect(await users()).toEqual(["Tagged"]);
  await owner.call(endpoints.undo, { change_ids: [change_id] });
  expect(await users()).toEqual(["Defined", "Tagged"]);

  await server.db.deleteFrom("file_uses").execute();
  await server.db.updateTable("wikis").set({ derived_version: 0 }).execute();
  await rebuildStaleWikis(server.db, pino({ level: "silent" }));
  expect(await users()).toEqual(["Defined", "Tagged"]);
});

test("search finds a page by its file's name and alt text, and not by an erased file's name", async () => {
  const { wiki, owner, found } = await scene();
  const { id } = await wiki.attach("boiler_invoice-2041.svg", "<svg></svg>");
  await owner.add("House", { body_md: `![The plumber's bill](attachment:${id})` });
  await owner.add("Example", { body_md: `\`![](attachment:${id})\`` });
  for (const q of ["plumber", "boiler invoice", "boiler_invoice-2041.svg"])
    expect(await found(q)).toMatchObject([{ title: "House", partial: false }]);
  expect(JSON.stringify((await found("boiler"))[0].snippet)).toContain("boiler_invoice");
  await owner.call(endpoints.eraseFile, { file_id: id });
  expect(await found("boiler")).toEqual([]);
});

test("a missing file is named by the write, the read and the check", async () => {
  const { wiki, owner } = await scene();
  const agent = await wiki.connectAgent();
  const [kept, erased] = [await wiki.attach("a.txt", "a"), await wiki.attach("b.txt", "b")];
  await owner.call(endpoints.eraseFile, { file_id: erased.id });
  const body_md = `${kept.markdown} ${erased.markdown} \`[c](attachment:example)\``;
  expect(await agent.call("add_node", { title: "Trip", body_md })).toContain(
    `Missing files: ${erased.id};`,
  );
  await owner.edit("delete", await owner.add("Deleted", { body_md }));
  expect(await agent.call("read_node", { node_id: "Trip" })).toContain(
    `Missing files: ${erased.id}\n`,
  );
  for (const under_id of [undefined, "Trip"]) {
    expect(await agent.call("check_wiki", { under_id })).toContain(
      `Missing files: 1 (attach_file and patch_node)\nattachment:${erased.id}, in:\n  Trip`,
    );
  }
  expect((await owner.call(endpoints.checkWiki)).groups).toMatchObject([{ kind: "missing_files" }]);
});

test("erasing a text covers files' names, and leaves their ids whole", async () => {
  const { wiki, owner, users } = await scene();
  const { id } = await wiki.attach("zanzibar plans.txt", "Nothing");
  await owner.add("Plans", { body_md: `[The plans](attachment:${id})` });
  await (await wiki.connectAgent()).call("attach_file", { name: "zanzibar.jpg" });
  expect(await owner.call(endpoints.erase, { text: "zanzibar" })).toMatchObject({
    counts: { others: 2 },
  });
  expect(JSON.stringify(await databaseContents(server.databaseUrl))).not.toContain("zanzibar");
  expect((await owner.call(endpoints.listFiles)).files).toMatchObject([
    { name: "[erased] plans.txt" },
  ]);
  await owner.call(endpoints.erase, { text: id.slice(2, 10) });
  expect(await users()).toEqual(["Plans"]);
});

test("erasing a text lists the text files that hold it, across chunks and line ends too", async () => {
  const { wiki, owner } = await scene();
  const text = "clé one\nline two";
  await wiki.attach("across.log", "x".repeat(CHUNK_BYTES - 3) + text);
  await wiki.attach("windows.txt", text.replace("\n", "\r\n"));
  await wiki.attach("other.txt", "clé one");
  for (const dry_run of [true, false]) {
    const { files } = await owner.call(endpoints.erase, { text, dry_run });
    expect(files.map(({ name }) => name).sort()).toEqual(["across.log", "windows.txt"]);
  }
});
