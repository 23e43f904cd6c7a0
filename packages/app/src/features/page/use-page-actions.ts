import { nodePath, publicPagePath } from "@aiwiki/protocol/addresses";
import type { NodeLabel } from "@aiwiki/protocol/nodes";
import { router } from "expo-router";
import { t } from "i18next";
import type { LucideIcon } from "lucide-react-native";
import History from "lucide-react-native/icons/history";
import Link from "lucide-react-native/icons/link";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import { useCallback } from "react";
import { copyText } from "@/components/ui/copy-text";
import type { MenuItem } from "@/components/ui/menu";
import { useWiki } from "@/data/current-wiki";
import { useOnline } from "@/data/online";
import { links } from "@/navigation/links";
import { shareLink } from "./share-link";

export type PageAction = MenuItem & { icon: LucideIcon };

/** What the toolbar offers for a page, and a section's menu for its node. Worded when called. */
export function usePageActions(): (node: NodeLabel) => PageAction[] {
  const { wiki, canEdit } = useWiki();
  const online = useOnline();
  return useCallback(
    (node) =>
      [
        {
          label: t("page:copyAddress"),
          icon: Link,
          onPress: () => void copyText(wiki.origin + nodePath(node.id), t("page:addressCopied")),
        },
        canEdit && {
          label: t("page:editSource"),
          icon: Pencil,
          disabled: !online,
          onPress: () => router.push(links.editSource(wiki.id, node.id)),
        },
        {
          label: t("page:history"),
          icon: History,
          disabled: !online,
          onPress: () => router.push(links.history(wiki.id, node.id)),
        },
        wiki.visibility === "public" && {
          label: t("page:share"),
          icon: Share,
          onPress: () => void shareLink(wiki.origin + publicPagePath(wiki.slug, node), node.title),
        },
      ].filter((action) => action !== false),
    [wiki, canEdit, online],
  );
}

/** The items that `shown` doesn't have already. */
export function itemsBeyond(shown: MenuItem[], items: MenuItem[]): MenuItem[] {
  return items.filter((item) => !shown.some(({ label }) => label === item.label));
}
