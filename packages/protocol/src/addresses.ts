import { slug as slugOf } from "github-slugger";
import { firstCharacters } from "./text";

export const UUID = "[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}";
const WHOLE_UUID = new RegExp(`^${UUID}$`, "i");
const SHORT_ID = /^[0-9a-f]{8}$/i;
// A node's id after /n/ or /pages/ in the app, or at the start of a public page's name.
const IN_ADDRESS = new RegExp(`(?:/n|/pages|/w/[^/]+)/(${UUID})`, "i");
/** A node's permanent, public or app address. Group 1 is its id. A server has many names, so any host will do. */
export const NODE_ADDRESS = String.raw`(?:https?://[\w.:\[\]-]{1,260})?/(?:n|w/[a-z0-9-]{1,40}|wikis/${UUID}/pages)/(${UUID})(?:(?<=/w/[^/]{1,40}/.{36})-[\p{L}\w%-]*)?/?(?:\?[\w%=&+-]+)?(?:#[\p{L}\w%-]+)?`;
const WHOLE_ADDRESS = new RegExp(`^${NODE_ADDRESS}$`, "iu");
const IN_LINK = /^(?:\[\[)?node: ?([0-9a-f-]+) ?(?:\|.*)?(?:\]\])?$/i;
const LOOPBACK_HOST = /^(?:localhost|127(?:\.\d+){3}|\[::1\])$/;

export function isUuid(text: string): boolean {
  return WHOLE_UUID.test(text);
}

export function isShortId(text: string): boolean {
  return SHORT_ID.test(text);
}

/** The first eight characters of a node's id, which are unique in its wiki. */
export function shortId(id: string): string {
  return id.slice(0, 8);
}

/** The uuid or short id in an id, a node link or an address, or null where there is none. */
export function readNodeId(text: string): string | null {
  const given = text.trim();
  const id = IN_ADDRESS.exec(given)?.[1] ?? IN_LINK.exec(given)?.[1] ?? given;
  return isUuid(id) || isShortId(id) ? id.toLowerCase() : null;
}

export function nodeAtAddress(address: string): string | null {
  return WHOLE_ADDRESS.exec(address)?.[1]?.toLowerCase() ?? null;
}

export function nodePath(id: string): string {
  return `/n/${id}`;
}

export function signUpPath(code: string): string {
  return `/sign-up?code=${encodeURIComponent(code)}`;
}

/** The readable end of a public address. It is empty for a title with no letter or digit. */
function titleSlug(title: string): string {
  const words = slugOf(title).replace(/[\uFE00-\uFE0F]/g, "");
  return firstCharacters(words.replace(/-+/g, "-"), 60).replace(/^-|-$/g, "");
}

export function publicPagePath(wikiSlug: string, node: { id: string; title: string }): string {
  const slug = titleSlug(node.title);
  return `/w/${wikiSlug}/${node.id}${slug === "" ? "" : `-${encodeURIComponent(slug)}`}`;
}

/** Whether an address leads to the device that opens it. Throws if it is no URL. */
export function isLoopback(address: string): boolean {
  return LOOPBACK_HOST.test(new URL(address).hostname);
}
