import { useSyncExternalStore } from "react";
import { Dimensions } from "react-native";
import { size } from "./theme";

function subscribe(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener("change", onChange);
  return () => subscription.remove();
}

export function isWide(): boolean {
  return Dimensions.get("window").width >= size.wideFrom;
}

/** Whether the window has room for the sidebar. Renders again only when that changes. */
export function useWide(): boolean {
  return useSyncExternalStore(subscribe, isWide);
}

export function useRoomForContents(): boolean {
  return useSyncExternalStore(subscribe, () => Dimensions.get("window").width >= size.contentsFrom);
}
