// A drawn formula or diagram doesn't show the comments in its source, so nothing else does either.

const FRONT_MATTER = /^\s*---\n[^]*?\n---[ \t]*(?=\n|$)/;
/** Settings, and descriptions for screen readers. */
const ASIDE = /%%\{[^%]*\}%%|^[ \t]*acc(?:Descr\s*\{[^{}]*\}|(?:Title|Descr)[ \t]*:.*)/gm;
const COMMENT = /("[^"\n]*")|(?:^|[ \t;])%%.*/gm;

/** A statement that makes a diagram's node a link or a button, which no drawing is. */
export const INTERACTION = /(?:click|callback|link)[ \t]+[\p{L}\p{N}_][^\s;]*[ \t]+["\w].*/u;
/** The same for a sequence diagram's participant. */
export const MENU = /(?:links?|properties|details)[ \t][^:<>\n]{1,200}:.*/u;
const UNDRAWN = new RegExp(
  String.raw`("[^"\n]*")|(?:^|;)[ \t]*(?:${INTERACTION.source}|${MENU.source})`,
  "gimu",
);

/** Straight after a digit, `%` is meant as a percentage. */
export function texWithoutComments(tex: string): string {
  return tex.replace(/(\\[^])|(\d)%|%.*\n?|\\$/g, (_, escaped = "", digit?: string) =>
    digit ? `${digit}\\%` : escaped,
  );
}

function blank(text: string): string {
  return text.replace(/.+/g, "");
}

function onlyTitle(frontMatter: string): string {
  const kept = frontMatter.replace(/^(?!---|title:).+| #.*/gm, "");
  return kept.includes("title:") ? kept : blank(kept);
}

/** Each line keeps its number. */
export function blankDiagramNotes(source: string): string {
  return source.replace(FRONT_MATTER, onlyTitle).replace(ASIDE, blank).replace(COMMENT, "$1");
}

export function diagramWithoutComments(source: string): string {
  return blankDiagramNotes(source)
    .replace(UNDRAWN, "$1")
    .split("\n")
    .map((line) => line.trimEnd())
    .filter((line) => line !== "")
    .join("\n");
}
