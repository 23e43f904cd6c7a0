import { type Range, rangesOf } from "@aiwiki/protocol/matching/matches";
import type { SearchHit } from "@aiwiki/protocol/search";
import type { Excerpt } from "./excerpt";
import { type Mark, worth } from "./marks";

const ELLIPSIS = "…";
const MOST_STARTS_TRIED = 16;

function marksWithin(marks: readonly Mark[], { start, end }: Range): Mark[] {
  return marks.filter((mark) => mark.start >= start && mark.end <= end);
}

/** From `start`, as many whole words as fit. Text without spaces is cut between characters. */
function wordsFrom(text: string, start: number, length: number, atLeastTo: number): Range {
  const end = start + length;
  if (end >= text.length) return { start, end: text.length };
  const space = Math.max(text.lastIndexOf(" ", end), text.lastIndexOf("\n", end));
  if (space >= Math.max(atLeastTo, start + length / 2)) return { start, end: space };
  return { start, end: text.slice(start, end).isWellFormed() ? end : end - 1 };
}

/** The part with the most matches of a sentence that is too long. */
function partOfSentence({ text, marks }: Excerpt, sentence: Range, length: number): Range {
  const own = marksWithin(marks, sentence);
  let best = { worth: 0, start: sentence.start, end: sentence.start };
  const stride = Math.ceil(own.length / MOST_STARTS_TRIED);
  for (const mark of own.filter((_, index) => index % stride === 0)) {
    const held = marksWithin(own, {
      start: mark.start,
      end: Math.max(mark.end, mark.start + length),
    });
    const found = worth(held);
    if (found > best.worth)
      best = { worth: found, start: mark.start, end: (held.at(-1) ?? mark).end };
  }
  const spare = Math.max(0, length - (best.end - best.start));
  const earliest = Math.min(best.start - Math.floor(spare / 2), sentence.end - length);
  const space = text.slice(earliest - 1, best.start).indexOf(" ");
  const atWord = space === -1 ? best.start : earliest + space;
  const start = earliest <= sentence.start ? sentence.start : atWord;
  return wordsFrom(text.slice(0, sentence.end), start, length, best.end);
}

/** Where a snippet may reach. A full paragraph stands alone; a short line needs its neighbours. */
function boundsOf(text: string, sentence: Range, length: number): Range {
  const start = text.lastIndexOf("\n", sentence.start) + 1;
  const end = `${text}\n`.indexOf("\n", sentence.end);
  return end - start > length / 2 ? { start, end } : { start: 0, end: text.length };
}

/** The anchor's sentence, with as many neighbours as fit: those that match first, else the next. */
function wholeSentences(excerpt: Excerpt, length: number): Range {
  const { text, marks, sentences, anchor } = excerpt;
  const core = sentences.findLast(({ start }) => start <= anchor);
  if (!core || text.length <= length) return { start: 0, end: text.length };
  if (core.end - core.start > length) return partOfSentence(excerpt, core, length);
  const bounds = boundsOf(text, core, length);

  function widened(shown: Range): Range {
    const next = sentences.find(({ start }) => start >= shown.end && start < bounds.end);
    const previous = sentences.findLast(({ end }) => end <= shown.start && end > bounds.start);
    const [wider] = [
      next && { ...shown, end: next.end },
      previous && { ...shown, start: previous.start },
    ]
      .flatMap((range) => (range && range.end - range.start <= length ? [range] : []))
      .sort((one, other) => worth(marksWithin(marks, other)) - worth(marksWithin(marks, one)));
    return wider ? widened(wider) : shown;
  }

  const shown = widened(core);
  // A heading alone tells less than with the start of the long sentence under it.
  const isScant = shown.end - shown.start < length / 4;
  return isScant ? wordsFrom(text.slice(0, bounds.end), shown.start, length, shown.end) : shown;
}

/** An excerpt's passage on one line, of about `length` characters at most. */
export function snippetOf(excerpt: Excerpt, length: number): SearchHit["snippet"] {
  const { text, marks } = excerpt;
  const { start, end } = wholeSentences(excerpt, length);
  const lead = start > 0 ? ELLIPSIS : "";
  return {
    text: lead + text.slice(start, end).replaceAll("\n", " ") + (end < text.length ? ELLIPSIS : ""),
    ranges: rangesOf(marksWithin(marks, { start, end }), lead.length - start),
  };
}
