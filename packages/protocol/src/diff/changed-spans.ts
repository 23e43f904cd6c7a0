import { diffArrays } from "diff/lib/diff/array.js";

/** The exact diff takes the square of this many steps, so longer ones are split first. */
const MOST_EDITS = 300;

/** A stretch of the old list and the stretch of the new one that corresponds to it. */
export interface Span {
  from: [start: number, end: number];
  to: [start: number, end: number];
}

/** The index of each item that occurs once, and -1 for the others. */
function soleIndexes(items: readonly string[]): Map<string, number> {
  const indexes = new Map<string, number>();
  items.forEach((item, index) => indexes.set(item, indexes.has(item) ? -1 : index));
  return indexes;
}

/** Where to split two lists: at the middle one of the items that each has once, or else in half. */
function splitPoint(before: readonly string[], after: readonly string[]): [number, number] {
  const inAfter = soleIndexes(after);
  const anchors = [...soleIndexes(before)]
    .map(([item, old]) => ({ old, now: inAfter.get(item) ?? -1 }))
    .filter(({ old, now }) => old !== -1 && now !== -1)
    .map((anchor, oldRank) => ({ ...anchor, oldRank }))
    .sort((a, b) => a.now - b.now);
  const middle = anchors.length / 2;
  let best: [number, number] = [before.length >> 1, after.length >> 1];
  let bestDistance = Infinity;
  // An item that was moved far is near the middle of one list only.
  anchors.forEach(({ old, now, oldRank }, newRank) => {
    const distance = Math.abs(oldRank - middle) + Math.abs(newRank - middle);
    if (distance >= bestDistance) return;
    best = [old, now];
    bestDistance = distance;
  });
  return best;
}

export function commonStart(a: readonly string[], b: readonly string[]): number {
  const index = a.findIndex((item, at) => item !== b[at]);
  return index === -1 ? a.length : index;
}

/**
 * The stretches in which two lists differ, in order. It yields after each bounded piece of work, so
 * that the caller can let the screen draw. Past `MOST_EDITS` it is right but may not be the shortest.
 */
export function* changedSpans(before: string[], after: string[]): Generator<void, Span[]> {
  const spans: Span[] = [];
  let old = 0;
  let now = 0;

  function differ(removed: number, added: number): void {
    const last = spans.at(-1);
    const joins = last?.from[1] === old && last.to[1] === now;
    const span: Span = joins ? last : { from: [old, old], to: [now, now] };
    if (!joins) spans.push(span);
    old += removed;
    now += added;
    span.from[1] = old;
    span.to[1] = now;
  }

  function* walk(a: string[], b: string[]): Generator<void, void> {
    if (a.length === 0 || b.length === 0) {
      if (a.length + b.length > 0) differ(a.length, b.length);
      return;
    }
    const same = commonStart(a, b);
    if (same > 0) {
      [old, now] = [old + same, now + same];
      yield* walk(a.slice(same), b.slice(same));
      return;
    }
    const parts = diffArrays(a, b, { maxEditLength: MOST_EDITS });
    yield;
    if (!parts) {
      const [i, j] = splitPoint(a, b);
      yield* walk(a.slice(0, i), b.slice(0, j));
      yield* walk(a.slice(i), b.slice(j));
      return;
    }
    for (const { added, removed, count } of parts) {
      if (added || removed) differ(removed ? count : 0, added ? count : 0);
      else [old, now] = [old + count, now + count];
    }
  }

  yield* walk(before, after);
  return spans;
}
