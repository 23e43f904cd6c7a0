import { endpoints } from "@aiwiki/protocol/endpoints";
import { router, useNavigation } from "expo-router";
import { useTranslation } from "react-i18next";
import { showToast } from "../components/ui/toast-store";
import { useWiki } from "../data/current-wiki";
import { failureCode } from "../data/failure";
import { refreshQueries } from "../data/query-client";
import { api } from "../data/session";
import { type Action, useAction } from "../data/use-action";
import { conflictOf, type NodeText, writeNode } from "../node-actions/write-node";
import { goBack, links } from "../shell/links";
import { conflictsWith, type Draft, sameText } from "./draft";
import type { Editing } from "./use-draft";

interface Saving {
  /** Saves against the draft's base. */
  save: Action<Draft>;
  /** For the draft of a deleted node. */
  saveAsNew: Action<Draft>;
}

export function useSave(
  nodeId: string,
  editing: Editing,
  onConflict: (current: NodeText) => void,
): Saving {
  const { t } = useTranslation("editor");
  const { wiki } = useWiki();
  const navigation = useNavigation();

  /** A Retry sends the text of the failed save, and what was typed after that is still unsaved. */
  function finish(saved: Draft, leave: () => void): void {
    if (!sameText(saved, editing.draft)) {
      editing.rebase(saved);
      return;
    }
    editing.settle();
    // Whoever left during a slow save stays where they went.
    if (navigation.isFocused()) leave();
    showToast({ text: t("saved") });
  }

  const save = useAction(
    (draft: Draft, requestId) =>
      writeNode(api(), {
        wikiId: wiki.id,
        requestId,
        operation: {
          op: "rewrite",
          node_id: nodeId,
          expected_version: draft.base.version,
          title: draft.title,
          body_md: draft.body_md,
        },
        holdsOn: (current) => !conflictsWith(draft, current),
      }),
    {
      onSuccess: (_, draft) => finish(draft, () => goBack(links.page(wiki.id, nodeId))),
      onError(error) {
        const current = conflictOf(error);
        if (current) onConflict(current);
        // The editor says so once it has read the node again.
        const deleted = failureCode(error) === "node_deleted";
        if (deleted) void refreshQueries(wiki.id);
        return current !== undefined || deleted;
      },
    },
  );

  const saveAsNew = useAction(
    async ({ title, body_md, parent_id }: Draft, request_id) => {
      const add = (parentId: string | null) =>
        api().call(endpoints.applyChange, {
          wiki_id: wiki.id,
          operations: [{ op: "add", title, body_md, parent_id: parentId ?? undefined }],
          request_id: `${request_id} ${parentId}`,
        });
      return add(parent_id).catch((error: unknown) => {
        if (failureCode(error) === "node_deleted") return add(null);
        throw error;
      });
    },
    {
      onSuccess: ({ nodes: [added] }, draft) =>
        finish(draft, () => router.replace(links.page(wiki.id, added?.id ?? nodeId))),
    },
  );

  return { save, saveAsNew };
}
