import { endpoints } from "@aiwiki/protocol/endpoints";
import { router } from "expo-router";
import { useEffect } from "react";
import { create } from "zustand";
import { removing } from "@/actions/attempts";
import { type Action, useAction } from "@/actions/use-action";
import { showToast } from "@/components/ui/toast-store";
import { useWiki } from "@/data/current-wiki";
import { isGone, isInDoubt } from "@/data/failure";
import { forgetWiki } from "@/data/offline/forget";
import { api } from "@/data/session";
import { forgetDrafts } from "@/features/drafts/use-drafts";
import { links } from "@/navigation/links";

interface Departure {
  wikiId: string;
  /** What to say once it is done. */
  text: string;
  state: "sent" | "in-doubt" | "confirmed";
}

const NONE = { departure: null };
const ASK_AGAIN_MS = 2000;

/** Held outside the dialog, which goes with the wiki if a check gets through before the reply does. */
const useLatest = create<{ departure: Departure | null }>(() => NONE);

function finish(wikiId: string, text: string): void {
  void forgetWiki(wikiId);
  void forgetDrafts(wikiId);
  showToast({ text });
}

/**
 * A wiki that is still there after the failure was not left, so its loss at a later time is someone
 * else's doing. A check that was already under way proves nothing, hence a read of its own.
 */
async function resolveDoubt(departure: Departure): Promise<void> {
  const isLatest = (): boolean => useLatest.getState().departure === departure;
  if (!isLatest()) return;
  try {
    await api().call(endpoints.readWiki, { wiki_id: departure.wikiId });
    if (isLatest()) useLatest.setState(NONE);
  } catch (error) {
    if (!isGone(error)) setTimeout(() => void resolveDoubt(departure), ASK_AGAIN_MS);
  }
}

/** Deletes or leaves the open wiki, and then takes it off this device. */
export function useDeparture(call: () => Promise<unknown>, text: string): Action<void> {
  const wikiId = useWiki().wiki.id;
  /** False once the person has gone elsewhere, or a check has finished the departure. */
  const isAwaited = (): boolean => useLatest.getState().departure?.wikiId === wikiId;

  function note(state: Departure["state"]): Departure {
    const departure = { wikiId, text, state };
    useLatest.setState({ departure });
    return departure;
  }

  return useAction(
    removing(() => {
      note("sent");
      return call();
    }),
    {
      refresh: false,
      onSuccess() {
        if (isAwaited()) note("confirmed");
        else finish(wikiId, text);
      },
      onError(error) {
        if (!isInDoubt(error)) useLatest.setState(NONE);
        else if (isAwaited()) void resolveDoubt(note("in-doubt"));
        return false;
      },
    },
  );
}

/** Whether the person has just deleted or left this wiki. If so, this leads to the list of wikis. */
export function useDeparted(wikiId: string, gone: boolean): boolean {
  const departed = useLatest(({ departure }) =>
    departure?.wikiId === wikiId && (departure.state === "confirmed" || gone) ? departure : null,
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
