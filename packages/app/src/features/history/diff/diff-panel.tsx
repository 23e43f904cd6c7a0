import UnfoldVertical from "lucide-react-native/icons/unfold-vertical";
import { memo, type ReactNode, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Box, Words } from "@/components/ui/bare";
import { useGradual } from "@/components/ui/gradual";
import { Icon } from "@/components/ui/icon";
import { Marked } from "@/components/ui/marked";
import { Loading } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { font, size, space } from "@/styles/theme";
import type { Comparison, ComparedLine } from "./compare";
import { type DiffRow, foldLines } from "./folds";
import { LineCounts } from "./line-counts";

const WEIGHT_PER_STEP = 150;
const SIGNS = { same: " ", added: "+", removed: "−" };

function weigh(row: DiffRow): number {
  return "line" in row ? 3 + row.line.marks.length + row.line.text.length / 100 : 3;
}

interface Props {
  label: string;
  comparison: Comparison | null;
  /** Shows one text alone, by leaving out the other's lines. */
  without?: "added" | "removed";
  /** Shows the number of lines added and removed. */
  counted?: boolean;
}

/** Tinted lines with the changed words marked, in a labelled frame. */
export function DiffPanel({ label, comparison, without, counted }: Props): ReactNode {
  return (
    <View role="group" aria-label={label} style={styles.panel}>
      <View style={styles.head}>
        <Text kind="label" style={styles.label}>
          {label}
        </Text>
        {counted && comparison && (
          <LineCounts of={{ added_lines: comparison.added, removed_lines: comparison.removed }} />
        )}
      </View>
      {comparison ? <DiffLines lines={comparison.lines} without={without} /> : <Loading />}
    </View>
  );
}

interface LinesProps extends Pick<Comparison, "lines">, Pick<Props, "without"> {
  /** Sets them in the reading face. */
  prose?: boolean;
}

export function DiffLines({ lines, without, prose = false }: LinesProps): ReactNode {
  const { t } = useTranslation("history");
  const [opened, setOpened] = useState<ReadonlySet<number>>(new Set());
  const rows = useMemo(
    () => foldLines(lines, opened).filter((row) => !("line" in row) || row.line.kind !== without),
    [lines, opened, without],
  );
  const open = useCallback((index: number) => setOpened((all) => new Set(all).add(index)), []);
  const drawn = useGradual(rows, weigh, WEIGHT_PER_STEP);
  if (rows.length === 0) {
    return (
      <Text kind="small" tone="quiet" style={styles.empty}>
        {t("noText")}
      </Text>
    );
  }
  return (
    <Box style={styles.lines}>
      {drawn.map((row) =>
        "line" in row ? (
          <Line key={row.index} line={row.line} prose={prose} />
        ) : (
          <Fold key={row.index} index={row.index} count={row.folded} onOpen={open} />
        ),
      )}
    </Box>
  );
}

interface FoldProps {
  index: number;
  count: number;
  onOpen: (index: number) => void;
}

const Fold = memo(function Fold({ index, count, onOpen }: FoldProps): ReactNode {
  const { t } = useTranslation("history");
  return (
    <Touchable onPress={() => onOpen(index)} style={styles.fold}>
      <Icon icon={UnfoldVertical} size={14} />
      <Text kind="caption" tone="quiet">
        {t("unfold", { count })}
      </Text>
    </Touchable>
  );
});

const Line = memo(function Line({
  line,
  prose,
}: {
  line: ComparedLine;
  prose: boolean;
}): ReactNode {
  const { kind, text, marks } = line;
  const mark = kind === "added" ? styles.addedMark : styles.removedMark;
  return (
    <Box testID={`${kind}-line`} style={[styles.line, kind !== "same" && styles[kind]]}>
      <Words style={[styles.text, styles.sign]}>{line.continues ? " " : SIGNS[kind]}</Words>
      <Words
        selectable
        style={[styles.text, styles.words, prose && styles.prose, kind === "same" && styles.quiet]}
      >
        <Marked text={text} ranges={marks} testID={`${kind}-words`} style={mark} />
      </Words>
    </Box>
  );
});

const styles = StyleSheet.create((theme) => ({
  panel: {
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: size.radius,
    overflow: "hidden",
  },
  head: {
    flexDirection: "row",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.card,
  },
  label: { flex: 1 },
  // A flex column would lay all its lines out again whenever one is added.
  lines: { _web: { display: "block" } },
  empty: { padding: space.md, _web: { display: "block" } },
  fold: {
    width: "100%",
    minHeight: { phone: size.touch, wide: size.pointer },
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.sm,
    borderRadius: 0,
    backgroundColor: theme.colors.card,
  },
  line: { flexDirection: "row", paddingVertical: 2, paddingRight: space.sm },
  added: { backgroundColor: theme.colors.addedTint },
  removed: { backgroundColor: theme.colors.removedTint },
  text: {
    color: theme.colors.text,
    fontFamily: font.mono,
    fontVariant: ["no-contextual"],
    fontSize: 13,
    lineHeight: 20,
  },
  prose: { fontFamily: font.regular, fontSize: 15, lineHeight: 22 },
  sign: { width: 28, textAlign: "center", color: theme.colors.quiet, _web: { userSelect: "none" } },
  // A browser would otherwise make the line as wide as its longest word, such as a URL.
  words: { flex: 1, minWidth: 0 },
  quiet: { color: theme.colors.quiet },
  addedMark: { backgroundColor: theme.colors.addedMark, borderRadius: 2 },
  removedMark: { backgroundColor: theme.colors.removedMark, borderRadius: 2 },
}));
