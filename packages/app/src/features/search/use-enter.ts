import { useEffect, useEffectEvent, useRef } from "react";
import type { Search } from "./use-search";

/** Gives what Enter calls. `act` runs once the results are those of what was typed, which may be later. */
export function useEnter(
  { query, settled }: Pick<Search, "query" | "settled">,
  act: () => void,
): () => void {
  const awaited = useRef<string | null>(null);
  const actNow = useEffectEvent(act);
  useEffect(() => {
    if (awaited.current !== query) awaited.current = null;
    if (awaited.current === null || !settled) return;
    awaited.current = null;
    actNow();
  }, [query, settled]);
  return () => {
    if (settled) act();
    else awaited.current = query;
  };
}
