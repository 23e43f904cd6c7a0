import type { Ink } from "./inks";

/** The letters by which runs name their colour. */
export const TONES = {
  /** Keywords. */
  k: { ink: "red" },
  /** Strings. */
  s: { ink: "navy" },
  /** Numbers, constants and keys. */
  v: { ink: "blue" },
  /** Comments and prompts. */
  c: { ink: "quiet" },
  /** Functions. */
  f: { ink: "purple" },
  /** Types. */
  t: { ink: "amber" },
  /** Markup's elements. */
  e: { ink: "green" },
  /** Added lines. */
  a: { ink: "green", tint: "greenTint" },
  /** Removed lines. */
  r: { ink: "red", tint: "redTint" },
} satisfies Record<string, ToneLook>;

export interface ToneLook {
  ink: Ink;
  tint?: Ink;
}

export type Tone = keyof typeof TONES;

export interface CodePiece {
  start: number;
  end: number;
  tone: Tone | null;
}

const PLAIN = "p";

export function isTone(letter: string): letter is Tone {
  return Object.hasOwn(TONES, letter);
}

/** Coloured pieces, in order, as lengths and tones: `let x = 1` is "3k5p1v". */
export function runsOf(pieces: readonly CodePiece[]): string {
  let runs = "";
  let at = 0;
  for (const { start, end, tone } of pieces) {
    runs += `${start > at ? start - at + PLAIN : ""}${end - start}${tone ?? PLAIN}`;
    at = end;
  }
  return runs;
}

/** The pieces that make up a whole text of this length. */
export function piecesOf(runs: string, length: number): CodePiece[] {
  const pieces: CodePiece[] = [];
  let start = 0;
  for (const [, count, letter = ""] of runs.matchAll(/(\d+)(\D)/g)) {
    const end = start + Number(count);
    pieces.push({ start, end, tone: isTone(letter) ? letter : null });
    start = end;
  }
  if (start < length) pieces.push({ start, end: length, tone: null });
  return pieces;
}
