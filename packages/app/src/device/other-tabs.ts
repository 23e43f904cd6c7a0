// A phone runs one copy of the app; the web twin does the work.

export function onStorageChange(_handler: (key: string | null) => void): () => void {
  return () => undefined;
}
