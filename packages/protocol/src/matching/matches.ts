import type { MatchRanges } from "../search";
import { isUnspaced, type Word, wordsOf } from "./words";

/** A word to look for, folded as `wordsOf` folds. */
export interface Sought {
  text: string;
  /** Whether a word that only starts with it matches too. */
  isPrefix: boolean;
}

export interface Range {
  start: number;
  end: number;
}

export interface Match<Term> extends Range {
  term: Term;
  /** The word, or the part of one, that matched. */
  text: string;
  /** Which of the text's words it is in. */
  place: number;
}

/** Whether a folded word matches a term. */
type Accepts<Term> = (term: Term, word: string) => boolean;

/** The word, or the part of it, that matches the term. */
function matchIn<Term extends Sought>(
  word: Word,
  term: Term,
  accepts: Accepts<Term>,
): Word | undefined {
  if (word.parts.length === 0) return accepts(term, word.text) ? word : undefined;
  return (
    word.parts.find(({ text }) => text === term.text) ??
    [word, ...word.parts].find(({ text }) => accepts(term, text))
  );
}

/** The matches in a text, word by word. They may overlap. */
export function matchesIn<Term extends Sought>(
  text: string,
  terms: readonly Term[],
  accepts: Accepts<Term>,
): Match<Term>[] {
  const matches: Match<Term>[] = [];
  wordsOf(text).forEach((word, place, words) => {
    for (const term of terms) {
      const found = matchIn(word, term, accepts);
      if (!found) continue;
      // One character of an unspaced script is found as the start of a pair.
      const next = term.isPrefix && isUnspaced(term.text) ? words[place + 1] : undefined;
      const end = next ? Math.min(found.end, next.start) : found.end;
      matches.push({ start: found.start, end, term, text: found.text, place });
    }
  });
  return matches;
}

/** Ranges in order that neither overlap nor touch. */
export function rangesOf(matches: readonly Range[], shift = 0): MatchRanges {
  const ranges: MatchRanges = [];
  for (const { start, end } of [...matches].sort((one, other) => one.start - other.start)) {
    const last = ranges.at(-1);
    if (last && start + shift <= last[1]) last[1] = Math.max(last[1], end + shift);
    else ranges.push([start + shift, end + shift]);
  }
  return ranges;
}

/** Cuts a text at ranges that are in order, and has `mark` draw what lies within each. */
export function markRanges<Marked>(
  text: string,
  ranges: readonly (readonly [number, number])[],
  mark: (stretch: string, start: number) => Marked,
): (string | Marked)[] {
  const pieces: (string | Marked)[] = [];
  let from = 0;
  for (const [start, end] of ranges) {
    pieces.push(text.slice(from, start), mark(text.slice(start, end), start));
    from = end;
  }
  return [...pieces, text.slice(from)];
}
