import { palette } from "@aiwiki/protocol/palette";
import { StyleSheet } from "react-native-unistyles";

export const grounds = StyleSheet.create((theme) => ({
  waiting: { borderRadius: 4, overflow: "hidden", backgroundColor: theme.colors.fill },
  /** Light in dark mode too: most transparent pictures are drawn in black. */
  paper: { borderRadius: 4, overflow: "hidden", backgroundColor: palette.light.page },
}));
