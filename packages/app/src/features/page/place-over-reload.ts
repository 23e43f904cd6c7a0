/** The first block in view, by its place in the column, and how far it has scrolled out of view. */
export interface KeptPlace {
  block: number;
  past: number;
}

/** Only a browser reloads; the web twin does the work. */
export function placeBeforeReload(): KeptPlace | null {
  return null;
}
