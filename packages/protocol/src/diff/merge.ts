import { lineSpans, linesOf } from "./lines";

/** Puts `lines` in place of the base's lines from `start` to `end`. */
interface LineEdit {
  start: number;
  end: number;
  lines: string[];
}

/** Whether a line says anything. Blank lines, fences and rules repeat without being the same text. */
function hasWords(line: string): boolean {
  return /[\p{L}\p{N}]/u.test(line);
}

/** Lines that were removed, or replaced one for one, are edits of their own. */
function editsOf(base: readonly string[], other: readonly string[]): LineEdit[] {
  return lineSpans(base, other).flatMap(({ from: [start, end], to }) => {
    const lines = other.slice(...to);
    if (lines.length > 0 && lines.length !== end - start) return [{ start, end, lines }];
    return Array.from({ length: end - start }, (_, at) => ({
      start: start + at,
      end: start + at + 1,
      lines: lines.slice(at, at + 1),
    }));
  });
}

/** The same, with the later of repeated lines counted as kept. */
function editsFromEnd(base: readonly string[], other: readonly string[]): LineEdit[] {
  return editsOf([...base].reverse(), [...other].reverse()).map(({ start, end, lines }) => ({
    start: base.length - end,
    end: base.length - start,
    lines: lines.reverse(),
  }));
}

function keyOf({ start, end, lines }: LineEdit): string {
  return [start, end, ...lines].join("\n");
}

/** Null where the edits collide, or where one side has put a line elsewhere that the other decides on. */
function applyBoth(base: readonly string[], ours: LineEdit[], theirs: LineEdit[]): string[] | null {
  const [ourKeys, theirKeys] = [new Set(ours.map(keyOf)), new Set(theirs.map(keyOf))];
  const onlyTheirs = theirs.filter((edit) => !ourKeys.has(keyOf(edit)));
  const theyWrote = new Set(onlyTheirs.flatMap(({ lines }) => lines).filter(hasWords));
  const atStake = ours.flatMap((edit) =>
    theirKeys.has(keyOf(edit)) ? base.slice(edit.start, edit.end) : edit.lines,
  );
  if (atStake.some((line) => theyWrote.has(line))) return null;

  const pieces: string[][] = [];
  let last: LineEdit | undefined;
  for (const edit of [...ours, ...onlyTheirs].sort((a, b) => a.start - b.start || a.end - b.end)) {
    const done = last?.end ?? 0;
    // The second case is two insertions at one place, whose order nothing tells.
    if (edit.start < done || edit.end === last?.start) return null;
    pieces.push(base.slice(done, edit.start), edit.lines);
    last = edit;
  }
  return [...pieces.flat(), ...base.slice(last?.end)];
}

function withoutBlanks(lines: readonly string[]): string {
  return lines.filter((line) => line.trim() !== "").join("\n");
}

/**
 * `base` with both sides' edits, by line, or null where that would take a guess. Edits of repeated
 * lines can be read in more than one way, and every reading must give the same lines.
 */
export function mergeTexts(base: string, ours: string, theirs: string): string | null {
  if (theirs === base || theirs === ours) return ours;
  if (ours === base) return theirs;
  const lines = linesOf(base);
  const readingsOf = (text: string): [LineEdit[], LineEdit[]] => [
    editsOf(lines, linesOf(text)),
    editsFromEnd(lines, linesOf(text)),
  ];
  const [[ourFirst, ourLast], [theirFirst, theirLast]] = [readingsOf(ours), readingsOf(theirs)];
  const first = applyBoth(lines, ourFirst, theirFirst);
  const last = applyBoth(lines, ourLast, theirLast);
  if (!first || !last) return null;
  const gist = withoutBlanks(first);
  const others = [
    last,
    applyBoth(lines, ourFirst, theirLast),
    applyBoth(lines, ourLast, theirFirst),
  ];
  if (!others.every((other) => other && withoutBlanks(other) === gist)) return null;

  // A paragraph that goes may leave the blank line that parted it from the next.
  const merged = (last.length < first.length ? last : first).join("\n");
  return ours.startsWith("\n") || theirs.startsWith("\n") ? merged : merged.replace(/^\n/, "");
}
