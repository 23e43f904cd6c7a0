import { isDeepStrictEqual } from "node:util";
import { WikiError } from "@aiwiki/protocol/errors";
import fc from "fast-check";
import { expect, test } from "vitest";
import { authenticate } from "../../access/authenticate";
import { listDeleted } from "../../history/deleted";
import { undoChanges } from "../../history/undo/undo";
import { searchWiki } from "../../search/search";
import { judgeUndo } from "../../../testing/judge-undo";
import { ModelWiki, Refused } from "../../../testing/model-wiki";
import { serverForFile } from "../../../testing/server-for-file";
import { drawTree, expectSoundTree, storedNodes } from "../../../testing/stored-tree";
import { createTestWiki, signUpPerson } from "../../../testing/test-wiki";
import { applyChange } from "./apply-change";

// MODEL_RUNS=2000 MODEL_SEED=7 makes it long.
const numRuns = Number(process.env.MODEL_RUNS ?? 20);
const seed = Number(process.env.MODEL_SEED ?? 1);

const server = await serverForFile();
const { db } = server;
const person = await signUpPerson(server);

const WORDS = ["alpha", "beta", "gamma"];
const pick = fc.noBias(fc.nat(9999));
const weighted = (choices) =>
  fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));

/** What an operation is made from, with its kinds weighted as given. */
function intent(kinds) {
  return fc.record({
    kind: weighted(Object.entries(kinds).map(([kind, weight]) => [weight, fc.constant(kind)])),
    node: pick,
    other: pick,
    sibling: pick,
    side: fc.constantFrom(undefined, "after_id", "before_id"),
    word: fc.constantFrom(...WORDS),
    flag: fc.boolean(),
  });
}

const batchOf = (kinds, maxLength) =>
  fc.record({ batch: fc.array(intent(kinds), { minLength: 1, maxLength }), actor: pick });

// An undo takes a run, or any few changes.
const target = weighted([
  [2, fc.record({ run: pick })],
  [1, fc.record({ changes: fc.array(pick, { minLength: 1, maxLength: 3 }) })],
]);

/** A few adds, and then batches like these among deletes, restores, undos and previews. */
function stepsAround(batches) {
  const action = weighted([
    [12, batches],
    [1, batchOf({ delete: 1 }, 1)],
    [2, fc.record({ revive: pick })],
    [2, fc.record({ undo: target })],
    [1, fc.constant({ undo: { changes: [-1] } })],
    [3, fc.record({ preview: target })],
  ]);
  const goesBackAndForth = fc.constantFrom(false, false, true);
  const adds = fc.array(fc.record({ action: batchOf({ add: 1 }, 2) }), {
    minLength: 3,
    maxLength: 3,
  });
  const rest = fc.array(fc.record({ action, goesBackAndForth }), { minLength: 24, maxLength: 40 });
  return fc.tuple(adds, rest).map((parts) => parts.flat());
}

const from = (list, number) => list.at(number % list.length);

/** Mostly a valid operation, and now and then one that must be refused. */
function toOperation(
  { kind, node: nodePick, other: otherPick, sibling, side, word, flag },
  model,
  start,
) {
  const live = model.nodes.filter(({ deleted_with }) => deleted_with === null);
  const node = from(kind === "restore" || nodePick % 23 === 0 ? model.nodes : live, nodePick);
  const other = from(otherPick % 23 === 0 ? model.nodes : live, otherPick);
  const anchor = from(
    sibling % 23 === 0 ? live : live.filter(({ parent_id }) => parent_id === other.id),
    sibling,
  );
  const place = { parent_id: other.id, ...(side && anchor && { [side]: anchor.id }) };
  const known = from(start.nodes, otherPick).id;
  const text = flag ? `${word} [[node:${known}]]` : `${word} \`[[node:${known}]]\``;
  const sectioned = `${word}\n\n## On ${word}\n\n${text}`;
  if (kind === "add")
    return { op: "add", title: word, body_md: sibling % 2 ? text : sectioned, ...place };
  if (kind === "replace")
    return { op: kind, under_id: other.id, find: word, replace: from(WORDS, sibling) };
  const versions = [...model.snapshots.values()]
    .filter(({ id }) => id === node.id)
    .map(({ version }) => version);
  if (kind === "restore" && versions.length === 0) return { op: "add", title: word, ...place };
  const fields = {
    rewrite: { body_md: text, ...(side && { title: word }) },
    patch: { edits: [{ find: node.body_md.slice(0, 4) || word, replace: word }] },
    append: { text: side ? sectioned : text },
    merge: { into_id: other.id, drop_body: sibling % 4 === 0 },
    split: {},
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
const lists = ({ undone, skipped }) =>
  [...undone, ...skipped].map(({ title: _title, ...entry }) => entry);

/** A real wiki and its model, which an owner and two agents change in step. */
class Trial {
  changes = [];
  log = new Map();
  /** A preview that is confirmed after the next step. */
  shown = null;

  static async start() {
    const wiki = await createTestWiki(server, { title: "Root" }, person);
    const holders = [person, await wiki.createToken(), await wiki.createToken()];
    const actors = [];
    for (const { token } of holders) actors.push((await authenticate(db, token, wiki.id)).access);
    const model = new ModelWiki(await storedNodes(db, wiki.id));
    const trial = Object.assign(new Trial(), { wikiId: wiki.id, actors, owner: actors[0], model });
    trial.log.set(wiki.rootId, [{ changeId: "the wiki's creation", revertsTo: null }]);
    return trial;
  }

  /** Notes a change, and gives the nodes that it moved. */
  async record(changeId) {
    if (changeId === null) return new Set();
    const change = await db
      .selectFrom("changes")
      .select(["id", "run_id", "revision"])
      .where("wiki_id", "=", this.wikiId)
      .where("id", "=", changeId)
      .executeTakeFirstOrThrow();
    this.changes.push(change);
    const steps = await db
      .selectFrom("node_versions")
      .select(["node_id", "reverts_to", "undoes", "moved"])
      .where("wiki_id", "=", this.wikiId)
      .where("revision", "=", change.revision)
      .orderBy("step")
      .execute();
    for (const { node_id, reverts_to: revertsTo, undoes } of steps)
      this.log.set(node_id, [...(this.log.get(node_id) ?? []), { changeId, revertsTo, undoes }]);
    return new Set(steps.filter(({ moved }) => moved).map(({ node_id }) => node_id));
  }

  async batch(intents, actorPick) {
    const trial = this.model.copy();
    const operations = [];
    let isRefused = false;
    for (const [index, each] of intents.entries()) {
      operations.push({ ...toOperation(each, trial, this.model) });
      if (operations[index].op === "add") operations[index].ref = `n${index}`;
      try {
        trial.apply(operations[index], [`@n${index}`]);
        // Later operations could not name the nodes that it makes.
        if (operations[index].op === "split") break;
      } catch (error) {
        if (!(error instanceof Refused)) throw error;
        isRefused = true;
        break;
      }
    }
    const restores = operations.some(({ op }) => op === "restore");
    const access = restores ? this.owner : from(this.actors, actorPick);
    if (!isRefused) return this.write(access, operations);
    const refusal = await applyChange(db, access, { operations }).catch((error) => error);
    expect(refusal).toBeInstanceOf(WikiError);
    expect(refusal.details.operation).toBe(operations.length - 1);
  }

  async write(access, operations) {
    const { change_id, nodes } = await applyChange(db, access, { operations });
    const next = this.model.copy();
    const resolved = JSON.parse(
      JSON.stringify(operations).replace(/@n(\d)/g, (_, index) => nodes[index].id),
    );
    resolved.forEach((operation, index) =>
      next.apply(
        operation,
        (nodes[index].sections ?? [nodes[index]]).map(({ id }) => id),
      ),
    );
    expect(nodes.map(({ version }) => version)).toEqual(
      nodes.map(({ id }) => next.find(id).version),
    );
    this.model = next;
    await this.record(change_id);
  }

  /** Restores an entry of the Deleted list, which must have said what comes back, and where. */
  async revive(number) {
    const { nodes } = await listDeleted(db, this.owner, undefined);
    const deleted = this.model.nodes.filter(({ deleted_with }) => deleted_with !== null);
    expect(nodes.reduce((sum, { descendants }) => sum + descendants + 1, 0)).toBe(deleted.length);
    if (nodes.length === 0) return;
    // Nodes that were deleted together are listed by their ids, which no seed decides.
    const { id } = from(
      deleted.filter((node) => nodes.some((entry) => entry.id === node.id)),
      number,
    );
    const { version, title, path, parent_deleted, descendants } = nodes.find((n) => n.id === id);
    await this.write(this.owner, [
      { op: "restore", node_id: id, expected_version: version, version: version - 1 },
    ]);
    const node = this.model.find(id);
    expect(node).toMatchObject({ title, parent_id: path.at(parent_deleted ? 0 : -1).id });
    expect(this.model.liveSubtree(node)).toHaveLength(descendants + 1);
  }

  request({ run, changes }) {
    if (changes) return { change_ids: changes.map((number) => from(this.changes, number).id) };
    return { run_id: from(this.changes, run).run_id };
  }

  chosenBy({ run_id, change_ids }) {
    return new Set(
      change_ids ?? this.changes.filter((change) => change.run_id === run_id).map(({ id }) => id),
    );
  }

  preview(request) {
    return undoChanges(db, this.owner, { ...request, dry_run: true });
  }

  async undo(request, preview) {
    const { model: before, log } = this;
    const trial = { chosen: this.chosenBy(request), log: new Map(log), before };
    const told = await undoChanges(db, this.owner, { ...request, revision: preview?.revision });
    if (preview) expect(lists(told)).toEqual(lists(preview));
    const movedIds = await this.record(told.change_id);
    // Cousins with one position come in the order of their ids, which no seed decides.
    const rankOf = ({ id }) => before.nodes.indexOf(before.find(id));
    const stored = await expectSoundTree(db, this.wikiId);
    stored.sort((a, b) => a.position - b.position || rankOf(a) - rankOf(b));
    this.model = before.afterUndo(stored, movedIds);
    judgeUndo({ ...trial, after: this.model, told });
    // Taking back the rest may free a change that was skipped whole.
    if (!lists(told).some(({ reason, partly }) => (reason ?? partly) === "shares_text"))
      expect((await this.preview(request)).undone, "a second press").toEqual([]);
    return told;
  }

  /** Confirms an older preview: refused if it is no longer true, and only if a listed node is concerned. */
  async confirm({ request, preview, model }) {
    const isStillTrue = isDeepStrictEqual(lists(await this.preview(request)), lists(preview));
    const isTouched = lists(preview).some(
      ({ id }) => model.find(id).version !== this.model.find(id).version,
    );
    const takesMore = preview.undone.some(({ id }) => {
      const latest = this.log.get(id).at(-1);
      const isNew = model.find(id).version !== this.model.find(id).version;
      return (
        isNew &&
        latest.revertsTo === null &&
        !latest.undoes &&
        this.chosenBy(request).has(latest.changeId)
      );
    });
    const outcome = await this.undo(request, preview).catch((error) => {
      if (error.code !== "preview_outdated") throw error;
      return "refused";
    });
    if (!isStillTrue || takesMore) expect(outcome).toBe("refused");
    else if (!isTouched) expect(outcome).not.toBe("refused");
  }

  /** The latest change can be undone exactly, and so can that undo. */
  async goBackAndForth(before) {
    const after = this.model.nodes;
    const back = await this.undo({ change_ids: [this.changes.at(-1).id] });
    expect(lists(back).filter(({ reason, partly }) => reason ?? partly)).toEqual([]);
    expect(drawTree(this.model.nodes, label)).toEqual(drawTree(before, label));
    await this.undo({ change_ids: [back.change_id] });
    expect(drawTree(this.model.nodes, label)).toEqual(drawTree(after, label));
  }

  async act({ batch, actor, revive, undo, preview }) {
    if (batch) return this.batch(batch, actor);
    if (revive !== undefined) return this.revive(revive);
    if (this.changes.length === 0) return;
    const request = this.request(undo ?? preview);
    const shown = { request, preview: await this.preview(request), model: this.model };
    if (undo) await this.undo(request, shown.preview);
    else this.shown = shown;
  }

  async take({ action, goesBackAndForth }) {
    const { model, shown } = this;
    const changeCount = this.changes.length;
    this.shown = null;
    await this.act(action);
    const stored = await expectSoundTree(db, this.wikiId);
    expect(siblingsInOrder(stored)).toEqual(siblingsInOrder(this.model.nodes));
    if (goesBackAndForth && this.changes.length > changeCount)
      await this.goBackAndForth(model.nodes);
    if (shown) await this.confirm(shown);
  }
}

async function check(steps) {
  const trial = await Trial.start();
  for (const each of steps) await trial.take(each);
  const { results } = await searchWiki(db, trial.owner, { query: "gamma", limit: 50 });
  const holders = trial.model.nodes.filter(
    (node) => !node.deleted_with && /\bgamma/.test(`${node.title} ${node.body_md}`),
  );
  expect(results.map(({ id }) => id).sort()).toEqual(holders.map(({ id }) => id).sort());
}

test.each([
  [
    "any operations",
    batchOf(
      { add: 3, move: 3, rewrite: 1, patch: 1, append: 1, rename: 1, delete: 1, restore: 2 },
      4,
    ),
  ],
  [
    "merges, splits and replaces",
    batchOf({ add: 4, merge: 4, split: 2, replace: 2, append: 2, move: 1, restore: 1 }, 2),
  ],
  // Only in a small tree do moves and deletes often get in the way of each other's undoing.
  ["moves of a few nodes", batchOf({ move: 12, rewrite: 1, delete: 1, restore: 1 }, 1)],
])(
  "%s, restores and undos by several actors do what a simple model does, and what they said",
  { timeout: numRuns * 10_000 },
  async (_, batches) => {
    const property = fc.asyncProperty(stepsAround(batches), check);
    await fc.assert(property, { numRuns, seed, endOnFailure: true });
  },
);
