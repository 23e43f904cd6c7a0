// A sketch is a one-permutation MinHash of a text's runs of three words: each run's hash falls
// into a slot, which keeps the least. Two texts agree in about the share of slots that they do in runs.

const SKETCH_SLOTS = 64;
const SLOTS_PER_BAND = 4;
export const SKETCH_BANDS = SKETCH_SLOTS / SLOTS_PER_BAND;

const UNFILLED = 0;
/** Shorter texts are alike by chance or by formula, and get an unfilled sketch. */
export const LEAST_LETTERS = 150;
/** From here on, scripts have no spaces, and each character counts as a word. */
const FIRST_IDEOGRAPH = 0x3040;

function mix(value: number): number {
  const once = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  const twice = Math.imul(once ^ (once >>> 13), 0xc2b2ae35);
  return twice ^ (twice >>> 16);
}

function isLetterOrDigit(code: number): boolean {
  if (code >= 0xc0) return code < 0x2000;
  const lower = code | 0x20;
  return (lower >= 0x61 && lower <= 0x7a) || (code >= 0x30 && code <= 0x39);
}

const IN_WORDS = new Uint8Array(FIRST_IDEOGRAPH).map((_, code) => Number(isLetterOrDigit(code)));

/** Works on character codes, since making a string of each word takes many times as long. */
function fillSketch(sketch: Uint16Array, text: string): void {
  let word = 0;
  let previous = 0;
  let beforePrevious = 0;
  let letters = 0;
  for (let at = 0; at <= text.length; at += 1) {
    const code = at < text.length ? text.charCodeAt(at) : 0;
    if (code >= FIRST_IDEOGRAPH) {
      word ^= code;
      letters += 2;
    } else if (IN_WORDS[code] === 1) {
      word = (Math.imul(word, 31) + (code | 0x20)) | 0;
      letters += 1;
      continue;
    }
    if (word === 0) continue;
    const run = mix(word ^ Math.imul(previous, 0x9e3779b1) ^ Math.imul(beforePrevious, 0x27d4eb2f));
    const slot = run & (SKETCH_SLOTS - 1);
    const value = run >>> 16 || 1;
    const held = sketch[slot] ?? UNFILLED;
    if (held === UNFILLED || value < held) sketch[slot] = value;
    beforePrevious = previous;
    previous = word;
    word = 0;
  }
  if (letters < LEAST_LETTERS) sketch.fill(UNFILLED);
}

/** The texts' sketches, end to end. */
export function sketchAll(texts: readonly string[]): Uint16Array {
  const sketches = new Uint16Array(texts.length * SKETCH_SLOTS);
  texts.forEach((text, index) =>
    fillSketch(sketches.subarray(index * SKETCH_SLOTS, (index + 1) * SKETCH_SLOTS), text),
  );
  return sketches;
}

export function joinSketches(parts: readonly Uint16Array[]): Uint16Array {
  const whole = new Uint16Array(parts.reduce((sum, { length }) => sum + length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}

/** How much wording two of the texts share, from 0 to 1. */
export function likeness(sketches: Uint16Array, one: number, other: number): number {
  let filled = 0;
  let shared = 0;
  for (let slot = 0; slot < SKETCH_SLOTS; slot += 1) {
    const first = sketches[one * SKETCH_SLOTS + slot];
    const second = sketches[other * SKETCH_SLOTS + slot];
    if (first === UNFILLED && second === UNFILLED) continue;
    filled += 1;
    if (first === second) shared += 1;
  }
  return filled === 0 ? 0 : shared / filled;
}

/** Texts that are much alike have the same key in some band. It is 0 for an unfilled band. */
export function bandKey(sketches: Uint16Array, index: number, band: number): number {
  const start = index * SKETCH_SLOTS + band * SLOTS_PER_BAND;
  let key = 0;
  for (let at = start; at < start + SLOTS_PER_BAND; at += 1) key = mix(key ^ (sketches[at] ?? 0));
  return key;
}
