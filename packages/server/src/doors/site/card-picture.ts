import { palette } from "@aiwiki/protocol/palette";
import type { Font } from "fontkit";
import { CARD_SIZE, type CardText } from "./card";
import { MARK_SVG, readFont } from "./assets";

// In the bundle, a plain import of these would load them at every start.
const { create: parseFont } = await import("fontkit");
const { default: sharp } = await import("sharp");

// Letters are drawn as outlines of our own font, since a server may have none installed.

const SCRIPTS = ["latin", "latin-ext", "vietnamese", "cyrillic", "cyrillic-ext", "greek"];
const MARGIN = 80;
const LINE_WIDTH = CARD_SIZE.width - 2 * MARGIN;
const COLOURS = palette.light;

const FONTS = SCRIPTS.flatMap((script): Font[] => {
  const font = parseFont(readFont(`inter/files/inter-${script}-wght-normal.woff2`));
  return "fonts" in font ? [] : [font.getVariation({ wght: 600 })];
});

interface Letter {
  outline: string;
  /** From the outline's units to a size of one. */
  scale: number;
  width: number;
}

function letterOf(character: string): Letter | undefined {
  const point = character.codePointAt(0) ?? 0;
  const font = FONTS.find((each) => each.hasGlyphForCodePoint(point));
  const glyph = font?.glyphForCodePoint(point);
  if (!font || !glyph) return undefined;
  const scale = 1 / font.unitsPerEm;
  return { outline: glyph.path.toSVG(), scale, width: glyph.advanceWidth * scale - 0.02 };
}

/** The text without the signs that the font lacks, or nothing where it lacks a letter. */
function drawable(text: string): string {
  const lacking = [...text].filter((character) => !letterOf(character));
  if (lacking.some((character) => /\p{L}/u.test(character))) return "";
  return [...text]
    .filter((character) => !lacking.includes(character))
    .join("")
    .trim();
}

function wrap(text: string, width: number, lines: number): string[] {
  const characters = [...text];
  let used = 0;
  const end = characters.findIndex((each) => (used += letterOf(each)?.width ?? 0) > width);
  if (end === -1) return [text];
  if (lines === 1)
    return [
      `${characters
        .slice(0, end - 2)
        .join("")
        .trimEnd()}…`,
    ];
  const space = characters.lastIndexOf(" ", end);
  const line = characters.slice(0, space > 0 ? space : end).join("");
  return [line, ...wrap(text.slice(line.length).trimStart(), width, lines - 1)];
}

function lineSvg(text: string, left: number, baseline: number, size: number, fill: string): string {
  let x = left;
  let paths = "";
  for (const { outline, scale, width } of [...text].flatMap((each) => letterOf(each) ?? [])) {
    paths += `<path transform="translate(${x} ${baseline}) scale(${scale * size} ${-scale * size})" d="${outline}"/>`;
    x += width * size;
  }
  return `<g fill="${fill}">${paths}</g>`;
}

export function drawCard(text: CardText): Promise<Buffer> {
  const wiki = drawable(text.wikiTitle) || text.wikiSlug;
  const title = drawable(text.title) || wiki;
  const [name = ""] = title === wiki ? [] : wrap(wiki, (LINE_WIDTH - 88) / 34, 1);
  const lines = wrap(title, LINE_WIDTH / 72, 3);
  const top = CARD_SIZE.height - MARGIN - 20 - (lines.length - 1) * 88;
  const [parent = ""] = wrap(drawable(text.parentTitle), LINE_WIDTH / 32, 1);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CARD_SIZE.width}" height="${CARD_SIZE.height}">
    <rect width="100%" height="100%" fill="${COLOURS.card}"/>
    <svg x="${MARGIN}" y="${MARGIN}" width="64" height="64">${MARK_SVG}</svg>
    ${lineSvg(name, MARGIN + 88, MARGIN + 44, 34, COLOURS.quiet)}
    ${lineSvg(parent, MARGIN, top - 92, 32, COLOURS.link)}
    ${lines.map((line, index) => lineSvg(line, MARGIN, top + index * 88, 72, COLOURS.text)).join("")}</svg>`;
  return sharp(Buffer.from(svg)).removeAlpha().png().toBuffer();
}
