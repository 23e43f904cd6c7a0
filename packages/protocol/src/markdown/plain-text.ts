import type { Token } from "markdown-it";

/** What a reader sees of inline tokens. A node link gives its label, if it has one. */
export function inlineText(tokens: readonly Token[]): string {
  let text = "";
  for (const token of tokens) {
    if (token.type === "softbreak" || token.type === "hardbreak") text += " ";
    else text += token.children ? inlineText(token.children) : token.content;
  }
  return text;
}
