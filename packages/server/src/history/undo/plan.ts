import type { PartialReason, SkipReason } from "@aiwiki/protocol/history";
import type { KnownNode, PastStep, UndoFacts } from "./facts";
import { standingOf } from "./standing-steps";

/** How one node goes back. */
export interface Reversal {
  node: KnownNode;
  /** The steps that are taken back, oldest first. */
  steps: PastStep[];
  /** The version whose title and text it gets, or null where it keeps its own. */
  textFrom: number | null;
  /** The version that it returns to. */
  version: number;
  parentId: string | null;
  /** The top of the subtree with which it is then deleted, or null if it is live. */
  deletedWith: string | null;
  /** Why it is not wholly as it was before the changes. */
  partly: PartialReason | undefined;
}

export interface UndoPlan {
  reversals: Reversal[];
  skipped: { node: KnownNode; reason: SkipReason }[];
}

type Obstacle = Exclude<SkipReason, "already_undone">;

// The group of nodes that are deleted because they had not been added yet.
const NOT_YET_ADDED = "not yet added";

function isAbsentBefore({ op, snapshot_deleted_with }: PastStep): boolean {
  return op === "create" || snapshot_deleted_with !== null;
}

function textSource(steps: readonly PastStep[]): number | null {
  // An undo's delete may also have put back older text.
  const changesText = steps.some(
    ({ op, reverts_to }) => reverts_to !== null || (op !== "move" && op !== "delete"),
  );
  // A node that was only added keeps its latest text, for whoever restores it.
  return changesText && steps[0] && steps[0].op !== "create" ? steps[0].version : null;
}

/** The tree as it would be after the undo, while the steps to take back are narrowed to make it sound. */
class TreeAfter {
  readonly #facts: UndoFacts;
  /** For each touched node, the steps to take back. */
  readonly #steps = new Map<string, PastStep[]>();
  readonly #obstacles = new Map<string, Obstacle>();
  #isSound = false;

  constructor(facts: UndoFacts) {
    this.#facts = facts;
    for (const [id, history] of facts.steps) {
      const { steps, isCovered } = standingOf(history, facts.chosen);
      this.#steps.set(id, steps);
      if (isCovered) this.#obstacles.set(id, "changed_since");
    }
    // Holding one node back can strand another, so this goes on until a pass holds none back.
    while (!this.#isSound) {
      this.#isSound = true;
      this.#breakCycles();
      if (this.#isSound) this.#keepParentsOfLiveNodes();
    }
  }

  toPlan(): UndoPlan {
    const reversals: Reversal[] = [];
    const skipped: UndoPlan["skipped"] = [];
    const holders: UndoPlan["skipped"] = [];
    for (const [id, steps] of this.#steps) {
      const node = this.#node(id);
      const obstacle = this.#obstacles.get(id);
      if (!steps[0]) {
        const list = obstacle === "holds_kept_nodes" ? holders : skipped;
        list.push({ node, reason: obstacle ?? "already_undone" });
        continue;
      }
      const parentId = this.#parent(id);
      reversals.push({
        node,
        steps,
        textFrom: textSource(steps),
        version: steps[0].version,
        parentId,
        deletedWith: this.#deletedWith(id),
        partly: obstacle ?? (parentId === this.#oldParent(id) ? undefined : "parent_deleted"),
      });
    }
    // Holders follow the nodes that they stay for, so the ones added last, further in, come first.
    return { reversals, skipped: [...skipped, ...holders.reverse()] };
  }

  #node(id: string): KnownNode {
    const node = this.#facts.nodes.get(id);
    if (!node) throw new Error("An undo's facts lack a node");
    return node;
  }

  #stepsOf(id: string): PastStep[] {
    return this.#steps.get(id) ?? [];
  }

  #oldParent(id: string): string | null {
    const firstMove = this.#stepsOf(id).find(({ moved }) => moved);
    return firstMove?.snapshot_parent_id ?? this.#node(id).parent_id;
  }

  /** The old parent, or the root where that one is deleted and stays so. */
  #parent(id: string): string | null {
    const oldParentId = this.#oldParent(id);
    const isGone =
      oldParentId !== null &&
      this.#node(oldParentId).deleted_with !== null &&
      this.#isDeleted(oldParentId);
    return isGone && !this.#isDeleted(id) ? this.#facts.rootId : oldParentId;
  }

  #group(id: string): string | null {
    const [first] = this.#stepsOf(id);
    if (!first) return this.#node(id).deleted_with;
    return first.op === "create" ? NOT_YET_ADDED : first.snapshot_deleted_with;
  }

  #isDeleted(id: string): boolean {
    return this.#group(id) !== null;
  }

  #deletedWith(id: string): string | null {
    const group = this.#group(id);
    if (group === null || this.#stepsOf(id).length === 0) return group;
    const parentId = this.#parent(id);
    const joinsParent = group !== id && parentId !== null && this.#group(parentId) === group;
    return joinsParent ? this.#deletedWith(parentId) : id;
  }

  /** Leaves a node's `count` oldest steps standing. */
  #holdBack(id: string, count: number, obstacle: Obstacle): void {
    this.#steps.set(id, this.#stepsOf(id).slice(count));
    this.#obstacles.set(id, obstacle);
    this.#isSound = false;
  }

  /** How many steps must stand for the node to be live, if any number will do. */
  #stepsToStayLive(id: string): number | undefined {
    const steps = this.#stepsOf(id);
    const isLive = this.#node(id).deleted_with === null;
    // An added node that stays has no text from before the changes, so it keeps its latest.
    const wasAdded = steps[0]?.op === "create";
    if (wasAdded && isLive) return steps.length;
    const index = wasAdded
      ? steps.findLastIndex((step) => !isAbsentBefore(step))
      : steps.findIndex((step) => !isAbsentBefore(step));
    if (index >= 0) return index;
    return isLive ? steps.length : undefined;
  }

  #keepParentsOfLiveNodes(): void {
    for (const id of this.#facts.nodes.keys()) {
      if (this.#isDeleted(id)) continue;
      let parentId = this.#oldParent(id);
      while (parentId !== null && this.#isDeleted(parentId)) {
        const count = this.#stepsToStayLive(parentId);
        if (count === undefined) break;
        this.#holdBack(parentId, count, "holds_kept_nodes");
        parentId = this.#oldParent(parentId);
      }
    }
  }

  #breakCycles(): void {
    for (const [id, steps] of this.#steps) {
      const firstMove = steps.findIndex(({ moved }) => moved);
      if (firstMove < 0) continue;
      let above = this.#oldParent(id);
      if (above === this.#node(id).parent_id) continue;
      const seen = new Set([id]);
      while (above !== null && !seen.has(above)) {
        seen.add(above);
        above = this.#parent(above);
      }
      if (above === id) this.#holdBack(id, firstMove + 1, "would_cycle");
    }
  }
}

/** Decides how far each node goes back, and where it ends up. It reads and writes nothing. */
export function planUndo(facts: UndoFacts): UndoPlan {
  return new TreeAfter(facts).toPlan();
}

/** Whether two plans take back the same steps with the same outcome, and leave the same nodes alone. */
export function isSamePlan(one: UndoPlan, other: UndoPlan): boolean {
  function gist({ reversals, skipped }: UndoPlan): string {
    return JSON.stringify([
      reversals.map(({ node, steps, parentId, deletedWith, partly }) => [
        node.id,
        steps.map(({ version }) => version),
        parentId,
        deletedWith === null,
        partly,
      ]),
      skipped.map(({ node, reason }) => [node.id, reason]),
    ]);
  }
  return gist(one) === gist(other);
}
