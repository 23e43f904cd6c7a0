import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "@/actions/use-action";
import { useWhileOpen } from "@/actions/use-while-open";
import { Confirmation } from "@/components/overlays/confirmation";
import { Text } from "@/components/ui/text";
import { useWiki } from "@/data/current-wiki";
import { failureCode } from "@/data/failure";
import { forgetPage } from "@/data/offline/forget";
import { useOnline } from "@/data/online";
import { api } from "@/data/session";
import type { NodeSheetProps } from "./target";
import { useAnnounce } from "./use-announce";
import { useLeaveDeleted } from "./use-leave-deleted";
import { useLiveNode } from "./use-live-node";
import { conflictOf, writeNode } from "./write-node";

export function DeleteSheet({ node, onClose }: NodeSheetProps): ReactNode {
  const { t } = useTranslation("nodeActions");
  const { wiki, isOwner } = useWiki();
  const whileOpen = useWhileOpen();
  const online = useOnline();
  const announce = useAnnounce();
  const leaveDeleted = useLeaveDeleted();
  const { live } = useLiveNode(node);
  // A page that changed since its menu was opened is deleted only at a second press.
  const [warnedAt, setWarnedAt] = useState<number | null>(null);

  function finish(text: string, changeId: string | null): void {
    void forgetPage(wiki.id, node.id);
    whileOpen(() => {
      onClose();
      void leaveDeleted(live);
    });
    announce(text, changeId);
  }

  const remove = useAction(
    (_: void, requestId) =>
      writeNode(api(), {
        wikiId: wiki.id,
        requestId,
        operation: {
          op: "delete",
          node_id: node.id,
          expected_version: warnedAt ?? node.version,
          recursive: live.child_count > 0,
        },
        holdsOn: () => false,
      }),
    {
      onSuccess: ({ changeId }) => finish(t("deleted", { title: live.title }), changeId),
      onError(error) {
        const code = failureCode(error);
        if (code === "node_deleted") finish(t("alreadyDeleted", { title: live.title }), null);
        else if (code === "version_conflict" || code === "has_children") {
          setWarnedAt(conflictOf(error)?.version ?? warnedAt ?? node.version);
        } else return false;
        return true;
      },
    },
  );

  const message = [
    live.child_count > 0 && t("deleteSubpages", { count: live.child_count }),
    t(isOwner ? "youCanRestore" : "ownerCanRestore"),
  ];
  return (
    <Confirmation
      destructive
      title={t("deleteHeading", { title: live.title })}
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
