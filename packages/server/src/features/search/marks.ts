import { matchesIn, type Range } from "@aiwiki/protocol/matching/matches";
import { closeness, requiredTerms, type Term } from "./terms";

/** A match in a text, weighed. */
export interface Mark extends Range {
  /** The word that it is a match for. */
  sought: string;
  weight: number;
}

/** How much more a match counts right after one of the query's previous word. */
const IN_ORDER = 1.5;

/** The words that come right before `text` in the query, which may repeat it. */
function wordsBefore(text: string, terms: readonly Term[]): string[] {
  const places = new Set(terms.filter((term) => term.text === text).map((term) => term.position));
  return [
    ...new Set(terms.filter((term) => places.has(term.position + 1)).map((term) => term.text)),
  ];
}

/** What some matches are worth together. Each term counts once, and repeats break ties. */
export function worth(marks: readonly Mark[]): number {
  const best = new Map<string, number>();
  for (const { sought, weight } of marks) best.set(sought, Math.max(best.get(sought) ?? 0, weight));
  return (
    [...best.values()].reduce((total, weight) => total + weight, 0) * (1 + marks.length / 1000)
  );
}

export function marksIn(text: string, terms: readonly Term[]): Mark[] {
  if (terms.length === 0) return [];
  const doubtful = terms.filter(({ isGuess, isOptional }) => isGuess && isOptional);
  const sought = [...requiredTerms(terms), ...doubtful].map((term) => ({
    ...term,
    before: wordsBefore(term.text, terms),
  }));
  // For each word of the query, the last word of the text that matched it.
  const lastPlace = new Map<string, number>();
  const matches = matchesIn(text, sought, (term, word) => closeness(term, word) > 0);
  const marks = matches.map(({ start, end, term, text: word, place }) => {
    const continues = term.before.some((other) => {
      const last = lastPlace.get(other);
      return last === place || last === place - 1;
    });
    lastPlace.set(term.text, place);
    const weight = term.rarity * closeness(term, word) * (continues ? IN_ORDER : 1);
    return { start, end, sought: term.text, weight };
  });
  return marks.sort((one, other) => one.start - other.start);
}
