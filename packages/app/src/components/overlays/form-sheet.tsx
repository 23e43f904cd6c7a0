import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { DiscardConfirmation } from "./discard-confirmation";
import { Sheet } from "./sheet";

interface Props {
  title: string;
  submitLabel: string;
  pending: boolean;
  disabled?: boolean;
  /** Something is typed, so every way out but Cancel asks first. */
  edited?: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet of fields, with Cancel and its one green button. */
export function FormSheet({ onClose, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <Sheet
      title={props.title}
      onClose={props.edited ? () => setAsking(true) : onClose}
      footer={
        <>
          <Button label={t("cancel")} onPress={onClose} />
          <Button
            kind="primary"
            label={props.submitLabel}
            pending={props.pending}
            disabled={props.disabled}
            onPress={props.onSubmit}
          />
        </>
      }
    >
      {props.children}
      {asking && <DiscardConfirmation onDiscard={onClose} onClose={() => setAsking(false)} />}
    </Sheet>
  );
}
