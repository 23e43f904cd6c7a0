import { WikiError } from "@aiwiki/protocol/errors";
import type { OperationOf } from "@aiwiki/protocol/operations";
import type { Tables } from "../../../database/tables";
import { nameOf, versionNotFound } from "../refusals";
import { subtreeIds } from "./delete-node";
import type { WorkingTree, WorkingNode } from "./working-tree";
import type { Effect } from "./effect";
import { isWithin, placeUnder } from "./placement";
import type { Slot } from "./positions";
import type { Step } from "./step";
import { type StepFromStore, withStoredText } from "./stored-text";

type OldPlace = Pick<Tables["node_versions"], "moved" | "snapshot_parent_id" | "snapshot_after_id">;

async function slotAfter(
  tree: WorkingTree,
  parent: WorkingNode,
  followedId: string | null,
): Promise<Slot> {
  if (followedId === null) return "first";
  const followed = await tree.anyNode(followedId);
  return followed.parent_id === parent.id ? { side: "after", sibling: followed } : "last";
}

/** Where the node goes: back to where a move took it from, and to the root if its parent is gone. */
async function restoredPlace(
  tree: WorkingTree,
  node: WorkingNode,
  old: OldPlace,
): Promise<Step["place"]> {
  const oldParent =
    old.moved && old.snapshot_parent_id ? await tree.anyNode(old.snapshot_parent_id) : undefined;
  const goesBack = oldParent !== undefined && !isWithin(oldParent, node);
  const parent = goesBack ? oldParent : node.parent_id && (await tree.anyNode(node.parent_id));
  if (!parent) return undefined;
  if (parent.deleted) return placeUnder(tree, node, await tree.node(tree.wiki.rootId), "last");
  return goesBack
    ? placeUnder(tree, node, parent, await slotAfter(tree, parent, old.snapshot_after_id))
    : undefined;
}

export async function restoreNode(
  tree: WorkingTree,
  node: WorkingNode,
  { version }: OperationOf<"restore">,
): Promise<Effect> {
  if (version === 0) {
    throw new WikiError(
      "not_restorable",
      `Version 0 is ${nameOf(node)} before it existed. Restore a later version, or delete the node.`,
    );
  }
  await tree.log.flush();
  const { db, wikiId } = tree.wiki;
  const old = await db
    .selectFrom("node_versions")
    .select(["moved", "snapshot_parent_id", "snapshot_after_id"])
    .where("wiki_id", "=", wikiId)
    .where("node_id", "=", node.id)
    .where("version", "=", version)
    .executeTakeFirst();
  if (!old) throw versionNotFound(node, version);

  const below = node.deleted ? (await subtreeIds(tree, node)).slice(1) : [];
  // An undo can move a node as it deletes it. It comes back where it lies, as the Deleted list says.
  const isRevival = node.deleted && version === node.version - 1;
  const place = await restoredPlace(tree, node, { ...old, moved: old.moved && !isRevival });
  const steps: StepFromStore[] = [
    { step: { id: node.id, op: "restore", place, deletedWith: null }, textFrom: version },
    ...below.map((id): StepFromStore => ({
      step: { id, op: "restore", deletedWith: null },
      textFrom: "current",
    })),
  ];
  await tree.reshape(withStoredText(tree.wiki, steps));
  node.title = (await tree.node(node.id)).title;
  return { changed: true, descendants: below.length || undefined };
}
