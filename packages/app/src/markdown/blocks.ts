import { markdownParser } from "@aiwiki/protocol/markdown/parser";
import { inlineText } from "@aiwiki/protocol/markdown/plain-text";

type Tokens = ReturnType<typeof markdownParser.parse>;

/** A top-level paragraph, list, table or the like. */
export interface Block {
  /** The same for as long as the block reads the same, whatever is edited around it. */
  key: string;
  tokens: Tokens;
  /** Roughly what it costs to draw, in elements. */
  weight: number;
}

export function splitIntoBlocks(source: string): Block[] {
  const blocks: Block[] = [];
  const repeats = new Map<string, number>();
  let tokens: Tokens = [];
  for (const token of markdownParser.parse(source, {})) {
    tokens.push(token);
    if (token.level > 0 || token.nesting === 1) continue;
    const content = signature(tokens);
    const repeat = repeats.get(content) ?? 0;
    repeats.set(content, repeat + 1);
    const weight = tokens.reduce((sum, part) => sum + 1 + (part.children?.length ?? 0), 0);
    blocks.push({ key: `${repeat} ${content}`, tokens, weight });
    tokens = [];
  }
  return blocks;
}

/** Includes link targets, which a definition elsewhere in the body can change. */
function signature(tokens: Tokens): string {
  let text = "";
  for (const { tag, nesting, attrs, content, children } of tokens) {
    text += `<${tag}${nesting}${attrs?.join() ?? ""}>${content}`;
    for (const child of children ?? []) text += child.attrs?.join() ?? "";
  }
  return text;
}

/** What a reader sees of a block. */
export function blockText({ tokens }: Block): string {
  return tokens
    .map(({ children, content }) => (children ? inlineText(children) : content))
    .join(" ");
}
