import { StyleSheet } from "react-native-unistyles";
import { prepareWhenIdle } from "@/components/ui/prepare-styles";
import type { Tone } from "@/components/ui/text";
import { font, space } from "@/styles/theme";

const HEADING_SIZES = [26, 21, 18, 16];

type Align = "auto" | "center" | "right";

export const prose = StyleSheet.create((theme) => ({
  text: { color: theme.colors.text, fontFamily: font.regular, fontSize: 16, lineHeight: 26 },
  heading: (level: number) => {
    const fontSize = HEADING_SIZES[level - 1] ?? 16;
    return {
      color: level > 4 ? theme.colors.quiet : theme.colors.text,
      fontFamily: font.strong,
      fontSize,
      lineHeight: fontSize + 8,
      letterSpacing: level < 3 ? -0.3 : 0,
    };
  },
  cell: (head: boolean, textAlign: Align) => ({
    color: theme.colors.text,
    fontFamily: head ? font.strong : font.regular,
    fontSize: 14,
    lineHeight: 21,
    textAlign,
  }),
  title: (tone: Tone) => ({
    color: theme.colors[tone],
    fontFamily: font.medium,
    fontSize: 16,
    lineHeight: 26,
  }),
  strong: { fontFamily: font.strong },
  italic: { fontFamily: font.italic },
  strongItalic: { fontFamily: font.strongItalic },
  struck: { textDecorationLine: "line-through" },
  underlined: { textDecorationLine: "underline" },
  marked: { backgroundColor: theme.colors.highlight, borderRadius: 2 },
  key: {
    fontFamily: font.mono,
    fontSize: 13,
    backgroundColor: theme.colors.selected,
    _web: {
      padding: "1px 5px",
      border: `1px solid ${theme.colors.outline}`,
      borderBottomWidth: 2,
      borderRadius: 4,
      backgroundColor: theme.colors.card,
    },
  },
  inlineCode: {
    fontFamily: font.mono,
    fontSize: 14,
    backgroundColor: theme.colors.fill,
    _web: { fontSize: "0.875em", padding: "1px 4px", borderRadius: 4 },
  },
  block: { gap: space.lg, paddingTop: space.lg },
  headingBlock: { gap: space.lg, paddingTop: space.xl },
  quote: {
    gap: space.md,
    paddingLeft: space.lg,
    borderLeftWidth: 3,
    borderColor: theme.colors.outline,
  },
  rule: { height: 1, marginVertical: space.sm, backgroundColor: theme.colors.border },
  stack: { gap: 6 },
  // Each level takes 28 points, which would leave a deep one no room on a phone.
  deepList: (levels: number) => ({ gap: 6, marginLeft: levels < 10 ? -18 : -28 }),
  footnotes: {
    marginTop: space.sm,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: theme.colors.border,
  },
  footnote: { color: theme.colors.text, fontFamily: font.regular, fontSize: 14, lineHeight: 26 },
  item: { flexDirection: "row", gap: space.sm },
  itemBody: { flex: 1, gap: 6 },
  marker: {
    minWidth: 20,
    color: theme.colors.quiet,
    fontFamily: font.regular,
    fontSize: 16,
    lineHeight: 26,
    textAlign: "center",
    fontVariant: ["tabular-nums"],
  },
  taskBox: { width: 20, height: 26, alignItems: "center", justifyContent: "center" },
}));
prepareWhenIdle(prose);
