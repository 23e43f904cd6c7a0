import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Perform } from "@/actions/attempts";
import { type ActionOptions, useAction } from "@/actions/use-action";
import { FormSheet } from "@/components/overlays/form-sheet";
import { Field } from "@/components/ui/field";
import { useOnline } from "@/data/online";
import { titleError } from "./title-rule";

interface Props<Result> extends Pick<
  ActionOptions<string, Result>,
  "amend" | "onSuccess" | "onError"
> {
  heading: string;
  submitLabel: string;
  /** The page's title on the server, which the field follows until the person types. */
  present?: string;
  hint?: string;
  /** Why the server refused the last title, or would refuse any. */
  refusal?: string | null;
  save: Perform<string, Result>;
  onType?: () => void;
  onClose: () => void;
}

/** Asks for a page's title, and saves it. */
export function TitleSheet<Result>(props: Props<Result>): ReactNode {
  const { present, amend, onSuccess, onError } = props;
  const { t } = useTranslation("nodeActions");
  const online = useOnline();
  const [typed, setTyped] = useState<string>();
  const [submitted, setSubmitted] = useState(false);
  const saving = useAction(props.save, { amend, onSuccess, onError, retry: submit });
  const title = typed ?? present ?? "";
  const error = titleError(title);

  function submit(): void {
    if (typed === undefined && present !== undefined) return props.onClose();
    setSubmitted(true);
    if (error === null) saving.run(title);
  }

  return (
    <FormSheet
      title={props.heading}
      submitLabel={props.submitLabel}
      pending={saving.pending}
      disabled={!online}
      edited={title !== (present ?? "")}
      onSubmit={submit}
      onClose={props.onClose}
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
        onChangeText={(text) => {
          setTyped(text);
          props.onType?.();
        }}
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
