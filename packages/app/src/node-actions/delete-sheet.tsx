import { endpoints } from "@aiwiki/protocol/endpoints";
import { useGlobalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Confirmation } from "../components/ui/confirmation";
import { Text } from "../components/ui/text";
import { useWiki } from "../data/current-wiki";
import { failureCode } from "../data/failure";
import { useOnline } from "../data/online";
import { useRead } from "../data/queries";
import { api } from "../data/session";
import { useAction } from "../data/use-action";
import { goBack, links } from "../shell/links";
import type { NodeSheetProps } from "./target";
import { useAnnounce } from "./use-announce";
import { conflictOf, writeNode } from "./write-node";
import { useWhileOpen } from "./use-while-open";

export function DeleteSheet({ node, onClose }: NodeSheetProps): ReactNode {
  const { t } = useTranslation("nodeActions");
  const { wiki, isOwner } = useWiki();
  const whileOpen = useWhileOpen();
  const online = useOnline();
  const announce = useAnnounce();
  const { nodeId: openId } = useGlobalSearchParams<{ nodeId?: string }>();
  const live = useRead(endpoints.readNode, { wiki_id: wiki.id, node_id: node.id });
  const childCount = live.data?.child_count ?? node.child_count;
  // A page that changed since its menu was opened is deleted only at a second press.
  const [warnedAt, setWarnedAt] = useState<number | null>(null);

  const remove = useAction(
    (_: void, requestId) =>
      writeNode(api(), {
        wikiId: wiki.id,
        requestId,
        operation: {
          op: "delete",
          node_id: node.id,
          expected_version: warnedAt ?? node.version,
          recursive: childCount > 0,
        },
        holdsOn: () => false,
      }),
    {
      onSuccess(changeId) {
        whileOpen(() => {
          onClose();
          if (openId === node.id) goBack(links.page(wiki.id, node.parent_id ?? wiki.root_node_id));
        });
        announce(t("deleted", { title: node.title }), changeId);
      },
      onError(error) {
        const current = conflictOf(error);
        if (!current && failureCode(error) !== "has_children") return false;
        setWarnedAt(current?.version ?? warnedAt ?? node.version);
        void live.refetch();
        return true;
      },
    },
  );

  const message = [
    childCount > 0 && t("deleteSubpages", { count: childCount }),
    t(isOwner ? "youCanRestore" : "ownerCanRestore"),
  ];
  return (
    <Confirmation
      destructive
      title={t("deleteHeading", { title: node.title })}
      message={message.filter(Boolean).join(" ")}
      confirmLabel={t("delete")}
      pending={remove.pending}
      disabled={!online}
      onConfirm={remove.run}
      onClose={onClose}
    >
      {warnedAt !== null && (
        <Text kind="small" tone="danger" role="alert">
          {t("changedMeanwhile")}
        </Text>
      )}
    </Confirmation>
  );
}
