import { markdownParser } from "@aiwiki/protocol/markdown/parser";

const BREAK = /<\/?br ?\/?>|(?<!\b[a-z]:)\\n(?![a-z]*\\)/gi;
const FORMATTING =
  /<\/?(?:b|i|u|s|em|strong|del|code|small|big|sub|sup|mark|span|div|p|font|center|a)(?: [\w-]+=[^<>]*)?>/g;
const ICON = /\bfa[bklrs]?:fa-[\w-]+ ?/g;
const ENTITY = /(?:&#?|#)(\w{1,10});/g;

function decode(written: string, name: string): string {
  const entity = /^(?:\d+|x[\da-f]+)$/i.test(name) ? `&#${name};` : `&${name};`;
  const character = markdownParser.utils.unescapeAll(entity);
  return character === entity ? written : character;
}

/** A label's plain text, with a line end for each break. */
export function readLabel(written: string): string {
  const unquoted = written.trim().replace(/^"([^"]*)"$/, "$1");
  const markdown = /^`([^`]*)`$/.exec(unquoted)?.[1];
  return (markdown?.replace(/(?<![\w*])([*_])([^*_\n]+)\1(?![\w*])/g, "$2") ?? unquoted)
    .replace(/\*\*([^*\n]*[^*\s])\*\*/g, "$1")
    .replace(BREAK, "\n")
    .replace(FORMATTING, "")
    .replace(ICON, "")
    .replace(ENTITY, decode)
    .trim();
}
