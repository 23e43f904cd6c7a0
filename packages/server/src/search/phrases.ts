import { type RawBuilder, sql } from "kysely";
import { allOf, lexeme } from "./lexemes";
import type { QueryWord } from "./query";

/** A quoted phrase, as tsqueries. */
export interface Phrase {
  words: string;
  inOrder: string;
}

export function phrasesOf(key: string, words: readonly QueryWord[]): Phrase[] {
  const numbers = new Set(words.flatMap(({ phrase }) => phrase ?? []));
  return [...numbers].map((number) => {
    const quoted = words.filter(({ phrase }) => phrase === number);
    const lexemes = quoted.map(({ text, isPrefix }) => lexeme(key, text) + (isPrefix ? ":*" : ""));
    const steps = quoted.map(({ position }, index) => {
      const previous = quoted[index - 1];
      return `${previous ? `<${position - previous.position}>` : ""}${lexemes[index]}`;
    });
    return { words: allOf(lexemes), inOrder: `(${steps.join("")})` };
  });
}

/** A condition on a row of `search_nodes`. */
export function holdsPhrases(phrases: readonly Phrase[]): RawBuilder<boolean> {
  if (phrases.length === 0) return sql`true`;
  return sql`not exists (
    select from unnest(${phrases.map(({ inOrder }) => inOrder)}::tsquery[]) phrase
    where not (words @@ phrase or phrase @@ any(later_words)))`;
}
