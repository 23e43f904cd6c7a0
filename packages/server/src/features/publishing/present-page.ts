import type { NodeLabel } from "@aiwiki/protocol/nodes";
import { titleLevel } from "@aiwiki/protocol/presentation/headings";
import type { LinkTitles } from "@aiwiki/protocol/presentation/links";
import type { Block } from "@aiwiki/protocol/presentation/model";
import { landmarksIn, type Place, placesOf } from "@aiwiki/protocol/presentation/places";
import { presentBody } from "@aiwiki/protocol/presentation/present";

export interface PageNode extends NodeLabel {
  /** 0 for the page's own node. */
  depth: number;
  body_md: string;
}

/** What a public page shows of its nodes, by id, whether it is then written as HTML or as markdown. */
export function presentPage(
  nodes: readonly PageNode[],
  origin: string,
  titles: LinkTitles,
): { bodies: Map<string, Block[]>; places: Place[] } {
  const shown = nodes.map((node) => {
    const level = titleLevel(node.depth);
    const blocks = presentBody(node.body_md, { level, origin, audience: "public" });
    return { ...node, blocks, landmarks: [landmarksIn(blocks)] };
  });
  return {
    bodies: new Map(shown.map(({ id, blocks }) => [id, blocks])),
    places: placesOf(shown, titles),
  };
}
