import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Lock } from "@aiwiki/protocol/nodes";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "@/actions/use-action";
import { useWhileOpen } from "@/actions/use-while-open";
import { FormSheet } from "@/components/overlays/form-sheet";
import { Choices } from "@/components/ui/choices";
import { showToast } from "@/components/ui/toast-store";
import { useWiki } from "@/data/current-wiki";
import { useOnline } from "@/data/online";
import { api } from "@/data/session";
import type { NodeSheetProps } from "./target";
import { useLiveNode } from "./use-live-node";

const LOCKS: Lock[] = ["none", "node", "subtree"];

export function LockSheet({ node, onClose }: NodeSheetProps): ReactNode {
  const { t } = useTranslation(["nodeActions", "common"]);
  const { wiki } = useWiki();
  const whileOpen = useWhileOpen();
  const { live, gone } = useLiveNode(node);
  const [chosen, setChosen] = useState<Lock>();
  const lock = chosen ?? live.lock ?? "none";
  const saving = useAction(
    () => api().call(endpoints.lockNode, { wiki_id: wiki.id, node_id: node.id, lock }),
    {
      onSuccess(saved) {
        whileOpen(onClose);
        showToast({ text: t(`lockSaved.${saved.lock}`, { title: live.title }) });
      },
    },
  );
  const isInherited = live.locked && live.lock === "none";
  return (
    <FormSheet
      title={t("lock")}
      submitLabel={t("common:save")}
      pending={saving.pending}
      disabled={!useOnline() || gone !== null}
      onSubmit={chosen ? saving.run : onClose}
      onClose={onClose}
    >
      <Choices
        label={live.title}
        footer={gone ?? t(isInherited ? "lockedAbove" : "lockHint")}
        options={LOCKS.map((value) => ({ value, title: t(`locks.${value}`) }))}
        value={lock}
        onChange={setChosen}
      />
    </FormSheet>
  );
}
