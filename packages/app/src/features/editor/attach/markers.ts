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

/** Puts a file's markdown in its marker's place, with the label that the writer may have typed there. */
export function replaceMarker(body: string, marker: Marker, markdown: string): string {
  return body.replace(MARKER, (text, name, id) => {
    if (id !== marker.id) return text;
    return name === marker.name ? markdown : markdown.replace(/\[.*\]/, () => `[${name}]`);
  });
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
  const after = body.slice(before.length);
  // A heading, item or fence must still start its line.
  const gap = /(?:^|\n)$/.test(before) && /^./.test(after) ? "\n\n" : "";
  return { body: head + gap + after, caret: head.length };
}

/** Right after a `!`, a `]` or a backslash, a link would be read as something else. */
function gapAfter(text: string, newParagraph: boolean): string {
  if (text === "" || text.endsWith("\n\n")) return "";
  if (newParagraph) return text.endsWith("\n") ? "\n" : "\n\n";
  return /\s/.test(text.slice(-1)) ? "" : " ";
}
