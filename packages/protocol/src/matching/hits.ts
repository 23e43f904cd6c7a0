import type { SearchHit } from "../search";

/** The groups in which hits are listed, in order. */
export const HIT_GROUPS = ["title", "body", "partial"] as const;
type HitGroup = (typeof HIT_GROUPS)[number];

export function groupOf(hit: SearchHit): HitGroup {
  return hit.partial ? "partial" : hit.match;
}

/** The highlighted words of a hit: its title's, then its snippet's. */
export function highlightsOf({ title, title_ranges, snippet }: SearchHit): string[] {
  return [
    ...title_ranges.map((range) => title.slice(...range)),
    ...snippet.ranges.map((range) => snippet.text.slice(...range)),
  ];
}
