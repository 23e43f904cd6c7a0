import { WikiError } from "@aiwiki/protocol/errors";
import type { OperationOf } from "@aiwiki/protocol/operations";
import { nameOf } from "../refusals";
import type { Draft, DraftNode } from "./draft";
import type { Effect } from "./effect";
import { isWithin, placeUnder, readSlot } from "./placement";

export async function moveNode(
  draft: Draft,
  node: DraftNode,
  operation: OperationOf<"move">,
): Promise<Effect> {
  if (node.parent_id === null)
    throw new WikiError("root_node", "The root cannot be moved. Move its children instead.");
  const parent = await draft.node(operation.parent_id);
  if (isWithin(parent, node)) {
    throw new WikiError(
      "illegal_move",
      `${nameOf(node)} cannot go under ${nameOf(parent)}, which is itself or inside it. Choose a parent outside it, or move that one out first.`,
    );
  }
  const place = await placeUnder(draft, node, parent, await readSlot(draft, parent, operation));
  if (place) await draft.reshape([{ id: node.id, op: "move", place }]);
  return { changed: place !== undefined };
}
