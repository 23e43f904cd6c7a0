import { type ReactNode, useEffect } from "react";
import { Modal } from "react-native";
import type { MenuLayerProps } from "./menu-layer";

const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

function moveFocus(event: KeyboardEvent): void {
  const step = STEPS[event.key];
  if (!step) return;
  event.preventDefault();
  const items = [...document.querySelectorAll<HTMLElement>("[role=menuitem]:enabled")];
  const current = items.findIndex((item) => item === document.activeElement);
  items.at((current + step) % items.length)?.focus();
}

/** A modal brings the focus trap and Escape; the arrow keys are added here. */
export function MenuLayer({ label, onClose, children }: MenuLayerProps): ReactNode {
  useEffect(() => {
    document.addEventListener("keydown", moveFocus);
    return () => document.removeEventListener("keydown", moveFocus);
  }, []);
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
