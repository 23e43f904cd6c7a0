import { endpoints } from "@aiwiki/protocol/endpoints";
import fc from "fast-check";
import { expect, test } from "vitest";
import { applyEdits, editsArbitrary, prose } from "../../../testing/prose";
import { serverForFile } from "../../../testing/server-for-file";
import { expectSoundTree } from "../../../testing/stored-tree";
import { createTestWiki } from "../../../testing/test-wiki";
import { readTexts } from "./read-texts";

const server = await serverForFile();
const wiki = await createTestWiki(server);
const call = (endpoint, input) => wiki.owner.client.call(endpoint, { wiki_id: wiki.id, ...input });
const parents = [wiki.rootId, await wiki.add("Elsewhere")];

const versionRows = (nodeId) =>
  server.db
    .selectFrom("node_versions")
    .select(["snapshot_body", "body_difference"])
    .where("wiki_id", "=", wiki.id)
    .where("node_id", "=", nodeId)
    .orderBy("version")
    .execute();

const stepArbitrary = fc.oneof(
  { weight: 8, arbitrary: fc.record({ op: fc.constant("rewrite"), edits: editsArbitrary }) },
  fc.record({ op: fc.constantFrom("rename", "move") }),
  fc.record({ op: fc.constant("restore"), pick: fc.nat() }),
);
const changeArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 40, size: "max" }),
  isUndone: fc.boolean(),
});

/** The operation for a step, and the text that it leaves. */
function play(step, texts, place) {
  const now = texts.at(-1);
  if (step.op === "move") {
    place.parent = 1 - place.parent;
    return [{ op: "move", parent_id: parents[place.parent] }, now];
  }
  // A restore of a move's version would move the node too.
  if (step.op === "restore" && place.restorable.length > 0) {
    const version = place.restorable[step.pick % place.restorable.length];
    return [{ op: "restore", version }, texts[version]];
  }
  place.restorable.push(texts.length - 1);
  const title = `Título ${texts.length} 😀`;
  const body_md = applyEdits(now.body_md, step.edits ?? []);
  return [
    { op: "rewrite", title, body_md },
    { title, body_md },
  ];
}

test("every version reads back byte for byte, whatever edits, moves, restores and undos made it", async () => {
  const series = fc.array(changeArbitrary, { minLength: 3, maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(fc.nat(9000), series, async (length, changes) => {
      const texts = [
        { title: "", body_md: "" },
        { title: "First", body_md: prose(length) },
      ];
      const node_id = await wiki.add("First", texts[1]);
      const place = { parent: 0, restorable: [] };
      for (const { steps, isUndone } of changes) {
        const [expected_version, { parent }] = [texts.length - 1, place];
        const operations = steps.map((step) => {
          const [operation, text] = play(step, texts, place);
          texts.push(text);
          return { ...operation, node_id, expected_version };
        });
        const { change_id } = await wiki.change(...operations);
        if (!isUndone) continue;
        await call(endpoints.undo, { change_ids: [change_id] });
        texts.push(texts[expected_version]);
        place.parent = parent;
      }
      const wanted = [...texts, "none"].map((_, version) => ({ id: node_id, version }));
      expect(await readTexts(server.db, wiki.id, wanted)).toEqual([...texts, undefined]);
      const version = texts.length >> 1;
      expect(await call(endpoints.readVersion, { node_id, version })).toMatchObject({
        snapshot_title: texts[version].title,
        snapshot_body: texts[version].body_md,
        after: texts[version + 1],
      });
    }),
    { seed: 14, numRuns: 12 },
  );
  await expectSoundTree(server.db, wiki.id);
});

test.each([1, 300])("in changes of %i edits, no version is far from a whole one", async (size) => {
  const node_id = await wiki.add("Counter", { body_md: `${prose(200)} <0>` });
  for (let done = 0; done < 300; done += size) {
    const operations = Array.from({ length: size }, (_, at) => ({
      op: "patch",
      node_id,
      expected_version: done + 1,
      edits: [{ find: `<${done + at}>`, replace: `<${done + at + 1}>` }],
    }));
    await wiki.change(...operations);
  }
  const kinds = (await versionRows(node_id)).map((row) => (row.snapshot_body === null ? "d" : "W"));
  const chains = kinds.join("").split("W");
  expect(chains.length).toBeLessThan(20);
  expect(Math.max(...chains.map((chain) => chain.length))).toBeLessThan(50);
});

test("a rename, move, delete or restore stores none of a body that it leaves as it is", async () => {
  const node_id = await wiki.add("Long", { body_md: prose(50_000) });
  const at = { node_id, expected_version: 1 };
  await wiki.change(
    { op: "rename", ...at, title: "Longer" },
    { op: "move", ...at, parent_id: parents[1] },
    { op: "delete", ...at },
    { op: "restore", ...at, version: 3 },
  );
  const [, ...rows] = await versionRows(node_id);
  expect(rows.flatMap(Object.values)).toEqual(Array.from({ length: 8 }, () => null));
});
