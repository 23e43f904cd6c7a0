import { unescape as decodePercents } from "node:querystring";
import { isUuid } from "@aiwiki/protocol/addresses";
import type { BrokenLink } from "@aiwiki/protocol/check";
import { findNamedLinks } from "@aiwiki/protocol/markdown/named-links";
import { blockParser, parseInlines } from "@aiwiki/protocol/markdown/parser";

export type TextLink = Pick<BrokenLink, "reason" | "target">;
type Token = ReturnType<typeof parseInlines>[number];

/** Spares most bodies the parse: `[[` before anything but a uuid, a path to a markdown file, or a bare id. */
const MAY_HOLD_ONE =
  /\[\[(?!node:[\da-f-]{36}|\s)|\](?:\(|: )[^\]:\n]{1,300}\.md\b|\]\([\da-f]{8}\)/i;
const ATTACHMENT = /\.(?:png|jpe?g|gif|webp|svg|pdf|mp[34]|ogg|wav|mov|webm)(?:#|$)/i;
const MARKDOWN_FILE = /^(?!\/\/)[^:?#]+\.md(?:#|$)/i;

function linksOf(token: Token): TextLink[] {
  if (token.type === "node_link")
    return isUuid(token.info) ? [] : [{ reason: "unknown", target: token.info }];
  if (token.type === "link_open") {
    const href = String(token.attrGet("href"));
    return MARKDOWN_FILE.test(href) ? [{ reason: "file", target: decodePercents(href) }] : [];
  }
  return [];
}

function namedLinksOf(content: string): TextLink[] {
  // To an import, an embedded page is a link.
  const source = content.replaceAll("![[", " [[");
  return findNamedLinks(source).flatMap(({ name, start, end }): TextLink[] => {
    const target = source.slice(start, end);
    if (!target.startsWith("[[")) return [{ reason: "unknown", target: name }];
    const isTitle =
      target[2] !== " " && /\p{L}|^\d{4}\b|^\d+-/u.test(name) && !ATTACHMENT.test(name);
    return isTitle ? [{ reason: "title", target }] : [];
  });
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
  const links = parseInlines(blocks, env).flatMap(({ children, content }) => [
    ...(children ?? []).flatMap(linksOf),
    ...namedLinksOf(content),
  ]);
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
