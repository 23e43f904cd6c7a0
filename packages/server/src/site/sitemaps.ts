import { publicPagePath } from "@aiwiki/protocol/addresses";
import { markdownParser } from "@aiwiki/protocol/markdown/parser";
import type { NodeLabel } from "@aiwiki/protocol/nodes";
import { sql } from "kysely";
import { LRUCache } from "lru-cache";
import { createBreather } from "../breather";
import { type Database, rowsOf } from "../database/connect";
import { listPublicWikis, type PublicWiki } from "./public-wiki";
import { type Prepared, prepare } from "./replies";
import { noSuchPage } from "./visit";

// The protocol allows 50,000 entries and 50 MB in a file, and an address can take 1 KB.
const PAGES_PER_SITEMAP = 10_000;
const SITEMAPS_PER_INDEX = 50_000;

const { escapeHtml: escapeXml } = markdownParser.utils;

function prepareXml(root: "urlset" | "sitemapindex", entries: string[]): Prepared {
  return prepare(
    "application/xml",
    `<?xml version="1.0" encoding="UTF-8"?>\n<${root} xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">\n${entries.join("")}</${root}>\n`,
  );
}

function prepareIndex(origin: string, paths: string[]): Prepared {
  const entries = paths.map(
    (path) => `<sitemap><loc>${escapeXml(origin + path)}</loc></sitemap>\n`,
  );
  return prepareXml("sitemapindex", entries);
}

export function robotsText(origin: string): Prepared {
  // The app's pages are left open, since a crawler must fetch them to see that they are noindex.
  const closed = ["/api/", "/auth/", "/mcp", "/oauth/", "/w/*/search"];
  const rules = closed.map((path) => `Disallow: ${path}\n`).join("");
  return prepare("text/plain", `User-agent: *\n${rules}\nSitemap: ${origin}/sitemap.xml\n`);
}

export class Sitemaps {
  readonly #db: Database;
  readonly #pageCounts = new LRUCache<string, number>({ max: SITEMAPS_PER_INDEX });

  constructor(db: Database) {
    this.#db = db;
  }

  /** The files that list a wiki's pages: its sitemap, or the parts of a large one. */
  async #pathsOf({ id, slug, revision }: PublicWiki): Promise<string[]> {
    let pages = this.#pageCounts.get(`${id} ${revision}`);
    if (pages === undefined) {
      const [row] = await rowsOf(
        this.#db,
        sql<{
          count: number;
        }>`select count(*) from nodes where wiki_id = ${id} and deleted_at is null`,
      );
      pages = row?.count ?? 0;
      this.#pageCounts.set(`${id} ${revision}`, pages);
    }
    const length = Math.ceil(pages / PAGES_PER_SITEMAP);
    if (length <= 1) return [`/w/${slug}/sitemap.xml`];
    return Array.from({ length }, (_, index) => `/w/${slug}/sitemap-${index + 1}.xml`);
  }

  /** An index may not list another, so this one lists the parts of large wikis itself. */
  async ofServer(origin: string): Promise<Prepared> {
    const paths: string[] = [];
    for (const wiki of await listPublicWikis(this.#db, SITEMAPS_PER_INDEX)) {
      paths.push(...(await this.#pathsOf(wiki)));
    }
    return prepareIndex(origin, paths.slice(0, SITEMAPS_PER_INDEX));
  }

  /** A wiki's sitemap, or one part of it, from 1. */
  async ofWiki(origin: string, wiki: PublicWiki, part: number | undefined): Promise<Prepared> {
    const paths = await this.#pathsOf(wiki);
    if (part === undefined && paths.length > 1) return prepareIndex(origin, paths);
    if (part !== undefined && part > paths.length) throw noSuchPage();
    const nodes = await rowsOf(
      this.#db,
      sql<NodeLabel & { updated_at: string }>`
        select id, title, updated_at from nodes where wiki_id = ${wiki.id} and deleted_at is null
        order by id limit ${PAGES_PER_SITEMAP} offset ${((part ?? 1) - 1) * PAGES_PER_SITEMAP}`,
    );
    const breathe = createBreather();
    const entries: string[] = [];
    for (const node of nodes) {
      const url = escapeXml(origin + publicPagePath(wiki.slug, node));
      entries.push(`<url><loc>${url}</loc><lastmod>${node.updated_at}</lastmod></url>\n`);
      await breathe();
    }
    return prepareXml("urlset", entries);
  }
}
