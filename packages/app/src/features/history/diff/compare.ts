import { changedSpans, type Span } from "@aiwiki/protocol/diff/changed-spans";
import { countIn, linesOf } from "@aiwiki/protocol/diff/lines";

type Range = [start: number, end: number];

export interface ComparedLine {
  kind: "same" | "removed" | "added";
  text: string;
  /** The words that changed. */
  marks: Range[];
  /** A further piece of a line that is too long to draw at once. */
  continues: boolean;
}

export interface Comparison {
  lines: ComparedLine[];
  added: number;
  removed: number;
}

/**
 * A word, or any other sign, a no-break space among them. Chinese and Japanese have no spaces, so
 * each character is a word. A long key or hash is several, so that a mark shows where it differs.
 */
const WORD = /[\u3040-\u30ff\u3400-\u9fff]|[\p{L}\p{N}\p{M}_]{1,32}|[^ \t\n]/gu;
const LONGEST_PIECE = 1500;
/** Where less than this share of the shorter text stays, marks would only be noise. */
const LEAST_KEPT = 0.3;
const SLICE_MS = 12;

function wordRanges(words: readonly RegExpExecArray[], spans: Span[], side: keyof Span): Range[] {
  return spans.flatMap(({ [side]: [start, end] }): Range[] => {
    const first = words[start];
    const last = words[end - 1];
    return first && last && start < end ? [[first.index, last.index + last[0].length]] : [];
  });
}

/** Spaces and line ends are left out, so a paragraph that was wrapped anew shows only its new words. */
function* changedWords(before: string, after: string): Generator<void, [Range[], Range[]]> {
  const old = [...before.matchAll(WORD)];
  yield;
  const now = [...after.matchAll(WORD)];
  const spans = yield* changedSpans(
    old.map(([word]) => word),
    now.map(([word]) => word),
  );
  const kept = old.length - countIn(spans, "from");
  if (kept < LEAST_KEPT * Math.min(old.length, now.length)) return [[], []];
  return [wordRanges(old, spans, "from"), wordRanges(now, spans, "to")];
}

function pieceEnd(line: string, start: number): number {
  const limit = start + LONGEST_PIECE;
  if (limit >= line.length) return line.length;
  const space = line.slice(start, limit).lastIndexOf(" ");
  if (space > 0) return start + space + 1;
  return /[\uDC00-\uDFFF]/.test(line.charAt(limit)) ? limit - 1 : limit;
}

/** Shares out among the lines the marks that were found in their joined text. */
function toDiffLines(
  kind: ComparedLine["kind"],
  lines: readonly string[],
  all: Range[],
): ComparedLine[] {
  const pieces: ComparedLine[] = [];
  let offset = 0;
  let next = 0;
  for (const line of lines) {
    let start = 0;
    do {
      const text = line.slice(start, pieceEnd(line, start));
      const from = offset + start;
      const to = from + text.length;
      const marks: Range[] = [];
      for (let mark = all[next]; mark && mark[0] < to; mark = all[++next]) {
        if (text !== "") marks.push([Math.max(mark[0], from) - from, Math.min(mark[1], to) - from]);
        if (mark[1] > to) break;
      }
      pieces.push({ kind, text, marks, continues: start > 0 });
      start += text.length;
    } while (start < line.length);
    offset += line.length + 1;
  }
  return pieces;
}

/** Compares by line, then by word within the lines that changed. */
export function* comparisonSteps(before: string, after: string): Generator<void, Comparison> {
  const old = linesOf(before);
  const now = linesOf(after);
  const spans = yield* changedSpans(old, now);
  const groups: ComparedLine[][] = [];
  let done = 0;
  for (const { from, to } of spans) {
    const removed = old.slice(...from);
    const added = now.slice(...to);
    const [oldMarks, newMarks] =
      removed.length > 0 && added.length > 0
        ? yield* changedWords(removed.join("\n"), added.join("\n"))
        : [[], []];
    groups.push(
      toDiffLines("same", old.slice(done, from[0]), []),
      toDiffLines("removed", removed, oldMarks),
      toDiffLines("added", added, newMarks),
    );
    done = from[1];
  }
  groups.push(toDiffLines("same", old.slice(done), []));
  return { lines: groups.flat(), added: countIn(spans, "to"), removed: countIn(spans, "from") };
}

/** Works in short slices, between which the screen stays alive. Returns a way to stop. */
export function compareInSlices(
  before: string,
  after: string,
  onDone: (comparison: Comparison) => void,
): () => void {
  const steps = comparisonSteps(before, after);
  let timer = setTimeout(work, 0);
  function work(): void {
    const until = Date.now() + SLICE_MS;
    let step = steps.next();
    while (!step.done && Date.now() < until) step = steps.next();
    if (step.done) onDone(step.value);
    else timer = setTimeout(work, 0);
  }
  return () => clearTimeout(timer);
}
