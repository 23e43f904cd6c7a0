import { signUpSchema } from "@aiwiki/protocol/accounts";
import { isLoopback } from "@aiwiki/protocol/addresses";
import { zodResolver } from "@hookform/resolvers/zod";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormField, showRefusal, VERBATIM } from "@/components/ui/form-field";
import { failureCode } from "@/data/failure";
import { links } from "@/navigation/links";
import { createAccount } from "./create-account";
import { CredentialFields } from "./credential-fields";
import { EntranceFrame } from "./entrance-frame";
import { findServer } from "./find-server";
import { readInvitation } from "./server-address";
import { addressOf, chooseServer, hostedServer, useServerChoice } from "./server-choice";
import { ServerPicker } from "./server-picker";
import { rememberTyped, useTypedSoFar } from "./typed-so-far";
import { useEntrance } from "./use-entrance";

const formSchema = signUpSchema.extend({
  code: z
    .string()
    .transform((typed): string | undefined => readInvitation(typed).code)
    .pipe(signUpSchema.shape.code),
});

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation(["account", "errors"]);
  const { code: linkedCode = "" } = useLocalSearchParams<{ code?: string }>();
  const choice = useServerChoice();
  const address = addressOf(choice);
  const { data: hosted } = useQuery({
    queryKey: ["hosted-server"],
    queryFn: () => findServer(address),
    enabled: choice.kind === "hosted" && linkedCode === "",
  });
  const { handle, password, code: typedCode } = useTypedSoFar();
  const [codeRefused, setCodeRefused] = useState(false);
  const isOpen = choice.kind === "hosted" && hosted?.openSignUp === true;
  const asksForCode = codeRefused || typedCode !== "" || (linkedCode === "" && !isOpen);

  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { handle, password, code: typedCode || linkedCode },
  });
  const { enter, pending, unreachable } = useEntrance(createAccount, {
    retry: submit,
    onRefusal(error) {
      if (failureCode(error) === "wrong_sign_up_code") setCodeRefused(true);
      return showRefusal(form, error, { handle_taken: "handle", wrong_sign_up_code: "code" });
    },
  });

  function submit(): void {
    void form.handleSubmit(enter, (errors) => errors.code && setCodeRefused(true))();
  }

  function followLink(typed: string): void {
    rememberTyped({ code: typed });
    const { server } = readInvitation(typed);
    // A link printed on the server's own machine says nothing about how this device reaches it.
    if (server === undefined || (isLoopback(server) && address !== "")) return;
    chooseServer({ kind: server === hostedServer() ? "hosted" : "custom", customUrl: server });
  }

  return (
    <EntranceFrame
      title={t("signUp")}
      submit={{ onPress: submit, pending }}
      other={{ label: t("toSignIn"), pathname: links.signIn() }}
    >
      <ServerPicker unreachable={unreachable} />
      <FormProvider {...form}>
        <CredentialFields
          isNew
          returnKey={asksForCode ? "next" : "go"}
          onReturn={asksForCode ? () => form.setFocus("code") : submit}
        />
      </FormProvider>
      {asksForCode && (
        <FormField
          {...VERBATIM}
          control={form.control}
          name="code"
          label={t("code")}
          hint={t("codeHint")}
          rule={t("errors:wrong_sign_up_code")}
          autoComplete="off"
          returnKeyType="go"
          onChangeText={followLink}
          onSubmitEditing={submit}
        />
      )}
    </EntranceFrame>
  );
}
