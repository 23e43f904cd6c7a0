import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "@/components/overlays/sheet";
import { Row } from "@/components/ui/row";
import { Bleed } from "@/components/ui/row-list";
import { exactTime } from "@/i18n/time";
import { titleOf } from "./draft";
import type { StoredDraft } from "./draft-store";
import { openDraft } from "./use-drafts";

/** The way back to unsaved text, also where its page has been deleted. */
export function DraftsSheet({
  drafts,
  onClose,
}: {
  drafts: StoredDraft[];
  onClose: () => void;
}): ReactNode {
  const { t, i18n } = useTranslation("drafts");
  return (
    <Sheet title={t("drafts")} onClose={onClose}>
      <Bleed>
        {drafts.map((stored) => (
          <Row
            key={`${stored.nodeId} ${stored.slot}`}
            opens
            title={titleOf(stored.draft)}
            detail={stored.storedAt && exactTime(stored.storedAt, i18n.language)}
            onPress={() => {
              onClose();
              openDraft(stored);
            }}
          />
        ))}
      </Bleed>
    </Sheet>
  );
}
