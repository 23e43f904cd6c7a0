import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWiki } from "../data/current-wiki";
import { api } from "../data/session";
import { useAction } from "../data/use-action";
import type { NodeSheetProps } from "./target";
import { TitleSheet } from "./title-sheet";
import { conflictOf, writeNode } from "./write-node";
import { useWhileOpen } from "./use-while-open";

export function RenameSheet({ node, onClose }: NodeSheetProps): ReactNode {
  const { t } = useTranslation("nodeActions");
  const { wiki } = useWiki();
  const whileOpen = useWhileOpen();
  const [seen, setSeen] = useState<{ title: string; version: number }>(node);
  const rename = useAction(
    (title: string, requestId) =>
      writeNode(api(), {
        wikiId: wiki.id,
        requestId,
        operation: { op: "rename", node_id: node.id, expected_version: seen.version, title },
        holdsOn: (current) => current.title === seen.title,
      }),
    {
      onSuccess: () => whileOpen(onClose),
      onError(error) {
        const current = conflictOf(error);
        if (current) setSeen(current);
        return current !== undefined;
      },
    },
  );
  return (
    <TitleSheet
      heading={t("renameHeading")}
      submitLabel={t("rename")}
      initialTitle={node.title}
      hint={t("renameHint")}
      refusal={seen === node ? null : t("renamedMeanwhile", { title: seen.title })}
      pending={rename.pending}
      onSubmit={rename.run}
      onClose={onClose}
    />
  );
}
