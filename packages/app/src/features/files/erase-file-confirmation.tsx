import { endpoints } from "@aiwiki/protocol/endpoints";
import type { ListedFile } from "@aiwiki/protocol/file-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "@/actions/use-action";
import { Confirmation } from "@/components/overlays/confirmation";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast-store";
import { useWiki } from "@/data/current-wiki";
import { isGone } from "@/data/failure";
import { api } from "@/data/session";

interface Props {
  file: ListedFile;
  onClose: () => void;
}

async function eraseFile(wiki_id: string, file_id: string): Promise<void> {
  try {
    await api().call(endpoints.eraseFile, { wiki_id, file_id });
  } catch (error) {
    if (!isGone(error)) throw error;
    // An earlier try or another owner has erased it, unless it is the wiki that is out of reach.
    await api().call(endpoints.readWiki, { wiki_id });
  }
}

export function EraseFileConfirmation({ file, onClose }: Props): ReactNode {
  const { t } = useTranslation(["files", "erase"]);
  const { wiki } = useWiki();
  const erasure = useAction(() => eraseFile(wiki.id, file.id), {
    onSuccess() {
      onClose();
      showToast({ text: t("erased") });
    },
  });
  return (
    <Confirmation
      destructive
      title={t("eraseTitle", { name: file.name })}
      message={t("eraseMessage")}
      confirmLabel={t("erase:erase")}
      pending={erasure.pending}
      onConfirm={erasure.run}
      onClose={onClose}
    >
      {file.use_count > 0 && <Text kind="label">{t("stillUsed", { count: file.use_count })}</Text>}
    </Confirmation>
  );
}
