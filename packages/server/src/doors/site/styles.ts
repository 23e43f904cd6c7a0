import { type Palette, palette } from "@aiwiki/protocol/palette";
import { DRAWING_STYLES } from "./drawing-styles";
import { NAVIGATION_STYLES } from "./navigation-styles";
import { PRINT_STYLES } from "./print-styles";
import { PROSE_STYLES } from "./prose-styles";

function variables(colours: Palette): string {
  return Object.entries(colours)
    .map(([role, colour]) => `--${role}: ${colour};`)
    .join(" ");
}

/** The app's look, as CSS. The fonts' own rules are in assets.ts. */
export const STYLES = `
:root { color-scheme: light dark; ${variables(palette.light)} }
@media screen and (prefers-color-scheme: dark) { :root { ${variables(palette.dark)} } }
* { box-sizing: border-box; }
html { -webkit-text-size-adjust: 100%; }
body { margin: 0; background: var(--page); color: var(--text); overflow-wrap: break-word;
  font: 1rem/1.625 Inter, system-ui, sans-serif; }
a { color: var(--link); text-decoration: none; }
a:hover, .prose a { text-decoration: underline; text-decoration-thickness: 1px; text-underline-offset: 3px; }
:focus-visible { outline: 2px solid var(--link); outline-offset: 2px; border-radius: 4px; }
mark { background: var(--highlight); color: inherit; border-radius: 2px; }
.quiet { color: var(--quiet); font-size: .875rem; }

form { display: flex; border-radius: 8px; background: var(--fill); }
input, button { height: 44px; border: 0; background: none; color: inherit; font: inherit; }
input { flex: 1; width: 0; padding: 0 0 0 12px; appearance: none; }
input:focus-visible { outline: none; }
form:has(input:focus-visible) { outline: 2px solid var(--link); }
::placeholder { color: var(--quiet); }
button { display: grid; flex: none; place-items: center; width: 44px; padding: 0; color: var(--quiet); cursor: pointer; }
button:hover { color: var(--text); }
.icon { width: 16px; height: 16px; fill: none; stroke: currentColor; stroke-width: 1.5; stroke-linecap: round; }
main > form, .lead { margin: 16px 0 0; }

.path, .path ol { display: flex; flex-wrap: wrap; margin: 0; padding: 0; list-style: none; line-height: 2; }
.path li { display: flex; min-width: 0; }
.path li:not(:last-child)::after { content: "›" / ""; align-self: end; margin: 0 8px; }
.path a { min-width: 24px; overflow: hidden; color: inherit; text-overflow: ellipsis; white-space: nowrap; }
.path details { min-width: 0; }
.path summary { display: block; width: 28px; border-radius: 8px; background: var(--fill); text-align: center; }
summary { cursor: pointer; }
summary::-webkit-details-marker { display: none; }
nav + article { margin-top: 4px; }

h1, h2, h3, h4, h5, h6 { margin: 24px 0 0; font-size: 1rem; font-weight: 600; line-height: calc(1em + 8px); }
h1 { margin: 0; font-size: 1.625rem; letter-spacing: -.3px; }
h2 { margin-top: 32px; font-size: 1.3125rem; letter-spacing: -.3px; }
h3 { font-size: 1.125rem; }
h5, h6 { color: var(--quiet); }
h2.label { margin: 32px 0 4px; color: var(--quiet); font-size: .75rem; font-weight: 500; letter-spacing: 0; }
.head { display: flex; align-items: baseline; }
.head > :first-child { min-width: 0; }
section > .head > :first-child a { color: inherit; }
section > .head > :first-child a:hover { color: var(--link); text-decoration: none; }
.head a.anchor { margin-block: -9px; padding: 9px 16px; color: var(--quiet); text-decoration: none; }
.anchor::before { content: "#"; }
@media (hover: hover) { .head:not(:hover) .anchor:not(:focus) { opacity: 0; } }

${PROSE_STYLES}${DRAWING_STYLES}
.links, .results { margin: 0; padding: 0; list-style: none; }
.links a, .more { display: block; padding-block: 9px; }
.more { margin-top: 16px; font-weight: 500; }
aside { margin-top: 48px; border-top: 1px solid var(--border); }
aside h2.label { margin-top: 16px; }
.results a { display: block; margin-inline: -12px; padding: 12px; border-radius: 8px; color: inherit; }
.results a:hover { background: var(--fill); text-decoration: none; }
.results p { margin: 0; font-size: .875rem; }
.results .quiet { font-size: .75rem; }

${NAVIGATION_STYLES}${PRINT_STYLES}`;
