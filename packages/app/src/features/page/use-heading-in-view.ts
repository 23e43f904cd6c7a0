import type { Place } from "@aiwiki/protocol/presentation/places";
import type { RefObject } from "react";
import type { View } from "react-native";

/** The anchor of the heading that is being read. Only the web twin finds one. */
export function useHeadingInView(
  _list: RefObject<View | null>,
  _contents: readonly Place[],
): string | undefined {
  return undefined;
}
