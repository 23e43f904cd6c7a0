import { expect, test } from "vitest";
import { layOutTree } from "./rows";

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
