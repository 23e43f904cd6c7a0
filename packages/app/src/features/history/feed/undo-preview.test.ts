import { expect, test } from "vitest";
import { previewOf } from "./undo-preview";

test("skipped pages come first, and groups with no page are left out", () => {
  const { rows } = previewOf({
    undone: [
      { id: "a", title: "A", effect: "reverted" },
      { id: "b", title: "B", effect: "deleted" },
      { id: "c", title: "C", effect: "reverted" },
    ],
    skipped: [{ id: "d", title: "D", reason: "changed_since" }],
  });
  expect(rows.map((row) => row.title ?? `${row.count} ${row.group}:`).join(" ")).toBe(
    "1 skipped: D 1 deleted: B 2 reverted: A C",
  );
});

test("a page that goes back only in part leads its group", () => {
  const { rows } = previewOf({
    undone: [
      { id: "a", title: "A", effect: "reverted" },
      { id: "b", title: "B", effect: "reverted", partly: "changed_since" },
    ],
    skipped: [],
  });
  expect(rows.slice(1)).toMatchObject([{ title: "B", partly: "changed_since" }, { title: "A" }]);
});
