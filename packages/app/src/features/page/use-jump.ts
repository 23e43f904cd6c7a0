import type { HeadingLink } from "@aiwiki/protocol/nodes";
import type { LinkTitles } from "@aiwiki/protocol/presentation/links";
import { router } from "expo-router";
import { t } from "i18next";
import { useCallback, useEffect, useRef, useState } from "react";
import { linkProps } from "@/components/ui/text-link";
import { showToast } from "@/components/ui/toast-store";
import { useWiki } from "@/data/current-wiki";
import type { LinkToHeading } from "@/features/markdown/links";
import type { PageNode } from "@/features/markdown/parsed-bodies";
import { findJump, type Jump } from "@/features/markdown/spot";
import { links } from "@/navigation/links";

/** All of a page that is loaded. */
export interface LoadedPage {
  id: string;
  /** Its own node, then its sections. */
  nodes: readonly PageNode[];
  titles: LinkTitles;
  headingLinks: readonly HeadingLink[];
}

interface Jumps {
  jump: Jump | undefined;
  /** Scrolls to a place of this page. */
  jumpTo: (anchor: string) => void;
  linkToHeading: LinkToHeading;
}

export function addressOf(wikiId: string, { id, place }: HeadingLink): string {
  return links.page(wikiId, id, { anchor: place ?? undefined });
}

export function sayNoSuchHeading(): void {
  showToast({ text: t("page:noSuchHeading") });
}

/** Where on a page the reader is being taken, at first by the anchor of its address. */
export function useJump(page: LoadedPage, entryAnchor: string): Jumps {
  const wikiId = useWiki().wiki.id;
  const [made, setMade] = useState<{ entryAnchor: string; jump?: Jump | undefined }>({
    entryAnchor: "",
  });
  // A page from memory may lack a heading that its next read brings.
  const entry = entryAnchor && entryAnchor !== made.entryAnchor && findJump(page, entryAnchor);
  if (entry) setMade({ entryAnchor, jump: entry });

  // The functions stay the same, so that a live edit doesn't draw every link again.
  const latest = useRef(page);
  useEffect(() => {
    latest.current = page;
  });
  const jumpTo = useCallback(
    (anchor: string) => setMade({ entryAnchor, jump: findJump(latest.current, anchor) }),
    [entryAnchor],
  );
  const linkToHeading = useCallback<LinkToHeading>(
    (anchor) =>
      // Even within the page it is a step in the history, so that Back returns to the link.
      linkProps(links.page(wikiId, page.id, { anchor }), (href) => {
        const elsewhere = latest.current.headingLinks.find((link) => link.anchor === anchor);
        if (findJump(latest.current, anchor)) router.push(href);
        else if (elsewhere) router.push(addressOf(wikiId, elsewhere));
        else sayNoSuchHeading();
      }),
    [wikiId, page.id],
  );
  return { jump: made.jump, jumpTo, linkToHeading };
}
