import { z } from "zod";

export interface TextStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: string[]): Promise<void>;
}

/** In characters. Browsers give an origin about 5 MB and Android 6, and drafts need room too. */
export const CACHE_BOUNDS = { total: 1_500_000, entry: 400_000, entries: 400 };

const indexSchema = z.array(z.tuple([z.string(), z.number()]));

/**
 * The last replies of one account on one server, for reading offline. The least recently used go
 * first. A full or broken storage costs only the cache, so no method rejects.
 */
export class ReplyCache {
  private readonly storage: TextStorage;
  private readonly prefix: string;
  private queue: Promise<unknown> = Promise.resolve();
  private closed = false;

  constructor(storage: TextStorage, owner: string) {
    this.storage = storage;
    this.prefix = `offline ${owner} `;
  }

  /** Null where nothing is stored. */
  read(scope: string, name: string): Promise<unknown> {
    return this.inTurn(async () => {
      const text = await this.storage.getItem(this.keyOf(scope, name));
      return text === null ? null : JSON.parse(text);
    });
  }

  async write(scope: string, name: string, reply: unknown): Promise<void> {
    await this.inTurn(async () => {
      if (this.closed) return;
      const key = this.keyOf(scope, name);
      const text = JSON.stringify(reply);
      const fits = text.length <= CACHE_BOUNDS.entry;
      const sizes = await this.readIndex();
      sizes.delete(key);
      if (fits) sizes.set(key, text.length + key.length);
      await this.storage.multiRemove([key, ...evict(sizes)]);
      await this.storage.setItem(this.indexKey, JSON.stringify([...sizes]));
      if (fits) await this.storage.setItem(key, text);
    });
  }

  /** Removes the replies that `matches` picks. */
  async forget(matches: (scope: string, name: string) => boolean): Promise<void> {
    await this.inTurn(async () => {
      const sizes = await this.readIndex();
      const keys = (await this.storage.getAllKeys()).filter((key) => {
        if (!key.startsWith(this.prefix) || key === this.indexKey) return false;
        const [scope = "", ...name] = key.slice(this.prefix.length).split(" ");
        return matches(scope, name.join(" "));
      });
      if (keys.length === 0) return;
      await this.storage.multiRemove(keys);
      for (const key of keys) sizes.delete(key);
      await this.storage.setItem(this.indexKey, JSON.stringify([...sizes]));
    });
  }

  /** Removes everything, and ignores replies that are still on their way. */
  async close(): Promise<void> {
    this.closed = true;
    await this.forget(() => true);
    await this.inTurn(() => this.storage.multiRemove([this.indexKey]));
  }

  private get indexKey(): string {
    return `${this.prefix}index`;
  }

  private keyOf(scope: string, name: string): string {
    return `${this.prefix}${scope} ${name}`;
  }

  /** Each key's size, oldest first. Read each time, as another tab may have written. */
  private async readIndex(): Promise<Map<string, number>> {
    const stored: unknown = JSON.parse((await this.storage.getItem(this.indexKey)) ?? "[]");
    return new Map(indexSchema.catch([]).parse(stored));
  }

  private inTurn(step: () => Promise<unknown>): Promise<unknown> {
    this.queue = this.queue.then(step).catch(() => null);
    return this.queue;
  }
}

/** Drops the oldest entries until the rest are within bounds, and returns their keys. */
function evict(sizes: Map<string, number>): string[] {
  let total = [...sizes.values()].reduce((sum, size) => sum + size, 0);
  const evicted: string[] = [];
  for (const [key, size] of sizes) {
    if (total <= CACHE_BOUNDS.total && sizes.size <= CACHE_BOUNDS.entries) break;
    sizes.delete(key);
    total -= size;
    evicted.push(key);
  }
  return evicted;
}
