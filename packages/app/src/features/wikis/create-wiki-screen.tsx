import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWhileOpen } from "@/actions/use-while-open";
import { FormScreen } from "@/components/ui/screen";
import { links } from "@/navigation/links";
import { announceSaved } from "./public-address";
import { useWikiForm } from "./use-wiki-form";
import { WikiFormBody } from "./wiki-form-body";

export function CreateWikiScreen(): ReactNode {
  const { t } = useTranslation("wikis");
  const whileOpen = useWhileOpen();
  const form = useWikiForm((wiki) => {
    whileOpen(() => router.replace(links.tree(wiki.id)));
    if (wiki.visibility === "public") announceSaved(wiki);
  });
  return (
    <FormScreen title={t("create")} back={links.wikis()}>
      <WikiFormBody form={form} />
    </FormScreen>
  );
}
