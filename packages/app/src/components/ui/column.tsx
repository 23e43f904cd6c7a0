import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { size, space } from "@/styles/theme";

/** The centred reading column, with its gutters. */
export function Column({ style, ...rest }: ViewProps): ReactNode {
  return <View {...rest} style={[readingColumn.column, style]} />;
}

export const readingColumn = StyleSheet.create((_, runtime) => ({
  column: {
    width: "100%",
    maxWidth: size.column + 2 * space.xl,
    alignSelf: "center",
    paddingHorizontal: { phone: space.lg, wide: space.xl },
  },
  roomBelow: { paddingBottom: space.huge + runtime.insets.bottom },
}));
