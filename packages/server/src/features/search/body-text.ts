import { createMarkdownParser } from "@aiwiki/protocol/markdown/parser";
import type { Surroundings } from "@aiwiki/protocol/presentation/model";
import { readBlocks } from "@aiwiki/protocol/presentation/read-blocks";
import { blocksText } from "@aiwiki/protocol/presentation/text";

// A bare URL reads the same whether or not it is a link, and finding them is slow.
const parser = createMarkdownParser().disable("linkify");

/** A body's text is the same wherever it stands. */
const ANYWHERE: Surroundings = { level: 1, origin: "", audience: "members" };

/**
 * What a reader sees of a body, one block to a line. A node link without a label gives its
 * target's title where `linkTitles` has it.
 */
export function bodyText(markdown: string, linkTitles?: ReadonlyMap<string, string>): string {
  const blocks = readBlocks(parser.parse(markdown, {}), ANYWHERE);
  return blocksText(blocks, { titleOf: (id) => linkTitles?.get(id) ?? " ", images: true });
}
