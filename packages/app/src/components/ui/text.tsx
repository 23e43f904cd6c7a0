import type { Palette } from "@aiwiki/protocol/palette";
import type { ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { font } from "../../styles/theme";

export type Tone = keyof Pick<
  Palette,
  "text" | "quiet" | "link" | "danger" | "onFill" | "added" | "removed"
>;

const kinds = {
  title: { fontFamily: font.strong, fontSize: 26, lineHeight: 34, letterSpacing: -0.4 },
  heading: { fontFamily: font.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: font.medium, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: font.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: font.regular, fontSize: 12, lineHeight: 16 },
  mono: { fontFamily: font.mono, fontSize: 13, lineHeight: 20 },
};

interface Props extends TextProps {
  kind?: keyof typeof kinds;
  tone?: Tone;
}

export function Text({ kind = "body", tone = "text", style, ...rest }: Props): ReactNode {
  return <NativeText {...rest} style={[styles.text(kind, tone), style]} />;
}

const styles = StyleSheet.create((theme) => ({
  text: (kind: keyof typeof kinds, tone: Tone) => ({ ...kinds[kind], color: theme.colors[tone] }),
}));
