import { isUuid } from "../addresses";
import { fileAt } from "../markdown/attachments";
import type { Destination, Image, NodeLink, Surroundings } from "./model";

const OUTSIDE = /^(?:https?|mailto|tel):/i;
const NODE_PATH = /^\/(?:n|wikis\/[^/]+\/pages)\/([^/?#]+)\/?(?:\?[^#]*)?(?:#(.+)?)?$/;
const EMBEDDED_IMAGE = /^data:image\//i;

/** Where a link leads. Null for one that stays text: a relative link has nothing to be relative to. */
export function destinationOf(href: string, origin: string): Destination | null {
  const path = href.startsWith(`${origin}/`) ? href.slice(origin.length) : href;
  const [, id = "", anchor] = NODE_PATH.exec(path) ?? [];
  if (isUuid(id)) return { kind: "node", id: id.toLowerCase(), anchor };
  if (OUTSIDE.test(href)) return { kind: "outside", url: href };
  const fileId = fileAt(href);
  if (fileId !== null) return { kind: "file", id: fileId };
  if (href.startsWith("/w/")) return { kind: "public-page", path: href };
  return href.startsWith("#") ? { kind: "heading", anchor: href.slice(1) } : null;
}

/**
 * A remote image's address could carry a private wiki's text to its host, so a member is asked
 * first. A public page has nothing private and no script to ask with, and loads what is encrypted.
 */
export function imageLoading(url: string, audience: Surroundings["audience"]): Image["loading"] {
  if (EMBEDDED_IMAGE.test(url) || fileAt(url) !== null) return { when: "at-once" };
  const host = /^https?:/i.test(url) ? hostOf(url) : null;
  if (host === null) return { when: "never" };
  if (audience === "members") return { when: "on-request", host };
  return { when: /^https:/i.test(url) ? "at-once" : "never" };
}

function hostOf(url: string): string | null {
  try {
    return new URL(url).host;
  } catch {
    return null;
  }
}

/** The current title of each live node that is linked to. */
export type LinkTitles = Readonly<Record<string, string>>;

export function linkTitle(nodeId: string, titles: LinkTitles): string | undefined {
  return Object.hasOwn(titles, nodeId) ? titles[nodeId] : undefined;
}

/** A link's text and its target's title. Null where the target is deleted or unknown. */
export function resolveNodeLink(
  { id, label }: NodeLink,
  titles: LinkTitles,
): { title: string; text: string } | null {
  const title = linkTitle(id, titles);
  return title === undefined ? null : { title, text: label || title };
}
