import { titleLevel } from "@aiwiki/protocol/presentation/headings";
import type { ShownNode } from "@aiwiki/protocol/presentation/places";
import { type LazyBlock, presentLazily } from "@aiwiki/protocol/presentation/present";
import { LRUCache } from "lru-cache";

/** Some dozens of pages. Parsed, they take many times the room of their text. */
const CHARACTERS_REMEMBERED = 500_000;

const remembered = new LRUCache<string, LazyBlock[]>({
  maxSize: CHARACTERS_REMEMBERED,
  sizeCalculation: (_, source) => source.length + 1,
  memoMethod: (source) => presentLazily(source),
});

/** A body that was read a short while ago is not parsed again. */
export function blocksOf(source: string): LazyBlock[] {
  return remembered.memo(source);
}

export interface PageNode extends Omit<ShownNode, "landmarks"> {
  body_md: string;
}

const surveyed = new WeakMap<PageNode, ShownNode>();

/** A node as `placesOf` takes it. */
export function withLandmarks(node: PageNode): ShownNode {
  const level = titleLevel(node.depth);
  const shown = surveyed.get(node) ?? {
    ...node,
    landmarks: blocksOf(node.body_md).map((block) =>
      block.landmarks({ level, origin: "", audience: "members" }),
    ),
  };
  surveyed.set(node, shown);
  return shown;
}
