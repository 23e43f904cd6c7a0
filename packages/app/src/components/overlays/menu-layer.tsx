import { type ReactNode, useEffect } from "react";
import { BackHandler, View } from "react-native";
import { surface } from "./surface";

export interface MenuLayerProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Not a modal: iOS can't present the sheet that an item opens while another modal is leaving. */
export function MenuLayer({ onClose, children }: MenuLayerProps): ReactNode {
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);
  return (
    <View aria-modal onAccessibilityEscape={onClose} style={surface.cover}>
      {children}
    </View>
  );
}
