import { endpoints } from "@aiwiki/protocol/endpoints";
import fc from "fast-check";
import { beforeEach, describe, expect, test } from "vitest";
import { codeOf } from "../../../testing/outcome";
import { serverForFile } from "../../../testing/server-for-file";
import { createTestWiki, signUpPerson } from "../../../testing/test-wiki";
import { workbenchOf } from "../../../testing/workbench";

const server = await serverForFile();
const person = await signUpPerson(server, "owner");
let wiki, owner, agent, id;
beforeEach(async () => {
  wiki = await createTestWiki(server, { title: "Root" }, person);
  owner = workbenchOf(server, wiki, person);
  agent = workbenchOf(server, wiki, await wiki.createToken());
  id = await owner.add("Plan", { body_md: "- Lead: Kim\n- Budget 40k" });
});

const undo = (change, more?) =>
  owner.call(endpoints.undo, { change_ids: [change.change_id], ...more });
async function undoAll() {
  const [run] = (await owner.call(endpoints.listRuns, { actor_kind: "agent" })).runs;
  return owner.call(endpoints.undo, { run_id: run.id });
}
const patch = (who, find, replace, node = id) =>
  who.edit("patch", node, { edits: [{ find, replace }] });
const body = async (node = id) => (await wiki.read(node)).body_md;
const told = ({ undone, skipped }) =>
  [...undone, ...skipped].map(({ title, effect, partly, reason }) =>
    [title, effect, partly, reason].filter(Boolean).join(" "),
  );

test("an edit goes back under a later one on the very next line, once, and history says by what", async () => {
  const harm = await patch(agent, "40k", "400k");
  const { revision } = await undo(harm, { dry_run: true });
  await agent.edit("append", id, { text: "- Venue booked" });
  const undone = await undo(harm, { revision });
  expect([told(undone), told(await undo(harm))]).toEqual([
    ["Plan reverted"],
    ["Plan already_undone"],
  ]);
  expect(await body()).toBe("- Lead: Kim\n- Budget 40k\n- Venue booked");

  const steps = [
    { added_lines: 1, removed_lines: 1, undone_by: null },
    { added_lines: 1, removed_lines: 0, undone_by: null },
    {
      added_lines: 1,
      removed_lines: 1,
      undone_by: { change_id: undone.change_id, actor: { name: "owner" } },
    },
    { added_lines: 2, removed_lines: 0, undone_by: null },
  ];
  const versions = async () => (await owner.call(endpoints.listVersions, { node_id: id })).versions;
  expect(await versions()).toMatchObject(steps);
  expect(
    (await owner.call(endpoints.listChanges)).changes
      .slice(0, 4)
      .flatMap((change) => change.versions),
  ).toMatchObject(steps);
  expect((await owner.call(endpoints.listRuns, { actor_kind: "agent" })).runs).toMatchObject([
    { added_lines: 2, removed_lines: 1 },
  ]);

  await agent.edit("append", id, { text: "- Date set" });
  await undo(undone);
  expect(await body()).toBe("- Lead: Kim\n- Budget 400k\n- Venue booked\n- Date set");
  expect((await versions()).at(-2).undone_by).toBeNull();
  expect(told(await undo(harm))).toEqual(["Plan reverted"]);
});

test("of a run, only the edit whose line was changed again stays, and names the version before it", async () => {
  await patch(agent, "40k", "400k");
  await patch(agent, "Kim", "Bo");
  await agent.edit("append", id, { text: "- Noise" });
  await patch(owner, "Bo", "Ana");
  expect((await undoAll()).undone).toMatchObject([
    { partly: "changed_since", conflict_version: 2 },
  ]);
  expect(await body()).toBe("- Lead: Ana\n- Budget 40k");
  expect((await undoAll()).skipped).toMatchObject([
    { reason: "changed_since", conflict_version: 2 },
  ]);
});

test("title, place and text are judged apart", async () => {
  const folder = await owner.add("Folder");
  await agent.edit("rewrite", id, { title: "Scheme", body_md: "Wiped" });
  await agent.edit("move", id, { parent_id: folder });
  await patch(owner, "Wiped", "Mine");
  expect(told(await undoAll())).toEqual(["Scheme reverted changed_since"]);
  expect(await wiki.read(id)).toMatchObject({
    title: "Plan",
    body_md: "Mine",
    parent_id: wiki.rootId,
  });
  expect(told(await undoAll())).toEqual(["Plan changed_since"]);
});

test("an added page stays once someone else has edited it, but not for an undo of one of its own edits", async () => {
  const [edited, tidied] = [
    await agent.add("Edited"),
    await agent.add("Tidied", { body_md: "- a" }),
  ];
  await owner.edit("append", edited, { text: "Mine" });
  const middle = await agent.edit("append", tidied, { text: "- b" });
  await agent.edit("append", tidied, { text: "- c" });
  await undo(middle);
  expect(told(await undoAll())).toEqual(["Tidied deleted", "Edited changed_since"]);
});

describe("a batch that moves text between pages", () => {
  let other, batch;
  beforeEach(async () => {
    other = await owner.add("Money", { body_md: "- Bank" });
    batch = await agent.change([
      { op: "patch", node_id: id, edits: [{ find: "- Budget 40k", replace: "- See Money" }] },
      { op: "append", node_id: other, text: "- Budget 40k" },
    ]);
  });

  test("is undone whole under later edits elsewhere", async () => {
    await patch(owner, "Kim", "Ana");
    expect(told(await undo(batch))).toEqual(["Plan reverted", "Money reverted"]);
    expect([await body(), await body(other)]).toEqual(["- Lead: Ana\n- Budget 40k", "- Bank"]);
  });

  test("is skipped whole where the text could not come back, and its preview no longer holds", async () => {
    const { revision } = await undo(batch, { dry_run: true });
    await patch(owner, "See Money", "See the Money page");
    expect(await codeOf(undo(batch, { revision }))).toBe("preview_outdated");
    expect(told(await undo(batch))).toEqual(["Plan changed_since", "Money shares_text"]);
    expect(await body(other)).toContain("Budget 40k");
  });

  test("is skipped whole once another batch has moved the text on", async () => {
    await agent.change([
      { op: "rewrite", node_id: other, body_md: "- Bank" },
      { op: "add", title: "Third", body_md: "- Budget 40k" },
    ]);
    expect((await undo(batch)).undone).toEqual([]);
  });

  test("is skipped whole where the text would then stand twice, while the rest of its run goes back", async () => {
    await agent.add("Unrelated");
    await patch(owner, "40k", "45k", other);
    expect(told(await undoAll())).toEqual([
      "Unrelated deleted",
      "Plan shares_text",
      "Money changed_since",
    ]);
  });
});

test.each([
  ["in two changes", (cut, node_id) => [[{ op: "append", node_id, text: "- Budget 40k" }], [cut]]],
  [
    "into a longer line",
    (cut, node_id) => [[cut, { op: "append", node_id, text: "For May: Budget 40k" }]],
  ],
  [
    "with a title that stays",
    (cut, node_id) => [[cut, { op: "rewrite", node_id, title: "Sums", body_md: "- Budget 40k" }]],
  ],
])("text that was moved %s stays where it is if it cannot come back", async (_, changesOf) => {
  const other = await owner.add("Money");
  for (const operations of changesOf({ op: "rewrite", node_id: id, body_md: "- Lead: Kim" }, other))
    await agent.change(operations);
  await owner.change([
    { op: "append", node_id: id, text: "- Mine" },
    { op: "rename", node_id: other, title: "Costs" },
  ]);
  expect((await undoAll()).undone).toEqual([]);
  expect(await body(other)).toContain("Budget 40k");
});

test("an undo never drops or duplicates a line that a kept change wrote", async () => {
  const edit = fc.noBias(
    fc.record({ at: fc.nat(12), removed: fc.nat(1), added: fc.nat(2), isUndone: fc.boolean() }),
  );
  let merges = 0;
  const property = fc.asyncProperty(
    fc.array(edit, { minLength: 3, maxLength: 7 }),
    async (edits) => {
      let lines = ["a", "", "same", "b", "", "same", "c", "", "d"];
      const node = await owner.add("Page", { body_md: lines.join("\n") });
      const change_ids = [];
      for (const [index, { at, removed, added, isUndone }] of edits.entries()) {
        lines = lines.toSpliced(
          at,
          removed,
          ...Array.from({ length: added }, (_, n) => `${isUndone ? "undone" : "kept"}${index}${n}`),
        );
        const { change_id } = await agent.edit("rewrite", node, { body_md: lines.join("\n") });
        if (isUndone && change_id) change_ids.push(change_id);
      }
      if (change_ids.length === 0) return;
      const { undone, skipped } = await owner.call(endpoints.undo, { change_ids });
      const after = (await body(node)).split("\n");
      const kept = after.filter((line) => line.startsWith("kept"));
      expect(kept.filter((line) => lines.includes(line))).toEqual(
        lines.filter((line) => line.startsWith("kept")),
      );
      expect(new Set(kept).size).toBe(kept.length);
      if (
        [...undone, ...skipped].every(
          ({ partly, reason }) => (partly ?? reason) !== "changed_since",
        )
      ) {
        merges += 1;
        expect(after.filter((line) => line.startsWith("undone"))).toEqual([]);
      }
      expect((await owner.call(endpoints.undo, { change_ids })).undone, "a second press").toEqual(
        [],
      );
    },
  );
  await fc.assert(property, {
    seed: Number(process.env.MODEL_SEED ?? 1),
    numRuns: Number(process.env.MODEL_RUNS ?? 60),
  });
  expect(merges).toBeGreaterThan(25);
});
