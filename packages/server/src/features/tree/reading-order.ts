import { WikiError } from "@aiwiki/protocol/errors";
import { LIMITS } from "@aiwiki/protocol/limits";
import type { NodeLabel, WikiNode } from "@aiwiki/protocol/nodes";
import { sql } from "kysely";
import { permittedWikiId, type Reader } from "../access/permissions";
import { type Database, rowsOf } from "../../database/connect";
import { childrenOf, nodeAt } from "../../database/node-fragments";
import { type SizedNode, walkOutline } from "./outline";

// Reading order is a node, then its children's subtrees in turn.

export interface ArticleSize {
  nodes: number;
  bytes: number;
}

const ARTICLE: ArticleSize = { nodes: 60, bytes: LIMITS.bodyBytes };

/** A node's descendants, where the subtree is small enough to read straight through on one page. */
export async function wholeArticle(
  db: Database,
  reader: Reader,
  nodeId: string,
  most = ARTICLE,
): Promise<SizedNode[] | null> {
  const request = { nodeId, depth: LIMITS.treeDepth, limit: most.nodes - 1 };
  const { top, below, next_cursor } = await walkOutline(db, reader, request);
  const bytes = below.reduce((total, node) => total + node.body_bytes, top.body_bytes);
  return next_cursor === null && bytes <= most.bytes ? below : null;
}

export interface Neighbours {
  /** The largest page that ends where the node begins. For a first child, its parent. */
  previous: NodeLabel | null;
  /** The first node after its subtree. */
  following: NodeLabel | null;
}

interface NeighbourRow {
  /** The sibling before the node, that one's last child, and so on down to a leaf. */
  endings: NodeLabel[];
  following: NodeLabel | null;
}

async function largestWhole(
  db: Database,
  reader: Reader,
  endings: readonly NodeLabel[],
): Promise<NodeLabel | undefined> {
  for (const node of endings.slice(0, -1)) {
    if (await wholeArticle(db, reader, node.id).catch(unlessGone)) return node;
  }
  return endings.at(-1);
}

/** A neighbour that was deleted this instant is no fault of the page that was asked for. */
export function unlessGone(error: unknown): null {
  if (error instanceof WikiError && error.code === "node_deleted") return null;
  throw error;
}

export async function readNeighbours(
  db: Database,
  reader: Reader,
  node: Pick<WikiNode, "id" | "path">,
): Promise<Neighbours> {
  const wikiId = permittedWikiId(reader, "read");
  const parent = node.path.at(-1);
  if (!parent) return { previous: null, following: null };
  const upwards = [...node.path.slice(1), node].map(({ id }) => id).reverse();
  const [row] = await rowsOf(
    db,
    sql<NeighbourRow>`
    with recursive ending as (
      select sibling.*, 0 as depth from (select ${node.id}::uuid as id) asked, ${nodeAt(wikiId, "asked.id")} n, lateral (
        select id, title from nodes
        where wiki_id = ${wikiId} and parent_id = n.parent_id and position < n.position and deleted_at is null
        order by position desc limit 1) sibling
      union all
      select child.*, ending.depth + 1 from ending, lateral (
        select id, title from nodes where wiki_id = ${wikiId} and parent_id = ending.id and deleted_at is null
        order by position desc limit 1) child)
    select
      (select coalesce(json_agg(json_build_object('id', id, 'title', title) order by depth), '[]') from ending) as endings,
      (select to_json(sibling)
        from unnest(${upwards}::uuid[]) with ordinality as up (id, height), ${nodeAt(wikiId, "up.id")} n, lateral (
          select id, title from nodes
          where wiki_id = ${wikiId} and parent_id = n.parent_id and position > n.position and deleted_at is null
          order by position limit 1) sibling
        order by up.height limit 1) as following`,
  );
  return {
    previous: (await largestWhole(db, reader, row?.endings ?? [])) ?? parent,
    following: row?.following ?? null,
  };
}

/** A node's first child that has children itself. */
export async function firstBranch(
  db: Database,
  reader: Reader,
  nodeId: string,
): Promise<NodeLabel | undefined> {
  const wikiId = permittedWikiId(reader, "read");
  const [branch] = await rowsOf(
    db,
    sql<NodeLabel>`
    select child.id, child.title
    from (select ${nodeId}::uuid as id) asked, ${childrenOf(wikiId, "asked.id")} child, lateral (
      select from nodes where wiki_id = ${wikiId} and parent_id = child.id and deleted_at is null
      order by position limit 1) grandchild
    where child.deleted_at is null order by child.position limit 1`,
  );
  return branch;
}
