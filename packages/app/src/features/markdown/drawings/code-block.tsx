import { piecesOf, type Tone, type ToneLook, TONES } from "@aiwiki/protocol/drawings/code-runs";
import { type Drawable, drawingKey, labelOf, sourceOf } from "@aiwiki/protocol/drawings/drawables";
import { findMatches } from "@aiwiki/protocol/matching/find";
import { rangesOf } from "@aiwiki/protocol/matching/matches";
import type { MatchRanges } from "@aiwiki/protocol/search";
import Copy from "lucide-react-native/icons/copy";
import { memo, type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { useIsPainted } from "@/components/ui/after-paint";
import { Box, Words } from "@/components/ui/bare";
import { copyText } from "@/components/ui/copy-text";
import { IconButton } from "@/components/ui/icon-button";
import { prepareWhenIdle } from "@/components/ui/prepare-styles";
import { font, size, space } from "@/styles/theme";
import { Matches, Terms } from "../highlight";
import { Sideways } from "../sideways";
import { PageDrawings } from "./page-drawings";

/** Code, or the source of a diagram or formula that is not drawn. */
export function CodeBlockView({ part }: { part: Drawable }): ReactNode {
  const { t } = useTranslation("markdown");
  const drawings = use(PageDrawings);
  const key = drawings ? drawingKey(part) : "";
  const fault = part.kind === "code-block" ? undefined : drawings?.faults[key];
  const why =
    fault &&
    (fault.line ? t("undrawn.atLine", { line: fault.line }) : t(`undrawn.${fault.reason}`));
  const text = sourceOf(part);
  const runs = drawings?.code[key] ?? "";
  // Colours move nothing, so the first paint needn't wait for them.
  const isPainted = useIsPainted(runs !== "");
  const label = [labelOf(part), why].filter(Boolean).join(" · ");
  const copy = <IconButton icon={Copy} label={t("copyCode")} onPress={() => void copyText(text)} />;
  const code = (
    <Sideways>
      <Words selectable style={styles.code}>
        <Coloured text={text} runs={isPainted ? runs : ""} />
      </Words>
    </Sideways>
  );
  return label ? (
    <Box style={styles.block}>
      <Box style={styles.head}>
        <Words style={styles.label}>{label}</Words>
        {copy}
      </Box>
      {code}
    </Box>
  ) : (
    <Box style={[styles.block, styles.unlabelled]}>
      <Box style={styles.beside}>{code}</Box>
      {copy}
    </Box>
  );
}

const Coloured = memo(function Coloured({ text, runs }: { text: string; runs: string }): ReactNode {
  const terms = use(Terms);
  // A match can run over several colours, as `Vec<T>` does.
  const matches = terms.length > 0 ? rangesOf(findMatches(text, terms)) : [];
  const looks: Partial<Record<Tone, ReturnType<typeof styles.tone>>> = {};
  return piecesOf(runs, text.length).map(({ start, end, tone }) => {
    const piece = text.slice(start, end);
    const ranges = within(matches, start, end);
    const marked = ranges.length > 0 ? <Matches key={start} text={piece} ranges={ranges} /> : piece;
    if (!tone) return marked;
    return (
      <Words key={start} style={(looks[tone] ??= styles.tone(TONES[tone]))}>
        {marked}
      </Words>
    );
  });
});

function within(ranges: MatchRanges, start: number, end: number): MatchRanges {
  return ranges
    .filter(([from, to]) => from < end && to > start)
    .map(([from, to]) => [Math.max(from, start) - start, Math.min(to, end) - start]);
}

const styles = StyleSheet.create((theme) => ({
  block: { borderRadius: size.radius, backgroundColor: theme.colors.fill, overflow: "hidden" },
  head: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: 2,
    paddingLeft: space.lg,
    paddingRight: 2,
  },
  unlabelled: { flexDirection: "row", paddingTop: 2, paddingRight: 2 },
  beside: { flex: 1, paddingTop: 14 },
  label: {
    flex: 1,
    color: theme.colors.quiet,
    fontFamily: font.regular,
    fontSize: 12,
    lineHeight: 16,
  },
  code: {
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
    color: theme.colors.text,
    fontFamily: font.mono,
    fontSize: 13,
    lineHeight: 21,
    _web: { whiteSpace: "pre", unicodeBidi: "normal", tabSize: 4, fontVariantLigatures: "none" },
  },
  tone: ({ ink, tint }: ToneLook) => ({
    color: theme.inks[ink],
    backgroundColor: tint && theme.inks[tint],
    _web: { whiteSpace: "pre" },
  }),
}));
prepareWhenIdle(styles);
