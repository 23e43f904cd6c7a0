import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { space } from "@/styles/theme";
import { Column } from "./column";

/** Buttons that stay in view under a body that scrolls, the main one last. */
export function ActionBar({
  children,
  fullWidth,
}: PropsWithChildren<{ fullWidth?: boolean }>): ReactNode {
  return (
    <View style={styles.bar}>
      <Column style={[styles.buttons, fullWidth && styles.fullWidth]}>{children}</Column>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  bar: {
    paddingTop: space.sm,
    paddingBottom: space.sm + runtime.insets.bottom,
    borderTopWidth: 1,
    borderColor: theme.colors.border,
  },
  fullWidth: { maxWidth: "100%" },
  buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: space.sm },
}));
