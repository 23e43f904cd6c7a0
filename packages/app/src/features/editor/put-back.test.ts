import { expect, test } from "vitest";
import { putBack } from "./put-back";

test.each([
  [
    "Total 40k",
    "Total 400k",
    "Intro\nTotal 400k net\nVenue\nDate",
    "Intro\nTotal 40k\nVenue\nDate",
  ],
  ["a\nb", "a", "a\nlater", "a\nb\nlater"],
  ["a", "a\nwrong line", "a\nwrong line, edited\nlater", "a\nlater"],
  ["a\nold\nc", "a\nnew\nc", "a\nc", "a\nold\nc"],
  ["old", "new", "unrelated", "old\nunrelated"],
])("%j became %j and then %j", (before, after, present, proposed) => {
  expect(putBack(before, after, present)).toBe(proposed);
});
