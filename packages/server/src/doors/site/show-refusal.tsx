import { publicPagePath } from "@aiwiki/protocol/addresses";
import { WikiError } from "@aiwiki/protocol/errors";
import { linkMarkdown } from "../../features/publishing/markdown/escapes";
import { readNearestPages } from "../../features/publishing/nearest-pages";
import { addressOf } from "../http/context";
import { LABELS } from "./labels";
import { readPageName } from "./page-address";
import { preparePage } from "./pages/frame";
import { RefusalPage, type RefusalProps, refusalTitle } from "./pages/refusal-page";
import { MARKDOWN, prepare, send, wantsMarkdown } from "./replies";
import type { Visit } from "./visit";

type Outcome = Omit<RefusalProps, "setting">;

async function withWaysOn(visit: Visit, name: string, status: number): Promise<Outcome> {
  const { wiki, request } = visit;
  if (status !== 404 && status !== 410) return { status, wiki };
  try {
    const clues = readPageName(name, wiki.root_node_id);
    return { status, wiki, nearest: await readNearestPages(visit, clues, addressOf(request)) };
  } catch (error) {
    // The wiki may have turned private meanwhile.
    return { status: error instanceof WikiError && error.status === 404 ? 404 : status };
  }
}

function refusalMarkdown(title: string, origin: string, { wiki, nearest }: Outcome): string {
  if (!wiki) return `# ${title}\n`;
  const links = [
    ...(nearest?.pages ?? []).map((page) =>
      linkMarkdown(page.title, `${origin}${publicPagePath(wiki.slug, page)}.md`),
    ),
    linkMarkdown(wiki.title, `${origin}/w/${wiki.slug}/llms.txt`),
  ];
  return `# ${title}\n\n${links.map((link) => `- ${link}\n`).join("")}`;
}

/** `visit` is missing where the address names no public wiki. */
export async function showRefusal(
  {
    request,
    response,
    setting,
    origin,
  }: Pick<Visit, "request" | "response" | "setting" | "origin">,
  visit: Visit | undefined,
  name: string,
  { status, details }: WikiError,
): Promise<void> {
  if (details.retry_after_seconds) response.setHeader("Retry-After", details.retry_after_seconds);
  const outcome = visit ? await withWaysOn(visit, name, status) : { status };
  const title = refusalTitle(outcome.status, LABELS[setting.language]);
  const reply = wantsMarkdown(request)
    ? prepare(MARKDOWN, refusalMarkdown(title, origin, outcome))
    : preparePage(<RefusalPage setting={setting} {...outcome} />);
  send(request, response.status(outcome.status), reply);
}
