/**
 * How many places a list's rows at `top` have moved, so that scrolling by as many holds them still.
 * It goes by the first row from there that was not itself moved away.
 */
export function rowShift(before: readonly string[], after: readonly string[], top: number): number {
  const known = new Set(before);
  const places = new Map<string, { index: number; rank: number }>();
  for (const [index, key] of after.entries()) {
    if (known.has(key)) places.set(key, { index, rank: places.size });
  }
  const kept: { index: number; shift: number; passed: number }[] = [];
  const together = new Map<number, number>();
  for (const [index, key] of before.entries()) {
    const place = places.get(key);
    if (!place) continue;
    const passed = place.rank - kept.length;
    kept.push({ index, shift: place.index - index, passed });
    together.set(passed, (together.get(passed) ?? 0) + 1);
  }
  // When two groups of rows change places, it is the smaller one that moved.
  const steady = kept.find(
    ({ index, passed }) => index >= top && Math.abs(passed) <= (together.get(passed) ?? 0),
  );
  return steady?.shift ?? 0;
}
