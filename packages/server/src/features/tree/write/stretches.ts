import { requireLengthFits } from "./body";

export type Stretch = [start: number, end: number];

/** Where `find` stands in a text: everywhere, or else twice at most, overlapping or not. */
export function exactMatches(text: string, find: string, wantsAll: boolean): Stretch[] {
  const found: Stretch[] = [];
  const most = wantsAll ? Infinity : 2;
  let at = text.indexOf(find);
  while (at !== -1 && found.length < most) {
    found.push([at, at + find.length]);
    at = text.indexOf(find, at + (wantsAll ? find.length : 1));
  }
  return found;
}

/** The text with each of these stretches replaced. One that would be too long for a body is never built. */
export function replaceStretches(
  text: string,
  stretches: readonly Stretch[],
  replacement: string,
): string {
  requireLengthFits(
    stretches.reduce(
      (length, [start, end]) => length + replacement.length - (end - start),
      text.length,
    ),
  );
  let [written, done] = ["", 0];
  for (const [start, end] of stretches) {
    written += text.slice(done, start) + replacement;
    done = end;
  }
  return written + text.slice(done);
}
