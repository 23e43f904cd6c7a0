import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Box, Words } from "@/components/ui/bare";
import { font } from "@/styles/theme";

export type ShiftedProps = PropsWithChildren<{ to: "subscript" | "superscript" }>;

/** Small text above or below the line. A phone can shift only a view. */
export function Shifted({ to, children }: ShiftedProps): ReactNode {
  return (
    <Box>
      <Words style={styles.text(to === "superscript" ? -3 : 7)}>{children}</Words>
    </Box>
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (top: number) => ({
    top,
    color: theme.colors.text,
    fontFamily: font.regular,
    fontSize: 12,
    lineHeight: 14,
  }),
}));
