import { WikiError } from "@aiwiki/protocol/errors";
import type { Edit } from "@aiwiki/protocol/operations";
import { requireBodyFits, requireLengthFits } from "./body";
import { exactMatches, looseMatches, type Stretch } from "./loose-match";

const LINK_TARGET = /(?<=\[\[node: ?)[0-9a-f]{8}(?= ?\]| *\\?\|)/gi;

/** The short ids in links, or in starts of links, in a piece of text. */
export function shortIdsIn(find: string): string[] {
  return find.toLowerCase().match(LINK_TARGET) ?? [];
}

/** The text with each of these stretches replaced. One that would be too long for a body is never built. */
export function replaceStretches(
  text: string,
  stretches: readonly Stretch[],
  replacement: string,
): string {
  requireLengthFits(
    stretches.reduce(
      (length, [start, end]) => length + replacement.length - (end - start),
      text.length,
    ),
  );
  let [written, done] = ["", 0];
  for (const [start, end] of stretches) {
    written += text.slice(done, start) + replacement;
    done = end;
  }
  return written + text.slice(done);
}

function matchesOf(
  text: string,
  { find, all = false }: Edit,
  fullIds: ReadonlyMap<string, string>,
): Stretch[] {
  if (text.includes(find)) return exactMatches(text, find, all);
  const asSaved = find.replace(LINK_TARGET, (id) => fullIds.get(id.toLowerCase()) ?? id);
  return (text.includes(asSaved) ? exactMatches : looseMatches)(text, asSaved, all);
}

/** Applies edits in order. `fullIds` writes out the short ids in a `find`, as saving did in the body. */
export function patchText(
  body: string,
  edits: readonly Edit[],
  fullIds: ReadonlyMap<string, string>,
): string {
  return edits.reduce((text, edit, index) => {
    const matches = matchesOf(text, edit, fullIds);
    const field = `edits.${index}.find`;
    if (matches.length === 0) {
      throw new WikiError(
        "patch_not_found",
        `${field} matches nowhere. Copy it exactly from the current body, white space included.`,
        { field },
      );
    }
    if (matches.length > 1 && !edit.all) {
      throw new WikiError(
        "patch_ambiguous",
        `${field} matches more than once. Add text from around it until it matches once, or set all to true.`,
        { field },
      );
    }
    const patched = replaceStretches(text, matches, edit.replace);
    requireBodyFits(patched);
    return patched;
  }, body);
}
