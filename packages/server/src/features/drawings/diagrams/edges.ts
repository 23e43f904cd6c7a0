import type { Ink } from "@aiwiki/protocol/drawings/inks";
import type { Edge } from "../mermaid/graph";
import { boxPath, distance, type Place, type Point, towards } from "./geometry";
import type { Sketch } from "./sketch";
import { setText, STYLES, type TextBlock } from "./text-block";

const LABEL_ROOM = 180;
const LOOP_HALF_WIDTH = 16;

export function setEdgeLabel({ label }: Edge): TextBlock {
  return setText(label, STYLES.aside, LABEL_ROOM);
}

/** The bends of an edge from a node to itself, which reaches out to the near side of its label. */
export function loopBends(node: Place, label: Place): Point[] {
  const isBeside = Math.abs(label.x - node.x) > Math.abs(label.y - node.y);
  const reach = distance(node, label) - (isBeside ? label.width : label.height) / 2 - 6;
  return [-1, 1].map((side) => towards(node, label, reach, side * LOOP_HALF_WIDTH));
}

/** Writes an edge's label on a patch of the ground, which hides the lines under it. */
export function drawEdgeLabel(sketch: Sketch, label: TextBlock, at: Point, ground: Ink): void {
  if (label.lines.length === 0) return;
  sketch.path(boxPath({ ...at, width: label.width + 8, height: label.height + 2 }, 3), {
    fill: ground,
  });
  sketch.write(label, at);
}

/** Writes the counts beside the ends of a relation. */
export function drawEndLabels(sketch: Sketch, edge: Edge, route: readonly Point[]): void {
  const ends = [
    [edge.startLabel, route, -1],
    [edge.endLabel, route.toReversed(), 1],
  ] as const;
  for (const [label, [tip, next], side] of ends) {
    if (!label || !tip || !next) continue;
    const text = setText(label, STYLES.aside);
    const isSteep = Math.abs(next.y - tip.y) > Math.abs(next.x - tip.x);
    const [along, across] = isSteep ? [text.height, text.width] : [text.width, text.height];
    sketch.write(text, towards(tip, next, along / 2 + 8, side * (across / 2 + 9)));
  }
}
