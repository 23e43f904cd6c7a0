import { endpoints } from "@aiwiki/protocol/endpoints";
import type { VersionList } from "@aiwiki/protocol/history";
import type { Operation } from "@aiwiki/protocol/operations";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "@/actions/use-action";
import { useWhileOpen } from "@/actions/use-while-open";
import { Confirmation } from "@/components/overlays/confirmation";
import { showToast } from "@/components/ui/toast-store";
import { useWiki } from "@/data/current-wiki";
import { errorText } from "@/data/error-text";
import { useOnline } from "@/data/online";
import { api } from "@/data/session";
import { useAnnounce } from "@/features/node-actions/use-announce";
import { conflictOf, LONG_WRITE } from "@/features/node-actions/write-node";

export interface Restoration {
  /** The node as it stood when Restore was pressed. If it changes after that, nothing is restored. */
  node: VersionList["node"];
  version: number;
  /** Whether the node also returns to where that step moved it from. */
  moved?: boolean;
}

/** Brings a deleted node back as it was just before. */
export function revival(node: Omit<Restoration["node"], "deleted">): Restoration {
  return { node: { ...node, deleted: true }, version: node.version - 1 };
}

interface Props extends Restoration {
  onClose: () => void;
  onRestored?: () => void;
}

export function RestoreConfirmation({
  node,
  version,
  moved,
  onClose,
  onRestored,
}: Props): ReactNode {
  const { t } = useTranslation("history");
  const { wiki } = useWiki();
  const whileOpen = useWhileOpen();
  const announce = useAnnounce();
  const operation: Operation = {
    op: "restore",
    node_id: node.id,
    expected_version: node.version,
    version,
  };
  const restore = useAction(
    (_: void, request_id) =>
      api().call(
        endpoints.applyChange,
        { wiki_id: wiki.id, operations: [operation], request_id },
        LONG_WRITE,
      ),
    {
      onSuccess({ change_id, nodes: [restored = node] }) {
        whileOpen(() => {
          onClose();
          onRestored?.();
        });
        announce(t("restored", { title: restored.title }), change_id);
      },
      onError(error) {
        if (!conflictOf(error)) return false;
        whileOpen(onClose);
        showToast({ text: errorText(error), failed: true });
        return true;
      },
    },
  );
  // A page that comes back from its deletion stays where it lies.
  const isRevival = node.deleted && version === node.version - 1;
  const message = [
    node.deleted ? t("reviveMessage") : t("restoreMessage", { version, next: node.version + 1 }),
    moved && !isRevival && t("restoreMoves"),
  ];
  return (
    <Confirmation
      title={
        node.deleted ? t("reviveHeading", { title: node.title }) : t("restoreHeading", { version })
      }
      message={message.filter(Boolean).join(" ")}
      confirmLabel={t("restore")}
      pending={restore.pending}
      disabled={!useOnline()}
      onConfirm={restore.run}
      onClose={onClose}
    />
  );
}
