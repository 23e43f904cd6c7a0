import { LIMITS } from "@aiwiki/protocol/limits";
import type { ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField, VERBATIM } from "@/components/ui/form-field";
import { rememberTyped } from "./typed-so-far";

interface Props {
  /** They are being chosen, so their rules show. */
  isNew?: boolean;
  /** What the password's return key does. */
  onReturn: () => void;
  returnKey?: "go" | "next";
}

/** The handle and password of the form around them. */
export function CredentialFields({ isNew, onReturn, returnKey = "go" }: Props): ReactNode {
  const { t } = useTranslation(["account", "errors"]);
  const { control, setFocus } = useFormContext<{ handle: string; password: string }>();
  return (
    <>
      <FormField
        {...VERBATIM}
        control={control}
        name="handle"
        label={t("handle")}
        hint={isNew ? t("handleHint") : undefined}
        rule={isNew ? t("handleRule", LIMITS.handleCharacters) : t("handleMissing")}
        autoComplete="username"
        returnKeyType="next"
        onChangeText={(handle) => rememberTyped({ handle })}
        onSubmitEditing={() => setFocus("password")}
      />
      <FormField
        {...VERBATIM}
        secureTextEntry
        control={control}
        name="password"
        label={t("password")}
        hint={isNew ? t("passwordHint", LIMITS.passwordCharacters) : undefined}
        rule={isNew ? t("passwordRule", LIMITS.passwordCharacters) : t("errors:wrong_credentials")}
        autoComplete={isNew ? "new-password" : "current-password"}
        returnKeyType={returnKey}
        onChangeText={(password) => rememberTyped({ password })}
        onSubmitEditing={onReturn}
      />
    </>
  );
}
