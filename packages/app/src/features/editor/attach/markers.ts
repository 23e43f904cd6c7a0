/** Holds a file's place in the text while it uploads. Being text, it moves with every edit. */
export interface Marker {
  id: string;
  name: string;
  text: string;
}

const MARKER = /\[([^[\]\n]*)\]\(uploading:([\da-f]{8})\)/g;

export function newMarker(id: string, fileName: string): Marker {
  const name = fileName.replace(/[[\]\p{Cc}]/gu, " ");
  return { id, name, text: `[${name}](uploading:${id})` };
}

export function markersIn(body: string): Marker[] {
  if (!body.includes("](uploading:")) return [];
  return [...body.matchAll(MARKER)].map(([text, name = "", id = ""]) => ({ id, name, text }));
}

export function replaceMarker(body: string, id: string, replacement: string): string {
  return body.replace(MARKER, (text, _name, found) => (found === id ? replacement : text));
}

/** Puts markers at the caret or, where there is none, in a paragraph of their own at the end. */
export function insertMarkers(
  body: string,
  caret: number | undefined,
  markers: readonly Marker[],
): { body: string; caret: number } {
  const before = body.slice(0, caret);
  const head =
    before + gapAfter(before, caret === undefined) + markers.map(({ text }) => text).join("\n\n");
  return { body: head + body.slice(before.length), caret: head.length };
}

/** Right after a `!`, a `]` or a backslash, a link would be read as something else. */
function gapAfter(text: string, newParagraph: boolean): string {
  if (text === "" || text.endsWith("\n\n")) return "";
  if (newParagraph) return text.endsWith("\n") ? "\n" : "\n\n";
  return /\s/.test(text.slice(-1)) ? "" : " ";
}
