import type { Database } from "../../database/connect";
import type { Access } from "../access/permissions";
import { type Findings, type SearchRequest, searchWiki } from "../search/search";
import { resolveNodeId } from "./read-node";
import { readTexts } from "./versions/read-texts";

/** A member's search. `underId` is as they gave it, and snippets can draw on history. */
export async function searchTree(
  db: Database,
  access: Access,
  request: SearchRequest,
): Promise<Findings> {
  const underId = request.underId && (await resolveNodeId(db, access, request.underId));
  return searchWiki(db, access, { ...request, underId }, readTexts);
}
