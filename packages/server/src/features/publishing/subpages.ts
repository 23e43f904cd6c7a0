import type { NodeLabel } from "@aiwiki/protocol/nodes";
import { sql } from "kysely";
import { permittedWikiId, type Reader } from "../access/permissions";
import { type Database, rowsOf } from "../../database/connect";
import { nodeAt } from "../../database/node-fragments";
import { invalidCursor } from "../../support/paging";
import { possibleTargets, readLinkTitles } from "../links/link-targets";
import { walkOutline } from "../tree/outline";
import { summariesJob } from "./summary";

export interface Subpage extends NodeLabel {
  summary: string;
  child_count: number;
  /** The first of them. */
  children: NodeLabel[];
}

export interface Subpages {
  entries: Subpage[];
  next_cursor: string | null;
}

const ENTRIES = 100;
/** Bodies are read whole or not at all, since one that is cut short could show what it hides. */
const SUMMARISED_BYTES = 400_000;
const CHILDREN = { inAll: 300, most: 30, least: 6 };

export async function summarise(db: Database, reader: Reader, bodies: string[]): Promise<string[]> {
  return summariesJob(bodies, await readLinkTitles(db, reader, possibleTargets(bodies)));
}

/** A batch of a node's children, as a large page lists them. */
export async function readSubpages(
  db: Database,
  reader: Reader,
  nodeId: string,
  cursor?: string,
): Promise<Subpages> {
  const wikiId = permittedWikiId(reader, "read");
  const request = { nodeId, depth: 1, limit: ENTRIES, cursor };
  const { below, next_cursor } = await walkOutline(db, reader, request);
  if (cursor !== undefined && below.length === 0) throw invalidCursor();
  const bytes = below.reduce((total, { body_bytes }) => total + body_bytes, 0);
  const branches = below.filter(({ child_count }) => child_count > 0).length;
  const share = Math.min(CHILDREN.most, Math.floor(CHILDREN.inAll / branches));
  const rows = await rowsOf(
    db,
    sql<Omit<Subpage, "summary"> & { body: string }>`
    select n.id, n.title, wanted.child_count, case when ${bytes <= SUMMARISED_BYTES} then n.body_md else '' end as body,
      (select coalesce(json_agg(child), '[]') from (
        select id, title from nodes where wiki_id = ${wikiId} and parent_id = n.id and deleted_at is null
        order by position limit ${share < CHILDREN.least ? 0 : share}) child) as children
    from unnest(${below.map(({ id }) => id)}::uuid[], ${below.map(({ child_count }) => child_count)}::int[])
      with ordinality as wanted (id, child_count, place), ${nodeAt(wikiId, "wanted.id")} n
    order by wanted.place`,
  );
  const bodies = rows.map(({ body }) => body);
  const summaries = await summarise(db, reader, bodies);
  const entries = rows.map(({ body: _body, ...row }, index) => ({
    ...row,
    summary: summaries[index] ?? "",
  }));
  return { entries, next_cursor };
}
