export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle by its middle. */
export type Place = Point & Size;

export function plus(a: Point, b: Point): Point {
  return { x: a.x + b.x, y: a.y + b.y };
}

export function distance(a: Point, b: Point): number {
  return Math.hypot(b.x - a.x, b.y - a.y);
}

/** The point that lies `along` the way from one point to another, and `across` that way. */
export function towards(from: Point, to: Point, along: number, across = 0): Point {
  const length = distance(from, to) || 1;
  const [x, y] = [(to.x - from.x) / length, (to.y - from.y) / length];
  return { x: from.x + x * along - y * across, y: from.y + y * along + x * across };
}

export function between(left: number, top: number, right: number, bottom: number): Place {
  return {
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    width: right - left,
    height: bottom - top,
  };
}

export function cornersOf({ x, y, width, height }: Place): Point[] {
  const [right, bottom] = [x + width / 2, y + height / 2];
  return [
    { x: right - width, y: bottom - height },
    { x: right, y: bottom - height },
    { x: right, y: bottom },
    { x: right - width, y: bottom },
  ];
}

function crossing(a: Point, b: Point, c: Point, d: Point): Point | undefined {
  const slant = (b.x - a.x) * (d.y - c.y) - (b.y - a.y) * (d.x - c.x);
  const onFirst = ((c.x - a.x) * (d.y - c.y) - (c.y - a.y) * (d.x - c.x)) / slant;
  const onSecond = ((c.x - a.x) * (b.y - a.y) - (c.y - a.y) * (b.x - a.x)) / slant;
  const meets = [onFirst, onSecond].every((share) => Math.abs(share - 0.5) <= 0.500_001);
  return meets ? towards(a, b, onFirst * distance(a, b)) : undefined;
}

/** The rest of a route from where it first crosses an outline. */
export function beyond(outline: readonly Point[], route: readonly Point[]): Point[] {
  for (const [index, from] of route.entries()) {
    const rest = route.slice(index + 1);
    for (const [side, corner] of outline.entries()) {
      const point = crossing(from, rest[0] ?? from, corner, outline.at(side - 1) ?? corner);
      if (point) return [point, ...rest];
    }
  }
  return [...route];
}

function at({ x, y }: Point): string {
  return `${x} ${y}`;
}

export function linePath(...points: Point[]): string {
  return `M${points.map(at).join("L")}`;
}

export function polygonPath(points: Point[]): string {
  return `${linePath(...points)}Z`;
}

/** From the first point to the last, bending smoothly past the others. */
export function curvePath(points: readonly Point[]): string {
  return points
    .map((point, index) => {
      const [before, after] = [points[index - 1], points[index + 1]];
      if (!before || !after) return (before ? "L" : "M") + at(point);
      const halfway = (other: Point): string =>
        at(towards(point, other, distance(point, other) / 2));
      return `${index === 1 ? `L${halfway(before)}` : ""}Q${at(point)} ${halfway(after)}`;
    })
    .join("");
}

export function boxPath({ x, y, width, height }: Place, radius: number): string {
  const r = Math.min(radius, width / 2, height / 2);
  const [across, down] = [width - 2 * r, height - 2 * r];
  const turn = (dx: number, dy: number): string => `a${r} ${r} 0 0 1 ${dx * r} ${dy * r}`;
  return `M${x - across / 2} ${y - height / 2}h${across}${turn(1, 1)}v${down}${turn(-1, 1)}h${-across}${turn(-1, -1)}v${-down}${turn(1, -1)}Z`;
}

export function circlePath({ x, y }: Point, r: number): string {
  return `M${x - r} ${y}a${r} ${r} 0 0 1 ${2 * r} 0a${r} ${r} 0 0 1 ${-2 * r} 0Z`;
}
