import type { NodeLabel, OutlineNode, WikiNode } from "@aiwiki/protocol/nodes";
import { sql } from "kysely";
import { type Database, rowsOf } from "../database/connect";
import { childCount, namedActor, nodeWithId, pathTo } from "../database/node-fragments";
import { backlinksOf, cutBacklinks } from "./links";
import { requireLive } from "./refusals";

export type ChildNode = Pick<OutlineNode, "id" | "title" | "version" | "child_count">;

type NodeRow = Omit<WikiNode, "backlinks_cursor"> & { deleted: boolean; children: ChildNode[] };

/** A node with its first `childLimit` children, in one round trip. */
export async function readNodeWithChildren(
  db: Database,
  wikiId: string,
  nodeId: string,
  childLimit: number,
): Promise<{ node: WikiNode; children: ChildNode[] }> {
  const [row] = await rowsOf(
    db,
    sql<NodeRow>`
    select n.id, n.parent_id, n.title, n.body_md, n.version, n.updated_at, n.deleted_at is not null as deleted,
      ${namedActor("n.updated_by_kind", "n.updated_by_id")} as updated_by,
      ${pathTo(wikiId, "n.parent_id")} as path, ${childCount(wikiId, "n.id")} as child_count, ${backlinksOf(wikiId)} as backlinks,
      (select coalesce(json_agg(child), '[]') from (
        select c.id, c.title, c.version, ${childCount(wikiId, "c.id")} as child_count from nodes c
        where c.wiki_id = ${wikiId} and c.parent_id = n.id and c.deleted_at is null order by c.position limit ${childLimit}) child) as children
    from ${nodeWithId(wikiId, nodeId)} n`,
  );
  const { deleted: _deleted, children, ...node } = requireLive(row, nodeId);
  const { backlinks, next_cursor } = cutBacklinks(node.backlinks);
  return { node: { ...node, backlinks, backlinks_cursor: next_cursor }, children };
}

export async function readNode(db: Database, wikiId: string, nodeId: string): Promise<WikiNode> {
  return (await readNodeWithChildren(db, wikiId, nodeId, 0)).node;
}

/** The uuid of the live node that has this uuid or short id. */
export async function resolveNodeId(db: Database, wikiId: string, nodeId: string): Promise<string> {
  const [row] = await rowsOf(
    db,
    sql<NodeLabel & { deleted: boolean }>`
    select id, title, deleted_at is not null as deleted from ${nodeWithId(wikiId, nodeId)} n`,
  );
  return requireLive(row, nodeId).id;
}

/** The wiki that holds a node, whoever asks. The caller checks access to it. */
export async function wikiOfNode(db: Database, nodeId: string): Promise<string | undefined> {
  // The one lookup that knows no wiki. `uuid_send` keeps all others from the index `nodes_by_id`, and
  // ordering a range by it keeps this one from any other index.
  const [row] = await rowsOf(
    db,
    sql<{ wiki_id: string }>`
    select wiki_id from nodes where uuid_send(id) >= uuid_send(${nodeId}) and uuid_send(id) <= uuid_send(${nodeId})
    order by uuid_send(id) limit 1`,
  );
  return row?.wiki_id;
}
