import { highlightsOf } from "@aiwiki/protocol/matching/hits";
import type { NodeLabel } from "@aiwiki/protocol/nodes";
import type { SearchHit } from "@aiwiki/protocol/search";

/** The words for the Page to highlight: those that matched, which can differ from those typed. */
export function matchedWords(hit: SearchHit, query: string): string {
  return [...new Set(highlightsOf(hit).map((word) => word.toLowerCase()))].join(" ") || query;
}

/** The passage for the Page to open at. None is needed where the snippet is the whole text. */
export function shownPassage({ snippet }: SearchHit): string | undefined {
  return snippet.ranges.length > 0 && /^…|…$/.test(snippet.text) ? snippet.text : undefined;
}

export function pathText(path: readonly NodeLabel[]): string {
  return path.map(({ title }) => title).join(" / ");
}

/** A path for one line. The nearest ancestors tell most, so the middle gives way. */
export function shortPathText(path: readonly NodeLabel[]): string {
  return path.length > 2 ? `… / ${pathText(path.slice(-2))}` : pathText(path);
}

/** Where an arrow key takes the choice among `count` rows. -1 is none. */
export function stepChoice(index: number, key: "ArrowDown" | "ArrowUp", count: number): number {
  if (count === 0) return -1;
  return key === "ArrowDown" ? (index + 1) % count : (Math.max(index, 0) + count - 1) % count;
}
