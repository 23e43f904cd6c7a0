import { type ReactNode, useLayoutEffect, useRef } from "react";
import type { MovingRowProps } from "./moving-row";
import { entrance, MOTION_MS } from "./row-motion";

/** The browser's own animations run off the main thread, and need no library. */
export function MovingRow({ id, index, children }: MovingRowProps): ReactNode {
  const row = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    const from = entrance(id, index);
    if (!from || matchMedia("(prefers-reduced-motion: reduce)").matches) return;
    row.current?.animate(
      { transform: [`translateY(${from.rows * 100}%)`, "none"], opacity: [from.opacity, 1] },
      { duration: MOTION_MS, easing: "ease-out" },
    );
  }, [id, index]);
  return <div ref={row}>{children}</div>;
}
