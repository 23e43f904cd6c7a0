import { endpoints } from "@aiwiki/protocol/endpoints";
import type { TestWiki } from "./test-wiki";

export async function exportedZip(wiki: TestWiki, person = wiki.owner): Promise<Buffer> {
  const { url, headers } = person.client.requestFor(endpoints.exportZip, { wiki_id: wiki.id });
  return Buffer.from(await (await fetch(url, { headers })).arrayBuffer());
}
