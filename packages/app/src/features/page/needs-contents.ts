import { splitFrontMatter } from "@aiwiki/protocol/markdown/front-matter";
import { headingLevel, titleLevel } from "@aiwiki/protocol/presentation/headings";
import { contentsOf } from "@aiwiki/protocol/presentation/places";
import type { PageNode } from "@/features/markdown/parsed-bodies";

// A fence or a comment, which are passed over; or a heading's marks, tag number or underline.
const HEADING =
  /^ {0,3}(`{3,}|~{3,})[^]*?(?:^ {0,3}\1|(?![^]))|<!--[^]*?(?:-->|(?![^]))|^(#{1,6}) +\S|^<h([1-6])\b|[^\s>]\n(?:={2,}|-{2,})$/gm;

function levelsIn({ depth, body_md }: PageNode): number[] {
  const under = titleLevel(depth);
  const levels = [under];
  const body = splitFrontMatter(body_md)?.body ?? body_md;
  for (const [found, fence, marks, tag] of body.matchAll(HEADING)) {
    if (fence || found.startsWith("<!--")) continue;
    levels.push(headingLevel(marks?.length ?? Number(tag ?? 2), under));
  }
  return levels;
}

/** Whether a page gets a contents list. Its room is kept from the first paint, so this guesses with no parse. */
export function needsContents(nodes: readonly PageNode[]): boolean {
  const isEnough = (levels: number[]): boolean =>
    contentsOf(levels.map((level) => ({ level, text: "Any" }))).length > 0;
  return isEnough(nodes.map(({ depth }) => titleLevel(depth))) || isEnough(nodes.flatMap(levelsIn));
}
