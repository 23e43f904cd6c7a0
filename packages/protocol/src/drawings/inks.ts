import { type Palette, palette } from "../palette";

export const HUES = ["red", "amber", "green", "blue", "purple"] as const;
export type Hue = (typeof HUES)[number];

/** The colours of code, diagrams and formulas. A drawing names one, and the theme gives its value. */
export const INKS = [
  ...(["text", "quiet", "ground", "panel", "box", "faint", "line", "navy"] as const),
  ...HUES,
  ...HUES.map((hue) => `${hue}Tint` as const),
];
export type Ink = (typeof INKS)[number];

function neutrals(
  colours: Palette,
): Record<"text" | "quiet" | "ground" | "panel" | "box" | "faint", string> {
  const { text, quiet, page, card, fill, outline } = colours;
  return { text, quiet, ground: page, panel: card, box: fill, faint: outline };
}

export const inks: Record<"light" | "dark", Record<Ink, string>> = {
  light: {
    ...neutrals(palette.light),
    line: "#85858e",
    navy: "#0a3069",
    red: "#c21f2b",
    amber: "#953800",
    green: "#116329",
    blue: "#0550ae",
    purple: "#7440d4",
    redTint: "#fdecea",
    amberTint: "#fdf5dc",
    greenTint: "#e3f6e9",
    blueTint: "#e6f1fd",
    purpleTint: "#f3edfe",
  },
  dark: {
    ...neutrals(palette.dark),
    line: "#7d8482",
    navy: "#a5d6ff",
    red: "#ff8a82",
    amber: "#ffa657",
    green: "#7ee787",
    blue: "#79c0ff",
    purple: "#d2a8ff",
    redTint: "#3d2523",
    amberTint: "#352e18",
    greenTint: "#1d3526",
    blueTint: "#1c2e40",
    purpleTint: "#30273f",
  },
};
