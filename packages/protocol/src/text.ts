import { z } from "zod";

const encoder = new TextEncoder();

// With the u flag, a surrogate range matches only halves that lack their partner.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

export function byteLength(text: string): number {
  return encoder.encode(text).length;
}

/** Whether the text takes at most `limit` bytes of UTF-8, without encoding it where that is plain. */
export function fitsInBytes(text: string, limit: number): boolean {
  return text.length * 3 <= limit || (text.length <= limit && byteLength(text) <= limit);
}

/** The first `count` code points, so that no emoji is cut in half. */
export function firstCharacters(text: string, count: number): string {
  return text.length <= count
    ? text
    : Array.from(text.slice(0, count * 2))
        .slice(0, count)
        .join("");
}

// Letters that are more than a plain one with an accent, and so don't decompose.
const PLAIN_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ł: "l",
  ı: "i",
  ς: "σ",
};

/**
 * The text in NFC, but only a start of it where it is far over `max` characters: composing a long
 * run of accents takes quadratic time. What is cut is still over `max`.
 */
export function composeUpTo(text: string, max: number): string {
  return firstCharacters(text, max * 8).normalize("NFC");
}

// These marks are no accents: Indic, Thai and Khmer vowels and tones, and kana voicing, spell the
// word. Devanagari's nukta, which writers often leave out, is not among them.
const SPELLING_MARK = /[\u0900-\u093B\u093E-\u109F\u1780-\u17FF]|\u3099|\u309A/;

/** The form in which text compares equal whatever its case and accents. */
export function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}ßæœøđłıς]/gu, (odd) =>
      SPELLING_MARK.test(odd) ? odd : (PLAIN_LETTERS[odd] ?? ""),
    );
}

export const storableText = z
  .string()
  .refine((text) => !UNSTORABLE.test(text), "must not contain a NUL or half of a surrogate pair");

/** Trimmed text on one line, measured in code points. */
export function lineOfText(max: number, min = 1): z.ZodString {
  return storableText
    .trim()
    .overwrite((text) => composeUpTo(text, max))
    .refine((text) => !/[\n\r]/.test(text), "must be on one line")
    .refine(
      (text) => firstCharacters(text, max) === text && firstCharacters(text, min - 1) !== text,
      `must be ${min} to ${max} characters`,
    );
}

/** Markdown as it is stored: line ends become LF, and nothing else changes. */
export const markdownText = storableText.overwrite((text) => text.replace(/\r\n?/g, "\n"));
