import markdownIt, { type Env, type MarkdownIt, type Token } from "markdown-it";
import cjkFriendly from "markdown-it-cjk-friendly";
import { WikiError } from "../errors";
import { calloutRules } from "./callout-rules";
import { commentRules } from "./comment-rules";
import { footnoteRules } from "./footnote-rules";
import { formulaRules } from "./formula-rules";
import { lineEndRules } from "./line-end-rules";
import { nodeLinkRules } from "./node-link-rules";
import { propertyRules } from "./property-rules";
import { tableRules } from "./table-rules";
import { blockTagRules } from "./tags/block-tag-rules";
import { inlineTagRules } from "./tags/inline-tag-rules";
import { taskRules } from "./task-rules";

const ANY_SCHEME = /^[a-z][a-z0-9+.-]*:/i;
const SAFE_SCHEME =
  /^(?:https?:|mailto:|tel:|attachment:[\w-]{1,64}$|data:image\/(?:gif|png|jpeg|webp);)/i;

/** A parser of the wiki's dialect. Make one of your own only to turn rules off. */
export function createMarkdownParser(): MarkdownIt {
  const parser = markdownIt({ linkify: true })
    .use(cjkFriendly)
    .use(nodeLinkRules)
    .use(commentRules)
    .use(propertyRules)
    .use(formulaRules)
    .use(calloutRules)
    .use(blockTagRules)
    .use(inlineTagRules)
    .use(footnoteRules)
    .use(lineEndRules)
    .use(tableRules)
    .use(taskRules);
  parser.validateLink = (url) => SAFE_SCHEME.test(url.trim()) || !ANY_SCHEME.test(url.trim());
  return parser;
}

export const markdownParser = createMarkdownParser();

const AFTER_BLOCKS = [
  "strip_references",
  "task_boxes",
  "inline",
  "inline_tags",
  "gather_footnotes",
  "linkify",
  "text_join",
];

/** Finds blocks and link definitions only, which is many times faster than a whole parse. */
export const blockParser = createMarkdownParser().disable(AFTER_BLOCKS);

const inlineParser = createMarkdownParser();
inlineParser.core.ruler.enableOnly(AFTER_BLOCKS);

/** Does the rest of the parse for some of `blockParser`'s blocks, in place, with the same `env`. */
export function parseInlines(tokens: Token[], env: Env): Token[] {
  const parse = new inlineParser.core.State("", inlineParser, env);
  parse.tokens = tokens;
  inlineParser.core.process(parse);
  return parse.tokens;
}

/** Stops at the block past `maxBlocks`: 2 MB can hold a million, which take seconds to parse. */
export function parseBlocks(markdown: string, env: Env, maxBlocks: number): Token[] {
  const parse = new blockParser.core.State(markdown, blockParser, env);
  let blocks = 0;
  // A table adds all its cells within one rule, so only the list of tokens sees every block.
  Object.defineProperty(parse.tokens, "push", {
    value(token: Token): number {
      if (token.nesting >= 0 && token.type !== "inline" && ++blocks > maxBlocks) {
        throw new WikiError(
          "limit_exceeded",
          `A document may hold at most ${maxBlocks} paragraphs, list items, table cells and other blocks. Send it in parts.`,
        );
      }
      return Array.prototype.push.call(parse.tokens, token);
    },
  });
  blockParser.core.process(parse);
  return parse.tokens;
}
