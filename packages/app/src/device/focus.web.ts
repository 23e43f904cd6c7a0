import { useEffect, useState } from "react";

/** Gives the focus back to an element, unless something else has a use for it. */
export function returnFocusTo(element: Element | null): void {
  if (document.activeElement === document.body && element instanceof HTMLElement) {
    element.focus({ preventScroll: true });
  }
}

/** On unmounting, gives the focus back to what had it before anything inside could take it. */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement);
  // Once the focus trap is gone, and before a menu item opens the next sheet.
  useEffect(() => () => queueMicrotask(() => returnFocusTo(opener)), [opener]);
}
