import type { Range } from "@aiwiki/protocol/matching/matches";
import { type Mark, marksIn, worth } from "./marks";
import { sentencesOf } from "./sentences";
import { rarityOf, type Term } from "./terms";

/** A text's best passage with what surrounds it, from which snippets are cut. */
export interface Excerpt {
  text: string;
  marks: Mark[];
  sentences: Range[];
  /** The offset of the passage's first match. */
  anchor: number;
}

/** In a text with more matches than this, not every one is tried as the start of the passage. */
const DENSE_MARKS = 1000;
/** A sentence leans on those around it for its subject: matches this near count too, for less. */
const SURROUNDINGS = [
  { characters: 150, weight: 0.3 },
  { characters: 500, weight: 0.5 },
];

type PlacedMark = Mark & { sentence: Range };

/** Gives each mark its sentence. A word that is all over this text says little about where to look. */
function placed(marks: readonly Mark[], sentences: readonly Range[]): PlacedMark[] {
  const holders = new Map<string, Set<Range>>();
  let index = 0;
  const inSentences = marks.map((mark) => {
    while ((sentences[index + 1]?.start ?? Infinity) <= mark.start) index += 1;
    const sentence = sentences[index] ?? mark;
    holders.set(mark.sought, (holders.get(mark.sought) ?? new Set<Range>()).add(sentence));
    return { start: mark.start, end: mark.end, sought: mark.sought, weight: mark.weight, sentence };
  });
  for (const mark of inSentences) {
    mark.weight *= Math.sqrt(rarityOf(holders.get(mark.sought)?.size ?? 0, sentences.length));
  }
  return inSentences;
}

/** The marks that lie from `start` to `end`, found by walking out from one that does. */
function marksAround(marks: readonly Mark[], index: number, start: number, end: number): Mark[] {
  let [from, to] = [index, index + 1];
  while ((marks[from - 1]?.start ?? -Infinity) >= start) from -= 1;
  while ((marks[to]?.end ?? Infinity) <= end) to += 1;
  return marks.slice(from, to);
}

function bestAnchor(marks: readonly PlacedMark[], length: number): number {
  const stride = marks.length > DENSE_MARKS ? length / 4 : 0;
  let best = { score: 0, start: 0 };
  let nextTry = 0;
  marks.forEach(({ start, sentence }, index) => {
    if (start < nextTry) return;
    const end = Math.min(sentence.end, start + length);
    nextTry = Math.max(start + stride, end === sentence.end ? end : 0);
    let score = worth(marksAround(marks, index, start, Math.max(end, start + stride)));
    for (const { characters, weight } of SURROUNDINGS) {
      score += weight * worth(marksAround(marks, index, start - characters, end + characters));
    }
    if (score > best.score) best = { score, start };
  });
  return best.start;
}

/** Enough of a body, around the sentence that matches best, for a snippet of up to `length`. */
export function excerptOf(body: string, terms: readonly Term[], length: number): Excerpt {
  const text = body.trim().replace(/\s{2,}|[^\S \n]/g, (gap) => (gap.includes("\n") ? "\n" : " "));
  // No snippet reaches a cut end, so none takes it for the body's own.
  const margin = 2 * length + 1;
  const matches = marksIn(text, terms);
  const sentences = sentencesOf(matches.length > 0 ? text : text.slice(0, margin));
  const marks = placed(matches, sentences);
  const anchor = bestAnchor(marks, length);
  const [from, to] = [Math.max(0, anchor - margin), anchor + margin];
  return {
    text: text.slice(from, to),
    marks: marks
      .filter(({ start }) => Math.abs(start - anchor) <= length)
      .map(({ start, end, sought, weight }) => ({
        start: start - from,
        end: end - from,
        sought,
        weight,
      })),
    sentences: sentences
      .filter(({ start, end }) => end > from && start < to)
      .map(({ start, end }) => ({
        start: Math.max(start, from) - from,
        end: Math.min(end, to) - from,
      })),
    anchor: anchor - from,
  };
}
