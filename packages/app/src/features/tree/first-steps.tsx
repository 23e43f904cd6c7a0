import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Empty } from "@/components/ui/states";
import { useWiki } from "@/data/current-wiki";
import { useOnline } from "@/data/online";
import { links } from "@/navigation/links";

/** What a wiki with nothing under its root suggests, by role. */
export function FirstSteps(): ReactNode {
  const { t } = useTranslation("tree");
  const { wiki, canEdit, isOwner } = useWiki();
  const online = useOnline();
  if (!canEdit) return <Empty text={t("emptyForViewer")} />;
  const href = isOwner ? links.connections(wiki.id) : links.editSource(wiki.id, wiki.root_node_id);
  return (
    <Empty
      text={t(isOwner ? "emptyForOwner" : "emptyForEditor")}
      action={
        <Button
          kind="primary"
          label={t(isOwner ? "connectAgent" : "editRoot")}
          disabled={!online}
          onPress={() => router.push(href)}
        />
      }
    />
  );
}
