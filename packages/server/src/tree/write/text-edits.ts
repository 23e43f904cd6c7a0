import { WikiError } from "@aiwiki/protocol/errors";
import { blockParser } from "@aiwiki/protocol/markdown/parser";
import type { Edit } from "@aiwiki/protocol/operations";
import { requireBodyFits } from "./body";

const LINK_TARGET = /(?<=\[\[node: ?)[0-9a-f]{8}(?= ?\]| *\\?\|)/gi;

/** The short ids in links, or in starts of links, in a piece of text. */
export function shortIdsIn(find: string): string[] {
  return find.toLowerCase().match(LINK_TARGET) ?? [];
}

/** Applies edits in order. `fullId` writes out a short id in a `find`, as saving did in the body. */
export function patchText(
  body: string,
  edits: readonly Edit[],
  fullId: (shortId: string) => string,
): string {
  return edits.reduce((text, edit, index) => {
    const find = text.includes(edit.find)
      ? edit.find
      : edit.find.replace(LINK_TARGET, (id) => fullId(id.toLowerCase()));
    const at = text.indexOf(find);
    const field = `edits.${index}.find`;
    if (at === -1) {
      throw new WikiError(
        "patch_not_found",
        `${field} matches nowhere. Copy it exactly from the current body, white space included.`,
        { field },
      );
    }
    if (text.includes(find, at + 1)) {
      throw new WikiError(
        "patch_ambiguous",
        `${field} matches more than once. Add text from around it until it matches once.`,
        { field },
      );
    }
    const patched = text.slice(0, at) + edit.replace + text.slice(at + find.length);
    requireBodyFits(patched);
    return patched;
  }, body);
}

// How a text starts when it goes on with the block that ends the body.
const CONTINUES: Record<string, RegExp> = {
  bullet_list_close: /^(?: *[-*+]| +\d{1,9}[.)])\s/,
  ordered_list_close: /^(?: *\d{1,9}[.)]| +[-*+])\s/,
  table_close: /^\|.*(?:\n(?![|:\s-]+(?:\n|$))|$)/,
};

const FENCE = /^ {0,3}(?:```|~~~)/m;

/** What closes the code block that a body leaves open at its end, if it does. */
function missingFence(body: string): string {
  if (!FENCE.test(body)) return "";
  // Only an open block takes in what follows it.
  const last = blockParser.parse(`${body}\n\ntext`, {}).at(-1);
  if (last?.type !== "fence") return "";
  return (body.endsWith("\n") ? "" : "\n") + last.markup;
}

/** Adds a paragraph, or more items or rows where the body ends in a list or table. No byte of the body changes. */
export function appendText(body: string, text: string): string {
  const added = text.replace(/^\n+/, "");
  if (added.trim() === "") return body;
  if (body === "") return added;
  // A text with a fence of its own may be the rest of that code.
  const fence = FENCE.test(added) ? "" : missingFence(body);
  if (fence !== "") return `${body}${fence}\n\n${added}`;
  const mayContinue = Object.values(CONTINUES).some((start) => start.test(added));
  const lastBlock = mayContinue ? blockParser.parse(body, {}).at(-1)?.type : undefined;
  const separator = CONTINUES[lastBlock ?? ""]?.test(added) ? "\n" : "\n\n";
  const present = ["\n\n", "\n"].find((end) => body.endsWith(end)) ?? "";
  return body + separator.slice(present.length) + added;
}
