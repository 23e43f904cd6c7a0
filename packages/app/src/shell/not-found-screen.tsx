import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/ui/screen";
import { Empty } from "@/components/ui/states";
import { links } from "@/navigation/links";

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation(["screens", "errors"]);
  return (
    <Screen title={t("notFound")} back={links.wikis()}>
      <Empty text={t("errors:not_found")} />
    </Screen>
  );
}
