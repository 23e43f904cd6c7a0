import { type Href, router } from "expo-router";

function withQuery(path: string, query: Record<string, string | undefined>): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value ? `${name}=${encodeURIComponent(value)}` : [],
  );
  return pairs.length > 0 ? `${path}?${pairs.join("&")}` : path;
}

function withAnchor(path: string, anchor: string | undefined): string {
  return anchor ? `${path}#${anchor}` : path;
}

/** Where a page opens. */
export interface PageEntry {
  /** Words to highlight and scroll to. */
  find?: string | undefined;
  /** The passage in which they are meant, as a search showed it. */
  near?: string | undefined;
  /** A heading's anchor, as an address holds it. */
  anchor?: string | undefined;
}

/** The address of every screen. */
export const links = {
  /** `next` is where to go once signed in. */
  signIn: (next?: string) => withQuery("/sign-in", { next }),
  signUp: (code?: string, next?: string) => withQuery("/sign-up", { code, next }),
  wikis: () => "/",
  newWiki: () => "/new",
  settings: () => "/settings",
  connect: (request: string) => withQuery("/connect", { request }),
  node: (nodeId: string, anchor?: string) => withAnchor(`/n/${nodeId}`, anchor),
  tree: (wikiId: string) => `/wikis/${wikiId}`,
  page: (wikiId: string, nodeId: string, { anchor, ...query }: PageEntry = {}) =>
    withAnchor(withQuery(`/wikis/${wikiId}/pages/${nodeId}`, query), anchor),
  /** `at` is where in the body to put the caret. */
  editSource: (wikiId: string, nodeId: string, at?: number) =>
    withQuery(`/wikis/${wikiId}/pages/${nodeId}/edit`, { at: at?.toString() }),
  /** Edit source, comparing the text from before a version's step with the present one. */
  conflict: (wikiId: string, nodeId: string, version: number) =>
    `/wikis/${wikiId}/pages/${nodeId}/edit?before=${version}`,
  history: (wikiId: string, nodeId: string) => `/wikis/${wikiId}/pages/${nodeId}/history`,
  version: (wikiId: string, nodeId: string, version: number) =>
    `/wikis/${wikiId}/pages/${nodeId}/history/${version}`,
  search: (wikiId: string) => `/wikis/${wikiId}/search`,
  review: (wikiId: string, node?: string) => withQuery(`/wikis/${wikiId}/review`, { node }),
  changes: (wikiId: string) => `/wikis/${wikiId}/changes`,
  deleted: (wikiId: string) => `/wikis/${wikiId}/deleted`,
  check: (wikiId: string) => `/wikis/${wikiId}/check`,
  files: (wikiId: string) => `/wikis/${wikiId}/files`,
  members: (wikiId: string) => `/wikis/${wikiId}/members`,
  connections: (wikiId: string) => `/wikis/${wikiId}/connections`,
  export: (wikiId: string) => `/wikis/${wikiId}/export`,
  editWiki: (wikiId: string) => `/wikis/${wikiId}/edit`,
};

/** Returns to the previous screen, or to `fallback` when the app was opened on this one. */
export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** Where Sign in leads: its `next` parameter, if that is a screen of this app. */
export function afterSignIn(next: string | undefined): string {
  return next && /^\/[a-z]/.test(next) && !next.startsWith("/sign-") ? next : links.wikis();
}
