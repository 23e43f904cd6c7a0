import type { PastStep } from "./facts";

/** What is left of the chosen changes in a node, wherever it lies among other edits. */
export interface Work {
  /** Oldest first. */
  steps: PastStep[];
  /** The moves among them that nobody else's move has followed. */
  lastMoves: PastStep[];
}

/** A node's steps, which follow each other without gaps, and which of them are chosen. */
export class Lineage {
  readonly steps: readonly PastStep[];
  readonly #chosen: ReadonlySet<number>;

  constructor(steps: readonly PastStep[], chosen: ReadonlySet<number>) {
    this.steps = steps;
    this.#chosen = chosen;
  }

  /** The node's version after them all. */
  get version(): number {
    return (this.steps.at(-1)?.version ?? 0) + 1;
  }

  isChosen(version: number): boolean {
    return this.#chosen.has(this.#at(version)?.revision ?? -1);
  }

  /** Whether an undo only takes back the chosen changes' own doing, and so is no work of theirs. */
  undoesChosen({ version, reverts_to, undoes }: PastStep): boolean {
    if (reverts_to !== null) return this.isChosen(reverts_to);
    if (undoes === null) return false;
    // One that took back only a part of a step names none.
    return undoes.length > 0
      ? undoes.every((undone) => this.isChosen(undone))
      : this.steps.some((step) => step.version < version && this.isChosen(step.version));
  }

  /** Walks back from a version. An undo cancels out with the steps that it took back. */
  workAt(version: number): Work {
    const work: Work = { steps: [], lastMoves: [] };
    const cancelled = new Set<number>();
    let isPlaceTaken = false;
    let step = this.#at(version - 1);
    while (step) {
      let next = step.version - 1;
      if (!cancelled.has(step.version)) {
        if (this.isChosen(step.version) && !this.undoesChosen(step)) {
          work.steps.push(step);
          if (step.moved && !isPlaceTaken) work.lastMoves.push(step);
        } else if (step.reverts_to === null) {
          const undone = step.undoes ?? [];
          for (const each of undone) cancelled.add(each);
          isPlaceTaken ||= step.moved && !undone.some((each) => this.#at(each)?.moved);
        } else next = step.reverts_to - 1;
      }
      step = this.#at(next);
    }
    return { steps: work.steps.reverse(), lastMoves: work.lastMoves.reverse() };
  }

  #at(version: number): PastStep | undefined {
    return this.steps[version - (this.steps[0]?.version ?? 0)];
  }
}
