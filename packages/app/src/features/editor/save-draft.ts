import { CallError } from "@aiwiki/client/call-error";
import type { WikiClient } from "@aiwiki/client/wiki-client";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { failureCode } from "@/data/failure";
import {
  conflictsWith,
  type Draft,
  sameText,
  type Save,
  survivesIn,
} from "@/features/drafts/draft";
import { conflictOf, readNodeText } from "@/features/node-actions/write-node";

/** Against an agent that writes the node without a pause, the conflict is shown in the end. */
const MOST_TRIES = 6;

/** What saving learns about a draft. Its text is the typist's alone. */
type Progress = Partial<Omit<Draft, "title" | "body_md">>;

interface Saving {
  client: WikiClient;
  wikiId: string;
  nodeId: string;
  /** The draft's page is deleted, so it needs a new one. */
  asNew: boolean;
  newRequestId: () => string;
  /** To be stored with the draft, so that the next save knows it even after a restart. */
  onProgress: (progress: Progress) => void;
  onCredential?: () => void;
}

/**
 * Saves a draft's text once, also where an earlier save of it landed and only its reply was lost.
 * Gives the id of the page that now has the text.
 */
export async function saveDraft(initial: Draft, saving: Saving): Promise<string> {
  let draft = initial;
  let { asNew } = saving;
  const pageId = (): string => draft.added_id ?? saving.nodeId;

  function learn(progress: Progress): void {
    draft = { ...draft, ...progress };
    saving.onProgress(progress);
  }

  function nextSave(): Save {
    const { title, body_md, parent_id, base } = draft;
    return asNew
      ? { op: "add", title, body_md, parent_id: parent_id ?? undefined }
      : { op: "rewrite", title, body_md, node_id: pageId(), expected_version: base.version };
  }

  /** Whether nothing is left to send once this save has landed. */
  function completes(save: Save): boolean {
    return !asNew && sameText(save, draft);
  }

  /** A repeated request gets its first reply again, which says nothing of the page as it is now. */
  async function requireStillSaved(): Promise<void> {
    const current = await readNodeText(saving.client, saving.wikiId, pageId());
    // The server may have stored its links otherwise than they were typed.
    if (current.version === draft.base.version || survivesIn(draft, current)) return;
    throw new CallError("version_conflict", "The page changed after this save.", 409, { current });
  }

  /** Makes the save the draft's base. False where the request id has served another save. */
  async function send(save: Save, request_id: string): Promise<boolean> {
    const input = { wiki_id: saving.wikiId, operations: [save], request_id };
    const result = await saving.client.call(endpoints.applyChange, input).catch((error) => {
      if (failureCode(error) !== "request_id_reused") throw error;
    });
    const [node] = result?.nodes ?? [];
    if (!node) return false;
    const { id, version, credentials } = node;
    if (credentials) saving.onCredential?.();
    if (save.op === "add") asNew = false;
    // The base keeps its text for now: the draft counts as unsaved until the page is known to have it.
    learn({
      base: { ...draft.base, version },
      sent: undefined,
      ...(save.op === "add" && { added_id: id }),
    });
    if (request_id === initial.sent?.request_id && completes(save)) await requireStillSaved();
    learn({ base: { title: save.title, body_md: save.body_md, version } });
    return true;
  }

  /** Whether the text is saved. If not, the draft now follows the earlier save that landed. */
  async function attempt(): Promise<boolean> {
    const save = nextSave();
    const request_id = draft.sent?.request_id ?? saving.newRequestId();
    const earlier = (draft.sent?.saves ?? []).filter((other) => !sameSave(other, save));
    learn({ sent: { request_id, saves: [...earlier, save] } });
    if (await send(save, request_id)) return true;
    // The id is spent, so sending these again writes nothing, and tells which of them landed.
    for (const other of earlier) {
      if (await send(other, request_id)) return completes(other);
    }
    // None did: another tab resumed this draft, and saved it.
    learn({ sent: undefined });
    return false;
  }

  // The page is back, unless this read fails, so the text goes there and not to a copy that was made.
  if (!asNew && draft.sent?.saves.some(({ op }) => op === "add")) {
    await readNodeText(saving.client, saving.wikiId, pageId());
    learn({ sent: undefined });
  }

  for (let tries = 1; ; tries++) {
    try {
      if (await attempt()) return pageId();
    } catch (error) {
      const current = conflictOf(error);
      if (current && tries < MOST_TRIES && !conflictsWith(draft, current)) {
        const { title, body_md, version } = current;
        learn({ base: { title, body_md, version } });
      } else if (asNew && draft.parent_id !== null && failureCode(error) === "node_deleted") {
        learn({ parent_id: null });
      } else throw error;
    }
  }
}

function sameSave(a: Save, b: Save): boolean {
  return JSON.stringify(a, Object.keys(a).sort()) === JSON.stringify(b, Object.keys(b).sort());
}
