// Reads MathJax's SVG tree into a figure. Only geometry, colour and text are taken from it.
import { shortHash } from "@aiwiki/protocol/drawings/drawables";
import type { Hue } from "@aiwiki/protocol/drawings/inks";
import { type Face, type Figure, FORMULA_UNITS_PER_EM } from "@aiwiki/protocol/drawings/model";
import { LiteElement } from "@mathjax/src/js/adaptors/lite/Element.js";
import svgpath from "svgpath";
import { requireAtMost, Undrawable } from "../fault";
import { hueOf } from "../hues";
import { textWidth } from "../text-width";

interface Flat {
  figure: Figure;
  glyphs: Record<string, string>;
}

/** What an element takes over from those around it. */
interface Setting {
  transform: string;
  hue: Hue | undefined;
  face: Face;
  /** Two opposite corners. A stretched sign's middle is drawn too long, and cut to these. */
  clip?: number[];
}

const MOST_UNITS_ACROSS = 200_000;
/** Italic letters lean out of their box. */
const MARGIN = 50;
const TABLE_LINE = 50;

function numbersIn(text: unknown): number[] {
  return (String(text).match(/-?\d*\.?\d+/g) ?? []).map(Number);
}

/** Where these points, given as x and y in turn, come to lie. */
function transformed(transform: string, ...points: number[]): number[] {
  return numbersIn(
    svgpath(`M${points.join(" ")}`)
      .transform(transform)
      .round(0),
  );
}

function attributesOf({ attributes }: LiteElement, ...names: string[]): number[] {
  return names.map((name) => numbersIn(attributes[name])[0] ?? 0);
}

function faceOf({ attributes }: LiteElement): Face | undefined {
  const look = [attributes["style"], attributes["font-weight"], attributes["font-style"]].join();
  if (look.includes("bold")) return "strong";
  return look.includes("italic") ? "italic" : undefined;
}

function outlineOf(d: string, { transform, clip }: Setting): string {
  const path = svgpath(d).transform(transform).abs().unshort();
  if (clip)
    path.iterate((segment) => {
      segment.forEach((value, index) => {
        const axis = segment[0] === "V" ? 1 : (index + 1) % 2;
        const bounds = [clip[axis] ?? 0, clip[axis + 2] ?? 0];
        if (typeof value === "number")
          segment[index] = Math.min(Math.max(value, Math.min(...bounds)), Math.max(...bounds));
      });
    });
  return path.round(0).toString();
}

function addGlyph({ figure, glyphs }: Flat, d: string, setting: Setting): void {
  if (d === "") return;
  const [x = 0, y = 0, right = 0, top = 0] = transformed(setting.transform, 0, 0, 1000, 1000);
  if (setting.clip || setting.hue || Math.abs(right - x - (y - top)) > 2) {
    figure.paths.push({ d: outlineOf(d, setting), fill: setting.hue ?? "text" });
    return;
  }
  const key = shortHash(d);
  glyphs[key] ??= svgpath(d).scale(1, -1).rel().round(0).toString();
  figure.glyphs.push([key, x, y, Math.round((right - x) / 10) / 100]);
}

function addText({ figure }: Flat, element: LiteElement, { transform, hue, face }: Setting): void {
  const text = element.children.map((child) => ("value" in child ? child.value : "")).join("");
  const [x = 0, y = 0, right = 0] = transformed(transform, 0, 0, FORMULA_UNITS_PER_EM, 0);
  const style = { size: right - x, face };
  const width = Math.round(textWidth(text, style));
  figure.texts.push({ text, x: x + width / 2, y, width, ...style, ink: hue ?? "text" });
}

function addLine({ figure }: Flat, d: string, element: LiteElement, setting: Setting): void {
  figure.paths.push({
    d: outlineOf(d, setting),
    stroke: setting.hue ?? "text",
    weight: attributesOf(element, "stroke-width")[0] || TABLE_LINE,
    dash: /dashed|dotted/.test(element.attributes["class"]) ? 140 : undefined,
  });
}

function addRectangle(flat: Flat, element: LiteElement, setting: Setting): void {
  const { attributes } = element;
  const { hue } = setting;
  const [x, y, width = 0, height] = attributesOf(element, "x", "y", "width", "height");
  const d = `M${x} ${y}h${width}v${height}h${-width}Z`;
  if (attributes["fill"] === "none" || attributes["data-frame"])
    return addLine(flat, d, element, setting);
  const tint = hue ? (`${hue}Tint` as const) : "box";
  flat.figure.paths.push({
    d: outlineOf(d, setting),
    fill: attributes["data-bgcolor"] ? tint : (hue ?? "text"),
  });
}

function settingWithin(svg: LiteElement, around: Setting): Setting {
  const { transform } = around;
  const [x = 0, y = 0, width = 0, height = 0] = attributesOf(svg, "x", "y", "width", "height");
  const [left = 0, top = 0] = numbersIn(svg.attributes["viewBox"]);
  return {
    ...around,
    transform: `${transform} translate(${x - left} ${y - top})`,
    clip: transformed(transform, x, y, x + width, y + height),
  };
}

function addElement(flat: Flat, element: LiteElement, around: Setting): void {
  const { transform = "", fill, d = "" } = element.attributes;
  const setting = {
    ...around,
    transform: `${around.transform} ${transform}`,
    hue: fill && fill !== "none" ? hueOf(fill) : around.hue,
    face: faceOf(element) ?? around.face,
  };
  switch (element.kind) {
    case "g":
      return addChildren(flat, element, setting);
    case "svg":
      return addChildren(flat, element, settingWithin(element, setting));
    case "path":
      return addGlyph(flat, d, setting);
    case "text":
      return addText(flat, element, setting);
    case "rect":
      return addRectangle(flat, element, setting);
    case "line":
      return addLine(
        flat,
        `M${attributesOf(element, "x1", "y1", "x2", "y2").join(" ")}`,
        element,
        setting,
      );
    default:
      throw new Undrawable({ reason: "unsupported" });
  }
}

function addChildren(flat: Flat, { children }: LiteElement, setting: Setting): void {
  for (const child of children) if (child instanceof LiteElement) addElement(flat, child, setting);
}

export function flatten(svg: LiteElement): Flat {
  const [left = 0, top = 0, width = 0, height = 0] = numbersIn(svg.attributes["viewBox"]).map(
    Math.round,
  );
  // It has none where it would fill the page's width.
  if (width <= 0) throw new Undrawable({ reason: "unsupported" });
  requireAtMost(Math.max(width, height), MOST_UNITS_ACROSS);
  const flat: Flat = {
    figure: {
      box: [left - MARGIN, top - MARGIN, width + 2 * MARGIN, height + 2 * MARGIN],
      paths: [],
      glyphs: [],
      texts: [],
    },
    glyphs: {},
  };
  addChildren(flat, svg, { transform: "", hue: undefined, face: "regular" });
  return flat;
}
