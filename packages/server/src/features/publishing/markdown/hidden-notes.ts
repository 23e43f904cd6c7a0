// A drawn formula or diagram doesn't show the comments in its source, so neither does its markdown.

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
    .map((line) => line.replace(/("[^"]*")|%%.*/g, "$1").trimEnd())
    .filter((line) => line !== "")
    .join("\n");
}
