import { readFile } from "node:fs/promises";
import path from "node:path";
import { gunzipSync } from "node:zlib";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { LIMITS } from "@aiwiki/protocol/limits";
import fc from "fast-check";
import { beforeEach, expect, test } from "vitest";
import { writeBackup } from "../../database/backup/write-backup";
import { databaseContents } from "../../testing/database-contents";
import { codeOf } from "../../testing/outcome";
import { serverForFile } from "../../testing/server-for-file";
import { expectSoundTree } from "../../testing/stored-tree";
import { temporaryFolder } from "../../testing/temporary-folder";
import { createTestWiki, signUpPerson } from "../../testing/test-wiki";
import { workbenchOf } from "../../testing/workbench";
import { readTexts } from "../tree/versions/read-texts";
import { eraseIn } from "./erase-in";

const server = await serverForFile();
const person = await signUpPerson(server, "owner");
let wiki, owner, agent;
async function startWiki() {
  wiki = await createTestWiki(server, { visibility: "public" }, person);
  owner = workbenchOf(server, wiki, person);
  agent = workbenchOf(server, wiki, await wiki.createToken());
}
beforeEach(startWiki);

const erase = (text, dry_run?) => owner.call(endpoints.erase, { text, dry_run });
const ID = "0b9d2c1e-7a44-4c6b-9d55-3f2a6e8b1c70";

test.each([
  [
    "7a44",
    `PIN 7a44 [[node:${ID}|7a44]] /n/${ID}`,
    `PIN [erased] [[node:${ID}|[erased]]] /n/${ID}`,
  ],
  ["node", `a node: [[node:${ID}]]`, `a [erased]: [[node:${ID}]]`],
  [`see [[node:${ID}]]`, `Do see [[node:${ID}]].`, "Do [erased]."],
  ["rase", "phrase [erased]", "ph[erased] [erased]"],
  ["$&.*", "a $&.* b", "a [erased] b"],
])("erasing %j", (secret, text, expected) => {
  expect(eraseIn(text, secret)).toBe(expected);
});

test("a preview says where the text stands, and the feed who erased how much, but never what", async () => {
  const live = await agent.add("Live", { body_md: "key hunter22" });
  await agent.edit("delete", await agent.add("Gone hunter22"));
  const past = await agent.add("Past", { body_md: "hunter22" });
  await agent.edit("rewrite", past, { body_md: "clean" }, "Removed hunter22");
  await owner.call(endpoints.saveQuery, { text: "HUNTER22" });
  const counts = { nodes: 1, deleted_nodes: 1, versions: 2, notes: 1, others: 1 };
  const pages = [
    { title: "Live", where: "text" },
    { title: "Gone [erased]", where: "deleted" },
    { title: "Past", where: "history" },
  ];
  expect(await erase(" hunter22\r\n", true)).toMatchObject({ change_id: null, counts, pages });
  expect(await wiki.read(live)).toMatchObject({ body_md: "key hunter22", version: 1 });

  const { change_id, revision, ...found } = await erase("hunter22");
  expect(found).toMatchObject({ counts, pages });
  expect(await wiki.read(live)).toMatchObject({ body_md: "key [erased]", version: 2 });
  expect(await owner.call(endpoints.readWiki)).toMatchObject({ erased_revision: revision });
  expect((await owner.call(endpoints.listRuns)).runs[0]).toMatchObject({
    erased: 6,
    change_count: 1,
    actor: { name: "owner" },
  });
  expect(
    await codeOf(
      wiki.change({ op: "rewrite", node_id: live, expected_version: 1, body_md: "key hunter22!" }),
    ),
  ).toBe("version_conflict");
  expect(await codeOf(owner.call(endpoints.undo, { change_ids: [change_id] }))).toBe(
    "not_restorable",
  );
  expect(await erase("hunter22")).toMatchObject({ change_id: null, revision });
  expect(await codeOf(erase("key"))).toBe("invalid_input");
});

test("an erasure is in no undo's way, and no undo brings the text back", async () => {
  const id = await agent.add("Setup", { body_md: "key hunter33" });
  await erase("hunter33");
  const [run] = (await owner.call(endpoints.listRuns, { actor_kind: "agent" })).runs;
  const undone = await owner.call(endpoints.undo, { run_id: run.id });
  expect(undone.undone).toMatchObject([{ id, effect: "deleted" }]);
  await owner.call(endpoints.undo, { change_ids: [undone.change_id] });
  expect((await wiki.read(id)).body_md).toBe("key [erased]");
});

test("a line whose label was erased is still shown", async () => {
  await agent.add("Team", { body_md: "Alice Smith: treasurer" });
  await erase("Alice Smith");
  expect((await owner.call(endpoints.search, { q: "treasurer" })).results).toHaveLength(1);
});

test("no limit of length stops it", async () => {
  const id = await agent.add("4711".repeat(50), { body_md: "4711 ".repeat(LIMITS.bodyBytes / 5) });
  await erase("4711");
  expect(await wiki.read(id)).toMatchObject({
    title: "[erased]".repeat(50),
    body_md: "[erased] ".repeat(LIMITS.bodyBytes / 5),
  });
});

test("afterwards the text is in no version, table, backup, reply or public page, and every version still reads", async () => {
  const SECRET = "quixoticzebrafinchjamboreevortexmarzipanwhirligigkumquat";
  const [head, tail] = [SECRET.slice(0, 28), SECRET.slice(28)];
  const filler = "A line that is long enough to be stored as a difference.";
  const intent = fc.noBias(fc.tuple(fc.nat(9), fc.nat(9)));
  async function everyVersion() {
    const nodes = await expectSoundTree(server.db, wiki.id);
    return nodes.flatMap(({ id, version }) =>
      Array.from({ length: version }, (_, at) => ({ id, version: at + 1 })),
    );
  }
  const property = fc.asyncProperty(
    fc.array(intent, { minLength: 12, maxLength: 24 }),
    async (intents) => {
      await startWiki();
      const ids = [await agent.add("Page", { body_md: `${filler} ${SECRET} ${filler}` })];
      for (const [index, [kind, pick]] of intents.entries()) {
        const node_id = ids[pick % ids.length];
        const patch = (find, replace) => [{ op: "patch", node_id, edits: [{ find, replace }] }];
        const operations = [
          [
            {
              op: "add",
              title: `On ${SECRET}`,
              body_md: `${filler} ${head}-${tail} [[node:${node_id}]]`,
            },
          ],
          [{ op: "append", node_id, text: SECRET }],
          // More versions than one read takes.
          Array.from({ length: 130 }, (_, at) => ({ op: "append", node_id, text: `Entry ${at}` })),
          patch(SECRET, `${head}-${tail}`),
          patch(`${head}-${tail}`, SECRET),
          [{ op: "rewrite", node_id, body_md: filler }],
          [{ op: "rename", node_id, title: pick % 2 ? SECRET : "Plain" }],
          [{ op: "move", node_id, parent_id: ids[0] }],
          [{ op: "delete", node_id, recursive: true }],
          [{ op: "restore", node_id, version: 1 }],
        ][kind];
        const writing = (kind === 9 ? owner : agent).change(operations, {
          note: `For ${SECRET}`,
          request_id: `r${index}`,
          run_key: pick === 0 ? SECRET : undefined,
        });
        await codeOf(writing.then(({ nodes }) => ids.push(nodes[0].id)));
      }
      await owner.call(endpoints.saveQuery, { text: SECRET });
      const shown = () =>
        Promise.all([
          ...[
            "readReview",
            "listChanges",
            "listRuns",
            "listDeleted",
            "listQueries",
            "exportWiki",
          ].map((name) => owner.call(endpoints[name])),
          ...[...new Set(ids)].map(async (id) =>
            (await fetch(`${server.url}/w/${wiki.wiki.slug}/${id}`)).text(),
          ),
        ]);
      expect(JSON.stringify(await shown())).toContain(SECRET);
      const versions = await everyVersion();
      const before = JSON.stringify(await readTexts(server.db, wiki.id, versions));

      await erase(SECRET);
      expect(JSON.stringify(await readTexts(server.db, wiki.id, versions))).toBe(
        before.replaceAll(SECRET, "[erased]"),
      );
      const left = [
        await readTexts(server.db, wiki.id, await everyVersion()),
        await shown(),
        await databaseContents(server.databaseUrl),
      ];
      expect(JSON.stringify(left).includes(SECRET)).toBe(false);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 6, endOnFailure: true });

  const file = path.join(await temporaryFolder(), "backup");
  await writeBackup(server.databaseUrl, file);
  const backup = gunzipSync(await readFile(file)).toString();
  expect([backup.includes("[erased]"), backup.includes(SECRET)]).toEqual([true, false]);
});

test("the vocabulary forgets its words, and keeps those that other pages hold", async () => {
  await agent.add("Door", { body_md: "Say Xylophonist-Gardens" });
  await agent.add("Park", { body_md: "The gardens" });
  await erase("Xylophonist-Gardens");
  expect(JSON.stringify(await databaseContents(server.databaseUrl))).not.toMatch(/xylophon/i);
  expect((await owner.call(endpoints.search, { q: "garden" })).results).toMatchObject([
    { title: "Park" },
  ]);
});
