// Signs are escaped only where they could mark something up, since models read every backslash.

const ENTITY = String.raw`&(?=#?\w{1,32};)`;
const MARKUP = new RegExp(
  [
    "[`*[\\]$]",
    String.raw`\\(?![\p{L}\d])`,
    String.raw`<(?![ =])`,
    String.raw`(?<![\p{L}\d])_|_(?![\p{L}\d])`,
    // Doubled, here or by what stands next to this text.
    "(?<![^~])~|~(?![^~])|(?<==)=|=(?==)",
    ENTITY,
  ].join("|"),
  "gu",
);
const WOULD_BE_LINKED = /\/(?=\/)|(?<=\S)@(?=\S)/g;
const OPENS_BLOCK = /^(?:[>#+=|:-]|\d{1,9}(?=[.)](?:\s|$)).)/;
const IN_ADDRESS = new RegExp(String.raw`[\\()]|${ENTITY}`, "g");

function asEntity(character: string): string {
  return `&#${character.charCodeAt(0)};`;
}

/** Text within a link's or a picture's brackets. */
export function escapeLabel(text: string): string {
  return text.replace(MARKUP, "\\$&").replace(/[\n\r]/g, asEntity);
}

export function escapeText(text: string): string {
  return escapeLabel(text).replace(WOULD_BE_LINKED, "\\$&");
}

/** Keeps a finished line from opening a block, or losing the spaces at its ends. */
export function guardLine(line: string): string {
  return line
    .replace(OPENS_BLOCK, (start) => `${start.slice(0, -1)}\\${start.slice(-1)}`)
    .replace(/^\s|\s$/g, asEntity);
}

/** The same for what follows a heading's own signs, and could be taken for its closing ones. */
export function guardHeading(line: string): string {
  return line.replace(/(?<!\S)#(?=#*$)/, "\\#").replace(/^\s|\s$/g, asEntity);
}

export function escapeAddress(url: string): string {
  return url.replace(IN_ADDRESS, "\\$&");
}

export function headingMarkdown(level: number, text: string): string {
  return `${"#".repeat(level)} ${guardHeading(escapeLabel(text))}`;
}

export function linkMarkdown(text: string, url: string): string {
  return `[${escapeLabel(text)}](${escapeAddress(url)})`;
}

/** A run of backticks that is longer than any in the text. */
export function fenceFor(text: string, least: number): string {
  const runs = text.match(/`+/g) ?? [];
  return "`".repeat(runs.reduce((most, run) => Math.max(most, run.length + 1), least));
}
