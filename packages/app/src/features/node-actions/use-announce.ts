import { endpoints } from "@aiwiki/protocol/endpoints";
import type { UndoRequest, UndoResult } from "@aiwiki/protocol/history";
import { t } from "i18next";
import { showActionFailure, showToast } from "@/components/ui/toast-store";
import { useWiki } from "@/data/current-wiki";
import { failureCode } from "@/data/failure";
import { refreshQueries } from "@/data/query-client";
import { api } from "@/data/session";
import { newRequestId } from "@/device/request-id";
import { LONG_WRITE } from "./write-node";

export function callUndo(wikiId: string, request: UndoRequest): Promise<UndoResult> {
  const input = { wiki_id: wikiId, ...request };
  return api().call(endpoints.undo, input, LONG_WRITE);
}

export function undoReport({ undone, skipped }: UndoResult): string {
  const ns = "nodeActions";
  const inPart = undone.filter(({ partly }) => partly).length;
  const parts = [
    undone.length === 0 && t("nothingUndone", { ns }),
    undone.length > inPart && t("undone", { ns, count: undone.length - inPart }),
    inPart > 0 && t("undoneInPart", { ns, count: inPart }),
    skipped.length > 0 && t("skipped", { ns, count: skipped.length }),
  ];
  return parts.filter(Boolean).join(" ");
}

// Not a `useAction`: the sheet that made the change has closed by the time Undo is pressed.
async function undoAtOnce(wikiId: string, changeId: string, requestId: string): Promise<void> {
  try {
    const result = await callUndo(wikiId, { change_ids: [changeId], request_id: requestId });
    showToast({ text: undoReport(result) });
    void refreshQueries(wikiId);
  } catch (error) {
    if (failureCode(error) === "unauthorized") return;
    showActionFailure(error, () => void undoAtOnce(wikiId, changeId, requestId));
  }
}

/** Says that a change was made, and offers an owner to take it back. */
export function useAnnounce(): (text: string, changeId: string | null) => void {
  const { wiki, isOwner } = useWiki();
  return (text, changeId) => {
    if (!isOwner || changeId === null) return showToast({ text });
    const onPress = (): void => void undoAtOnce(wiki.id, changeId, newRequestId());
    return showToast({ text, action: { label: t("undo", { ns: "nodeActions" }), onPress } });
  };
}
