import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Wiki, WikiSettings } from "@aiwiki/protocol/wikis";
import { router } from "expo-router";
import Trash2 from "lucide-react-native/icons/trash-2";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../components/ui/card";
import { Confirmation } from "../components/ui/confirmation";
import { Field } from "../components/ui/field";
import { VERBATIM } from "../components/ui/form-field";
import { Row } from "../components/ui/row";
import { showToast } from "../components/ui/toast-store";
import { useWiki } from "../data/current-wiki";
import { useOnline } from "../data/online";
import { api } from "../data/session";
import { useAction } from "../data/use-action";
import { goBack, links } from "../shell/links";
import { OwnerScreen } from "./owner-screen";
import { WikiForm } from "./wiki-form";

export function EditWikiScreen(): ReactNode {
  const { t } = useTranslation(["wikis", "shell"]);
  const { wiki } = useWiki();
  const online = useOnline();
  const [saved] = useState({ title: wiki.title, slug: wiki.slug, visibility: wiki.visibility });
  const [deleting, setDeleting] = useState(false);

  // Only what was edited is sent: a new title must not republish what another owner just made private.
  function save(settings: WikiSettings): Promise<Wiki> {
    const edited = <Key extends keyof WikiSettings>(key: Key): WikiSettings[Key] | undefined =>
      settings[key] === saved[key] ? undefined : settings[key];
    return api().call(endpoints.updateWiki, {
      wiki_id: wiki.id,
      title: edited("title"),
      slug: edited("slug"),
      visibility: edited("visibility"),
    });
  }

  return (
    <OwnerScreen title={t("shell:editWiki")}>
      <WikiForm saved={saved} save={save} onSaved={() => goBack(links.tree(wiki.id))} />
      <Card>
        <Row
          icon={Trash2}
          title={t("delete")}
          detail={t("deleteDetail")}
          disabled={!online}
          onPress={() => setDeleting(true)}
        />
      </Card>
      {deleting && <DeleteConfirmation onClose={() => setDeleting(false)} />}
    </OwnerScreen>
  );
}

function DeleteConfirmation({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation("wikis");
  const { wiki } = useWiki();
  const [typed, setTyped] = useState("");
  const matches = endpoints.deleteWiki.input.shape.slug.safeParse(typed).data === wiki.slug;
  const deletion = useAction(
    () => api().call(endpoints.deleteWiki, { wiki_id: wiki.id, slug: typed }),
    {
      onSuccess() {
        onClose();
        router.dismissTo(links.wikis());
        showToast({ text: t("deleted", { title: wiki.title }) });
      },
    },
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
