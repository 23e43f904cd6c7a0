import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { space } from "@/styles/theme";
import { Box } from "./bare";

/** The bar on top of a screen or the sidebar, clear of the status bar. */
export function Header({ children }: { children: ReactNode }): ReactNode {
  return (
    <Box style={styles.frame}>
      <Box style={styles.bar}>{children}</Box>
    </Box>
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
