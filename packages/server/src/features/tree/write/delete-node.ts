import { WikiError } from "@aiwiki/protocol/errors";
import type { OperationOf } from "@aiwiki/protocol/operations";
import { sql } from "kysely";
import { rowsOf } from "../../../database/connect";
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
