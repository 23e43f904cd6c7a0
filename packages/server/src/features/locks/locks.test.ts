import { endpoints } from "@aiwiki/protocol/endpoints";
import fc from "fast-check";
import { expect, test } from "vitest";
import { codeOf } from "../../testing/outcome";
import { serverForFile } from "../../testing/server-for-file";
import { storedNodes } from "../../testing/stored-tree";
import { createTestWiki, signUpPerson } from "../../testing/test-wiki";
import { workbenchOf } from "../../testing/workbench";

const server = await serverForFile();
const person = await signUpPerson(server);

/** Folder > Page (node lock) > Free; Rules (subtree lock) > Rule; Other. */
async function lockedWiki() {
  const wiki = await createTestWiki(server, {}, person);
  const owner = workbenchOf(server, wiki, person);
  const folder = await owner.add("Folder");
  const page = await owner.add("Page", { parent_id: folder });
  const free = await owner.add("Free", { parent_id: page });
  const rules = await owner.add("Rules");
  const ids = {
    folder,
    page,
    free,
    rules,
    rule: await owner.add("Rule", { parent_id: rules }),
    other: await owner.add("Other"),
  };
  await owner.call(endpoints.lockNode, { node_id: page, lock: "node" });
  await owner.call(endpoints.lockNode, { node_id: rules, lock: "subtree" });
  return { wiki, owner, agent: workbenchOf(server, wiki, await wiki.createToken()), ...ids };
}

test("an agent is refused by every path, people are not, and unlocking ends it", async () => {
  const { owner, agent, folder, page, free, rules, rule, other } = await lockedWiki();
  const refused = [
    { op: "append", node_id: page, text: "x" },
    { op: "rename", node_id: rule, title: "x" },
    { op: "move", node_id: page, parent_id: other },
    { op: "move", node_id: folder, parent_id: other },
    { op: "move", node_id: rule, parent_id: other },
    { op: "move", node_id: other, parent_id: rule },
    { op: "delete", node_id: folder, recursive: true },
    { op: "add", title: "x", parent_id: rules },
    { op: "add", title: "x", after_id: rule },
  ];
  for (const operation of refused) {
    await expect(agent.change([{ op: "add", title: "First" }, operation])).rejects.toMatchObject({
      status: 403,
      code: "node_locked",
      details: { operation: 1 },
    });
  }
  await agent.change([
    { op: "add", title: "Child", parent_id: page },
    { op: "rename", node_id: folder, title: "Renamed" },
    { op: "move", node_id: free, parent_id: other },
  ]);
  await owner.change(refused.slice(0, 2));
  await owner.call(endpoints.lockNode, { node_id: page, lock: "none" });
  expect([
    await codeOf(agent.change([refused[0]])),
    await codeOf(agent.edit("append", rule, { text: "x" })),
  ]).toEqual(["ok", "node_locked"]);
});

test("an agent sees what is locked, and a lock outlasts a person's delete and its undo", async () => {
  const { wiki, owner, rules, rule, page } = await lockedWiki();
  const { change_id } = await owner.edit("delete", rules, { recursive: true });
  await owner.call(endpoints.undo, { change_ids: [change_id] });
  const agent = await wiki.connectAgent();
  const lockedIn = async (tool, input) =>
    [...(await agent.call(tool, input)).matchAll(/(\w+) \[[^\]]* locked\]/g)].map(
      ([, title]) => title,
    );
  expect(await lockedIn("read_outline", { depth: 5 })).toEqual(["Page", "Rules", "Rule"]);
  expect(await lockedIn("read_outline", { node_id: rule })).toEqual(["Rule"]);
  expect(await lockedIn("read_node", { node_id: page })).toEqual(["Page"]);
  for (const depth of [0, 1])
    expect(await lockedIn("read_node", { node_id: rules, depth })).toEqual(["Rules", "Rule"]);
  await expect(agent.call("append_to_node", { node_id: rule, text: "x" })).rejects.toThrow(
    /^403 node_locked: "Rules"/,
  );
});

test("no sequence of an agent's operations alters a locked node", async () => {
  const intent = fc.noBias(
    fc.tuple(
      fc.constantFrom("add", "append", "rename", "move", "move", "delete"),
      fc.nat(99),
      fc.nat(99),
    ),
  );
  const outcomes = new Set();
  const property = fc.asyncProperty(
    fc.array(fc.array(intent, { minLength: 1, maxLength: 3 }), { minLength: 20, maxLength: 30 }),
    async (batches) => {
      const { wiki, agent, owner: _owner, ...named } = await lockedWiki();
      const ids = Object.values(named);
      async function guarded() {
        const nodes = await storedNodes(server.db, wiki.id);
        const pathOf = (id) =>
          id ? [...pathOf(nodes.find((node) => node.id === id).parent_id), id] : [];
        return nodes
          .filter(({ id }) => id === named.page || pathOf(id).includes(named.rules))
          .map(({ id, title, body_md, version, deleted_at }) =>
            [pathOf(id), title, body_md, version, deleted_at].join(),
          )
          .sort();
      }
      const before = await guarded();
      for (const batch of batches) {
        const operations = batch.map(([op, ...picks]) => {
          const [node_id, parent_id] = picks.map((pick) => ids[pick % ids.length]);
          const fields = {
            append: { text: "x" },
            rename: { title: `T${picks[1]}` },
            move: { parent_id },
            delete: { recursive: true },
          };
          return op === "add" ? { op, title: "New", parent_id } : { op, node_id, ...fields[op] };
        });
        outcomes.add(
          await codeOf(
            agent.change(operations).then(({ nodes }) => ids.push(...nodes.map(({ id }) => id))),
          ),
        );
        expect(await guarded()).toEqual(before);
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 12, endOnFailure: true });
  expect([...outcomes]).toEqual(expect.arrayContaining(["ok", "node_locked"]));
});
