import { router } from "expo-router";
import { useEffect } from "react";
import { create } from "zustand";
import { removing } from "@/actions/attempts";
import { type Action, useAction } from "@/actions/use-action";
import { showToast } from "@/components/ui/toast-store";
import { useWiki } from "@/data/current-wiki";
import { isInDoubt } from "@/data/failure";
import { forgetWiki } from "@/data/offline/forget";
import { forgetDrafts } from "@/features/drafts/use-drafts";
import { links } from "@/navigation/links";

interface Departure {
  wikiId: string;
  /** What to say once it is done. */
  text: string;
  confirmed: boolean;
}

const NONE = { departure: null };

/** Held outside the dialog, which goes with the wiki if a check gets through before the reply does. */
const useLatest = create<{ departure: Departure | null }>(() => NONE);

function finish(wikiId: string, text: string): void {
  void forgetWiki(wikiId);
  void forgetDrafts(wikiId);
  showToast({ text });
}

/** Deletes or leaves the open wiki, and then takes it off this device. */
export function useDeparture(call: () => Promise<unknown>, text: string): Action<void> {
  const wikiId = useWiki().wiki.id;
  const note = (confirmed: boolean): void =>
    useLatest.setState({ departure: { wikiId, text, confirmed } });
  return useAction(
    removing(() => {
      note(false);
      return call();
    }),
    {
      refresh: false,
      onSuccess() {
        // The person has gone elsewhere meanwhile, or a check has finished it already.
        if (useLatest.getState().departure?.wikiId === wikiId) note(true);
        else finish(wikiId, text);
      },
      onError(error) {
        if (!isInDoubt(error)) useLatest.setState(NONE);
        return false;
      },
    },
  );
}

/** Whether the person has just deleted or left this wiki. If so, this leads to the list of wikis. */
export function useDeparted(wikiId: string, isGone: boolean): boolean {
  const departed = useLatest(({ departure }) =>
    departure?.wikiId === wikiId && (departure.confirmed || isGone) ? departure : null,
  );
  useEffect(() => {
    if (!departed) return;
    router.dismissTo(links.wikis());
    finish(departed.wikiId, departed.text);
  }, [departed]);
  useEffect(
    () => () => useLatest.setState((now) => (now.departure?.wikiId === wikiId ? NONE : now)),
    [wikiId],
  );
  return departed !== null;
}
