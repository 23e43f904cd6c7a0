import type { Range } from "@aiwiki/protocol/matching/matches";

// A line's end, or a closing sign that no lower case follows. Not the dot of an initial or a title.
const SENTENCE_END =
  /\n|[.!?](?<!(?:^|[\s.])(?:\p{Lu}|Dra?|Mrs?|Ms|Sra?|St|Prof|vs)\.)["'”’)]* (?!\p{Ll})|[。！？][ \n]?/gu;

/** The sentences of a text that has no two white spaces in a row. */
export function sentencesOf(text: string): Range[] {
  const sentences: Range[] = [];
  let start = 0;
  for (const { 0: ending, index } of text.matchAll(SENTENCE_END)) {
    sentences.push({ start, end: index + ending.trimEnd().length });
    start = index + ending.length;
  }
  if (start < text.length) sentences.push({ start, end: text.length });
  return sentences;
}
