import { expect, test } from "vitest";
import { marksIn } from "./marks";
import { parseQuery } from "./query";

function termsOf(query) {
  return parseQuery(query).map((word) => ({
    ...word,
    relatives: new Set(),
    compounds: new Set(),
    rarity: 1,
  }));
}

test("a match is marked once, however often the query repeats its word", () => {
  expect(marksIn("0 1 0", termsOf("0 ".repeat(100)))).toMatchObject([{ start: 0 }, { start: 4 }]);
});

test("a match weighs more after any word that comes before it in the query", () => {
  const marks = marksIn("bye, good bye, now bye", termsOf("good bye now bye"));
  const weights = marks.filter(({ sought }) => sought === "bye").map(({ weight }) => weight);
  expect(weights).toEqual([1, 1.5, 1.5]);
});
