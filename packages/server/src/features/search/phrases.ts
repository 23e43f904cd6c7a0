import { isUnspaced } from "@aiwiki/protocol/matching/words";
import { type RawBuilder, sql } from "kysely";
import { allOf, lexeme } from "./lexemes";
import type { QueryWord } from "./query";

/** A quoted phrase or a figure, as tsqueries. */
export interface Phrase {
  words: string;
  inOrder: string;
}

/** A tsquery for the words as they were typed, one after the other. */
export function inOrder(key: string, words: readonly QueryWord[]): string {
  const steps = words.map(({ text, position, isPrefix }, index) => {
    const previous = words[index - 1];
    const distance = previous ? `<${position - previous.position}>` : "";
    return distance + lexeme(key, text) + (isPrefix && isUnspaced(text) ? ":*" : "");
  });
  return `(${steps.join("")})`;
}

export function phrasesOf(
  key: string,
  words: readonly QueryWord[],
  kind: "phrase" | "figure",
): Phrase[] {
  const numbers = new Set(words.flatMap((word) => word[kind] ?? []));
  return [...numbers].map((number) => {
    const quoted = words.filter((word) => word[kind] === number);
    return {
      words: allOf(quoted.map((word) => inOrder(key, [word]))),
      inOrder: inOrder(key, quoted),
    };
  });
}

/** A condition on a row of `search_nodes`. */
export function holdsPhrases(phrases: readonly Phrase[]): RawBuilder<boolean> {
  if (phrases.length === 0) return sql`true`;
  return sql`not exists (
    select from unnest(${phrases.map((phrase) => phrase.inOrder)}::tsquery[]) phrase
    where not (words @@ phrase or phrase @@ any(later_words)))`;
}
