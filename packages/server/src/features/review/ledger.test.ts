import { withoutHunk } from "@aiwiki/protocol/diff/hunks";
import { linesOf } from "@aiwiki/protocol/diff/lines";
import fc from "fast-check";
import { expect, test } from "vitest";
import { hunksOf } from "./hunks";
import { advance, cleanLedger, knownText } from "./ledger";

const common = fc.constantFrom("", "", "---", "same");
const edit = (isOwn) =>
  fc.record({
    isOwn,
    at: fc.nat(14),
    removed: fc.nat(3),
    added: fc.array(fc.option(common, { freq: 2 }), { maxLength: 3 }),
  });
const START = "one\n\ntwo\nthree\n\nsame\n\nfour\nsame";

/** A null among the added lines becomes a word of its own, which names its author and its step. */
function play(edits) {
  let [ledger, body_md] = [cleanLedger(0), START];
  for (const { isOwn, at, removed, added } of edits) {
    const lines = added.map(
      (line, index) => line ?? `${isOwn ? "own" : "agent"}${index}v${ledger.version}`,
    );
    const next = linesOf(body_md)
      .toSpliced(at, removed, ...lines)
      .join("\n");
    ledger = advance(ledger, { title: "", body_md }, { title: "", body_md: next }, isOwn);
    body_md = next;
  }
  return { ledger, body_md, hunks: hunksOf("changed", { text: ledger }, { body_md }) };
}

test("others' edits make one net difference, in which each line is blamed on the step that wrote it or a later one", () => {
  const property = fc.property(fc.array(edit(fc.constant(false)), { maxLength: 8 }), (edits) => {
    const { ledger, body_md, hunks } = play(edits);
    expect(knownText(linesOf(body_md), ledger.divergences).lines.join("\n")).toBe(START);
    for (const hunk of hunks) {
      expect(withoutHunk(body_md, hunk)).not.toBeNull();
      for (const [, version] of hunk.after.matchAll(/v(\d)/g))
        expect(hunk.by).toBeGreaterThanOrEqual(Number(version));
    }
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test("no edit of the member's checks a line that someone else wrote, and no hunk is theirs", () => {
  const property = fc.property(fc.array(edit(fc.boolean()), { maxLength: 8 }), (edits) => {
    const { body_md, hunks } = play(edits);
    const agents = (text) => text.match(/agent\w+/g)?.sort();
    expect(agents(hunks.map(({ after }) => after).join())).toEqual(agents(body_md));
    expect(hunks.filter(({ by }) => edits[by].isOwn)).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 3000 });
});

test("reverting the hunks one by one, in any order, leaves nothing to check and the lines that were known", () => {
  const property = fc.property(
    fc.array(edit(fc.constant(false)), { maxLength: 5 }),
    fc.nat(99),
    (edits, pick) => {
      let { ledger, body_md, hunks } = play(edits);
      for (let round = 0; hunks.length > 0; round += 1) {
        expect(round).toBeLessThan(30);
        const next = withoutHunk(body_md, hunks[pick % hunks.length]);
        ledger = advance(ledger, { title: "", body_md }, { title: "", body_md: next }, true);
        body_md = next;
        hunks = hunksOf("changed", { text: ledger }, { body_md });
      }
      expect(body_md.match(/\w+/g)).toEqual(START.match(/\w+/g));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
