import { endpoints } from "@aiwiki/protocol/endpoints";
import { type Consent, type Scope, scopeSchema, type Wiki } from "@aiwiki/protocol/wikis";
import Globe from "lucide-react-native/icons/globe";
import Monitor from "lucide-react-native/icons/monitor";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../components/ui/banner";
import { Button } from "../components/ui/button";
import { Card } from "../components/ui/card";
import { Row } from "../components/ui/row";
import { Sheet } from "../components/ui/sheet";
import { Text } from "../components/ui/text";
import { api, useSession } from "../data/session";
import { useAction } from "../data/use-action";

interface Props {
  request: string;
  consent: Consent;
  /** Those that the person owns. */
  wikis: Wiki[];
  /** Takes the address that carries the answer to the client. */
  onAnswer: (url: string) => void;
  onCreateWiki: () => void;
  onClose: () => void;
}

export function ConsentSheet({ request, consent, wikis, onAnswer, ...props }: Props): ReactNode {
  const { t } = useTranslation("consent");
  const handle = useSession((state) => state.account?.user.handle ?? "");
  const [chosenId, setChosenId] = useState<string>();
  const [scope, setScope] = useState(consent.scope);
  const wiki = wikis.length === 1 ? wikis[0] : wikis.find(({ id }) => id === chosenId);
  const allow = useAction(
    (choice: { wiki_id: string; scope: Scope }) =>
      api().call(endpoints.giveConsent, { request, ...choice }),
    { onSuccess: ({ redirect_url }) => onAnswer(redirect_url), refresh: false },
  );

  return (
    <Sheet
      title={t("question", { name: consent.client_name })}
      onClose={props.onClose}
      footer={
        <>
          <Button
            label={t("decline")}
            disabled={allow.pending}
            onPress={() => onAnswer(consent.decline_url)}
          />
          {wikis.length === 0 ? (
            <Button kind="primary" label={t("createWiki")} onPress={props.onCreateWiki} />
          ) : (
            <Button
              kind="primary"
              label={t("allow")}
              pending={allow.pending}
              disabled={!wiki}
              onPress={() => wiki && allow.run({ wiki_id: wiki.id, scope })}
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
      {wikis.length === 0 ? (
        <Text kind="small" tone="quiet">
          {t("noWikis", { handle })}
        </Text>
      ) : (
        <>
          {/* First, so that a long list of wikis cannot push it out of sight. */}
          <Card label={t("access")} choices>
            {scopeSchema.options.map((option) => (
              <Row
                key={option}
                title={t(option)}
                detail={t(`${option}Detail`)}
                checked={option === scope}
                onPress={() => setScope(option)}
              />
            ))}
          </Card>
          <Card label={t("wikisOf", { handle })} footer={t("revocable")} choices>
            {wikis.map(({ id, title, slug, visibility }) => (
              <Row
                key={id}
                title={title}
                detail={visibility === "public" ? t("publicWiki", { slug }) : slug}
                checked={id === wiki?.id}
                onPress={() => setChosenId(id)}
              />
            ))}
          </Card>
        </>
      )}
    </Sheet>
  );
}
