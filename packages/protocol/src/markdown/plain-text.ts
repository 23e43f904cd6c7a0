import type { Token } from "markdown-it";
import { texWithoutComments } from "./hidden-notes";

const FRACTION = /\\[dt]?frac\{([^{}]*)\}\{([^{}]*)\}/g;
const TEX_LAYOUT =
  /\\(?:begin|end)\{[\w*]*\}|\\(?:[dt]?frac|left|right|[bB]igg?|q?quad|displaystyle|operatorname|(?:text|math)[a-z]*)(?![a-zA-Z])|\\[,;:!]|[\\{}&]/g;

/** The words and signs of a formula, without what only lays them out. */
export function formulaText(tex: string): string {
  return texWithoutComments(tex)
    .replace(FRACTION, "$1/$2")
    .replace(/([_^])\{(\w*)\}/g, "$1$2")
    .replace(TEX_LAYOUT, " ")
    .replace(/\s+/g, " ")
    .trim();
}

/** What a reader sees of inline tokens. A node link gives its label, if it has one. */
export function inlineText(tokens: readonly Token[]): string {
  let text = "";
  for (const token of tokens) {
    if (token.type.endsWith("break")) text += " ";
    else if (token.type === "formula") text += formulaText(token.content);
    else text += token.children ? inlineText(token.children) : token.content;
  }
  return text;
}
