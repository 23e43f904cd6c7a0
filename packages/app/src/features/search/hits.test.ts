import { expect, test } from "vitest";
import { matchedWords, shortPathText, stepChoice } from "./hits";

test("the Page is given the words that matched, not those typed", () => {
  const snippet = {
    text: "Policies and policies",
    ranges: [
      [0, 8],
      [13, 21],
    ],
  };
  const hit = { title: "Retention", title_ranges: [[0, 9]], snippet };
  expect(matchedWords(hit, "retension policy")).toBe("retention policies");
  expect(matchedWords({ ...hit, title_ranges: [], snippet: { text: "", ranges: [] } }, "c++")).toBe(
    "c++",
  );
});

test("a deep path keeps its nearest ancestors", () => {
  const path = ["Root", "A", "B"].map((title) => ({ id: title, title }));
  expect(shortPathText(path.slice(0, 2))).toBe("Root / A");
  expect(shortPathText(path)).toBe("… / A / B");
});

test.each([
  [-1, "ArrowDown", 3, 0],
  [2, "ArrowDown", 3, 0],
  [-1, "ArrowUp", 3, 2],
  [1, "ArrowUp", 3, 0],
  [-1, "ArrowDown", 0, -1],
])("from row %i, %s among %i rows chooses %i", (index, key, count, expected) => {
  expect(stepChoice(index, key, count)).toBe(expected);
});
