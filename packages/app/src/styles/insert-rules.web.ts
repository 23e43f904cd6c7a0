/** The start of a media query (group 1), a rule (selector in group 2), or the end of a query. */
const PART = /@media([^{]+)\{|([^{}]+)\{[^{}]*\}|\}/g;

interface Sheet {
  sheet: CSSStyleSheet | null;
  /** By selector. */
  rules: Map<string, { index: number; text: string }>;
}

const sheetsByMedia = new Map<string, Sheet>();

function sheetFor(media: string): Sheet {
  let found = sheetsByMedia.get(media);
  if (!found) {
    const tag = document.head.appendChild(document.createElement("style"));
    tag.media = media;
    found = { sheet: tag.sheet, rules: new Map() };
    sheetsByMedia.set(media, found);
  }
  return found;
}

function insertChangedRules(css: string): void {
  let media = "";
  for (const [text, query = "", selector] of css.matchAll(PART)) {
    if (selector === undefined) {
      media = query;
      continue;
    }
    const { sheet, rules } = sheetFor(media);
    const known = rules.get(selector);
    if (known?.text === text) continue;
    const index = known?.index ?? rules.size;
    if (known) sheet?.deleteRule(index);
    sheet?.insertRule(text, index);
    rules.set(selector, { index, text });
  }
}

/**
 * Unistyles writes its whole style sheet again whenever a style comes into use or goes out of it,
 * and the browser then restyles every element. This takes that text, and inserts only what is new.
 */
export function insertRulesSingly(): void {
  const tag = document.getElementById("unistyles-web");
  if (tag) Object.defineProperty(tag, "innerText", { set: insertChangedRules });
}
