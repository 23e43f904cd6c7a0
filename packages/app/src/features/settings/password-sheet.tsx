import { passwordChangeSchema } from "@aiwiki/protocol/accounts";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { LIMITS } from "@aiwiki/protocol/limits";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { useAction } from "@/actions/use-action";
import { FormSheet } from "@/components/overlays/form-sheet";
import { FormField, showRefusal, VERBATIM } from "@/components/ui/form-field";
import { showToast } from "@/components/ui/toast-store";
import { failureCode } from "@/data/failure";
import { api } from "@/data/session";

type Change = z.output<typeof passwordChangeSchema>;

/** An earlier try whose reply was lost may have replaced the password that the form calls current. */
async function changePassword(change: Change, unconfirmed: readonly Change[]): Promise<void> {
  try {
    await api().call(endpoints.changePassword, change);
  } catch (error) {
    const [earlier, ...others] = unconfirmed;
    if (!earlier || failureCode(error) !== "wrong_password") throw error;
    await changePassword({ ...change, password: earlier.new_password }, others);
  }
}

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(["settings", "account", "common", "errors"]);
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { password: "", new_password: "" },
  });
  const saving = useAction(
    (change: Change, _requestId, unconfirmed) => changePassword(change, unconfirmed),
    {
      refresh: false,
      retry: submit,
      onSuccess() {
        onClose();
        showToast({ text: t("passwordChanged") });
      },
      onError: (error) =>
        showRefusal(form, error, { wrong_password: "password", rate_limited: "password" }),
    },
  );
  function submit(): void {
    void form.handleSubmit(saving.run)();
  }
  const secret = { ...VERBATIM, secureTextEntry: true, control: form.control };
  return (
    <FormSheet
      title={t("changePassword")}
      submitLabel={t("common:save")}
      pending={saving.pending}
      edited={form.formState.isDirty}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormField
        {...secret}
        autoFocus
        name="password"
        label={t("currentPassword")}
        rule={t("errors:wrong_password")}
        autoComplete="current-password"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("new_password")}
      />
      <FormField
        {...secret}
        name="new_password"
        label={t("newPassword")}
        hint={t("newPasswordHint", LIMITS.passwordCharacters)}
        rule={t("account:passwordRule", LIMITS.passwordCharacters)}
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
