import {
  isLoneCharacter,
  isUnspaced,
  repeatsPair,
  type Word,
  wordsOf,
} from "@aiwiki/protocol/matching/words";
import { stopWordsAmong } from "./stop-words";

export interface QueryWord {
  text: string;
  /** As it was typed. */
  written: string;
  /** The words of an identifier, to search for where no node holds it whole. */
  parts: string[];
  /** Its place among the query's words. */
  position: number;
  isPrefix: boolean;
  isStopWord: boolean;
  /** Whether a node that lacks it is still a whole match. */
  isOptional: boolean;
  /** The number of the quoted phrase that it is in. */
  phrase: number | null;
  /** The number of the figure that it is in: a version, date, price or address, whose order matters. */
  figure: number | null;
  /** Whether it is a correction of what was typed. */
  isGuess: boolean;
}

/** From this many words on, a query is a sentence, and its stop words are not what is sought. */
const SENTENCE_WORDS = 4;
const PHRASE = /["“„«]([^"“”„«»]*)["“”»]/g;
const FIGURE = /[\w.+-]+@[\w.-]+|\b\d+(?:[.,:/-]\d+)+\b/g;
const ACRONYM = /^\p{Lu}{2,}$/u;

function piecesOf({ parts }: Word): string[] {
  // The joined tails follow the pieces, and each starts before its neighbour ends.
  const pieces = parts
    .filter(({ start }, index) => start >= (parts[index - 1]?.end ?? 0))
    .map(({ text }) => text);
  // Most nodes hold the single letters and digits of a code such as "k8s".
  const areWords =
    pieces.every(({ length }) => length > 1) || pieces.some((piece) => /\p{L}{3}/u.test(piece));
  return pieces.length > 1 && areWords ? pieces : [];
}

function numberOfHolder(stretches: readonly RegExpExecArray[], { start }: Word): number | null {
  const found = stretches.findIndex(
    ({ 0: text, index }) => start >= index && start < index + text.length,
  );
  return found === -1 ? null : found;
}

/** Whether the words are a question or other sentence, rather than keywords. */
export function isSentence(words: readonly QueryWord[]): boolean {
  return words.some(({ isOptional }) => isOptional);
}

/** A query's words, in order. Only a pair of quotes has a meaning. */
export function parseQuery(query: string): QueryWord[] {
  const phrases = [...query.matchAll(PHRASE)];
  const figures = [...query.matchAll(FIGURE)];
  const words = wordsOf(query);
  const stopWords = stopWordsAmong(words.map(({ text }) => text));
  const hasLowerCase = /\p{Ll}/u.test(query);
  const parsed = words.flatMap((word, position): QueryWord[] => {
    const { text, start, end } = word;
    if (repeatsPair(word, words[position - 1])) return [];
    const written = query.slice(start, end);
    const phrase = numberOfHolder(phrases, word);
    const figure = numberOfHolder(figures, word);
    const isStopWord = stopWords.has(text) && !(hasLowerCase && ACRONYM.test(written));
    const isPrefix = isUnspaced(text)
      ? isLoneCharacter(text)
      : phrase === null && end === query.trimEnd().length;
    const parts = piecesOf(word);
    const traits = { isPrefix, isStopWord, isOptional: false, isGuess: false };
    return [{ text, written, parts, position, phrase, figure, ...traits }];
  });
  const mayBeSentence = parsed.length >= SENTENCE_WORDS || query.includes("?");
  if (!mayBeSentence || parsed.every(({ isStopWord }) => isStopWord)) return parsed;
  return parsed.map((word) => ({ ...word, isOptional: word.isStopWord && word.phrase === null }));
}
