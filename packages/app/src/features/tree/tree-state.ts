import { z } from "zod";
import { create } from "zustand";
import { useSession } from "@/data/session";

const STORED_AS = "open nodes";
const MOST_REMEMBERED = 200;

interface TreeState {
  /** By wiki, the nodes that are open, oldest first. Missing until it has been read from storage. */
  open: Record<string, readonly string[] | undefined>;
  /** The page being read, or the last one that was. */
  current: string | null;
}

export const useTreeState = create<TreeState>(() => ({ open: {}, current: null }));

useSession.subscribe((now, before) => {
  if (now.account !== before.account) useTreeState.setState({ open: {}, current: null });
});

function setOpenNodes(wikiId: string, ids: readonly string[]): void {
  useTreeState.setState(({ open }) => ({ open: { ...open, [wikiId]: ids } }));
  // Kept beside the offline pages, so that it is forgotten when they are.
  void useSession.getState().account?.cache.write(wikiId, STORED_AS, ids.slice(-MOST_REMEMBERED));
}

/** Resolves to the open nodes, reading them from storage the first time. */
export async function openNodes(wikiId: string, rootId: string): Promise<readonly string[]> {
  const known = useTreeState.getState().open[wikiId];
  if (known) return known;
  const stored = await useSession.getState().account?.cache.read(wikiId, STORED_AS);
  const ids = useTreeState.getState().open[wikiId] ?? [
    ...new Set([rootId, ...z.array(z.string()).catch([]).parse(stored)]),
  ];
  useTreeState.setState(({ open }) => ({ open: { ...open, [wikiId]: ids } }));
  return ids;
}

export function toggleNode(wikiId: string, nodeId: string): void {
  const ids = useTreeState.getState().open[wikiId] ?? [];
  setOpenNodes(wikiId, ids.includes(nodeId) ? ids.filter((id) => id !== nodeId) : [...ids, nodeId]);
}

/** Marks a page as the current one, and opens its ancestors. */
export async function revealInTree(wikiId: string, nodeId: string, path: string[]): Promise<void> {
  const ids = await openNodes(wikiId, path[0] ?? nodeId);
  const closed = path.filter((id) => !ids.includes(id));
  if (closed.length > 0) setOpenNodes(wikiId, [...ids, ...closed]);
  useTreeState.setState({ current: nodeId });
}
