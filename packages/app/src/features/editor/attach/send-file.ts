import { CallError, refusalOf, unexpectedReply } from "@aiwiki/client/call-error";
import type { WikiClient } from "@aiwiki/client/wiki-client";
import { endpoints } from "@aiwiki/protocol/endpoints";
import type { AttachedFile } from "@aiwiki/protocol/files";
import { File } from "expo-file-system";
import type { FileToAttach } from "./pick-files";

export interface Sending {
  client: WikiClient;
  wikiId: string;
  signal: AbortSignal;
  onBytesSent: (bytes: number) => void;
}

/** Sent from the disk by native code, so that a large file never passes through JavaScript. */
export async function sendFile(
  { name, content }: FileToAttach,
  sending: Sending,
): Promise<AttachedFile> {
  const input = { wiki_id: sending.wikiId, name };
  const { url, headers } = sending.client.requestFor(endpoints.uploadFile, input);
  const { status, body } = await new File(String(content))
    .upload(url, {
      headers: { ...headers, "Content-Type": "application/octet-stream" },
      // In the background, iOS would wait days for a server that is out of reach.
      sessionType: "foreground",
      signal: sending.signal,
      onProgress: ({ bytesSent }) => sending.onBytesSent(bytesSent),
    })
    .catch(() => {
      throw new CallError("unreachable", "Server not reachable.", null);
    });
  if (status >= 300) throw refusalOf(status, body);
  try {
    return endpoints.uploadFile.output.parse(JSON.parse(body));
  } catch {
    throw unexpectedReply(status);
  }
}
