import type { AttachedFile } from "@aiwiki/protocol/files";
import type { FileToAttach } from "./pick-files";
import type { Sending } from "./send-file";

export function sendFile(
  { name, content }: FileToAttach,
  { client, wikiId, ...options }: Sending,
): Promise<AttachedFile> {
  return client.upload({ wiki_id: wikiId, name }, new Blob([content]), options);
}
