import { useNavigationContainerRef } from "expo-router";
import { useWiki } from "@/data/current-wiki";
import { links } from "@/navigation/links";
import { linkProps, type LinkProps } from "./text-link";

/** The page's file under `app/(signed-in)/wikis/[wikiId]`. */
const PAGE_ROUTE = "pages/[nodeId]/index";

/**
 * Gives the props of a link to a page of this wiki. It names the route, since for an address the
 * router first builds its table of all routes anew.
 */
export function usePageLink(): (nodeId: string) => LinkProps {
  const wikiId = useWiki().wiki.id;
  const navigation = useNavigationContainerRef();
  return (nodeId) =>
    linkProps(links.page(wikiId, nodeId), () =>
      navigation.dispatch({
        type: "PUSH",
        payload: { name: PAGE_ROUTE, params: { wikiId, nodeId } },
      }),
    );
}
