import { endpoints } from "@aiwiki/protocol/endpoints";
import type { MarkRequest } from "@aiwiki/protocol/review";
import { t } from "i18next";
import { useRef } from "react";
import { type Action, useAction } from "@/actions/use-action";
import { showActionFailure, showToast } from "@/components/ui/toast-store";
import { useWiki } from "@/data/current-wiki";
import { failureCode } from "@/data/failure";
import { refreshQueries } from "@/data/query-client";
import { api } from "@/data/session";

// Not a `useAction`: what was checked has left the screen by the time Undo is pressed.
async function takeBack(wiki_id: string, mark_id: string): Promise<void> {
  try {
    await api().call(endpoints.takeMarkBack, { wiki_id, mark_id });
    void refreshQueries(wiki_id);
  } catch (error) {
    if (failureCode(error) !== "unauthorized")
      showActionFailure(error, () => void takeBack(wiki_id, mark_id));
  }
}

/** Marks as checked, with a toast that takes it back. `report` is given how many pages are left. */
export function useMarking(report: (left: number) => string): Action<MarkRequest> {
  const { wiki } = useWiki();
  const sent = useRef<MarkRequest>({});
  const { run, pending } = useAction(
    (request: MarkRequest, request_id) =>
      api().call(endpoints.markChecked, { wiki_id: wiki.id, ...request, request_id }),
    {
      // What is on screen may have moved on, and Retry is about what had been read.
      retry: () => mark(sent.current),
      onSuccess({ mark_id, total }) {
        const action = {
          label: t("nodeActions:undo"),
          onPress: () => void takeBack(wiki.id, mark_id),
        };
        showToast({ text: report(total), action });
      },
    },
  );
  function mark(request: MarkRequest): void {
    sent.current = request;
    run(request);
  }
  return { run: mark, pending };
}
