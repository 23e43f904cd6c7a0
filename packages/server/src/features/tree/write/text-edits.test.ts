import { expect, test } from "vitest";
import { appendText } from "./append-text";
import { appendUnder } from "./append-under";
import { patchText } from "./patch-text";

test.each([
  ["", "text", "text"],
  ["a", "b", "a\n\nb"],
  ["a\n", "\nb\n", "a\n\nb\n"],
  ["a", " \n", "a"],
  ["- a", "- b", "- a\n- b"],
  ["- [ ] a\n  more\n", "- [ ] b", "- [ ] a\n  more\n- [ ] b"],
  ["1. a", "2. b", "1. a\n2. b"],
  ["1. a", "- b", "1. a\n\n- b"],
  ["- a", "b", "- a\n\nb"],
  ["```\n- a\n```", "- b", "```\n- a\n```\n\n- b"],
  ["```js\na", "b", "```js\na\n```\n\nb"],
  ["~~~~\na\n~~~\n", "b", "~~~~\na\n~~~\n~~~~\n\nb"],
  ["```\na", "b\n```", "```\na\n\nb\n```"],
  ["- ```\n  a", "b", "- ```\n  a\n\nb"],
  ["|a|\n|-|\n|1|", "|2|", "|a|\n|-|\n|1|\n|2|"],
  ["|a|\n|-|", "|b|\n|-|\n|2|", "|a|\n|-|\n\n|b|\n|-|\n|2|"],
])("%j and then %j", (body, text, expected) => {
  expect(appendText(body, text)).toBe(expected);
});

test("each edit of a patch works on the result of the one before", () => {
  const edits = [
    { find: "a", replace: "bc" },
    { find: "c", replace: "" },
  ];
  expect(patchText("xa", edits, new Map())).toBe("xb");
});

test.each([
  ["Fee:\u00a010 a day", "Fee: 10", "X a day"],
  ["He said “it’s 3–4”.", `"it's 3-4"`, "He said X."],
  ["Un cafe\u0301  noir, deux", "café noir", "Un X, deux"],
  ["one  \ntwo\nthree", "one\ntwo", "X\nthree"],
  ["it’s  \nmore", "it's", "X  \nmore"],
  ["    - it’s", " - it's", "   X"],
  ["a - b, a – b", "a - b", "X, a – b"],
])("in %j a patch of %j is blind to what a model retypes differently", (body, find, patched) => {
  expect(patchText(body, [{ find, replace: "X" }], new Map())).toBe(patched);
});

test("`all` takes every exact match, and never a look-alike", () => {
  const patch = (body, edit) => patchText(body, [{ replace: "$&", ...edit }], new Map());
  expect(patch("a-b a-b a–b", { find: "a-b", all: true })).toBe("$& $& a–b");
  expect(() => patch("a–b a—b", { find: "a-b" })).toThrow("more than once");
  expect(() => patch("- item", { find: "—", all: true })).toThrow("nowhere");
});

const TASKS =
  "## Now\n\n- [ ] a\n\n### Soon\ntext\n## **Later**\n\n```\n## Now\n```\n\n## Done\n\n- [x] b";

test.each([
  ["now", "- [ ] new\n", "- [ ] a\n", "- [ ] a\n- [ ] new\n"],
  ["## Now", "### New", "text\n", "text\n\n### New\n\n"],
  ["Soon", "```\nopen", "text\n", "text\n\n```\nopen\n```\n\n"],
  ["Later", "new", "```\n\n## Done", "```\n\nnew\n\n## Done"],
  ["Done", "- [x] new", "- [x] b", "- [x] b\n- [x] new"],
])("under the heading %j, %j lands in that section", (heading, text, before, after) => {
  expect(appendUnder(TASKS, heading, text)).toBe(TASKS.replace(before, after));
});

test("an append under a heading stays above a rule, and hides nothing below", () => {
  const body = "# A\n\n- a\n\n---\n\n# B\n<!-- b -->";
  expect(appendUnder(body, "A", "- new")).toBe(body.replace("- a", "- a\n- new"));
  expect(() => appendUnder(body, "A", "<!-- open")).toThrow("comment");
  expect(() => appendUnder("---\ntags: a\n---\n# A", "B", "x")).toThrow('It has "A".');
});

test("an append under a heading that is missing or repeated says so", () => {
  expect(() => appendUnder(TASKS, "Next", "x")).toThrow('It has "Now", "Soon", "Later", "Done"');
  expect(() => appendUnder("# A\n# A", "A", "x")).toThrow("several");
});
