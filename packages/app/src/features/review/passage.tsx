import type { Hunk } from "@aiwiki/protocol/review";
import { memo, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Loading } from "@/components/ui/states";
import type { ComparedLine } from "@/features/history/diff/compare";
import { DiffLines } from "@/features/history/diff/diff-panel";
import { useComparison } from "@/features/history/diff/use-comparison";

function plainLines(kind: ComparedLine["kind"], text: string): ComparedLine[] {
  return text.split("\n").map((line) => ({ kind, text: line, marks: [], continues: false }));
}

/** A difference set as prose. Blank lines would only spread it out. */
export const Passage = memo(function Passage({
  above,
  before,
  after,
  below,
}: Pick<Hunk, "above" | "before" | "after" | "below">): ReactNode {
  const { t } = useTranslation("review");
  const comparison = useComparison(before, after);
  const isBlank = (before + after).trim() === "";
  const blank = before + after === "" ? "" : t("blankLine");
  const lines = useMemo(() => {
    const changed = isBlank
      ? plainLines(after ? "added" : "removed", blank)
      : (comparison?.lines ?? []);
    return [...plainLines("same", above), ...changed, ...plainLines("same", below)].filter(
      ({ text }) => text.trim() !== "",
    );
  }, [above, after, below, blank, comparison, isBlank]);
  return comparison ? <DiffLines prose lines={lines} /> : <Loading />;
});
