import markdownIt, { type MarkdownIt } from "markdown-it";
import { htmlRules } from "./html-rules";
import { nodeLinkRules } from "./node-link-rules";
import { taskRules } from "./task-rules";

const ANY_SCHEME = /^[a-z][a-z0-9+.-]*:/i;
const SAFE_SCHEME = /^(?:https?:|mailto:|tel:|data:image\/(?:gif|png|jpeg|webp);)/i;

/** A parser of the wiki's dialect. Make one of your own only to give it renderer rules. */
export function createMarkdownParser(): MarkdownIt {
  const parser = markdownIt({ linkify: true }).use(nodeLinkRules).use(htmlRules).use(taskRules);
  parser.validateLink = (url) => SAFE_SCHEME.test(url.trim()) || !ANY_SCHEME.test(url.trim());
  return parser;
}

export const markdownParser = createMarkdownParser();

/** Finds blocks and link definitions only, which is many times faster than a whole parse. */
export const blockParser = createMarkdownParser().disable([
  "strip_references",
  "task_boxes",
  "inline",
  "linkify",
  "text_join",
]);
