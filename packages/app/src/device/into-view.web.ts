import { findCharacter, type PickCharacter } from "./drawn-text";

/** Runs `step` before the next paint. Returns what cancels it. */
export function whenLaidOut(step: () => void): () => void {
  const frame = requestAnimationFrame(step);
  return () => cancelAnimationFrame(frame);
}

/** Scrolls until an element is at the top, or a piece of text in the middle. The keyboard goes on from it. */
export function bringIntoView(view: unknown): void {
  if (!(view instanceof HTMLElement)) return;
  view.scrollIntoView({ block: isInline(view) ? "center" : "start", inline: "nearest" });
  if (view.tabIndex < 0) view.tabIndex = -1;
  view.focus({ preventScroll: true });
}

/** Scrolls, sideways too, to the character that `pick` chooses from an element's text. */
export function bringTextIntoView(view: unknown, pick: PickCharacter): void {
  if (!(view instanceof HTMLElement)) return;
  const element = findCharacter<Node>(view, isInline, pick)?.node.parentElement ?? view;
  const { top, bottom, height } = element.getBoundingClientRect();
  const inView = top > 0 && bottom < innerHeight * 0.75;
  const edge = height > innerHeight / 2 ? "start" : "center";
  element.scrollIntoView({
    block: inView ? "nearest" : edge,
    inline: "center",
  });
}

function isInline(node: Node): boolean {
  return node instanceof Element && getComputedStyle(node).display.startsWith("inline");
}
