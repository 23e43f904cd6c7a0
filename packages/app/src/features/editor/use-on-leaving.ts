import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";

/** Calls the latest `onLeave` when the screen is covered or closed. */
export function useOnLeaving(onLeave: () => void): void {
  const focused = useIsFocused();
  const leave = useEffectEvent(onLeave);
  useEffect(() => (focused ? () => leave() : undefined), [focused]);
}
