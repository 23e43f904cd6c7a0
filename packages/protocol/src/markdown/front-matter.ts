const FENCED = /^---[ \t]*\n((?:[^\n]*\n)*?)(?:---|\.\.\.)[ \t]*(?:\n|$)/;
const LEADING_COMMENTS = /^(?:(?:#[^\n]*)?\n)*/;
const FIELD = /^["']?[\p{L}\d_][\p{L}\d_ .-]*["']?:\s|^[\w-]+:(?!\/\/)/u;
/** No YAML: words with no colon after a blank line or before a heading, or a heading over a list. */
const PROSE = /\n\n\p{L}[^:\n]*\n|\n\p{L}[^:\n]*\n\n#|\n\n#+ [^\n]*\n\n[-*+>|`]/u;

export interface FrontMatterSplit {
  yaml: string;
  /** False where it holds at most comments. */
  hasFields: boolean;
  body: string;
}

/** Null where there is none. A document may also open with a rule, and have another further down. */
export function splitFrontMatter(markdown: string): FrontMatterSplit | null {
  const [whole, yaml] = FENCED.exec(markdown) ?? [];
  if (whole === undefined || yaml === undefined) return null;
  const fields = yaml.replace(LEADING_COMMENTS, "");
  const hasFields = fields !== "";
  if (hasFields && (!FIELD.test(fields) || PROSE.test(fields))) return null;
  return { yaml, hasFields, body: markdown.slice(whole.length) };
}

/** A block of code, with a fence that none of its lines can close. */
export function frontMatterAsCode(yaml: string): string {
  const longest = (yaml.match(/~+/g) ?? []).reduce((most, run) => Math.max(most, run.length), 3);
  const fence = "~".repeat(longest + 1);
  return `${fence}yaml\n${yaml}${fence}\n`;
}
