import { WikiError } from "@aiwiki/protocol/errors";
import { LIMITS } from "@aiwiki/protocol/limits";
import type { OperationOf } from "@aiwiki/protocol/operations";
import { sql } from "kysely";
import { rowsOf } from "../../../database/connect";
import { nameOf, tooDeep } from "../refusals";
import type { Effect } from "./effect";
import { joinJob } from "./join-bodies";
import { isWithin, subtreeHeight } from "./placement";
import { freePosition } from "./positions";
import type { Step } from "./step";
import type { WorkingNode, WorkingTree } from "./working-tree";

/** The steps that put a node's live children last under another, in their order. */
async function handOverChildren(
  tree: WorkingTree,
  from: WorkingNode,
  to: WorkingNode,
): Promise<Step[]> {
  await tree.log.flush();
  const { db, wikiId } = tree.wiki;
  const children = await rowsOf(
    db,
    sql<{ id: string; deleted: boolean; height: number }>`
    select id, deleted_at is not null as deleted,
      case when ${to.ancestor_ids.length > from.ancestor_ids.length} then ${subtreeHeight(wikiId)} else 0 end as height
    from nodes n where wiki_id = ${wikiId} and parent_id = ${from.id} order by position`,
  );
  const steps: Step[] = [];
  // By the time a child leaves, only deleted ones stand before it.
  let followed: string | null = null;
  for (const { id, deleted, height } of children) {
    if (deleted) {
      followed = id;
      continue;
    }
    if (to.ancestor_ids.length + 1 + height > LIMITS.treeDepth) throw tooDeep();
    const position = await freePosition(tree, to, "last");
    steps.push({
      id,
      op: "move",
      place: { parent_id: to.id, position, followed },
      partOf: "merge",
    });
  }
  return steps;
}

/** Gives a node's body and children to another, and deletes it so that its id leads there. */
export async function mergeNode(
  tree: WorkingTree,
  node: WorkingNode,
  { into_id, drop_body }: OperationOf<"merge">,
): Promise<Effect> {
  if (node.parent_id === null)
    throw new WikiError(
      "root_node",
      "The root cannot be merged away. Merge the other node into it.",
    );
  const survivor = await tree.node(into_id);
  if (isWithin(survivor, node)) {
    throw new WikiError(
      "illegal_move",
      `${nameOf(node)} cannot be merged into ${nameOf(survivor)}, which is itself or inside it. Merge the lower node into the higher one.`,
    );
  }
  const { id, title, body_md: before } = survivor;
  const body_md = drop_body ? before : await joinJob(before, node.body_md);
  const moves = await handOverChildren(tree, node, survivor);
  // It gets a version even if its text stays, so that its lock, its history and an undo all see the merge.
  const bodyBefore = body_md === before ? undefined : before;
  await tree.edit(survivor, {
    id,
    op: "rewrite",
    text: { title, body_md },
    bodyBefore,
    partOf: "merge",
  });
  await tree.reshape([
    ...moves,
    { id: node.id, op: "delete", deletedWith: node.id, mergedInto: id, partOf: "merge" },
  ]);
  return { changed: true, node: survivor, descendants: moves.length || undefined };
}
