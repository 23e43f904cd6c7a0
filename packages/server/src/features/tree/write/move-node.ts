import { WikiError } from "@aiwiki/protocol/errors";
import type { OperationOf } from "@aiwiki/protocol/operations";
import { nameOf } from "../refusals";
import type { WorkingTree, WorkingNode } from "./working-tree";
import type { Effect } from "./effect";
import { isWithin, placeUnder, readSlot } from "./placement";

export async function moveNode(
  tree: WorkingTree,
  node: WorkingNode,
  operation: OperationOf<"move">,
): Promise<Effect> {
  if (node.parent_id === null)
    throw new WikiError("root_node", "The root cannot be moved. Move its children instead.");
  const parent = await tree.nodeNamed(operation.parent_id);
  if (isWithin(parent, node)) {
    throw new WikiError(
      "illegal_move",
      `${nameOf(node)} cannot go under ${nameOf(parent)}, which is itself or inside it. Choose a parent outside it, or move that one out first.`,
    );
  }
  const place = await placeUnder(tree, node, parent, await readSlot(tree, parent, operation));
  if (place) await tree.reshape([{ id: node.id, op: "move", place }]);
  return { changed: place !== undefined };
}
