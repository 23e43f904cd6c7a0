import type { MatchRanges, SearchHit } from "@aiwiki/protocol/search";
import { closeness, type Term } from "./terms";
import { type Word, wordsOf } from "./words";

/** A match in a text. */
interface Mark {
  start: number;
  end: number;
  term: Term;
  weight: number;
}

const SENTENCE_START = /\n|[.!?] |[。！？]/g;
/** How much more a match counts right after one of the query's previous word. */
const IN_ORDER = 1.5;
const ELLIPSIS = "…";

/** The word, or the part of it, that matches the term. */
function matchIn(word: Word, term: Term): Word | undefined {
  if (word.parts.length === 0) return closeness(term, word.text) > 0 ? word : undefined;
  return (
    word.parts.find(({ text }) => text === term.text) ??
    [word, ...word.parts].find(({ text }) => closeness(term, text) > 0)
  );
}

function marksIn(text: string, terms: readonly Term[]): Mark[] {
  const sought = terms.filter(({ isOptional }) => !isOptional);
  const marks: Mark[] = [];
  // For each place in the query, the last word of the text that matched there.
  const lastMatch = new Map<number, number>();
  wordsOf(text).forEach((word, index) => {
    for (const term of sought) {
      const found = matchIn(word, term);
      if (!found) continue;
      const continues = (lastMatch.get(term.position - 1) ?? -Infinity) >= index - 1;
      const weight = term.rarity * closeness(term, found.text) * (continues ? IN_ORDER : 1);
      marks.push({ start: found.start, end: found.end, term, weight });
      lastMatch.set(term.position, index);
    }
  });
  return marks.sort((one, other) => one.start - other.start);
}

function rangesOf(marks: readonly Mark[], shift: number): MatchRanges {
  const ranges: MatchRanges = [];
  for (const { start, end } of marks) {
    const last = ranges.at(-1);
    if (last && start + shift <= last[1]) last[1] = Math.max(last[1], end + shift);
    else ranges.push([start + shift, end + shift]);
  }
  return ranges;
}

/** Each term counts once, and repeats break ties. */
function worth(marks: readonly Mark[]): number {
  const best = new Map<Term, number>();
  for (const { term, weight } of marks) best.set(term, Math.max(best.get(term) ?? 0, weight));
  return [...best.values()].reduce((total, weight) => total + weight, marks.length / 1000);
}

/** The offsets from the first to the last match of the best passage of at most `length`. */
function bestPassage(marks: readonly Mark[], length: number): [number, number] {
  let best = { worth: 0, start: 0, end: 0 };
  let next = 0;
  marks.forEach(({ start, end }, first) => {
    next = Math.max(next, first + 1);
    while ((marks[next]?.end ?? Infinity) - start <= length) next += 1;
    const found = worth(marks.slice(first, next));
    if (found > best.worth) best = { worth: found, start, end: marks[next - 1]?.end ?? end };
  });
  return [best.start, best.end];
}

/** Where to begin so as to show `first`: its sentence's start if that is after `earliest`. */
function openingAt(text: string, earliest: number, first: number): number {
  const from = Math.max(0, earliest);
  const before = text.slice(from, first);
  const sentence = [...before.matchAll(SENTENCE_START)].at(-1);
  if (sentence) return from + sentence.index + sentence[0].length;
  if (from === 0) return 0;
  const space = before.indexOf(" ", before.length / 2);
  return space === -1 ? first : from + space + 1;
}

export function matchRanges(text: string, terms: readonly Term[]): MatchRanges {
  return rangesOf(marksIn(text, terms), 0);
}

/** The passage with the most matches, on one line and of about `length` characters at most. */
export function snippetOf(
  body: string,
  terms: readonly Term[],
  length: number,
): SearchHit["snippet"] {
  const text = body.trim().replace(/\s{2,}|[^\S \n]/g, (gap) => (gap.includes("\n") ? "\n" : " "));
  const marks = marksIn(text, terms);
  const [first, last] = bestPassage(marks, length);
  const start =
    text.length <= length ? 0 : openingAt(text, Math.max(last - length, first - length / 2), first);
  let end = start + length;
  if (end < text.length) {
    const space = Math.max(text.lastIndexOf(" ", end), text.lastIndexOf("\n", end));
    if (space >= Math.max(last, start + length / 2)) end = space;
    else if (!text.slice(start, end).isWellFormed()) end -= 1;
  }
  const lead = start > 0 ? ELLIPSIS : "";
  const shown = marks.filter((mark) => mark.start >= start && mark.end <= end);
  return {
    text: lead + text.slice(start, end).replaceAll("\n", " ") + (end < text.length ? ELLIPSIS : ""),
    ranges: rangesOf(shown, lead.length - start),
  };
}
