import { type ToneLook, TONES } from "@aiwiki/protocol/drawings/code-runs";
import { INKS, inks } from "@aiwiki/protocol/drawings/inks";

function variables(theme: keyof typeof inks): string {
  return INKS.map((ink) => `--ink-${ink}: ${inks[theme][ink]};`).join(" ");
}

const inkClasses = INKS.map(
  (ink) =>
    `.fill-${ink} { fill: var(--ink-${ink}); } .stroke-${ink} { stroke: var(--ink-${ink}); }`,
);
const toneClasses = Object.entries<ToneLook>(TONES).map(
  ([tone, { ink, tint }]) =>
    `.code-${tone} { color: var(--ink-${ink}); ${tint ? `background: var(--ink-${tint}); padding-block: 2px;` : ""} }`,
);

/** Code, diagrams and formulas. */
export const DRAWING_STYLES = `
:root { ${variables("light")} }
@media screen and (prefers-color-scheme: dark) { :root { ${variables("dark")} } }
${[...inkClasses, ...toneClasses].join("\n")}
.fill-none { fill: none; }
.face-strong { font-weight: 600; }
.face-italic { font-style: italic; }
.face-mono { font-family: "JetBrains Mono", ui-monospace, monospace; }
.drawn { fill: currentColor; stroke-linejoin: round; text-anchor: middle; text-rendering: geometricPrecision;
  font-weight: 400; font-style: normal; font-variant-ligatures: none; vertical-align: middle; max-width: 100%; }
.glyphs { position: absolute; width: 0; height: 0; }

.code, .diagram, .formula { margin: 16px 0 0; }
.code { border-radius: 8px; background: var(--fill); }
.code::before { content: attr(data-language); display: block; padding: 0 16px; color: var(--quiet); font-size: .75rem; line-height: 36px; }
.prose .code > pre { margin: 0; padding-top: 0; }
.formula { display: flex; overflow-x: auto; padding-block: 4px; }
span.formula { display: inline-flex; max-width: 100%; margin: 0; padding: 0; vertical-align: middle; }
.formula > .drawn { flex: none; max-width: none; margin: auto; }

.diagram { position: relative; padding: 32px 16px 16px; border: 1px solid var(--border); border-radius: 8px; background: var(--page); }
.diagram > .drawn { display: block; height: auto; margin: auto; }
.diagram button { position: absolute; top: 0; right: 0; display: grid; place-items: center; width: 44px; height: 44px;
  padding: 0; border: 0; background: none; color: var(--quiet); cursor: pointer; }
.diagram button:hover { color: var(--text); }
.diagram button svg { fill: none; stroke: currentColor; stroke-width: 1.75; stroke-linecap: round; stroke-linejoin: round; }
.diagram [popover] { display: none; }
.diagram :popover-open { display: flex; width: 100%; height: 100%; padding: 44px 16px; border: 0; background: var(--page); overscroll-behavior: contain; }
.diagram :popover-open .drawn { flex: none; max-width: none; min-width: min(100%, 960px); min-height: 100%; margin: auto; }
.diagram :popover-open button { position: fixed; top: 8px; right: 20px; border-radius: 22px; background: var(--selected); }
`;
