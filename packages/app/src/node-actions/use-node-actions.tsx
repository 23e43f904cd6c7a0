import type { OutlineNode } from "@aiwiki/protocol/nodes";
import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import { type ReactNode, useCallback } from "react";
import { useTranslation } from "react-i18next";
import type { MenuItem } from "../components/ui/menu";
import { useWiki } from "../data/current-wiki";
import { links } from "../shell/links";

type Target = Omit<OutlineNode, "depth">;

/** The items of a node's menu, and the sheets that they open. */
export function useNodeActions(): { itemsFor: (node: Target) => MenuItem[]; sheets: ReactNode } {
  const { t } = useTranslation("page");
  const { wiki } = useWiki();
  const itemsFor = useCallback(
    (node: Target) => [
      {
        label: t("history"),
        icon: History,
        onPress: () => router.push(links.history(wiki.id, node.id)),
      },
    ],
    [t, wiki.id],
  );
  return { itemsFor, sheets: null };
}
