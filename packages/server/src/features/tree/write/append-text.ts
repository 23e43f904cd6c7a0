import { blockParser } from "@aiwiki/protocol/markdown/parser";

// How a text starts when it goes on with the block that ends the body.
const CONTINUES: Record<string, RegExp> = {
  bullet_list_close: /^(?: *[-*+]| +\d{1,9}[.)])\s/,
  ordered_list_close: /^(?: *\d{1,9}[.)]| +[-*+])\s/,
  table_close: /^\|.*(?:\n(?![|:\s-]+(?:\n|$))|$)/,
};

const FENCE = /^ {0,3}(?:```|~~~)/m;

/** The type of the token that ends a body, and what would close a code block left open there. */
function endOf(body: string): { type: string; missingFence: string | null } {
  // Only an open fence takes in what follows it. After anything else, that is a paragraph's three tokens.
  const tokens = blockParser.parse(`${body}\n\ntext`, {});
  const last = tokens.at(-1);
  if (last?.type === "fence") return { type: last.type, missingFence: last.markup };
  return { type: tokens.at(-4)?.type ?? "", missingFence: null };
}

/** The body, with the end of a code block that it leaves open. */
export function withFenceClosed(body: string): string {
  const fence = FENCE.test(body) && endOf(body).missingFence;
  return fence ? `${body}${body.endsWith("\n") ? "" : "\n"}${fence}` : body;
}

/** Adds a paragraph, or more items or rows where the body ends in a list or table. No byte of the body changes. */
export function appendText(body: string, text: string): string {
  const added = text.replace(/^\n+/, "");
  if (added.trim() === "") return body;
  if (body === "") return added;
  // A text with a fence of its own may be the rest of that code.
  const closed = FENCE.test(added) ? body : withFenceClosed(body);
  if (closed !== body) return `${closed}\n\n${added}`;
  const mayContinue = Object.values(CONTINUES).some((start) => start.test(added));
  const separator = mayContinue && CONTINUES[endOf(body).type]?.test(added) ? "\n" : "\n\n";
  const present = ["\n\n", "\n"].find((breaks) => body.endsWith(breaks)) ?? "";
  return body + separator.slice(present.length) + added;
}

/** The end of a comment that the body left open can hide any amount of the body. */
export function closesComment(body: string, text: string): boolean {
  return text.includes("-->") && body.lastIndexOf("<!--") > body.lastIndexOf("-->");
}

type Tokens = ReturnType<typeof blockParser.parse>;

/** The first line of each list item that is still open at the end, outermost first. */
function openItemLines(tokens: Tokens): number[] {
  const closing = tokens.slice(tokens.findLastIndex(({ nesting }) => nesting !== -1) + 1);
  return closing.toReversed().flatMap(({ type, level }) => {
    if (type !== "list_item_close") return [];
    return (
      tokens.findLast((open) => open.type === "list_item_open" && open.level === level)?.map?.[0] ??
      []
    );
  });
}

/** The innermost last item under the first lines of those around it, if it nests there as it did. */
function listEnding(lines: readonly string[], starts: readonly number[]): string {
  const outer = starts.slice(0, -1).map((start) => lines[start]);
  const short = [...outer, ...lines.slice(starts.at(-1))].join("\n");
  const nestsAlike =
    openItemLines(blockParser.parse(short, {})).join() === [...starts.keys()].join();
  return nestsAlike ? short : lines.slice(starts[0]).join("\n");
}

/**
 * A shorter text after which anything parses as it does after the body: its last block, the last
 * item of a list, or a table's head and last row.
 */
export function endingOf(body: string): string {
  const tokens = blockParser.parse(body, {});
  const block = tokens.findLast(({ level, map }) => level === 0 && map);
  if (!block?.map) return body;
  const [start, end] = block.map;
  const lines = body.split("\n");
  // What follows a link definition directly may be its title, or may be unable to interrupt it.
  if (lines[start - 1]?.includes("]:")) return body;
  if (block.type === "table_open") {
    return [...lines.slice(start, start + 2), ...lines.slice(Math.max(start + 2, end - 1))].join(
      "\n",
    );
  }
  return block.type.endsWith("list_open")
    ? listEnding(lines, openItemLines(tokens))
    : lines.slice(start).join("\n");
}
