import { expect, test } from "vitest";
import { appendText, patchText } from "./text-edits";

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
  expect(patchText("xa", edits, String)).toBe("xb");
});
