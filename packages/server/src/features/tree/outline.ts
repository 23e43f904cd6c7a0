import { isShortId, shortId } from "@aiwiki/protocol/addresses";
import type { OutlineNode } from "@aiwiki/protocol/nodes";
import { permittedWikiId, type Reader } from "../access/permissions";
import { type Database, rowsOf } from "../../database/connect";
import { cutPage, invalidCursor } from "../../support/paging";
import { outlineQuery, type OutlineRequest } from "./outline-walk";
import { requireLive } from "./refusals";

export interface SizedNode extends OutlineNode {
  body_bytes: number;
}

export interface SizedOutline {
  /** The node itself, whatever the cursor. */
  top: SizedNode;
  /** Its descendants in reading order. */
  below: SizedNode[];
  next_cursor: string | null;
}

type OutlineRow = SizedNode & { deleted: boolean; resumes: boolean };

/** A page of a subtree in reading order, in one round trip. */
export async function walkOutline(
  db: Database,
  reader: Reader,
  request: OutlineRequest,
): Promise<SizedOutline> {
  const wikiId = permittedWikiId(reader, "read");
  const { nodeId, limit, cursor } = request;
  if (cursor !== undefined && !isShortId(cursor)) throw invalidCursor();
  const rows = await rowsOf(db, outlineQuery<OutlineRow>(wikiId, request));
  const first = requireLive(rows[0], nodeId);
  if (cursor !== undefined && !first.resumes) throw invalidCursor();
  const [top = first, ...rest] = rows.map(
    ({ deleted: _deleted, resumes: _resumes, ...node }) => node,
  );
  const [below, next_cursor] = cutPage(rest, limit, (last) => shortId(last.id));
  return { top, below, next_cursor };
}
