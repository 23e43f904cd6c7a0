import { changedSpans, commonStart, type Span } from "./changed-spans";

export function linesOf(text: string): string[] {
  return text === "" ? [] : text.split("\n");
}

export function finish<Result>(work: Generator<void, Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

/** From `start` on, the indexes of the lines that the other text has too. */
function sharedIndexes(
  lines: readonly string[],
  other: readonly string[],
  start: number,
): number[] {
  const inOther = new Set(other.slice(start));
  const indexes: number[] = [];
  for (let index = start; index < lines.length; index += 1)
    if (inOther.has(lines[index] ?? "")) indexes.push(index);
  return indexes;
}

/**
 * The stretches in which two texts' lines differ. Where lines repeat, the earlier ones count as kept.
 * Lines that only one text has are set aside first, which makes a whole rewrite cheap.
 */
export function lineSpans(before: readonly string[], after: readonly string[]): Span[] {
  const start = commonStart(before, after);
  const [old, now] = [sharedIndexes(before, after, start), sharedIndexes(after, before, start)];
  const unmatched = finish(
    changedSpans(
      old.map((index) => before[index] ?? ""),
      now.map((index) => after[index] ?? ""),
    ),
  ).values();

  const spans: Span[] = [];
  let [oldFrom, nowFrom] = [start, start];
  let skip = unmatched.next().value;
  // The last round pairs the two texts' ends.
  for (let [i, j] = [0, 0]; i <= old.length; [i, j] = [i + 1, j + 1]) {
    if (skip?.from[0] === i) {
      [i, j] = [skip.from[1], skip.to[1]];
      skip = unmatched.next().value;
    }
    const [oldAt, nowAt] = [old[i] ?? before.length, now[j] ?? after.length];
    if (oldAt > oldFrom || nowAt > nowFrom)
      spans.push({ from: [oldFrom, oldAt], to: [nowFrom, nowAt] });
    [oldFrom, nowFrom] = [oldAt + 1, nowAt + 1];
  }
  return spans;
}

export function countIn(spans: readonly Span[], side: keyof Span): number {
  return spans.reduce((sum, span) => sum + span[side][1] - span[side][0], 0);
}
