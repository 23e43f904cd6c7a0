import { LIMITS } from "@aiwiki/protocol/limits";
import type { Visibility } from "@aiwiki/protocol/wikis";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Confirmation } from "@/components/overlays/confirmation";
import { Choices } from "@/components/ui/choices";
import { FormField, VERBATIM } from "@/components/ui/form-field";
import { FormPending } from "@/components/ui/form-pending";
import { suggestSlug } from "./suggest-slug";
import type { WikiForm } from "./use-wiki-form";

export function WikiFields({ form }: { form: WikiForm }): ReactNode {
  const { t } = useTranslation("wikis");
  const { fields, wiki, shown, publishing } = form;
  const [suggestsSlug, setSuggestsSlug] = useState(!wiki && shown.slug === "");
  const offered = new Set<Visibility>(["team", "public", wiki?.visibility ?? "team"]);
  return (
    <FormPending value={form.pending}>
      <FormField
        control={fields.control}
        name="title"
        untouched={shown.title}
        label={t("title")}
        rule={t("titleRule", { max: LIMITS.wikiTitleCharacters })}
        autoFocus={!wiki}
        onSubmitEditing={form.submit}
        onChangeText={(title) => {
          if (!suggestsSlug) return;
          fields.setValue("slug", suggestSlug(title));
          fields.clearErrors("slug");
        }}
      />
      <FormField
        {...VERBATIM}
        control={fields.control}
        name="slug"
        untouched={shown.slug}
        label={t("slug")}
        hint={t("slugHint")}
        rule={t("slugRule", LIMITS.slugCharacters)}
        autoComplete="off"
        onSubmitEditing={form.submit}
        onChangeText={(slug) => setSuggestsSlug(!wiki && slug === "")}
      />
      <Choices
        label={t("visibilityLabel")}
        options={[...offered].map((value) => ({
          value,
          title: t(`visibility.${value}`),
          detail: t(value === "public" ? "publicDetail" : "privateDetail"),
        }))}
        value={shown.visibility}
        onChange={(value) => fields.setValue("visibility", value)}
      />
      {publishing && (
        <Confirmation
          title={t("publicTitle")}
          message={t("publicMessage", { slug: publishing.slug })}
          confirmLabel={t("publicConfirm")}
          onClose={publishing.cancel}
          onConfirm={publishing.confirm}
        />
      )}
    </FormPending>
  );
}
