import type { NodeLabel, WikiNode } from "@aiwiki/protocol/nodes";
import { type RawBuilder, sql } from "kysely";
import { permittedWikiId, type Reader } from "../access/permissions";
import { type Database, rowsOf } from "../../database/connect";
import { nodeAt } from "../../database/node-fragments";

export interface TreeRow extends NodeLabel {
  has_children: boolean;
}

/** The children of one node on a page's path: all of them, or those nearest to the path. */
export interface TreeLevel {
  parent: NodeLabel;
  rows: TreeRow[];
  hasEarlier: boolean;
  hasLater: boolean;
}

const ROWS = { inAll: 200, mostInLevel: 50, leastInLevel: 3 };

interface Sides {
  /** The nearest first. */
  before: TreeRow[];
  /** From the node on the path. */
  onward: TreeRow[];
}

function side(wikiId: string, which: keyof Sides, limit: number): RawBuilder<TreeRow[]> {
  const [comparison, order] = which === "before" ? ["<", "desc"] : [">=", "asc"];
  return sql`(select coalesce(json_agg(found), '[]') from (
    select c.id, c.title, coalesce((select true from nodes
      where wiki_id = ${wikiId} and parent_id = c.id and deleted_at is null order by position limit 1), false) as has_children
    from nodes c
    where c.wiki_id = ${wikiId} and c.parent_id = level.parent_id and c.deleted_at is null
      and c.position ${sql.raw(comparison)} middle.position
    order by c.position ${sql.raw(order)} limit ${limit}) found)`;
}

/** Half the room goes to each side, and what one doesn't need to the other. */
function windowOf({ before, onward }: Sides, room: number): Omit<TreeLevel, "parent"> {
  const earlier = Math.min(before.length, Math.max(Math.floor(room / 2), room - onward.length));
  return {
    rows: [...before.slice(0, earlier).reverse(), ...onward.slice(0, room - earlier)],
    hasEarlier: before.length > earlier,
    hasLater: onward.length > room - earlier,
  };
}

/** Each parent's live children around the node `throughId`, live or not, or else from the first. */
export async function readLevels(
  db: Database,
  reader: Reader,
  levels: readonly { parent: NodeLabel; throughId: string | undefined }[],
  room: number,
): Promise<TreeLevel[]> {
  const wikiId = permittedWikiId(reader, "read");
  const rows = await rowsOf(
    db,
    sql<Sides>`
    select ${side(wikiId, "before", room + 1)} as before, ${side(wikiId, "onward", room + 1)} as onward
    from unnest(${levels.map(({ parent }) => parent.id)}::uuid[], ${levels.map(({ throughId }) => throughId ?? null)}::uuid[])
      with ordinality as level (parent_id, through_id, depth), lateral (
      select coalesce((select position from ${nodeAt(wikiId, "level.through_id")} through),
        ${sql.lit(Number.MIN_SAFE_INTEGER)}) as position offset 0) middle
    order by level.depth`,
  );
  return levels.map(({ parent }, depth) => ({
    parent,
    ...windowOf(rows[depth] ?? { before: [], onward: [] }, room),
  }));
}

/** The branches from the root down to a node's children. Its size doesn't grow with the wiki's. */
export function readTreeAround(
  db: Database,
  reader: Reader,
  { id, title, path }: Pick<WikiNode, "id" | "title" | "path">,
): Promise<TreeLevel[]> {
  const parents = [...path, { id, title }];
  const share = Math.floor(ROWS.inAll / parents.length);
  return readLevels(
    db,
    reader,
    parents.map((parent, depth) => ({ parent, throughId: parents[depth + 1]?.id })),
    Math.max(ROWS.leastInLevel, Math.min(ROWS.mostInLevel, share)),
  );
}
