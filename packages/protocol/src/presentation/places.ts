import Slugger, { slug } from "github-slugger";
import { titleLevel } from "./headings";
import { type LinkTitles, linkTitle } from "./links";
import type { Anchor, Block, Heading } from "./model";
import { allParts } from "./parts";
import { spansText } from "./text";

/** What a link can lead to within a body. */
export type Landmark = Heading | Anchor;

/** A node as a page shows it. The page's own has a depth of 0. */
export interface ShownNode {
  id: string;
  title: string;
  depth: number;
  /** For each of its body's top-level blocks. */
  landmarks: readonly (readonly Landmark[])[];
}

/** A title, a heading or a writer's id on a page. */
export interface Place {
  /** Unique on the page, and GitHub's for the same headings. */
  anchor: string;
  nodeId: string;
  /** The index of its top-level block, and the part itself. Both are null for a title. */
  block: number | null;
  landmark: Landmark | null;
  text: string;
  /** Null for a writer's id. */
  level: number | null;
}

const WRITERS_PREFIX = "user-content-";
const FEWEST_CONTENTS = 3;

export function writersAnchor(id: string): Anchor {
  return { kind: "anchor", id: WRITERS_PREFIX + id.replace(WRITERS_PREFIX, "") };
}

export function landmarksIn(blocks: readonly Block[]): Landmark[] {
  return allParts(blocks).filter((part) => part.kind === "heading" || part.kind === "anchor");
}

/** The places of a page's nodes, which come in reading order. */
export function placesOf(nodes: readonly ShownNode[], titles: LinkTitles): Place[] {
  const options = { titleOf: (id: string) => linkTitle(id, titles) ?? "", images: false };
  const places = nodes.flatMap(({ id: nodeId, title, depth, landmarks }): Place[] => [
    { anchor: "", nodeId, block: null, landmark: null, text: title, level: titleLevel(depth) },
    ...landmarks.flatMap((ofBlock, block) =>
      ofBlock.map((landmark) => ({
        anchor: "",
        nodeId,
        block,
        landmark,
        text: landmark.kind === "heading" ? spansText(landmark.spans, options) : landmark.id,
        level: landmark.kind === "heading" ? landmark.level : null,
      })),
    ),
  ]);
  const slugger = new Slugger();
  // The page's own title comes last, so that a heading which repeats it keeps the plain anchor.
  const ranked = [...places].sort((a, b) => Number(a.level === 1) - Number(b.level === 1));
  for (const place of ranked) place.anchor = slugger.slug(slug(place.text) || "section");
  return places;
}

function decoded(anchor: string): string {
  try {
    return decodeURIComponent(anchor);
  } catch {
    return anchor;
  }
}

/** The anchors that a link's `#anchor` may mean, the likeliest first. */
export function anchorsMeantBy(anchor: string): string[] {
  const wanted = slug(decoded(anchor));
  return [wanted, WRITERS_PREFIX + wanted];
}

export function findPlace(places: readonly Place[], anchor: string): Place | undefined {
  return anchorsMeantBy(anchor)
    .map((wanted) => places.find((place) => place.anchor === wanted))
    .find((place) => place !== undefined);
}

/** The top two levels of a page's sections and headings. None where there are too few to need a list. */
export function contentsOf<Entry extends Pick<Place, "level" | "text">>(
  places: readonly Entry[],
  fewest = FEWEST_CONTENTS,
): Entry[] {
  const headings = places.filter(({ level, text }) => (level ?? 0) > 1 && text.trim() !== "");
  const [top = 0, second = top] = [...new Set(headings.map(({ level }) => level ?? 0))].sort();
  const listed = headings.filter(({ level }) => (level ?? 0) <= second);
  return listed.length < fewest ? [] : listed;
}
