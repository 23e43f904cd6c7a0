import { closeness, requiredTerms, type Term } from "./terms";

export interface Occurrence {
  position: number;
  closeness: number;
}

/** Where one term is in a node. */
export interface Trace {
  term: Term;
  at: Occurrence[];
}

// The wiki's key, the word and its positions.
const LEXEME = /'.{4}([^']+)':(\S+)/g;

/** Reads a tsvector into the occurrences of each term, by its text. */
export function occurrencesIn(vector: string, terms: readonly Term[]): Map<string, Occurrence[]> {
  const found = new Map(terms.map((term) => [term.text, { term, at: new Map<number, number>() }]));
  for (const [, word = "", positions = ""] of vector.matchAll(LEXEME)) {
    for (const { term, at } of found.values()) {
      const value = closeness(term, word);
      if (value === 0) continue;
      for (const entry of positions.split(",")) {
        const position = Number.parseInt(entry);
        at.set(position, Math.max(value, at.get(position) ?? 0));
      }
    }
  }
  return new Map(
    [...found].map(([text, { at }]) => [
      text,
      [...at].map(([position, value]) => ({ position, closeness: value })),
    ]),
  );
}

export function requiredTraces(
  terms: readonly Term[],
  occurrences: Map<string, Occurrence[]>,
): Trace[] {
  return requiredTerms(terms).map((term) => ({ term, at: occurrences.get(term.text) ?? [] }));
}
