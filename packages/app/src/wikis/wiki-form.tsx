import { LIMITS } from "@aiwiki/protocol/limits";
import {
  type Visibility,
  type Wiki,
  type WikiSettings,
  wikiSettingsSchema,
} from "@aiwiki/protocol/wikis";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Choices } from "../components/ui/choices";
import { Confirmation } from "../components/ui/confirmation";
import { FormField, showRefusal, VERBATIM } from "../components/ui/form-field";
import { MainButton } from "../components/ui/main-button";
import { useOnline } from "../data/online";
import { useAction } from "../data/use-action";
import { suggestSlug } from "./suggest-slug";

const NEW_WIKI: WikiSettings = { title: "", slug: "", visibility: "team" };

interface Props {
  /** The settings when the form opened. Without them it makes a new wiki. */
  saved?: WikiSettings;
  save: (settings: WikiSettings) => Promise<Wiki>;
  onSaved: (wiki: Wiki) => void;
}

export function WikiForm({ saved, save, onSaved }: Props): ReactNode {
  const { t } = useTranslation(["wikis", "common"]);
  const online = useOnline();
  const initial = saved ?? NEW_WIKI;
  const form = useForm({ resolver: zodResolver(wikiSettingsSchema), defaultValues: initial });
  const visibility = useWatch({ control: form.control, name: "visibility" });
  const [suggestsSlug, setSuggestsSlug] = useState(saved === undefined);
  const [goingPublic, setGoingPublic] = useState<WikiSettings | null>(null);
  const saving = useAction(save, {
    onSuccess: onSaved,
    onError: (error) => showRefusal(form, error, { slug_taken: "slug" }),
  });
  const submit = (): void =>
    void form.handleSubmit((settings) => {
      if (settings.visibility === "public" && initial.visibility !== "public") {
        setGoingPublic(settings);
      } else saving.run(settings);
    })();

  const offered = new Set<Visibility>(["team", "public", initial.visibility]);
  return (
    <>
      <FormField
        control={form.control}
        name="title"
        label={t("title")}
        rule={t("titleRule", { max: LIMITS.wikiTitleCharacters })}
        autoFocus={saved === undefined}
        onSubmitEditing={submit}
        onChangeText={(title) => {
          if (!suggestsSlug) return;
          form.setValue("slug", suggestSlug(title));
          form.clearErrors("slug");
        }}
      />
      <FormField
        {...VERBATIM}
        control={form.control}
        name="slug"
        label={t("slug")}
        hint={t("slugHint")}
        rule={t("slugRule", LIMITS.slugCharacters)}
        autoComplete="off"
        onSubmitEditing={submit}
        onChangeText={(slug) => setSuggestsSlug(saved === undefined && slug === "")}
      />
      <Choices
        label={t("visibilityLabel")}
        options={[...offered].map((value) => ({
          value,
          title: t(`visibility.${value}`),
          detail: t(value === "public" ? "publicDetail" : "privateDetail"),
        }))}
        value={visibility}
        onChange={(value) => form.setValue("visibility", value)}
      />
      <MainButton
        label={t("common:save")}
        pending={saving.pending}
        disabled={!online}
        onPress={submit}
      />
      {goingPublic && (
        <Confirmation
          title={t("publicTitle")}
          message={t("publicMessage", { slug: goingPublic.slug })}
          confirmLabel={t("publicConfirm")}
          onClose={() => setGoingPublic(null)}
          onConfirm={() => {
            setGoingPublic(null);
            saving.run(goingPublic);
          }}
        />
      )}
    </>
  );
}
