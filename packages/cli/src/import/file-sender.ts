import { CallError, type FailureCode } from "@aiwiki/client/call-error";
import type { WikiClient } from "@aiwiki/client/wiki-client";
import { LIMITS } from "@aiwiki/protocol/limits";
import { withRetries } from "./retries";
import { type FileNotice, type LocalFile, unreadable } from "./source";

/** Gives the file's id in the wiki, or why it is left out. */
export type FileSender = (file: LocalFile) => Promise<{ id: string } | FileNotice>;

const TIMEOUT_MS = LIMITS.uploadMinutes * 60_000;
/** These are about the one file. Any other refusal would meet the rest of the import too. */
const REFUSALS = new Set<FailureCode>(["invalid_input", "limit_exceeded", "request_too_large"]);

function ownBuffer(bytes: Uint8Array<ArrayBuffer>): ArrayBuffer {
  return bytes.length === bytes.buffer.byteLength ? bytes.buffer : new Uint8Array(bytes).buffer;
}

export function createFileSender(client: WikiClient, wikiId: string): FileSender {
  return async function sendFile({ path, name, read }) {
    const content = await read().then(ownBuffer, (error: unknown) => unreadable(path, error));
    if ("reason" in content) return content;
    try {
      return await withRetries(() =>
        client.upload({ wiki_id: wikiId, name }, content, { timeoutMs: TIMEOUT_MS }),
      );
    } catch (error) {
      if (!(error instanceof CallError && REFUSALS.has(error.code))) throw error;
      return { path, reason: error.message };
    }
  };
}
