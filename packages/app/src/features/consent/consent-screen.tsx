import { endpoints } from "@aiwiki/protocol/endpoints";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { Empty, QueryState } from "@/components/ui/states";
import { failureCode } from "@/data/failure";
import { useRead } from "@/data/queries";
import { SignOutConfirmation } from "@/features/account/sign-out-confirmation";
import { useWikiForm } from "@/features/wikis/use-wiki-form";
import { useWikiList } from "@/features/wikis/use-wiki-list";
import { links } from "@/navigation/links";
import { ConsentSheet } from "./consent-sheet";
import { leaveAppFor } from "@/device/leave-app";

type Stage = "asking" | "put-aside" | "switching" | "answered" | "invalid";

export function ConsentScreen(): ReactNode {
  const { t } = useTranslation("consent");
  const { request = "" } = useLocalSearchParams<{ request?: string }>();
  return (
    <Screen title={t("title")} back={links.wikis()}>
      <Request key={request} request={request} />
    </Screen>
  );
}

function Request({ request }: { request: string }): ReactNode {
  const { t } = useTranslation("consent");
  const consentQuery = useRead(endpoints.readConsent, { request });
  const wikisQuery = useWikiList();
  const [stage, setStage] = useState<Stage>("asking");
  const [chosenId, setChosenId] = useState<string>();
  // Held here, so that what is typed outlasts the sheet.
  const newWiki = useWikiForm(({ id }) => setChosenId(id));

  if (stage === "invalid" || failureCode(consentQuery.error) === "invalid_input") {
    return <Empty text={t("invalid")} />;
  }
  if (!consentQuery.data) return <QueryState query={consentQuery} />;
  if (!wikisQuery.data) return <QueryState query={wikisQuery} />;
  const consent = consentQuery.data;
  const name = consent.client_name;
  if (stage === "answered") return <Empty text={t("returning", { name })} />;
  if (stage === "switching") return <SignOutConfirmation onClose={() => setStage("asking")} />;

  function answer(url: string): void {
    setStage("answered");
    leaveAppFor(url);
  }

  // Closing the sheet is no answer, so that a stray tap sends nobody to a stranger's address.
  return stage === "asking" ? (
    <ConsentSheet
      request={request}
      consent={consent}
      wikis={wikisQuery.data.wikis.filter(({ role }) => role === "owner")}
      chosenId={chosenId}
      newWiki={newWiki}
      onChoose={setChosenId}
      onAnswer={answer}
      onInvalid={() => setStage("invalid")}
      onSwitchAccount={() => setStage("switching")}
      onClose={() => setStage("put-aside")}
    />
  ) : (
    <Empty
      text={t("waiting", { name })}
      action={<Button label={t("review")} onPress={() => setStage("asking")} />}
    />
  );
}
