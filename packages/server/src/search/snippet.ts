import type { MatchRanges, SearchHit } from "@aiwiki/protocol/search";
import { closeness, type Term } from "./terms";
import { type Word, wordsOf } from "./words";

/** A match in a text. */
interface Mark {
  start: number;
  end: number;
  term: Term;
  weight: number;
  /** Whether it comes right after a match of the query's previous word. */
  continues: boolean;
}

const SENTENCE_START = /\n|[.!?] |[。！？]/g;
const ELLIPSIS = "…";

function matchIn(word: Word, terms: readonly Term[]): Omit<Mark, "continues">[] {
  const marks: Omit<Mark, "continues">[] = [];
  for (const term of terms) {
    const part = word.parts.find(({ text }) => text === term.text);
    const found = part ?? [word, ...word.parts].find(({ text }) => closeness(term, text) > 0);
    if (!found) continue;
    const weight = term.rarity * closeness(term, found.text);
    marks.push({ start: found.start, end: found.end, term, weight });
  }
  return marks;
}

function marksIn(text: string, terms: readonly Term[]): Mark[] {
  const sought = terms.filter(({ isOptional }) => !isOptional);
  const marks: Mark[] = [];
  let previous: Omit<Mark, "continues">[] = [];
  for (const word of wordsOf(text)) {
    const matched = matchIn(word, sought);
    for (const mark of matched) {
      const continues = previous.some(({ term }) => term.position + 1 === mark.term.position);
      marks.push({ ...mark, continues });
    }
    previous = matched;
  }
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

/** Each term counts once, and double where it is in the query's order. Repeats break ties. */
function worth(marks: readonly Mark[]): number {
  const best = new Map<Term, number>();
  for (const { term, weight, continues } of marks) {
    best.set(term, Math.max(best.get(term) ?? 0, continues ? weight * 1.5 : weight));
  }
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
