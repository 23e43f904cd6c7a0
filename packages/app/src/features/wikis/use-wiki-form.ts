import { endpoints } from "@aiwiki/protocol/endpoints";
import { type Wiki, type WikiSettings, wikiSettingsSchema } from "@aiwiki/protocol/wikis";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type UseFormReturn, useWatch } from "react-hook-form";
import { useAction } from "@/actions/use-action";
import { showRefusal } from "@/components/ui/form-field";
import type { CurrentWiki } from "@/data/current-wiki";
import { queryClient, queryKeyOf } from "@/data/query-client";
import { api } from "@/data/session";

const NEW_WIKI: WikiSettings = { title: "", slug: "", visibility: "team" };

const editsSchema = wikiSettingsSchema.partial();
type Edits = Partial<WikiSettings>;

export interface WikiForm {
  fields: UseFormReturn<Edits>;
  /** The wiki that is edited, as the server has it now. */
  wiki: CurrentWiki | undefined;
  shown: WikiSettings;
  edited: boolean;
  pending: boolean;
  submit: () => void;
  discard: () => void;
  /** Set while the person is asked whether to make the wiki public. */
  publishing: { slug: string; confirm: () => void; cancel: () => void } | null;
}

function update(wiki: CurrentWiki, edits: Edits): Promise<Wiki> {
  return api().call(endpoints.updateWiki, { wiki_id: wiki.id, ...edits });
}

function create(edits: Edits, request_id: string): Promise<Wiki> {
  return api().call(endpoints.createWiki, { ...NEW_WIKI, ...edits, request_id });
}

/**
 * Edits `wiki`, or makes a new one. An edit holds only the fields that the person has touched, and
 * sends all of those. The others show what the server has now, and are never sent.
 */
export function useWikiForm(onSaved: (saved: Wiki) => void, wiki?: CurrentWiki): WikiForm {
  const fields = useForm<Edits>({
    resolver: zodResolver(editsSchema),
    defaultValues: wiki ? {} : NEW_WIKI,
  });
  const touched = useWatch({ control: fields.control });
  const [unasked, setUnasked] = useState<Edits | null>(null);
  const present = wiki ?? NEW_WIKI;
  const shown = {
    title: touched.title ?? present.title,
    slug: touched.slug ?? present.slug,
    visibility: touched.visibility ?? present.visibility,
  };

  const saving = useAction(wiki ? (edits: Edits) => update(wiki, edits) : create, {
    retry: submit,
    amend: wiki ? undefined : update,
    onSuccess(saved) {
      queryClient.setQueryData(queryKeyOf(endpoints.readWiki, { wiki_id: saved.id }), saved);
      fields.reset();
      onSaved(saved);
    },
    onError: (error) => showRefusal(fields, error, { slug_taken: "slug" }),
  });

  // A wiki that looks public may have been made private a moment ago, so choosing Public always asks.
  function submit(): void {
    void fields.handleSubmit((edits) =>
      edits.visibility === "public" ? setUnasked(edits) : saving.run(edits),
    )();
  }

  return {
    fields,
    wiki,
    shown,
    edited: wikiSettingsSchema.keyof().options.some((name) => shown[name] !== present[name]),
    pending: saving.pending,
    submit,
    discard: () => fields.reset(),
    publishing: unasked && {
      slug: unasked.slug ?? present.slug,
      cancel: () => setUnasked(null),
      confirm() {
        setUnasked(null);
        saving.run(unasked);
      },
    },
  };
}
