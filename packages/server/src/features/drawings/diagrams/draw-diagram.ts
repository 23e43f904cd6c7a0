import type { Figure } from "@aiwiki/protocol/drawings/model";
import { requireAtMost } from "../fault";
import { readDiagram } from "../mermaid/read-diagram";
import { Level } from "./graph-layout";
import { drawSequence } from "./sequence-layout";
import { Sketch } from "./sketch";
import { setText, STYLES } from "./text-block";

const MOST_PIXELS_ACROSS = 50_000;

export function drawDiagram(source: string): Figure {
  const { title, diagram } = readDiagram(source);
  const sketch = new Sketch();
  if (diagram.kind === "graph") new Level(diagram).draw(sketch, { x: 0, y: 0 });
  else drawSequence(sketch, diagram);
  const { x, y, width, height } = sketch.bounds;
  requireAtMost(Math.max(width, height), MOST_PIXELS_ACROSS);
  const heading = setText(title, STYLES.title, Math.max(width, 300));
  sketch.write(heading, { x, y: y - (height + heading.height) / 2 - 16 });
  return sketch.toFigure();
}
