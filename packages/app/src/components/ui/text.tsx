import type { Palette } from "@aiwiki/protocol/palette";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { font } from "@/styles/theme";
import { Words, type WordsProps } from "./bare";

export type Tone = keyof Pick<
  Palette,
  | "text"
  | "quiet"
  | "link"
  | "danger"
  | "info"
  | "accent"
  | "warning"
  | "onFill"
  | "added"
  | "removed"
>;

const kindStyles = StyleSheet.create({
  title: { fontFamily: font.strong, fontSize: 26, lineHeight: 34, letterSpacing: -0.4 },
  heading: { fontFamily: font.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: font.medium, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: font.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: font.regular, fontSize: 12, lineHeight: 16 },
  mono: { fontFamily: font.mono, fontSize: 13, lineHeight: 20 },
});

export const toneStyles = StyleSheet.create(({ colors }) => ({
  text: { color: colors.text },
  quiet: { color: colors.quiet },
  link: { color: colors.link },
  danger: { color: colors.danger },
  info: { color: colors.info },
  accent: { color: colors.accent },
  warning: { color: colors.warning },
  onFill: { color: colors.onFill },
  added: { color: colors.added },
  removed: { color: colors.removed },
}));

interface Props extends WordsProps {
  kind?: Exclude<keyof typeof kindStyles, "useVariants">;
  tone?: Tone;
}

export function Text({ kind = "body", tone = "text", style, ...rest }: Props): ReactNode {
  return <Words {...rest} style={[kindStyles[kind], toneStyles[tone], style]} />;
}
