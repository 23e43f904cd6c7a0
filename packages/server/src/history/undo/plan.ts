import type { SkipReason } from "@aiwiki/protocol/history";
import type { PastStep, Scene, SceneNode } from "./scene";

/** How one node goes back to its state before the changes. */
export interface Reversal {
  node: SceneNode;
  /** The steps that are taken back, oldest first. */
  steps: PastStep[];
  first: PastStep;
  /** Its parent before them. */
  oldParentId: string | null;
}

// The group of nodes that are deleted because they had not been added yet.
const NOT_YET_ADDED = "not yet added";

/** The steps since the first one to undo, less those that an undo has cancelled, or why the node is skipped. */
function standingSteps(
  steps: readonly PastStep[],
  revisions: ReadonlySet<number>,
): PastStep[] | SkipReason {
  const firstVersion = steps[0]?.version ?? 0;
  const standing: PastStep[] = [];
  let cancelledFrom = Infinity;
  for (const step of steps.toReversed()) {
    if (step.version >= cancelledFrom) continue;
    if (step.reverts_to !== null && step.reverts_to > firstVersion) cancelledFrom = step.reverts_to;
    else if (revisions.has(step.revision)) standing.push(step);
    else return step.reverts_to === null ? "changed_since" : "already_undone";
  }
  return standing.reverse();
}

/** Decides which nodes an undo returns, and where each ends up. It reads and writes nothing. */
export class UndoPlan {
  readonly reversals = new Map<string, Reversal>();
  readonly skipped: { node: SceneNode; reason: SkipReason }[] = [];
  readonly #scene: Scene;

  constructor(scene: Scene) {
    this.#scene = scene;
    for (const [id, allSteps] of scene.steps) {
      const node = this.#node(id);
      const steps = standingSteps(allSteps, scene.revisions);
      if (typeof steps === "string") this.skipped.push({ node, reason: steps });
      else if (steps[0]) {
        const oldParentId = steps.find(({ moved }) => moved)?.snapshot_parent_id ?? node.parent_id;
        this.reversals.set(id, { node, steps, first: steps[0], oldParentId });
      }
    }
    // Skipping one node can strand another, so this goes on until a pass skips none.
    for (let before = -1; before !== this.skipped.length;) {
      before = this.skipped.length;
      this.#keepParentsOfLiveNodes();
      this.#breakCycles();
    }
  }

  /** The old parent, or the root where that one is deleted and stays so. */
  parentAfter(id: string): string | null {
    const reversal = this.reversals.get(id);
    if (!reversal) return this.#node(id).parent_id;
    const { oldParentId } = reversal;
    const isGone =
      oldParentId !== null &&
      this.#node(oldParentId).deleted_with !== null &&
      this.#isDeletedAfter(oldParentId);
    return isGone && !this.#isDeletedAfter(id) ? this.#scene.rootId : oldParentId;
  }

  /** The top of the subtree with which the node is deleted after the undo, or null if it is live. */
  deletedWithAfter(id: string): string | null {
    const group = this.#groupAfter(id);
    if (group === null || !this.reversals.has(id)) return group;
    const parentId = this.parentAfter(id);
    const joinsParent = group !== id && parentId !== null && this.#groupAfter(parentId) === group;
    return joinsParent ? this.deletedWithAfter(parentId) : id;
  }

  #node(id: string): SceneNode {
    const node = this.#scene.nodes.get(id);
    if (!node) throw new Error("An undo's scene lacks a node");
    return node;
  }

  #groupAfter(id: string): string | null {
    const first = this.reversals.get(id)?.first;
    if (!first) return this.#node(id).deleted_with;
    return first.op === "create" ? NOT_YET_ADDED : first.snapshot_deleted_with;
  }

  #isDeletedAfter(id: string): boolean {
    return this.#groupAfter(id) !== null;
  }

  #skip(id: string, reason: SkipReason): void {
    this.reversals.delete(id);
    this.skipped.push({ node: this.#node(id), reason });
  }

  #keepParentsOfLiveNodes(): void {
    for (const id of this.#scene.nodes.keys()) {
      if (this.#isDeletedAfter(id)) continue;
      let parentId = this.parentAfter(id);
      while (parentId !== null && this.reversals.has(parentId) && this.#isDeletedAfter(parentId)) {
        this.#skip(parentId, "holds_kept_nodes");
        parentId = this.parentAfter(parentId);
      }
    }
  }

  #breakCycles(): void {
    for (const [id, { node }] of this.reversals) {
      let above = this.parentAfter(id);
      if (above === node.parent_id) continue;
      const seen = new Set([id]);
      while (above !== null && !seen.has(above)) {
        seen.add(above);
        above = this.parentAfter(above);
      }
      if (above === id) this.#skip(id, "would_cycle");
    }
  }
}
