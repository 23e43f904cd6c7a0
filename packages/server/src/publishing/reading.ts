import { LIMITS } from "@aiwiki/protocol/limits";
import type { Page } from "@aiwiki/protocol/nodes";
import type { SearchResults } from "@aiwiki/protocol/search";
import { countAttempt, type RateLimit } from "../accounts/rate-limit";
import { invalidCursor } from "../paging";
import { searchWiki } from "../search/search";
import { listBacklinks } from "../tree/links";
import { readPage } from "../tree/page";
import { type Publication, whilePublic } from "./public-wiki";

export const PUBLIC_SEARCHES: RateLimit = { what: "public searches", attempts: 60, seconds: 60 };

/** A page, from its start or from the cursor of its sections (`after`) or backlinks (`links`). */
export function readPublicPage(
  publication: Publication,
  nodeId: string,
  { after, links }: { after?: string | undefined; links?: string | undefined },
): Promise<Page> {
  const { db, wiki } = publication;
  return whilePublic(publication, async () => {
    const page = await readPage(db, wiki.id, nodeId, after);
    if (after !== undefined && page.sections.length === 0) throw invalidCursor();
    if (links === undefined) return page;
    const { backlinks, next_cursor } = await listBacklinks(db, wiki.id, nodeId, links);
    return { ...page, node: { ...page.node, backlinks, backlinks_cursor: next_cursor } };
  });
}

export async function searchPublicWiki(
  publication: Publication,
  query: string,
  readerAddress: string,
): Promise<SearchResults> {
  const { db, wiki } = publication;
  await countAttempt(db, PUBLIC_SEARCHES, readerAddress);
  return whilePublic(publication, () =>
    searchWiki(db, wiki.id, { query, limit: LIMITS.searchResults }),
  );
}
