import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useUnistyles } from "react-native-unistyles";
import type { Tone } from "./text";

export function Spinner({ tone = "quiet" }: { tone?: Tone }): ReactNode {
  const { t } = useTranslation();
  const { theme } = useUnistyles();
  return <ActivityIndicator aria-label={t("loading")} size="small" color={theme.colors[tone]} />;
}
