import { endpoints } from "@aiwiki/protocol/endpoints";
import { LIMITS } from "@aiwiki/protocol/limits";
import { type ConnectionSettings, connectionSettingsSchema } from "@aiwiki/protocol/wikis";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAction } from "@/actions/use-action";
import { FormSheet } from "@/components/overlays/form-sheet";
import { FormField } from "@/components/ui/form-field";
import { useWiki } from "@/data/current-wiki";
import { api } from "@/data/session";
import { ScopeChoices } from "./scope-choices";

export interface NewConnection {
  id: string;
  name: string;
  token: string;
}

interface Props {
  onCreated: (connection: NewConnection) => void;
  onClose: () => void;
}

export function NewConnectionSheet({ onCreated, onClose }: Props): ReactNode {
  const { t } = useTranslation("connections");
  const { wiki } = useWiki();
  const form = useForm<ConnectionSettings>({
    resolver: zodResolver(connectionSettingsSchema),
    defaultValues: { name: "", scope: "read_write" },
  });
  const scope = useWatch({ control: form.control, name: "scope" });
  const creation = useAction(
    (settings: ConnectionSettings, request_id) =>
      api().call(endpoints.createConnection, { wiki_id: wiki.id, request_id, ...settings }),
    {
      onSuccess: onCreated,
      retry: () => submit(),
      // A connection can't be changed, and nobody has seen the earlier one's token.
      async amend({ id }) {
        await api().call(endpoints.revokeConnection, { wiki_id: wiki.id, connection_id: id });
        return null;
      },
    },
  );
  const submit = (): void => void form.handleSubmit(creation.run)();
  return (
    <FormSheet
      title={t("new")}
      submitLabel={t("create")}
      edited={form.formState.isDirty}
      pending={creation.pending}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormField
        autoFocus
        autoComplete="off"
        control={form.control}
        name="name"
        label={t("name")}
        hint={t("nameHint")}
        rule={t("nameRule", { max: LIMITS.nameCharacters })}
        onSubmitEditing={submit}
      />
      <ScopeChoices value={scope} onChange={(value) => form.setValue("scope", value)} />
    </FormSheet>
  );
}
