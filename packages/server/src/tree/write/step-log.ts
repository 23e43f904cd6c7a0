import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import { indexNodes, unindexNodes } from "../../search/search-index";
import type { ChangeSummary } from "./record-change";
import { saveSteps } from "./save-steps";
import type { LockedWiki, Step } from "./step";

// Keeps each statement, and so each pause of the event loop, short.
const BATCH_STEPS = 1000;
const BATCH_CHARACTERS = 500_000;

/** Collects the steps of one change and writes them in sets: versions, nodes, links and search. */
export class StepLog {
  /** For each added node that asked, an older sibling with its title. */
  readonly sameTitles = new Map<string, string>();
  readonly #wiki: LockedWiki;
  readonly #stepsByNode = new Map<string, number>();
  #pending = new Map<string, Step>();
  #pendingCharacters = 0;
  #saved = 0;

  constructor(wiki: LockedWiki) {
    this.#wiki = wiki;
  }

  /** How many versions this change has given the node so far. */
  stepsOf(id: string): number {
    return this.#stepsByNode.get(id) ?? 0;
  }

  async add(step: Step): Promise<void> {
    // A version's snapshot is copied from the stored row, so the node's last step must be stored.
    const isFull = this.#pending.size >= BATCH_STEPS || this.#pendingCharacters >= BATCH_CHARACTERS;
    if (isFull || this.#pending.has(step.id)) await this.flush();
    this.#pending.set(step.id, step);
    this.#pendingCharacters += step.text?.body_md.length ?? 0;
    this.#stepsByNode.set(step.id, this.stepsOf(step.id) + 1);
  }

  /** Lets the transaction's own queries see the steps so far. */
  async flush(): Promise<void> {
    if (this.#pending.size > 0) await this.#save();
  }

  /** Saves what is left, with the change's own row. Gives its id, or null if it has no step. */
  async finish(note: string | undefined, isUndo = false, runKey?: string): Promise<string | null> {
    const stepCount = this.#saved + this.#pending.size;
    if (stepCount === 0) return null;
    const id = randomUUID();
    await this.#save({ id, note: note || null, isUndo, runKey, stepCount });
    return id;
  }

  async #save(change?: ChangeSummary): Promise<void> {
    const { db, wikiId } = this.#wiki;
    const steps = [...this.#pending.values()];
    const firstStep = this.#saved;
    this.#pending = new Map();
    this.#pendingCharacters = 0;
    this.#saved += steps.length;

    const findable = steps.flatMap(({ id, text, deletedWith }) =>
      text && !deletedWith ? [{ id, ...text }] : [],
    );
    const gone = steps.flatMap(({ id, deletedWith }) => (deletedWith ? [id] : []));
    // The texts are split into words while Postgres stores the steps, which are sent first.
    const storing = saveSteps(this.#wiki, steps, firstStep, change);
    const indexing = setImmediate().then(() => indexNodes(db, wikiId, findable));
    // If one fails, the other must not go on past the end of the transaction.
    await Promise.allSettled([storing, indexing]);
    for (const { id, twin_id } of await storing) this.sameTitles.set(id, twin_id);
    await indexing;
    if (gone.length > 0) await unindexNodes(db, wikiId, gone);
  }
}
