import { createWikiClient } from "@aiwiki/client/wiki-client";
import { signInSchema } from "@aiwiki/protocol/accounts";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { Banner } from "@/components/ui/banner";
import { showRefusal } from "@/components/ui/form-field";
import { useSession } from "@/data/session";
import { links } from "@/navigation/links";
import { CredentialFields } from "./credential-fields";
import { EntranceFrame } from "./entrance-frame";
import { ServerPicker } from "./server-picker";
import { useTypedSoFar } from "./typed-so-far";
import { useEntrance } from "./use-entrance";

export function SignInScreen(): ReactNode {
  const { t } = useTranslation(["account", "errors"]);
  const expired = useSession((state) => state.ended === "expired");
  const { handle, password } = useTypedSoFar();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { handle, password },
  });
  const { enter, pending, unreachable } = useEntrance(
    (server, values: z.output<typeof signInSchema>) =>
      createWikiClient({ server }).call(endpoints.signIn, values),
    {
      onRefusal: (error) =>
        showRefusal(form, error, { wrong_credentials: "password", rate_limited: "password" }),
      retry: submit,
    },
  );
  function submit(): void {
    void form.handleSubmit(enter)();
  }
  return (
    <EntranceFrame
      title={t("signIn")}
      submit={{ onPress: submit, pending }}
      other={{ label: t("toSignUp"), pathname: links.signUp() }}
    >
      {expired && <Banner title={t("errors:unauthorized")} />}
      <ServerPicker unreachable={unreachable} />
      <FormProvider {...form}>
        <CredentialFields onReturn={submit} />
      </FormProvider>
    </EntranceFrame>
  );
}
