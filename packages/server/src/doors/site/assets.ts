import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { MARK } from "@aiwiki/protocol/mark";
import { palette } from "@aiwiki/protocol/palette";
import { type Prepared, prepare } from "./replies";
import { STYLES } from "./styles";

const FACES = [
  { family: "Inter", file: "inter/files/inter-latin-wght-normal.woff2", rules: "" },
  {
    family: "Inter",
    file: "inter/files/inter-latin-wght-italic.woff2",
    rules: "font-style: italic;",
  },
  {
    family: "Inter",
    file: "inter/files/inter-latin-ext-wght-normal.woff2",
    rules: "unicode-range: U+100-24F, U+1E00-1EFF;",
  },
  {
    family: "JetBrains Mono",
    file: "jetbrains-mono/files/jetbrains-mono-latin-wght-normal.woff2",
    rules: "",
  },
];

export const MARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 28 28"><rect width="28" height="28" rx="6" fill="${palette.light.primary}"/><path transform="translate(2 2)" d="${MARK.path}" fill="none" stroke="${palette.light.onFill}" stroke-width="${MARK.strokeWidth}" stroke-linecap="round"/></svg>`;

export interface AssetPaths {
  stylesheet: string;
  textFont: string;
  icon: string;
}

export interface Assets {
  paths: AssetPaths;
  byPath: ReadonlyMap<string, Prepared>;
}

export function readFont(file: string): Buffer {
  return readFileSync(createRequire(import.meta.url).resolve(`@fontsource-variable/${file}`));
}

/** The stylesheet, fonts and icon. Each path names its content, so browsers may keep it for ever. */
export function loadAssets(): Assets {
  const byPath = new Map<string, Prepared>();
  function add(extension: string, asset: Prepared): string {
    // No wiki's slug has an underscore.
    const path = `/w/_assets/${asset.etag.slice(3, -1)}.${extension}`;
    byPath.set(path, asset);
    return path;
  }

  const fonts = FACES.map(({ file }) => add("woff2", prepare("font/woff2", readFont(file))));
  // A font that comes late is kept for the next page, and moves no text on this one.
  const faces = FACES.map(
    ({ family, rules }, index) =>
      `@font-face { font-family: "${family}"; src: url(${fonts[index]}); font-weight: 100 900; font-display: optional; ${rules} }`,
  );
  const paths = {
    stylesheet: add("css", prepare("text/css", faces.join("\n") + STYLES)),
    textFont: fonts[0] ?? "",
    icon: add("svg", prepare("image/svg+xml", MARK_SVG)),
  };
  return { paths, byPath };
}
