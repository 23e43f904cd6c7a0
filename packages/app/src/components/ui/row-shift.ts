/**
 * How many places a list's rows at `top` have moved, so that scrolling by as many holds them still.
 * It goes by the first row from there that kept a neighbour: one that didn't was itself moved away.
 */
export function rowShift(before: readonly string[], after: readonly string[], top: number): number {
  const places = new Map(after.map((key, index) => [key, index]));
  const kept = before.flatMap((key, index) => {
    const place = places.get(key);
    return place === undefined ? [] : [{ index, shift: place - index }];
  });
  const steady = kept.find(
    ({ index, shift }, at) =>
      index >= top && (shift === (kept[at - 1]?.shift ?? 0) || shift === kept[at + 1]?.shift),
  );
  return steady?.shift ?? 0;
}
