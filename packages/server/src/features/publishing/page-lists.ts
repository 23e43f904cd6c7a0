import type { NodeLabel } from "@aiwiki/protocol/nodes";
import { sql } from "kysely";
import { LRUCache } from "lru-cache";
import { type Database, rowsOf } from "../../database/connect";
import { listPublicWikis, type Publication, type PublicWiki, whilePublic } from "./public-wiki";

export interface ListedPage extends NodeLabel {
  updated_at: string;
}

/** How many pages public wikis have, and which. */
export class PageLists {
  readonly #db: Database;
  readonly #mostWikis: number;
  readonly #counts: LRUCache<string, number>;

  constructor(db: Database, mostWikis: number) {
    this.#db = db;
    this.#mostWikis = mostWikis;
    this.#counts = new LRUCache({ max: mostWikis });
  }

  async #count({ id, revision }: PublicWiki): Promise<number> {
    const key = `${id} ${revision}`;
    const known = this.#counts.get(key);
    if (known !== undefined) return known;
    const [{ count } = { count: 0 }] = await rowsOf(
      this.#db,
      sql<{ count: number }>`
        select count(*) from nodes where wiki_id = ${id} and deleted_at is null`,
    );
    this.#counts.set(key, count);
    return count;
  }

  async hasPublicWiki(): Promise<boolean> {
    return (await listPublicWikis(this.#db, 1)).length > 0;
  }

  async countAll(): Promise<{ slug: string; pages: number }[]> {
    const counts = [];
    for (const wiki of await listPublicWikis(this.#db, this.#mostWikis)) {
      counts.push({ slug: wiki.slug, pages: await this.#count(wiki) });
    }
    return counts;
  }

  count(publication: Publication): Promise<number> {
    return whilePublic(publication, () => this.#count(publication.wiki));
  }

  list(publication: Publication, offset: number, limit: number): Promise<ListedPage[]> {
    return whilePublic(publication, () =>
      rowsOf(
        this.#db,
        sql<ListedPage>`
          select id, title, updated_at from nodes
          where wiki_id = ${publication.wiki.id} and deleted_at is null
          order by id limit ${limit} offset ${offset}`,
      ),
    );
  }
}
