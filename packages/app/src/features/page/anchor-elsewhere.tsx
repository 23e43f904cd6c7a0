import { endpoints } from "@aiwiki/protocol/endpoints";
import { router, useFocusEffect } from "expo-router";
import { type ReactNode, useCallback, useRef } from "react";
import { useWiki } from "@/data/current-wiki";
import { api } from "@/data/session";
import { findJump } from "@/features/markdown/spot";
import { addressOf, sayNoSuchHeading } from "./use-jump";

/** Asks the server about an address's anchor that is not on its page, and goes on to where it is. */
export function AnchorElsewhere({ nodeId, anchor }: { nodeId: string; anchor: string }): ReactNode {
  const wikiId = useWiki().wiki.id;
  const answered = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (answered.current) return undefined;
      const leaving = new AbortController();
      async function goOn(): Promise<void> {
        const input = { wiki_id: wikiId, node_id: nodeId, anchor };
        const page = await api().call(endpoints.readPage, input, { signal: leaving.signal });
        answered.current = true;
        const link = page.heading_links?.find((one) => one.anchor === anchor);
        const nodes = [{ ...page.node, depth: 0 }, ...page.sections];
        if (link) router.replace(addressOf(wikiId, link));
        else if (!findJump({ nodes, titles: page.link_titles }, anchor)) sayNoSuchHeading();
      }
      // Without an answer, the page stays open at its top.
      goOn().catch(() => undefined);
      return () => leaving.abort();
    }, [wikiId, nodeId, anchor]),
  );
  return null;
}
