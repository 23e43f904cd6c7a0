import { commentRanges, withoutComments } from "./comments";

/** Front matter, a fenced block or a formula, each taken whole; or else a line end. */
const WHOLE_OR_LINE_END =
  /(?<![^])---\n[^]*?\n---|(`{3,}|~{3,})[^]*?(?:\1|(?![^]))|\$\$[^$]*\$\$|\n(?![=-]{2}|\|? ?:?-{2})/g;
const DEFINITION = /^ {0,3}(\[[^\]\n]{1,200}\]):.*/gm;

/** About this many characters of a body's start, which read as they do within the whole of it. */
export function openingOf(markdown: string, length: number): string {
  if (markdown.length <= length) return markdown;
  const comments = commentRanges(markdown);
  for (const { 0: found, index } of markdown.matchAll(WHOLE_OR_LINE_END)) {
    if (found !== "\n" || index < length) continue;
    while (comments[0] && comments[0][1] <= index) comments.shift();
    if (comments[0] && comments[0][0] < index) continue;
    const opening = markdown.slice(0, index);
    const labels = new Set(opening.toLowerCase().match(/\[[^[\]]*\]/g));
    const definitions = Array.from(withoutComments(markdown.slice(index)).matchAll(DEFINITION))
      .filter(([, label = ""]) => labels.has(label.toLowerCase()))
      .map(([line]) => line);
    return [opening, ...definitions].join("\n\n");
  }
  return markdown;
}
