import type { Trace } from "./occurrences";

/** In words: two or three sentences, and a long paragraph. */
const PASSAGE = 60;
const PARAGRAPH = 100;
/** BM25's k1. It is low, since within a passage another term says far more than a repeat. */
const K1 = 0.5;
/** Less than any occurrence counts, and more than rounding leaves behind. */
const NONE = 1e-6;

export function closenessInTitle({ at }: Trace, titleLength: number): number {
  return at.reduce(
    (best, each) => (each.position <= titleLength ? Math.max(best, each.closeness) : best),
    0,
  );
}

/**
 * The highest score of any `size` words in a row, given how often each term is in them. The title
 * belongs to every passage.
 */
function bestStretch(
  traces: readonly Trace[],
  titleLength: number,
  size: number,
  scoreOf: (counts: readonly number[]) => number,
): number {
  const inBody = traces
    .flatMap(({ at }, index) =>
      at.map(({ position, closeness }) => ({ position, closeness, index })),
    )
    .filter(({ position }) => position > titleLength)
    .sort((one, other) => one.position - other.position);
  const counts = traces.map((trace) => closenessInTitle(trace, titleLength));
  let best = scoreOf(counts);
  let first = 0;
  for (const { position, closeness, index } of inBody) {
    counts[index] = (counts[index] ?? 0) + closeness;
    for (let old = inBody[first]; old && position - old.position >= size; old = inBody[first]) {
      counts[old.index] = (counts[old.index] ?? 0) - old.closeness;
      first += 1;
    }
    best = Math.max(best, scoreOf(counts));
  }
  return best;
}

/** BM25 of a node's best passage, on which the node's length has no bearing. */
export function passageScore(traces: readonly Trace[], titleLength: number): number {
  return bestStretch(traces, titleLength, PASSAGE, (counts) =>
    traces.reduce((total, { term }, index) => {
      const count = counts[index] ?? 0;
      return total + (term.rarity * count * (K1 + 1)) / (count + K1);
    }, 0),
  );
}

export function areInOneParagraph(traces: readonly Trace[], titleLength: number): boolean {
  const holdsAll = (counts: readonly number[]): number =>
    Number(counts.every((count) => count > NONE));
  return bestStretch(traces, titleLength, PARAGRAPH, holdsAll) > 0;
}
