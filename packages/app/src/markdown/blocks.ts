import { blockParser, parseInlines } from "@aiwiki/protocol/markdown/parser";
import { inlineText } from "@aiwiki/protocol/markdown/plain-text";
import { LRUCache } from "lru-cache";

type Tokens = ReturnType<typeof parseInlines>;

const CHARACTERS_PER_LINE = 80;
/** Some dozens of pages. Their tokens take many times the room of their text. */
const CHARACTERS_REMEMBERED = 500_000;

/** A top-level paragraph, list, table or the like. */
export interface Block {
  /** The same for as long as the block reads the same, whatever is edited around it. */
  key: string;
  /** Parses the block's text when first called, so that a long body needn't be parsed at once. */
  tokens: () => Tokens;
  /** Roughly how many lines it takes. */
  lines: number;
}

const remembered = new LRUCache<string, Block[]>({
  maxSize: CHARACTERS_REMEMBERED,
  sizeCalculation: (_, source) => source.length + 1,
  memoMethod: splitIntoBlocks,
});

/** A body that was read a short while ago is not parsed again. */
export function blocksOf(source: string): Block[] {
  return remembered.memo(source);
}

function splitIntoBlocks(source: string): Block[] {
  const env: Parameters<typeof parseInlines>[1] = {};
  const tokens = blockParser.parse(source, env);
  // Link definitions reach across blocks, and the parser bounds their use per call.
  const atOnce = env.references !== undefined;
  const repeats = new Map<string, number>();
  return groupTopLevel(atOnce ? parseInlines(tokens, env) : tokens).map((group) => {
    const content = signature(group);
    const repeat = repeats.get(content) ?? 0;
    repeats.set(content, repeat + 1);
    let parsed = atOnce ? group : undefined;
    return {
      key: `${repeat} ${content}`,
      tokens: () => (parsed ??= parseInlines(group, env)),
      lines: Math.max(1, countLines(group)),
    };
  });
}

function groupTopLevel(tokens: Tokens): Tokens[] {
  const groups: Tokens[] = [];
  for (const token of tokens) {
    if (token.level === 0 && token.nesting >= 0) groups.push([]);
    groups.at(-1)?.push(token);
  }
  return groups;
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

function countLines(tokens: Tokens): number {
  let lines = 0;
  for (const { type, content } of tokens) {
    if (type === "inline") lines += 1 + content.length / CHARACTERS_PER_LINE;
    // Code is one piece of text, and its lines cost little to draw.
    else if (content) lines += content.split("\n").length / 2;
  }
  return lines;
}

/** What a reader sees of a block. */
export function blockText(block: Block): string {
  return block
    .tokens()
    .map(({ children, content }) => (children ? inlineText(children) : content))
    .join(" ");
}
