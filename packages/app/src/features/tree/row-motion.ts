import type { TreeRow } from "./rows";

export const MOTION_MS = 180;
/** Long enough for the children of a node that was just opened to arrive. */
const AFTER_TOGGLE_MS = 600;
const FURTHEST_ROWS = 12;

let before: { at: number; rows: readonly TreeRow[] } = { at: 0, rows: [] };

/** Notes where the rows stand just before a node is opened or closed. */
export function rememberRows(rows: readonly TreeRow[]): void {
  before = { at: Date.now(), rows };
}

/** How a row gets to its place: from `rows` rows away, or fading in. Null if it doesn't move. */
export function entrance(id: string, index: number): { rows: number; opacity: number } | null {
  if (Date.now() - before.at > AFTER_TOGGLE_MS) return null;
  const was = before.rows.findIndex((row) => row.node.id === id);
  if (was === index) return null;
  if (was === -1) return { rows: -0.25, opacity: 0 };
  const rows = Math.max(-FURTHEST_ROWS, Math.min(FURTHEST_ROWS, was - index));
  return { rows, opacity: 1 };
}
