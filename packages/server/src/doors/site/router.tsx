import { type Request, type Response, Router } from "express";
import { originOf, type ServerContext } from "../http/context";
import { toRefusal } from "../http/failures";
import { languageOf } from "../http/language";
import { createWikiFinder, noSuchPage } from "../../features/publishing/public-wiki";
import { readWikiTop } from "../../features/publishing/wiki-top";
import { loadAssets } from "./assets";
import { llmsText } from "./llms-text";
import { readPageName } from "./page-address";
import { createReplyCache, prepare, redirect, send } from "./replies";
import { showArticle } from "./show-article";
import { showCard } from "./show-card";
import { showFile } from "./show-file";
import { showRefusal } from "./show-refusal";
import { showSearch } from "./show-search";
import { Sitemaps } from "./sitemaps";
import type { Visit } from "./visit";

/** Everything under /w/ but a wiki's MCP endpoint. */
const SITE_PATH = /^\/w\/(?![^/]+\/mcp\/?$)/;
const WIKI_PATH = /^\/w\/([a-z0-9-]{1,40})(?:\/|(?=\.md$)|$)(.*?)\/?$/i;
const FILE_NAME = /^files\/(\w+)(?:\/[^/]+)?$/;
const SITEMAP_NAME = /^sitemap(?:-([1-9]\d{0,4}))?\.xml$/;

function showPage(visit: Visit, name: string): Promise<void> {
  const { nodeId, extension } = readPageName(name, visit.wiki.root_node_id);
  if (nodeId === undefined) throw noSuchPage();
  return extension === ".png" ? showCard(visit, nodeId) : showArticle(visit, nodeId, extension);
}

/** Public wikis, for readers who are not signed in and for crawlers. */
export function siteRouter(context: ServerContext): Router {
  const { db, logger } = context;
  const { paths, byPath: assets } = loadAssets();
  const findWiki = createWikiFinder(db);
  const cached = createReplyCache();
  const sitemaps = new Sitemaps(db);

  async function showInWiki(visit: Visit, slug: string, name: string): Promise<void> {
    const { request, response, origin, wiki } = visit;
    const [, fileId] = FILE_NAME.exec(name) ?? [];
    if (fileId) return showFile(visit, fileId);
    const sitemap = SITEMAP_NAME.exec(name);
    if (!sitemap && name !== "search" && name !== "llms.txt") return showPage(visit, name);
    if (slug !== wiki.slug)
      return redirect(response, `/w/${wiki.slug}/${name}${searchOf(request)}`);
    if (name === "search") return showSearch(visit);
    const prepared = await cached(`${wiki.id} ${wiki.revision} ${origin} ${name}`, async () =>
      sitemap
        ? sitemaps.ofWiki(origin, visit, Number(sitemap[1]) || undefined)
        : prepare("text/plain", llmsText(origin, wiki, await readWikiTop(visit))),
    );
    send(request, response, prepared);
  }

  async function showPublic(request: Request, response: Response): Promise<void> {
    const asset = assets.get(request.path);
    if (asset) return send(request, response, asset, "public, max-age=31536000, immutable");
    const setting = { language: languageOf(request), assets: paths };
    const origin = originOf(context, request);
    const [, slug, name = ""] = WIKI_PATH.exec(request.path) ?? [];
    let visit: Visit | undefined;
    try {
      const wiki = slug === undefined ? undefined : await findWiki(slug.toLowerCase());
      if (slug === undefined || !wiki) throw noSuchPage();
      visit = { db, cached, findWiki, request, response, origin, setting, wiki };
      await showInWiki(visit, slug, name);
    } catch (error) {
      const refusal = toRefusal(logger, error);
      await showRefusal({ request, response, origin, setting }, visit, name, refusal);
    }
  }

  return Router()
    .get(SITE_PATH, showPublic)
    .get("/sitemap.xml", async (request, response) => {
      send(request, response, await sitemaps.ofServer(originOf(context, request)));
    })
    .get("/robots.txt", async (request, response) => {
      send(request, response, await sitemaps.robotsText(originOf(context, request)));
    });
}

function searchOf({ query: { q } }: Request): string {
  return typeof q === "string" ? `?${new URLSearchParams({ q })}` : "";
}
