import { addEventListener as onNetworkChange, configure } from "@react-native-community/netinfo";
import { useFocusEffect } from "expo-router";
import { useCallback, useEffect } from "react";
import { AppState } from "react-native";
import { create } from "zustand";
import type { Account } from "@/data/session";
import { check } from "./check";

const INTERVAL_MS = 2000;

const useWatched = create<{ wikiId: string | null }>(() => ({ wikiId: null }));

/** Has the checks follow this wiki's revision while its screens are in front. */
export function useWatchedWiki(wikiId: string): void {
  useFocusEffect(
    useCallback(() => {
      useWatched.setState({ wikiId });
      return () => useWatched.setState((now) => (now.wikiId === wikiId ? { wikiId: null } : now));
    }, [wikiId]),
  );
}

/** Checks every two seconds while the app is in front, and at once when something may have changed. */
export function useChecks(account: Account | null): void {
  const wikiId = useWatched((state) => state.wikiId);
  useEffect(() => {
    if (!account) return undefined;
    let checking = false;
    const checkNow = (): void => {
      if (checking || AppState.currentState === "background") return;
      checking = true;
      void check(account, wikiId).finally(() => (checking = false));
    };
    checkNow();
    const timer = setInterval(checkNow, INTERVAL_MS);
    const appState = AppState.addEventListener("change", checkNow);
    const stopNetInfo = onNetworkChange(checkNow);
    return () => {
      clearInterval(timer);
      appState.remove();
      stopNetInfo();
    };
  }, [account, wikiId]);
}

// Left alone, NetInfo polls a Google address to learn whether the internet is reachable.
configure({ reachabilityShouldRun: () => false });
