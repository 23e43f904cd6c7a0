import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./button";
import { Sheet } from "./sheet";

interface Props {
  title: string;
  submitLabel: string;
  pending: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet of fields, with Cancel and its one green button. */
export function FormSheet({
  title,
  submitLabel,
  pending,
  onSubmit,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button label={t("cancel")} onPress={onClose} />
          <Button kind="primary" label={submitLabel} pending={pending} onPress={onSubmit} />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
