import type { WikiClient } from "@aiwiki/client/wiki-client";
import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Wiki } from "@aiwiki/protocol/wikis";

/** Hands the download to the browser, which writes it to disk and shows its progress or failure. */
export async function saveExport(
  client: WikiClient,
  wiki: Pick<Wiki, "id" | "slug">,
): Promise<null> {
  const { ticket } = await client.call(endpoints.issueExportTicket, { wiki_id: wiki.id });
  const link = document.createElement("a");
  link.href = client.requestFor(endpoints.exportZipByTicket, { ticket }).url;
  link.download = `${wiki.slug}.zip`;
  link.click();
  return null;
}
