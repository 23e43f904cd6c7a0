import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Section } from "@aiwiki/protocol/nodes";
import { useIsFocused, useLocalSearchParams } from "expo-router";
import { type ReactNode, useCallback, useDeferredValue, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Menu, MenuItem } from "../components/ui/menu";
import { Screen } from "../components/ui/screen";
import { QueryState } from "../components/ui/states";
import { useWiki } from "../data/current-wiki";
import { failureCode, isGone } from "../data/failure";
import { UNTIL_REVISED, usePagedRead } from "../data/queries";
import { useNodeActions } from "../node-actions/use-node-actions";
import { links } from "../shell/links";
import { useWide } from "../styles/use-wide";
import { revealInTree } from "../tree/tree-state";
import { Article } from "./article";
import { DeletedToolbar, PageToolbar } from "./page-toolbar";
import { itemsBeyond, usePageActions } from "./use-page-actions";

export function PageScreen(): ReactNode {
  const { nodeId, find } = useLocalSearchParams<{ nodeId: string; find?: string }>();
  return <PageView key={nodeId} nodeId={nodeId} find={find} />;
}

interface Props {
  nodeId: string;
  find?: string | undefined;
  /** The page stands in for the Tree beside the sidebar, with nothing to go back to. */
  home?: boolean;
}

export function PageView({ nodeId, find = "", home = false }: Props): ReactNode {
  const { t } = useTranslation(["common", "shell", "page"]);
  const { wiki } = useWiki();
  const wide = useWide();
  const focused = useIsFocused();
  const [pastTitle, setPastTitle] = useState(false);
  const query = usePagedRead(
    endpoints.readPage,
    { wiki_id: wiki.id, node_id: nodeId },
    { ...UNTIL_REVISED, subscribed: focused },
  );
  const latest = isGone(query.error) ? undefined : query.data?.pages;
  // A reply is drawn in slices, between which the page still scrolls. One from memory is not.
  const batches = useDeferredValue(latest);
  const node = batches?.[0]?.node;
  // As text, so that an edit of the page doesn't open again what the reader has since closed.
  const ancestors = node?.path.map((ancestor) => ancestor.id).join(" ");
  const id = node?.id;
  useEffect(() => {
    if (!focused || !id) return undefined;
    const path = ancestors ? ancestors.split(" ") : [];
    // The page is painted first.
    const timer = setTimeout(() => void revealInTree(wiki.id, id, path), 50);
    return () => clearTimeout(timer);
  }, [focused, id, ancestors, wiki.id]);

  const pageActions = usePageActions();
  const { itemsFor, sheets } = useNodeActions();
  const sectionMenu = useCallback(
    (section: Section): Menu => {
      function items(): MenuItem[] {
        const first = pageActions(section);
        return [...first, ...itemsBeyond(first, itemsFor(section))];
      }
      return { label: t("actionsFor", { name: section.title }), items };
    },
    [t, pageActions, itemsFor],
  );
  // The query's own object is new at each render, which would draw the whole article again.
  const { hasNextPage, isFetchingNextPage, isError, fetchNextPage } = query;
  const isFetching = query.isFetching || batches !== latest;
  const paging = useMemo(
    () => ({ hasNextPage, isFetching, isFetchingNextPage, isError, fetchNextPage }),
    [hasNextPage, isFetching, isFetchingNextPage, isError, fetchNextPage],
  );

  return (
    <Screen
      title={node?.title ?? t(isGone(query.error) ? "shell:notFound" : "shell:opening")}
      echoTitle={node ? pastTitle : query.isError}
      back={home && wide ? undefined : links.tree(wiki.id)}
      actions={
        node ? (
          <PageToolbar node={node} pageActions={pageActions} itemsFor={itemsFor} />
        ) : (
          failureCode(query.error) === "node_deleted" && <DeletedToolbar nodeId={nodeId} />
        )
      }
    >
      {batches && node ? (
        <Article
          node={node}
          batches={batches}
          find={find}
          paging={paging}
          sectionMenu={sectionMenu}
          onPastTitle={setPastTitle}
        />
      ) : (
        <QueryState query={query} />
      )}
      {sheets}
    </Screen>
  );
}
