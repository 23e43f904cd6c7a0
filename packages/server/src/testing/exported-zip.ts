import { endpoints } from "@aiwiki/protocol/endpoints";
import type { TestWiki } from "./test-wiki";

export function requestZip(wiki: TestWiki, person = wiki.owner): Promise<Response> {
  const { url, headers } = person.client.requestFor(endpoints.exportZip, { wiki_id: wiki.id });
  return fetch(url, { headers });
}

export async function exportedZip(wiki: TestWiki, person = wiki.owner): Promise<Buffer> {
  return Buffer.from(await (await requestZip(wiki, person)).arrayBuffer());
}
