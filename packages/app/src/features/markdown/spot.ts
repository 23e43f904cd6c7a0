import { findMatches } from "@aiwiki/protocol/matching/find";
import type { Sought } from "@aiwiki/protocol/matching/matches";
import { findPassageAmong } from "@aiwiki/protocol/matching/passage";
import { type LinkTitles, linkTitle } from "@aiwiki/protocol/presentation/links";
import type { Block, Surroundings } from "@aiwiki/protocol/presentation/model";
import { allParts, type Part } from "@aiwiki/protocol/presentation/parts";
import { findPlace, landmarksIn, placesOf } from "@aiwiki/protocol/presentation/places";
import type { LazyBlock } from "@aiwiki/protocol/presentation/present";
import { blocksText } from "@aiwiki/protocol/presentation/text";
import { type PageNode, withLandmarks } from "./parsed-bodies";

/** Somewhere in a node that the reader is to be taken. Each object takes them there once. */
export type Spot =
  | { kind: "match"; terms: readonly Sought[]; near: string; titles: LinkTitles }
  | { kind: "title" }
  | { kind: "landmark"; block: number; nth: number }
  /** `blockKey` says which of a footnote's marks is meant. */
  | { kind: "footnote" | "footnote-mark"; number: number; blockKey?: string | undefined };

export interface Jump {
  nodeId: string;
  spot: Spot;
}

/** Where an anchor leads among a page's nodes. */
export function findJump(
  { nodes, titles }: { nodes: readonly PageNode[]; titles: LinkTitles },
  anchor: string,
): Jump | undefined {
  const places = placesOf(nodes.map(withLandmarks), titles);
  // As in a browser, these two mean the top unless a heading has the name.
  const place = findPlace(places, anchor) ?? (/^(?:top)?$/i.test(anchor) ? places[0] : undefined);
  if (!place) return undefined;
  const { nodeId, block } = place;
  if (block === null) return { nodeId, spot: { kind: "title" } };
  const inBlock = places.filter((other) => other.nodeId === nodeId && other.block === block);
  return { nodeId, spot: { kind: "landmark", block, nth: inBlock.indexOf(place) } };
}

function textOf(blocks: readonly Block[], titles: LinkTitles): string {
  return blocksText(blocks, { titleOf: (id) => linkTitle(id, titles) ?? " ", images: true });
}

/** The top-level block that a spot is in. */
export function blockAt(
  spot: Spot,
  blocks: readonly LazyBlock[],
  surroundings: Surroundings,
): LazyBlock | undefined {
  if (spot.kind === "title") return undefined;
  if (spot.kind === "landmark") return blocks[spot.block];
  if (spot.kind === "match") {
    const texts = blocks.map((block) => textOf(block.present(surroundings), spot.titles));
    return blocks[findPassageAmong(texts, spot.terms, spot.near)];
  }
  return (
    blocks.find(({ key }) => key === spot.blockKey) ??
    blocks.find((block) => partAt(spot, block.present(surroundings)))
  );
}

/** The part of that block. None for a match, which is found in the drawn text, or for the block's own start. */
export function partAt(spot: Spot, presented: readonly Block[]): Part | undefined {
  if (spot.kind === "match" || spot.kind === "title") return undefined;
  if (spot.kind !== "landmark") {
    return allParts(presented).find(
      (part) => "number" in part && part.kind === spot.kind && part.number === spot.number,
    );
  }
  const isOnlyLandmarks = presented.every(({ kind }) => kind === "heading" || kind === "anchor");
  return isOnlyLandmarks ? undefined : landmarksIn(presented)[spot.nth];
}

/** Whether a fold has to open for a spot, whose part is `wanted`. */
export function hides(fold: Block, spot: Spot, wanted: Part | undefined): boolean {
  if (spot.kind === "match") return findMatches(textOf([fold], spot.titles), spot.terms).length > 0;
  return wanted !== undefined && allParts([fold]).includes(wanted);
}
