import { endpoints } from "@aiwiki/protocol/endpoints";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Confirmation } from "@/components/overlays/confirmation";
import { Field } from "@/components/ui/field";
import { VERBATIM } from "@/components/ui/form-field";
import { useWiki } from "@/data/current-wiki";
import { api } from "@/data/session";
import { DraftsToRemove } from "@/features/drafts/drafts-to-remove";
import { useDeparture } from "./departure";

export function DeleteWikiConfirmation({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation("wikis");
  const { wiki } = useWiki();
  const [typed, setTyped] = useState("");
  const matches = endpoints.deleteWiki.input.shape.slug.safeParse(typed).data === wiki.slug;
  const deletion = useDeparture(
    () => api().call(endpoints.deleteWiki, { wiki_id: wiki.id, slug: typed }),
    t("deleted", { title: wiki.title }),
  );
  return (
    <Confirmation
      destructive
      title={t("deleteTitle", { title: wiki.title })}
      message={t("deleteMessage")}
      confirmLabel={t("deleteConfirm")}
      disabled={!matches}
      pending={deletion.pending}
      onConfirm={deletion.run}
      onClose={onClose}
    >
      <DraftsToRemove wikiId={wiki.id} />
      <Field
        {...VERBATIM}
        autoFocus
        autoComplete="off"
        label={t("deleteField", { slug: wiki.slug })}
        value={typed}
        onChangeText={setTyped}
      />
    </Confirmation>
  );
}
