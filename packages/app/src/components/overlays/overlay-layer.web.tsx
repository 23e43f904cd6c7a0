import { type ReactNode, useEffect, useRef } from "react";
import type { OverlayLayerProps } from "./overlay-layer";

/** On top, it takes the focus: where that was before it was covered, or on its first button. */
export function OverlayLayer({ covered, children }: OverlayLayerProps): ReactNode {
  const layer = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<HTMLElement>(null);
  useEffect(() => {
    if (covered || layer.current?.contains(document.activeElement)) return;
    const target = lastFocused.current?.isConnected
      ? lastFocused.current
      : layer.current?.querySelector<HTMLElement>("button:enabled");
    target?.focus({ preventScroll: true });
  }, [covered]);
  return (
    <div
      ref={layer}
      className="box overlay"
      inert={covered}
      aria-hidden={covered}
      onFocus={({ target }) => (lastFocused.current = target)}
    >
      {children}
    </div>
  );
}
