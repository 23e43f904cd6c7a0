import { expect, test } from "vitest";
import { rowShift } from "./row-shift";

// Each letter is a row, and "d" is the first one in view.
test.each([
  ["rows are added above", "aXYbcdefg", 2],
  ["rows above are deleted", "adefg", -2],
  ["the top row opens", "abcdXYefg", 0],
  ["the row under it closes", "abcdeg", 0],
  ["the top row is deleted with those above", "aefg", -3],
  ["the top row is moved far down", "abcefgd", -1],
  ["the top row is moved far up", "dabcefg", 0],
  ["the top row is moved down with its child", "abcfghde", -2],
  ["the top row is moved up with its child", "deabcfgh", 0],
  ["a row is moved past it from above", "bcdefga", -1],
  ["everything from there on is deleted", "abc", 0],
])("when %s", (_, after, shift) => {
  expect(rowShift([..."abcdefgh"], [...after], 3)).toBe(shift);
});
