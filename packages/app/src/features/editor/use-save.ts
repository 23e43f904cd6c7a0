import { router, useNavigation } from "expo-router";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { type Action, useAction } from "@/actions/use-action";
import { showToast } from "@/components/ui/toast-store";
import { useWiki } from "@/data/current-wiki";
import { failureCode } from "@/data/failure";
import { refreshQueries } from "@/data/query-client";
import { api } from "@/data/session";
import { newRequestId } from "@/device/request-id";
import { isEdited } from "@/features/drafts/draft";
import { conflictOf, type NodeText } from "@/features/node-actions/write-node";
import { goBack, links } from "@/navigation/links";
import { saveDraft } from "./save-draft";
import type { Editing } from "./use-draft";

interface Options {
  nodeId: string;
  editing: Editing;
  /** The draft then goes to a new page. */
  deleted: boolean;
  /** The draft belongs to this new page from now on. */
  onAdded: (nodeId: string) => void;
  onConflict: (current: NodeText) => void;
  onRetry: () => void;
}

/** Saves what the editor holds at that moment, and leaves it. */
export function useSave(options: Options): Action<void> {
  const { nodeId, editing, deleted, onAdded, onConflict, onRetry } = options;
  const { t } = useTranslation("editor");
  const { wiki } = useWiki();
  const navigation = useNavigation();
  const holdsCredential = useRef(false);

  function finish(pageId: string): void {
    // What was typed while the save was on its way is still unsaved.
    if (isEdited(editing.latest())) return;
    editing.settle();
    showToast({ text: t(holdsCredential.current ? "savedCredential" : "saved") });
    // Whoever left during a slow save stays where they went.
    if (!navigation.isFocused()) return;
    if (pageId === nodeId) goBack(links.page(wiki.id, pageId));
    else router.replace(links.page(wiki.id, pageId));
  }

  return useAction(
    () =>
      saveDraft(editing.latest(), {
        client: api(),
        wikiId: wiki.id,
        nodeId,
        asNew: deleted,
        newRequestId,
        onCredential: () => (holdsCredential.current = true),
        onProgress(progress) {
          editing.edit(progress);
          if (progress.added_id) onAdded(progress.added_id);
        },
      }),
    {
      retry: onRetry,
      onSuccess: finish,
      onError(error) {
        const current = conflictOf(error);
        if (current) onConflict(current);
        // The editor says so once it has read the node again.
        const gone = failureCode(error) === "node_deleted";
        if (gone) void refreshQueries(wiki.id);
        return current !== undefined || gone;
      },
    },
  );
}
