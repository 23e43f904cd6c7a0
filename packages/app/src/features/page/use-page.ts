import { endpoints } from "@aiwiki/protocol/endpoints";
import { useInfiniteQuery } from "@tanstack/react-query";
import { router, useIsFocused } from "expo-router";
import { useDeferredValue, useEffect, useMemo } from "react";
import { afterPaint } from "@/components/ui/after-paint";
import type { Paging } from "@/components/ui/more-button";
import { useWiki } from "@/data/current-wiki";
import { isGone } from "@/data/failure";
import { survivorIn } from "@/data/merges";
import { readOrRecall } from "@/data/offline/read-through";
import { recallPage } from "@/data/offline/recall";
import type { ReadableNode, ReadablePage } from "@/data/offline/stored-wiki";
import { UNTIL_REVISED } from "@/data/queries";
import { queryKeyOf } from "@/data/query-client";
import { ASK_AGAIN_MS } from "@/features/markdown/drawings/page-drawings";
import { revealInTree } from "@/features/tree/tree-state";
import { links } from "@/navigation/links";

export interface PageRead {
  batches: ReadablePage[] | undefined;
  query: Paging & { error: unknown; refetch: () => unknown };
}

/** Reads a page while it is in front, and shows it in the tree. */
export function usePage(nodeId: string): PageRead {
  const { wiki } = useWiki();
  const focused = useIsFocused();
  const page = { wiki_id: wiki.id, node_id: nodeId };
  const read = useInfiniteQuery({
    ...UNTIL_REVISED,
    subscribed: focused,
    queryKey: [...queryKeyOf(endpoints.readPage, page), "paged"],
    queryFn: ({ pageParam, signal }): Promise<ReadablePage> => {
      const batch = pageParam ? { ...page, cursor: pageParam } : page;
      return readOrRecall(endpoints.readPage, batch, signal, () => recallPage(batch));
    },
    initialPageParam: "",
    getNextPageParam: (last) => last.next_cursor,
  });
  const { error, isError, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } = read;
  const latest = isGone(error) ? undefined : read.data?.pages;
  // A reply is drawn in slices, between which the page still scrolls. One from memory is not.
  const batches = useDeferredValue(latest);
  const isFetching = read.isFetching || batches !== latest;
  // Only once the reply is drawn, since the next one would start that again.
  const asksAgain =
    focused && !isFetching && !isError && batches?.some(({ drawings }) => drawings?.pending);
  useEffect(() => {
    const timer = asksAgain ? setTimeout(() => void refetch(), ASK_AGAIN_MS) : undefined;
    return () => clearTimeout(timer);
  }, [asksAgain, refetch]);
  // An old failure may date from a merge that has been undone since.
  const survivorId = focused && !read.isFetching ? survivorIn(error) : undefined;
  useEffect(() => {
    if (survivorId) router.replace(links.page(wiki.id, survivorId));
  }, [survivorId, wiki.id]);
  useRevealInTree(focused ? batches?.[0]?.node : undefined);
  // The read's own object is new at each render, which would draw the whole page again.
  const query = useMemo(
    () => ({ error, isError, isFetching, hasNextPage, isFetchingNextPage, fetchNextPage, refetch }),
    [error, isError, isFetching, hasNextPage, isFetchingNextPage, fetchNextPage, refetch],
  );
  return { batches, query };
}

function useRevealInTree(node: ReadableNode | undefined): void {
  const { wiki } = useWiki();
  const id = node?.id;
  // As text, so that an edit of the page doesn't open again what the reader has since closed.
  const ancestors = node?.path.map((ancestor) => ancestor.id).join(" ");
  useEffect(() => {
    if (!id) return undefined;
    const path = ancestors ? ancestors.split(" ") : [];
    return afterPaint(() => void revealInTree(wiki.id, id, path));
  }, [id, ancestors, wiki.id]);
}
