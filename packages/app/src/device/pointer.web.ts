import type { View } from "react-native";

export function setTooltip(view: View | null, text: string): void {
  if (view instanceof HTMLElement) view.title = text;
}

export function onRightClick(
  view: View | null,
  handler: (point: { pageX: number; pageY: number }) => void,
): (() => void) | undefined {
  if (!(view instanceof HTMLElement)) return undefined;
  function listener(event: MouseEvent): void {
    event.preventDefault();
    handler({ pageX: event.pageX, pageY: event.pageY });
  }
  view.addEventListener("contextmenu", listener);
  return () => view.removeEventListener("contextmenu", listener);
}
