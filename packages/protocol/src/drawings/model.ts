// What the server draws of a body, as plain data. It holds no markup and no address.
import { z } from "zod";
import { INKS } from "./inks";

const inkSchema = z.enum(INKS);

const pathSchema = z.object({
  /** SVG path data. */
  d: z.string(),
  fill: inkSchema.optional(),
  stroke: inkSchema.optional(),
  /** The stroke's width, where that is not 1. */
  weight: z.number().optional(),
  /** The length of the stroke's dashes and gaps. */
  dash: z.number().optional(),
});
export type FigurePath = z.infer<typeof pathSchema>;

const textSchema = z.object({
  text: z.string(),
  /** The middle of its baseline. */
  x: z.number(),
  y: z.number(),
  width: z.number(),
  size: z.number(),
  face: z.enum(["regular", "strong", "italic", "mono"]),
  ink: inkSchema,
});
export type FigureText = z.infer<typeof textSchema>;
export type Face = FigureText["face"];

const figureSchema = z.object({
  /** Left, top, width and height. A diagram is in pixels. A formula's baseline is at 0. */
  box: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  /** These are drawn first, then the glyphs, then the texts. */
  paths: z.array(pathSchema),
  /** Each is a key of the drawings' `glyphs`, then x, y and scale. */
  glyphs: z.array(z.tuple([z.string(), z.number(), z.number(), z.number()])),
  texts: z.array(textSchema),
});
export type Figure = z.infer<typeof figureSchema>;

/** Why something is shown as its source. */
const faultSchema = z.object({
  reason: z.enum(["unsupported", "not_understood", "too_large"]),
  /** Counted from the source's own first line. */
  line: z.number().optional(),
});
export type Fault = z.infer<typeof faultSchema>;

/** `number` counts the diagrams of its node's body from 1. */
export const undrawnDiagramSchema = faultSchema.extend({ node_id: z.string(), number: z.number() });
export type UndrawnDiagram = z.infer<typeof undrawnDiagramSchema>;

/** `code`, `figures` and `faults` go by `drawingKey`. */
export const drawingsSchema = z.object({
  /** Runs of colour, as `piecesOf` reads them. */
  code: z.record(z.string(), z.string()),
  figures: z.record(z.string(), figureSchema),
  faults: z.record(z.string(), faultSchema),
  /** Path data of the letters and signs that the formulas share. */
  glyphs: z.record(z.string(), z.string()),
  /** Whether some are still being drawn, so that asking again gives more. */
  pending: z.boolean(),
});
export type Drawings = z.infer<typeof drawingsSchema>;

/** How many of a formula's units make the size of the text around it. */
export const FORMULA_UNITS_PER_EM = 880;

/** A wider formula may not fit a phone's line, and scrolls sideways. */
export const FORMULA_EMS_THAT_FIT = 14;

/** Half the height of Inter's small letters, on which `vertical-align: middle` centres a box. */
const MIDDLE = -0.273 * FORMULA_UNITS_PER_EM;

/** A formula's box, padded so that a browser which centres it puts it on the text's baseline. */
export function centredBox({ box: [left, top, width, height] }: Figure): Figure["box"] {
  const reach = Math.round(Math.max(MIDDLE - top, top + height - MIDDLE));
  return [left, Math.round(MIDDLE) - reach, width, 2 * reach];
}

export function glyphTransform([, x, y, scale]: Figure["glyphs"][number]): string {
  return `translate(${x} ${y})${scale === 1 ? "" : ` scale(${scale})`}`;
}
