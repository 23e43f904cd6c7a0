import type { Wiki } from "@aiwiki/protocol/wikis";
import { createContext, use } from "react";

/** A wiki less what changes with every edit, so that an edit doesn't redraw every screen. */
export type CurrentWiki = Omit<
  Wiki,
  "revision" | "last_change_at" | "erased_revision" | "unchecked" | "mark_revision"
>;

export const WikiContext = createContext<CurrentWiki | null>(null);

/** The wiki of any screen under /wikis/[wikiId], and what the reader's role allows in it. */
export function useWiki(): { wiki: CurrentWiki; canEdit: boolean; isOwner: boolean } {
  const wiki = use(WikiContext);
  if (!wiki) throw new Error("useWiki needs a screen under /wikis/[wikiId].");
  return { wiki, canEdit: wiki.role !== "viewer", isOwner: wiki.role === "owner" };
}
