import { CALLOUT_TONES } from "@aiwiki/protocol/presentation/callouts";
import type { CalloutType, Span } from "@aiwiki/protocol/presentation/model";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Words } from "@/components/ui/bare";
import { Inline } from "./inline";
import { prose } from "./prose";

interface Props {
  /** What it is the title of, whose name stands in where none was written. */
  of: CalloutType | "details";
  spans: readonly Span[];
  children: ReactNode[];
}

export function TitleView({ of, spans, children }: Props): ReactNode {
  const { t } = useTranslation("markdown");
  const style = prose.title(of === "details" ? "text" : CALLOUT_TONES[of]);
  if (spans.length === 0) return <Words style={style}>{t(of)}</Words>;
  return (
    <Inline spans={spans} selectable={false} style={style}>
      {children}
    </Inline>
  );
}
