import type { PastStep } from "./facts";

/** What is left of the chosen changes on one node. */
export interface Standing {
  /** Their steps that no other change lies on top of, oldest first. */
  steps: PastStep[];
  /** Whether more of their work lies under another change. */
  isCovered: boolean;
}

/** The same for one version, as a stack that shares its lower part with earlier versions. */
interface Pile {
  top?: { step: PastStep; below: Pile };
  isCovered: boolean;
}

const NOTHING: Pile = { isCovered: false };
const COVERED: Pile = { isCovered: true };

/**
 * Replays a node's steps, which start with the first chosen one. An undo returns the node to an
 * earlier version, and so to what stood then: it cancels out with the steps in between.
 */
export function standingOf(history: readonly PastStep[], chosen: ReadonlySet<number>): Standing {
  const pileAt = new Map<number, Pile>();
  const chosenVersions = new Set<number>();
  let pile = NOTHING;

  function pileAfter(step: PastStep): Pile {
    const isChosen = chosen.has(step.revision);
    const stacked = { top: { step, below: pile }, isCovered: pile.isCovered };
    if (step.reverts_to === null) {
      if (isChosen) return stacked;
      return pile.top || pile.isCovered ? COVERED : NOTHING;
    }
    const then = pileAt.get(step.reverts_to) ?? NOTHING;
    // A chosen undo is work to take back, unless it only returns to the chosen changes' own doing.
    if (isChosen) return then.top || chosenVersions.has(step.reverts_to) ? then : stacked;
    // Going back past a chosen undo does not bring back what that one took away.
    const passesChosenUndo = (pile.top?.step.reverts_to ?? -1) >= step.reverts_to;
    return passesChosenUndo && !then.top ? COVERED : then;
  }

  for (const step of history) {
    pileAt.set(step.version, pile);
    if (chosen.has(step.revision)) chosenVersions.add(step.version);
    pile = pileAfter(step);
  }
  const steps: PastStep[] = [];
  for (let { top } = pile; top; top = top.below.top) steps.push(top.step);
  return { steps: steps.reverse(), isCovered: pile.isCovered };
}
