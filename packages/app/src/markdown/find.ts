import { foldText } from "@aiwiki/protocol/text";

const WORD = /[\p{L}\p{N}\p{M}]+/gu;
// Chinese and Japanese put no spaces between words.
const UNSPACED = /^[\u3040-\u30ff\u3400-\u9fff]/;

/** The distinct words of a `find` parameter, without case and accents. */
export function findTerms(find: string): string[] {
  return [...new Set(foldText(find).match(WORD))].slice(0, 32);
}

/** Start and end of each word that begins with a term. A part of camelCase counts as a word. */
export function matchRanges(text: string, terms: readonly string[]): [number, number][] {
  const ranges: [number, number][] = [];
  for (const { 0: word, index } of text.matchAll(WORD)) {
    const folded = foldText(word);
    if (!terms.some((term) => folded.includes(term))) continue;
    for (let at = 0; at < word.length; at += 1) {
      const length = matchLength(word, at, terms);
      if (length === 0) continue;
      ranges.push([index + at, index + at + length]);
      at += length - 1;
    }
  }
  return ranges;
}

function matchLength(word: string, at: number, terms: readonly string[]): number {
  const rest = word.slice(at, at + 200);
  const unspaced = UNSPACED.test(rest);
  const startsPart = at === 0 || /^(?:[^\p{Lu}]\p{Lu}|[\u3040-\u9fff].)/u.test(word.slice(at - 1));
  if (!unspaced && !startsPart) return 0;
  const folded = foldText(rest);
  const term = terms.find(
    (one) => folded.startsWith(one) && (one.length > 2 || unspaced || folded === one),
  );
  if (term === undefined) return 0;
  let length = 1;
  while (foldText(rest.slice(0, length)).length < term.length) length += 1;
  // A mark takes in the rest of its word, but not the next part of camelCase.
  return unspaced
    ? length
    : length + (/^[\p{Ll}\p{M}]*/u.exec(rest.slice(length))?.[0].length ?? 0);
}

/** The index of the first text with the most different matches, or -1 if none has any. */
export function bestMatch(texts: readonly string[], terms: readonly string[]): number {
  let best = { index: -1, count: 0 };
  texts.forEach((text, index) => {
    const count = terms.filter((term) => matchRanges(text, [term]).length > 0).length;
    if (count > best.count) best = { index, count };
  });
  return best.index;
}
