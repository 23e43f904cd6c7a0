import { createHash } from "node:crypto";
import { lineSpans } from "@aiwiki/protocol/diff/lines";

/** The steps behind a line, by their versions: the one that first made it differ, and the latest. */
export interface Blame {
  origin: number;
  by: number;
  /** Whether the member has edited it too. */
  isTouchedUp?: true | undefined;
}

/** What others wrote that is no longer there, by its hash. Whoever brings it back, it is still theirs. */
export type Departed = Record<string, Blame>;

export function departedKey(line: string): string {
  return createHash("sha256").update(line).digest("hex").slice(0, 12);
}

export interface BlamedLines {
  lines: string[];
  /** One for each line. A line that the member knows has none. */
  blames: (Blame | undefined)[];
}

function wordsIn(line: string): string[] {
  return line.match(/[\u3040-\u9fff]|[\p{L}\p{N}]+/gu) ?? [];
}

/** For each new line, the index of the old one that it is a rewording of: the one with half its words. */
function sourcesOf(old: readonly string[], lines: readonly string[]): (number | undefined)[] {
  if (old.length === lines.length) return [...lines.keys()];
  const lineWith = new Map(
    old.flatMap((line, index) => wordsIn(line).map((word) => [word, index] as const)),
  );
  return lines.map((line) => {
    const words = wordsIn(line);
    const sources = words.flatMap((word) => lineWith.get(word) ?? []).sort((a, b) => a - b);
    return sources.length * 2 >= words.length ? sources[sources.length >> 1] : undefined;
  });
}

/**
 * Follows each blamed line through a step, and adds those that go to `departed`. A line that the
 * member rewords stays with whoever wrote it.
 */
export function carryBlame(
  old: BlamedLines,
  lines: string[],
  { version, isOwn }: { version: number; isOwn: boolean },
  departed: Departed,
): BlamedLines & { removed: Set<string> } {
  const spans = lineSpans(old.lines, lines);
  const removed = new Set<string>();
  for (const { from } of spans) {
    for (const [at, line] of old.lines.slice(...from).entries()) {
      removed.add(line);
      const blame = old.blames[from[0] + at];
      if (blame && line.trim() !== "")
        departed[departedKey(line)] = { origin: blame.origin, by: blame.by };
    }
  }
  const pieces: BlamedLines["blames"][] = [];
  let done = 0;
  for (const { from, to } of spans) {
    const written = sourcesOf(old.lines.slice(...from), lines.slice(...to)).map(
      (source, at): Blame => {
        const blame = source === undefined ? undefined : old.blames[from[0] + source];
        const returned = isOwn ? departed[departedKey(lines[to[0] + at] ?? "")] : undefined;
        if (returned || !blame) return returned ?? { origin: version, by: version };
        return {
          origin: blame.origin,
          by: isOwn ? blame.by : version,
          isTouchedUp: isOwn || blame.isTouchedUp,
        };
      },
    );
    pieces.push(old.blames.slice(done, from[0]), written);
    done = from[1];
  }
  return { lines, blames: [...pieces.flat(), ...old.blames.slice(done)], removed };
}
