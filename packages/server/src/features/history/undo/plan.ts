import type { PartialReason, SkipReason } from "@aiwiki/protocol/history";
import type { KnownNode, PastStep, UndoFacts } from "./facts";
import { knownNode, Narrowing, type Obstacle, parentBefore } from "./narrowing";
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

function textSource(steps: readonly PastStep[]): number | null {
  // An undo's delete may also have put back older text.
  const changesText = steps.some(
    ({ op, reverts_to }) => reverts_to !== null || (op !== "move" && op !== "delete"),
  );
  // A node that was only added keeps its latest text, for whoever restores it.
  return changesText && steps[0] && steps[0].op !== "create" ? steps[0].version : null;
}

interface Outcome {
  /** The nodes afterwards. */
  nodes: Map<string, KnownNode>;
  /** For each node, the steps that stay for an obstacle. */
  held: Map<string, PastStep[]>;
  obstacles: ReadonlyMap<string, Obstacle>;
}

/**
 * Takes back as many of the steps as the tree allows. What was in one node's way may be gone once
 * others have gone back, so the held steps are tried again until a second undo would find nothing.
 */
function takeBack(facts: UndoFacts, standing: Map<string, PastStep[]>): Outcome {
  const nodes = new Map(facts.nodes);
  let asked = standing;
  for (;;) {
    const round = new Narrowing(nodes, facts.rootId, asked);
    const held = new Map<string, PastStep[]>();
    const changed: KnownNode[] = [];
    for (const [id, steps] of asked) {
      const takenCount = round.steps.get(id)?.length ?? 0;
      if (takenCount > 0) changed.push(round.nodeAfter(id));
      if (takenCount < steps.length) held.set(id, steps.slice(0, steps.length - takenCount));
    }
    for (const node of changed) nodes.set(node.id, node);
    if (changed.length === 0 || held.size === 0) return { nodes, held, obstacles: round.obstacles };
    asked = held;
  }
}

/** Decides how far each node goes back, and where it ends up. It reads and writes nothing. */
export function planUndo(facts: UndoFacts): UndoPlan {
  const standing = new Map<string, PastStep[]>();
  const covered = new Set<string>();
  for (const [id, history] of facts.steps) {
    const { steps, isCovered } = standingOf(history, facts.chosen);
    standing.set(id, steps);
    if (isCovered) covered.add(id);
  }
  const { nodes, held, obstacles } = takeBack(facts, standing);

  function goesBack(id: string): boolean {
    return (standing.get(id)?.length ?? 0) > (held.get(id)?.length ?? 0);
  }

  function deletedWith(id: string): string | null {
    const { parent_id: parentId, deleted_with: group } = knownNode(nodes, id);
    if (group === null || !goesBack(id)) return group;
    const joinsParent =
      group !== id && parentId !== null && knownNode(nodes, parentId).deleted_with === group;
    return joinsParent ? deletedWith(parentId) : id;
  }

  const reversals: Reversal[] = [];
  const skipped: UndoPlan["skipped"] = [];
  const holders: UndoPlan["skipped"] = [];
  for (const [id, asked] of standing) {
    const node = knownNode(facts.nodes, id);
    const steps = asked.slice(held.get(id)?.length);
    const reason = obstacles.get(id) ?? (covered.has(id) ? "changed_since" : undefined);
    if (!steps[0]) {
      const list = reason === "holds_kept_nodes" ? holders : skipped;
      list.push({ node, reason: reason ?? "already_undone" });
      continue;
    }
    const parentId = knownNode(nodes, id).parent_id;
    reversals.push({
      node,
      steps,
      textFrom: textSource(steps),
      version: steps[0].version,
      parentId,
      deletedWith: deletedWith(id),
      partly: reason ?? (parentId === parentBefore(node, steps) ? undefined : "parent_deleted"),
    });
  }
  // Holders follow the nodes that they stay for, so the ones added last, further in, come first.
  return { reversals, skipped: [...skipped, ...holders.reverse()] };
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
