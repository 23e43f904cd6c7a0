import { publicPagePath } from "@aiwiki/protocol/addresses";
import type { NodeLabel } from "@aiwiki/protocol/nodes";
import {
  escapeLabel,
  guardLine,
  headingMarkdown,
} from "../../features/publishing/markdown/escapes";
import type { PublicWiki } from "../../features/publishing/public-wiki";
import type { WikiTop } from "../../features/publishing/wiki-top";
import { continuationQuery } from "./page-address";

/** The format's own parser ends a link's name at the first "]", escaped or not. */
function nameOf(title: string): string {
  return escapeLabel(title.replaceAll("[", "(").replaceAll("]", ")"));
}

/** The top of a wiki's tree, in the format of llmstxt.org. */
export function llmsText(origin: string, wiki: PublicWiki, top: WikiTop): string {
  const { home, summary, subpages } = top;
  const base = `${origin}/w/${wiki.slug}`;
  const addressOf = (node: NodeLabel): string => `${origin}${publicPagePath(wiki.slug, node)}.md`;
  const item = (title: string, address: string, note: string): string =>
    `- [${nameOf(title)}](${address})${note && `: ${escapeLabel(note)}`}`;
  const after = subpages.next_cursor ?? undefined;
  const pages = [
    item(home.title, addressOf(home), "The home page"),
    ...subpages.entries.map((page) => item(page.title, addressOf(page), page.summary)),
    ...(after ? [item("More pages", addressOf(home) + continuationQuery({ after }), "")] : []),
  ];
  // A page's markdown holds or lists these too.
  const optional = subpages.entries.flatMap(({ title, children }) =>
    children.map((child) => item(child.title, addressOf(child), `Part of ${title}`)),
  );
  const parts = [
    headingMarkdown(1, wiki.title),
    `> ${guardLine(escapeLabel(summary || `The pages of the wiki ${wiki.title}.`))}`,
    `Add \`.md\` to any page's address to get it as markdown. To search the wiki, connect an MCP client to ${base}/mcp, which needs no token. ${base}/sitemap.xml lists every page.`,
    `## Pages\n\n${pages.join("\n")}`,
    ...(optional.length > 0 ? [`## Optional\n\n${optional.join("\n")}`] : []),
  ];
  return `${parts.join("\n\n")}\n`;
}
