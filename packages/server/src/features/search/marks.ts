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

export function marksIn(text: string, terms: readonly Term[]): Mark[] {
  const sought = requiredTerms(terms).map((term) => ({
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
