import { foldText } from "../text";

/** A word of a text, without case or accents, and its offsets in that text. */
export interface Word {
  text: string;
  start: number;
  end: number;
  /** The pieces of an identifier: `refreshAccessToken` also holds `access` and `accesstoken`. */
  parts: readonly Word[];
}

const MAX_WORD_LENGTH = 64;
const MAX_PARTS = 6;
const NO_PARTS: readonly Word[] = [];

// Phones' JavaScript engine lacks the v flag, so lookaheads stand in for set operations.
const UNSPACED_SCRIPT = String.raw`[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]`;
const UNSPACED = String.raw`(?=[\p{L}\p{Nl}])${UNSPACED_SCRIPT}`;
// With its marks, the rest of a decomposed Korean syllable, or a half-width voicing sign.
const CHARACTER = String.raw`${UNSPACED}[\p{M}\u1160-\u11FF\uFF9E\uFF9F]*`;
// Any other letter or digit. ASCII comes first, for speed.
const LETTER = String.raw`[a-zA-Z]+|[\p{Nd}\p{No}]|(?!${UNSPACED_SCRIPT})[\p{L}\p{Nl}]`;
// A run of letters and digits, as in `c++` too; a character of a script written without spaces
// (group 1) and the one after it (group 2); or an emoji.
const WORD = new RegExp(
  String.raw`(?:${LETTER})(?:${LETTER}|[\p{M}\xAD])*(?:\+\+(?![a-zA-Z+])|#(?![\w#]))?|(${CHARACTER})(?=(${CHARACTER})|)|\p{Extended_Pictographic}`,
  "gu",
);
const STARTS_UNSPACED = new RegExp(`^${UNSPACED}`, "u");
const PART = /(?:\p{Lu}\p{M}*){2,}s?(?![\p{Ll}\p{M}])|\p{Lu}?[\p{Ll}\p{M}]+|\p{Lu}|\p{N}+/gu;
// Most words need only lower case, which is many times quicker than folding and splitting.
const SIMPLE = /^(?:[A-Z]?[a-z]+|[A-Z]+|\d+|[\u4E00-\u9FFF]+)$/;
const MAY_HAVE_PARTS = /.[\p{Lu}\p{N}+#]|\p{N}./u;

function foldWord(written: string): string {
  if (SIMPLE.test(written)) return written.toLowerCase();
  return foldText(written)
    .replace(/[^\p{L}\p{M}\p{N}\p{Extended_Pictographic}+#]/gu, "")
    .normalize("NFC");
}

function partsOf(written: string, offset: number, whole: string): readonly Word[] {
  // A word that folding lengthens could, with its parts, outgrow what a tsvector holds.
  if (whole.length > written.length || !MAY_HAVE_PARTS.test(written)) return NO_PARTS;
  const pieces = [...written.matchAll(PART)];
  if (pieces.length > MAX_PARTS) return NO_PARTS;
  function part(start: number, end: number): Word {
    const text = foldWord(written.slice(start, end));
    return { text, start: offset + start, end: offset + end, parts: NO_PARTS };
  }
  return [
    ...pieces.map(({ 0: piece, index }) => part(index, index + piece.length)),
    ...pieces.slice(1, -1).map(({ index }) => part(index, written.length)),
  ].filter(({ text }) => text !== "" && text !== whole);
}

/** Whether a word is from a script in which each two neighbouring characters count as a word. */
export function isUnspaced(word: string): boolean {
  return STARTS_UNSPACED.test(word);
}

/** One character of an unspaced script, which is sought as the start of a pair. */
export function isLoneCharacter(word: string): boolean {
  return /^\P{M}\p{M}*$/u.test(word);
}

/** The last character of an unspaced run is already in the pair before it, so a query leaves it out. */
export function repeatsPair(word: Word, previous: Word | undefined): boolean {
  return previous?.end === word.end;
}

/** Splits text the one way that the index, queries and highlighting share. */
export function wordsOf(text: string): Word[] {
  const words: Word[] = [];
  WORD.lastIndex = 0;
  for (let match = WORD.exec(text); match; match = WORD.exec(text)) {
    const whole = match[2] === undefined ? match[0] : match[0] + match[2];
    const start = match.index;
    const end = start + whole.length;
    // Folding takes quadratic time on a run of accents, and only a word's start is kept.
    const written = whole.slice(0, MAX_WORD_LENGTH * 4);
    const isSimple = SIMPLE.test(written);
    const folded = isSimple ? written.toLowerCase() : foldWord(written);
    if (folded.length > MAX_WORD_LENGTH) {
      const head = folded.slice(0, MAX_WORD_LENGTH).replace(/[\uD800-\uDBFF]$/, "\uFFFD");
      words.push({ text: head, start, end, parts: NO_PARTS });
    } else if (folded !== "") {
      const parts = isSimple ? NO_PARTS : partsOf(written, start, folded);
      words.push({ text: folded, start, end, parts });
    }
  }
  return words;
}

/** Equal for titles that differ only in case, accents and punctuation. */
export function titleKey(words: readonly Word[]): string {
  return words.map(({ text }) => text).join(" ");
}
