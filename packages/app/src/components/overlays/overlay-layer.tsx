import { type ReactNode, useLayoutEffect } from "react";
import { Keyboard, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { surface } from "./surface";

export interface OverlayLayerProps {
  covered: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** One overlay's place in the host. Under another, it keeps its state but is out of sight. */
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
      style={[surface.cover, covered && styles.covered]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ covered: { opacity: 0 } });
