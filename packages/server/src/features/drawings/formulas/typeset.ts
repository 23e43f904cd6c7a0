import { type Figure, FORMULA_UNITS_PER_EM } from "@aiwiki/protocol/drawings/model";
import { texWithoutComments } from "@aiwiki/protocol/markdown/hidden-notes";
import type { LiteDocument } from "@mathjax/src/js/adaptors/lite/Document.js";
import { LiteElement, type LiteNode } from "@mathjax/src/js/adaptors/lite/Element.js";
import type { LiteText } from "@mathjax/src/js/adaptors/lite/Text.js";
import { liteAdaptor } from "@mathjax/src/js/adaptors/liteAdaptor.js";
import { HTMLDocument } from "@mathjax/src/js/handlers/html/HTMLDocument.js";
import { TeX } from "@mathjax/src/js/input/tex.js";
import "@mathjax/src/js/input/tex/ams/AmsConfiguration.js";
import "@mathjax/src/js/input/tex/amscd/AmsCdConfiguration.js";
import "@mathjax/src/js/input/tex/boldsymbol/BoldsymbolConfiguration.js";
import "@mathjax/src/js/input/tex/braket/BraketConfiguration.js";
import "@mathjax/src/js/input/tex/cancel/CancelConfiguration.js";
import "@mathjax/src/js/input/tex/color/ColorConfiguration.js";
import "@mathjax/src/js/input/tex/configmacros/ConfigMacrosConfiguration.js";
import "@mathjax/src/js/input/tex/gensymb/GensymbConfiguration.js";
import "@mathjax/src/js/input/tex/mathtools/MathtoolsConfiguration.js";
import "@mathjax/src/js/input/tex/newcommand/NewcommandConfiguration.js";
import "@mathjax/src/js/input/tex/textmacros/TextMacrosConfiguration.js";
import type { CssFontData } from "@mathjax/src/js/output/common/FontData.js";
import { SVG } from "@mathjax/src/js/output/svg.js";
import { Undrawable } from "../fault";
import { textWidth } from "../text-width";
import { flatten } from "./flatten";

type Typesetter = HTMLDocument<LiteNode, LiteText, LiteDocument>;

/** Those with `\href`, `\style`, `\class` and `\require` are left out. */
const PACKAGES =
  "base ams amscd boldsymbol braket cancel color configmacros gensymb mathtools newcommand textmacros";

/** Commands whose effect outlasts their formula. */
const DEFINITION = /\\(?:[gex]?def|let|(?:re)?new|Declare|label|mathtoolsset|usetagform)/;

const adaptor = liteAdaptor();

/** Words are set in the page's own font, which has the accents that TeX's lacks. */
class Output extends SVG<LiteElement, LiteText, LiteDocument> {
  override measureTextNodeWithCache(
    _node: LiteElement,
    text: string,
    _variant: string,
    font?: CssFontData,
  ): { w: number; h: number; d: number } {
    const [, , isBold] = font ?? [];
    const face = isBold ? "strong" : "regular";
    return { w: textWidth(text, { size: FORMULA_UNITS_PER_EM / 1000, face }), h: 0.75, d: 0.2 };
  }
}

const output = new Output({ fontCache: "none", mtextFont: "Inter", linebreaks: { inline: false } });

function createTypesetter(): Typesetter {
  const input = new TeX({
    packages: PACKAGES.split(" "),
    macros: {
      bm: String.raw`\boldsymbol`,
      R: String.raw`\mathbb{R}`,
      N: String.raw`\mathbb{N}`,
      Z: String.raw`\mathbb{Z}`,
    },
    formatError() {
      throw new Undrawable({ reason: "not_understood" });
    },
  });
  return new HTMLDocument(adaptor.createDocument(), adaptor, {
    InputJax: input,
    OutputJax: output,
  });
}

/** One that no formula has left anything in. */
let clean: Typesetter | undefined;

/** A tag would stand at the far side of a page whose width is not known here, so it follows the formula. */
function withTagsInLine(tex: string): string {
  return tex.replace(
    /\\tag(\*?)\s*\{([^{}]*)\}/g,
    (_, star: string, tag: string) => String.raw`\qquad\text{${star ? tag : `(${tag})`}}`,
  );
}

export function typeset(
  tex: string,
  isBlock: boolean,
): { figure: Figure; glyphs: Record<string, string> } {
  const typesetter = clean ?? createTypesetter();
  clean = undefined;
  const container = typesetter.convert(withTagsInLine(texWithoutComments(tex)), {
    display: isBlock,
  });
  if (!DEFINITION.test(tex)) clean = typesetter;
  const [svg] = container instanceof LiteElement ? adaptor.tags(container, "svg") : [];
  if (!svg) throw new Undrawable({ reason: "not_understood" });
  return flatten(svg);
}
