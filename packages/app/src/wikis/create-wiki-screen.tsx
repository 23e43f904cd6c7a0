import { endpoints } from "@aiwiki/protocol/endpoints";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen } from "../components/ui/screen";
import { api } from "../data/session";
import { links } from "../shell/links";
import { WikiForm } from "./wiki-form";

export function CreateWikiScreen(): ReactNode {
  const { t } = useTranslation("wikis");
  return (
    <FormScreen title={t("create")} back={links.wikis()}>
      <WikiForm
        save={(settings) => api().call(endpoints.createWiki, settings)}
        onSaved={(wiki) => router.replace(links.tree(wiki.id))}
      />
    </FormScreen>
  );
}
