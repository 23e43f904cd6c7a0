// The tags that have a meaning. Any other is text, unless it stands alone on its line and is closed.

/** Tags that style text, each with the markdown token that means the same. */
export const STYLES: ReadonlyMap<string, string> = new Map(
  Object.entries({
    b: "strong",
    strong: "strong",
    i: "em",
    em: "em",
    s: "s",
    del: "s",
    u: "underline",
    ins: "underline",
    mark: "mark",
    sub: "sub",
    sup: "sup",
    kbd: "kbd",
    code: "code",
    pre: "code",
  }),
);

const setOf = (names: string): ReadonlySet<string> => new Set(names.split(" "));

/** Blocks that show only their content. */
export const WRAPPERS = setOf("p div center figure figcaption section");
export const STRUCTURES = setOf(
  "details summary h1 h2 h3 h4 h5 h6 ul ol li table caption thead tbody tfoot tr th td pre hr",
);
/** Parts of a line that show only their content. */
export const INLINE_WRAPPERS = setOf("span small picture abbr dfn");
/** As in HTML, the end of their list or table closes them. */
export const SELF_ENDING = setOf("li thead tbody tfoot tr th td");
const OTHERS = setOf("a img source br");

export function isBlockTag(name: string): boolean {
  return WRAPPERS.has(name) || STRUCTURES.has(name);
}

export function isKnownTag(name: string): boolean {
  return isBlockTag(name) || STYLES.has(name) || INLINE_WRAPPERS.has(name) || OTHERS.has(name);
}

/** To hide these would make prose of their code. */
export function isAlwaysText(name: string): boolean {
  return /^(?:script|style)$/i.test(name);
}
