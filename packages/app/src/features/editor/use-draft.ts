import { router, useIsFocused } from "expo-router";
import { t } from "i18next";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { showToast } from "@/components/ui/toast-store";
import { useWiki } from "@/data/current-wiki";
import { currentAccount, isCurrent, onOtherTabWrite, useSession } from "@/data/session";
import { newRequestId } from "@/device/request-id";
import { type Draft, isEdited } from "@/features/drafts/draft";
import type { DraftPlace, StoredDraft } from "@/features/drafts/draft-store";
import { draftsOf, openDraft, refreshDraftList } from "@/features/drafts/use-drafts";

export interface Start {
  draft: Draft;
  /** Where it was found, unless it is new. */
  resumed: StoredDraft | null;
  /** The present text, where the editor opens on comparing the draft with it. */
  against?: Draft["base"];
}

export interface Editing {
  draft: Draft;
  /** The draft at this moment, for work that outlasts a render. */
  latest: () => Draft;
  edit: (changes: Partial<Draft>) => void;
  /** Forgets the stored draft once it is saved. */
  settle: () => void;
  /** Forgets the stored draft, with a toast that can bring it back. */
  discard: () => void;
  /** Says that the draft is kept, if one is. */
  announce: () => void;
  /** Whether the device refused the last write. */
  unstored: boolean;
}

/** The text being edited. Every key is stored at once, as an app can be closed with no warning. */
export function useDraft(nodeId: string, start: Start): Editing {
  const { wiki } = useWiki();
  const focused = useIsFocused();
  const [account] = useState(currentAccount);
  const [store] = useState(() => draftsOf(account));
  const [slot] = useState(() => newRequestId().slice(0, 8));
  const [openedAt] = useState(Date.now);
  const [draft, setDraft] = useState(start.draft);
  const [unstored, setUnstored] = useState(start.resumed?.unstored ?? false);
  const latest = useRef(start.draft);
  /** Where the unsaved text is stored, if there is any. */
  const keptAt = useRef<DraftPlace | null>(start.resumed);
  const lastWrite = useRef<{ place: DraftPlace; time: number } | null>(null);
  /** The resumed draft stays where it was until this editor's own slot has taken its place. */
  const borrowed = useRef(start.resumed);

  function ownPlace(): DraftPlace {
    return { wikiId: wiki.id, nodeId: latest.current.added_id ?? nodeId, slot };
  }

  async function keep(next: Draft | null): Promise<void> {
    // A save that ends after a sign-out must not put the text back.
    if (next && !isCurrent(account)) return;
    const own = ownPlace();
    const before = lastWrite.current?.place;
    lastWrite.current = { place: own, time: Date.now() };
    keptAt.current = next && own;
    try {
      await store.write(own, next);
      setUnstored(false);
      const source = borrowed.current;
      borrowed.current = null;
      if (source) await store.release(source);
    } catch {
      setUnstored(true);
    }
    // The draft has followed its text to a new page.
    if (before && before.nodeId !== own.nodeId) {
      await store.write(before, null).then(refreshDraftList, refreshDraftList);
    }
  }

  function edit(changes: Partial<Draft>): void {
    const next = { ...latest.current, ...changes };
    // With the slot in its address, a reload finds this tab's text and not another's.
    if (focused && latest.current === start.draft) router.setParams({ draft: slot });
    latest.current = next;
    setDraft(next);
    void keep(isEdited(next) ? next : null);
  }

  // Another tab can resume this draft, and then save or discard it. What is on screen here stays.
  const storeAgainIfTaken = useEffectEvent(async () => {
    const gone = keptAt.current !== null && !(await store.read(keptAt.current));
    if (!gone) return;
    // Whoever leaves or deletes the wiki has agreed that its drafts go.
    if (await store.clearedSince(wiki.id, lastWrite.current?.time ?? openedAt))
      keptAt.current = null;
    if (keptAt.current) edit({});
  });
  useEffect(
    () =>
      focused ? onOtherTabWrite(account, store.prefix, () => void storeAgainIfTaken()) : undefined,
    [account, store, focused],
  );

  function settle(): void {
    void keep(null).then(refreshDraftList);
  }

  function discard(): void {
    settle();
    if (!isEdited(draft)) return;
    const own = ownPlace();
    // A storage that refuses the draft still holds it for as long as the app is open.
    const reopen = (): void => openDraft(own);
    showToast({
      text: t("discarded", { ns: "editor" }),
      action: {
        label: t("undo", { ns: "nodeActions" }),
        onPress: () => void store.write(own, draft).then(reopen, reopen),
      },
    });
  }

  function announce(): void {
    refreshDraftList();
    if (!keptAt.current || useSession.getState().ended === "signed-out") return;
    showToast({ text: t(unstored ? "draftNotStored" : "draftKept", { ns: "editor" }) });
  }

  return { draft, latest: () => latest.current, edit, settle, discard, announce, unstored };
}
