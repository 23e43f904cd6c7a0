import { endpoints } from "@aiwiki/protocol/endpoints";
import { useWiki } from "@/data/current-wiki";
import { errorText } from "@/data/error-text";
import { isGone } from "@/data/failure";
import { useRead } from "@/data/queries";
import type { Target } from "./target";

/** The node of an open sheet as the server has it now, and the sentence to show if it is gone. */
export function useLiveNode(node: Target): { live: Target; gone: string | null } {
  const { wiki } = useWiki();
  const { data, error, isFetchedAfterMount } = useRead(endpoints.readNode, {
    wiki_id: wiki.id,
    node_id: node.id,
  });
  // What an earlier sheet read may be older than what the menu showed.
  if (!isFetchedAfterMount) return { live: node, gone: null };
  return { live: data ?? node, gone: isGone(error) ? errorText(error) : null };
}
