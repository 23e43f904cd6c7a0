import type { Tables } from "../../../database/tables";
import { type Batches, itemsOf } from "../../../support/workers/batches";

export type PastStep = Pick<
  Tables["node_versions"],
  | "node_id"
  | "version"
  | "revision"
  | "step"
  | "op"
  | "part_of"
  | "moved"
  | "reverts_to"
  | "undoes"
  | "snapshot_parent_id"
  | "snapshot_after_id"
  | "snapshot_deleted_with"
>;

export type KnownNode = Pick<Tables["nodes"], "id" | "parent_id" | "title" | "deleted_with">;

/** All that planning an undo needs to know, as plain data with no bodies. */
export interface UndoFacts {
  rootId: string;
  /** The revisions of the changes to undo. */
  chosen: Set<number>;
  /** For each node that they touched, its steps from the first of theirs on, oldest first. */
  steps: Map<string, PastStep[]>;
  /** Those nodes, all their old and present ancestors, and the children of those that may be deleted. */
  nodes: Map<string, KnownNode>;
}

/** A node's first step after some revision. Its snapshot is the node as it stood at that revision. */
export type NextStep = Pick<
  PastStep,
  "node_id" | "op" | "snapshot_parent_id" | "snapshot_deleted_with"
>;

/** The facts as they are read, with the steps since the revision of a preview. */
export interface PackedFacts {
  rootId: string;
  chosen: number[];
  previewed: number;
  steps: Batches<PastStep>;
  nextSteps: Batches<NextStep>;
  nodes: Batches<KnownNode>;
}

export function unpackFacts(packed: PackedFacts): UndoFacts {
  const steps = new Map<string, PastStep[]>();
  for (const step of itemsOf(packed.steps)) {
    if (!steps.get(step.node_id)?.push(step)) steps.set(step.node_id, [step]);
  }
  const nodes = new Map(itemsOf(packed.nodes).map((node) => [node.id, node]));
  return { rootId: packed.rootId, chosen: new Set(packed.chosen), steps, nodes };
}

/** The facts as they were at an earlier revision, but for titles. They must know the nodes of `nextSteps`. */
export function factsAt(
  facts: UndoFacts,
  revision: number,
  nextSteps: readonly NextStep[],
): UndoFacts {
  const nodes = new Map(facts.nodes);
  for (const { node_id: id, op, snapshot_parent_id, snapshot_deleted_with } of nextSteps) {
    const node = nodes.get(id);
    if (!node || op === "create") nodes.delete(id);
    else
      nodes.set(id, {
        ...node,
        parent_id: snapshot_parent_id,
        deleted_with: snapshot_deleted_with,
      });
  }
  const steps = new Map<string, PastStep[]>();
  for (const [id, all] of facts.steps) {
    const earlier = all.filter((step) => step.revision <= revision);
    if (earlier.length > 0) steps.set(id, earlier);
  }
  return { ...facts, steps, nodes };
}
