import type { Part } from "../presentation/parts";
import { languageLabel } from "./languages";

const KINDS = ["code-block", "diagram", "formula", "formula-block"] as const;

/** A part of a body that the server draws. */
export type Drawable = Extract<Part, { kind: (typeof KINDS)[number] }>;

export function isDrawable(part: Part): part is Drawable {
  return KINDS.some((kind) => kind === part.kind);
}

/** False for most bodies that have nothing to draw, which then needn't be parsed. */
export function mayHoldDrawables(markdown: string): boolean {
  return /(?:```|~~~)[ \t]*[^\s`~]/.test(markdown) || /\$[^$]*\$/.test(markdown);
}

export function sourceOf(part: Drawable): string {
  return "tex" in part ? part.tex : part.text;
}

/** What stands above its source. */
export function labelOf(part: Drawable): string | null {
  if (part.kind === "code-block") return languageLabel(part.language);
  return part.kind === "diagram" ? "Mermaid" : "LaTeX";
}

/** All that its drawing depends on. */
export function contentOf(part: Drawable): string {
  return `${part.kind === "code-block" ? `code ${part.language}` : part.kind}\n${sourceOf(part)}`;
}

/** The 32-bit FNV-1a hash of a text's UTF-16 units, in base 36. */
export function shortHash(text: string): string {
  let hash = 0x81_1c_9d_c5;
  for (let at = 0; at < text.length; at += 1)
    hash = Math.imul(hash ^ text.charCodeAt(at), 0x1_00_01_93);
  return (hash >>> 0).toString(36);
}

/** Tells the drawings of one reply apart. */
export function drawingKey(part: Drawable): string {
  const content = contentOf(part);
  return `${shortHash(content)}-${content.length}`;
}
