import fc from "fast-check";
import { expect, test } from "vitest";
import { applyEdits, editsArbitrary, prose } from "../../../testing/prose";
import { differenceOf, rebuildText } from "./difference";

const asStored = (difference) => JSON.parse(Buffer.from(JSON.stringify(difference)).toString());

test("every text of a series is rebuilt exactly from the last one", () => {
  const start = fc.oneof(
    fc.nat(600).map((length) => prose(length)),
    fc.nat(200).map((count) => "😀".repeat(count)),
  );
  fc.assert(
    fc.property(
      start,
      fc.array(editsArbitrary, { maxLength: 30, size: "max" }),
      (first, series) => {
        const texts = [first];
        for (const edits of series) texts.push(applyEdits(texts.at(-1), edits));
        const chain = series.map((_, at) => asStored(differenceOf(texts[at], texts[at + 1])));
        expect(texts.map((_, at) => rebuildText(chain.slice(at), texts.at(-1)))).toEqual(texts);
      },
    ),
    { seed: 14, numRuns: 300 },
  );
});

const body = prose(80_000);
const middle = body.length / 2;
test.each([
  ["an append", `${body}\n\nMore.`],
  ["edits at both ends", `New ${body.slice(5, -5)} end`],
  ["a cut in the middle", body.slice(0, middle) + body.slice(middle + 10)],
  ["swapped halves", body.slice(middle) + body.slice(0, middle)],
])("after %s, the older text costs a few bytes", (_, edited) => {
  expect(JSON.stringify(differenceOf(body, edited)).length).toBeLessThan(60);
});
