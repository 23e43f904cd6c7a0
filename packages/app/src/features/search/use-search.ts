import { endpoints } from "@aiwiki/protocol/endpoints";
import { querySchema, type SearchResults } from "@aiwiki/protocol/search";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useWiki } from "@/data/current-wiki";
import { useOnline } from "@/data/online";
import { useRead } from "@/data/queries";

const PAUSE_MS = 150;

export interface Search {
  /** The text as it is searched for, or null while it is too short or too long. */
  query: string | null;
  /** Each query has its own cache entry, so a late reply never shows under a newer one. */
  read: UseQueryResult<SearchResults>;
  /** Whether the results are those of `query`, and not still an earlier one's. */
  settled: boolean;
}

/** Searches as someone types. */
export function useSearch(text: string, subscribed = true): Search {
  const { wiki } = useWiki();
  const online = useOnline();
  const query = querySchema.safeParse(text).data ?? null;
  const [sent, setSent] = useState(query);
  useEffect(() => {
    const timer = setTimeout(() => setSent(query), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query]);
  const read = useRead(
    endpoints.search,
    { wiki_id: wiki.id, q: sent ?? "" },
    { enabled: online && sent !== null, keepPrevious: sent !== null, subscribed },
  );
  return { query, read, settled: sent === query && read.isSuccess && !read.isPlaceholderData };
}
