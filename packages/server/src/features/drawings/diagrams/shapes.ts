import type { Hue } from "@aiwiki/protocol/drawings/inks";
import type { FigurePath } from "@aiwiki/protocol/drawings/model";
import type { Shape } from "../mermaid/graph";
import {
  boxPath,
  circlePath,
  cornersOf,
  type Place,
  type Point,
  polygonPath,
  type Size,
} from "./geometry";
import type { Sketch } from "./sketch";
import { setText, STYLES } from "./text-block";

export type Paint = Pick<FigurePath, "fill" | "stroke">;

/** Something that has been measured, and can be drawn once it has a place. */
export interface Piece extends Size {
  /** Where lines to it end. */
  outline: (place: Place) => Point[];
  draw: (sketch: Sketch, place: Place) => void;
}

interface Form {
  /** Its size around a text of this size. */
  around: (text: Size) => Size;
  outline: Piece["outline"];
  /** The first is filled. The others are lines on it. */
  paths: (place: Place) => string[];
  paint?: Paint;
  /** How wide its text may be. At 0 it shows none. */
  room?: number;
}

const ROOM = 210;
const SLANT = 14;
const LID = 7;

export const NOTE_PAINT: Paint = { fill: "amberTint", stroke: "faint" };

export function paintOf(hue: Hue | undefined): Paint {
  return hue ? { fill: `${hue}Tint`, stroke: hue } : { fill: "box", stroke: "line" };
}

function padded(across: number, down = 10): Form["around"] {
  return ({ width, height }) => ({ width: width + 2 * across, height: height + 2 * down });
}

/** Enough points of a rounded box for a line to end on its curve. */
function roundedOutline(place: Place, radius: number): Point[] {
  const r = Math.min(radius, place.width / 2, place.height / 2);
  const inner = { ...place, width: place.width - 2 * r, height: place.height - 2 * r };
  return cornersOf(inner).flatMap(({ x, y }, corner) =>
    [0, 1, 2, 3, 4].map((step) => {
      const angle = Math.PI * (1 + corner / 2 + step / 8);
      return { x: x + r * Math.cos(angle), y: y + r * Math.sin(angle) };
    }),
  );
}

function rounded(radius: number, around: Form["around"], lines?: (place: Place) => string): Form {
  return {
    around,
    outline: (place) => roundedOutline(place, radius),
    paths: (place) => [boxPath(place, radius), ...(lines ? [lines(place)] : [])],
  };
}

/** Each corner is across and down from -1 to 1, and how many slants it is drawn in from there. */
function angular(around: Form["around"], ...corners: [number, number, number][]): Form {
  const outline = ({ x, y, width, height }: Place): Point[] =>
    corners.map(([across, down, inset]) => ({
      x: x + across * (width / 2 - inset * SLANT),
      y: y + (down * height) / 2,
    }));
  return { around, outline, paths: (place) => [polygonPath(outline(place))] };
}

/** A box with corners drawn in, clockwise from the top left. */
function slanted(a: number, b: number, c: number, d: number): Form {
  return angular(padded(24), [-1, -1, a], [1, -1, b], [1, 1, c], [-1, 1, d]);
}

function disc(margin: number): Form["around"] {
  return ({ width, height }) => {
    const across = Math.hypot(width, height) + 2 * margin;
    return { width: across, height: across };
  };
}

function aroundDiamond({ width, height }: Size): Size {
  return { width: 1.4 * width + 1.2 * height + 28, height: 0.33 * width + 2 * height + 28 };
}

function cylinderPaths({ x, y, width, height }: Place): string[] {
  const start = `M${x - width / 2} ${y - height / 2 + LID}`;
  const arc = (sweep: number, across: number): string =>
    `a${width / 2} ${LID} 0 0 ${sweep} ${across} 0`;
  return [`${start}${arc(1, width)}v${height - 2 * LID}${arc(1, -width)}Z`, start + arc(0, width)];
}

function subroutineLines({ x, y, width, height }: Place): string {
  return [-1, 1]
    .map((side) => `M${x + side * (width / 2 - 8)} ${y - height / 2}v${height}`)
    .join("");
}

const SOLID = { paint: { fill: "quiet" }, room: 0 } satisfies Partial<Form>;

const FORMS: Record<Exclude<Shape, "record" | "group">, Form> = {
  box: rounded(3, padded(16)),
  rounded: rounded(10, padded(16)),
  stadium: rounded(Infinity, (text) => padded(12 + text.height / 3)(text)),
  subroutine: rounded(3, padded(22), subroutineLines),
  cylinder: { around: padded(16, 20), outline: cornersOf, paths: cylinderPaths },
  circle: { ...rounded(Infinity, disc(8)), room: 120 },
  "double-circle": {
    ...rounded(Infinity, disc(12), (place) => circlePath(place, place.width / 2 - 4)),
    room: 120,
  },
  diamond: { ...angular(aroundDiamond, [0, -1, 0], [1, 0, 0], [0, 1, 0], [-1, 0, 0]), room: 150 },
  hexagon: angular(
    padded(24),
    [-1, -1, 1],
    [1, -1, 1],
    [1, 0, 0],
    [1, 1, 1],
    [-1, 1, 1],
    [-1, 0, 0],
  ),
  flag: angular(padded(24), [-1, -1, 0], [1, -1, 0], [1, 1, 0], [-1, 1, 0], [-1, 0, 1]),
  "lean-right": slanted(1, 0, 1, 0),
  "lean-left": slanted(0, 1, 0, 1),
  trapezoid: slanted(1, 1, 0, 0),
  funnel: slanted(0, 0, 1, 1),
  bare: { around: padded(6, 6), outline: cornersOf, paths: () => [] },
  note: { ...rounded(3, padded(12, 8)), paint: NOTE_PAINT, room: 280 },
  start: { ...rounded(Infinity, disc(7)), ...SOLID },
  stop: {
    ...rounded(Infinity, disc(9)),
    ...SOLID,
    paths: (place) => [circlePath(place, 5), circlePath(place, 9)],
  },
  bar: { ...rounded(2, padded(36, 3)), ...SOLID },
};

/** `isSideways` turns a fork's bar across the flow. */
export function shapePiece(
  shape: keyof typeof FORMS,
  label: string,
  hue: Hue | undefined,
  isSideways = false,
): Piece {
  const { around, outline, paths, paint = paintOf(hue), room = ROOM } = FORMS[shape];
  // Where the writer broke the lines, few more breaks are wanted.
  const width = label.includes("\n") ? 1.5 * room : room;
  const text = setText(
    room > 0 ? label : "",
    shape === "note" ? STYLES.message : STYLES.node,
    width,
  );
  const size = around(text);
  return {
    ...(shape === "bar" && isSideways ? { width: size.height, height: size.width } : size),
    outline,
    draw(sketch, place) {
      for (const [index, d] of paths(place).entries())
        sketch.path(d, index === 0 ? paint : { stroke: paint.stroke ?? paint.fill });
      sketch.write(text, place);
    },
  };
}
