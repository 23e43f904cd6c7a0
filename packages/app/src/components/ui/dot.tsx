import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Box } from "./bare";

/** Marks what the reader has yet to check. */
export function Dot(): ReactNode {
  return <Box style={styles.dot} />;
}

const styles = StyleSheet.create((theme) => ({
  dot: { width: 6, height: 6, margin: 4, borderRadius: 3, backgroundColor: theme.colors.link },
}));
