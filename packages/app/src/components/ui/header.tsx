import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { space } from "../../styles/theme";

/** The bar on top of a screen or the sidebar, clear of the status bar. */
export function Header({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.frame}>
      <View style={styles.bar}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  frame: {
    paddingTop: runtime.insets.top,
    borderBottomWidth: 1,
    borderColor: theme.colors.border,
  },
  bar: {
    minHeight: { phone: 56, wide: 48 },
    paddingLeft: { phone: space.xs, wide: space.sm },
    paddingRight: space.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: { phone: 0, wide: space.xs },
  },
}));
