import { LIMITS } from "@aiwiki/protocol/limits";
import type { OperationOf } from "@aiwiki/protocol/operations";
import { createBreather } from "../../../support/breather";
import { tooDeep } from "../refusals";
import type { Effect } from "./effect";
import { toStoredBody } from "./body";
import type { WorkingTree, WorkingNode } from "./working-tree";
import { linkByName } from "./link-by-name";
import type { NewNode } from "./new-nodes";
import { readSlot } from "./placement";
import { freePosition, type Slot } from "./positions";
import type { Step } from "./step";

/** Gives the new node, and the targets of its links. */
export async function createNode(
  tree: WorkingTree,
  { id, title, body }: NewNode,
  parent: WorkingNode,
  slot: Slot,
  details: Pick<Step, "checksTitle" | "partOf">,
): Promise<{ node: WorkingNode; targets: string[] }> {
  const ancestor_ids = [parent.id, ...parent.ancestor_ids];
  if (ancestor_ids.length > LIMITS.treeDepth) throw tooDeep();
  const place = { parent_id: parent.id, position: await freePosition(tree, parent, slot) };
  const { body_md, links, targets } = await toStoredBody(tree, body);
  const text = { title, body_md };
  const node = await tree.create(
    {
      id,
      ...place,
      ...text,
      version: 1,
      deleted: false,
      survivor: null,
      ancestor_ids,
      last_position: 0,
    },
    { id, op: "create", text, links, place: { ...place, followed: null }, ...details },
  );
  return { node, targets };
}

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
  const topParent = await tree.nodeNamed(parentId);
  const topSlot = await readSlot(tree, topParent, operation);
  const breathe = createBreather();
  const added: WorkingNode[] = [];
  const allTargets: string[] = [];

  for (const section of newNodes) {
    const parent = (section.parent === null ? undefined : added[section.parent]) ?? topParent;
    const isTop = parent === topParent;
    const linked = { ...section, body: await linkByName(tree, "", section.body) };
    const { node, targets } = await createNode(tree, linked, parent, isTop ? topSlot : "last", {
      checksTitle: isTop,
    });
    added.push(node);
    allTargets.push(...targets);
    await breathe();
  }
  return { changed: true, descendants: added.length - 1 || undefined, targets: allTargets };
}
