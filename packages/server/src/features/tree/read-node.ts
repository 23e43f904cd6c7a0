import type { NodeLabel, OutlineNode, WikiNode } from "@aiwiki/protocol/nodes";
import { sql } from "kysely";
import { permittedWikiId, type Reader } from "../access/permissions";
import { type Database, rowsOf } from "../../database/connect";
import { nodeToRead } from "../../database/merge-fragments";
import { childCount, isInLockedSubtree, namedActor, pathTo } from "../../database/node-fragments";
import { backlinksOf, cutBacklinks } from "./links";
import { requireLive } from "./refusals";

export type ChildNode = Pick<OutlineNode, "id" | "title" | "version" | "child_count" | "locked">;

type NodeRow = Omit<WikiNode, "backlinks_cursor"> & { deleted: boolean; children: ChildNode[] };

/** A node with its first `childLimit` children, in one round trip. */
export async function readNodeWithChildren(
  db: Database,
  reader: Reader,
  nodeId: string,
  childLimit: number,
): Promise<{ node: WikiNode; children: ChildNode[] }> {
  const wikiId = permittedWikiId(reader, "read");
  const [row] = await rowsOf(
    db,
    sql<NodeRow>`
    select n.id, n.parent_id, n.title, n.body_md, n.version, n.updated_at, n.deleted_at is not null as deleted,
      ${namedActor("n.updated_by_kind", "n.updated_by_id")} as updated_by,
      coalesce(n.lock, 'none') as lock, n.lock is not null or is_guarded as locked,
      ${pathTo(wikiId, "n.parent_id")} as path, ${childCount(wikiId, "n.id")} as child_count, ${backlinksOf(wikiId)} as backlinks,
      (select coalesce(json_agg(child), '[]') from (
        select c.id, c.title, c.version, ${childCount(wikiId, "c.id")} as child_count,
          c.lock is not null or n.lock is not distinct from 'subtree' or is_guarded as locked
        from nodes c
        where c.wiki_id = ${wikiId} and c.parent_id = n.id and c.deleted_at is null order by c.position limit ${childLimit}) child) as children
    from ${nodeToRead(wikiId, nodeId)} n, lateral (select ${isInLockedSubtree(wikiId, "n.parent_id")} as is_guarded offset 0) guard`,
  );
  const { deleted: _deleted, children, ...node } = requireLive(row, nodeId);
  const { backlinks, next_cursor } = cutBacklinks(node.backlinks);
  return { node: { ...node, backlinks, backlinks_cursor: next_cursor }, children };
}

export async function readNode(db: Database, reader: Reader, nodeId: string): Promise<WikiNode> {
  return (await readNodeWithChildren(db, reader, nodeId, 0)).node;
}

/** The uuid of the live node to which this uuid or short id leads. */
export async function resolveNodeId(db: Database, reader: Reader, nodeId: string): Promise<string> {
  const wikiId = permittedWikiId(reader, "read");
  const [row] = await rowsOf(
    db,
    sql<NodeLabel & { deleted: boolean }>`
    select id, title, deleted_at is not null as deleted from ${nodeToRead(wikiId, nodeId)} n`,
  );
  return requireLive(row, nodeId).id;
}
