import type { UndoResult } from "@aiwiki/protocol/history";
import { type Batches, itemsOf, toBatches } from "../../../support/workers/batches";
import { defineJob } from "../../../support/workers/jobs";
import { factsAt, type PackedFacts, unpackFacts } from "./facts";
import { isSamePlan, planUndo, type Reversal } from "./plan";

type Undone = UndoResult["undone"][number];

export interface PackedPlan {
  /** Whether history gives the same plan for the revision that was previewed. */
  isAsPreviewed: boolean;
  undone: Batches<Undone>;
  skipped: Batches<UndoResult["skipped"][number]>;
  /** Empty for a dry run. */
  reversals: Batches<Reversal>;
}

// A byte of the facts takes about a tenth of the time that a character of markdown can.
const BYTES_PER_CHARACTER = 10;

function toUndone({ node: { id, title, deleted_with }, deletedWith, partly }: Reversal): Undone {
  if (deletedWith !== null) return { id, title, effect: "deleted", partly };
  return { id, title, effect: deleted_with === null ? "reverted" : "revived", partly };
}

function planPacked(packed: PackedFacts, isDryRun: boolean): PackedPlan {
  const facts = unpackFacts(packed);
  const nextSteps = itemsOf(packed.nextSteps);
  const plan = planUndo(facts);
  return {
    isAsPreviewed:
      nextSteps.length === 0 ||
      isSamePlan(plan, planUndo(factsAt(facts, packed.previewed, nextSteps))),
    undone: toBatches(plan.reversals.map(toUndone)),
    skipped: toBatches(
      plan.skipped.map(({ node: { id, title }, reason }) => ({ id, title, reason })),
    ),
    reversals: toBatches(isDryRun ? [] : plan.reversals),
  };
}

export const planningJob = defineJob("plan an undo", planPacked, ({ steps, nextSteps, nodes }) => {
  const batches = [...steps.json, ...nextSteps.json, ...nodes.json];
  return batches.reduce((bytes, batch) => bytes + batch.length, 0) / BYTES_PER_CHARACTER;
});
