import { endpoints } from "@aiwiki/protocol/endpoints";
import type { SearchResults } from "@aiwiki/protocol/search";
import type { z } from "zod";
import type { TestWiki } from "./test-wiki";

/** A search by the wiki's owner, through the API. */
export function searchIn(
  wiki: TestWiki,
  q: string | undefined,
  options: Omit<z.input<typeof endpoints.search.input>, "wiki_id" | "q"> = {},
): Promise<SearchResults> {
  return wiki.owner.client.call(endpoints.search, { wiki_id: wiki.id, q, ...options });
}

export async function titlesFound(...search: Parameters<typeof searchIn>): Promise<string[]> {
  return (await searchIn(...search)).results.map(({ title }) => title);
}
