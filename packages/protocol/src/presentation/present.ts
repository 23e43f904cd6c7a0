import type { Env, Token } from "markdown-it";
import { definesFootnotes } from "../markdown/footnote-rules";
import { blockParser, markdownParser, parseInlines } from "../markdown/parser";
import type { Block, Surroundings } from "./model";
import { type Landmark, landmarksIn } from "./places";
import { readBlocks } from "./read-blocks";

const CHARACTERS_PER_LINE = 80;
/** Around code or a diagram. */
const FRAME_LINES = 3;

/** For reading what is the same wherever a body stands, such as its text, anchors or drawings. */
export const ANYWHERE: Surroundings = { level: 1, origin: "", audience: "members" };

/** A whole body at once. */
export function presentBody(markdown: string, surroundings: Surroundings): Block[] {
  return readBlocks(markdownParser.parse(markdown, {}), surroundings);
}

/** A top-level block whose text is not parsed until it is needed. */
export interface LazyBlock {
  /** The same for as long as the block reads the same, whatever is edited around it. */
  key: string;
  /** Roughly how many lines it takes. */
  lines: number;
  present: (surroundings: Surroundings) => Block[];
  /** Parses only a block that may have some. */
  landmarks: (surroundings: Surroundings) => Landmark[];
}

/** The same blocks as `presentBody` gives, for drawing a long body a screenful at a time. */
export function presentLazily(markdown: string): LazyBlock[] {
  const env: Env = {};
  const tokens = blockParser.parse(markdown, env);
  // Footnotes and link definitions reach across blocks, and the parser bounds their use per call.
  const atOnce = env.references !== undefined || definesFootnotes(env);
  const repeats = new Map<string, number>();
  return groupTopLevel(atOnce ? parseInlines(tokens, env) : tokens).map((group) => {
    const content = signature(group);
    const repeat = repeats.get(content) ?? 0;
    repeats.set(content, repeat + 1);
    let parsed = atOnce ? group : undefined;
    const present = (surroundings: Surroundings): Block[] =>
      readBlocks((parsed ??= parseInlines(group, env)), surroundings);
    return {
      key: `${repeat} ${content}`,
      lines: Math.max(1, countLines(group)),
      present,
      landmarks: (surroundings) =>
        group.some(mayBeLandmark) ? landmarksIn(present(surroundings)) : [],
    };
  });
}

function mayBeLandmark({ type, tag, content }: Token): boolean {
  if (type === "inline") return /\s(?:id|name)\s*=/i.test(content);
  return type === "anchor" || /^h\d$/.test(tag);
}

function groupTopLevel(tokens: Token[]): Token[][] {
  const groups: Token[][] = [];
  let depth = 0;
  for (const token of tokens) {
    if (depth === 0) groups.push([]);
    depth += token.nesting;
    groups.at(-1)?.push(token);
  }
  return groups;
}

/** Includes link targets, which a definition elsewhere in the body can change. */
function signature(tokens: Token[]): string {
  let text = "";
  for (const { type, tag, info, attrs, content, children } of tokens) {
    text += `<${type} ${tag} ${info} ${attrs?.join() ?? ""}>${content}`;
    for (const child of children ?? []) text += child.attrs?.join() ?? "";
  }
  return text;
}

function countLines(tokens: Token[]): number {
  let lines = 0;
  for (const { type, content } of tokens) {
    if (type === "inline") lines += 1 + content.length / CHARACTERS_PER_LINE;
    else if (content) lines += FRAME_LINES + content.split("\n").length;
  }
  return lines;
}
