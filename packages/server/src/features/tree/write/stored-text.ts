import { createBreather } from "../../../support/breather";
import { readTexts } from "../versions/read-texts";
import type { Step } from "./step";
import type { LockedWiki } from "../../transactions/wiki-lock";

/** A step that takes its text from what is stored: the snapshot of a version, or the node's own. */
export interface StepFromStore {
  step: Step;
  textFrom: number | "current" | null;
}

// With two bodies each, at the limit, 20 MB.
const STEPS_PER_READ = 100;

/**
 * Fills in the steps' texts a few at a time, so that a change of any size needs little memory.
 * Each step is of another node, whose earlier steps have been saved.
 */
export async function* withStoredText(
  { db, wikiId }: LockedWiki,
  wanted: readonly StepFromStore[],
): AsyncGenerator<Step> {
  const breathe = createBreather();
  for (let start = 0; start < wanted.length; start += STEPS_PER_READ) {
    const batch = wanted.slice(start, start + STEPS_PER_READ);
    const asked = batch.flatMap(({ step: { id }, textFrom }) => [
      ...(textFrom === null ? [] : [{ id, version: null }]),
      ...(typeof textFrom === "number" ? [{ id, version: textFrom }] : []),
    ]);
    const texts = (await readTexts(db, wikiId, asked)).values();
    for (const { step, textFrom } of batch) {
      const current = textFrom === null ? undefined : texts.next().value;
      const text = typeof textFrom === "number" ? texts.next().value : current;
      const bodyBefore = text?.body_md === current?.body_md ? undefined : current?.body_md;
      yield { ...step, text, bodyBefore };
      await breathe();
    }
  }
}
