import type { NodeLabel } from "@aiwiki/protocol/nodes";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useWiki } from "../data/current-wiki";
import { queryClient } from "../data/query-client";
import { currentAccount } from "../data/session";
import { DraftStore } from "./draft-store";

export function useStoredDrafts(): DraftStore {
  const { wiki } = useWiki();
  const [store] = useState(() => {
    const { server, user } = currentAccount();
    return new DraftStore(AsyncStorage, server, user.id, wiki.id);
  });
  return store;
}

export function useDraftList(): NodeLabel[] {
  const { wiki, canEdit } = useWiki();
  const store = useStoredDrafts();
  const { data } = useQuery({ queryKey: ["drafts", wiki.id], queryFn: () => store.list() });
  return canEdit && data ? data : [];
}

export function refreshDraftList(): void {
  void queryClient.invalidateQueries({ queryKey: ["drafts"] });
}
