import fc from "fast-check";
import { expect, test } from "vitest";
import { compareInSlices, comparisonSteps } from "./compare";
import { foldLines } from "./folds";
import { withNamedLinks } from "./named-links";

function compare(before, after) {
  const steps = comparisonSteps(before, after);
  for (let pauses = 0; ; pauses++) {
    const step = steps.next();
    if (step.done) return { ...step.value, pauses };
  }
}

function marked({ lines }, kind) {
  return lines
    .filter((line) => line.kind === kind)
    .flatMap(({ text, marks }) => marks.map((mark) => text.slice(...mark)));
}

/** The text that is left without the lines of one kind. */
function without({ lines }, kind) {
  return lines
    .filter((line) => line.kind !== kind)
    .map(({ text, continues }, index) => (continues || index === 0 ? text : `\n${text}`))
    .join("");
}

function numbered(count, line) {
  return Array.from({ length: count }, (_, n) => line(n));
}

test.each([
  ["Keep logs for thirty days.", "Keep logs for ninety long days.", ["thirty"], ["ninety long"]],
  ["A reunião é hoje", "A sessão é hoje", ["reunião"], ["sessão"]],
  ["我们的备份策略", "我们的恢复策略", ["备份"], ["恢复"]],
  ["It is 😀 now", "It is 😁 now", ["😀"], ["😁"]],
  ["one two\nthree four", "one\ntwo three new four", [], ["new"]],
  ["The fee: 10", "The fee:\u00a010", [], ["\u00a0"]],
  [`${"k".repeat(64)}one`, `${"k".repeat(64)}two`, ["one"], ["two"]],
  ["Nothing in common here", "Quite another sentence", [], []],
])("marks the changed words of %j", (before, after, removed, added) => {
  const comparison = compare(before, after);
  expect([marked(comparison, "removed"), marked(comparison, "added")]).toEqual([removed, added]);
});

test("both texts can be read back from any comparison, with marks in order", () => {
  const word = fc.constantFrom("a ", "b ", "cd", "😀", "\n", "\n\n", " ", "x".repeat(1499));
  const text = fc.array(word, { maxLength: 900, size: "max" }).map((words) => words.join(""));
  fc.assert(
    fc.property(text, text, (before, after) => {
      const comparison = compare(before, after);
      expect(without(comparison, "added")).toBe(before);
      expect(without(comparison, "removed")).toBe(after);
      for (const { text: piece, marks } of comparison.lines) {
        const edges = [0, ...marks.flat(), piece.length];
        expect(edges).toEqual(edges.toSorted((a, b) => a - b));
        expect(piece.isWellFormed()).toBe(true);
      }
    }),
    { seed: 5, numRuns: 40 },
  );
});

test("thousands of changes in one 100 KB line are all found, in many short steps", () => {
  const line = (verb) => numbered(4000, (n) => `item${n} ${verb} in the list`).join(" ");
  const comparison = compare(line("was"), line("is"));
  expect(marked(comparison, "added")).toEqual(numbered(4000, () => "is"));
  expect(comparison.pauses).toBeGreaterThan(25);
  expect(comparison.lines.every(({ text }) => text.length <= 1500)).toBe(true);
});

test("a long insertion leaves the lines around it unchanged", () => {
  const old = numbered(500, (n) => `old ${n}`);
  const now = old.toSpliced(100, 0, ...numbered(2000, (n) => `new ${n}`));
  expect(compare(old.join("\n"), now.join("\n"))).toMatchObject({ added: 2000, removed: 0 });
});

test("the sliced comparison gives the same result", async () => {
  const [before, after] = ["was", "is"].map((verb) =>
    numbered(2000, (n) => `${n} ${verb} here`).join("\n"),
  );
  const sliced = await new Promise((resolve) => compareInSlices(before, after, resolve));
  expect(sliced.lines).toEqual(compare(before, after).lines);
});

test("unchanged lines away from a change are folded until opened", () => {
  const old = numbered(20, String);
  const { lines } = compare(old.join("\n"), old.with(10, "new").join("\n"));
  const shown = (opened) =>
    foldLines(lines, new Set(opened))
      .map((row) => row.line?.text ?? `(${row.folded})`)
      .join(" ");
  expect(shown([])).toBe("(8) 8 9 10 new 11 12 (7)");
  expect(shown([0])).toBe("0 1 2 3 4 5 6 7 8 9 10 new 11 12 (7)");
});

test("a link in a diff names its target", () => {
  const id = "a1b2c3d4-0000-4000-8000-000000000000";
  expect(withNamedLinks(`[[node:${id}|cost]] [[node:constructor]]`, { [id]: "US$&co" })).toBe(
    "[[node:a1b2c3d4 US$&co|cost]] [[node:constructor]]",
  );
});
