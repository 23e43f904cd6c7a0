import { unescape as decodePercents } from "node:querystring";
import { isUuid } from "@aiwiki/protocol/addresses";
import type { BrokenLink } from "@aiwiki/protocol/check";
import { blockParser, parseInlines } from "@aiwiki/protocol/markdown/parser";

export type TextLink = Pick<BrokenLink, "reason" | "target">;
type Token = ReturnType<typeof parseInlines>[number];

/** Spares most bodies the parse: `[[` before anything but a uuid, or a path to a markdown file. */
const MAY_HOLD_ONE = /\[\[(?!node:[\da-f-]{36}|\s)|\](?:\(|: )[^():\n]{1,300}\.md\b/i;
const TITLE_LINK = /\[\[(?!\s)([^[\]|]{1,200})(?:\|[^[\]]{0,500})?\]\]/g;
const ATTACHMENT = /\.(?:png|jpe?g|gif|webp|svg|pdf|mp[34]|ogg|wav|mov|webm)(?:#|$)/i;
const MARKDOWN_FILE = /^(?!\/\/)[^:?#]+\.md(?:#|$)/i;

function linksOf(token: Token, source: string): TextLink[] {
  if (token.type === "node_link")
    return isUuid(token.info) ? [] : [{ reason: "unknown", target: token.info }];
  if (token.type === "link_open") {
    const href = String(token.attrGet("href"));
    return MARKDOWN_FILE.test(href) ? [{ reason: "file", target: decodePercents(href) }] : [];
  }
  if (token.type !== "text") return [];
  // Brackets that were escaped are not in the source as they are in the text.
  return [...token.content.matchAll(TITLE_LINK)]
    .filter(([, name = ""]) => /\p{L}|^\d+-/u.test(name) && !ATTACHMENT.test(name))
    .filter(([, name]) => source.includes(`[[${name}`) && !source.includes(`\\[[${name}`))
    .map(([target]) => ({ reason: "title", target }));
}

/** What is written as a link to a page, outside code, but names no uuid and so leads nowhere. */
export function findTextLinks(body: string): TextLink[] {
  if (!MAY_HOLD_ONE.test(body)) return [];
  const env = {};
  const hasDefinitions = body.includes("]: ");
  const blocks = blockParser
    .parse(body, env)
    .filter(
      ({ type, content }) => type === "inline" && (hasDefinitions || MAY_HOLD_ONE.test(content)),
    );
  const links = parseInlines(blocks, env).flatMap(({ children, content }) =>
    (children ?? []).flatMap((token) => linksOf(token, content)),
  );
  return [...new Map(links.map((link) => [link.target, link])).values()];
}

/** The page that `[[Folder/Title#Heading|label]]` names. */
export function titleNamedBy(link: string): string {
  return (
    link
      .slice(2, -2)
      .replace(/[#|].*/, "")
      .split("/")
      .at(-1)
      ?.trim() ?? ""
  );
}
