import { isUuid } from "@aiwiki/protocol/addresses";
import { NODE_LINK_PATTERN } from "@aiwiki/protocol/markdown/node-link-rules";
import type { NodeLabel } from "@aiwiki/protocol/nodes";
import { type RawBuilder, sql } from "kysely";
import { type Database, rowsOf } from "../database/connect";
import { cutPage, invalidCursor } from "../paging";
import { nodeWithId } from "./fragments";
import { requireLive } from "./refusals";

const BACKLINKS_PER_PAGE = 100;
const FIRST_UUID = "00000000-0000-0000-0000-000000000000";

export interface Backlinks {
  backlinks: NodeLabel[];
  next_cursor: string | null;
}

/** The live nodes that link to `nodes n`, one more than a page of them, for `cutBacklinks`. */
export function backlinksOf(after = FIRST_UUID): RawBuilder<NodeLabel[]> {
  return sql`(select coalesce(json_agg(found order by id), '[]') from (
    select source.id, source.title
    from links l, lateral (select * from nodes where id = l.source_node_id offset 0) source
    where l.wiki_id = n.wiki_id and l.target_node_id = n.id and l.source_node_id > ${after}
      and source.id <> n.id and source.deleted_at is null
    order by l.source_node_id limit ${sql.lit(BACKLINKS_PER_PAGE + 1)}) found)`;
}

export function cutBacklinks(found: NodeLabel[]): Backlinks {
  const [page, next_cursor] = cutPage(found, BACKLINKS_PER_PAGE, (last) => last.id);
  return { backlinks: page.sort((a, b) => a.title.localeCompare(b.title)), next_cursor };
}

export async function listBacklinks(
  db: Database,
  wikiId: string,
  nodeId: string,
  cursor?: string,
): Promise<Backlinks> {
  if (cursor !== undefined && !isUuid(cursor)) throw invalidCursor();
  const [row] = await rowsOf(
    db,
    sql<NodeLabel & { deleted: boolean; found: NodeLabel[] }>`
    select id, title, deleted_at is not null as deleted, ${backlinksOf(cursor)} as found
    from ${nodeWithId(wikiId, nodeId)} n`,
  );
  return cutBacklinks(requireLive(row, nodeId).found);
}

/** Everything in these texts that could be a link's target. It needs no parse, and so includes code. */
export function possibleTargets(texts: readonly string[]): string[] {
  const targets = new Set<string>();
  for (const text of texts) {
    for (const [, target = ""] of text.matchAll(NODE_LINK_PATTERN))
      targets.add(target.toLowerCase());
  }
  return [...targets];
}

/** The titles of those among `targets` that are live nodes of this wiki, by uuid. */
export async function readLinkTitles(
  db: Database,
  wikiId: string,
  targets: readonly string[],
): Promise<Record<string, string>> {
  const ids = targets.filter(isUuid);
  if (ids.length === 0) return {};
  const rows = await rowsOf(
    db,
    sql<NodeLabel>`
    select n.id, n.title from unnest(${ids}::uuid[]) as target,
      lateral (select * from nodes where id = target offset 0) n
    where n.wiki_id = ${wikiId} and n.deleted_at is null`,
  );
  return Object.fromEntries(rows.map(({ id, title }) => [id, title]));
}
