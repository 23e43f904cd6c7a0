import type { Hue } from "@aiwiki/protocol/drawings/inks";
import { colord, extend } from "colord";
import names from "colord/plugins/names";

extend([names]);

/** The angle at which each hue ends on the colour wheel. */
const WHEEL: [number, Hue][] = [
  [18, "red"],
  [68, "amber"],
  [170, "green"],
  [252, "blue"],
  [325, "purple"],
  [360, "red"],
];

export function isColour(text: string): boolean {
  return colord(text).isValid();
}

/** The theme's hue nearest to a writer's colour, which itself may be unreadable in one of the themes. */
export function hueOf(colour: string | undefined): Hue | undefined {
  const { h, s, a } = colord(colour ?? "").toHsl();
  return s < 20 || a === 0 ? undefined : WHEEL.find(([end]) => h <= end)?.[1];
}
