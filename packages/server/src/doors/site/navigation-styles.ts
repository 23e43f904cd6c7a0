/** The frame around a page's text: the header, the tree, the contents, and Previous and Next. */
export const NAVIGATION_STYLES = `
html { scroll-padding-top: 72px; }
body > header { position: sticky; top: 0; z-index: 2; display: flex; align-items: center; height: 56px;
  padding: 0 16px; border-bottom: 1px solid var(--border); background: var(--page); }
body > header form { flex: 0 0 clamp(136px, 40%, 240px); margin-inline-start: 12px; }
body > header form:focus-within { flex-basis: min(240px, 70%); }
.wiki { flex: 1; overflow: hidden; color: inherit; font-weight: 600; line-height: 44px; text-overflow: ellipsis; white-space: nowrap; }
.menu { margin-inline-start: -14px; color: inherit; }
.skip { position: absolute; top: 6px; left: 8px; z-index: 1; padding: 9px 16px; border-radius: 8px; background: var(--page); }
.skip:not(:focus) { top: -100px; }
.sheet { display: grid; grid-template-columns: minmax(0, 720px); justify-content: center; gap: 32px; padding: 0 16px; }
main { padding-block: 24px 64px; }

.tree a::before, .contents summary::after { content: ""; flex: none; width: 6px; height: 6px;
  border: solid var(--quiet); border-width: 0 1.5px 1.5px 0; rotate: -45deg; }
.tree .open::before, .contents [open] > summary::after { rotate: 45deg; }
:is(.tree, .contents, .subpages) :is(ul, ol) { margin: 0; padding: 0; list-style: none; }

.tree { inset: 56px auto 0 0; width: min(320px, 100%); height: auto; margin: 0; padding: 8px; overflow-y: auto;
  overscroll-behavior: contain; border: 0; border-right: 1px solid var(--border); background: var(--sidebar);
  color: inherit; line-height: 1.4; scrollbar-width: thin; }
.tree::backdrop { top: 56px; background: var(--scrim); }
.tree:popover-open + .sheet { pointer-events: none; }
.tree li ul { padding-inline-start: 14px; }
.tree li li li li li li li ul { padding-inline-start: 2px; }
.tree a { position: relative; display: block; padding: 11px 8px 11px 30px; border-radius: 8px; color: var(--quiet); text-decoration: none; outline-offset: -2px; }
.tree a::before { position: absolute; left: 11px; margin-top: calc(.7em - 3px); }
.tree a:not(.open, .closed)::before { content: none; }
.tree .open { color: var(--text); }
.tree a:is(:hover, [aria-current]) { background: var(--selected); color: var(--text); }
/* Snapping for a moment brings the open page's row into view with no script. */
.tree { animation: snap .3s; }
.tree [aria-current] { scroll-snap-align: center; }
@keyframes snap { from, to { scroll-snap-type: y mandatory; } }

.contents { font-size: .875rem; line-height: 1.4; }
.contents a { display: block; padding-block: 12px; color: var(--quiet); }
.contents a:hover { color: var(--text); text-decoration: none; }
.contents .inner { padding-inline-start: 14px; }
.contents details { margin-top: 16px; padding: 0 12px; border: 1px solid var(--border); border-radius: 8px; }
.contents summary { display: flex; align-items: center; justify-content: space-between; min-height: 44px; padding-inline-end: 6px; font-weight: 500; }
.sheet > .contents { display: none; }

.subpages > ol > li { padding-block: 8px 12px; border-top: 1px solid var(--border); }
.subpages h2.label { margin-bottom: 8px; }
.subpages h3 { margin: 0; font-size: 1rem; font-weight: 500; }
.subpages a { display: block; padding-block: 10px; }
.subpages p { margin: -4px 0 4px; }
.subpages li ul { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(100%, 280px), 1fr)); gap: 0 24px; font-size: .875rem; }
.subpages ul a:not(.quiet) { color: inherit; }

main > footer { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 0 16px; margin-top: 40px; }
main > footer a { padding-block: 11px; color: inherit; }
.turns { display: grid; gap: 12px; margin-top: 8px; }
.turns a { display: grid; align-content: start; gap: 2px; padding: 12px 16px; border: 1px solid var(--border); border-radius: 8px; font-weight: 500; line-height: 1.4; overflow-wrap: anywhere; }
.turns a:hover { background: var(--fill); text-decoration: none; }
.turns .quiet { font-size: .75rem; }
.turns [rel=next] { text-align: end; }

@media (min-width: 560px) {
  .turns { grid-template-columns: 1fr 1fr; }
  .turns [rel=next] { grid-column: 2; }
}
@media screen and (min-width: 960px) {
  html:has(.with-tree) { scroll-padding-top: 24px; }
  .with-tree { padding-left: 320px; }
  .with-tree > header { position: fixed; left: 0; display: block; width: 320px; height: 108px; padding: 6px 12px;
    border-right: 1px solid var(--border); background: var(--sidebar); }
  .with-tree .wiki { display: block; padding-inline: 8px; }
  .with-tree > header form { margin: 0; background: var(--page); box-shadow: 0 0 0 1px var(--border); font-size: .875rem; }
  .menu { display: none; }
  .tree { position: fixed; top: 108px; display: block; font-size: .875rem; }
  .sheet { padding-inline: 32px; }
  main { padding-top: 40px; }
}
@media screen and (min-width: 1240px) {
  .with-tree .sheet { grid-template-columns: minmax(0, 720px) clamp(192px, 15vw, 240px); padding-inline-end: 16px; }
  main .contents { display: none; }
  .sheet > .contents { position: sticky; top: 0; display: block; align-self: start; max-height: 100vh; padding: 12px 4px 32px;
    overflow-y: auto; font-size: .8125rem; scrollbar-width: thin; }
}
@media (pointer: fine) and (min-width: 960px) {
  .tree a, .subpages h3 a { padding-block: 6px; }
  .contents a { padding-block: 5px; }
  .subpages ul a { padding-block: 3px; }
}
`;
