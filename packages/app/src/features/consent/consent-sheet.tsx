import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Consent, Scope, Wiki } from "@aiwiki/protocol/wikis";
import Globe from "lucide-react-native/icons/globe";
import Monitor from "lucide-react-native/icons/monitor";
import User from "lucide-react-native/icons/user";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "@/actions/use-action";
import { Sheet } from "@/components/overlays/sheet";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Choices } from "@/components/ui/choices";
import { FormPending } from "@/components/ui/form-pending";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { failureCode } from "@/data/failure";
import { api, useSession } from "@/data/session";
import { ScopeChoices } from "@/features/connections/scope-choices";
import type { WikiForm } from "@/features/wikis/use-wiki-form";
import { WikiFields } from "@/features/wikis/wiki-fields";

interface Props {
  request: string;
  consent: Consent;
  /** Those that the person owns. */
  wikis: Wiki[];
  chosenId: string | undefined;
  /** For someone who owns none. */
  newWiki: WikiForm;
  onChoose: (wikiId: string) => void;
  /** Takes the address that carries the answer to the client. */
  onAnswer: (url: string) => void;
  onInvalid: () => void;
  onSwitchAccount: () => void;
  onClose: () => void;
}

export function ConsentSheet(props: Props): ReactNode {
  const { request, consent, wikis, newWiki, onAnswer, onClose } = props;
  const { t } = useTranslation(["consent", "common"]);
  const handle = useSession((state) => state.account?.user.handle ?? "");
  // Fixed when the sheet opens, so that a list that changes never changes the choice.
  const [onlyId] = useState(wikis.length === 1 ? wikis[0]?.id : undefined);
  const [scope, setScope] = useState(consent.scope);
  const wiki = wikis.find(({ id }) => id === (props.chosenId ?? onlyId));
  const allow = useAction(
    (choice: { wiki_id: string; scope: Scope }) =>
      api().call(endpoints.giveConsent, { request, ...choice }),
    {
      refresh: false,
      retry: submit,
      onSuccess: ({ redirect_url }) => onAnswer(redirect_url),
      onError(error) {
        if (failureCode(error) !== "invalid_input") return false;
        props.onInvalid();
        return true;
      },
    },
  );

  function submit(): void {
    if (wiki) allow.run({ wiki_id: wiki.id, scope });
  }

  return (
    <Sheet
      title={t("question", { name: consent.client_name })}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t("decline")}
            disabled={allow.pending}
            onPress={() => onAnswer(consent.decline_url)}
          />
          {wikis.length === 0 ? (
            <Button
              kind="primary"
              label={t("common:save")}
              pending={newWiki.pending}
              onPress={newWiki.submit}
            />
          ) : (
            <Button
              kind="primary"
              label={t("allow")}
              pending={allow.pending}
              disabled={!wiki}
              onPress={submit}
            />
          )}
        </>
      }
    >
      <Banner
        icon={consent.returns_to_device ? Monitor : Globe}
        title={t("returnsTo", { host: consent.return_host })}
        detail={t(consent.returns_to_device ? "checkDevice" : "checkHost")}
      />
      <Card>
        <Row
          icon={User}
          title={handle}
          action={
            <Button
              compact
              kind="outline"
              label={t("switchAccount")}
              onPress={props.onSwitchAccount}
            />
          }
        />
      </Card>
      {wikis.length === 0 ? (
        <>
          <Text kind="small" tone="quiet">
            {t("noWikis", { handle })}
          </Text>
          <WikiFields form={newWiki} />
        </>
      ) : (
        <FormPending value={allow.pending}>
          {/* First, so that a long list of wikis cannot push it out of sight. */}
          <ScopeChoices value={scope} onChange={setScope} />
          <Choices
            label={t("wikisOf", { handle })}
            footer={t("revocable")}
            options={wikis.map(({ id, title, slug, visibility }) => ({
              value: id,
              title,
              detail: visibility === "public" ? t("publicWiki", { slug }) : slug,
            }))}
            value={wiki?.id ?? ""}
            onChange={props.onChoose}
          />
        </FormPending>
      )}
    </Sheet>
  );
}
