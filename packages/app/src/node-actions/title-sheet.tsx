import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../components/ui/button";
import { Confirmation } from "../components/ui/confirmation";
import { Field } from "../components/ui/field";
import { Sheet } from "../components/ui/sheet";
import { useOnline } from "../data/online";
import { titleError } from "./title-rule";

interface Props {
  heading: string;
  submitLabel: string;
  initialTitle: string;
  hint?: string;
  /** Why the server refused the last title. */
  refusal?: string | null;
  pending: boolean;
  onSubmit: (title: string) => void;
  onClose: () => void;
}

/** Asks for a page's title. */
export function TitleSheet(props: Props): ReactNode {
  const { t } = useTranslation(["nodeActions", "common"]);
  const online = useOnline();
  const [title, setTitle] = useState(props.initialTitle);
  const [submitted, setSubmitted] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const error = titleError(title);

  function submit(): void {
    setSubmitted(true);
    if (online && error === null) props.onSubmit(title);
  }

  return (
    <Sheet
      title={props.heading}
      onClose={() => (title === props.initialTitle ? props.onClose() : setLeaving(true))}
      footer={
        <>
          <Button label={t("common:cancel")} onPress={props.onClose} />
          <Button
            kind="primary"
            label={props.submitLabel}
            pending={props.pending}
            disabled={!online}
            onPress={submit}
          />
        </>
      }
    >
      <Field
        label={t("title")}
        value={title}
        hint={online ? props.hint : t("offline")}
        error={(submitted ? error : null) ?? props.refusal}
        autoFocus
        selectTextOnFocus
        autoComplete="off"
        returnKeyType="done"
        blurOnSubmit={false}
        onChangeText={setTitle}
        onSubmitEditing={submit}
      />
      {leaving && (
        <Confirmation
          destructive
          title={t("discardTitle")}
          message={t("discardMessage", { title })}
          confirmLabel={t("discard")}
          onConfirm={props.onClose}
          onClose={() => setLeaving(false)}
        />
      )}
    </Sheet>
  );
}
