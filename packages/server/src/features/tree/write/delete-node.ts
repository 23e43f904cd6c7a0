import { WikiError } from "@aiwiki/protocol/errors";
import type { OperationOf } from "@aiwiki/protocol/operations";
import { sql } from "kysely";
import { rowsOf } from "../../../database/connect";
import { backlinkCount } from "../../../database/merge-fragments";
import type { LockedWiki } from "../../transactions/wiki-lock";
import { nameOf } from "../refusals";
import type { WorkingTree, WorkingNode } from "./working-tree";
import type { Effect } from "./effect";

/** The node and the nodes below it that share its fate: live with it, or deleted with it. Parents come first. */
export async function subtreeIds(
  tree: WorkingTree,
  node: WorkingNode,
  limit: number | null = null,
): Promise<string[]> {
  await tree.log.flush();
  const { db, wikiId } = tree.wiki;
  const rows = await rowsOf(
    db,
    sql<{ id: string }>`
    with recursive subtree as (
      select id, deleted_with from nodes where wiki_id = ${wikiId} and id = ${node.id}
      union all
      select child.* from subtree, lateral (
        select id, deleted_with from nodes
        where wiki_id = ${wikiId} and parent_id = subtree.id and deleted_with is not distinct from subtree.deleted_with
        order by position offset 0) child)
    select id from subtree limit ${limit}`,
  );
  return rows.map(({ id }) => id);
}

export async function deleteNode(
  tree: WorkingTree,
  node: WorkingNode,
  { recursive }: OperationOf<"delete">,
): Promise<Effect> {
  if (node.parent_id === null)
    throw new WikiError(
      "root_node",
      "The root cannot be deleted. Rewrite it, or delete its children.",
    );
  const ids = await subtreeIds(tree, node, recursive ? null : 2);
  if (ids.length > 1 && !recursive) {
    throw new WikiError(
      "has_children",
      `${nameOf(node)} has children. Move them first, or set recursive to true to delete them too.`,
    );
  }
  await tree.reshape(ids.map((id) => ({ id, op: "delete", deletedWith: node.id })));
  return { changed: true, descendants: ids.length - 1 || undefined };
}

/** How many links from live nodes lead into each of these deleted subtrees, once the change is saved. */
export async function countBrokenLinks(
  { db, wikiId }: LockedWiki,
  topIds: readonly string[],
): Promise<Map<string, number>> {
  if (topIds.length === 0) return new Map();
  const rows = await rowsOf(
    db,
    sql<{ id: string; links: number }>`
    select top.id, sum(${backlinkCount(wikiId, "gone.id")})::int as links
    from unnest(${topIds}::uuid[]) as top (id), lateral (
      select id from nodes where wiki_id = ${wikiId} and deleted_with = top.id offset 0) gone
    group by top.id`,
  );
  return new Map(rows.map(({ id, links }) => [id, links]));
}
