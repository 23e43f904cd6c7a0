import { matchesIn, type Match, type Sought } from "./matches";
import { isLoneCharacter, isUnspaced, repeatsPair, wordsOf } from "./words";

const MOST_TERMS = 32;
const SHORTEST_PREFIX = 3;

/** The distinct words to find on a page. */
export function findTerms(find: string): Sought[] {
  const words = wordsOf(find).filter((word, index, all) => !repeatsPair(word, all[index - 1]));
  return [...new Set(words.map(({ text }) => text))].slice(0, MOST_TERMS).map((text) => ({
    text,
    isPrefix: isUnspaced(text) ? isLoneCharacter(text) : text.length >= SHORTEST_PREFIX,
  }));
}

/** Each word, or part of an identifier, that is a term or starts with one. */
export function findMatches(text: string, terms: readonly Sought[]): Match<Sought>[] {
  return matchesIn(text, terms, (term, word) =>
    term.isPrefix ? word.startsWith(term.text) : word === term.text,
  );
}
