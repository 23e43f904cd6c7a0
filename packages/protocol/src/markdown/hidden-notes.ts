// A drawn formula or diagram doesn't show the comments in its source, so nothing else does either.

/** A statement that makes a diagram's node a link or a button, which no drawing is. */
export const INTERACTION = /(?:click|callback|link) [\p{L}\p{N}_][^\s;]* ["\w].*/u;
const NOTE = new RegExp(`("[^"]*")|%%.*|(?:^|;)[ \\t]{0,99}${INTERACTION.source}`, "gu");

export function texWithoutComments(tex: string): string {
  return tex.replace(/\\[^]|%.*\n?|\\$/g, (found) => (/^\\[^]/.test(found) ? found : ""));
}

export function diagramWithoutComments(source: string): string {
  const [settings = ""] = /^\s*---\n[^]*?\n---[ \t]*(?:\n|$)/.exec(source) ?? [];
  const lines = [
    ...settings.split("\n").map((line) => line.replace(/(?:^| )#.*/, "")),
    ...source
      .slice(settings.length)
      .replace(/%%\{[^%]*\}%%/g, "")
      .split("\n"),
  ];
  return lines
    .map((line) => line.replace(NOTE, "$1").trimEnd())
    .filter((line) => line !== "")
    .join("\n");
}
