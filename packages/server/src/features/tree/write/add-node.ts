import { LIMITS } from "@aiwiki/protocol/limits";
import type { OperationOf } from "@aiwiki/protocol/operations";
import { createBreather } from "../../../support/breather";
import { tooDeep } from "../refusals";
import type { Effect } from "./effect";
import { toStoredBody } from "./body";
import type { WorkingTree, WorkingNode } from "./working-tree";
import type { NewNode } from "./new-nodes";
import { readSlot } from "./placement";
import { freePosition } from "./positions";

/** Adds a node, or the nodes of a split document, of which the first is the top. */
export async function addNodes(
  tree: WorkingTree,
  operation: OperationOf<"add">,
  newNodes: readonly NewNode[],
): Promise<Effect> {
  const siblingId = operation.after_id ?? operation.before_id;
  // A sibling alone says where the node goes.
  const parentId =
    operation.parent_id ??
    (siblingId && (await tree.node(siblingId)).parent_id) ??
    tree.wiki.rootId;
  const topParent = await tree.node(parentId);
  const topSlot = await readSlot(tree, topParent, operation);
  const breathe = createBreather();
  const added: WorkingNode[] = [];
  const allTargets: string[] = [];

  for (const { id, title, body, parent: parentIndex } of newNodes) {
    const parent = (parentIndex === null ? undefined : added[parentIndex]) ?? topParent;
    const ancestor_ids = [parent.id, ...parent.ancestor_ids];
    if (ancestor_ids.length > LIMITS.treeDepth) throw tooDeep();
    const isTop = parent === topParent;
    const position = await freePosition(tree, parent, isTop ? topSlot : "last");
    const { body_md, links, targets } = await toStoredBody(tree, body);
    const node = {
      id,
      parent_id: parent.id,
      position,
      title,
      body_md,
      version: 1,
      deleted: false,
      ancestor_ids,
      last_position: 0,
    };
    const place = { parent_id: parent.id, position, followed: null };
    const created = await tree.create(node, {
      id,
      op: "create",
      text: { title, body_md },
      links,
      place,
      checksTitle: isTop,
    });
    added.push(created);
    allTargets.push(...targets);
    await breathe();
  }
  return { changed: true, descendants: added.length - 1 || undefined, targets: allTargets };
}
