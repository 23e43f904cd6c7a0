import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useOnline } from "@/data/online";
import { onShortcut } from "@/device/shortcut";
import { links } from "@/navigation/links";

/** Ctrl+K or Cmd+K opens Search from any screen of the wiki. */
export function useSearchShortcut(wikiId: string): void {
  const online = useOnline();
  useFocusEffect(
    useCallback(
      () => (online ? onShortcut("k", () => router.navigate(links.search(wikiId))) : undefined),
      [online, wikiId],
    ),
  );
}
