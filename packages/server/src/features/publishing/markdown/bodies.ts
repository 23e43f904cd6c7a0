import { publicPagePath } from "@aiwiki/protocol/addresses";
import { anchorsMeantBy } from "@aiwiki/protocol/presentation/places";
import { defineJob } from "../../../support/workers/jobs";
import { headingElsewhere } from "../page-links";
import { type PageNode, presentPage } from "../present-page";
import type { WikiLinks } from "./plain-spans";
import { blocksMarkdown } from "./write-blocks";

/** A page's own node, and then its sections. */
type PageNodes = readonly [PageNode, ...PageNode[]];

function bodiesOf(nodes: PageNodes, links: WikiLinks): string[] {
  const { origin, wikiSlug, titles } = links;
  const { bodies, places } = presentPage(nodes, origin, titles);
  const anchors = new Set(places.map(({ anchor }) => anchor));
  const path = publicPagePath(wikiSlug, nodes[0]);
  const headingPath = (anchor: string): string =>
    headingElsewhere(anchor, links) ??
    `${path}#${anchorsMeantBy(anchor).find((meant) => anchors.has(meant)) ?? anchor}`;
  return [...bodies.values()].map((blocks, index) =>
    blocksMarkdown(blocks, { ...links, headingPath, footnotePrefix: index ? `${index}-` : "" }),
  );
}

/**
 * The markdown of each body of a page. It is written anew from what that presents, so nothing
 * that a page hides can be in it.
 */
export const bodiesMarkdownJob = defineJob(
  "write public markdown",
  bodiesOf,
  (nodes) => nodes.reduce((size, { body_md }) => size + body_md.length, 0),
  { isForReader: true },
);
