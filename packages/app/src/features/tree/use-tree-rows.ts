import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Outline, OutlineNode } from "@aiwiki/protocol/nodes";
import { type QueryKey, useQueries, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { useWiki } from "@/data/current-wiki";
import { readOrRecall } from "@/data/offline/read-through";
import { recallBranch } from "@/data/offline/recall";
import { UNTIL_REVISED } from "@/data/queries";
import { queryClient, queryKeyOf } from "@/data/query-client";
import { type Branch, layOutTree, type TreeRow } from "./rows";
import { openNodes, useTreeState } from "./tree-state";

function branchKey(wikiId: string, nodeId: string): QueryKey {
  return [...queryKeyOf(endpoints.readOutline, { wiki_id: wikiId, node_id: nodeId }), "branch"];
}

async function readBranch(wikiId: string, nodeId: string, signal: AbortSignal): Promise<Branch> {
  const nodes: OutlineNode[] = [];
  let cursor: string | undefined;
  do {
    const input = { wiki_id: wikiId, node_id: nodeId, depth: 1, cursor };
    const batch: Outline = await readOrRecall(endpoints.readOutline, input, signal, () =>
      recallBranch(input),
    );
    nodes.push(...batch.nodes);
    cursor = batch.next_cursor ?? undefined;
  } while (cursor);
  return nodes;
}

interface TreeRows {
  rows: TreeRow[];
  /** The read of each branch that shows, by its node's id. */
  reads: Map<string, UseQueryResult<Branch> | undefined>;
}

/** Reads the children of each open node that shows, and of no other. */
export function useTreeRows(inFront: boolean): TreeRows {
  const { wiki } = useWiki();
  const open = useTreeState((state) => state.open[wiki.id]);
  useEffect(() => void openNodes(wiki.id, wiki.root_node_id), [wiki.id, wiki.root_node_id]);
  return useOpenRows(open, inFront);
}

/** A node and its children, from the tree's own cache. */
export function useBranch(nodeId: string): UseQueryResult<Branch> {
  const { wiki } = useWiki();
  return useQuery({
    ...UNTIL_REVISED,
    queryKey: branchKey(wiki.id, nodeId),
    queryFn: ({ signal }) => readBranch(wiki.id, nodeId, signal),
  });
}

/** The rows of a tree in which these nodes are open. */
export function useOpenRows(open: readonly string[] | undefined, inFront: boolean): TreeRows {
  const { wiki } = useWiki();
  // Which branches are needed depends on what they hold, so the layout reads the cache, and the
  // queries below render it again as replies arrive.
  const { rows, needed } = layOutTree(wiki.root_node_id, new Set(open), (id) =>
    queryClient.getQueryData<Branch>(branchKey(wiki.id, id)),
  );
  const results = useQueries({
    subscribed: inFront,
    queries: needed.map((id) => ({
      ...UNTIL_REVISED,
      queryKey: branchKey(wiki.id, id),
      queryFn: ({ signal }: { signal: AbortSignal }) => readBranch(wiki.id, id, signal),
      notifyOnChangeProps: () => ["data" as const, "error" as const],
    })),
  });
  return { rows, reads: new Map(needed.map((id, index) => [id, results[index]])) };
}
