import type { Hue } from "@aiwiki/protocol/drawings/inks";
import type { GraphNode } from "../mermaid/graph";
import { boxPath, cornersOf } from "./geometry";
import { paintOf, type Piece } from "./shapes";
import { setText, STYLES, type TextBlock } from "./text-block";

const PADDING = 12;
const ROW = 20;
const GAP = 6;

function sum(numbers: readonly number[]): number {
  return numbers.reduce((total, number) => total + number, 0);
}

/** Of an attribute's type, name, keys and comment, the name stands out. */
function setRow(cells: readonly string[]): TextBlock[] {
  return cells.map((cell, column) =>
    setText(cell, cells.length === 1 || column === 1 ? STYLES.member : STYLES.detail),
  );
}

/** A class or an entity: its name over rows of members. */
export function recordPiece(node: GraphNode, hue: Hue | undefined): Piece {
  const head = [setText(node.annotation ?? "", STYLES.aside), setText(node.label, STYLES.name)];
  const compartments = node.compartments
    .filter((rows) => rows.length > 0)
    .map((rows) => rows.map(setRow));
  const allRows = compartments.flat();
  const columns = (allRows[0] ?? []).map((_, column) => {
    const widest = Math.max(...allRows.map((row) => row[column]?.width ?? 0));
    return widest && widest + PADDING;
  });
  const headHeight = sum(head.map(({ height }) => height)) + 3 * GAP;
  const paint = paintOf(hue);
  return {
    width: Math.max(sum(columns) + PADDING, ...head.map(({ width }) => width + 3 * PADDING)),
    height: headHeight + allRows.length * ROW + compartments.length * 2 * GAP,
    outline: cornersOf,
    draw(sketch, place) {
      const left = place.x - place.width / 2;
      let y = place.y - place.height / 2 + 1.5 * GAP;
      sketch.path(boxPath(place, 5), paint);
      for (const text of head) {
        sketch.write(text, { x: place.x, y: y + text.height / 2 });
        y += text.height;
      }
      y += 1.5 * GAP;
      for (const rows of compartments) {
        sketch.path(`M${left} ${y}h${place.width}`, { stroke: paint.stroke, weight: 0.5 });
        for (const [index, row] of rows.entries()) {
          row.forEach((cell, column) => {
            const x = left + PADDING + sum(columns.slice(0, column)) + cell.width / 2;
            sketch.write(cell, { x, y: y + GAP + (index + 0.5) * ROW });
          });
        }
        y += rows.length * ROW + 2 * GAP;
      }
    },
  };
}
