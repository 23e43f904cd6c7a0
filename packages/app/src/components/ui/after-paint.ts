import { startTransition, useEffect, useState } from "react";

/** Runs `step` once what has been rendered is on screen. Returns what cancels it. */
export function afterPaint(step: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(step, 1)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** False until its component has been painted once, unless there is nothing to put off. */
export function useIsPainted(matters = true): boolean {
  const [isPainted, setPainted] = useState(!matters);
  useEffect(
    () => (isPainted ? undefined : afterPaint(() => startTransition(() => setPainted(true)))),
    [isPainted],
  );
  return isPainted;
}
