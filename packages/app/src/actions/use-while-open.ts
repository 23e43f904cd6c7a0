import { useEffect, useRef } from "react";

/**
 * Runs a step only if the sheet is still open. One that was closed during a slow write must not
 * navigate, or close another, when that write ends.
 */
export function useWhileOpen(): (step: () => void) => void {
  const open = useRef(true);
  useEffect(() => {
    open.current = true;
    return () => {
      open.current = false;
    };
  }, []);
  return (step) => {
    if (open.current) step();
  };
}
