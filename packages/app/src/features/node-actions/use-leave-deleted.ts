import { endpoints } from "@aiwiki/protocol/endpoints";
import { router, useNavigationContainerRef } from "expo-router";
import type { NavigationState, PartialState } from "expo-router/react-navigation";
import { useWiki } from "@/data/current-wiki";
import { isGone } from "@/data/failure";
import { api } from "@/data/session";
import { links } from "@/navigation/links";
import type { Target } from "./target";

/** The node that each screen of the innermost stack is about, from the one in front backwards. */
function stackedNodes(state: NavigationState | PartialState<NavigationState>): (string | null)[] {
  const inner = state.routes.at(-1)?.state;
  if (inner) return stackedNodes(inner);
  return state.routes
    .map(({ params }) => (params && "nodeId" in params ? String(params.nodeId) : null))
    .reverse();
}

/** Goes back past every screen of a deleted page and its subpages, or else to its parent. */
export function useLeaveDeleted(): (deleted: Target) => Promise<void> {
  const { wiki } = useWiki();
  const navigation = useNavigationContainerRef();
  return async (deleted) => {
    const isDeleted = async (node_id: string | null): Promise<boolean> =>
      node_id !== null &&
      (node_id === deleted.id ||
        api()
          .call(endpoints.readNode, { wiki_id: wiki.id, node_id })
          .then(() => false, isGone));

    const stack = stackedNodes(navigation.getRootState());
    let count = 0;
    while (await isDeleted(stack[count] ?? null)) count++;
    const movedOn = stackedNodes(navigation.getRootState()).join() !== stack.join();
    if (count === 0 || movedOn) return;

    if (count < stack.length) return router.dismiss(count);
    if (count > 1) router.dismiss(count - 1);
    router.replace(links.page(wiki.id, deleted.parent_id ?? wiki.root_node_id));
  };
}
