import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import Server from "lucide-react-native/icons/server";
import User from "lucide-react-native/icons/user";
import UserPlus from "lucide-react-native/icons/user-plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "@/components/overlays/sheet";
import { Card } from "@/components/ui/card";
import { Choices } from "@/components/ui/choices";
import { Row } from "@/components/ui/row";
import { FormScreen } from "@/components/ui/screen";
import { useOnline } from "@/data/online";
import { useSession } from "@/data/session";
import { withoutScheme } from "@/features/account/server-address";
import { chooseServer } from "@/features/account/server-choice";
import { SignOutConfirmation } from "@/features/account/sign-out-confirmation";
import { SignUpLink } from "@/features/account/sign-up-link";
import { type Language, LANGUAGES } from "@/i18n/define-strings";
import { chooseLanguage, useLanguage } from "@/i18n/language";
import { links } from "@/navigation/links";
import { PasswordSheet } from "./password-sheet";

// Each in its own words, so that it can be found from any other.
const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  es: "Español",
  "pt-BR": "Português (Brasil)",
};

type Task = "password" | "invite" | "server" | "signOut";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(["settings", "screens"]);
  const account = useSession((state) => state.account);
  const language = useLanguage((state) => state.choice);
  const online = useOnline();
  const [task, setTask] = useState<Task | null>(null);
  const close = (): void => setTask(null);
  if (!account) return null;

  return (
    <FormScreen title={t("screens:settings")} back={links.wikis()}>
      <Choices
        label={t("language")}
        value={language}
        options={[
          { value: "system", title: t("system") },
          ...LANGUAGES.map((value) => ({ value, title: LANGUAGE_NAMES[value] })),
        ]}
        onChange={(choice) => void chooseLanguage(choice)}
      />
      <Card label={t("server")}>
        <Row
          opens
          icon={Server}
          title={t("changeServer")}
          detail={withoutScheme(account.server)}
          onPress={() => setTask("server")}
        />
        <Row
          opens
          icon={UserPlus}
          title={t("signUpLink")}
          disabled={!online}
          onPress={() => setTask("invite")}
        />
      </Card>
      <Card label={t("account")}>
        <Row icon={User} title={account.user.handle} />
        <Row
          opens
          icon={KeyRound}
          title={t("changePassword")}
          disabled={!online}
          onPress={() => setTask("password")}
        />
        <Row icon={LogOut} title={t("signOut")} onPress={() => setTask("signOut")} />
      </Card>
      {task === "password" && <PasswordSheet onClose={close} />}
      {task === "invite" && (
        <Sheet title={t("signUpLink")} onClose={close}>
          <SignUpLink explanation={t("signUpLinkDetail")} />
        </Sheet>
      )}
      {task === "signOut" && <SignOutConfirmation onClose={close} />}
      {task === "server" && (
        <SignOutConfirmation
          title={t("serverTitle")}
          message={t("serverMessage")}
          onConfirm={() => chooseServer({ kind: "custom", customUrl: "" })}
          onClose={close}
        />
      )}
    </FormScreen>
  );
}
