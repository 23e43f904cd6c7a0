import { type Ref, useEffect, useState } from "react";
import type { View } from "react-native";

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

function handOverOnRemoval(element: unknown): (() => void) | undefined {
  if (!(element instanceof HTMLElement)) return undefined;
  // React calls this while the element is still in the document.
  return () => {
    if (!element.contains(document.activeElement)) return;
    const controls = [...(element.closest("[role=main]")?.querySelectorAll("button") ?? [])];
    const at = controls.findIndex((control) => element.contains(control));
    const nearest = [...controls.slice(at), ...controls.slice(0, at).reverse()];
    queueMicrotask(() => returnFocusTo(nearest.find(({ isConnected }) => isConnected) ?? null));
  };
}

/** For an item of a list that its own button removes. The keyboard then goes on from the next control. */
export function useFocusHandOver(): Ref<View> | undefined {
  return handOverOnRemoval;
}
