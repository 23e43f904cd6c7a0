import type { NodeLabel } from "@aiwiki/protocol/nodes";
import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/icon-button";
import { MenuButton, type MenuItem } from "@/components/ui/menu";
import { useWiki } from "@/data/current-wiki";
import type { ReadableNode } from "@/data/offline/stored-wiki";
import { eraseMenuItem } from "@/features/erase/erase-host";
import { links } from "@/navigation/links";
import { itemsBeyond, type PageAction } from "./use-page-actions";

interface Props {
  node: ReadableNode;
  pageActions: (node: NodeLabel) => PageAction[];
  itemsFor: (node: ReadableNode) => MenuItem[];
}

export const PageToolbar = memo(function PageToolbar(props: Props): ReactNode {
  const { t } = useTranslation();
  const { canEdit, isOwner } = useWiki();
  const buttons = props.pageActions(props.node);
  const more = (): MenuItem[] => [
    ...itemsBeyond(buttons, props.itemsFor(props.node)),
    ...(isOwner ? [eraseMenuItem()] : []),
  ];
  return (
    <>
      {buttons.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
      {canEdit && <MenuButton menu={{ label: t("moreActions"), items: more }} />}
    </>
  );
});

/** A deleted page can be restored from its history. */
export function DeletedToolbar({ nodeId }: { nodeId: string }): ReactNode {
  const { t } = useTranslation("page");
  const { wiki } = useWiki();
  return (
    <IconButton
      icon={History}
      label={t("history")}
      onPress={() => router.push(links.history(wiki.id, nodeId))}
    />
  );
}
