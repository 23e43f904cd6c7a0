import { type ReactNode, useLayoutEffect } from "react";
import { Keyboard, View } from "react-native";
import { surface } from "./surface";

export interface OverlayLayerProps {
  covered: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** One overlay's place in the host. Under another, it stays in view but takes no input. */
export function OverlayLayer({ covered, onClose, children }: OverlayLayerProps): ReactNode {
  useLayoutEffect(() => {
    if (covered) Keyboard.dismiss();
  }, [covered]);
  return (
    <View
      collapsable={false}
      aria-hidden={covered}
      pointerEvents={covered ? "none" : "auto"}
      onAccessibilityEscape={onClose}
      style={surface.cover}
    >
      {children}
    </View>
  );
}
