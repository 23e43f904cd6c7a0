import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Consent, Scope, Wiki } from "@aiwiki/protocol/wikis";
import Globe from "lucide-react-native/icons/globe";
import Monitor from "lucide-react-native/icons/monitor";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../components/ui/banner";
import { Button } from "../components/ui/button";
import { Choices } from "../components/ui/choices";
import { Sheet } from "../components/ui/sheet";
import { Text } from "../components/ui/text";
import { ScopeChoices } from "../connections/scope-choices";
import { api, useSession } from "../data/session";
import { useAction } from "../data/use-action";
import { WikiForm } from "../wikis/wiki-form";

interface Props {
  request: string;
  consent: Consent;
  /** Those that the person owns. */
  wikis: Wiki[];
  /** Takes the address that carries the answer to the client. */
  onAnswer: (url: string) => void;
  onClose: () => void;
}

export function ConsentSheet({ request, consent, wikis, onAnswer, onClose }: Props): ReactNode {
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
      onClose={onClose}
      footer={
        <>
          <Button
            label={t("decline")}
            disabled={allow.pending}
            onPress={() => onAnswer(consent.decline_url)}
          />
          {wikis.length > 0 && (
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
        <>
          <Text kind="small" tone="quiet">
            {t("noWikis", { handle })}
          </Text>
          <WikiForm
            save={(settings) => api().call(endpoints.createWiki, settings)}
            onSaved={({ id }) => setChosenId(id)}
          />
        </>
      ) : (
        <>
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
            onChange={setChosenId}
          />
        </>
      )}
    </Sheet>
  );
}
