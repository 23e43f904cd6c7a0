import pLimit from "p-limit";
import { z } from "zod";
import type { TextStorage } from "@/data/offline/reply-cache";
import { type Draft, draftSchema, sameText } from "./draft";

/** Each opening of the editor writes to a slot of its own, so that no tab overwrites another's text. */
export interface DraftPlace {
  wikiId: string;
  nodeId: string;
  slot: string;
}

export interface StoredDraft extends DraftPlace {
  draft: Draft;
  storedAt: string | undefined;
  /** The storage refused it, so it lasts only while the app is open. */
  unstored: boolean;
}

/** Version 0.1 kept one draft per node, under a key with no slot. */
const SOLE_SLOT = "sole";

const entrySchema = draftSchema.extend({ stored_at: z.string().optional() });
type Entry = z.infer<typeof entrySchema>;

/**
 * By key, what the storage doesn't have yet: typing can outrun a phone's, and a full one refuses.
 * Null is a removal.
 */
const unwritten = new Map<string, Entry | null>();
/** The keys whose last write failed. */
const refused = new Set<string>();
const inTurn = pLimit(1);

/** One account's unsaved text. Unlike the offline cache, it outlasts a session that expires. */
export class DraftStore {
  readonly prefix: string;
  /** Followed by a wiki's id, the key that says when its drafts were cleared. */
  private readonly clearedPrefix: string;
  private readonly storage: TextStorage;

  constructor(storage: TextStorage, server: string, userId: string) {
    this.storage = storage;
    this.prefix = `draft ${server} ${userId} `;
    this.clearedPrefix = `drafts-cleared ${server} ${userId} `;
  }

  /** Null where there is none, or none that can be read. */
  read(place: DraftPlace): Promise<StoredDraft | null> {
    const key = this.keyOf(place);
    return inTurn(async () => {
      const entry = unwritten.has(key)
        ? unwritten.get(key)
        : JSON.parse((await this.storage.getItem(key)) ?? "null");
      const { stored_at, ...draft } = entrySchema.parse(entry);
      return { ...place, draft, storedAt: stored_at, unstored: refused.has(key) };
    }).catch(() => null);
  }

  /** Null removes the draft. If the storage is full it rejects, and the draft lasts as the app does. */
  write(place: DraftPlace, draft: Draft | null): Promise<void> {
    const key = this.keyOf(place);
    unwritten.set(key, draft && { ...draft, stored_at: new Date().toISOString() });
    return inTurn(async () => {
      const latest = unwritten.get(key);
      try {
        if (latest) await this.storage.setItem(key, JSON.stringify(latest));
        else if (latest === null) await this.storage.multiRemove([key]);
      } catch (error) {
        refused.add(key);
        throw error;
      }
      refused.delete(key);
      if (unwritten.get(key) === latest) unwritten.delete(key);
    });
  }

  /** Removes a draft that was read earlier, unless its editor has typed on since. */
  async release(stored: StoredDraft): Promise<void> {
    const now = await this.read(stored);
    if (now && sameText(now.draft, stored.draft)) await this.write(stored, null);
  }

  /** The drafts of the account, of one wiki, or of one node in it. The newest comes first. */
  async list(wikiId?: string, nodeId?: string): Promise<StoredDraft[]> {
    const places = await this.places(wikiId, nodeId);
    const drafts = await Promise.all(places.map((place) => this.read(place)));
    return drafts
      .filter((stored) => stored !== null)
      .sort((a, b) => (b.storedAt ?? "").localeCompare(a.storedAt ?? ""));
  }

  /** Removes the drafts of the account, or of one wiki. */
  async clear(wikiId?: string): Promise<void> {
    // First, as an editor in another tab would put back a draft that went for no known reason.
    await inTurn(() => this.noteClearing(wikiId)).catch(() => undefined);
    await Promise.all((await this.places(wikiId)).map((place) => this.write(place, null)));
  }

  /** Whether any tab has cleared the wiki's drafts since `time`, in milliseconds. */
  async clearedSince(wikiId: string, time: number): Promise<boolean> {
    const clearedAt = await this.storage.getItem(this.clearedPrefix + wikiId).catch(() => null);
    return clearedAt !== null && Number(clearedAt) >= time;
  }

  /** A whole account leaves no notes behind: its session's end tells the other tabs. */
  private async noteClearing(wikiId: string | undefined): Promise<void> {
    if (wikiId) return this.storage.setItem(this.clearedPrefix + wikiId, String(Date.now()));
    const keys = await this.storage.getAllKeys();
    return this.storage.multiRemove(keys.filter((key) => key.startsWith(this.clearedPrefix)));
  }

  private keyOf({ wikiId, nodeId, slot }: DraftPlace): string {
    return `${this.prefix}${wikiId} ${nodeId}${slot === SOLE_SLOT ? "" : ` ${slot}`}`;
  }

  private async places(inWiki?: string, ofNode?: string): Promise<DraftPlace[]> {
    const keys = await inTurn(() => this.storage.getAllKeys()).catch(() => []);
    return [...new Set([...keys, ...unwritten.keys()])]
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => {
        const [wikiId = "", nodeId = "", slot = SOLE_SLOT] = key
          .slice(this.prefix.length)
          .split(" ");
        return { wikiId, nodeId, slot };
      })
      .filter(
        ({ wikiId, nodeId }) => wikiId === (inWiki ?? wikiId) && nodeId === (ofNode ?? nodeId),
      );
  }
}
