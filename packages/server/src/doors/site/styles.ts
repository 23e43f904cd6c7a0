import { type Palette, palette } from "@aiwiki/protocol/palette";
import { PROSE_STYLES } from "./prose-styles";

function variables(colours: Palette): string {
  return Object.entries(colours)
    .map(([role, colour]) => `--${role}: ${colour};`)
    .join(" ");
}

/** The app's look, as CSS. The fonts' own rules are in assets.ts. */
export const STYLES = `
:root { color-scheme: light dark; ${variables(palette.light)} }
@media (prefers-color-scheme: dark) { :root { ${variables(palette.dark)} } }
* { box-sizing: border-box; }
html { -webkit-text-size-adjust: 100%; scroll-padding-top: 16px; }
body { margin: 0; background: var(--page); color: var(--text); overflow-wrap: break-word;
  font: 1rem/1.625 Inter, system-ui, sans-serif; }
a { color: var(--link); text-decoration: none; }
a:hover, .prose a { text-decoration: underline; text-decoration-thickness: 1px; text-underline-offset: 3px; }
:focus-visible { outline: 2px solid var(--link); outline-offset: 2px; border-radius: 4px; }
mark { background: var(--highlight); color: inherit; border-radius: 2px; }
.quiet { color: var(--quiet); font-size: .875rem; }

body > header { border-bottom: 1px solid var(--border); }
body > header > div, main { max-width: 752px; margin: 0 auto; padding: 0 16px; }
body > header > div { display: flex; align-items: center; justify-content: space-between; gap: 16px; min-height: 56px; }
main { padding-block: 24px 64px; }
.wiki { color: inherit; font-weight: 600; line-height: 44px; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
form { display: flex; flex: 0 0 min(240px, 48%); border-radius: 8px; background: var(--fill); }
input, button { height: 44px; border: 0; background: none; color: inherit; font: inherit; }
input { flex: 1; width: 0; padding: 0 0 0 12px; appearance: none; }
input:focus-visible { outline: none; }
form:has(input:focus-visible) { outline: 2px solid var(--link); }
::placeholder { color: var(--quiet); }
button { display: grid; place-items: center; width: 44px; color: var(--quiet); cursor: pointer; }
button:hover { color: var(--text); }

.path { display: flex; flex-wrap: wrap; margin: 0; padding: 0; list-style: none; }
.path li { min-width: 0; }
.path li:not(:last-child)::after { content: "›" / ""; margin: 0 8px; }
.path a { color: inherit; padding-block: 12px; }
nav + article { margin-top: 8px; }

h1, h2, h3, h4, h5, h6 { margin: 24px 0 0; font-size: 1rem; font-weight: 600; line-height: calc(1em + 8px); }
h1 { margin: 0; font-size: 1.625rem; letter-spacing: -.3px; }
h2 { margin-top: 32px; font-size: 1.3125rem; letter-spacing: -.3px; }
h3 { font-size: 1.125rem; }
h5, h6 { color: var(--quiet); }
h2.label { margin: 32px 0 4px; color: var(--quiet); font-size: .75rem; font-weight: 500; letter-spacing: 0; }
.head { display: flex; align-items: baseline; }
.head > :first-child { min-width: 0; }
.head > :first-child a { color: inherit; }
.head > :first-child a:hover { color: var(--link); text-decoration: none; }
.anchor { margin-block: -9px; padding: 9px 16px; color: var(--quiet); }
@media (hover: hover) { .head:not(:hover) .anchor:not(:focus) { opacity: 0; } }

${PROSE_STYLES}
.links, .results { margin: 0; padding: 0; list-style: none; }
.links a, .more { display: block; padding-block: 9px; }
section > .links { margin-top: 16px; padding-inline-start: 16px; border-inline-start: 1px solid var(--border); }
.more { margin-top: 16px; font-weight: 500; }
aside { margin-top: 48px; border-top: 1px solid var(--border); }
aside h2.label { margin-top: 16px; }
.results a { display: block; margin-inline: -12px; padding: 12px; border-radius: 8px; color: inherit; }
.results a:hover { background: var(--fill); text-decoration: none; }
.results p { margin: 0; font-size: .875rem; }
.results .quiet { font-size: .75rem; }

@media print { form, .anchor { display: none; } pre { white-space: pre-wrap; } }
`;
