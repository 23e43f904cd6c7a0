import { CallError } from "@aiwiki/client/call-error";
import { LIMITS } from "@aiwiki/protocol/limits";
import { t } from "i18next";
import pLimit from "p-limit";
import { create } from "zustand";
import { showToast } from "@/components/ui/toast-store";
import { type Account, currentAccount, isCurrent, useSession } from "@/data/session";
import { holdTab } from "@/device/browser-exits";
import { newRequestId } from "@/device/request-id";
import { draftsOf, refreshDraftList } from "@/features/drafts/use-drafts";
import { type Marker, newMarker, replaceMarker } from "./markers";
import { type FileToAttach, releasePicked } from "./pick-files";
import { sendFile } from "./send-file";

// Uploads belong to the app and not to an editor, so that they go on after it is left.

export type UploadStatus =
  | { kind: "sending"; share: number }
  | { kind: "failed"; error: unknown }
  /** It is remembered once placed, since an undo can bring its marker back. */
  | { kind: "stored"; markdown: string; placed: boolean };

export interface Upload {
  marker: Marker;
  wikiId: string;
  nodeId: string;
  status: UploadStatus;
}

/** A browser has six connections to a server, and reading needs some. */
const inTurn = pLimit(2);

export const useUploads = create<{ uploads: Upload[] }>(() => ({ uploads: [] }));

/** By marker id, what is needed to send a file again or to stop it. */
const unsent = new Map<string, { file: FileToAttach; stop: AbortController }>();
let editedNodeId: string | null = null;

useSession.subscribe((now, before) => {
  if (now.account === before.account) return;
  for (const { marker } of useUploads.getState().uploads) dropUpload(marker.id);
});

/** Until the returned function is called, this page's editor places its files and shows their failures. */
export function takeOverUploads(nodeId: string): () => void {
  editedNodeId = nodeId;
  return () => {
    if (editedNodeId === nodeId) editedNodeId = null;
  };
}

export function startUpload(wikiId: string, nodeId: string, file: FileToAttach): Marker {
  const marker = newMarker(newRequestId().slice(0, 8), file.name);
  const upload: Upload = { marker, wikiId, nodeId, status: { kind: "sending", share: 0 } };
  unsent.set(marker.id, { file, stop: new AbortController() });
  useUploads.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
  void sendUpload(upload);
  return marker;
}

/** Safe to repeat, since the server stores the same file once. */
export async function sendUpload(upload: Upload): Promise<void> {
  const { id, name } = upload.marker;
  const waiting = unsent.get(id);
  if (!waiting) return;
  const account = currentAccount();
  const releaseTab = holdTab();
  setStatus(id, { kind: "sending", share: 0 });
  const status = await transfer(account, upload, waiting.file, waiting.stop.signal).then(
    (markdown): UploadStatus => ({ kind: "stored", markdown, placed: false }),
    (error: unknown): UploadStatus => ({ kind: "failed", error }),
  );
  releaseTab();
  if (waiting.stop.signal.aborted) return;
  setStatus(id, status);
  if (status.kind === "stored") release(id);
  if (editedNodeId === upload.nodeId) return;
  if (status.kind === "stored") await placeInDrafts(account, upload, status.markdown);
  else showToast({ text: t("failedAway", { ns: "attach", name }), failed: true });
}

async function transfer(
  { client }: Account,
  { marker, wikiId }: Upload,
  file: FileToAttach,
  signal: AbortSignal,
): Promise<string> {
  if (file.size > LIMITS.fileBytes) throw new CallError("request_too_large", "Too large.", null);
  let ended = false;
  const onBytesSent = (bytes: number): void => {
    if (!ended)
      setStatus(marker.id, { kind: "sending", share: bytes / Math.max(bytes, file.size, 1) });
  };
  const stored = inTurn(() => sendFile(file, { client, wikiId, signal, onBytesSent }));
  return (await stored.finally(() => (ended = true))).markdown;
}

async function placeInDrafts(account: Account, upload: Upload, markdown: string): Promise<void> {
  const store = draftsOf(account);
  for (const stored of await store.list(upload.wikiId, upload.nodeId)) {
    const body_md = replaceMarker(stored.draft.body_md, upload.marker, markdown);
    if (body_md === stored.draft.body_md || !isCurrent(account)) continue;
    // A storage that refuses the draft still holds it for as long as the app is open.
    await store.write(stored, { ...stored.draft, body_md }).catch(() => undefined);
    setStatus(upload.marker.id, { kind: "stored", markdown, placed: true });
  }
  refreshDraftList();
}

export function setStatus(id: string, status: UploadStatus): void {
  useUploads.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.marker.id === id ? { ...upload, status } : upload)),
  }));
}

export function dropUpload(id: string): void {
  unsent.get(id)?.stop.abort();
  release(id);
  useUploads.setState(({ uploads }) => ({
    uploads: uploads.filter(({ marker }) => marker.id !== id),
  }));
}

function release(id: string): void {
  const file = unsent.get(id)?.file;
  unsent.delete(id);
  if (file) releasePicked(file);
}
