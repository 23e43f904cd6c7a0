import { WikiError } from "@aiwiki/protocol/errors";
import type { OperationOf } from "@aiwiki/protocol/operations";
import type { Tables } from "../../database/tables";
import { nameOf, versionNotFound } from "../refusals";
import { subtreeIds } from "./delete-node";
import type { Draft, DraftNode } from "./draft";
import type { Effect } from "./effect";
import { isWithin, placeUnder, type Slot } from "./placement";
import type { Step } from "./step";
import { type StepFromStore, withStoredText } from "./stored-text";

type OldPlace = Pick<Tables["node_versions"], "moved" | "snapshot_parent_id" | "snapshot_after_id">;

async function slotAfter(
  draft: Draft,
  parent: DraftNode,
  followedId: string | null,
): Promise<Slot> {
  if (followedId === null) return "first";
  const followed = await draft.anyNode(followedId);
  return followed.parent_id === parent.id ? { side: "after", siblingId: followed.id } : "last";
}

/** Where the node goes: back to where a move took it from, and to the root if its parent is gone. */
async function restoredPlace(draft: Draft, node: DraftNode, old: OldPlace): Promise<Step["place"]> {
  const oldParent =
    old.moved && old.snapshot_parent_id ? await draft.anyNode(old.snapshot_parent_id) : undefined;
  const goesBack = oldParent !== undefined && !isWithin(oldParent, node);
  const parent = goesBack ? oldParent : node.parent_id && (await draft.anyNode(node.parent_id));
  if (!parent) return undefined;
  if (parent.deleted) return placeUnder(draft, node, await draft.node(draft.wiki.rootId), "last");
  return goesBack
    ? placeUnder(draft, node, parent, await slotAfter(draft, parent, old.snapshot_after_id))
    : undefined;
}

export async function restoreNode(
  draft: Draft,
  node: DraftNode,
  { version }: OperationOf<"restore">,
): Promise<Effect> {
  if (version === 0) {
    throw new WikiError(
      "not_restorable",
      `Version 0 is ${nameOf(node)} before it existed. Restore a later version, or delete the node.`,
    );
  }
  await draft.log.flush();
  const { db, wikiId } = draft.wiki;
  const old = await db
    .selectFrom("node_versions")
    .select(["moved", "snapshot_parent_id", "snapshot_after_id"])
    .where("wiki_id", "=", wikiId)
    .where("node_id", "=", node.id)
    .where("version", "=", version)
    .executeTakeFirst();
  if (!old) throw versionNotFound(node, version);

  const below = node.deleted ? (await subtreeIds(draft, node)).slice(1) : [];
  // An undo can move a node as it deletes it. It comes back where it lies, as the Deleted list says.
  const isRevival = node.deleted && version === node.version - 1;
  const place = await restoredPlace(draft, node, { ...old, moved: old.moved && !isRevival });
  const steps: StepFromStore[] = [
    { step: { id: node.id, op: "restore", place, deletedWith: null }, textFrom: version },
    ...below.map((id): StepFromStore => ({
      step: { id, op: "restore", deletedWith: null },
      textFrom: "current",
    })),
  ];
  await draft.reshape(withStoredText(db, steps));
  node.title = (await draft.node(node.id)).title;
  return { changed: true, descendants: below.length || undefined };
}
