const DEEPEST_LEVEL = 6;

/** The level of the title of a node that stands this far below the page's own. */
export function titleLevel(depth: number): number {
  return Math.min(DEEPEST_LEVEL, depth + 1);
}

/** A body's headings rank below its title. `#` and `##` both come next, as writers start with either. */
export function headingLevel(written: number, under: number): number {
  return Math.min(DEEPEST_LEVEL, under + Math.max(1, written - 1));
}
