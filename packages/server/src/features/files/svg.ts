import type { WikiFile } from "@aiwiki/protocol/files";

// One thing that may stand before the root: space, a declaration, a comment or a doctype.
const PROLOGUE_PART = /\s+|<\?[^>]*>|<!--[^]*?-->|<!DOCTYPE[^>[]*(?:\[[^\]]*\]\s*)?>/gy;
const PIXELS_PER_UNIT: Record<string, number> = {
  px: 1,
  pt: 4 / 3,
  pc: 16,
  em: 16,
  in: 96,
  cm: 37.8,
  mm: 3.78,
};
const LONGEST_SIDE = 100_000;

function attribute(tag: string, name: string): string {
  return new RegExp(`\\s${name}\\s*=\\s*["']([^"']{0,200})["']`).exec(tag)?.[1]?.trim() ?? "";
}

/** NaN for a share of the page, or no length at all. */
function toPixels(length: string): number {
  const [, amount, unit = "px"] = /^([\d.]+)([a-z]{2})?$/.exec(length) ?? [];
  return Number(amount) * (PIXELS_PER_UNIT[unit] ?? NaN);
}

function rootOf(text: string): { tag: string; start: number } | undefined {
  const rest = text.replace(PROLOGUE_PART, "");
  const [tag] = /^<svg(?=[\s>])[^>]*/.exec(rest) ?? [];
  return tag === undefined ? undefined : { tag, start: text.length - rest.length };
}

export const SVG_NAMESPACE = ' xmlns="http://www.w3.org/2000/svg"';

/** The byte at which an SVG lacks its namespace. One copied out of HTML has none, and no browser would draw it. */
export function namespaceGapIn(text: string): number | undefined {
  const root = rootOf(text);
  if (!root || attribute(root.tag, "xmlns")) return undefined;
  return Buffer.byteLength(text.slice(0, root.start)) + "<svg".length;
}

/** The size that an SVG states, or undefined for other text. The server never draws one, which could take any time. */
export function measureSvg(text: string): Pick<WikiFile, "width" | "height"> | undefined {
  const root = rootOf(text)?.tag;
  if (root === undefined) return undefined;
  const [, , boxWidth = NaN, boxHeight = NaN] = attribute(root, "viewBox")
    .split(/[\s,]+/)
    .map(Number);
  const statedHeight = toPixels(attribute(root, "height"));
  const width =
    toPixels(attribute(root, "width")) || (statedHeight * boxWidth) / boxHeight || boxWidth;
  const height = statedHeight || (width * boxHeight) / boxWidth;
  return [width, height].every((side) => side >= 1 && side <= LONGEST_SIDE)
    ? { width: Math.round(width), height: Math.round(height) }
    : { width: null, height: null };
}
