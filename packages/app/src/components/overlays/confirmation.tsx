import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { Sheet } from "./sheet";

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  /** Makes the button red. */
  destructive?: boolean;
  pending?: boolean;
  disabled?: boolean;
  /** More to read or fill in before confirming. */
  children?: ReactNode;
}

/** Open while it is rendered. To ask from a sheet, render it inside that sheet. */
export function Confirmation(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={props.title}
      onClose={props.onClose}
      footer={
        <>
          <Button label={t("cancel")} onPress={props.onClose} />
          <Button
            kind={props.destructive ? "danger" : "primary"}
            label={props.confirmLabel}
            pending={props.pending}
            disabled={props.disabled}
            onPress={props.onConfirm}
          />
        </>
      }
    >
      <Text kind="small" tone="quiet">
        {props.message}
      </Text>
      {props.children}
    </Sheet>
  );
}
