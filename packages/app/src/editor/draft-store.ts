import type { NodeLabel } from "@aiwiki/protocol/nodes";
import type { TextStorage } from "../offline/reply-cache";
import { type Draft, draftSchema } from "./draft";

/** By key, the latest text that waits for its turn. Typing can outrun a phone's storage. */
const waiting = new Map<string, Draft | null>();
let queue: Promise<unknown> = Promise.resolve();

function inTurn<Result>(step: () => Promise<Result>): Promise<Result> {
  const result = queue.then(step);
  queue = result.catch(() => undefined);
  return result;
}

/** One account's unsaved text in one wiki. Unlike the offline cache, it outlasts a session. */
export class DraftStore {
  private readonly storage: TextStorage;
  private readonly prefix: string;

  constructor(storage: TextStorage, server: string, userId: string, wikiId: string) {
    this.storage = storage;
    this.prefix = `draft ${server} ${userId} ${wikiId} `;
  }

  /** Null where there is none, or none that can be read. */
  read(nodeId: string): Promise<Draft | null> {
    return inTurn(async () => {
      const text = await this.storage.getItem(this.prefix + nodeId);
      return text === null ? null : draftSchema.parse(JSON.parse(text));
    }).catch(() => null);
  }

  /** Null removes the draft. Rejects if the storage is full. */
  write(nodeId: string, draft: Draft | null): Promise<void> {
    const key = this.prefix + nodeId;
    waiting.set(key, draft);
    return inTurn(async () => {
      const latest = waiting.get(key);
      waiting.delete(key);
      if (latest) await this.storage.setItem(key, JSON.stringify(latest));
      else if (latest === null) await this.storage.multiRemove([key]);
    });
  }

  /** The nodes that have a draft. */
  async list(): Promise<NodeLabel[]> {
    const keys = await inTurn(() => this.storage.getAllKeys());
    const ids = keys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
    const drafts = await Promise.all(ids.map((id) => this.read(id)));
    return ids.flatMap((id, index) => {
      const draft = drafts[index];
      return draft ? { id, title: draft.title.trim() || draft.base.title } : [];
    });
  }
}
