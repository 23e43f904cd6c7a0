import { LIMITS } from "@aiwiki/protocol/limits";
import type { Word } from "@aiwiki/protocol/matching/words";
import { lexeme } from "./lexemes";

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
  /** Each word in them, once. */
  words: Iterable<string>;
}

class VectorBuilder {
  readonly positions = new Map<string, number[]>();

  /** Says whether the word's position was kept. */
  add(word: Word, position: number): boolean {
    const fits = position < LAST_POSITION - 1;
    const stored = fits ? position : LAST_POSITION;
    let isKept = this.#addPosition(word.text, stored);
    for (const part of word.parts) isKept = this.#addPosition(part.text, stored) && isKept;
    return isKept && fits;
  }

  #addPosition(text: string, position: number): boolean {
    const positions = this.positions.get(text);
    if (positions?.length === POSITIONS_PER_WORD) return false;
    if (!positions) this.positions.set(text, [position]);
    else if (positions.at(-1) !== position) positions.push(position);
    return true;
  }

  literal(key: string, titleLength = 0): string {
    const entries: string[] = [];
    for (const [text, positions] of this.positions) {
      let entry = lexeme(key, text);
      positions.forEach((position, index) => {
        entry += `${index === 0 ? ":" : ","}${position}${position <= titleLength ? "A" : "B"}`;
      });
      entries.push(entry);
    }
    return entries.join(" ");
  }
}

/** The stretches that hold every phrase which ends at or after `body[lost]`. */
function laterVectors(key: string, body: readonly Word[], lost: number): string[] {
  const vectors: string[] = [];
  for (let end = lost; end < body.length;) {
    const vector = new VectorBuilder();
    const start = Math.max(0, end - LIMITS.queryCharacters.max);
    end = start;
    for (let word = body[end]; word && vector.add(word, end - start + 1); word = body[end])
      end += 1;
    vectors.push(vector.literal(key));
  }
  return vectors;
}

export function vectorsOf(key: string, title: readonly Word[], body: readonly Word[]): Vectors {
  const vector = new VectorBuilder();
  title.forEach((word, index) => vector.add(word, index + 1));
  const titleLiteral = vector.literal(key, title.length);
  let lost = body.length;
  body.forEach((word, index) => {
    if (!vector.add(word, title.length + BODY_GAP + index)) lost = Math.min(lost, index);
  });
  return {
    title: titleLiteral,
    whole: vector.literal(key, title.length),
    later: laterVectors(key, body, lost),
    words: vector.positions.keys(),
  };
}
