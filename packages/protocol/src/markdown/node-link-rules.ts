import type { MarkdownIt, StateCore, StateInline } from "markdown-it";

const NODE_LINK = String.raw`\[\[node: ?(@?[\w-]{1,64})(?: *\\?\|((?:(?!\]\](?!\])|\[\[)[^\n]){0,500})| )?\]\]`;

/** Matches everything that looks like a node link, in code too: group 1 is the target, 2 the label. */
export const NODE_LINK_PATTERN = new RegExp(NODE_LINK, "g");
const NODE_LINK_HERE = new RegExp(NODE_LINK, "y");

// The parser has already replaced every NUL of the source, so one can stand in for a pipe.
const HIDDEN_PIPE = "\0";

export function mayHoldNodeLinks(markdown: string): boolean {
  return markdown.includes("[[node:");
}

/** Ids are blind to case; the names of refs are not. */
export function canonicalTarget(target: string): string {
  return target.startsWith("@") ? target : target.toLowerCase();
}

/** Keeps the table rule from taking a link's pipe for the end of a cell. */
function hidePipes(state: StateCore): void {
  if (!mayHoldNodeLinks(state.src)) return;
  state.src = state.src.replace(NODE_LINK_PATTERN, (link) =>
    link.replace(/\\?\|/g, (pipe) => (pipe === "|" ? HIDDEN_PIPE : pipe)),
  );
}

function revealPipes(state: StateCore): void {
  if (!state.src.includes(HIDDEN_PIPE)) return;
  for (const token of state.tokens) {
    token.content = token.content.replaceAll(HIDDEN_PIPE, "|");
    token.info = token.info.replaceAll(HIDDEN_PIPE, "|");
  }
}

function nodeLink(state: StateInline, silent: boolean): boolean {
  if (!state.src.startsWith("[[node:", state.pos)) return false;
  NODE_LINK_HERE.lastIndex = state.pos;
  const [link, target, label = ""] = NODE_LINK_HERE.exec(state.src) ?? [];
  if (link === undefined || target === undefined) return false;
  if (state.pos + link.length > state.posMax) return false;
  if (!silent) {
    const token = state.push("node_link", "", 0);
    token.info = canonicalTarget(target);
    token.content = label.replaceAll("\\|", "|").trim();
  }
  state.pos += link.length;
  return true;
}

/** Adds `node_link` tokens: `info` holds the id, `content` the label or "". */
export function nodeLinkRules(parser: MarkdownIt): void {
  parser.core.ruler.before("block", "hide_link_pipes", hidePipes);
  parser.core.ruler.after("block", "reveal_link_pipes", revealPipes);
  parser.inline.ruler.before("link", "node_link", nodeLink);
}
