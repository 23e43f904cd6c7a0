import { randomUUID } from "node:crypto";
import { WikiError } from "@aiwiki/protocol/errors";
import fc from "fast-check";
import { expect, test } from "vitest";
import { undoChanges } from "../../history/undo/undo";
import { searchWiki } from "../../search/search";
import { ModelWiki, Refused } from "../../testing/model-wiki";
import { serverForFile } from "../../testing/server-for-file";
import { drawTree, expectSoundTree, storedNodes } from "../../testing/stored-tree";
import { signUpPerson } from "../../testing/test-wiki";
import { createWiki } from "../../wikis/wikis";
import { applyChange } from "./apply-change";

// MODEL_RUNS=2000 MODEL_SEED=7 makes it long.
const numRuns = Number(process.env.MODEL_RUNS ?? 20);
const seed = Number(process.env.MODEL_SEED ?? 1);

const server = await serverForFile();
const { db } = server;
const { user } = await signUpPerson(server);

const KINDS = [
  "add",
  "add",
  "add",
  "move",
  "move",
  "move",
  "rewrite",
  "patch",
  "append",
  "rename",
  "delete",
  "restore",
  "restore",
];
const pick = fc.noBias(fc.nat(9999));
const intent = fc.record({
  kind: fc.constantFrom(...KINDS),
  node: pick,
  other: pick,
  sibling: pick,
  side: fc.constantFrom(undefined, "after_id", "before_id"),
  word: fc.constantFrom("alpha", "beta", "gamma"),
  flag: fc.boolean(),
});
const step = fc.oneof(
  { weight: 5, arbitrary: fc.record({ batch: fc.array(intent, { minLength: 1, maxLength: 4 }) }) },
  { weight: 1, arbitrary: fc.record({ undo: fc.array(pick, { minLength: 1, maxLength: 3 }) }) },
);

/** Mostly a valid operation, and now and then one that must be refused. */
function toOperation(
  { kind, node: nodePick, other: otherPick, sibling, side, word, flag },
  model,
  start,
) {
  const live = model.nodes.filter(({ deleted_with }) => deleted_with === null);
  const from = (list, number) => list[number % list.length];
  const node = from(kind === "restore" || nodePick % 23 === 0 ? model.nodes : live, nodePick);
  const other = from(otherPick % 23 === 0 ? model.nodes : live, otherPick);
  const anchor = from(
    sibling % 23 === 0 ? live : live.filter(({ parent_id }) => parent_id === other.id),
    sibling,
  );
  const place = { parent_id: other.id, ...(side && anchor && { [side]: anchor.id }) };
  const known = from(start.nodes, otherPick).id;
  const text = flag ? `${word} [[node:${known}]]` : `${word} \`[[node:${known}]]\``;
  if (kind === "add") return { op: "add", title: word, body_md: text, ...place };
  const versions = [...model.snapshots.values()]
    .filter(({ id }) => id === node.id)
    .map(({ version }) => version);
  if (kind === "restore" && versions.length === 0) return { op: "add", title: word, ...place };
  const fields = {
    rewrite: { body_md: text, ...(side && { title: word }) },
    patch: { edits: [{ find: node.body_md.slice(0, 4) || word, replace: word }] },
    append: { text },
    rename: { title: word },
    move: place,
    delete: { recursive: sibling % 5 > 0 },
    restore: { version: from(versions, sibling) },
  };
  const expected_version = start.nodes.find(({ id }) => id === node.id)?.version;
  return { op: kind, node_id: node.id, expected_version, ...fields[kind] };
}

const label = ({ id, title, body_md }) => `${id} ${title} ${body_md}`;
const siblingsInOrder = (nodes) =>
  new ModelWiki(nodes).nodes.sort((a, b) => String(a.parent_id).localeCompare(String(b.parent_id)));

async function runBatch(access, model, intents) {
  const trial = model.copy();
  const operations = [];
  let isRefused = false;
  for (const [index, each] of intents.entries()) {
    operations.push({ ...toOperation(each, trial, model) });
    if (operations[index].op === "add") operations[index].ref = `n${index}`;
    try {
      trial.apply(operations[index], `@n${index}`);
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      isRefused = true;
      break;
    }
  }
  const result = await applyChange(db, access, { operations }).catch((error) => error);
  if (isRefused) {
    expect(result).toBeInstanceOf(WikiError);
    expect(result.details.operation).toBe(operations.length - 1);
    return { model, changeId: null };
  }
  if (result instanceof Error) throw result;
  const next = model.copy();
  const resolved = JSON.parse(
    JSON.stringify(operations).replace(/@n(\d)/g, (_, index) => result.nodes[index].id),
  );
  resolved.forEach((operation, index) => next.apply(operation, result.nodes[index].id));
  expect(result.nodes.map(({ version }) => version)).toEqual(
    result.nodes.map(({ id }) => next.nodes.find((node) => node.id === id).version),
  );
  return { model: next, changeId: result.change_id };
}

/** Any set of earlier changes: each node is either back as it was before them, or left alone. */
async function runUndo(access, model, changes) {
  const change_ids = changes.map(({ id }) => id);
  const preview = await undoChanges(db, access, { change_ids, dry_run: true });
  const { change_id, undone, skipped } = await undoChanges(db, access, { change_ids });
  expect({ undone, skipped }).toEqual({ undone: preview.undone, skipped: preview.skipped });
  const nodes = await storedNodes(db, access.wiki.id);
  for (const node of nodes) {
    const state = (of) => (of && of.deleted_with === null ? label(of) : "not there");
    const before = model.nodes.find(({ id }) => id === node.id);
    const isUndone = undone.some(({ id }) => id === node.id);
    const first = changes.find(({ touched }) => touched.has(node.id));
    expect(state(node)).toBe(
      state(isUndone ? first.before.find(({ id }) => id === node.id) : before),
    );
    expect(node.version).toBe(before.version + Number(isUndone));
    expect(isUndone || skipped.some(({ id }) => id === node.id)).toBe(first !== undefined);
  }
  return { model: model.copy(nodes), changeId: change_id };
}

async function check(steps) {
  const access = await createWiki(db, user.id, {
    title: "Root",
    slug: randomUUID(),
    visibility: "team",
  });
  const wikiId = access.wiki.id;
  let model = new ModelWiki(await storedNodes(db, wikiId));
  const changes = [];
  for (const { batch, undo } of steps) {
    if (undo && changes.length === 0) continue;
    const before = model.nodes;
    const picked =
      undo &&
      changes.filter((_, index) => undo.some((number) => number % changes.length === index));
    const outcome = await (batch ? runBatch(access, model, batch) : runUndo(access, model, picked));
    const after = await expectSoundTree(db, wikiId);
    expect(siblingsInOrder(after)).toEqual(siblingsInOrder(outcome.model.nodes));
    if (outcome.changeId === null) continue;
    const touched = new Set(
      after
        .filter((node) => before.find(({ id }) => id === node.id)?.version !== node.version)
        .map(({ id }) => id),
    );
    changes.push({ id: outcome.changeId, before, touched });

    const back = await undoChanges(db, access, { change_ids: [outcome.changeId] });
    expect(back.skipped).toEqual([]);
    expect(drawTree(await expectSoundTree(db, wikiId), label)).toEqual(drawTree(before, label));
    await undoChanges(db, access, { change_ids: [back.change_id] });
    const again = await expectSoundTree(db, wikiId);
    expect(drawTree(again, label)).toEqual(drawTree(after, label));
    model = outcome.model.copy(again);
  }
  const { results } = await searchWiki(db, wikiId, { query: "gamma", limit: 50 });
  const holders = model.nodes.filter(
    (node) => !node.deleted_with && /\bgamma/.test(`${node.title} ${node.body_md}`),
  );
  expect(results.map(({ id }) => id).sort()).toEqual(holders.map(({ id }) => id).sort());
}

test(
  "random operations, batches, restores and undos agree with a simple model",
  { timeout: numRuns * 10_000 },
  async () => {
    await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 24 }), check), {
      numRuns,
      seed,
      endOnFailure: true,
    });
  },
);
