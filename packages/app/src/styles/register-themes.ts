import { inks } from "@aiwiki/protocol/drawings/inks";
import { palette } from "@aiwiki/protocol/palette";
import { StyleSheet } from "react-native-unistyles";
import { size } from "./theme";

const themes = {
  light: { colors: palette.light, inks: inks.light },
  dark: { colors: palette.dark, inks: inks.dark },
};
const breakpoints = { phone: 0, wide: size.wideFrom };

type Themes = typeof themes;
type Breakpoints = typeof breakpoints;

declare module "react-native-unistyles" {
  export interface UnistylesThemes extends Themes {}
  export interface UnistylesBreakpoints extends Breakpoints {}
}

StyleSheet.configure({ themes, breakpoints, settings: { adaptiveThemes: true } });
