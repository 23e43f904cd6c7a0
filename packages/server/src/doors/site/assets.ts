import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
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

export interface Assets {
  stylesheetPath: string;
  byPath: ReadonlyMap<string, Prepared>;
}

/** The stylesheet and fonts. Each path names its content, so browsers may keep it for ever. */
export function loadAssets(): Assets {
  const byPath = new Map<string, Prepared>();
  function add(extension: string, asset: Prepared): string {
    // No wiki's slug has an underscore.
    const path = `/w/_assets/${asset.etag.slice(3, -1)}.${extension}`;
    byPath.set(path, asset);
    return path;
  }

  const { resolve } = createRequire(import.meta.url);
  const faces = FACES.map(({ family, file, rules }) => {
    const font = readFileSync(resolve(`@fontsource-variable/${file}`));
    const url = add("woff2", prepare("font/woff2", font));
    return `@font-face { font-family: "${family}"; src: url(${url}); font-weight: 100 900; font-display: swap; ${rules} }`;
  });
  return { stylesheetPath: add("css", prepare("text/css", faces.join("\n") + STYLES)), byPath };
}
