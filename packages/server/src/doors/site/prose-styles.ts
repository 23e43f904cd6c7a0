import type { CalloutTone } from "@aiwiki/protocol/presentation/callouts";

const RING = "M8 1.5a6.5 6.5 0 1 0 .01 0";
const CALLOUT_SIGNS: Record<CalloutTone, string> = {
  info: `${RING}M8 7.5V11M8 5v.01`,
  link: `${RING}M5.5 8.2l1.8 1.7 3.2-3.6`,
  accent: `${RING}M8 5v3.5M8 11v.01`,
  warning: "M8 2l6.5 11.5h-13zM8 6.5V9M8 11.3v.01",
  danger: "M5.3 1.5h5.4l3.8 3.8v5.4l-3.8 3.8H5.3l-3.8-3.8V5.3zM8 5v3.5M8 11v.01",
  quiet: "M2 3.5h12M6 8h8M6 12.5h8M2.5 8v4.5",
};

function toneRule([tone, path]: [string, string]): string {
  const sign = `<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 16 16' fill='none' stroke='red' stroke-width='1.3' stroke-linecap='round' stroke-linejoin='round'><path d='${path}'/></svg>`;
  return `.callout.tone-${tone} { --tone: var(--${tone}); --sign: url("data:image/svg+xml,${sign}"); }`;
}

/** The look of a body. */
export const PROSE_STYLES = `
.prose :is(p, ul, ol, pre, blockquote, details, hr), .prose :is(.table, .callout) { margin: 16px 0 0; }
.prose :is(ul, ol) { padding-inline-start: 28px; }
.prose li li li :is(ul, ol) { padding-inline-start: 10px; }
.prose li li li li li li li li li li :is(ul, ol) { padding-inline-start: 0; }
.prose li + li, .prose li > :is(ul, ol) { margin-top: 6px; }
.prose :is(li, blockquote) > p:first-child { margin-top: 0; }
.prose ::marker { color: var(--quiet); }
.prose li:has(> input, > p > input) { list-style: none; }
.prose input { appearance: auto; width: 16px; height: 16px; margin: 0 8px 0 -24px; padding: 0; vertical-align: -2px; }
/* Most transparent pictures are drawn in black, for a white page. */
.prose img { max-width: 100%; height: auto; vertical-align: middle; border-radius: 4px; background: #fff; color: #000; }
.prose .size { white-space: nowrap; }
strong, th { font-weight: 600; }
sub, sup { font-size: .75em; line-height: 0; }
kbd { padding: 1px 5px; border: 1px solid var(--outline); border-bottom-width: 2px; border-radius: 4px;
  background: var(--card); font: .8125em "JetBrains Mono", ui-monospace, monospace; }
blockquote, .callout { padding-inline-start: 16px; border-inline-start: 3px solid var(--outline); }
hr { border: 0; border-top: 1px solid var(--border); }
code { padding: 1px 4px; border-radius: 4px; background: var(--fill);
  font: .875em "JetBrains Mono", ui-monospace, monospace; font-variant-ligatures: none; }
pre, .table { overflow-x: auto; border-radius: 8px; }
pre { padding: 16px; background: var(--fill); line-height: 1.3125rem; tab-size: 4; }
pre code { padding: 0; font-size: .8125rem; }
.table { border: 1px solid var(--border); }
table { min-width: 100%; border-collapse: collapse; font-size: .875rem; line-height: 1.5; }
th, td { min-width: 88px; padding: 8px 12px; text-align: start; vertical-align: top; }
tr:not(:has(> :nth-child(3))) { overflow-wrap: anywhere; }
th { background: var(--fill); }
thead + tbody td, tr + tr td { border-top: 1px solid var(--border); }
.center { text-align: center; }
.right { text-align: right; }
.missing { color: var(--quiet); }

.prose summary { display: flex; align-items: center; gap: 8px; min-height: 44px; font-weight: 500; cursor: pointer; }
.prose summary::-webkit-details-marker { display: none; }
.prose summary > span { flex: 1; min-width: 0; }
.prose summary::after { content: ""; flex: none; width: 7px; height: 7px; margin: 0 6px;
  border: solid var(--quiet); border-width: 0 1.5px 1.5px 0; rotate: -45deg; }
.prose [open] > summary::after { rotate: 45deg; }
.fold { padding: 0 12px; border: 1px solid var(--border); border-radius: 8px; }
.fold[open] { padding-bottom: 12px; }
.fold > summary { padding-block: 8px; }
.prose details > summary + :not(h2) { margin-top: 0; }

${Object.entries(CALLOUT_SIGNS).map(toneRule).join("\n")}
.callout { padding-block: 4px; border-color: var(--tone); }
.prose .callout > :first-child { display: flex; gap: 8px; margin: 0; color: var(--tone); font-weight: 500; }
.callout > :first-child::before { content: ""; flex: none; width: 18px; height: 26px; background: currentColor; mask: var(--sign) center / 18px no-repeat; }
.callout > :first-child > span { min-width: 0; }
.prose .callout > :nth-child(2) { margin-top: 4px; }

.properties { font-size: .875rem; }
.properties > summary, .properties dt { color: var(--quiet); }
.properties dl { display: grid; grid-template-columns: min(35%, 160px) minmax(0, 1fr); gap: 6px 12px; margin: 0; }
.properties dd { margin: 0; }
.prose ol.footnotes { margin-top: 24px; padding-top: 16px; border-top: 1px solid var(--border); font-size: .875rem; }
.prose :is(sup > a, a.back) { padding-inline: 2px; text-decoration: none; }
.footnotes > :target, sup > :target { background: var(--highlight); }
`;
