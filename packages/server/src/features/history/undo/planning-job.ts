import { type Batches, itemsOf, toBatches } from "../../../support/workers/batches";
import { defineJob } from "../../../support/workers/jobs";
import { factsAt, type PackedFacts, unpackFacts } from "./facts";
import { planUndo } from "./plan";
import type { Verdict } from "./verdict";

export type Moment = "now" | "as previewed";

// A byte of the facts takes about a tenth of the time that a character of markdown can.
const BYTES_PER_CHARACTER = 10;

function planPacked(packed: PackedFacts, moment: Moment): Batches<Verdict> {
  const facts = unpackFacts(packed);
  return toBatches(
    planUndo(
      moment === "now" ? facts : factsAt(facts, packed.previewed, itemsOf(packed.nextSteps)),
    ),
  );
}

export const planningJob = defineJob("plan an undo", planPacked, ({ steps, nextSteps, nodes }) => {
  const batches = [...steps.json, ...nextSteps.json, ...nodes.json];
  return batches.reduce((bytes, batch) => bytes + batch.length, 0) / BYTES_PER_CHARACTER;
});
