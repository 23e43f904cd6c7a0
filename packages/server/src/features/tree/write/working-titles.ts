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

  async load(titles: readonly string[]): Promise<void> {
    if (this.#isStale) await this.#refresh();
    const keys = [...new Set(titles.map((title) => title.toLowerCase()))].filter(
      (key) => !this.#stored.has(key),
    );
    if (keys.length === 0) return;
    for (const key of keys) this.#stored.set(key, []);
    for (const node of await nodesTitled(this.#wiki.db, this.#wiki.wikiId, keys))
      this.#stored.get(node.title.toLowerCase())?.push(node);
  }

  /** "in the end" also counts those that the change has yet to add. */
  async nodesTitled(title: string, when: "so far" | "in the end"): Promise<Namesake[]> {
    await this.load([title]);
    const key = title.toLowerCase();
    const stored = this.#stored.get(key) ?? [];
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
