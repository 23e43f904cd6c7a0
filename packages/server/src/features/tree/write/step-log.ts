import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import { createBreather } from "../../../support/breather";
import { type BodyEdit, mayHoldDiagrams } from "../../drawings/check-diagrams";
import { type LinkingNode, toLinkingNode } from "../../links/stored-links";
import { indexNodes, unindexNodes } from "../../search/search-index";
import { requireUnlocked } from "./lock-guard";
import { type LineCounts, measureStep } from "./measure-step";
import { PendingNode, type StepFacts } from "./pending-node";
import type { ChangeSummary } from "./record-change";
import { type SameTitle, saveSteps } from "./save-steps";
import type { Step } from "./step";
import type { LockedWiki } from "../../transactions/wiki-lock";

interface ChangeDetails {
  note?: string | undefined;
  isUndo?: boolean;
  runKey?: string | undefined;
  erased?: number;
}

// Keeps each statement, and so each pause of the event loop, short.
const BATCH_NODES = 1000;
const BATCH_CHARACTERS = 700_000;

/** The links of each new body. A new node without any has none to replace. */
async function readLinking(nodes: readonly PendingNode[]): Promise<LinkingNode[]> {
  const breathe = createBreather();
  const linking: LinkingNode[] = [];
  for (const { first, text, writesBody, links: known } of nodes) {
    if (!writesBody || !text) continue;
    const node = await toLinkingNode(first.id, text.body_md, known);
    if (first.op !== "create" || node.links.length + node.addressed.length + node.files.length > 0)
      linking.push(node);
    await breathe();
  }
  return linking;
}

/** The statement that saves these nodes sees only the siblings that were stored before it. */
function sameTitlesAmong(nodes: readonly PendingNode[]): SameTitle[] {
  const firstWith = new Map<string, string>();
  return nodes.flatMap(({ first: { id, op, place, checksTitle }, text }) => {
    if (op !== "create") return [];
    const key = `${place?.parent_id} ${text?.title.toLowerCase()}`;
    const sibling_id = firstWith.get(key);
    if (sibling_id === undefined) firstWith.set(key, id);
    return sibling_id !== undefined && checksTitle ? [{ id, sibling_id }] : [];
  });
}

/** Collects the steps of one change and writes them in sets: versions, nodes, links and search. */
export class StepLog {
  /** For each added node that asked, an older sibling with its title. */
  readonly sameTitles = new Map<string, string>();
  /** The kinds of the credentials that the steps have written. */
  readonly credentials: string[] = [];
  /** The edits of bodies that may hold a diagram. */
  readonly diagramEdits: BodyEdit[] = [];
  readonly #lines: LineCounts = { added_lines: 0, removed_lines: 0 };
  /** An agent's steps that have yet to be held against the locks. */
  readonly #unjudged: Step[] = [];
  readonly #wiki: LockedWiki;
  readonly #stepsByNode = new Map<string, number>();
  #stepCount = 0;
  #pending = new Map<string, PendingNode>();
  #pendingCharacters = 0;

  constructor(wiki: LockedWiki) {
    this.#wiki = wiki;
  }

  /** How many versions this change has given the node so far. */
  stepsOf(id: string): number {
    return this.#stepsByNode.get(id) ?? 0;
  }

  async add(step: Step): Promise<void> {
    const facts = await this.#count(step);
    this.#noteDiagrams(step);
    if (this.#wiki.hasLocks && this.#wiki.actor.kind === "agent") this.#unjudged.push(step);
    if (this.#pending.size >= BATCH_NODES || this.#pendingCharacters >= BATCH_CHARACTERS) {
      await this.flush();
    }
    const earlier = this.#pending.get(step.id);
    const sizeBefore = earlier?.size ?? 0;
    if (earlier?.absorb(step, facts)) {
      this.#pendingCharacters += earlier.size - sizeBefore;
      return;
    }
    if (earlier) await this.flush();
    const node = new PendingNode(step, facts);
    this.#pending.set(step.id, node);
    this.#pendingCharacters += node.size;
  }

  /** No step is saved without this. Calling it sooner tells which operation is at fault. */
  async requireUnlocked(): Promise<void> {
    if (this.#unjudged.length > 0) await requireUnlocked(this.#wiki, this.#unjudged.splice(0));
  }

  /** Lets the transaction's own queries see the steps so far. */
  async flush(): Promise<void> {
    if (this.#pending.size > 0) await this.#save();
  }

  /** Saves what is left, with the change's own row. Gives its id, or null if it did nothing. */
  async finish({ note, isUndo = false, runKey, erased }: ChangeDetails = {}): Promise<
    string | null
  > {
    if (this.#stepCount === 0 && !erased) return null;
    const id = randomUUID();
    await this.#save({
      id,
      note: note || null,
      isUndo,
      runKey,
      erased,
      stepCount: this.#stepCount,
      ...this.#lines,
    });
    return id;
  }

  #noteDiagrams({ id, op, text, bodyBefore }: Step): void {
    const before = op === "create" ? "" : bodyBefore;
    if (text && before !== undefined && [before, text.body_md].some(mayHoldDiagrams))
      this.diagramEdits.push({ id, before, after: text.body_md });
  }

  async #count(step: Step): Promise<StepFacts> {
    const { credentials, ...lines } = await measureStep(step);
    this.credentials.push(...credentials);
    this.#lines.added_lines += lines.added_lines;
    this.#lines.removed_lines += lines.removed_lines;
    this.#stepsByNode.set(step.id, this.stepsOf(step.id) + 1);
    return { ...lines, step: this.#stepCount++, has_credential: credentials.length > 0 };
  }

  async #save(change?: ChangeSummary): Promise<void> {
    await this.requireUnlocked();
    const { db, wikiId } = this.#wiki;
    const nodes = [...this.#pending.values()];
    this.#pending = new Map();
    this.#pendingCharacters = 0;

    const findable = nodes.flatMap(({ first: { id, deletedWith }, text }) =>
      text && !deletedWith ? [{ id, ...text }] : [],
    );
    const gone = nodes.flatMap(({ first: { id, deletedWith } }) => (deletedWith ? [id] : []));
    // The texts are split into words while Postgres stores the steps, which are sent first.
    const storing = saveSteps(this.#wiki, { nodes, linking: await readLinking(nodes), change });
    const indexing = setImmediate().then(() => indexNodes(db, wikiId, findable));
    // If one fails, the other must not go on past the end of the transaction.
    await Promise.allSettled([storing, indexing]);
    for (const { id, sibling_id } of [...sameTitlesAmong(nodes), ...(await storing)]) {
      this.sameTitles.set(id, sibling_id);
    }
    await indexing;
    if (gone.length > 0) await unindexNodes(db, wikiId, gone);
  }
}
