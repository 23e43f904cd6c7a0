import type { Fault, Figure } from "@aiwiki/protocol/drawings/model";

/** What came of one code block, diagram or formula. */
export type Drawing =
  | { runs: string }
  | { figure: Figure; glyphs?: Record<string, string> }
  | { fault: Fault; mayPass?: true };

export interface TimedDrawing {
  drawing: Drawing;
  /** Without the time that its libraries took to load. */
  tookMs: number;
}

/** It ran out of time or memory, which may not happen on a quieter machine. */
export const GAVE_UP: Drawing = { fault: { reason: "too_large" }, mayPass: true };
