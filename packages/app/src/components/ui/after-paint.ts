/** Runs `step` once what has been rendered is on screen. Returns what cancels it. */
export function afterPaint(step: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(step, 1)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}
