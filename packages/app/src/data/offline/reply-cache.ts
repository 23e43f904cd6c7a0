import pLimit from "p-limit";
import { z } from "zod";

export interface TextStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: string[]): Promise<void>;
}

/** In characters. Browsers give an origin about 5 MB and Android 6, and drafts need room too. */
export const CACHE_BOUNDS = { total: 1_500_000, entry: 400_000, entries: 400 };

/** Storage is synchronous in a browser, so the screen draws first. */
const WRITE_DELAY_MS = 250;

const indexSchema = z.array(z.tuple([z.string(), z.number()]));

/**
 * The last replies of one account on one server, for reading offline. The least recently used go
 * first. A full or broken storage costs only the cache, so no method rejects.
 */
export class ReplyCache {
  private readonly storage: TextStorage;
  private readonly prefix: string;
  private readonly inTurn = pLimit(1);
  private closed = false;
  private waiting: Parameters<ReplyCache["write"]>[] = [];

  constructor(storage: TextStorage, owner: string) {
    this.storage = storage;
    this.prefix = `offline ${owner} `;
  }

  /** Null where nothing is stored. */
  read(scope: string, name: string): Promise<unknown> {
    return this.access(async () => {
      const text = await this.storage.getItem(this.keyOf(scope, name));
      return text === null ? null : JSON.parse(text);
    });
  }

  /** Everything that is stored under one scope, oldest first. */
  async readScope(scope: string): Promise<unknown[]> {
    const replies: unknown[] = [];
    await this.access(async () => {
      const keys = [...(await this.readIndex()).keys()].filter(
        (key) => this.scopeOf(key) === scope,
      );
      const texts = await Promise.all(keys.map((key) => this.storage.getItem(key)));
      for (const text of texts) if (text !== null) replies.push(JSON.parse(text));
    });
    return replies;
  }

  async scopes(): Promise<Set<string>> {
    const scopes = new Set<string>();
    await this.access(async () => {
      for (const key of (await this.readIndex()).keys()) scopes.add(this.scopeOf(key));
    });
    return scopes;
  }

  /** Writes a little later, but before whatever else is asked of the cache. */
  writeSoon(scope: string, name: string, reply: unknown): void {
    this.waiting.push([scope, name, reply]);
    setTimeout(() => this.writeWaiting(), WRITE_DELAY_MS);
  }

  async write(scope: string, name: string, reply: unknown): Promise<void> {
    await this.access(async () => {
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

  /** Removes the replies of the scopes that `matches` picks. */
  async forget(matches: (scope: string) => boolean): Promise<void> {
    await this.access(async () => {
      const sizes = await this.readIndex();
      const keys = (await this.storage.getAllKeys()).filter(
        (key) => key.startsWith(this.prefix) && key !== this.indexKey && matches(this.scopeOf(key)),
      );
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
    await this.access(() => this.storage.multiRemove([this.indexKey]));
  }

  private get indexKey(): string {
    return `${this.prefix}index`;
  }

  private keyOf(scope: string, name: string): string {
    return `${this.prefix}${scope} ${name}`;
  }

  private scopeOf(key: string): string {
    return key.slice(this.prefix.length, key.indexOf(" ", this.prefix.length));
  }

  private writeWaiting(): void {
    for (const write of this.waiting.splice(0)) void this.write(...write);
  }

  /** Each key's size, oldest first. Read each time, as another tab may have written. */
  private async readIndex(): Promise<Map<string, number>> {
    const stored: unknown = JSON.parse((await this.storage.getItem(this.indexKey)) ?? "[]");
    return new Map(indexSchema.catch([]).parse(stored));
  }

  /** Runs after all that was asked before, and gives null if the storage fails. */
  private access(step: () => Promise<unknown>): Promise<unknown> {
    this.writeWaiting();
    return this.inTurn(step).catch(() => null);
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
