import type { VersionList } from "@aiwiki/protocol/history";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Confirmation } from "../components/ui/confirmation";
import { showToast } from "../components/ui/toast-store";
import { useWiki } from "../data/current-wiki";
import { useOnline } from "../data/online";
import { refreshQueries } from "../data/query-client";
import { api } from "../data/session";
import { useAction } from "../data/use-action";
import { errorText } from "../i18n/error-text";
import { useAnnounce } from "../node-actions/use-announce";
import { conflictOf, writeNode } from "../node-actions/write-node";
import { useWhileOpen } from "../node-actions/use-while-open";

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
  const restore = useAction(
    (_: void, requestId) =>
      writeNode(api(), {
        wikiId: wiki.id,
        requestId,
        operation: { op: "restore", node_id: node.id, expected_version: node.version, version },
        holdsOn: () => false,
      }),
    {
      onSuccess(changeId) {
        whileOpen(() => {
          onClose();
          onRestored?.();
        });
        announce(t("restored", { title: node.title }), changeId);
      },
      onError(error) {
        if (!conflictOf(error)) return false;
        whileOpen(onClose);
        showToast({ text: errorText(error), failed: true });
        void refreshQueries(wiki.id);
        return true;
      },
    },
  );
  const message = [
    node.deleted ? t("reviveMessage") : t("restoreMessage", { version, next: node.version + 1 }),
    moved && t("restoreMoves"),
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
