import { expect, test } from "vitest";
import { lineOfText } from "./text";

test("a line is measured once its accents are composed", () => {
  const longest = "ᾂ".repeat(200);
  expect(lineOfText(200).parse(longest.normalize("NFD"))).toBe(longest);
  expect(lineOfText(199).safeParse(longest.normalize("NFD")).success).toBe(false);
});

test("a line of a million accents is refused", () => {
  const { error } = lineOfText(200).safeParse(`a${"\u0301\u0316".repeat(500_000)}`);
  expect(error.issues).toMatchObject([{ message: "must be 1 to 200 characters" }]);
});
