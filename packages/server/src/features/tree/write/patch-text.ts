import { WikiError } from "@aiwiki/protocol/errors";
import type { Edit } from "@aiwiki/protocol/operations";
import { requireBodyFits } from "./body";
import { looseMatches } from "./loose-match";
import { exactMatches, replaceStretches, type Stretch } from "./stretches";

const LINK_TARGET = /(?<=\[\[node: ?)[0-9a-f]{8}(?= ?\]| *\\?\|)/gi;

/** The short ids in links, or in starts of links, in a piece of text. */
export function shortIdsIn(find: string): string[] {
  return find.toLowerCase().match(LINK_TARGET) ?? [];
}

function matchesOf(
  text: string,
  { find, all = false }: Edit,
  fullIds: ReadonlyMap<string, string>,
): Stretch[] {
  if (text.includes(find)) return exactMatches(text, find, all);
  const asSaved = find.replace(LINK_TARGET, (id) => fullIds.get(id.toLowerCase()) ?? id);
  // Loosely, replacing all em dashes in a body that has none would replace every hyphen.
  return all || text.includes(asSaved)
    ? exactMatches(text, asSaved, all)
    : looseMatches(text, asSaved);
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
