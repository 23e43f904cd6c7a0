import { linesOf } from "@aiwiki/protocol/diff/lines";
import { defineJob } from "../../../support/workers/jobs";

/** A body, and the one that it is compared with. */
export type TextPair = [text: string, other: string];

const PHRASE_WORDS = 5;

/** The words of each line that the other text lacks, without a list's number or tick. */
function wordLinesOnlyIn([text, other]: TextPair): string[][] {
  const inOther = new Set(linesOf(other));
  return linesOf(text)
    .filter((line) => !inOther.has(line))
    .map((line) => line.replace(/^\s*(?:\d+[.)]|[-*+] \[x\])/i, "").match(/[\p{L}\p{N}]+/gu) ?? []);
}

function phrasesIn(lines: readonly string[][]): string[] {
  return lines.flatMap((words) =>
    words
      .slice(0, Math.max(words.length - PHRASE_WORDS + 1, 1))
      .map((_, at) => words.slice(at, at + PHRASE_WORDS).join(" ")),
  );
}

/** Which of these phrases stand in the lines. A single word counts only as a line of its own. */
function phrasesAmong(lines: readonly string[][], sought: ReadonlySet<string>): Set<string> {
  const found = new Set<string>();
  for (const words of lines) {
    for (const [at, first] of words.entries()) {
      let phrase = first;
      if (words.length === 1 && sought.has(phrase)) found.add(phrase);
      for (const word of words.slice(at + 1, at + PHRASE_WORDS))
        if (sought.has((phrase += ` ${word}`))) found.add(phrase);
    }
  }
  return found;
}

/** For each pair, the phrases that its text has and the other lacks: of those `sought`, or any. */
function phrasesOnlyIn(pairs: readonly TextPair[], sought?: ReadonlySet<string>): string[][] {
  return pairs.map(([text, other]) => {
    const lines = wordLinesOnlyIn([text, other]);
    const phrases = sought ? phrasesAmong(lines, sought) : new Set(phrasesIn(lines));
    const inOther = phrasesAmong(wordLinesOnlyIn([other, text]), phrases);
    return [...phrases].filter((phrase) => !inOther.has(phrase));
  });
}

export const phrasesJob = defineJob("compare phrases", phrasesOnlyIn, (pairs, _sought?) =>
  pairs.flat().reduce((size, text) => size + text.length, 0),
);
