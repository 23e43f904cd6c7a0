import { unescape as decodePercents } from "node:querystring";
import { publicPagePath } from "@aiwiki/protocol/addresses";
import { WikiError } from "@aiwiki/protocol/errors";
import {
  type Continuation,
  drawPublicPage,
  readPublicPage,
} from "../../features/publishing/reading";
import { countUncached } from "../../features/publishing/visitor";
import { addressOf } from "../http/context";
import { continuationQuery, readContinuation } from "./page-address";
import { pageMarkdown } from "./page-markdown";
import { articleHtmlJob } from "./pages/article-html";
import { MARKDOWN, type Prepared, prepare, redirect, send, wantsMarkdown } from "./replies";
import type { Visit } from "./visit";

async function renderArticle(visit: Visit, nodeId: string, from: Continuation): Promise<Prepared> {
  const { wiki, origin, setting } = visit;
  const page = await drawPublicPage(visit, await readPublicPage(visit, nodeId, from));
  return {
    ...prepare("text/html", await articleHtmlJob({ setting, origin, wiki, page, from })),
    isUnfinished: page.drawings?.pending,
    path: publicPagePath(wiki.slug, page.node),
  };
}

async function renderMarkdown(visit: Visit, nodeId: string, from: Continuation): Promise<Prepared> {
  const { wiki, origin } = visit;
  const page = await readPublicPage(visit, nodeId, from);
  return {
    ...prepare(MARKDOWN, await pageMarkdown(origin, wiki.slug, page)),
    path: publicPagePath(wiki.slug, page.node),
  };
}

export async function showArticle(visit: Visit, nodeId: string, extension: string): Promise<void> {
  const { cached, wiki, origin, setting, request, response } = visit;
  const from = readContinuation(request);
  const query = continuationQuery(from);
  const asMarkdown = wantsMarkdown(request);
  const [form, render] = asMarkdown ? ["md", renderMarkdown] : [setting.language, renderArticle];
  // The origin may come from the Host header, so each one has pages of its own.
  const key = `${wiki.id} ${wiki.revision} ${form} ${origin} ${nodeId}${query}`;
  try {
    const article = await cached(key, async () => {
      // Cursors can be made up without end, and each would miss the cache.
      if (query) await countUncached(visit, addressOf(request));
      return render(visit, nodeId, from);
    });
    const { path = "" } = article;
    // Clients differ in what they escape, and in the case of an escape's letters.
    if (decodePercents(request.path) !== decodePercents(path + extension))
      return redirect(response, path + extension + query);
    if (asMarkdown) response.setHeader("Link", `<${origin}${path}>; rel="canonical"`);
    send(request, response, article);
  } catch (error) {
    // The subpage that a batch began after has moved away, or all that followed it have.
    if (error instanceof WikiError && error.code === "invalid_cursor") {
      redirect(response, `/w/${wiki.slug}/${nodeId}${extension}`);
    } else throw error;
  }
}
