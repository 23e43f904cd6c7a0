import type { VersionDetail } from "@aiwiki/protocol/history";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui/text";
import { Markdown } from "@/features/markdown/markdown";
import { DiffPanel } from "./diff/diff-panel";
import { useComparison } from "./diff/use-comparison";
import { currentDifferences, type Difference, editDifferences, isReorder } from "./differences";

interface Props {
  step: VersionDetail;
}

function Remark({ children }: { children: string }): ReactNode {
  return (
    <Text kind="small" tone="quiet">
      {children}
    </Text>
  );
}

function PartDiff({ part, before, after }: Difference): ReactNode {
  const { t } = useTranslation("history");
  const comparison = useComparison(before, after);
  return <DiffPanel label={t(`parts.${part}`)} comparison={comparison} counted={part === "body"} />;
}

function ThisEdit({ step }: Props): ReactNode {
  const { t } = useTranslation("history");
  const list = editDifferences(step);
  return (
    <>
      {isReorder(step) ? (
        <Remark>{t("reordered")}</Remark>
      ) : (
        list.length === 0 && <Remark>{t("textUntouched")}</Remark>
      )}
      {list.map((difference) => (
        <PartDiff key={difference.part} {...difference} />
      ))}
    </>
  );
}

function Snapshot({ step }: Props): ReactNode {
  const { t } = useTranslation(["history", "page"]);
  return (
    <>
      <Remark>{t("snapshotOf", { version: step.version, title: step.snapshot_title })}</Remark>
      {step.snapshot_body.trim() === "" ? (
        <Remark>{t("page:empty")}</Remark>
      ) : (
        <Markdown source={step.snapshot_body} />
      )}
    </>
  );
}

function AgainstCurrent({ step }: Props): ReactNode {
  const { t } = useTranslation("history");
  const list = currentDifferences(step);
  const versions = { from: step.version, to: step.current.version };
  return (
    <>
      <Remark>{t(list.length === 0 ? "sameAsCurrent" : "sinceThen", versions)}</Remark>
      {list.map((difference) => (
        <PartDiff key={difference.part} {...difference} />
      ))}
    </>
  );
}

export const VERSION_VIEWS = { edit: ThisEdit, snapshot: Snapshot, current: AgainstCurrent };
export type VersionViewName = keyof typeof VERSION_VIEWS;
