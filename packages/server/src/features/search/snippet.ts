import { rangesOf } from "@aiwiki/protocol/matching/matches";
import type { SearchHit } from "@aiwiki/protocol/search";
import { type Mark, marksIn } from "./marks";
import type { Term } from "./terms";

type Snippet = SearchHit["snippet"];

const SENTENCE_START = /\n|[.!?] |[。！？]/g;
const ELLIPSIS = "…";
/** In a text with more matches than this, not every one is tried as the start of the passage. */
const DENSE_MARKS = 1000;

/** Each term counts once, and repeats break ties. */
function worth(marks: readonly Mark[]): number {
  const best = new Map<string, number>();
  for (const { sought, weight } of marks) best.set(sought, Math.max(best.get(sought) ?? 0, weight));
  return [...best.values()].reduce((total, weight) => total + weight, marks.length / 1000);
}

/** The offsets from the first to the last match of the best passage of at most `length`. */
function bestPassage(marks: readonly Mark[], length: number): [number, number] {
  let best = { worth: 0, start: 0, end: 0 };
  const stride = marks.length > DENSE_MARKS ? length / 4 : 0;
  let lastTried = -Infinity;
  let next = 0;
  marks.forEach(({ start, end }, first) => {
    if (start < lastTried + stride) return;
    lastTried = start;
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

function cut(text: string, marks: readonly Mark[], length: number): Snippet {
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

/** The passage with the most matches, on one line and of about `length` characters at most. */
export function snippetOf(body: string, terms: readonly Term[], length: number): Snippet {
  const text = body.trim().replace(/\s{2,}|[^\S \n]/g, (gap) => (gap.includes("\n") ? "\n" : " "));
  return cut(text, marksIn(text, terms), length);
}

/** The best of a snippet. Rarity is no longer known, so a longer word counts for more. */
export function shortenSnippet({ text, ranges }: Snippet, length: number): Snippet {
  const marks = ranges.map(([start, end]) => {
    return { start, end, sought: text.slice(start, end).toLowerCase(), weight: end - start };
  });
  return cut(text, marks, length);
}
