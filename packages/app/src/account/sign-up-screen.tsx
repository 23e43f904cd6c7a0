import { signUpSchema } from "@aiwiki/protocol/accounts";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { LIMITS } from "@aiwiki/protocol/limits";
import { zodResolver } from "@hookform/resolvers/zod";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormField, showRefusal, VERBATIM } from "../components/ui/form-field";
import { failureCode } from "../data/failure";
import { links } from "../shell/links";
import { EntranceFrame } from "./entrance-frame";
import { findServer } from "./find-server";
import { isLoopback, readInvitation } from "./server-address";
import { addressOf, chooseServer, hostedServer, useServerChoice } from "./server-choice";
import { ServerPicker } from "./server-picker";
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
  const [codeRefused, setCodeRefused] = useState(false);
  const isOpen = choice.kind === "hosted" && hosted?.openSignUp === true;
  const asksForCode = codeRefused || (linkedCode === "" && !isOpen);

  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { handle: "", password: "", code: linkedCode },
  });
  const { enter, pending, unreachable } = useEntrance(
    (client, values: z.output<typeof formSchema>) => client.call(endpoints.signUp, values),
    (error) => {
      if (failureCode(error) === "wrong_sign_up_code") setCodeRefused(true);
      return showRefusal(form, error, { handle_taken: "handle", wrong_sign_up_code: "code" });
    },
  );
  const submit = (): void =>
    void form.handleSubmit(enter, (errors) => errors.code && setCodeRefused(true))();

  function followLink(typed: string): void {
    const { server } = readInvitation(typed);
    // A link printed on the server's own machine says nothing about how this device reaches it.
    if (server === undefined || (isLoopback(server) && address !== "")) return;
    chooseServer({ kind: server === hostedServer() ? "hosted" : "custom", customUrl: server });
  }

  return (
    <EntranceFrame
      title={t("signUp")}
      submit={{ onPress: submit, pending }}
      other={{ label: t("toSignIn"), href: links.signIn }}
    >
      <ServerPicker unreachable={unreachable} />
      <FormField
        {...VERBATIM}
        control={form.control}
        name="handle"
        label={t("handle")}
        hint={t("handleHint")}
        rule={t("handleRule", LIMITS.handleCharacters)}
        autoComplete="username"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormField
        {...VERBATIM}
        secureTextEntry
        control={form.control}
        name="password"
        label={t("password")}
        hint={t("passwordHint", LIMITS.passwordCharacters)}
        rule={t("passwordRule", LIMITS.passwordCharacters)}
        autoComplete="new-password"
        returnKeyType={asksForCode ? "next" : "go"}
        onSubmitEditing={asksForCode ? () => form.setFocus("code") : submit}
      />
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
