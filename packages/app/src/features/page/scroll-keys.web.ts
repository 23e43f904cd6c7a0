const KEYS = new Set(["PageDown", "PageUp", "ArrowDown", "ArrowUp", "Home", "End", " "]);

/** Whether what has the focus has its own use for a key. The tree's row of the open page has none. */
function usesKey(focused: Element, key: string): boolean {
  if (focused instanceof HTMLAnchorElement && focused.pathname === location.pathname) return false;
  if (key === " " && focused.closest("button")) return true;
  return focused.closest("input, textarea, select, .even-list") !== null;
}

/**
 * The window itself never scrolls, so the keys that would scroll it are handed to the page. It takes
 * the focus while a key is on its way down, and the browser does the rest.
 */
export function takeScrollKeys(
  scroll: HTMLElement,
  isInFront: () => boolean,
  beforeEnd: () => void,
): () => void {
  function listener({ key, altKey, metaKey }: KeyboardEvent): void {
    if (!KEYS.has(key) || altKey || !isInFront()) return;
    if (document.querySelector("[aria-modal=true], [role=menu]")) return;
    const focused = document.activeElement;
    // The screen that this page covered can hold the focus for a moment longer.
    if (focused && !focused.closest("[aria-hidden=true]") && usesKey(focused, key)) return;
    const column = scroll.firstElementChild;
    if (!scroll.contains(focused) && column instanceof HTMLElement) {
      column.focus({ preventScroll: true });
    }
    if (key === "End" || (key === "ArrowDown" && metaKey)) beforeEnd();
  }
  document.addEventListener("keydown", listener, true);
  return () => document.removeEventListener("keydown", listener, true);
}
