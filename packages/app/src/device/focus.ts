import type { Ref } from "react";
import type { View } from "react-native";

// A phone's screen reader keeps its own place; the web twin does the work.

export function useFocusReturn(): void {}

export function useFocusHandOver(): Ref<View> | undefined {
  return undefined;
}
