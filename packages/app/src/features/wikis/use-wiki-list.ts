import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Wiki } from "@aiwiki/protocol/wikis";
import type { UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useRead } from "@/data/queries";

// No revision covers the list, which changes when someone adds the reader to a wiki.
const REFRESH_MS = 2000;

/** The reader's wikis, kept up to date while the screen is in front. */
export function useWikiList(): UseQueryResult<{ wikis: Wiki[] }> {
  return useRead(endpoints.listWikis, {}, { subscribed: useIsFocused(), pollMs: REFRESH_MS });
}
