import fc from "fast-check";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { serverForFile } from "../../../testing/server-for-file";
import { statementsDuring } from "../../../testing/statements";
import { expectSoundTree, storedNodes } from "../../../testing/stored-tree";
import { createTestWiki, signUpPerson } from "../../../testing/test-wiki";

const server = await serverForFile();
const owner = await signUpPerson(server);
const times = (length, make) => Array.from({ length }, (_, index) => make(index));
const childrenIn = (nodes) => nodes.filter(({ parent_id }) => parent_id !== null);

async function wikiWithChildren(count) {
  const wiki = await createTestWiki(server, {}, owner);
  const { nodes } = await wiki.change(...times(count, (at) => ({ op: "add", title: `Old ${at}` })));
  return { wiki, ids: nodes.map(({ id }) => id) };
}

/** How many of the nodes that were there have another position after `work`. */
async function shiftedBy(wiki, work) {
  const before = await storedNodes(server.db, wiki.id);
  await work();
  const after = new Map((await storedNodes(server.db, wiki.id)).map((node) => [node.id, node]));
  return before.filter(({ id, position }) => after.get(id).position !== position).length;
}

test.each([
  ["after the first", (ids) => ({ after_id: ids[0] })],
  ["before the second", (ids) => ({ before_id: ids[1] })],
  ["each after the previous", (ids, at) => ({ after_id: at ? `@n${at - 1}` : ids[0] })],
  ["each before the previous", (ids, at) => ({ before_id: at ? `@n${at - 1}` : ids[1] })],
])("500 adds %s take one statement more than last, and shift no sibling", async (_, slot) => {
  const { wiki, ids } = await wikiWithChildren(300);
  const add = (slotAt) =>
    statementsDuring(() =>
      wiki.change(...times(500, (at) => ({ op: "add", title: "N", ref: `n${at}`, ...slotAt(at) }))),
    );
  const last = await add(() => ({}));
  const shifted = await shiftedBy(wiki, async () => {
    expect(await add((at) => slot(ids, at))).toHaveLength(last.length + 1);
  });
  expect(shifted).toBe(0);
});

test("single adds and moves into one gap shift only the nearest siblings", async () => {
  const { wiki, ids } = await wikiWithChildren(500);
  const after_id = ids[0];
  const shifted = await shiftedBy(wiki, async () => {
    for (let count = 0; count < 100; count += 1) await wiki.add("New", { after_id });
    const move = { op: "move", expected_version: 1, parent_id: wiki.rootId, after_id };
    await wiki.change(...ids.slice(-100).map((node_id) => ({ ...move, node_id })));
  });
  expect(shifted - 100).toBeLessThan(5);
});

test("adds and moves land where they were asked to, among siblings with no room between them", async () => {
  const step = fc.record({
    moves: fc.option(fc.nat()),
    side: fc.constantFrom("after_id", "before_id", "last"),
    beside: fc.oneof(fc.nat(2), fc.nat()),
  });
  const change = fc.array(step, { minLength: 1, maxLength: 25, size: "max" });
  await fc.assert(
    fc.asyncProperty(fc.array(change, { minLength: 2, maxLength: 4 }), async (changes) => {
      const { wiki, ids } = await wikiWithChildren(6);
      await sql`update nodes set position = position >> 20 where wiki_id = ${wiki.id}`.execute(
        server.db,
      );
      let order = ids;
      for (const steps of changes) {
        const stored = await storedNodes(server.db, wiki.id);
        const operations = steps.map(({ moves, side, beside }, at) => {
          const isMove = moves !== null && moves % 3 === 0;
          const id = isMove ? order[moves % order.length] : `@n${at}`;
          order = order.filter((other) => other !== id);
          const index = beside % order.length;
          const slot = { parent_id: wiki.rootId, ...(side !== "last" && { [side]: order[index] }) };
          order.splice({ after_id: index + 1, before_id: index, last: order.length }[side], 0, id);
          if (!isMove) return { op: "add", title: "New", ref: `n${at}`, ...slot };
          const expected_version = stored.find((node) => node.id === id)?.version ?? 1;
          return { op: "move", node_id: id, expected_version, ...slot };
        });
        const { nodes } = await wiki.change(...operations);
        order = order.map((id) => (id.startsWith("@") ? nodes[id.slice(2)].id : id));
        const children = childrenIn(await expectSoundTree(server.db, wiki.id));
        expect(children.map(({ id }) => id)).toEqual(order);
      }
    }),
    { seed: 14, numRuns: Number(process.env.RUNS ?? 25) },
  );
});
