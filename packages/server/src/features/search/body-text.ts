import { createMarkdownParser } from "@aiwiki/protocol/markdown/parser";
import type { Block } from "@aiwiki/protocol/presentation/model";
import { ANYWHERE } from "@aiwiki/protocol/presentation/present";
import { readBlocks } from "@aiwiki/protocol/presentation/read-blocks";
import { blocksText, type TextOptions } from "@aiwiki/protocol/presentation/text";
import { diagramText } from "../drawings/diagram-text";
import { type FileNames, filesShownIn } from "../links/file-uses";

// A bare URL reads the same whether or not it is a link, and finding them is slow.
const parser = createMarkdownParser().disable("linkify");

type LinkTitles = ReadonlyMap<string, string>;

export function blocksOf(markdown: string): Block[] {
  return readBlocks(parser.parse(markdown, {}), ANYWHERE);
}

function textOptions(linkTitles?: LinkTitles): TextOptions {
  return { titleOf: (id) => linkTitles?.get(id) ?? " ", images: true, diagramText };
}

/** The words of a body itself, one block to a line. */
export function indexedText(blocks: readonly Block[]): string {
  return blocksText(blocks, textOptions());
}

/** What a reader sees of a body: also tasks' boxes, and the titles that unlabelled links show. */
export function shownText(blocks: readonly Block[], linkTitles: LinkTitles): string {
  return blocksText(blocks, { ...textOptions(linkTitles), boxes: true });
}

/** Adds to a body's text the names of its files, where it doesn't give them itself. */
export function withFileNames(text: string, blocks: readonly Block[], names: FileNames): string {
  if (names.size === 0) return text;
  const own = filesShownIn(blocks).flatMap((id) => names.get(id) ?? []);
  return [text, ...own.filter((name) => !text.includes(name))].join("\n");
}

/** The first block of each unticked item that says anything. */
export function openItemsIn(blocks: readonly Block[]): Block[] {
  return blocks.flatMap((block) => {
    if ("blocks" in block) return openItemsIn(block.blocks);
    if (block.kind !== "list") return [];
    return block.items.flatMap((item) => {
      const own = item.task === "open" ? item.blocks.slice(0, 1) : [];
      return [...(indexedText(own) === "" ? [] : own), ...openItemsIn(item.blocks)];
    });
  });
}

export function openTasksIn(blocks: readonly Block[], linkTitles: LinkTitles): string[] {
  return openItemsIn(blocks).map((item) =>
    shownText([item], linkTitles).replace(/\s+/g, " ").trim(),
  );
}
