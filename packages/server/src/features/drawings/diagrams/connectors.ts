import type { Ink } from "@aiwiki/protocol/drawings/inks";
import type { EdgeEnd, Stroke } from "../mermaid/graph";
import {
  circlePath,
  curvePath,
  distance,
  linePath,
  type Point,
  polygonPath,
  towards,
} from "./geometry";
import type { Sketch } from "./sketch";

/** A point by how far back from the line's tip it lies, and how far to one side. */
type Near = (back: number, aside: number) => Point;

interface EndMark {
  /** How much of the line it covers. */
  length: number;
  parts: (near: Near) => [d: string, fill?: Ink][];
}

const bar = (near: Near, back: number): string => linePath(near(back, -6), near(back, 6));
const fork = (near: Near): string => linePath(near(0, -7), near(11, 0), near(0, 7));
const rhombus = (near: Near): string =>
  polygonPath([near(0, 0), near(8, 5), near(16, 0), near(8, -5)]);

const MARKS: Record<EdgeEnd, EndMark> = {
  none: { length: 0, parts: () => [] },
  arrow: {
    length: 9,
    parts: (near) => [[polygonPath([near(1, 0), near(9, 3.5), near(9, -3.5)]), "line"]],
  },
  open: { length: 9, parts: (near) => [[linePath(near(9, 5), near(1, 0), near(9, -5))]] },
  circle: { length: 9, parts: (near) => [[circlePath(near(5, 0), 4), "ground"]] },
  cross: {
    length: 11,
    parts: (near) => [[linePath(near(3, -4), near(11, 4)) + linePath(near(3, 4), near(11, -4))]],
  },
  triangle: {
    length: 13,
    parts: (near) => [[polygonPath([near(1, 0), near(13, 7), near(13, -7)]), "ground"]],
  },
  diamond: { length: 16, parts: (near) => [[rhombus(near), "line"]] },
  "hollow-diamond": { length: 16, parts: (near) => [[rhombus(near), "ground"]] },
  one: { length: 13, parts: (near) => [[bar(near, 8) + bar(near, 13)]] },
  "zero-or-one": {
    length: 20,
    parts: (near) => [[bar(near, 8)], [circlePath(near(16, 0), 4), "ground"]],
  },
  "one-or-more": { length: 14, parts: (near) => [[fork(near) + bar(near, 14)]] },
  "zero-or-more": {
    length: 20,
    parts: (near) => [[fork(near)], [circlePath(near(16, 0), 4), "ground"]],
  },
};

/** Drops a bend that would lie under the mark. */
function withRoomFor(end: EdgeEnd, route: readonly Point[]): Point[] {
  const [tip, next, ...rest] = route;
  if (!tip || !next || rest.length < 2) return [...route];
  return distance(tip, next) < MARKS[end].length ? [tip, ...rest] : [...route];
}

/** Draws a line along a route, with a mark at each end. */
export function drawConnector(sketch: Sketch, { line, start, end }: Stroke, points: Point[]): void {
  if (line === "hidden") return;
  const route = withRoomFor(start, withRoomFor(end, points.toReversed()).reverse());
  sketch.include(route);
  sketch.path(curvePath(route), {
    stroke: "line",
    weight: line === "thick" ? 2.75 : 1.25,
    dash: line === "dashed" ? 4 : undefined,
  });
  for (const [mark, [tip, next]] of [
    [start, route],
    [end, route.toReversed()],
  ] as const) {
    if (!tip || !next) continue;
    for (const [d, fill] of MARKS[mark].parts((back, aside) => towards(tip, next, back, aside)))
      sketch.path(d, { fill, stroke: "line", weight: 1.25 });
  }
}
