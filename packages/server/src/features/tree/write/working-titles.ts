import type { NodeLabel } from "@aiwiki/protocol/nodes";
import type { LockedWiki } from "../../transactions/wiki-lock";
import { type Namesake, nodesTitled } from "../names";
import type { StepLog } from "./step-log";

/** Which nodes have a title, as one change sees it. */
export class WorkingTitles {
  readonly #wiki: LockedWiki;
  readonly #log: StepLog;
  /** Both by title in lower case. */
  readonly #planned = new Map<string, NodeLabel[]>();
  readonly #stored = new Map<string, Namesake[]>();
  #isStale = false;

  constructor(wiki: LockedWiki, log: StepLog) {
    this.#wiki = wiki;
    this.#log = log;
  }

  plan({ id, title }: NodeLabel): void {
    const namesakes = this.#planned.get(title.toLowerCase()) ?? [];
    namesakes.push({ id, title });
    this.#planned.set(title.toLowerCase(), namesakes);
  }

  /** Call it when a node may have lost its title, or got one other than by being added. */
  forget(): void {
    this.#isStale = true;
  }

  /** "in the end" also counts those that the change has yet to add. */
  async nodesTitled(title: string, when: "so far" | "in the end"): Promise<Namesake[]> {
    if (this.#isStale) await this.#refresh();
    const key = title.toLowerCase();
    const stored =
      this.#stored.get(key) ?? (await nodesTitled(this.#wiki.db, this.#wiki.wikiId, key));
    this.#stored.set(key, stored);
    const unsaved = this.#planned
      .get(key)
      ?.filter(({ id }) => when === "in the end" || this.#log.stepsOf(id) > 0)
      .filter(({ id }) => !stored.some((node) => node.id === id));
    return [...stored, ...(unsaved ?? [])];
  }

  async #refresh(): Promise<void> {
    await this.#log.flush();
    this.#isStale = false;
    this.#stored.clear();
    for (const [key, nodes] of this.#planned)
      this.#planned.set(
        key,
        nodes.filter(({ id }) => this.#log.stepsOf(id) === 0),
      );
  }
}
