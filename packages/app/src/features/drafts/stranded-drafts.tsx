import Copy from "lucide-react-native/icons/copy";
import Trash2 from "lucide-react-native/icons/trash-2";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { DiscardConfirmation } from "@/components/overlays/discard-confirmation";
import { Card } from "@/components/ui/card";
import { copyText } from "@/components/ui/copy-text";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { currentAccount } from "@/data/session";
import { titleOf } from "./draft";
import type { StoredDraft } from "./draft-store";
import { draftsOf, refreshDraftList, useDrafts } from "./use-drafts";

/** The drafts of a wiki that is deleted or closed to the person, which no editor can open. */
export function StrandedDrafts({ wikiId }: { wikiId: string }): ReactNode {
  const { t } = useTranslation("drafts");
  const drafts = useDrafts(wikiId) ?? [];
  if (drafts.length === 0) return null;
  return (
    <Card label={t("drafts")} footer={t("stranded")}>
      {drafts.map((stored) => (
        <StrandedDraft key={`${stored.nodeId} ${stored.slot}`} stored={stored} />
      ))}
    </Card>
  );
}

function StrandedDraft({ stored }: { stored: StoredDraft }): ReactNode {
  const { t } = useTranslation("drafts");
  const [asking, setAsking] = useState(false);
  const title = titleOf(stored.draft);

  function discard(): void {
    setAsking(false);
    void draftsOf(currentAccount()).write(stored, null).then(refreshDraftList, refreshDraftList);
  }

  return (
    <>
      <Row
        title={title}
        detail={
          <Text kind="small" tone="quiet" numberOfLines={3} selectable>
            {stored.draft.body_md}
          </Text>
        }
        action={
          <>
            <IconButton
              icon={Copy}
              label={t("copyNamed", { title })}
              onPress={() => void copyText(stored.draft.body_md)}
            />
            <IconButton
              icon={Trash2}
              label={t("discardNamed", { title })}
              onPress={() => setAsking(true)}
            />
          </>
        }
      />
      {asking && <DiscardConfirmation onDiscard={discard} onClose={() => setAsking(false)} />}
    </>
  );
}
