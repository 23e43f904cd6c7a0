/** Calls `handler` with each key that another tab writes or removes, or null where any may have. */
export function onStorageChange(handler: (key: string | null) => void): () => void {
  const listening = new AbortController();
  const { signal } = listening;
  addEventListener("storage", ({ key }) => handler(key), { signal });
  // A page that the browser put aside for Back heard nothing meanwhile.
  addEventListener("pageshow", ({ persisted }) => persisted && handler(null), { signal });
  return () => listening.abort();
}
