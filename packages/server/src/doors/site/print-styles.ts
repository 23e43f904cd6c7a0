/** On paper: the text alone, dark on light, with nothing folded or cut off at the side. */
export const PRINT_STYLES = `
@page { margin: 18mm; }
@media print {
  :root { color-scheme: light; font-size: 14px; }
  body > header, nav, .tree, form, aside, button, .anchor, .more, main > footer a { display: none !important; }
  .sheet, main { display: block; padding: 0; }
  h1, h2, h3, h4, h5, h6, .head, summary { break-after: avoid; }
  .head, tr, img, figure, .callout, .subpages li { break-inside: avoid; }
  p, pre { orphans: 3; widows: 3; }
  .prose pre { border: 1px solid var(--border); white-space: pre-wrap; overflow-wrap: anywhere; }
  .prose :is(pre, .table) { overflow: visible; }
  .prose :is(th, td) { min-width: 0; overflow-wrap: break-word; }
  .prose tr:has(> :nth-child(7)) > *, .prose td a { overflow-wrap: anywhere; }
  .prose .formula > .drawn { max-width: 100%; height: auto; }
  ::details-content { content-visibility: visible; }
  mark, .callout ::before { print-color-adjust: exact; }
}
`;
