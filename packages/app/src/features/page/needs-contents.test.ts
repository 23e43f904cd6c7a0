import { expect, test } from "vitest";
import { needsContents } from "./needs-contents";

test.each([
  ["three headings", "# A\n\n## B\n\n### C", [], true],
  ["underlined and tagged ones", "A\n==\n\nB\n--\n\n<h2>C</h2>", [], true],
  ["three sections", "", [1, 2, 1], true],
  ["a heading and two sections", "## A", [1, 1], true],
  ["two headings", "## A\n\n---\n\n## B", [], false],
  ["one chain of sections", "", [1, 2, 3, 3], false],
  ["comments in code", "## A\n\n````sh\n# b\n```\n# c\n````\n\n~~~\n# d\n# e", [], false],
  ["hidden ones, and front matter", "---\na: 1\n---\n## A\n<!--\n## B\n-->\n## C", [], false],
])("whether a page with %s has a contents list", (_, body_md, depths, expected) => {
  const nodes = [{ depth: 0, body_md }, ...depths.map((depth) => ({ depth, body_md: "" }))];
  expect(needsContents(nodes)).toBe(expected);
});
