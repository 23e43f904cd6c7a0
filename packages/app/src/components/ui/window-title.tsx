import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { setWindowTitle } from "@/device/window";

/** A component of its own, so that covering a screen draws nothing else again. */
export function WindowTitle({ title }: { title: string }): null {
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) setWindowTitle(title);
  }, [focused, title]);
  return null;
}
