import type { Selection } from "./insert-link";

/** Where a selection stands after one stretch of the text was replaced, and not by typing. */
export function carrySelection(
  { start, end }: Selection,
  before: string,
  after: string,
): Selection {
  const shorter = Math.min(before.length, after.length);
  let head = 0;
  while (head < shorter && before[head] === after[head]) head++;
  let tail = 0;
  while (head + tail < shorter && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
  const carry = (at: number): number =>
    at <= head ? at : after.length - Math.min(before.length - at, tail);
  return { start: carry(start), end: carry(end) };
}
