import { LIMITS } from "@aiwiki/protocol/limits";
import { lexeme } from "./lexemes";
import type { Word } from "./words";

// What a tsvector can hold. Positions start at 1, and all past the last are stored as the last.
const LAST_POSITION = 16_383;
const POSITIONS_PER_WORD = 255;

/** Leaves a gap after the title, so that no phrase runs on into the body. */
const BODY_GAP = 2;

/** A node's tsvectors, as literals. */
export interface Vectors {
  title: string;
  /** Title with weight A, body with weight B. */
  whole: string;
  /** Overlapping stretches of a long body whose positions `whole` could not keep, for phrases. */
  later: string[];
}

class VectorBuilder {
  readonly positions = new Map<string, string[]>();

  /** Says whether the word's position was kept. */
  add(word: Word, position: number, weight: string): boolean {
    const fits = position < LAST_POSITION - 1;
    const entry = `${fits ? position : LAST_POSITION}${weight}`;
    for (const part of word.parts) this.#addEntry(part.text, entry);
    return this.#addEntry(word.text, entry) && fits;
  }

  #addEntry(text: string, entry: string): boolean {
    const entries = this.positions.get(text);
    if (entries?.length === POSITIONS_PER_WORD) return false;
    if (!entries) this.positions.set(text, [entry]);
    else if (entries.at(-1) !== entry) entries.push(entry);
    return true;
  }

  literal(key: string): string {
    let literal = "";
    for (const [text, entries] of this.positions) literal += `${lexeme(key, text)}:${entries} `;
    return literal;
  }
}

/** The stretches that hold every phrase which ends at or after `body[lost]`. */
function laterVectors(key: string, body: readonly Word[], lost: number): string[] {
  const vectors: string[] = [];
  for (let end = lost; end < body.length;) {
    const vector = new VectorBuilder();
    const start = Math.max(0, end - LIMITS.queryCharacters.max);
    const stretch = body.slice(start, start + LAST_POSITION);
    const next = stretch.findIndex((word, index) => !vector.add(word, index + 1, ""));
    end = next === -1 ? body.length : start + next;
    vectors.push(vector.literal(key));
  }
  return vectors;
}

export function vectorsOf(key: string, title: readonly Word[], body: readonly Word[]): Vectors {
  const vector = new VectorBuilder();
  title.forEach((word, index) => vector.add(word, index + 1, "A"));
  const titleLiteral = vector.literal(key);
  let lost = body.length;
  body.forEach((word, index) => {
    if (!vector.add(word, title.length + BODY_GAP + index, "B")) lost = Math.min(lost, index);
  });
  return { title: titleLiteral, whole: vector.literal(key), later: laterVectors(key, body, lost) };
}
