import { expect, test } from "vitest";
import { layOutTree, lineageOf, wasMoved } from "./rows";

/** `children` is the tree; `loaded` names the branches that have arrived. */
function layOut(children, open, loaded) {
  const node = (id) => ({ id, child_count: children[id]?.length ?? 0 });
  const { rows, needed } = layOutTree("root", new Set(open), (id) =>
    loaded.includes(id) ? [id, ...children[id]].map(node) : undefined,
  );
  return { rows: rows.map((row) => `${row.depth} ${row.node.id} ${row.state}`), needed };
}

const tree = { root: ["a", "b", "c"], a: ["a1"], a1: ["a2"], b: ["b1"] };

test("only open nodes that show need their children", () => {
  expect(layOut(tree, ["root", "a1", "b"], ["root"])).toEqual({
    rows: ["0 root open", "1 a closed", "1 b loading", "1 c leaf"],
    needed: ["root", "b"],
  });
});

test("children follow their parent in order", () => {
  expect(layOut(tree, ["root", "a"], ["root", "a"]).rows).toEqual([
    "0 root open",
    "1 a open",
    "2 a1 closed",
    "1 b closed",
    "1 c leaf",
  ]);
});

test("branches from before and after a move show each node once", () => {
  const halfway = { root: ["a"], a: ["b"], b: ["a"] };
  const all = ["root", "a", "b"];
  expect(layOut(halfway, all, all).rows).toEqual(["0 root open", "1 a open", "2 b open"]);
});

/** Each row is its depth in dots, its id and its version. */
function lineageIn(outline) {
  const rows = outline.split(" ").map((row) => {
    const [, dots, id, version] = /^(\.*)(\D+)(\d)$/.exec(row);
    return { depth: dots.length, node: { id, version: Number(version) } };
  });
  return lineageOf(rows, "open");
}

test.each([
  ["it has a new parent", "root1 .a1 ..x1 .b1 ..open2", true],
  ["it goes before its sibling", "root1 .a1 ..open2 ..x1 .b1", true],
  ["its parent goes after a sibling", "root1 .b1 .a2 ..x1 ..open1", true],
  ["it is edited", "root1 .a1 ..x1 ..open2 .b1", false],
  ["a page is added before it", "root1 .a1 ..x1 ..y1 ..open1 .b1", false],
  ["a branch opens above it", "root1 .a1 ..x1 ...y1 ..open1 .b1", false],
])("whether the open page counts as moved when %s", (_, outline, moved) => {
  expect(wasMoved(lineageIn("root1 .a1 ..x1 ..open1 .b1"), lineageIn(outline))).toBe(moved);
});
