import type { Env, Token } from "markdown-it";
import { markdownParser } from "./parser";

// Escapes are passed over, so that no scan starts at an escaped bracket.
const BRACKETED = /\\.|\[((?:[^[\]\\]|\\.){1,999})\]/g;

/** Of a link or a footnote. */
interface Definition {
  text: string;
  /** The lines that it leaves, if it can be lifted out. */
  lines: [number, number] | null;
  isFootnote: boolean;
}

interface LiftedDefinitions {
  /** The document's lines, with null in place of each definition that moves to its users. */
  lines: (string | null)[];
  /** The definitions that a piece of those lines needs. */
  definitionsFor(text: string): string;
}

function labelsIn(text: string): string[] {
  return [...text.matchAll(BRACKETED)].flatMap(([, label]) =>
    label ? markdownParser.utils.normalizeReference(label) : [],
  );
}

/** A definition inside a quote or list can't be lifted out as it stands, so it is written anew. */
function rewriteDefinition(label: string, env: Env): string {
  const { href = "", title = "" } = env.references?.[label] ?? {};
  return `[${label}]: <${href}>${title === "" ? "" : ` "${title.replace(/["\\]/g, "\\$&")}"`}`;
}

function findDefinitions(
  lines: readonly string[],
  tokens: readonly Token[],
  env: Env,
): Map<string, Definition | null> {
  const found = new Map<string, Definition | null>();
  for (const { type, map, meta, info, level } of tokens) {
    const isFootnote = type === "footnote_open";
    if (!isFootnote && type !== "reference_definition") continue;
    const label = isFootnote
      ? markdownParser.utils.normalizeReference(`^${info}`)
      : String(meta?.["label"]);
    // Which of two footnotes a mark means depends on their places, so both stay.
    if (isFootnote && (found.has(label) || level > 0)) found.set(label, null);
    if (found.has(label) || !map) continue;
    const text = level === 0 ? lines.slice(...map).join("\n") : rewriteDefinition(label, env);
    found.set(label, { text, lines: level === 0 ? map : null, isFootnote });
  }
  return found;
}

/** Takes link definitions and footnotes out of a document, to follow the sections that use them. */
export function liftDefinitions(
  source: string,
  tokens: readonly Token[],
  env: Env,
): LiftedDefinitions {
  const lines = source.split("\n");
  const found = findDefinitions(lines, tokens, env);
  if (found.size === 0) return { lines, definitionsFor: () => "" };

  function usedBy(text: string): Definition[] {
    const used = new Set<Definition>();
    const texts = [text];
    for (const user of texts) {
      for (const definition of labelsIn(user).map((label) => found.get(label))) {
        if (!definition || used.has(definition)) continue;
        used.add(definition);
        if (definition.isFootnote) texts.push(definition.text);
      }
    }
    return [...used];
  }

  function without(definitions: Iterable<Definition | null>): (string | null)[] {
    const rest: (string | null)[] = [...lines];
    for (const definition of definitions) {
      if (definition?.lines) rest.fill(null, ...definition.lines);
    }
    return rest;
  }

  const lifted = new Set(usedBy(without(found.values()).join("\n")));
  return {
    lines: without(lifted),
    definitionsFor(text) {
      const needed = usedBy(text).filter((definition) => lifted.has(definition));
      // A link's definition right under a footnote would be read as more of it.
      needed.sort((a, b) => Number(a.isFootnote) - Number(b.isFootnote));
      return needed.map((definition) => definition.text).join("\n");
    },
  };
}
