import type { MatchRanges, SearchHit } from "@aiwiki/protocol/search";
import { closeness, requiredTerms, type Term } from "./terms";
import { isUnspaced, type Word, wordsOf } from "./words";

/** A match in a text. */
export interface Mark {
  start: number;
  end: number;
  /** The word that it is a match for. */
  sought: string;
  weight: number;
}

/** How much more a match counts right after one of the query's previous word. */
const IN_ORDER = 1.5;

/** The word, or the part of it, that matches the term. */
function matchIn(word: Word, term: Term): Word | undefined {
  if (word.parts.length === 0) return closeness(term, word.text) > 0 ? word : undefined;
  return (
    word.parts.find(({ text }) => text === term.text) ??
    [word, ...word.parts].find(({ text }) => closeness(term, text) > 0)
  );
}

/** The words that come right before `text` in the query, which may repeat it. */
function wordsBefore(text: string, terms: readonly Term[]): string[] {
  const places = new Set(terms.filter((term) => term.text === text).map((term) => term.position));
  return [
    ...new Set(terms.filter((term) => places.has(term.position + 1)).map((term) => term.text)),
  ];
}

export function marksIn(text: string, terms: readonly Term[]): Mark[] {
  const sought = requiredTerms(terms).map((term) => ({
    term,
    before: wordsBefore(term.text, terms),
  }));
  const marks: Mark[] = [];
  // For each word of the query, the last word of the text that matched it.
  const lastMatch = new Map<string, number>();
  wordsOf(text).forEach((word, index, words) => {
    for (const { term, before } of sought) {
      const found = matchIn(word, term);
      if (!found) continue;
      const continues = before.some((other) => (lastMatch.get(other) ?? -Infinity) >= index - 1);
      const weight = term.rarity * closeness(term, found.text) * (continues ? IN_ORDER : 1);
      // One character of an unspaced script is found as the start of a pair.
      const next = term.isPrefix && isUnspaced(term.text) ? words[index + 1] : undefined;
      const end = Math.min(found.end, next?.start ?? Infinity);
      marks.push({ start: found.start, end, sought: term.text, weight });
      lastMatch.set(term.text, index);
    }
  });
  return marks.sort((one, other) => one.start - other.start);
}

/** Ranges that neither overlap nor touch. */
export function rangesOf(marks: readonly Mark[], shift = 0): MatchRanges {
  const ranges: MatchRanges = [];
  for (const { start, end } of marks) {
    const last = ranges.at(-1);
    if (last && start + shift <= last[1]) last[1] = Math.max(last[1], end + shift);
    else ranges.push([start + shift, end + shift]);
  }
  return ranges;
}

/** The highlighted words of a hit: its title's, then its snippet's. */
export function highlightsOf({ title, title_ranges, snippet }: SearchHit): string[] {
  return [
    ...title_ranges.map((range) => title.slice(...range)),
    ...snippet.ranges.map((range) => snippet.text.slice(...range)),
  ];
}
