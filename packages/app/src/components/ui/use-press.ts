import { type DOMAttributes, useRef } from "react";
import type { TargetProps } from "./bare";

const LONG_PRESS_MS = 500;

/** A browser's handlers for a press and a long press. Safari on phones has no event for the latter. */
export function usePress({ onPress, onLongPress }: TargetProps): DOMAttributes<HTMLElement> {
  const hold = useRef<{ timer?: ReturnType<typeof setTimeout>; long: boolean }>({ long: false });
  if (!onLongPress) return { onClick: onPress };
  const release = (): void => clearTimeout(hold.current.timer);
  return {
    onPointerDown(event) {
      release();
      hold.current.long = false;
      if (event.button !== 0) return;
      hold.current.timer = setTimeout(() => {
        hold.current.long = true;
        onLongPress();
      }, LONG_PRESS_MS);
    },
    onPointerUp: release,
    onPointerLeave: release,
    // A scroll cancels the pointer.
    onPointerCancel: release,
    onClick(event) {
      // A click from the keyboard has a count of 0, and ends no long press.
      if (hold.current.long && event.detail > 0) event.preventDefault();
      else onPress(event);
    },
  };
}
