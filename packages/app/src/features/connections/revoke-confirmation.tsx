import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Connection } from "@aiwiki/protocol/wikis";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "@/actions/use-action";
import { Confirmation } from "@/components/overlays/confirmation";
import { useWiki } from "@/data/current-wiki";
import { api } from "@/data/session";

interface Props {
  connection: Connection;
  onClose: () => void;
}

export function RevokeConfirmation({ connection, onClose }: Props): ReactNode {
  const { t } = useTranslation("connections");
  const input = { wiki_id: useWiki().wiki.id, connection_id: connection.id };
  const revocation = useAction(() => api().call(endpoints.revokeConnection, input), {
    onSuccess: onClose,
  });
  return (
    <Confirmation
      destructive
      title={t("revokeTitle", { name: connection.name })}
      message={t("revokeMessage")}
      confirmLabel={t("revoke")}
      pending={revocation.pending}
      onConfirm={revocation.run}
      onClose={onClose}
    />
  );
}
