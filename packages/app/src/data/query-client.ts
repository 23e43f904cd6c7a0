import type { Endpoint } from "@aiwiki/protocol/endpoints";
import { MutationCache, QueryCache, QueryClient, type QueryKey } from "@tanstack/react-query";
import { reportError } from "@/device/crash-reports";

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: reportError }),
  mutationCache: new MutationCache({ onError: reportError }),
  defaultOptions: {
    // A server on this machine needs no network, so React Query must not pause for one.
    queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: "always" },
  },
});

/** The wiki that a call is about, or "account". Its queries and stored replies are grouped by this. */
export function scopeOf(input: object): string {
  return "wiki_id" in input ? String(input.wiki_id) : "account";
}

export function queryKeyOf(endpoint: Endpoint, input: object): QueryKey {
  return [scopeOf(input), endpoint.path, input];
}

/** Fetches again what is on screen, of one wiki or of everything, and marks the rest as stale. */
export async function refreshQueries(wikiId?: string): Promise<void> {
  const filter = { queryKey: wikiId === undefined ? [] : [wikiId] };
  // A fetch under way may have read before the change. Cancelling it instead would starve a slow
  // link while an agent keeps writing.
  const underWay = queryClient.isFetching(filter) > 0;
  await queryClient.invalidateQueries(filter, { cancelRefetch: false });
  if (underWay) await queryClient.invalidateQueries(filter, { cancelRefetch: false });
}
