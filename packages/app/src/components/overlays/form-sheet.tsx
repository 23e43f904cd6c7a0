import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { FormPending } from "@/components/ui/form-pending";
import { holdBrowserExits } from "@/device/browser-exits";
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
export function FormSheet({ edited, onClose, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState<{ leave?: () => void } | null>(null);
  useEffect(
    () => (edited ? holdBrowserExits((leave) => setAsking({ leave })) : undefined),
    [edited],
  );

  function discard(): void {
    onClose();
    asking?.leave?.();
  }

  return (
    <Sheet
      title={props.title}
      onClose={edited ? () => setAsking({}) : onClose}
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
      <FormPending value={props.pending}>{props.children}</FormPending>
      {asking && <DiscardConfirmation onDiscard={discard} onClose={() => setAsking(null)} />}
    </Sheet>
  );
}
