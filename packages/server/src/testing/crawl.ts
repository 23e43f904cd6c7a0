import { type RawReply, visit } from "./public-site";

/** In an attribute, a sitemap or markdown. */
const ADDRESS = /(?:(?:href|src|content)="|<loc>|\]\()((?:https?:\/\/[^/"]+)?\/w\/[^"<)#\s]*)/g;

/** Every reply that can be reached from these paths by following this server's public links. */
export async function crawl(
  server: { url: string },
  starts: string[],
): Promise<Map<string, RawReply>> {
  const paths = new Set(starts);
  const replies = new Map<string, RawReply>();
  for (const path of paths) {
    const reply = await visit(server, path);
    replies.set(path, reply);
    const linked = Array.from(reply.text.matchAll(ADDRESS), ([, address = ""]) => address);
    for (const address of [...linked, reply.headers.location ?? path]) {
      const url = new URL(address.replaceAll("&amp;", "&"), server.url);
      if (url.origin === server.url) paths.add(url.pathname + url.search);
    }
  }
  return replies;
}
