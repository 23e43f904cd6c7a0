import { publicPagePath } from "@aiwiki/protocol/addresses";
import { markdownParser } from "@aiwiki/protocol/markdown/parser";
import { createBreather } from "../../support/breather";
import type { Database } from "../../database/connect";
import { PageLists } from "../../features/publishing/page-lists";
import { noSuchPage, type Publication } from "../../features/publishing/public-wiki";
import { type Prepared, prepare } from "./replies";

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

/** The files that list a wiki's pages: its sitemap, or the parts of a large one. */
function pathsOf(slug: string, pages: number): string[] {
  const length = Math.ceil(pages / PAGES_PER_SITEMAP);
  if (length <= 1) return [`/w/${slug}/sitemap.xml`];
  return Array.from({ length }, (_, index) => `/w/${slug}/sitemap-${index + 1}.xml`);
}

export class Sitemaps {
  readonly #pages: PageLists;

  constructor(db: Database) {
    this.#pages = new PageLists(db, SITEMAPS_PER_INDEX);
  }

  async robotsText(origin: string): Promise<Prepared> {
    // The app's pages are left open, since a crawler must fetch them to see that they are noindex.
    const closed = ["/api/", "/auth/", "/mcp", "/oauth/", "/w/*/search"];
    const rules = closed.map((path) => `Disallow: ${path}\n`).join("");
    const index = (await this.#pages.hasPublicWiki()) ? `\nSitemap: ${origin}/sitemap.xml\n` : "";
    return prepare("text/plain", `User-agent: *\n${rules}${index}`);
  }

  /** An index may not be empty, nor list another, so this one lists the parts of large wikis itself. */
  async ofServer(origin: string): Promise<Prepared> {
    const paths = (await this.#pages.countAll()).flatMap(({ slug, pages }) => pathsOf(slug, pages));
    if (paths.length === 0) throw noSuchPage();
    return prepareIndex(origin, paths.slice(0, SITEMAPS_PER_INDEX));
  }

  /** A wiki's sitemap, or one part of it, from 1. */
  async ofWiki(
    origin: string,
    publication: Publication,
    part: number | undefined,
  ): Promise<Prepared> {
    const { slug } = publication.wiki;
    const paths = pathsOf(slug, await this.#pages.count(publication));
    if (part === undefined && paths.length > 1) return prepareIndex(origin, paths);
    if (part !== undefined && part > paths.length) throw noSuchPage();
    const offset = ((part ?? 1) - 1) * PAGES_PER_SITEMAP;
    const nodes = await this.#pages.list(publication, offset, PAGES_PER_SITEMAP);
    const breathe = createBreather();
    const entries: string[] = [];
    for (const node of nodes) {
      const url = escapeXml(origin + publicPagePath(slug, node));
      entries.push(`<url><loc>${url}</loc><lastmod>${node.updated_at}</lastmod></url>\n`);
      await breathe();
    }
    return prepareXml("urlset", entries);
  }
}
