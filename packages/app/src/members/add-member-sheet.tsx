import { endpoints } from "@aiwiki/protocol/endpoints";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { SignUpLink } from "../account/sign-up-link";
import { FormField, showRefusal, VERBATIM } from "../components/ui/form-field";
import { FormSheet } from "../components/ui/form-sheet";
import { useWiki } from "../data/current-wiki";
import { failureCode } from "../data/failure";
import { api } from "../data/session";
import { useAction } from "../data/use-action";
import { RoleChoices } from "./role-choices";

const formSchema = endpoints.addMember.input.omit({ wiki_id: true });
type Values = z.output<typeof formSchema>;

export function AddMemberSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(["members", "account"]);
  const { wiki } = useWiki();
  const form = useForm<Values>({
    resolver: zodResolver(formSchema),
    defaultValues: { handle: "", role: "editor" },
  });
  const role = useWatch({ control: form.control, name: "role" });
  const [isUnknown, setUnknown] = useState(false);
  const adding = useAction(
    (values: Values) => api().call(endpoints.addMember, { wiki_id: wiki.id, ...values }),
    {
      onSuccess: onClose,
      onError(error) {
        setUnknown(failureCode(error) === "unknown_handle");
        return showRefusal(form, error, { unknown_handle: "handle", already_member: "handle" });
      },
    },
  );
  const submit = (): void => void form.handleSubmit(adding.run)();
  return (
    <FormSheet
      title={t("add")}
      submitLabel={t("addConfirm")}
      pending={adding.pending}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormField
        {...VERBATIM}
        autoFocus
        autoComplete="off"
        control={form.control}
        name="handle"
        label={t("account:handle")}
        rule={t("handleRule")}
        onSubmitEditing={submit}
      />
      {isUnknown && <SignUpLink explanation={t("invite")} />}
      <RoleChoices value={role} onChange={(value) => form.setValue("role", value)} />
    </FormSheet>
  );
}
