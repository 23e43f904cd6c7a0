import { unescape as decodePercents } from "node:querystring";
import { isShortId, isUuid, publicPagePath } from "@aiwiki/protocol/addresses";
import { WikiError } from "@aiwiki/protocol/errors";
import { noSuchPage } from "../../features/publishing/public-wiki";
import { readPublicPage } from "../../features/publishing/reading";
import { articleHtmlJob } from "./pages/article-html";
import { type Continuation, continuationQuery } from "./pages/article-page";
import { type Prepared, prepare, redirect, send } from "./replies";
import type { Visit } from "./visit";

const UUID_LENGTH = 36;
const CURSOR = /^[\w-]{1,200}$/;

/** The node that the last part of an address names: nothing for the root, or an id and any words. */
function nodeIdIn(name: string, rootId: string): string {
  if (name === "") return rootId;
  const start = name.slice(0, UUID_LENGTH);
  if (isUuid(start) || isShortId(start)) return start.toLowerCase();
  throw noSuchPage();
}

function readContinuation({ request }: Visit): Continuation {
  const { after, links } = request.query;
  if (typeof after === "string" && CURSOR.test(after)) return { after };
  return typeof links === "string" && CURSOR.test(links) ? { links } : {};
}

async function renderArticle(visit: Visit, nodeId: string, from: Continuation): Promise<Prepared> {
  const { wiki, origin, setting } = visit;
  const page = await readPublicPage(visit, nodeId, from);
  return {
    ...prepare("text/html", await articleHtmlJob({ setting, origin, wiki, page, from })),
    path: publicPagePath(wiki.slug, page.node),
  };
}

export async function showArticle(visit: Visit, name: string): Promise<void> {
  const { cached, wiki, origin, setting, request, response } = visit;
  const nodeId = nodeIdIn(name, wiki.root_node_id);
  const from = readContinuation(visit);
  const query = continuationQuery(from);
  // The origin may come from the Host header, so each one has pages of its own.
  const key = `${wiki.id} ${wiki.revision} ${setting.language} ${origin} ${nodeId}${query}`;
  try {
    const article = await cached(key, () => renderArticle(visit, nodeId, from));
    const { path = "" } = article;
    // Clients differ in what they escape, and in the case of an escape's letters.
    if (decodePercents(request.path) === decodePercents(path)) send(request, response, article);
    else redirect(response, path + query);
  } catch (error) {
    // The section that a batch began after has moved away, or all that followed it have.
    if (error instanceof WikiError && error.code === "invalid_cursor") {
      redirect(response, `/w/${wiki.slug}/${nodeId}`);
    } else throw error;
  }
}
