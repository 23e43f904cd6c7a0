import { CallError } from "@aiwiki/client/call-error";
import type { CallOptions, WikiClient } from "@aiwiki/client/wiki-client";
import { endpoints } from "@aiwiki/protocol/endpoints";
import {
  CLOSING_NOTE_BYTES,
  type ExportCounts,
  readClosingNote,
} from "@aiwiki/protocol/export-format";
import type { Wiki } from "@aiwiki/protocol/wikis";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

function countsIn(zip: File): ExportCounts | null {
  const handle = zip.open();
  try {
    const length = Math.min(zip.size, CLOSING_NOTE_BYTES);
    handle.offset = zip.size - length;
    return readClosingNote(handle.readBytes(length));
  } finally {
    handle.close();
  }
}

/**
 * Has the system download the zip to a file, and offers that through the share sheet. Gives what it
 * holds, or null where the download goes on outside the app.
 */
export async function saveExport(
  client: WikiClient,
  wiki: Pick<Wiki, "id" | "slug">,
  { signal, onBytesReceived }: CallOptions,
): Promise<ExportCounts | null> {
  const { url, headers } = client.requestFor(endpoints.exportZip, { wiki_id: wiki.id });
  const zip = new File(Paths.cache, `${wiki.slug}.zip`);
  const counts = await File.downloadFileAsync(url, zip, {
    headers,
    signal,
    idempotent: true,
    onProgress: ({ bytesWritten }) => onBytesReceived?.(bytesWritten),
  }).then(countsIn, () => null);
  if (!counts) {
    if (zip.exists) zip.delete();
    // The system's download gives no reason, so an ordinary call finds out about lost access.
    await client.call(endpoints.readWiki, { wiki_id: wiki.id }, { signal });
    throw new CallError("internal", "The export broke off.", null);
  }
  // The file stays for the system to clear: on Android the chosen app reads it after this returns.
  await shareAsync(zip.uri, { mimeType: "application/zip", UTI: "public.zip-archive" });
  return counts;
}
