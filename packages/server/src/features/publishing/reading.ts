import { LIMITS } from "@aiwiki/protocol/limits";
import type { Page } from "@aiwiki/protocol/nodes";
import type { SearchResults } from "@aiwiki/protocol/search";
import type { Reader } from "../access/permissions";
import { countAttempt, type RateLimit } from "../accounts/rate-limit";
import { invalidCursor } from "../../support/paging";
import { type FileRequest, type OpenFile, openFile } from "../files/open-file";
import { searchWiki } from "../search/search";
import { listBacklinks } from "../tree/links";
import { readPage } from "../tree/page";
import { type Publication, whilePublic } from "./public-wiki";

export const PUBLIC_SEARCHES: RateLimit = { what: "public searches", attempts: 60, seconds: 60 };

function visitorOf({ wiki }: Publication): Reader {
  return { role: "visitor", wiki };
}

/** A page, from its start or from the cursor of its sections (`after`) or backlinks (`links`). */
export function readPublicPage(
  publication: Publication,
  nodeId: string,
  { after, links }: { after?: string | undefined; links?: string | undefined },
): Promise<Page> {
  const { db } = publication;
  return whilePublic(publication, async () => {
    const page = await readPage(db, visitorOf(publication), nodeId, after);
    if (after !== undefined && page.sections.length === 0) throw invalidCursor();
    if (links === undefined) return page;
    const { backlinks, next_cursor } = await listBacklinks(
      db,
      visitorOf(publication),
      nodeId,
      links,
    );
    return { ...page, node: { ...page.node, backlinks, backlinks_cursor: next_cursor } };
  });
}

export function openPublicFile(publication: Publication, request: FileRequest): Promise<OpenFile> {
  return whilePublic(publication, () => openFile(publication.db, visitorOf(publication), request));
}

export async function searchPublicWiki(
  publication: Publication,
  query: string,
  readerAddress: string,
): Promise<SearchResults> {
  const { db } = publication;
  await countAttempt(db, PUBLIC_SEARCHES, readerAddress);
  return whilePublic(publication, () =>
    searchWiki(db, visitorOf(publication), { query, limit: LIMITS.searchResults }),
  );
}
