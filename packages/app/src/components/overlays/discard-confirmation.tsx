import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Confirmation } from "./confirmation";

interface Props {
  onDiscard: () => void;
  onClose: () => void;
}

/** The question before a form's unsaved entries are dropped. */
export function DiscardConfirmation({ onDiscard, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Confirmation
      destructive
      title={t("discardTitle")}
      message={t("discardMessage")}
      confirmLabel={t("discard")}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
