import fc from "fast-check";
import { expect, test } from "vitest";
import { lineSpans } from "./lines";
import { mergeTexts } from "./merge";

/** A letter is a line, and a dot a blank one. */
const text = (letters) => Array.from(letters, (letter) => letter.replace(".", "")).join("\n");

test.each([
  ["an edit and an append", "a.B", "a.b", "a.B.c", "a.b.c"],
  ["edits of neighbouring lines", "Ab", "ab", "Ac", "ac"],
  ["a line added right after an edited one", "A", "a", "Ab", "ab"],
  ["a line added right before an edited one", "A", "a", "bA", "ba"],
  ["a paragraph between two that stay", "a.B.d", "a.d", "a.B.c.d", "a.c.d"],
  ["the first paragraph, with another after it", "A", "", "A.b", "b"],
  ["two paragraphs, each removed by one side", "a.B.c", "a.c", "a.B", "a"],
  ["a line among lines that go", "aBC", "a", "aBxC", "ax"],
  ["a line that comes back beside an edited one", "ac", "abc", "aC", "abC"],
  ["an edit that both made", "AbC", "abc", "abC", "abc"],
  ["the one copy of a block that was edited", "xay.xAy", "xay.xay", "z.xay.xAy", "z.xay.xay"],
])("merges %s", (_, base, ours, theirs, merged) => {
  expect(mergeTexts(text(base), text(ours), text(theirs))).toBe(text(merged));
});

test.each([
  ["the same line", "aB", "ab", "aC"],
  ["a line that the other side removed", "aB", "ab", "a"],
  ["a line that goes, which the other side edited", "aB", "a", "aC"],
  ["two insertions at one place", "ac", "abc", "axc"],
  ["one of two equal lines, each", "axxb", "axb", "axbc"],
  ["a block that has been copied since", "xAy", "xay", "xAyxAy"],
  ["a line that the other side has typed again elsewhere", "ac", "abc", "acb"],
  ["a line that goes, which the other side moved", "Xabc", "abc", "abcX"],
])("does not guess at %s", (_, base, ours, theirs) => {
  expect(mergeTexts(text(base), text(ours), text(theirs))).toBeNull();
});

const fewLines = fc.array(fc.constantFrom("", "a", "b", "c", "d", "e"), { maxLength: 12 });

test("the spans turn any text into any other", () => {
  const property = fc.property(fewLines, fewLines, (before, after) => {
    const lines = [...before];
    for (const { from, to } of lineSpans(before, after).reverse())
      lines.splice(from[0], from[1] - from[0], ...after.slice(...to));
    expect(lines).toEqual(after);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test("taking an edit back drops and repeats no line that a later edit wrote, and leaves none of its own", () => {
  const edits = fc.array(fc.tuple(fc.nat(12), fc.nat(2), fc.nat(2)), {
    minLength: 1,
    maxLength: 3,
  });
  const edited = (lines, list, author) =>
    list.reduce(
      (all, [at, removed, added], edit) =>
        all.toSpliced(at, removed, ...Array.from({ length: added }, (_, n) => author + edit + n)),
      lines,
    );
  const by = (author, lines) => lines.filter((line) => line.startsWith(author));
  let merges = 0;
  const property = fc.property(fewLines, edits, edits, (start, undone, kept) => {
    const base = edited(start, undone, "undone");
    const current = edited(base, kept, "kept");
    const merged = mergeTexts(...[base, start, current].map((lines) => lines.join("\n")));
    if (merged === null) return;
    merges += 1;
    expect(by("kept", merged.split("\n"))).toEqual(by("kept", current));
    expect(by("undone", merged.split("\n"))).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 3000 });
  expect(merges).toBeGreaterThan(1500);
});
