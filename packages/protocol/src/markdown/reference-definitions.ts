import type { Env, Token } from "markdown-it";
import { markdownParser } from "./parser";

// Escapes are passed over, so that no scan starts at an escaped bracket.
const BRACKETED = /\\.|\[((?:[^[\]\\]|\\.){1,999})\]/g;

interface LiftedDefinitions {
  /** The document's lines, with null in place of each definition that moves to its users. */
  lines: (string | null)[];
  /** The definitions that a piece of those lines needs. */
  definitionsFor(text: string): string;
}

function labelsIn(text: string): Set<string> {
  const labels = new Set<string>();
  for (const [, label] of text.matchAll(BRACKETED)) {
    if (label) labels.add(markdownParser.utils.normalizeReference(label));
  }
  return labels;
}

/** A definition inside a quote or list can't be lifted out as it stands, so it is written anew. */
function rewriteDefinition(label: string, env: Env): string {
  const { href = "", title = "" } = env.references?.[label] ?? {};
  return `[${label}]: <${href}>${title === "" ? "" : ` "${title.replace(/["\\]/g, "\\$&")}"`}`;
}

/** Takes link reference definitions out of a document, to follow the sections that use them. */
export function liftDefinitions(
  source: string,
  tokens: readonly Token[],
  env: Env,
): LiftedDefinitions {
  const lines: (string | null)[] = source.split("\n");
  const found = new Map<string, { text: string; start: number; original: (string | null)[] }>();
  for (const token of tokens) {
    if (token.type !== "reference_definition" || !token.map) continue;
    const label = String(token.meta?.["label"]);
    if (found.has(label)) continue;
    const [start, end] = token.map;
    const original = token.level === 0 ? lines.slice(start, end) : [];
    lines.fill(null, start, start + original.length);
    found.set(label, {
      text: original.join("\n") || rewriteDefinition(label, env),
      start,
      original,
    });
  }
  if (found.size === 0) return { lines, definitionsFor: () => "" };

  const used = labelsIn(lines.join("\n"));
  for (const [label, { start, original }] of found) {
    if (used.has(label)) continue;
    for (const [offset, line] of original.entries()) lines[start + offset] = line;
    found.delete(label);
  }
  return {
    lines,
    definitionsFor: (text) =>
      [...labelsIn(text)].flatMap((label) => found.get(label)?.text ?? []).join("\n"),
  };
}
