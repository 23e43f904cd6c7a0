import AsyncStorage from "@react-native-async-storage/async-storage";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useWiki } from "@/data/current-wiki";
import { queryClient } from "@/data/query-client";
import { type Account, currentAccount, onOtherTabWrite } from "@/data/session";
import { links } from "@/navigation/links";
import { type DraftPlace, DraftStore, type StoredDraft } from "./draft-store";

export function draftsOf({ server, user }: Account): DraftStore {
  return new DraftStore(AsyncStorage, server, user.id);
}

/** The signed-in person's drafts from every tab, once they are read: all, or those of one wiki. */
export function useDrafts(wikiId?: string): StoredDraft[] | undefined {
  const [account] = useState(currentAccount);
  useEffect(() => onOtherTabWrite(account, draftsOf(account).prefix, refreshDraftList), [account]);
  const queryFn = (): Promise<StoredDraft[]> => draftsOf(account).list(wikiId);
  return useQuery({ queryKey: ["drafts", wikiId], queryFn }).data;
}

/** The drafts that can be opened in this wiki. */
export function useDraftList(): StoredDraft[] {
  const { wiki, canEdit } = useWiki();
  const drafts = useDrafts(wiki.id);
  return canEdit && drafts ? drafts : [];
}

/** For a wiki that the person has left or deleted. */
export function forgetDrafts(wikiId: string): Promise<void> {
  return draftsOf(currentAccount()).clear(wikiId);
}

export function refreshDraftList(): void {
  void queryClient.invalidateQueries({ queryKey: ["drafts"] });
}

export function openDraft({ wikiId, nodeId, slot }: DraftPlace): void {
  router.push({ pathname: links.editSource(wikiId, nodeId), params: { draft: slot } });
}
