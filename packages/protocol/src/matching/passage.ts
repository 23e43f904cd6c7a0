import { findMatches } from "./find";
import type { Match, Sought } from "./matches";
import { wordsOf } from "./words";

/** Matches this many words apart, or fewer, are read together. */
const CLUSTER_WORDS = 40;
/** A page draws a few words that a snippet lacks, such as a list's numbers, and the reverse. */
const SPARE_WORDS = 8;

function best<Item>(
  items: readonly Item[],
  score: (item: Item, index: number) => number,
): Item | undefined {
  const scores = items.map(score);
  return items[scores.indexOf(scores.reduce((most, one) => Math.max(most, one), -Infinity))];
}

/** The match that the most different terms follow, the most closely. */
function densest(matches: readonly Match<Sought>[]): Match<Sought> | undefined {
  return best(matches, (first, index) => {
    const terms = new Set<Sought>();
    let reach = 0;
    for (const { term, place } of matches.slice(index, index + CLUSTER_WORDS)) {
      if (place - first.place >= CLUSTER_WORDS) break;
      if (!terms.has(term)) reach = place - first.place;
      terms.add(term);
    }
    return terms.size - reach / CLUSTER_WORDS;
  });
}

/** Each word together with the one after it. */
function pairsOf(text: string): string[] {
  return wordsOf(text).map((word, index, words) => `${word.text} ${words[index + 1]?.text ?? ""}`);
}

/**
 * The offset of the match to open a text at, or null if it has none. It is the one in the passage
 * that `snippet` showed, which may have been edited since. Without that passage, it is the densest.
 */
export function findPassage(text: string, terms: readonly Sought[], snippet = ""): number | null {
  const matches = findMatches(text, terms);
  const shown = densest(findMatches(snippet, terms));
  const alike = matches.filter((match) => match.text === shown?.text);
  if (!shown || alike.length === 0) return densest(matches)?.start ?? null;

  const [pairs, shownPairs] = [pairsOf(text), pairsOf(snippet).slice(0, -1)];
  const closest = best(alike, ({ place }) => {
    const start = place - shown.place;
    const end = start + shownPairs.length + SPARE_WORDS;
    const around = new Set(pairs.slice(Math.max(0, start - SPARE_WORDS), end));
    const near = shownPairs.filter((pair) => around.has(pair));
    // Tells apart two matches of one passage: the words right beside each count most.
    const inPlace = shownPairs.map((pair, index) =>
      pair === pairs[start + index] ? 1 / (1 + Math.abs(index - shown.place)) : 0,
    );
    return inPlace.reduce((sum, weight) => sum + weight, near.length);
  });
  return closest?.start ?? null;
}

/** The index of the text that holds that match, or -1. */
export function findPassageAmong(
  texts: readonly string[],
  terms: readonly Sought[],
  snippet = "",
): number {
  let rest = findPassage(texts.join("\n"), terms, snippet);
  return texts.findIndex((text) => rest !== null && (rest -= text.length + 1) < 0);
}
