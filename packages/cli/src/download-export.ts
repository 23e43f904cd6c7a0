import type { Writable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { CallError, refusalOf } from "@aiwiki/client/call-error";
import type { WikiClient } from "@aiwiki/client/wiki-client";
import { endpoints } from "@aiwiki/protocol/endpoints";
import {
  CLOSING_NOTE_BYTES,
  type ExportCounts,
  readClosingNote,
} from "@aiwiki/protocol/export-format";

export interface DownloadOptions {
  signal?: AbortSignal;
  onBytesReceived?: (bytes: number) => void;
}

function brokeOff(): CallError {
  return new CallError(
    "unexpected_reply",
    "The export broke off, so nothing was saved. Run it again.",
    null,
  );
}

/** Streams a wiki's zip into `output`, and rejects unless all of it came. */
export async function downloadExport(
  client: WikiClient,
  wikiId: string,
  output: Writable,
  { signal, onBytesReceived }: DownloadOptions = {},
): Promise<ExportCounts> {
  const { url, headers } = client.requestFor(endpoints.exportZip, { wiki_id: wikiId });
  let end = new Uint8Array();
  let received = 0;

  async function* receive(): AsyncGenerator<Uint8Array> {
    try {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) throw refusalOf(response.status, await response.text());
      for await (const chunk of response.body ?? []) {
        end = Buffer.concat([end, chunk].map((bytes) => bytes.subarray(-CLOSING_NOTE_BYTES)));
        received += chunk.length;
        onBytesReceived?.(received);
        yield chunk;
      }
    } catch (error) {
      signal?.throwIfAborted();
      throw error instanceof CallError ? error : brokeOff();
    }
  }

  await pipeline(receive(), output);
  const counts = readClosingNote(end);
  if (!counts) throw brokeOff();
  return counts;
}
