import type { HeadingLink, NodeLabel } from "@aiwiki/protocol/nodes";
import type { LinkTitles } from "@aiwiki/protocol/presentation/links";
import { allParts } from "@aiwiki/protocol/presentation/parts";
import { landmarksIn, placesOf } from "@aiwiki/protocol/presentation/places";
import { ANYWHERE, presentBody } from "@aiwiki/protocol/presentation/present";
import { defineJob } from "../../support/workers/jobs";

export interface NodeText extends NodeLabel {
  body_md: string;
}

export interface Anchors {
  /** By its anchor, each title, heading and writer's id. */
  places: Map<string, Pick<HeadingLink, "id" | "place">>;
  /** Those that `[text](#anchor)` links name, as written. */
  linked: string[];
}

/** Needs no parse, and so is also true of code that only looks like such a link. */
export function mayLinkToHeading(body: string): boolean {
  return /(?:\]\(|\]:|href\s{0,9}=)\s{0,99}["'<]?#/i.test(body);
}

/** The anchors of some nodes, read as one document. */
function anchorsOf(nodes: readonly NodeText[], titles: LinkTitles): Anchors {
  const linked = new Set<string>();
  const shown = nodes.map(({ id, title, body_md }, index) => {
    const blocks = presentBody(body_md, ANYWHERE);
    for (const part of allParts(blocks)) {
      if (part.kind === "link" && part.destination.kind === "heading")
        linked.add(part.destination.anchor);
    }
    return { id, title, depth: Math.min(index, 1), landmarks: [landmarksIn(blocks)] };
  });
  const places = new Map(
    placesOf(shown, titles).map(({ anchor, nodeId, block }) => [
      anchor,
      { id: nodeId, place: block === null ? null : anchor },
    ]),
  );
  return { places, linked: [...linked] };
}

export const anchorsJob = defineJob(
  "find a document's anchors",
  anchorsOf,
  (nodes) => nodes.reduce((size, { title, body_md }) => size + title.length + body_md.length, 0),
  { isForReader: true },
);
