import { signInSchema } from "@aiwiki/protocol/accounts";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { Banner } from "../components/ui/banner";
import { FormField, showRefusal, VERBATIM } from "../components/ui/form-field";
import { useSession } from "../data/session";
import { links } from "../shell/links";
import { EntranceFrame } from "./entrance-frame";
import { ServerPicker } from "./server-picker";
import { useEntrance } from "./use-entrance";

export function SignInScreen(): ReactNode {
  const { t } = useTranslation(["account", "errors"]);
  const expired = useSession((state) => state.ended === "expired");
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { handle: "", password: "" },
  });
  const { enter, pending, unreachable } = useEntrance(
    (client, values: z.output<typeof signInSchema>) => client.call(endpoints.signIn, values),
    (error) => showRefusal(form, error, { wrong_credentials: "password" }),
  );
  const submit = (): void => void form.handleSubmit(enter)();
  return (
    <EntranceFrame
      title={t("signIn")}
      submit={{ onPress: submit, pending }}
      other={{ label: t("toSignUp"), href: (next) => links.signUp(undefined, next) }}
    >
      {expired && <Banner title={t("errors:unauthorized")} />}
      <ServerPicker unreachable={unreachable} />
      <FormField
        {...VERBATIM}
        control={form.control}
        name="handle"
        label={t("handle")}
        rule={t("handleMissing")}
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
        rule={t("errors:wrong_credentials")}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
    </EntranceFrame>
  );
}
