import { useFocusEffect } from "expo-router";
import { t } from "i18next";
import { useCallback, useRef, useState } from "react";
import { showToast } from "../components/ui/toast-store";
import { type Draft, isEdited, type PageText } from "./draft";
import { refreshDraftList, useStoredDrafts } from "./use-drafts";

export interface Editing {
  draft: Draft;
  edit: (text: Partial<PageText>) => void;
  /** Goes on from an earlier text of this draft that has now been saved. */
  rebase: (saved: PageText) => void;
  /** Forgets the stored draft once it is saved. */
  settle: () => void;
  /** Forgets the stored draft, with a toast that can bring it back. */
  discard: (onUndo: () => void) => void;
  /** Whether the device refused the last write. */
  unstored: boolean;
}

/** The text being edited. Every key is stored at once, as an app can be closed with no warning. */
export function useDraft(nodeId: string, initial: Draft): Editing {
  const store = useStoredDrafts();
  const [draft, setDraft] = useState(initial);
  const [unstored, setUnstored] = useState(false);
  const kept = useRef(isEdited(initial) ? initial : null);

  function keep(next: Draft | null): Promise<void> {
    kept.current = next;
    return store.write(nodeId, next).then(
      () => setUnstored(false),
      () => setUnstored(true),
    );
  }

  function change(next: Draft): void {
    setDraft(next);
    void keep(isEdited(next) ? next : null);
  }

  useFocusEffect(
    useCallback(
      () => () => {
        refreshDraftList();
        if (kept.current) showToast({ text: t("draftKept", { ns: "editor" }) });
      },
      [],
    ),
  );

  return {
    draft,
    unstored,
    edit: (text) => change({ ...draft, ...text }),
    // The version stays: a save goes through a newer one that has the base's text.
    rebase: ({ title, body_md }) => change({ ...draft, base: { ...draft.base, title, body_md } }),
    settle: () => void keep(null).then(refreshDraftList),
    discard(onUndo) {
      void keep(null);
      if (!isEdited(draft)) return;
      const onPress = (): void => void store.write(nodeId, draft).then(onUndo);
      showToast({
        text: t("discarded", { ns: "editor" }),
        action: { label: t("undo", { ns: "nodeActions" }), onPress },
      });
    },
  };
}
