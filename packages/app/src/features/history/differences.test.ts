import { expect, test } from "vitest";
import { currentDifferences, editDifferences, firstWrittenOffset, isReorder } from "./differences";

const ROOT = { id: "root", title: "Notes" };
const ARCHIVE = { id: "archive", title: "Archive" };

function step(op, fields = {}, after = {}) {
  return {
    op,
    snapshot_title: "B",
    snapshot_body: "Text",
    snapshot_deleted: false,
    snapshot_parent_id: ROOT.id,
    snapshot_path: [ROOT],
    moved: false,
    after: { title: "B", body_md: "Text", path: [ROOT], ...after },
    current: { title: "Now", body_md: "Text" },
    link_titles: {},
    ...fields,
  };
}

test.each([
  [step("rename", {}, { title: "C" }), ["title", "B", "C"]],
  [step("move", { moved: true }, { path: [ROOT, ARCHIVE] }), ["path", "Notes", "Notes / Archive"]],
  [step("delete"), ["body", "Text", ""]],
  [step("restore", { snapshot_deleted: true }), ["body", "", "Text"]],
])("step %# shows only what it changed", (given, [part, before, after]) => {
  expect(editDifferences(given)).toEqual([{ part, before, after }]);
  expect(isReorder(given)).toBe(false);
});

test("a move under the same parent is a reorder, with no path to compare", () => {
  expect(isReorder(step("move", { moved: true }))).toBe(true);
  expect(editDifferences(step("move", { moved: true }))).toEqual([]);
});

test("the snapshot is compared with the node as it is now", () => {
  expect(currentDifferences(step("delete"))).toEqual([
    { part: "title", before: "B", after: "Now" },
  ]);
});

test.each([
  ["Newer\nText\nNew", 11],
  ["Text", undefined],
])("in %j, the line that the step wrote is at %s", (body_md, offset) => {
  expect(
    firstWrittenOffset(step("rewrite", { current: { body_md } }, { body_md: "Text\n\nNew" })),
  ).toBe(offset);
});
