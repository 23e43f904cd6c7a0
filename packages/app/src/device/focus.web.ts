import { useEffect, useState } from "react";

/** On unmounting, gives the focus back to what had it before anything inside could take it. */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      // Once the focus trap is gone, and unless the next screen has a use for the focus.
      setTimeout(() => {
        if (document.activeElement === document.body && opener instanceof HTMLElement) {
          opener.focus({ preventScroll: true });
        }
      });
    },
    [opener],
  );
}
