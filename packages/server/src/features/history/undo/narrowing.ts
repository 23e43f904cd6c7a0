import type { KnownNode, PastStep } from "./facts";

export type Obstacle = "holds_kept_nodes" | "would_cycle";

// The group of nodes that are deleted because they had not been added yet.
const NOT_YET_ADDED = "not yet added";

export function knownNode(nodes: ReadonlyMap<string, KnownNode>, id: string): KnownNode {
  const node = nodes.get(id);
  if (!node) throw new Error("An undo's facts lack a node");
  return node;
}

/** Narrows the steps to take back until the tree that results has no cycle and no orphan. */
export class Narrowing {
  /** For each node, the steps that can be taken back: the latest of those that were asked for. */
  readonly steps: Map<string, PastStep[]>;
  /** Why some of a node's steps cannot. */
  readonly obstacles = new Map<string, Obstacle>();
  readonly #nodes: ReadonlyMap<string, KnownNode>;
  readonly #rootId: string;
  #isSound = false;

  constructor(
    nodes: ReadonlyMap<string, KnownNode>,
    rootId: string,
    asked: ReadonlyMap<string, PastStep[]>,
  ) {
    this.#nodes = nodes;
    this.#rootId = rootId;
    this.steps = new Map(asked);
    // Holding one node back can strand another, so this goes on until a pass holds none back.
    while (!this.#isSound) {
      this.#isSound = true;
      this.#breakCycles();
      if (this.#isSound) this.#keepParentsOfLiveNodes();
    }
  }

  /** The node afterwards. Its `deleted_with` only tells which nodes are deleted together. */
  nodeAfter(id: string): KnownNode {
    return { ...this.#node(id), parent_id: this.#parent(id), deleted_with: this.#group(id) };
  }

  #node(id: string): KnownNode {
    return knownNode(this.#nodes, id);
  }

  #stepsOf(id: string): PastStep[] {
    return this.steps.get(id) ?? [];
  }

  #oldParent(id: string): string | null {
    return parentBefore(this.#node(id), this.#stepsOf(id));
  }

  /** The old parent, or the root where that one is deleted and stays so. */
  #parent(id: string): string | null {
    const oldParentId = this.#oldParent(id);
    const isGone =
      oldParentId !== null &&
      this.#node(oldParentId).deleted_with !== null &&
      this.#isDeleted(oldParentId);
    return isGone && !this.#isDeleted(id) ? this.#rootId : oldParentId;
  }

  #group(id: string): string | null {
    const [first] = this.#stepsOf(id);
    return first ? groupBefore(first) : this.#node(id).deleted_with;
  }

  #isDeleted(id: string): boolean {
    return this.#group(id) !== null;
  }

  /** Leaves a node's `count` oldest steps standing. */
  #holdBack(id: string, count: number, obstacle: Obstacle): void {
    this.steps.set(id, this.#stepsOf(id).slice(count));
    this.obstacles.set(id, obstacle);
    this.#isSound = false;
  }

  /** How many steps must stand for the node to be live, if any number will do. */
  #stepsToStayLive(id: string): number | undefined {
    const steps = this.#stepsOf(id);
    const index = steps.findIndex((step) => groupBefore(step) === null);
    if (index >= 0) return index;
    return this.#node(id).deleted_with === null ? steps.length : undefined;
  }

  #keepParentsOfLiveNodes(): void {
    for (const id of this.#nodes.keys()) {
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

  /** A node that would end up inside itself stays in place, and loses only the edits since its last move. */
  #breakCycles(): void {
    for (const [id, steps] of this.steps) {
      let above = this.#oldParent(id);
      if (above === this.#node(id).parent_id) continue;
      const seen = new Set([id]);
      while (above !== null && !seen.has(above)) {
        seen.add(above);
        above = this.#parent(above);
      }
      if (above === id)
        this.#holdBack(id, steps.findLastIndex(({ moved }) => moved) + 1, "would_cycle");
    }
  }
}

export function groupBefore({ op, snapshot_deleted_with }: PastStep): string | null {
  return op === "create" ? NOT_YET_ADDED : snapshot_deleted_with;
}

/** A node's parent before these, its latest steps. */
export function parentBefore(node: KnownNode, steps: readonly PastStep[]): string | null {
  return steps.find(({ moved }) => moved)?.snapshot_parent_id ?? node.parent_id;
}
