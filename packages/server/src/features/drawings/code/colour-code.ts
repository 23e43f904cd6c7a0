import { type CodePiece, isTone, runsOf, type Tone } from "@aiwiki/protocol/drawings/code-runs";
import type { Parser } from "@lezer/common";
import { highlightTree, type Tag, tagHighlighter, tags } from "@lezer/highlight";

const TAGS: Record<Tone, Tag[]> = {
  k: [tags.keyword],
  s: [tags.string, tags.regexp, tags.url, tags.monospace],
  v: [
    tags.literal,
    tags.atom,
    tags.null,
    tags.self,
    tags.unit,
    tags.heading,
    tags.attributeName,
    tags.propertyName,
    tags.standard(tags.name),
    tags.special(tags.variableName),
  ],
  c: [tags.comment, tags.meta],
  f: [tags.function(tags.variableName), tags.function(tags.propertyName), tags.macroName],
  t: [tags.typeName, tags.className],
  e: [tags.tagName],
  a: [tags.inserted],
  r: [tags.deleted],
};

const highlighter = tagHighlighter(
  Object.entries(TAGS).map(([tone, tag]) => ({ tag, class: tone })),
);

export function colourCode(grammar: Parser, code: string): string {
  const pieces: CodePiece[] = [];
  highlightTree(grammar.parse(code), highlighter, (start, end, tones) => {
    // Those of the nodes around it come first.
    const tone = tones.slice(-1);
    if (isTone(tone)) pieces.push({ start, end, tone });
  });
  return runsOf(pieces);
}
