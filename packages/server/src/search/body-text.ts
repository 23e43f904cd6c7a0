import { createMarkdownParser } from "@aiwiki/protocol/markdown/parser";
import { inlineText } from "@aiwiki/protocol/markdown/plain-text";

// A bare URL reads the same whether or not it is a link, and finding them is slow.
const parser = createMarkdownParser().disable("linkify");

/**
 * What a reader sees of a body, one block to a line. A node link without a label gives its
 * target's title where `linkTitles` has it.
 */
export function bodyText(markdown: string, linkTitles?: ReadonlyMap<string, string>): string {
  const blocks: string[] = [];
  for (const { children, content } of parser.parse(markdown, {})) {
    for (const token of children ?? []) {
      if (token.type === "node_link") token.content ||= linkTitles?.get(token.info) ?? " ";
    }
    const text = children ? inlineText(children) : content;
    if (text !== "") blocks.push(text);
  }
  return blocks.join("\n");
}
