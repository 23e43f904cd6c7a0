import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "../components/ui/row";
import { Bleed } from "../components/ui/row-list";
import { Sheet } from "../components/ui/sheet";
import { exactTime } from "../i18n/time";
import type { StoredDraft } from "./draft-store";
import { openDraft } from "./use-drafts";
import { titleOf } from "./draft";

/** The way back to unsaved text, also where its page has been deleted. */
export function DraftsSheet({
  drafts,
  onClose,
}: {
  drafts: StoredDraft[];
  onClose: () => void;
}): ReactNode {
  const { t, i18n } = useTranslation("editor");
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
