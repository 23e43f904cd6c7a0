import { type ReactNode, use, useId, useLayoutEffect } from "react";
import { create } from "zustand";
import { WikiContext } from "@/data/current-wiki";

export interface OverlayProps {
  /** Names the dialog while this is on top. */
  label: string;
  /** Called for Escape and Android's Back, while this is on top. */
  onClose: () => void;
  children: ReactNode;
}

export interface OpenOverlay extends OverlayProps {
  id: string;
}

/** In the order in which they opened. */
export const useOverlays = create<{ stack: OpenOverlay[] }>(() => ({ stack: [] }));

function show(overlay: OpenOverlay): void {
  useOverlays.setState(({ stack }) => ({
    stack: stack.some(({ id }) => id === overlay.id)
      ? stack.map((other) => (other.id === overlay.id ? overlay : other))
      : [...stack, overlay],
  }));
}

function remove(id: string): void {
  useOverlays.setState(({ stack }) => ({ stack: stack.filter((other) => other.id !== id) }));
}

/**
 * Has the host draw its children above the app, for as long as it is rendered. They keep their wiki
 * but are outside their screen, so the router's hooks belong in the component that renders this.
 */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const id = useId();
  const wiki = use(WikiContext);
  useLayoutEffect(() => {
    show({ id, label, onClose, children: <WikiContext value={wiki}>{children}</WikiContext> });
  });
  useLayoutEffect(() => () => remove(id), [id]);
  return null;
}
