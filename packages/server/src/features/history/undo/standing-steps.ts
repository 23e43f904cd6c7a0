import type { PastStep } from "./facts";
import type { Lineage } from "./lineage";

/** The part of the chosen changes that a node can leave by returning to an earlier version. */
export interface Standing {
  /** Their steps that no other change lies on top of, oldest first. */
  steps: PastStep[];
  /** Whether another undo has gone back past a chosen one, which then cannot be taken back. */
  isPassed: boolean;
}

/** The same for one version, as a stack that shares its lower part with earlier versions. */
interface Pile {
  top?: { step: PastStep; below: Pile };
  isPassed: boolean;
}

const NOTHING: Pile = { isPassed: false };

function stepsOf(pile: Pile): PastStep[] {
  const steps: PastStep[] = [];
  for (let { top } = pile; top; top = top.below.top) steps.push(top.step);
  return steps.reverse();
}

/** An undo that only takes back steps of the pile goes with the pile, whoever made it. */
function staysWithin({ undoes }: PastStep, pile: Pile, isChosen: boolean): boolean {
  if (undoes === null || (undoes.length === 0 && !isChosen)) return false;
  const [bottom] = stepsOf(pile);
  return bottom !== undefined && undoes.every((version) => version >= bottom.version);
}

/**
 * Replays a node's steps. An undo that returns the node to an earlier version returns it to what
 * stood then: it cancels out with the steps in between.
 */
export function standingOf(lineage: Lineage): Standing {
  const pileAt = new Map<number, Pile>();
  let pile = NOTHING;

  function pileAfter(step: PastStep): Pile {
    const { isPassed } = pile;
    const isChosen = lineage.isChosen(step.version);
    const isWork = isChosen && !lineage.undoesChosen(step);
    const stacked = { top: { step, below: pile }, isPassed };
    if (step.reverts_to === null)
      return isWork || staysWithin(step, pile, isChosen) ? stacked : { isPassed };
    const then = pileAt.get(step.reverts_to) ?? NOTHING;
    if (isChosen) return isWork && !then.top ? stacked : then;
    // Going back past a chosen undo does not bring back what that one took away.
    const passesChosenUndo = (pile.top?.step.reverts_to ?? -1) >= step.reverts_to;
    return passesChosenUndo && !then.top ? { isPassed: true } : then;
  }

  for (const step of lineage.steps) {
    pileAt.set(step.version, pile);
    pile = pileAfter(step);
  }
  const steps = stepsOf(pile);
  const latestWork = lineage.workAt(lineage.version).steps.at(-1)?.version ?? -1;
  const holdsWork = steps[0] !== undefined && latestWork >= steps[0].version;
  return { steps: holdsWork ? steps : [], isPassed: pile.isPassed };
}
