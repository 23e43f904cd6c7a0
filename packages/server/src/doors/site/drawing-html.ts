// The Content-Security-Policy allows no style attribute, so colours and fonts are classes.
import { diagramWithoutComments, texWithoutComments } from "@aiwiki/protocol/markdown/hidden-notes";
import { piecesOf } from "@aiwiki/protocol/drawings/code-runs";
import { type Drawable, drawingKey, labelOf } from "@aiwiki/protocol/drawings/drawables";
import {
  centredBox,
  type Drawings,
  type Figure,
  type FigurePath,
  type FigureText,
  FORMULA_EMS_THAT_FIT,
  FORMULA_UNITS_PER_EM,
  glyphTransform,
} from "@aiwiki/protocol/drawings/model";
import { markdownParser } from "@aiwiki/protocol/markdown/parser";
import type { Labels } from "./labels";

const { escapeHtml } = markdownParser.utils;

const ICONS = { enlarge: "M15 3h6v6M21 3l-7 7M9 21H3v-6M3 21l7-7", close: "M18 6 6 18M6 6l12 12" };

function publicSourceOf(part: Drawable): string {
  if ("tex" in part) return texWithoutComments(part.tex);
  return part.kind === "diagram" ? diagramWithoutComments(part.text) : part.text;
}

function pathHtml({ d, fill, stroke, weight, dash }: FigurePath): string {
  const classes = `fill-${fill ?? "none"}${stroke ? ` stroke-${stroke}` : ""}`;
  return `<path d="${escapeHtml(d)}" class="${classes}"${weight ? ` stroke-width="${weight}"` : ""}${dash ? ` stroke-dasharray="${dash}"` : ""}/>`;
}

function textHtml({ text, x, y, size, face, ink }: FigureText): string {
  return `<text x="${x}" y="${y}" font-size="${size}" class="face-${face} fill-${ink}">${escapeHtml(text)}</text>`;
}

function marksHtml({ paths, glyphs, texts }: Figure): string {
  // No heading's anchor has a capital letter.
  const uses = glyphs.map(
    (glyph) => `<use href="#Glyph-${glyph[0]}" transform="${glyphTransform(glyph)}"/>`,
  );
  return [...paths.map(pathHtml), ...uses, ...texts.map(textHtml)].join("");
}

function formulaHtml(figure: Figure, box: Figure["box"], tex: string): string {
  const [width, height] = box.slice(2).map((units) => (units / FORMULA_UNITS_PER_EM).toFixed(3));
  return `<svg class="drawn" role="img" aria-label="${escapeHtml(tex)}" viewBox="${box.join(" ")}" width="${width}em" height="${height}em">${marksHtml(figure)}</svg>`;
}

function inlineFormulaHtml(figure: Figure, tex: string): string {
  const html = formulaHtml(figure, centredBox(figure), tex);
  const fits = figure.box[2] <= FORMULA_EMS_THAT_FIT * FORMULA_UNITS_PER_EM;
  return fits ? html : `<span class="formula" tabindex="0" dir="ltr">${html}</span>`;
}

function codeHtml(part: Drawable, runs = ""): string {
  const text = publicSourceOf(part);
  const label = labelOf(part);
  const pieces = piecesOf(runs, text.length).map(({ start, end, tone }) => {
    const piece = escapeHtml(text.slice(start, end));
    return tone ? `<span class="code-${tone}">${piece}</span>` : piece;
  });
  const pre = `<pre tabindex="0" dir="ltr"><code>${pieces.join("")}\n</code></pre>`;
  return label
    ? `<div class="code" dir="ltr" data-language="${escapeHtml(label)}">${pre}</div>`
    : pre;
}

/** The letters that a page's formulas refer to, which it must hold once. */
export function glyphsHtml(drawings: Drawings | undefined): string {
  return Object.entries(drawings?.glyphs ?? {})
    .map(([key, d]) => `<path id="Glyph-${key}" d="${escapeHtml(d)}"/>`)
    .join("");
}

/** Writes the code, diagrams and formulas of one page. */
export class DrawingWriter {
  readonly #drawings: Drawings | undefined;
  readonly #labels: Labels;
  #diagrams = 0;

  constructor(drawings: Drawings | undefined, labels: Labels) {
    this.#drawings = drawings;
    this.#labels = labels;
  }

  write(part: Drawable): string {
    const key = this.#drawings ? drawingKey(part) : "";
    const figure = this.#drawings?.figures[key];
    const source = publicSourceOf(part);
    switch (part.kind) {
      case "code-block":
        return codeHtml(part, this.#drawings?.code[key]);
      case "diagram":
        return figure ? this.#diagram(figure) : codeHtml(part);
      case "formula":
        return figure ? inlineFormulaHtml(figure, source) : `<code>${escapeHtml(source)}</code>`;
      case "formula-block":
        return figure
          ? `<div class="formula" tabindex="0" dir="ltr">${formulaHtml(figure, figure.box, source)}</div>\n`
          : codeHtml(part);
    }
  }

  /** A popover shows it again at full size, which takes no script. */
  #diagram(figure: Figure): string {
    const id = `Diagram-${(this.#diagrams += 1)}`;
    const [, , width, height] = figure.box;
    const svg = `<svg class="drawn" viewBox="${figure.box.join(" ")}" width="${width}" height="${height}">`;
    const button = (action: keyof typeof ICONS): string =>
      `<button popovertarget="${id}-large" aria-label="${this.#labels[action]}" title="${this.#labels[action]}"><svg viewBox="0 0 24 24" width="16" height="16"><path d="${ICONS[action]}"/></svg></button>`;
    return (
      `<figure class="diagram" dir="ltr" aria-label="${this.#labels.diagram}">${svg}<g id="${id}">${marksHtml(figure)}</g></svg>${button("enlarge")}` +
      `<div id="${id}-large" popover tabindex="0">${button("close")}${svg}<use href="#${id}"/></svg></div></figure>\n`
    );
  }
}
