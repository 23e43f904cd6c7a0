import { endpoints } from "@aiwiki/protocol/endpoints";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { useAction } from "@/actions/use-action";
import { useWhileOpen } from "@/actions/use-while-open";
import { FormSheet } from "@/components/overlays/form-sheet";
import { FormField, showRefusal, VERBATIM } from "@/components/ui/form-field";
import { useWiki } from "@/data/current-wiki";
import { failureCode } from "@/data/failure";
import { SignUpLink } from "@/features/account/sign-up-link";
import { addingTo } from "./adding";
import { RoleChoices } from "./role-choices";

const formSchema = endpoints.addMember.input.pick({ handle: true, role: true });
type Values = z.output<typeof formSchema>;

export function AddMemberSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(["members", "account"]);
  const { wiki } = useWiki();
  const form = useForm<Values>({
    resolver: zodResolver(formSchema),
    defaultValues: { handle: "", role: "editor" },
  });
  const [handle, role] = useWatch({ control: form.control, name: ["handle", "role"] });
  const whileOpen = useWhileOpen();
  const [isUnknown, setUnknown] = useState(false);
  const [{ add, amend }] = useState(() => addingTo(wiki.id));
  const adding = useAction(add, {
    retry: submit,
    amend,
    onSuccess: () => whileOpen(onClose),
    onError(error) {
      setUnknown(failureCode(error) === "unknown_handle");
      return showRefusal(form, error, { unknown_handle: "handle", already_member: "handle" });
    },
  });

  function submit(): void {
    void form.handleSubmit(adding.run)();
  }

  return (
    <FormSheet
      title={t("add")}
      submitLabel={t("addConfirm")}
      pending={adding.pending}
      edited={handle !== ""}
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
