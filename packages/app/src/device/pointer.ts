import type { View } from "react-native";

// A phone has no pointer; the web twin does the work.

export function onRightClick(
  _view: View | null,
  _handler: (point: { pageX: number; pageY: number }) => void,
): (() => void) | undefined {
  return undefined;
}
