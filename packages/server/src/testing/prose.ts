import fc from "fast-check";

/** Text of exactly this many bytes that repeats little, so that it compresses no better than prose. */
export function prose(length: number, seed = 1): string {
  let state = seed * 7919 + 1;
  let text = "";
  while (text.length < length) {
    state = (state * 48_271) % 2_147_483_647;
    text += (state % 50_000).toString(36) + (state % 61 === 0 ? ".\n\n" : " ");
  }
  return text.slice(0, length).replace(/\s$/, ".");
}

interface Splice {
  /** From 0 at the text's start to 1 at its end. */
  at: number;
  removed: number;
  inserted: string;
}

// 😀 and 😁 share their first half, 😀 and 🈀 their second.
const PIECES = ["a", " ", "\n", "é", "漢", "😀", "😁", "🈀", '"', "\\", ",", "[0,1]", prose(40)];

export const editsArbitrary: fc.Arbitrary<Splice[]> = fc.array(
  fc.record({
    at: fc.oneof(
      fc.constantFrom(0, 1),
      fc.nat(100).map((percent) => percent / 100),
    ),
    removed: fc.oneof(fc.nat(3), fc.nat(60)),
    inserted: fc.string({ unit: fc.constantFrom(...PIECES) }),
  }),
  { minLength: 1, maxLength: 3 },
);

export function applyEdits(text: string, edits: readonly Splice[]): string {
  const characters = Array.from(text);
  for (const { at, removed, inserted } of edits) {
    characters.splice(
      Math.max(0, Math.round(at * (characters.length - removed))),
      removed,
      inserted,
    );
  }
  return characters.join("");
}
