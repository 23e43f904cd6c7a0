import pLimit from "p-limit";
import type { PictureBytes, PictureSource, PictureStorage } from "@/device/picture-storage";

export const PICTURE_BOUNDS = { bytes: 100 * 1024 * 1024, pictures: 1000 };

/** One size of one picture. */
export interface PictureKey {
  wikiId: string;
  fileId: string;
  width: number;
}

interface Entry extends PictureKey {
  name: string;
  userId: string;
  storedAt: number;
  size: number;
}

/** Ids come from a server, and go into file names. */
const PLAIN_ID = /^[\w-]+$/;

/** A name says all that is known of its picture, so tabs have no index to keep in step. */
function entryOf(name: string): Entry {
  const [userId = "", wikiId = "", fileId = "", ...numbers] = name.split(".");
  const [width = 0, storedAt = 0, size = 0] = numbers.map(Number);
  return { name, userId, wikiId, fileId, width, storedAt, size };
}

/**
 * The pictures that one account has seen. A file never changes, so a stored copy serves online too.
 * Those fetched longest ago go first. A full or broken storage costs only the cache.
 */
export class PictureCache {
  private readonly storage: PictureStorage;
  private readonly userId: string;
  private readonly inTurn = pLimit(1);
  /** The downloads under way that may still be stored. */
  private readonly awaited = new Set<PictureKey>();
  private closed = false;

  constructor(storage: PictureStorage, userId: string) {
    this.storage = storage;
    this.userId = userId;
  }

  /** The smallest stored copy that is at least this wide. */
  find({ wikiId, fileId, width }: PictureKey): Promise<PictureSource | undefined> {
    return this.access(async () => {
      const prefix = `${this.userId}.${wikiId}.${fileId}.`;
      const [copy] = (await this.storage.names())
        .filter((name) => name.startsWith(prefix))
        .map(entryOf)
        .filter((entry) => entry.width >= width)
        .sort((a, b) => a.width - b.width);
      return copy && this.storage.read(copy.name);
    });
  }

  /** Stores what a download brings, unless its wiki is forgotten meanwhile. */
  async keep(key: PictureKey, download: Promise<PictureBytes>): Promise<PictureSource> {
    this.awaited.add(key);
    try {
      const picture = await download;
      return (await this.access(() => this.write(key, picture))) ?? this.storage.inMemory(picture);
    } finally {
      this.awaited.delete(key);
    }
  }

  /** Removes the pictures of the wikis that `matches` picks. */
  async forget(matches: (wikiId: string) => boolean): Promise<void> {
    for (const key of this.awaited) if (matches(key.wikiId)) this.awaited.delete(key);
    await this.access(async () => {
      const names = await this.storage.names();
      await this.storage.remove(names.filter((name) => matches(entryOf(name).wikiId)));
    });
  }

  /** Removes everything, and stores nothing more. */
  close(): Promise<void> {
    this.closed = true;
    return this.forget(() => true);
  }

  private async write(key: PictureKey, picture: PictureBytes): Promise<PictureSource | undefined> {
    const ids = [this.userId, key.wikiId, key.fileId];
    if (this.closed || !this.awaited.has(key) || !ids.every((id) => PLAIN_ID.test(id))) {
      return undefined;
    }
    const size = picture.bytes.length;
    await this.storage.remove(evicted((await this.storage.names()).map(entryOf), size));
    return this.storage.write([...ids, key.width, Date.now(), size].join("."), picture);
  }

  private access<Result>(step: () => Promise<Result>): Promise<Result | undefined> {
    return this.inTurn(step).catch(() => undefined);
  }
}

/** The names of those that have to go, for one more picture of this size to fit. */
function evicted(entries: Entry[], size: number): string[] {
  let total = size;
  return entries
    .sort((a, b) => b.storedAt - a.storedAt)
    .filter((entry, newer) => {
      total += entry.size;
      return total > PICTURE_BOUNDS.bytes || newer + 1 >= PICTURE_BOUNDS.pictures;
    })
    .map(({ name }) => name);
}
