import type { View } from "react-native";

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
