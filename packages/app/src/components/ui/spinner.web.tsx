import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { classOf } from "./style-class";
import { type Tone, toneStyles } from "./text";

export function Spinner({ tone = "quiet" }: { tone?: Tone }): ReactNode {
  const { t } = useTranslation();
  const className = `spinner ${classOf(toneStyles[tone])}`;
  return <span role="progressbar" aria-label={t("loading")} className={className} />;
}
