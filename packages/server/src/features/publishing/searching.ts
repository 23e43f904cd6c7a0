import { countAttempt, type RateLimit } from "../accounts/rate-limit";
import { type Findings, type SearchRequest, searchWiki } from "../search/search";
import { resolveNodeId } from "../tree/read-node";
import type { Publication } from "./public-wiki";
import { asVisitor } from "./visitor";

export const PUBLIC_SEARCHES: RateLimit = { what: "public searches", attempts: 60, seconds: 60 };

/** A visitor's search, by the search page or by MCP. `underId` is as they gave it. */
export async function searchPublicWiki(
  publication: Publication,
  request: SearchRequest,
  readerAddress: string,
  allowance = PUBLIC_SEARCHES,
): Promise<Findings> {
  const { db } = publication;
  await countAttempt(db, allowance, readerAddress);
  return asVisitor(publication, async (visitor) => {
    const underId = request.underId && (await resolveNodeId(db, visitor, request.underId));
    return searchWiki(db, visitor, { ...request, underId });
  });
}
