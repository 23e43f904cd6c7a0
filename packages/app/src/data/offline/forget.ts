import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Wiki } from "@aiwiki/protocol/wikis";
import { queryClient, queryKeyOf } from "@/data/query-client";
import { useSession } from "@/data/session";
import { type Deletion, replyName } from "./stored-replies";

/** Keeps a deleted page, and all below it, from coming back offline. */
export async function forgetPage(wikiId: string, nodeId: string): Promise<void> {
  const name = replyName(endpoints.readPage, { wiki_id: wikiId, node_id: nodeId });
  const deletion: Deletion = { deleted_id: nodeId };
  await useSession.getState().account?.cache.write(wikiId, name, deletion);
}

/** Removes from the device a wiki that was deleted, or that the reader no longer belongs to. */
export async function forgetWiki(wikiId: string): Promise<void> {
  const cache = useSession.getState().account?.cache;
  const without = ({ wikis }: { wikis: Wiki[] }): { wikis: Wiki[] } => ({
    wikis: wikis.filter(({ id }) => id !== wikiId),
  });
  queryClient.setQueryData<{ wikis: Wiki[] }>(
    queryKeyOf(endpoints.listWikis, {}),
    (list) => list && without(list),
  );
  await forgetWikis((id) => id === wikiId);
  const name = replyName(endpoints.listWikis, {});
  const stored = endpoints.listWikis.output.safeParse(await cache?.read("account", name));
  if (stored.success) await cache?.write("account", name, without(stored.data));
}

export function forgetOtherWikis(keptIds: readonly string[]): Promise<void> {
  return forgetWikis((id) => id !== "account" && !keptIds.includes(id));
}

async function forgetWikis(isLost: (wikiId: string) => boolean): Promise<void> {
  const { account } = useSession.getState();
  void account?.pictures.forget(isLost);
  await account?.cache.forget(isLost);
  void queryClient.resetQueries({
    predicate: ({ queryKey, state }) => state.data !== undefined && isLost(String(queryKey[0])),
  });
}
