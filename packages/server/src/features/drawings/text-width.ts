import type { Face } from "@aiwiki/protocol/drawings/model";

/** Inter's advances, in ems, to the nearest twentieth. */
const ADVANCES = new Map(
  Object.entries({
    Iijl: 0.25,
    " !',.:;`\u00a0": 0.3,
    "()/[\\]ft|": 0.35,
    "1r": 0.4,
    '"-^_{}': 0.45,
    "*?": 0.5,
    "7JLacksvxyz": 0.55,
    "235689EFbdeghnopqu": 0.6,
    "#$&+04<=>BKPRSTZ~": 0.65,
    ADVXY: 0.7,
    CGHNOQU: 0.75,
    w: 0.8,
    Mm: 0.9,
    "@%W—…←→": 1,
  }).flatMap(([characters, ems]) => Array.from(characters, (one) => [one, ems] as const)),
);
const USUAL = 0.65;
const MONO = 0.6;
const STRONG_WIDENING = 1.04;
const FULL_WIDTH = /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\uff01-\uff60]/u;

function advanceOf(character: string, face: Face): number {
  const known = ADVANCES.get(character.normalize("NFD").charAt(0));
  if (known === undefined) {
    if (/[\p{Mn}\p{Cf}]/u.test(character)) return 0;
    if (/\p{Extended_Pictographic}/u.test(character)) return 1.25;
    if (FULL_WIDTH.test(character)) return 1;
  }
  return face === "mono" ? MONO : (known ?? USUAL);
}

/** About how wide a line is drawn. The server has no fonts to ask. */
export function textWidth(text: string, { size, face }: { size: number; face: Face }): number {
  let ems = 0;
  for (const character of text) ems += advanceOf(character, face);
  return ems * size * (face === "strong" ? STRONG_WIDENING : 1);
}
