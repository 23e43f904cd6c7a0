import { endpoints } from "@aiwiki/protocol/endpoints";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWiki } from "../data/current-wiki";
import { api } from "../data/session";
import { useAction } from "../data/use-action";
import { links } from "../shell/links";
import type { NodeSheetProps } from "./target";
import { TitleSheet } from "./title-sheet";
import { useWhileOpen } from "./use-while-open";

/** Adds a subpage, and opens Edit source on it. */
export function AddSheet({ node, onClose }: NodeSheetProps): ReactNode {
  const { t } = useTranslation("nodeActions");
  const { wiki } = useWiki();
  const whileOpen = useWhileOpen();
  const add = useAction(
    (title: string, requestId) =>
      api().call(endpoints.applyChange, {
        wiki_id: wiki.id,
        operations: [{ op: "add", title, parent_id: node.id }],
        request_id: requestId,
      }),
    {
      onSuccess({ nodes: [added] }) {
        whileOpen(() => {
          onClose();
          if (!added) return;
          // The page lies under the editor, so that saving or leaving ends on it.
          router.push(links.page(wiki.id, added.id));
          router.push(links.editSource(wiki.id, added.id));
        });
      },
    },
  );
  return (
    <TitleSheet
      heading={t("addPage")}
      submitLabel={t("add")}
      initialTitle=""
      hint={t("addHint", { title: node.title })}
      pending={add.pending}
      onSubmit={add.run}
      onClose={onClose}
    />
  );
}
