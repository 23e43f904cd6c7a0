import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { space } from "@/styles/theme";
import type { BottomPanelProps } from "./bottom-panel";
import { surface } from "./surface";

/** No dragging here: in a phone's browser, a drag down reloads the page. */
export function BottomPanel({ tall, children }: BottomPanelProps): ReactNode {
  return <View style={[surface.floating, styles.panel, tall && styles.tall]}>{children}</View>;
}

const styles = StyleSheet.create((_, runtime) => ({
  panel: {
    maxHeight: "92%",
    paddingTop: space.xs,
    paddingBottom: runtime.insets.bottom,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    _web: { _classNames: "rises" },
  },
  tall: { height: "92%" },
}));
