import type { KnownNode, PastStep, UndoFacts } from "./facts";
import { Lineage } from "./lineage";
import { groupBefore, knownNode, Narrowing, type Obstacle } from "./narrowing";
import { standingOf } from "./standing-steps";
import type { Verdict } from "./verdict";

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

/** A page that the changes added or brought back stays whole once others have worked on it. */
function isMergeable(buried: readonly PastStep[]): boolean {
  return buried.length > 0 && buried.every((step) => groupBefore(step) === null);
}

/** What the tree is asked to take back of one node. */
interface Claim {
  lineage: Lineage;
  onTop: PastStep[];
  buriedMoves: PastStep[];
  isPassed: boolean;
}

function claimOn(node: KnownNode, lineage: Lineage): Claim {
  const { steps: onTop, isPassed } = standingOf(lineage);
  const buried = lineage.workAt(onTop[0]?.version ?? lineage.version);
  const isLive = (onTop[0] ? groupBefore(onTop[0]) : node.deleted_with) === null;
  const buriedMoves = isLive && isMergeable(buried.steps) ? buried.lastMoves : [];
  return { lineage, onTop, buriedMoves, isPassed };
}

/** Decides how far each node goes back, and where it ends up. It reads and writes nothing. */
export function planUndo(facts: UndoFacts): Verdict[] {
  const claims = new Map<string, Claim>();
  const asked = new Map<string, PastStep[]>();
  for (const [id, history] of facts.steps) {
    const claim = claimOn(knownNode(facts.nodes, id), new Lineage(history, facts.chosen));
    claims.set(id, claim);
    asked.set(id, [...claim.buriedMoves, ...claim.onTop]);
  }
  const { nodes, held, obstacles } = takeBack(facts, asked);
  const takenOf = (id: string): PastStep[] => asked.get(id)?.slice(held.get(id)?.length) ?? [];

  function deletedWith(id: string): string | null {
    const { parent_id: parentId, deleted_with: group } = knownNode(nodes, id);
    if (group === null || takenOf(id).length === 0) return group;
    const joinsParent =
      group !== id && parentId !== null && knownNode(nodes, parentId).deleted_with === group;
    return joinsParent ? deletedWith(parentId) : id;
  }

  const verdicts: Verdict[] = [];
  const holders: Verdict[] = [];
  for (const [id, { lineage, onTop, isPassed }] of claims) {
    const steps = takenOf(id);
    const version = steps[Math.max(steps.length - onTop.length, 0)]?.version ?? lineage.version;
    const buried = lineage.workAt(version).steps;
    const obstacle = obstacles.get(id) ?? (isPassed ? "changed_since" : undefined);
    (obstacle === "holds_kept_nodes" && steps.length === 0 ? holders : verdicts).push({
      node: knownNode(facts.nodes, id),
      presentVersion: lineage.version,
      version,
      steps,
      parentId: knownNode(nodes, id).parent_id,
      deletedWith: deletedWith(id),
      obstacle,
      buried,
      mayMerge: isMergeable(buried) && deletedWith(id) === null,
    });
  }
  // Holders follow the nodes that they stay for, so the ones added last, further in, come first.
  return [...verdicts, ...holders.reverse()];
}
