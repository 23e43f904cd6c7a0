/**
 * A text, told in terms of another: each piece is literal text, or a stretch of the other.
 * Offsets count UTF-16 units, so a piece may end in half a character that the next one completes.
 */
export type Difference = Piece[];
type Piece = string | [start: number, end: number];

/** A shorter match saves less than its offsets cost. */
const PROBE_LENGTH = 24;
/** Bounds the time on texts that share many short stretches. */
const MAX_PROBES = 1000;

/** The greatest length up to `most` that `matches`, found by comparing long stretches first. */
function longest(most: number, matches: (from: number, to: number) => boolean): number {
  let length = 0;
  for (let stride = 4096; stride >= 1; stride /= 8) {
    while (length + stride <= most && matches(length, length + stride)) length += stride;
  }
  return length;
}

/** `text` in terms of `base`. */
export function differenceOf(text: string, base: string): Difference {
  const pieces: Difference = [];
  let told = 0;
  let baseFrom = 0;
  let at = 0;
  for (let probes = 0; probes < MAX_PROBES && at + PROBE_LENGTH <= text.length; probes += 1) {
    const probe = text.slice(at, at + PROBE_LENGTH);
    const onward = base.indexOf(probe, baseFrom);
    const found = onward === -1 && baseFrom > 0 ? base.indexOf(probe) : onward;
    if (found === -1) {
      // Ever longer strides cross new text quickly. A match is then followed back to its start.
      at += PROBE_LENGTH + ((at - told) >> 3);
      continue;
    }
    const back = longest(
      Math.min(at - told, found),
      (from, to) => text.slice(at - to, at - from) === base.slice(found - to, found - from),
    );
    const forth = longest(
      Math.min(text.length - at, base.length - found),
      (from, to) => text.slice(at + from, at + to) === base.slice(found + from, found + to),
    );
    if (at - back > told) pieces.push(text.slice(told, at - back));
    pieces.push([found - back, found + forth]);
    at += forth;
    told = at;
    baseFrom = found + forth;
  }
  if (told < text.length) pieces.push(text.slice(told));
  return pieces;
}

function lengthOf(piece: Piece): number {
  return typeof piece === "string" ? piece.length : piece[1] - piece[0];
}

function slicePiece(piece: Piece, from: number, to: number): Piece {
  return typeof piece === "string" ? piece.slice(from, to) : [piece[0] + from, piece[0] + to];
}

/** The index of the first of these rising numbers that is over `offset`. */
function firstOver(ends: readonly number[], offset: number): number {
  let [low, high] = [0, ends.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((ends[middle] ?? 0) > offset) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** From A in terms of B, and B in terms of C: A in terms of C. */
function compose(outer: Difference, inner: Difference): Difference {
  let total = 0;
  const ends = inner.map((piece) => (total += lengthOf(piece)));
  const composed: Difference = [];
  for (const piece of outer) {
    if (typeof piece === "string") {
      composed.push(piece);
      continue;
    }
    const [start, end] = piece;
    for (let index = firstOver(ends, start), at = start; at < end; index += 1) {
      const source = inner[index];
      if (source === undefined) throw new Error("A stored difference does not fit its base");
      const offset = ends[index - 1] ?? 0;
      const until = Math.min(end, offset + lengthOf(source));
      composed.push(slicePiece(source, at - offset, until - offset));
      at = until;
    }
  }
  return composed;
}

/** Composing by halves keeps a long chain from being copied once per link. */
function composeAll(chain: readonly Difference[]): Difference {
  if (chain.length <= 1) return chain[0] ?? [];
  const half = chain.length >> 1;
  return compose(composeAll(chain.slice(0, half)), composeAll(chain.slice(half)));
}

/** The text of the first difference, where each is in terms of the next, and the last of `base`. */
export function rebuildText(chain: readonly Difference[], base: string): string {
  return composeAll([...chain, [base]]).join("");
}
