import { type Request, type Response, Router } from "express";
import { originOf, type ServerContext } from "../http/context";
import { toRefusal } from "../http/failures";
import { languageOf } from "../http/language";
import {
  createWikiFinder,
  noSuchPage,
  type PublicWiki,
} from "../../features/publishing/public-wiki";
import { loadAssets } from "./assets";
import { preparePage } from "./pages/frame";
import { RefusalPage } from "./pages/refusal-page";
import { createReplyCache, redirect, send } from "./replies";
import { showArticle } from "./show-article";
import { showFile } from "./show-file";
import { showSearch } from "./show-search";
import { Sitemaps } from "./sitemaps";
import type { Visit } from "./visit";

const WIKI_PATH = /^\/w\/([a-z0-9-]{1,40})(?:\/([^/]*|files\/\w+(?:\/[^/]+)?))?\/?$/i;
const FILE_NAME = /^files\/(\w+)/;
const SITEMAP_NAME = /^sitemap(?:-([1-9]\d{0,4}))?\.xml$/;

/** Public wikis, for readers who are not signed in and for crawlers. */
export function siteRouter(context: ServerContext): Router {
  const { db, logger } = context;
  const { stylesheetPath, byPath: assets } = loadAssets();
  const findWiki = createWikiFinder(db);
  const cached = createReplyCache();
  const sitemaps = new Sitemaps(db);

  async function showInWiki(visit: Visit, slug: string, name: string): Promise<void> {
    const { request, response, origin, wiki } = visit;
    const [, fileId] = FILE_NAME.exec(name) ?? [];
    if (fileId) return showFile(visit, fileId);
    const sitemap = SITEMAP_NAME.exec(name);
    if (!sitemap && name !== "search") return showArticle(visit, name);
    if (slug !== wiki.slug)
      return redirect(response, `/w/${wiki.slug}/${name}${searchOf(request)}`);
    if (!sitemap) return showSearch(visit);
    const prepared = await cached(`${wiki.id} ${wiki.revision} ${origin} ${name}`, () =>
      sitemaps.ofWiki(origin, visit, Number(sitemap[1]) || undefined),
    );
    send(request, response, prepared);
  }

  async function showPublic(request: Request, response: Response): Promise<void> {
    const asset = assets.get(request.path);
    if (asset) return send(request, response, asset, "public, max-age=31536000, immutable");
    const setting = { language: languageOf(request), stylesheetPath };
    const [, slug, name = ""] = WIKI_PATH.exec(request.path) ?? [];
    let wiki: PublicWiki | undefined;
    try {
      wiki = slug === undefined ? undefined : await findWiki(slug.toLowerCase());
      if (slug === undefined || !wiki) throw noSuchPage();
      const origin = originOf(context, request);
      await showInWiki(
        { db, cached, findWiki, request, response, origin, setting, wiki },
        slug,
        name,
      );
    } catch (error) {
      const { status, details } = toRefusal(logger, error);
      if (details.retry_after_seconds)
        response.setHeader("Retry-After", details.retry_after_seconds);
      const page = preparePage(<RefusalPage setting={setting} wiki={wiki} status={status} />);
      send(request, response.status(status), page);
    }
  }

  return Router()
    .get(/^\/w\//, showPublic)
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
