import type { SearchResults } from "@aiwiki/protocol/search";
import { nodeLine } from "./format";

export const SEARCH_DESCRIPTION =
  'Full-text search of titles and bodies. Takes keywords, a whole question, or a "phrase". under_id keeps to one subtree. limit: default 5, at most 50.';

export function searchReply({ results, corrections }: SearchResults): string {
  if (results.length === 0) return "No matches. Try other words, or read_outline.";
  return [
    ...corrections.map(({ from, to }) => `No "${from}"; searched for "${to}".`),
    ...results.map(
      (hit) =>
        `${nodeLine(hit)} in ${hit.path.map(({ title }) => title).join(" > ")}\n${hit.snippet.text}`,
    ),
  ].join("\n");
}
